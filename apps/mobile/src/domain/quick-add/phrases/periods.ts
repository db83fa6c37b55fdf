import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import type { PeriodName } from "@/domain/quick-add/vocabulary/types";
import {
  addDays,
  addMonths,
  addWeeks,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekStart,
  MONDAY,
  MONTHS_PER_YEAR,
} from "@/lib/time";

import { readCardinal } from "./numbers";
import type { Day, Period } from "./types";

export const PERIODS: Record<PeriodName, Period> = {
  day: { unit: "day", count: 1 },
  twoDays: { unit: "day", count: 2 },
  week: { unit: "week", count: 1 },
  fortnight: { unit: "week", count: 2 },
  month: { unit: "month", count: 1 },
  quarter: { unit: "month", count: 3 },
  halfYear: { unit: "month", count: 6 },
  year: { unit: "year", count: 1 },
};

export function addPeriod(date: CalendarDate, { unit, count }: Period): CalendarDate {
  switch (unit) {
    case "day":
      return addDays(date, count);
    case "week":
      return addWeeks(date, count);
    case "month":
      return addMonths(date, count);
    case "year":
      return addMonths(date, count * MONTHS_PER_YEAR);
  }
}

/** Returns the first date with `weekday` from `fromDate` on. */
export function getUpcomingWeekday(fromDate: CalendarDate, weekday: number): CalendarDate {
  return getWeekStart(addDays(fromDate, DAYS_PER_WEEK - 1), weekday);
}

/** Returns `weekday` in the week of `date`. In speech a week starts on Monday in every locale. */
export function getWeekdayInWeek(date: CalendarDate, weekday: number): CalendarDate {
  return getUpcomingWeekday(getWeekStart(date, MONDAY), weekday);
}

/** Returns the first date from `fromDate` on that the words of `day` can name, else `day.date`. */
export function getDateFrom({ date, cycle }: Day, fromDate: CalendarDate): CalendarDate {
  let laterDate = date;
  for (let count = 1; cycle && laterDate < fromDate; count += 1) {
    laterDate = addPeriod(date, { unit: cycle, count });
  }
  return laterDate;
}

/** Reads "weeks" as `count` weeks. */
export function readPeriodName(scanner: Scanner, count = 1): Period | undefined {
  const name = scanner.readKey(scanner.words.periods);
  return name && count > 0 ? { ...PERIODS[name], count: PERIODS[name].count * count } : undefined;
}

/** Reads the "3" of "3 days" or the "a" of "a week". */
export function readCount(scanner: Scanner): number | undefined {
  return readCardinal(scanner) ?? (scanner.skip(scanner.words.one) ? 1 : undefined);
}

/** Reads "3 days" or "a fortnight". */
export function readPeriod(scanner: Scanner): Period | undefined {
  const count = readCount(scanner);
  return count === undefined ? undefined : readPeriodName(scanner, count);
}
