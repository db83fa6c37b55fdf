import type { Reader, Scanner } from "@/domain/quick-add/scanner/scanner";

import { INVALID_DAY, readDayNumber } from "./calendar-dates";
import { readDayRange } from "./day-ranges";
import { readDay } from "./days";
import { isAfterNumberLabel, readDigits } from "./numbers";
import { addPeriod } from "./periods";
import { readDelay, readMonth, readRelativePeriod } from "./relative-days";
import type { Confidence, Day, Reading } from "./types";

const FRACTION = /^(1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const DECIMAL = /^\d\d?\.\d$/;

/** Rates the day from `startIndex` to the scanner's index, which has no preposition. */
function getDayConfidence(scanner: Scanner, day: Day, startIndex: number): Confidence {
  const { relativeDays, delayPrepositions } = scanner.words;
  if (scanner.isAt(relativeDays, startIndex) || scanner.isAt(delayPrepositions, startIndex)) {
    return "certain";
  }
  const firstText = scanner.tokens[startIndex]?.text ?? "";
  // "22.1 Zahnarzt 15:00" starts with a day, but "5.1 speakers" does not.
  if (scanner.index === 1 && DECIMAL.test(firstText)) {
    return "needsTime";
  }
  const isFraction = FRACTION.test(firstText);
  return isFraction || day.cycle === "month" || scanner.hasReadAmbiguousPhrase(startIndex)
    ? "ambiguous"
    : "likely";
}

function readSingleDay(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  const day = readDay(scanner);
  return day && { parts: { day }, confidence: getDayConfidence(scanner, day, startIndex) };
}

/** Reads "Feb 12-15", "from Monday to Wednesday" or "between the 12th and the 15th". */
function readRange(scanner: Scanner): Reading | undefined {
  const { rangeStart, between, changeVerbs } = scanner.words;
  const startIndex = scanner.index;
  const hasRangeStart = scanner.skip(rangeStart);
  const isIntroduced = hasRangeStart || scanner.skip(between);
  const day = readDayRange(scanner);
  if (!day) {
    return undefined;
  }
  const isLabel = day.cycle === "month" && isAfterNumberLabel(scanner, startIndex);
  if (isLabel || (hasRangeStart && scanner.includes(changeVerbs))) {
    return { parts: { day }, confidence: "invalid" };
  }
  return { parts: { day }, confidence: isIntroduced ? "introduced" : "likely" };
}

/** Reads "next week" or "in 2 weeks", which a weekday elsewhere in the line can narrow. */
function readWeekOrMonth(scanner: Scanner): Reading | undefined {
  const relativePeriod = readRelativePeriod(scanner);
  if (relativePeriod) {
    return { parts: { relativePeriod }, confidence: "likely" };
  }
  const delay = readDelay(scanner);
  if (delay?.unit !== "week") {
    return undefined;
  }
  const date = addPeriod(scanner.today, delay);
  return { parts: { relativePeriod: { unit: "week", date } }, confidence: "certain" };
}

/** Reads "tonight" or "this afternoon". */
function readTodayPart(scanner: Scanner): Reading | undefined {
  const dayPart = scanner.readKey(scanner.words.todayParts);
  return dayPart && { parts: { day: { date: scanner.today }, dayPart }, confidence: "certain" };
}

/** Reads "by EOD" or "by EOD Friday". */
function readEndOfDay(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  if (!scanner.skip(scanner.words.endOfDay)) {
    return undefined;
  }
  scanner.skip(scanner.words.todayParts);
  const day = scanner.read(() => {
    scanner.skip(scanner.words.datePrepositions);
    return readDay(scanner);
  });
  const confidence = scanner.hasReadAmbiguousPhrase(startIndex) ? "ambiguous" : "certain";
  return { parts: { day: day ?? { date: scanner.today } }, confidence };
}

const READERS: Reader<Reading>[] = [
  readWeekOrMonth,
  readEndOfDay,
  readSingleDay,
  readRange,
  readTodayPart,
];

/** Reads a day, a range of days, a week or a month that has no preposition. */
export function readDayPhrase(scanner: Scanner): Reading | undefined {
  const reading = scanner.readLongest(READERS);
  if (!reading) {
    return undefined;
  }
  scanner.skip(scanner.words.endOfDay);
  scanner.skip(scanner.words.dayFillers);
  const { day, relativePeriod } = reading.parts;
  const lastDate = day?.lastDate ?? day?.date ?? relativePeriod?.date ?? scanner.today;
  // A past date describes a task; it is not its due date.
  return lastDate < scanner.today ? { ...reading, confidence: "invalid" } : reading;
}

function skipDayPreposition(scanner: Scanner): boolean {
  const { words } = scanner;
  const prepositions = [words.dayPrepositions, words.startPrepositions, words.endPrepositions];
  if (prepositions.some((list) => scanner.skip(list))) {
    return true;
  }
  const adverbs = [words.relativeDays, words.todayParts, words.relativeWeeks];
  return scanner.skip(words.datePrepositions) && !adverbs.some((table) => scanner.isAt(table));
}

/** Reads "on Friday", "by tomorrow" or "starting next week". */
export function readIntroducedDayPhrase(scanner: Scanner): Reading | undefined {
  const reading = skipDayPreposition(scanner) ? readDayPhrase(scanner) : undefined;
  if (!reading || reading.confidence === "invalid") {
    return reading;
  }
  return { ...reading, confidence: reading.confidence === "ambiguous" ? "likely" : "introduced" };
}

/** Reads "for Friday". A longer period is the subject, as in "budget for next month". */
export function readPurposeDayPhrase(scanner: Scanner): Reading | undefined {
  const { weakDayPrepositions, relativeYears } = scanner.words;
  const reading =
    scanner.skip(weakDayPrepositions) && !scanner.isAt(relativeYears) && readDayPhrase(scanner);
  return reading && reading.parts.day ? reading : undefined;
}

/** Reads "starting in March". */
export function readStartMonthPhrase(scanner: Scanner): Reading | undefined {
  const month = scanner.skip(scanner.words.startPrepositions) ? readMonth(scanner) : undefined;
  return month && month.date >= scanner.today
    ? { parts: { day: { date: month.date } }, confidence: "introduced" }
    : undefined;
}

/** Reads "in March", "Friday's" or "KW 5", but not the start of "check in March 3". */
export function readUnresolvedDayPhrase(scanner: Scanner): Reading | undefined {
  const { unresolvedDays, numberLabels, months } = scanner.words;
  if (!scanner.skip(unresolvedDays)) {
    return undefined;
  }
  if (scanner.isAfter(numberLabels)) {
    readDigits(scanner);
  }
  return scanner.isAfter(months) && scanner.peek(readDayNumber)
    ? undefined
    : { parts: { day: INVALID_DAY }, confidence: "invalid" };
}

export function readSomedayPhrase(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  if (!scanner.skip(scanner.words.someday)) {
    return undefined;
  }
  const confidence = scanner.hasReadAmbiguousPhrase(startIndex) ? "ambiguous" : "certain";
  return { parts: { isSomeday: true }, confidence };
}
