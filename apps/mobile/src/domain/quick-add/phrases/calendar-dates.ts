import { range } from "es-toolkit";

import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { LONGEST_MONTH_DAYS } from "@/domain/recurrence/repeat-options";
import {
  addDays,
  type CalendarDate,
  getDayOfMonth,
  getUtcDate,
  getWeekday,
  MONTHS_PER_YEAR,
} from "@/lib/time";

import {
  hasReadRank,
  isAfterNumberLabel,
  isAtClockSuffix,
  isAtUnit,
  readCardinal,
  readDigits,
  readOrdinal,
} from "./numbers";
import { readTimeOfDay } from "./time-ranges";
import type { Day } from "./types";

/** A date as typed. `month` is 1 for January. */
export type PartialDate = { dayOfMonth: number; month?: number; year?: number };

/** Stands for a date that does not exist. It is in the past, and so is rejected like a past date. */
export const INVALID_DAY: Day = { date: "1900-01-01" };

const CENTURY_START_YEAR = 2000;
/** The longest gap between two 29 Februaries. It also covers the months between two 31sts. */
const MAX_CYCLE_COUNT = 8;
const YEAR = /^(19|20)\d\d$/;
const YEAR_FIRST_DATE = /^((?:19|20)\d\d)[-/](\d\d?)[-/](\d\d?)$/;
const YEAR_LAST_DATE = /^(\d\d?)([-/.])(\d\d?)(?:\2((?:19|20)?\d\d))?$/;

/** Returns undefined if the month, which may be above 12, has no such day. */
function buildDate(year: number, month: number, dayOfMonth: number): CalendarDate | undefined {
  const dateMs = Date.UTC(year, month - 1, dayOfMonth);
  return new Date(dateMs).getUTCDate() === dayOfMonth ? getUtcDate(dateMs) : undefined;
}

/** Completes a date with the first month and year that put it on or after `fromDate`. */
export function resolveDate({ dayOfMonth, month, year }: PartialDate, fromDate: CalendarDate): Day {
  if (year && month) {
    return { date: buildDate(year, month, dayOfMonth) ?? INVALID_DAY.date };
  }
  const [fromYear = 0, fromMonth = 0] = fromDate.split("-").map(Number);
  for (const offset of range(MAX_CYCLE_COUNT + 1)) {
    const date = month
      ? buildDate(fromYear + offset, month, dayOfMonth)
      : buildDate(fromYear, fromMonth + offset, dayOfMonth);
    if (date && date >= fromDate) {
      return { date, cycle: month ? "year" : "month" };
    }
  }
  return INVALID_DAY;
}

/**
 * Returns the date of `day` if it falls on `weekday`. Without a month, as in "Mon 15th", the date can
 * also be the following one with that number.
 */
export function findDateOnWeekday(day: Day, weekday: number): CalendarDate | undefined {
  const dayOfMonth = getDayOfMonth(day.date);
  const laterDays =
    day.cycle === "month" ? [resolveDate({ dayOfMonth }, addDays(day.date, 1))] : [];
  return [day, ...laterDays].find(({ date }) => getWeekday(date) === weekday)?.date;
}

export function isDayOfMonth(number: number | undefined): number is number {
  return number !== undefined && number >= 1 && number <= LONGEST_MONTH_DAYS;
}

/** Reads "20", "20th" or "the 20th", unless the next word makes it a quantity or a time. */
export function readDayNumber(scanner: Scanner): PartialDate | undefined {
  scanner.skip(scanner.words.dayArticles);
  const dayOfMonth = scanner.read(readOrdinal) ?? readCardinal(scanner);
  return isDayOfMonth(dayOfMonth) && !isAtUnit(scanner) && !isAtClockSuffix(scanner)
    ? { dayOfMonth }
    : undefined;
}

function isAfterDayPreposition(scanner: Scanner, index: number): boolean {
  const { datePrepositions, dayPrepositions, startPrepositions, endPrepositions } = scanner.words;
  return [datePrepositions, dayPrepositions, startPrepositions, endPrepositions].some((words) =>
    scanner.isAfter(words, index),
  );
}

/** Whether the number after a weekday starts a time: "lunes 8 a 10", "viernes 5 y media". */
function isAtHourAfterWeekday(scanner: Scanner): boolean {
  const typed = scanner.isAfter(scanner.words.weekdays) && scanner.peek(readTimeOfDay);
  if (!typed) {
    return false;
  }
  const { start, end } = typed.time;
  return start.notation !== "number" || (end !== undefined && typed.notation === "number");
}

/** Like `readDayNumber`, but only if its form shows that it is a day: "the 20th", "el 20". */
export function readMarkedDayNumber(scanner: Scanner): PartialDate | undefined {
  const { dayArticles, cardinalDayMarkers, ordinals, ordinalSuffixes, of } = scanner.words;
  const articleIndex = scanner.index;
  scanner.skip(dayArticles);
  const startIndex = scanner.index;
  const date = !isAtHourAfterWeekday(scanner) && readDayNumber(scanner);
  // "Sam's 21st" is a birthday.
  if (
    !date ||
    scanner.isAfter(scanner.words.possessive, startIndex) ||
    hasReadRank(scanner, startIndex)
  ) {
    return undefined;
  }
  // Of the ordinal words, only "first" commonly names a day without its month.
  const isMarked = scanner.isAt(ordinals, startIndex)
    ? date.dayOfMonth === 1 && (isAfterDayPreposition(scanner, articleIndex) || scanner.isAt(of))
    : scanner.isAfter(ordinalSuffixes) || scanner.isAfter(cardinalDayMarkers, startIndex);
  return isMarked ? date : undefined;
}

export function readYear(scanner: Scanner): number | undefined {
  scanner.skipSymbol(",");
  scanner.skipAttached(scanner.words.dash);
  scanner.skip(scanner.words.of);
  const yearOffset = scanner.readNumericKey(scanner.words.relativeYears);
  if (yearOffset !== undefined) {
    return Number(scanner.today.slice(0, 4)) + yearOffset;
  }
  const match = scanner.readNumberToken(YEAR);
  return match && !isAtUnit(scanner) ? Number(match[0]) : undefined;
}

/** Reads the rest of "21. 1.". */
function readDottedMonth(scanner: Scanner): number | undefined {
  const month = scanner.isAfter(scanner.words.dot) ? readDigits(scanner) : undefined;
  return isMonth(month) && scanner.skipAttached(scanner.words.dot) ? month : undefined;
}

/** Reads "20 Jan", "the 20th of January 2028" or "20-Jan". */
function readDayThenMonth(scanner: Scanner): PartialDate | undefined {
  const startIndex = scanner.index;
  const date = readDayNumber(scanner);
  if (!date) {
    return undefined;
  }
  scanner.skipAttached(scanner.words.dash);
  scanner.skipAttached(scanner.words.slash);
  scanner.skip(scanner.words.of);
  const month = scanner.readNumericKey(scanner.words.months) ?? readDottedMonth(scanner);
  if (!month) {
    return undefined;
  }
  // In "chapter 3 Jan 20", the day follows the month.
  const isPlainNumber = scanner.isAt(scanner.words.months, startIndex + 1);
  const hasLaterDay =
    isPlainNumber &&
    scanner.isMonthFirst &&
    scanner.peek(readDayNumber) &&
    scanner.peek(readTimeOfDay)?.notation !== "marked";
  return hasLaterDay ? undefined : { ...date, month, year: scanner.read(readYear) };
}

/** Reads "Jan 20" or "January the 20th, 2028". */
function readMonthThenDay(scanner: Scanner): PartialDate | undefined {
  const month = scanner.readNumericKey(scanner.words.months);
  const date = month && scanner.words.allowsMonthNameFirst && readDayNumber(scanner);
  // In "Dr. Mayo 21 de enero", the day belongs to the second month.
  const monthIndex = scanner.index + (scanner.isAt(scanner.words.of) ? 1 : 0);
  const hasLaterMonth = !scanner.isMonthFirst && scanner.isAt(scanner.words.months, monthIndex);
  return date && !hasLaterMonth ? { ...date, month, year: scanner.read(readYear) } : undefined;
}

/** Reads "2027-01-20". */
function readYearFirstDate(scanner: Scanner): PartialDate | undefined {
  const [, year, month, dayOfMonth] = scanner.readNumberToken(YEAR_FIRST_DATE)?.map(Number) ?? [];
  return isDayOfMonth(dayOfMonth) && isMonth(month) ? { dayOfMonth, month, year } : undefined;
}

function isMonth(number: number | undefined): boolean {
  return number !== undefined && number >= 1 && number <= MONTHS_PER_YEAR;
}

/** Whether a time that starts something is next: "15 Uhr" or "um 3", unlike "bis 10 Uhr" or "2h". */
function isAtStartTime(scanner: Scanner): boolean {
  const { rangeEnd, hourArticles, timePrepositions, hourSymbols } = scanner.words;
  if (scanner.isAt(rangeEnd) && !scanner.isAt(hourArticles, scanner.index + 1)) {
    return false;
  }
  const time = scanner.peek(() => {
    const hasPreposition = scanner.skip(timePrepositions);
    const typed = readTimeOfDay(scanner);
    const isClear = typed?.notation !== "number" && !scanner.isAfter(hourSymbols);
    return hasPreposition || isClear ? typed : undefined;
  });
  return time !== undefined;
}

/** Reads "1/20", "20/1/27" or "20.1.", in the order of the locale. */
function readYearLastDate(scanner: Scanner): PartialDate | undefined {
  const startIndex = scanner.index;
  const match = scanner.readNumberToken(YEAR_LAST_DATE);
  if (!match || isAfterNumberLabel(scanner, startIndex)) {
    return undefined;
  }
  const [, first, separator, second = "", yearDigits] = match;
  const hasFinalDot = !yearDigits && scanner.skipAttached(scanner.words.ordinalSuffixes);
  const isAtDayPosition = startIndex === 0 || scanner.isAfter(scanner.words.weekdays, startIndex);
  // "20.1" is usually a decimal, a version or a time.
  const hasDateForm =
    hasFinalDot ||
    second.startsWith("0") ||
    isAfterDayPreposition(scanner, startIndex) ||
    (second.length === 1 && isAtDayPosition) ||
    isAtStartTime(scanner);
  const isDecimal = separator === "." && !yearDigits && (scanner.isMonthFirst || !hasDateForm);
  const isMonthFirst = scanner.isMonthFirst && isMonth(Number(first));
  const [month, dayOfMonth] = (isMonthFirst ? [first, second] : [second, first]).map(Number);
  if (isDecimal || !isDayOfMonth(dayOfMonth) || !isMonth(month)) {
    return undefined;
  }
  if (yearDigits) {
    const year = Number(yearDigits) + (yearDigits.length === 2 ? CENTURY_START_YEAR : 0);
    return { dayOfMonth, month, year };
  }
  const isQuantity = !hasFinalDot && (isAtUnit(scanner) || isAtClockSuffix(scanner));
  return isQuantity ? undefined : { dayOfMonth, month };
}

/** Reads a date that names its month. */
export function readDateWithMonth(scanner: Scanner): PartialDate | undefined {
  return scanner.readLongest([
    readDayThenMonth,
    readMonthThenDay,
    readYearFirstDate,
    readYearLastDate,
  ]);
}
