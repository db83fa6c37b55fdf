import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { getMinuteOfDay, getUtcDate, MINUTES_PER_HOUR, MS_PER_MINUTE } from "@/lib/time";

import { isPlainHour, QUARTER_HOUR_MINUTES } from "./clock-times";
import { isCountRange } from "./count-ranges";
import { readDayPhrase, readIntroducedDayPhrase } from "./day-phrases";
import { readDuration } from "./durations";
import { isAfterNumberLabel } from "./numbers";
import { readEndTime, readTimeOfDay } from "./time-ranges";
import type { Reading } from "./types";

/** People plan in steps of five minutes, so "3:16" alone is more likely a verse or a score. */
const PLANNING_STEP_MINUTES = 5;
const FIRST_TWO_DIGIT_MINUTE = 10 * MINUTES_PER_HOUR;
/** Matches "tickets", but not "class", "tennis" or "bus". */
const PLURAL_ENDING = /[^siu]s$/;

/** Whether the number before the scanner's index is part of a date or an address. */
function isAtMonthOrStreet(scanner: Scanner): boolean {
  const { months, of, streetTypes } = scanner.words;
  const nextIndex = scanner.index + 1;
  return (
    (scanner.isAt(of) && scanner.isAt(months, nextIndex)) ||
    (scanner.isAtContentWord() && scanner.isAt(streetTypes, nextIndex))
  );
}

/** Reads "at 3", "by 5pm" or "for 7:30". */
export function readIntroducedTimePhrase(scanner: Scanner): Reading | undefined {
  const allowsNumber = scanner.skip(scanner.words.timePrepositions);
  const typed =
    (allowsNumber || scanner.skip(scanner.words.weakTimePrepositions)) &&
    scanner.readCached(readTimeOfDay);
  if (!typed) {
    return undefined;
  }
  const parts = { time: typed.time };
  if (typed.notation !== "number") {
    return { parts, confidence: allowsNumber ? "introduced" : "likely" };
  }
  const isObject = scanner.isAtContentWord() && scanner.includes(scanner.words.changeVerbs);
  return allowsNumber && !isObject && !isAtMonthOrStreet(scanner)
    ? { parts, confidence: "likely" }
    : undefined;
}

/** Reads "from 9 to 5" or "between 2 and 4pm". */
export function readIntroducedTimeRangePhrase(scanner: Scanner): Reading | undefined {
  const { between, and, rangeStart, rangeEnd, changeVerbs } = scanner.words;
  const startIndex = scanner.index;
  const isBetween = scanner.skip(between);
  if (!isBetween && !scanner.skip(rangeStart)) {
    return undefined;
  }
  scanner.skip(scanner.words.hourArticles);
  const typed = readTimeOfDay(scanner, isBetween ? and : rangeEnd);
  if (!typed?.time.end) {
    return undefined;
  }
  const parts = { time: typed.time };
  if (typed.notation !== "number") {
    return {
      parts,
      confidence: !isBetween && scanner.includes(changeVerbs) ? "invalid" : "introduced",
    };
  }
  const isQuantity = isAfterNumberLabel(scanner, startIndex) || scanner.includes(changeVerbs);
  return isQuantity ? undefined : { parts, confidence: "likely" };
}

/** Reads "3pm" or "15:30-17:00". */
export function readTimePhrase(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  const typed = scanner.readCached(readTimeOfDay);
  if (!typed || typed.notation === "number") {
    return undefined;
  }
  const parts = { time: typed.time };
  // In "reschedule 3pm meeting", the time describes the object.
  if (scanner.isAfter(scanner.words.changeVerbs, startIndex) && scanner.isAtContentWord()) {
    return undefined;
  }
  if (typed.notation === "marked") {
    return { parts, confidence: "certain" };
  }
  const { minute, is24Hour } = typed.time.start;
  const isReference =
    !is24Hour && minute < FIRST_TWO_DIGIT_MINUTE && minute % PLANNING_STEP_MINUTES !== 0;
  // Without "a las", "12 y 15" is two numbers.
  const isPair = scanner.isAfter(scanner.words.minutesAfterHour);
  return isReference || isPair || isAfterNumberLabel(scanner, startIndex)
    ? undefined
    : { parts, confidence: "likely" };
}

/** Reads what is a time only after a day: the rest of "Monday 9-5" or "tomorrow 10.30". */
export function readTimeAfterDay(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  const hasRangeStart = scanner.skip(scanner.words.rangeStart);
  const isWord = scanner.isAt(scanner.words.numbers);
  const typed = scanner.readCached(readTimeOfDay);
  if (
    !typed ||
    isAtMonthOrStreet(scanner) ||
    (hasRangeStart ? !typed.time.end : isCountRange(scanner, typed, startIndex))
  ) {
    return undefined;
  }
  const { time, notation } = typed;
  if (!time.end && isPlainHour(time.start)) {
    const isOrdinal = scanner.isAt(scanner.words.ordinalSuffixes);
    return isWord || isOrdinal ? undefined : { parts: { time }, confidence: "ambiguous" };
  }
  return { parts: { time }, confidence: notation === "marked" ? "certain" : "likely" };
}

/** Reads what is a time only before a day: the start of "9-5 Monday" or "10.30 tomorrow". */
export function readTimeBeforeDay(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  const typed = scanner.readCached(readTimeOfDay);
  if (!typed) {
    return undefined;
  }
  const { time } = typed;
  const isAmount =
    isPlainHour(time.start) ||
    scanner.isMonthFirst ||
    time.start.minute % QUARTER_HOUR_MINUTES !== 0;
  if (time.end ? isCountRange(scanner, typed, startIndex) : isAmount) {
    return undefined;
  }
  // After a plural, as in "tickets 3-5", the numbers count something.
  const isAfterPlural = PLURAL_ENDING.test(scanner.tokens[startIndex - 1]?.text ?? "");
  const isLabel = isAfterPlural || isAfterNumberLabel(scanner, startIndex);
  const day = scanner.peek(readIntroducedDayPhrase) ?? scanner.peek(readDayPhrase);
  return day && !isLabel ? { parts: { time }, confidence: "likely" } : undefined;
}

/** Reads the rest of "a las 9 del viernes". */
export function readDayAfterTime(scanner: Scanner): Reading | undefined {
  return scanner.skip(scanner.words.of) ? readDayPhrase(scanner) : undefined;
}

/** Reads an end that stands apart from its start, as in "at 2 with Sam until 4". */
export function readEndTimePhrase(scanner: Scanner): Reading | undefined {
  const endTime = scanner.skip(scanner.words.endPrepositions) ? readEndTime(scanner) : undefined;
  return endTime && { parts: { endTime }, confidence: "introduced" };
}

/** Reads "in 2 hours". The result is in UTC, where no clock change can shift it. */
export function readDelayedTimePhrase(scanner: Scanner): Reading | undefined {
  const hasPreposition = scanner.skip(scanner.words.delayPrepositions);
  const minutes = readDuration(scanner);
  if (!minutes || !(scanner.skip(scanner.words.fromNow) || hasPreposition)) {
    return undefined;
  }
  const startMs = scanner.nowMs + minutes * MS_PER_MINUTE;
  const minute = getMinuteOfDay(startMs, "UTC");
  const start = { minute, earliestHour: Math.floor(minute / MINUTES_PER_HOUR) };
  return {
    parts: { day: { date: getUtcDate(startMs) }, time: { start, timeZone: "UTC" } },
    confidence: "introduced",
  };
}

/** Reads "in the evening" or "all day". */
export function readDayPartPhrase(scanner: Scanner): Reading | undefined {
  if (scanner.skip(scanner.words.allDay)) {
    return { parts: { isAllDay: true }, confidence: "likely" };
  }
  const dayPart = scanner.readKey(scanner.words.adverbialDayParts);
  return dayPart && { parts: { dayPart }, confidence: "introduced" };
}

/** Reads the rest of "Friday evening". */
export function readDayPartAfterDay(scanner: Scanner): Reading | undefined {
  const { adverbialDayParts, habitualDayParts, dayParts } = scanner.words;
  const dayPart =
    scanner.readKey(adverbialDayParts) ??
    scanner.readKey(habitualDayParts) ??
    scanner.readKey(dayParts);
  return dayPart && { parts: { dayPart }, confidence: "likely" };
}
