import { isEqual, uniqWith } from "es-toolkit";

import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayRange,
  getMonthStart,
  getWeekday,
  MS_PER_DAY,
} from "@/lib/time";

import { listPatternTimes } from "./pattern";
import {
  buildRule,
  getDefaultRepeatOptions,
  getMonthDay,
  LAST_POSITION,
  LONGEST_MONTH_DAYS,
  type MonthDay,
  type RepeatEnd,
  type RepeatOptions,
  WORKING_WEEKDAYS,
} from "./repeat-options";
import { parseRule, type RepeatFrequency } from "./rule";
import { createDateSeries, findNextDate, findNextOccurrenceStart } from "./series";

const DEFAULT_COUNT = 10;
const DEFAULT_MONTHS_PER_INTERVAL: Record<RepeatFrequency, number> = {
  daily: 1,
  weekly: 3,
  monthly: 12,
  yearly: 60,
};

/** Returns the common rules for an item on `startDate`. */
export function listPresetRules(startDate: CalendarDate): string[] {
  const weekly = getDefaultRepeatOptions("weekly", startDate);
  const monthly = getDefaultRepeatOptions("monthly", startDate);
  return [
    getDefaultRepeatOptions("daily", startDate),
    { ...weekly, weekdays: WORKING_WEEKDAYS },
    weekly,
    monthly,
    { ...monthly, monthDay: getMonthDay(startDate, "weekday") },
    getDefaultRepeatOptions("yearly", startDate),
  ].map(buildRule);
}

/** Returns each month-day option that selects `startDate`, and the current one of `options`. */
export function listMonthDayChoices(options: RepeatOptions, startDate: CalendarDate): MonthDay[] {
  const remainingDays = countDaysBetween(startDate, addMonths(getMonthStart(startDate), 1));
  const choices = [getMonthDay(startDate, "date"), getMonthDay(startDate, "weekday")];
  if (remainingDays <= DAYS_PER_WEEK) {
    choices.push({ kind: "weekday", weekday: getWeekday(startDate), position: LAST_POSITION });
  }
  if (remainingDays === 1) {
    choices.push({ kind: "date", dayOfMonth: LONGEST_MONTH_DAYS });
  }
  return uniqWith([...choices, options.monthDay], isEqual);
}

export function getDefaultRepeatEnd(
  kind: RepeatEnd["kind"],
  { frequency, interval }: RepeatOptions,
  startDate: CalendarDate,
): RepeatEnd {
  switch (kind) {
    case "never":
      return { kind };
    case "count":
      return { kind, count: DEFAULT_COUNT };
    case "date":
      return {
        kind,
        date: addMonths(startDate, DEFAULT_MONTHS_PER_INTERVAL[frequency] * interval),
      };
  }
}

/** Returns the date of the second occurrence; undefined if `rule` ends before it. */
export function findRepeatDate(
  rule: string,
  startDate: CalendarDate,
  timeZone: string,
): CalendarDate | undefined {
  return findNextDate(createDateSeries(rule, startDate, timeZone), addDays(startDate, 1));
}

/** Returns the fewest days between the first occurrences of `rule`; Infinity if it has only one. */
export function getMinIntervalDays(
  rule: string,
  startDate: CalendarDate,
  timeZone: string,
): number {
  const series = createDateSeries(rule, startDate, timeZone);
  let minIntervalMs = Infinity;
  let startMs = series.wallClockStartMs;
  // This many intervals include every interval of a weekly rule.
  for (let index = 0; index < DAYS_PER_WEEK; index += 1) {
    const nextMs = findNextOccurrenceStart(series, startMs + 1);
    if (nextMs === undefined) {
      break;
    }
    minIntervalMs = Math.min(minIntervalMs, nextMs - startMs);
    startMs = nextMs;
  }
  return minIntervalMs / MS_PER_DAY;
}

/** Returns `date` if `rule` selects it, and otherwise the next date that it selects. */
export function getFirstMatchingDate(
  rule: string,
  date: CalendarDate,
  timeZone: string,
): CalendarDate {
  const parsedRule = parseRule(rule);
  const day = getDayRange(date, "UTC");
  const isMatch = parsedRule !== null && listPatternTimes(parsedRule, day.startMs, day).length > 0;
  return isMatch ? date : (findRepeatDate(rule, date, timeZone) ?? date);
}

/** Like `getFirstMatchingDate`, for a series whose INTERVAL counts from its first occurrence. */
export function getFirstOccurrenceDate(rule: string, fromDate: CalendarDate): CalendarDate {
  return getFirstMatchingDate(rule.replace(/;INTERVAL=\d+|INTERVAL=\d+;/, ""), fromDate, "UTC");
}
