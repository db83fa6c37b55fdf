import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import type { DayPart } from "@/domain/quick-add/vocabulary/types";
import { HOURS_PER_HALF_DAY, MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/lib/time";

import { isAtClockSuffix, isAtUnit, readCardinal } from "./numbers";
import type { ClockTime } from "./types";

/**
 * How clearly the words are a time: `marked` for "3pm" or "15 Uhr", `clock` for "3:30" or "half
 * past 3", and `number` for "3" or "3.30".
 */
export type Notation = "marked" | "clock" | "number";
export type TypedTime = ClockTime & { notation: Notation };

/** For each part of the day, the start of the 12 hours that an hour typed with it can lie in. */
export const DAY_PART_EARLIEST_HOURS: Record<DayPart, number> = {
  dawn: 0,
  morning: 1,
  noon: 7,
  afternoon: 12,
  evening: 13,
  night: 17,
};

/** Where the 24-hour clock is usual, "4 Uhr" is still 16:00, but "5 Uhr" is 05:00. */
const FIRST_LITERAL_HOUR = 5;
const DIGITS = /^(\d\d?)(?:([:.]?)([0-5]\d)(?::00)?)?$/;
/** No date, and no decimal either in a language that writes those with a comma. */
const DOTTED_QUARTER_HOUR = /\.(00|15|30|45)$/;
const MINUTE_DIGITS = /^[0-5]\d$/;
export const QUARTER_HOUR_MINUTES = 15;

function readNamedTime(scanner: Scanner): TypedTime | undefined {
  const hour = scanner.readNumericKey(scanner.words.namedTimes);
  return hour
    ? { minute: hour * MINUTES_PER_HOUR, earliestHour: hour, notation: "clock" }
    : undefined;
}

/** Reads "3", "3:30", "3.30", "0330", or the "330" of "330pm". */
function readDigitalTime(scanner: Scanner): TypedTime | undefined {
  const [digits, hour, separator, minutes = 0] = scanner.readNumberToken(DIGITS) ?? [];
  const hasLeadingZero = digits?.startsWith("0");
  if (!digits || (separator === "" && !hasLeadingZero && !isAtClockSuffix(scanner))) {
    return undefined;
  }
  const { clockStyle } = scanner.words;
  const isLiteralHour = Number(hour) >= FIRST_LITERAL_HOUR && isAtClockSuffix(scanner);
  const isClock = separator === ":" || (clockStyle !== "12h" && DOTTED_QUARTER_HOUR.test(digits));
  return {
    minute: Number(hour) * MINUTES_PER_HOUR + Number(minutes),
    is24Hour:
      hasLeadingZero ||
      (separator !== undefined && Number(hour) > HOURS_PER_HALF_DAY) ||
      (clockStyle === "24h" && (separator !== undefined || isLiteralHour)),
    notation: isClock ? "clock" : "number",
  };
}

/** Reads "three", "half past 3" or "3 y media". */
function readSpokenTime(scanner: Scanner): TypedTime | undefined {
  const { minutesBeforeHour, minutesAfterHour } = scanner.words;
  const leadingMinutes = scanner.readNumericKey(minutesBeforeHour);
  const hourIndex = scanner.index;
  const hour = readCardinal(scanner);
  // "At Five Guys" names a place.
  if (!hour || (!leadingMinutes && scanner.isAtCapitalizedWord(hourIndex))) {
    return undefined;
  }
  const minutes = leadingMinutes ?? scanner.readNumericKey(minutesAfterHour);
  return {
    minute: hour * MINUTES_PER_HOUR + (minutes ?? 0),
    notation: minutes ? "clock" : "number",
  };
}

/** Reads the "30" of "15 Uhr 30" or "15h30", but not of "15 Uhr 30 min". */
function readTrailingMinutes(scanner: Scanner): number | undefined {
  const isAttached = scanner.isAttached();
  const match = scanner.readNumberToken(MINUTE_DIGITS);
  if (
    !match ||
    isAtUnit(scanner) ||
    scanner.isAt(scanner.words.of) ||
    scanner.isAt(scanner.words.months) ||
    scanner.isAt(scanner.words.dot)
  ) {
    return undefined;
  }
  const minutes = Number(match[0]);
  return isAttached || minutes % QUARTER_HOUR_MINUTES === 0 || !scanner.isAtContentWord()
    ? minutes
    : undefined;
}

/** Reads "pm" or "in the evening" as the start of its 12 hours. */
function readEarliestHour(scanner: Scanner): number | undefined {
  const { meridiems, adverbialDayParts } = scanner.words;
  const allowsShortForm = scanner.isMonthFirst && scanner.isAttached();
  const hour =
    scanner.readNumericKey(meridiems) ??
    (allowsShortForm ? scanner.readNumericKey(scanner.words.shortMeridiems) : undefined);
  const dayPart = scanner.readKey(adverbialDayParts);
  return hour ?? (dayPart && DAY_PART_EARLIEST_HOURS[dayPart]);
}

/** Whether `time` is only a number, such as "3". */
export function isPlainHour({ notation, minute, is24Hour }: TypedTime): boolean {
  return notation === "number" && minute % MINUTES_PER_HOUR === 0 && !is24Hour;
}

/**
 * Returns the largest plain number that is an hour here: "at 20" and "a la 15" are no times. English
 * that puts the day first also uses the 24-hour clock in a range, such as "9-17".
 */
function getMaxPlainHour(scanner: Scanner): number {
  const { singularHourArticles, clockStyle, dash } = scanner.words;
  if (scanner.isAfter(singularHourArticles)) {
    return 1;
  }
  const nextIndex = scanner.index + 1;
  // A dash between spaces also starts a remark, as in "at 5 - 20 guests".
  const isInRange =
    (scanner.isAfter(dash) && scanner.isAttached()) ||
    (scanner.isAt(dash, nextIndex) && scanner.isAttached(nextIndex));
  const allows24Hours = clockStyle !== "12h" || (isInRange && !scanner.isMonthFirst);
  return allows24Hours ? 2 * HOURS_PER_HALF_DAY : HOURS_PER_HALF_DAY;
}

/** Reads one time of day, without its preposition. */
export function readClockTime(scanner: Scanner): TypedTime | undefined {
  const { clockWords, hourSymbols, timeFillers } = scanner.words;
  const maxPlainHour = getMaxPlainHour(scanner);
  const time = scanner.readLongest([readNamedTime, readDigitalTime, readSpokenTime]);
  if (!time || time.minute > MINUTES_PER_DAY) {
    return undefined;
  }
  const hasClockWord = scanner.skip(clockWords) || scanner.skip(hourSymbols);
  const minute = time.minute + ((hasClockWord && scanner.read(readTrailingMinutes)) || 0);
  const earliestHour = readEarliestHour(scanner);
  // "Seat 12a" and "apartment 4p" have the form of a time.
  const isMarked =
    hasClockWord || (earliestHour !== undefined && !scanner.isAfter(scanner.words.shortMeridiems));
  const hasFiller = scanner.skip(timeFillers);
  if (
    !isMarked &&
    !hasFiller &&
    (isAtUnit(scanner) || (isPlainHour(time) && minute > maxPlainHour * MINUTES_PER_HOUR))
  ) {
    return undefined;
  }
  return {
    ...time,
    minute,
    earliestHour: earliestHour ?? time.earliestHour,
    notation: isMarked ? "marked" : time.notation,
  };
}
