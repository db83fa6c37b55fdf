import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { addDays, addMonths, type CalendarDate, getWeekday, MONTHS_PER_YEAR } from "@/lib/time";

import {
  findDateOnWeekday,
  INVALID_DAY,
  type PartialDate,
  readDateWithMonth,
  readDayNumber,
  readMarkedDayNumber,
  resolveDate,
} from "./calendar-dates";
import { readDay } from "./days";
import { getDateFrom } from "./periods";
import type { Day } from "./types";

/** "and" joins only consecutive days, as in "Saturday and Sunday". */
type RangeJoin = "to" | "and";

function readRangeJoin(scanner: Scanner, startIndex: number): RangeJoin | undefined {
  const { rangeEnd, and, between } = scanner.words;
  if (scanner.skip(rangeEnd)) {
    return "to";
  }
  if (scanner.skip(and) || scanner.skip(scanner.words.slash)) {
    return scanner.isAfter(between, startIndex) ? "to" : "and";
  }
  return undefined;
}

function validateRange(range: Day, join: RangeJoin): Day | undefined {
  const { date, lastDate = date } = range;
  const isValid = join === "and" ? lastDate === addDays(date, 1) : lastDate > date;
  return isValid && date !== INVALID_DAY.date ? range : undefined;
}

function readPartialDate(scanner: Scanner): PartialDate | undefined {
  return readDateWithMonth(scanner) ?? readDayNumber(scanner);
}

/** Reads the "Mon," of "Mon, 15 February". */
function readLeadingWeekday(scanner: Scanner): number | undefined {
  const weekday = scanner.readNumericKey(scanner.words.weekdays);
  scanner.skipSymbol(",");
  return weekday;
}

/** Reads the "-Wed" of "Mon-Wed 15-17 February". */
function readEndWeekday(scanner: Scanner): number | undefined {
  return scanner.skip(scanner.words.rangeEnd) ? readLeadingWeekday(scanner) : undefined;
}

/** Reads the weekdays, if any, that precede the first date of a range. */
function readRangeWeekdays(scanner: Scanner): { firstWeekday?: number; endWeekday?: number } {
  const firstWeekday = scanner.read(readLeadingWeekday);
  return firstWeekday === undefined
    ? {}
    : { firstWeekday, endWeekday: scanner.read(readEndWeekday) };
}

function matchesWeekday(date: CalendarDate, weekday: number | undefined): boolean {
  return weekday === undefined || getWeekday(date) === weekday;
}

/**
 * Reads two dates that share a month or a year: "Feb 12-15", "Mon 15 to Wed 17 February 2027". The
 * range is invalid if a weekday disagrees with its date, so that the weekday is not read alone.
 */
function readDateRange(scanner: Scanner): Day | undefined {
  const startIndex = scanner.index;
  const { firstWeekday, endWeekday } = readRangeWeekdays(scanner);
  const first = readPartialDate(scanner);
  const join = first && readRangeJoin(scanner, startIndex);
  const lastWeekday = endWeekday ?? scanner.read(readLeadingWeekday);
  const last = join && readPartialDate(scanner);
  if (!last || !scanner.isAtWordEnd() || !(first.month ?? last.month)) {
    return undefined;
  }
  const range = resolveDateRange(first, last, join, scanner.today);
  if (!range) {
    return firstWeekday === undefined || first.month ? undefined : INVALID_DAY;
  }
  const { date, lastDate = date } = range;
  return matchesWeekday(date, firstWeekday) && matchesWeekday(lastDate, lastWeekday)
    ? range
    : INVALID_DAY;
}

function resolveDateRange(
  first: PartialDate,
  last: PartialDate,
  join: RangeJoin,
  today: CalendarDate,
): Day | undefined {
  const sharesMonth = (first.month ?? last.month) === (last.month ?? first.month);
  if (sharesMonth && !first.year && last.dayOfMonth <= first.dayOfMonth) {
    return undefined;
  }
  const lastDate = resolveDate(
    { month: first.month, ...last, year: last.year ?? first.year },
    today,
  ).date;
  const yearBefore = addDays(addMonths(lastDate, -MONTHS_PER_YEAR), 1);
  const { date } = resolveDate({ month: last.month, ...first }, yearBefore);
  return validateRange({ date, lastDate }, join);
}

/**
 * Reads two days of an unnamed month: "18-20th", "Mon-Wed 18-20th", "lunes 15 al 17". The range is
 * invalid if a weekday disagrees with its date.
 */
function readDayNumberRange(scanner: Scanner): Day | undefined {
  const { rangeStart, rangeEnd, dot, ordinalSuffixes } = scanner.words;
  const isIntroduced = scanner.isAfter(rangeStart);
  const { firstWeekday, endWeekday } = readRangeWeekdays(scanner);
  const first = readDayNumber(scanner);
  const isFirstOrdinal = scanner.isAfter(ordinalSuffixes);
  // In "invoice 12 - 25th", the first number belongs to the title.
  const isFirstDay = isIntroduced || firstWeekday !== undefined || scanner.isAttached();
  if (!first || !isFirstDay || !scanner.skip(rangeEnd)) {
    return undefined;
  }
  const lastWeekday = endWeekday ?? scanner.read(readLeadingWeekday);
  const last = readMarkedDayNumber(scanner);
  // The dot of "Montag 15-17." may end the sentence, so the numbers may be hours.
  const isAmbiguous = scanner.isAfter(dot) && !isFirstOrdinal;
  if (!last || isAmbiguous || !scanner.isAtWordEnd() || last.dayOfMonth <= first.dayOfMonth) {
    return undefined;
  }
  const day = resolveDate(first, scanner.today);
  if (firstWeekday === undefined) {
    return { ...day, lastDate: resolveDate(last, day.date).date };
  }
  const date = findDateOnWeekday(day, firstWeekday);
  const lastDate = date && resolveDate(last, date).date;
  return lastDate && matchesWeekday(lastDate, lastWeekday) ? { date, lastDate } : INVALID_DAY;
}

/** Reads two whole days: "Monday to Wednesday", "tomorrow until Jan 20". */
function readDayPair(scanner: Scanner): Day | undefined {
  const startIndex = scanner.index;
  scanner.skip(scanner.words.datePrepositions);
  const first = readDay(scanner);
  const join = first && readRangeJoin(scanner, startIndex);
  scanner.skip(scanner.words.datePrepositions);
  const last = join && readDay(scanner);
  return last && scanner.isAtWordEnd() && first.date >= scanner.today
    ? validateRange({ ...first, lastDate: getDateFrom(last, first.date) }, join)
    : undefined;
}

/** Reads a range of days, without its preposition. */
export function readDayRange(scanner: Scanner): Day | undefined {
  const { rangeEnd, and, slash } = scanner.words;
  const hasJoin = scanner.includes(rangeEnd) || scanner.includes(and) || scanner.includes(slash);
  return hasJoin
    ? scanner.readLongest([readDateRange, readDayPair, readDayNumberRange])
    : undefined;
}
