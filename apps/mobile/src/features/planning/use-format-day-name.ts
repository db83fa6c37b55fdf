import { upperFirst } from "es-toolkit";

import { useFormatters } from "@/i18n";
import { type CalendarDate, countDaysBetween, getWeekday } from "@/lib/time";

/** Returns a function that gives "Yesterday", "Today", "Tomorrow", or else a name such as "Friday". */
export function useFormatDayName(): (date: CalendarDate, today: CalendarDate) => string {
  const { formatRelativeDate, formatWeekday } = useFormatters();
  return (date, today) =>
    Math.abs(countDaysBetween(today, date)) <= 1
      ? formatRelativeDate(date, today)
      : upperFirst(formatWeekday(getWeekday(date)));
}
