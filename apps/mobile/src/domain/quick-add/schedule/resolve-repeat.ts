import { addPeriod, getDateFrom, getUpcomingWeekday } from "@/domain/quick-add/phrases/periods";
import type { PeriodUnit, RepeatLimit, RepeatPattern } from "@/domain/quick-add/phrases/types";
import { getFirstOccurrenceDate } from "@/domain/recurrence/repeat-choices";
import {
  buildRule,
  getDefaultRepeatOptions,
  getMonthDay,
  LAST_POSITION,
  LONGEST_MONTH_DAYS,
  type MonthDay,
  type RepeatEnd,
  replaceRuleEnd,
  WEEKDAY_CODES,
} from "@/domain/recurrence/repeat-options";
import type { RepeatFrequency } from "@/domain/recurrence/rule";
import { addDays, addMonths, type CalendarDate, getMonthStart, MONTHS_PER_YEAR } from "@/lib/time";

const FREQUENCIES: Record<PeriodUnit, RepeatFrequency> = {
  day: "daily",
  week: "weekly",
  month: "monthly",
  year: "yearly",
};

/** Returns the BY parts for several days of a month, which `RepeatOptions` cannot express. */
function findMultipleDayParts({
  monthDays = [],
  positions = [],
  weekdays = [],
}: RepeatPattern): string | undefined {
  const codes = weekdays.map((weekday) => WEEKDAY_CODES[weekday]);
  if (monthDays.length > 1) {
    return `BYMONTHDAY=${monthDays.map((day) => (day === LONGEST_MONTH_DAYS ? LAST_POSITION : day)).join()}`;
  }
  if (positions.length > 0 && weekdays.length > 1) {
    return `BYDAY=${codes.join()};BYSETPOS=${positions.join()}`;
  }
  if (positions.length > 1) {
    return `BYDAY=${positions.map((position) => `${position}${codes[0]}`).join()}`;
  }
  return undefined;
}

function findMonthDay(
  { monthDays, weekdays, positions }: RepeatPattern,
  fromDate: CalendarDate,
): MonthDay | undefined {
  const [dayOfMonth] = monthDays ?? [];
  const [weekday] = weekdays ?? [];
  const [position] = positions ?? [];
  if (weekday === undefined) {
    return dayOfMonth ? { kind: "date", dayOfMonth } : undefined;
  }
  // "Every 3 months on Friday" keeps the position that the next Friday has in its month.
  return position
    ? { kind: "weekday", weekday, position }
    : getMonthDay(getUpcomingWeekday(fromDate, weekday), "weekday");
}

function buildPatternRule(pattern: RepeatPattern, fromDate: CalendarDate): string {
  const { unit, count: interval } = pattern.period;
  const multipleDayParts = findMultipleDayParts(pattern);
  if (multipleDayParts) {
    return `FREQ=MONTHLY;${interval > 1 ? `INTERVAL=${interval};` : ""}${multipleDayParts}`;
  }
  const defaults = getDefaultRepeatOptions(FREQUENCIES[unit], fromDate);
  return buildRule({
    ...defaults,
    interval,
    weekdays: pattern.weekdays ?? defaults.weekdays,
    monthDay: findMonthDay(pattern, fromDate) ?? defaults.monthDay,
    month: pattern.month ?? defaults.month,
  });
}

function getFirstDate(
  rule: string,
  { period, month }: RepeatPattern,
  fromDate: CalendarDate,
): CalendarDate {
  const date = getFirstOccurrenceDate(rule, fromDate);
  if (period.unit !== "month" || month === undefined) {
    return date;
  }
  const monthCount = (month - Number(date.slice(5, 7)) + MONTHS_PER_YEAR) % period.count;
  return monthCount === 0
    ? date
    : getFirstOccurrenceDate(rule, addMonths(getMonthStart(date), monthCount));
}

function getRepeatEnd(
  limit: RepeatLimit | undefined,
  fromDate: CalendarDate,
  firstDate: CalendarDate,
): RepeatEnd {
  if (!limit) {
    return { kind: "never" };
  }
  if ("count" in limit) {
    return { kind: "count", count: limit.count };
  }
  const date =
    "day" in limit
      ? getDateFrom(limit.day, fromDate)
      : addDays(addPeriod(firstDate, limit.period), -1);
  return { kind: "date", date };
}

/** Returns the rule with its first date from `fromDate` on; undefined if it ends before that. */
export function resolveRepeat(
  pattern: RepeatPattern,
  limit: RepeatLimit | undefined,
  fromDate: CalendarDate,
): { date: CalendarDate; recurrenceRule: string } | undefined {
  const rule = buildPatternRule(pattern, fromDate);
  const date = getFirstDate(rule, pattern, fromDate);
  const end = getRepeatEnd(limit, fromDate, date);
  return end.kind === "date" && end.date < date
    ? undefined
    : { date, recurrenceRule: replaceRuleEnd(rule, end) };
}
