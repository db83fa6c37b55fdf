import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

import { DAYS_PER_WEEK, MS_PER_DAY } from "./units";

dayjs.extend(utc);

/** A `YYYY-MM-DD` date without a time zone. Such strings compare in chronological order. */
export type CalendarDate = string;

/** The result of `getWeekday` for a Monday. */
export const MONDAY = 1;

export function getUtcDate(instantMs: number): CalendarDate {
  return new Date(instantMs).toISOString().slice(0, 10);
}

export function getUtcMidnightMs(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00.000Z`);
}

function formatCalendarDate(day: Dayjs): CalendarDate {
  return getUtcDate(day.valueOf());
}

/** Does not use dayjs, because selectors call it for each row or occurrence. */
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * MS_PER_DAY);
}

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Adds `monthCount` months, clamping the day to the length of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatCalendarDate(dayjs.utc(date).add(monthCount, "month"));
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(-2));
}

export function getWeekStart(date: CalendarDate, firstDayOfWeek: number): CalendarDate {
  const dayIndex = (getWeekday(date) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getNextWeekStart(date: CalendarDate, firstDayOfWeek: number): CalendarDate {
  return addWeeks(getWeekStart(date, firstDayOfWeek), 1);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return formatCalendarDate(dayjs.utc(date).startOf("month"));
}

export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthWeeks(
  date: CalendarDate,
  firstDayOfWeek: number,
): { startDate: CalendarDate; weekCount: number } {
  const startDate = getWeekStart(getMonthStart(date), firstDayOfWeek);
  const weekCount = dayjs.utc(date).endOf("month").diff(dayjs.utc(startDate), "week") + 1;
  return { startDate, weekCount };
}
