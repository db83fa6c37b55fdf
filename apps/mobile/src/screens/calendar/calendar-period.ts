import {
  addMonths,
  addWeeks,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthWeeks,
  getWeekStart,
} from "@/lib/time";

export const CALENDAR_VIEWS = ["week", "month"] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** Returns the whole weeks that `view` shows around `date`. */
export function getPeriod(
  view: CalendarView,
  date: CalendarDate,
  firstDayOfWeek: number,
): { startDate: CalendarDate; dayCount: number } {
  const { startDate, weekCount } =
    view === "week"
      ? { startDate: getWeekStart(date, firstDayOfWeek), weekCount: 1 }
      : getMonthWeeks(date, firstDayOfWeek);
  return { startDate, dayCount: weekCount * DAYS_PER_WEEK };
}

export function addPeriods(
  view: CalendarView,
  date: CalendarDate,
  periodCount: number,
): CalendarDate {
  return view === "week" ? addWeeks(date, periodCount) : addMonths(date, periodCount);
}
