import { clamp } from "es-toolkit";

import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
} from "@/lib/time";

export const MAX_REPORT_DAYS = 366;
const REVIEW_LOOKBACK_DAYS = 4;

export type ReportPeriod = {
  kind: "week" | "month" | "range";
  startDate: CalendarDate;
  dayCount: number;
};

export function getWeekPeriod(date: CalendarDate, firstDayOfWeek: number): ReportPeriod {
  return { kind: "week", startDate: getWeekStart(date, firstDayOfWeek), dayCount: DAYS_PER_WEEK };
}

/** Returns the week of a review: the current one from its fifth day, else the previous one. */
export function getReviewPeriod(today: CalendarDate, firstDayOfWeek: number): ReportPeriod {
  return getWeekPeriod(addDays(today, -REVIEW_LOOKBACK_DAYS), firstDayOfWeek);
}

export function getMonthPeriod(date: CalendarDate): ReportPeriod {
  const startDate = getMonthStart(date);
  return {
    kind: "month",
    startDate,
    dayCount: countDaysBetween(startDate, addMonths(startDate, 1)),
  };
}

export function getPeriodLastDate({ startDate, dayCount }: ReportPeriod): CalendarDate {
  return addDays(startDate, dayCount - 1);
}

/** Returns the day of `period` that is closest to `date`. */
export function getNearestPeriodDate(
  { startDate, dayCount }: ReportPeriod,
  date: CalendarDate,
): CalendarDate {
  return addDays(startDate, clamp(countDaysBetween(startDate, date), 0, dayCount - 1));
}

/** Returns the period that lies `offset` periods after `period`. */
export function shiftPeriod(period: ReportPeriod, offset: number): ReportPeriod {
  if (period.kind === "month") {
    return getMonthPeriod(addMonths(period.startDate, offset));
  }
  return { ...period, startDate: addDays(period.startDate, offset * period.dayCount) };
}

/** Moves one edge of `period` to `date`, and the other edge too if the range would be invalid. */
export function movePeriodEdge(
  period: ReportPeriod,
  edge: "start" | "end",
  date: CalendarDate,
): ReportPeriod {
  const firstDate = edge === "start" ? date : period.startDate;
  const lastDate = edge === "end" ? date : getPeriodLastDate(period);
  const dayCount = clamp(countDaysBetween(firstDate, lastDate) + 1, 1, MAX_REPORT_DAYS);
  return {
    kind: "range",
    startDate: edge === "start" ? date : addDays(date, 1 - dayCount),
    dayCount,
  };
}
