import {
  addDays,
  addMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthWeeks,
  getWeekStart,
} from "@/lib/time";

export const CALENDAR_VIEWS = ["threeDays", "week", "month"] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const DAY_COUNTS = { threeDays: 3, week: DAYS_PER_WEEK };

/** Three days start at `date`. The other views show the whole weeks around it. */
export function getPeriod(
  view: CalendarView,
  date: CalendarDate,
  firstDayOfWeek: number,
): { startDate: CalendarDate; dayCount: number } {
  if (view === "month") {
    const { startDate, weekCount } = getMonthWeeks(date, firstDayOfWeek);
    return { startDate, dayCount: weekCount * DAYS_PER_WEEK };
  }
  const startDate = view === "week" ? getWeekStart(date, firstDayOfWeek) : date;
  return { startDate, dayCount: DAY_COUNTS[view] };
}

export function addPeriods(
  view: CalendarView,
  date: CalendarDate,
  periodCount: number,
): CalendarDate {
  return view === "month"
    ? addMonths(date, periodCount)
    : addDays(date, periodCount * DAY_COUNTS[view]);
}
