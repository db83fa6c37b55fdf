import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getUtcDate,
  getUtcMidnightMs,
  getWeekday,
} from "@/lib/time";

import { countMonthsBetween, listPatternTimes } from "./pattern";
import {
  buildRule,
  getDefaultRepeatOptions,
  getMonthDay,
  parseRepeatOptions,
} from "./repeat-options";
import { parseRule } from "./rule";

/** The move of one occurrence, to be applied to its entire series. */
type DateShift = { fromDate: CalendarDate; toDate: CalendarDate };

/** Returns `rule` with its days moved by `shift`. A rule that the editor cannot express is kept. */
export function shiftRule(rule: string, { fromDate, toDate }: DateShift, timeZone: string): string {
  const options = parseRepeatOptions(rule, fromDate, timeZone);
  if (!options || fromDate === toDate) {
    return rule;
  }

  const { end } = options;
  const dayCount = countDaysBetween(fromDate, toDate);
  const weekdayOffset = getWeekday(toDate) - getWeekday(fromDate) + DAYS_PER_WEEK;
  const shiftWeekday = (weekday: number): number => (weekday + weekdayOffset) % DAYS_PER_WEEK;
  return buildRule({
    ...getDefaultRepeatOptions(options.frequency, toDate),
    interval: options.interval,
    weekdays: options.weekdays.map(shiftWeekday),
    firstDayOfWeek: shiftWeekday(options.firstDayOfWeek),
    monthDay: getMonthDay(toDate, options.monthDay.kind),
    end: end.kind === "date" ? { kind: "date", date: addDays(end.date, dayCount) } : end,
  });
}

/** Returns where the occurrence on `date` falls under `shiftedRule`, the result of `shiftRule`. */
export function shiftOccurrenceDate(
  date: CalendarDate,
  { fromDate, toDate }: DateShift,
  shiftedRule: string,
): CalendarDate {
  const dayShiftedDate = addDays(date, countDaysBetween(fromDate, toDate));
  const rule = parseRule(shiftedRule);
  const isMonthBased = rule?.frequency === "monthly" || rule?.frequency === "yearly";
  if (!isMonthBased || fromDate === toDate || date === fromDate) {
    return dayShiftedDate;
  }

  // Months differ in length, so the same number of days does not always reach the rule's day.
  const monthCount = countMonthsBetween(getUtcMidnightMs(fromDate), getUtcMidnightMs(toDate));
  const monthStart = addMonths(getMonthStart(date), monthCount);
  const startMs = getUtcMidnightMs(monthStart);
  const endMs = getUtcMidnightMs(addMonths(monthStart, 1));
  const [timeMs] = listPatternTimes(rule, startMs, { startMs, endMs });
  return timeMs === undefined ? dayShiftedDate : getUtcDate(timeMs);
}
