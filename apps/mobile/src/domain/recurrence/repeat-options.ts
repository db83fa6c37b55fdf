import { sortBy } from "es-toolkit";

import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getUtcDate,
  getWeekday,
  MONDAY,
} from "@/lib/time";

import { getUntilWallClockMs, type ParsedRule, parseRule, type RepeatFrequency } from "./rule";

export type MonthDay =
  { kind: "date"; dayOfMonth: number } | { kind: "weekday"; weekday: number; position: number };

export type RepeatEnd =
  { kind: "never" } | { kind: "date"; date: CalendarDate } | { kind: "count"; count: number };

/** The rules that the repeat editor supports. Weekdays are 0 for Sunday through 6 for Saturday. */
export type RepeatOptions = {
  frequency: RepeatFrequency;
  interval: number;
  /** Used by weekly rules. */
  weekdays: number[];
  /** Used by weekly rules, where it decides which days share a week if `interval` is above 1. */
  firstDayOfWeek: number;
  /** Used by monthly and yearly rules. */
  monthDay: MonthDay;
  /** Used by yearly rules; 1 is January. */
  month: number;
  end: RepeatEnd;
};

export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const LAST_POSITION = -1;
export const LONGEST_MONTH_DAYS = 31;

const SHORTEST_MONTH_DAYS = 28;
export const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** Describes `date` by its day of the month ("the 12th") or its weekday ("the second Tuesday"). */
export function getMonthDay(date: CalendarDate, kind: MonthDay["kind"]): MonthDay {
  const dayOfMonth = getDayOfMonth(date);
  if (kind === "date") {
    return { kind, dayOfMonth };
  }
  const position =
    dayOfMonth > SHORTEST_MONTH_DAYS ? LAST_POSITION : Math.ceil(dayOfMonth / DAYS_PER_WEEK);
  return { kind, weekday: getWeekday(date), position };
}

/** Returns the options that repeat `startDate` in every period, without an end. */
export function getDefaultRepeatOptions(
  frequency: RepeatFrequency,
  startDate: CalendarDate,
): RepeatOptions {
  return {
    frequency,
    interval: 1,
    weekdays: [getWeekday(startDate)],
    firstDayOfWeek: MONDAY,
    monthDay: getMonthDay(startDate, "date"),
    month: Number(startDate.slice(5, 7)),
    end: { kind: "never" },
  };
}

function listMonthDayParts(monthDay: MonthDay): string[] {
  if (monthDay.kind === "weekday") {
    return [`BYDAY=${monthDay.position}${WEEKDAY_CODES[monthDay.weekday]}`];
  }
  // RFC 5545 skips a month that lacks the day. These forms select its last day instead.
  if (monthDay.dayOfMonth === 29) {
    return ["BYMONTHDAY=28,29", "BYSETPOS=-1"];
  }
  if (monthDay.dayOfMonth === 30) {
    return ["BYMONTHDAY=28,29,30", "BYSETPOS=-1"];
  }
  if (monthDay.dayOfMonth === 31) {
    return ["BYMONTHDAY=-1"];
  }
  return [`BYMONTHDAY=${monthDay.dayOfMonth}`];
}

function listWeeklyParts({ weekdays, interval, firstDayOfWeek }: RepeatOptions): string[] {
  const codes = WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday));
  const parts = codes.length > 0 ? [`BYDAY=${codes.join(",")}`] : [];
  if (interval > 1 && codes.length > 1) {
    parts.push(`WKST=${WEEKDAY_CODES[firstDayOfWeek]}`);
  }
  return parts;
}

function listYearlyParts({ month, monthDay }: RepeatOptions): string[] {
  const isFixedDate = monthDay.kind === "date" && month !== 2;
  const dayParts = isFixedDate
    ? [`BYMONTHDAY=${monthDay.dayOfMonth}`]
    : listMonthDayParts(monthDay);
  return [`BYMONTH=${month}`, ...dayParts];
}

/** Returns `rule` with its COUNT or UNTIL replaced by `end`. An end date is inclusive. */
export function replaceRuleEnd(rule: string, end: RepeatEnd): string {
  const parts = rule.split(";").filter((part) => !/^(COUNT|UNTIL)=/i.test(part));
  if (end.kind === "count") {
    parts.push(`COUNT=${end.count}`);
  }
  if (end.kind === "date") {
    parts.push(`UNTIL=${end.date.replaceAll("-", "")}`);
  }
  return parts.join(";");
}

/** Returns whether two rules differ in nothing but their COUNT or UNTIL. */
export function hasSamePattern(firstRule: string | null, secondRule: string | null): boolean {
  const getPattern = (rule: string | null): string | null =>
    rule && replaceRuleEnd(rule, { kind: "never" });
  return getPattern(firstRule) === getPattern(secondRule);
}

export function buildRule(options: RepeatOptions): string {
  const parts = [`FREQ=${options.frequency.toUpperCase()}`];
  if (options.interval > 1) {
    parts.push(`INTERVAL=${options.interval}`);
  }
  if (options.frequency === "weekly") {
    parts.push(...listWeeklyParts(options));
  }
  if (options.frequency === "monthly") {
    parts.push(...listMonthDayParts(options.monthDay));
  }
  if (options.frequency === "yearly") {
    parts.push(...listYearlyParts(options));
  }
  return replaceRuleEnd(parts.join(";"), options.end);
}

/** Returns the one day that `rule` selects in a month; null if it selects none or several. */
export function readMonthDay({ weekdays, monthDays, setPositions }: ParsedRule): MonthDay | null {
  const [firstWeekday] = weekdays;
  if (firstWeekday) {
    const position = firstWeekday.position ?? setPositions[0];
    const isSingleDay = weekdays.length === 1 && monthDays.length === 0 && setPositions.length <= 1;
    if (!isSingleDay || position === undefined) {
      return null;
    }
    return { kind: "weekday", weekday: firstWeekday.weekday, position };
  }

  const lastDay = monthDays.at(-1);
  if (lastDay === undefined || lastDay < LAST_POSITION) {
    return null;
  }
  const isMonthEndForm =
    /^28,29(,30)?(,31)?$/.test(monthDays.join()) && setPositions.join() === "-1";
  if (monthDays.length > 1 && !isMonthEndForm) {
    return null;
  }
  return { kind: "date", dayOfMonth: lastDay === LAST_POSITION ? LONGEST_MONTH_DAYS : lastDay };
}

/** Like `readRuleEnd`, for the text of a rule. An unreadable rule has no end. */
export function parseRuleEnd(rule: string, timeZone: string): RepeatEnd {
  const parsedRule = parseRule(rule);
  return parsedRule ? readRuleEnd(parsedRule, timeZone) : { kind: "never" };
}

export function readRuleEnd(rule: ParsedRule, timeZone: string): RepeatEnd {
  if (rule.count !== null) {
    return { kind: "count", count: rule.count };
  }
  if (rule.until) {
    return { kind: "date", date: getUtcDate(getUntilWallClockMs(rule, timeZone)) };
  }
  return { kind: "never" };
}

/** Returns the options that the BY parts of `rule` set; null if the editor cannot express them. */
function readDayOptions(rule: ParsedRule): Partial<RepeatOptions> | null {
  const { frequency, weekdays, monthDays, months, setPositions } = rule;
  const maxMonthCount = frequency === "yearly" ? 1 : 0;
  if (rule.hasYearSelector || months.length > maxMonthCount) {
    return null;
  }

  const [month] = months;
  const monthOptions = month === undefined ? {} : { month };
  if (weekdays.length + monthDays.length + setPositions.length === 0) {
    return monthOptions;
  }

  if (frequency === "daily") {
    return null;
  }
  if (frequency === "weekly") {
    const hasOnlyWeekdays = monthDays.length + setPositions.length === 0;
    const sortedWeekdays = sortBy(weekdays, ["weekday"]).map(({ weekday }) => weekday);
    return hasOnlyWeekdays ? { weekdays: sortedWeekdays } : null;
  }
  const monthDay = readMonthDay(rule);
  return monthDay && months.length === maxMonthCount ? { ...monthOptions, monthDay } : null;
}

/** Returns the frequency, interval and end of `rule`, with the days of `startDate`. */
export function approximateRepeatOptions(
  rule: string,
  startDate: CalendarDate,
  timeZone: string,
): RepeatOptions {
  const parsedRule = parseRule(rule);
  if (!parsedRule) {
    return getDefaultRepeatOptions("weekly", startDate);
  }
  return {
    ...getDefaultRepeatOptions(parsedRule.frequency, startDate),
    interval: parsedRule.interval,
    firstDayOfWeek: parsedRule.firstDayOfWeek,
    end: readRuleEnd(parsedRule, timeZone),
  };
}

/** Inverts `buildRule`. Returns null for a rule that the editor cannot express. */
export function parseRepeatOptions(
  rule: string,
  startDate: CalendarDate,
  timeZone: string,
): RepeatOptions | null {
  const parsedRule = parseRule(rule);
  const dayOptions = parsedRule && readDayOptions(parsedRule);
  return dayOptions && { ...approximateRepeatOptions(rule, startDate, timeZone), ...dayOptions };
}
