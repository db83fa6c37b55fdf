import { memoize } from "es-toolkit";
import { Frequency, type Options, RRule, Weekday } from "rrule";

import { convertToWallClockMs, DAYS_PER_WEEK, MS_PER_DAY } from "@/lib/time";

export type RepeatFrequency = "daily" | "weekly" | "monthly" | "yearly";

/** A BYDAY value. `weekday` is 0 for Sunday; `position` counts from the end if it is negative. */
type RuleWeekday = { weekday: number; position: number | null };

/** An RFC 5545 rule whose lists are always arrays. */
export type ParsedRule = {
  frequency: RepeatFrequency;
  interval: number;
  firstDayOfWeek: number;
  weekdays: RuleWeekday[];
  monthDays: number[];
  months: number[];
  setPositions: number[];
  /** Whether the rule has BYYEARDAY or BYWEEKNO. */
  hasYearSelector: boolean;
  count: number | null;
  until: { valueMs: number; isUtc: boolean } | null;
  /** The rrule options that select the days, without the end and the time of day. */
  patternOptions: Partial<Options>;
};

const FREQUENCY_NAMES: Partial<Record<Frequency, RepeatFrequency>> = {
  [Frequency.DAILY]: "daily",
  [Frequency.WEEKLY]: "weekly",
  [Frequency.MONTHLY]: "monthly",
  [Frequency.YEARLY]: "yearly",
};

function convertToArray<Value>(value: Value | Value[] | null | undefined): Value[] {
  if (value === null || value === undefined) {
    return [];
  }
  return Array.isArray(value) ? value : [value];
}

/** rrule numbers weekdays from Monday, and the app from Sunday. */
function getWeekdayNumber({ weekday }: Weekday): number {
  return (weekday + 1) % DAYS_PER_WEEK;
}

/** rrule parses a date, a floating time and a UTC time identically, so this inspects `rule`. */
function readUntil(rule: string, until: Date): ParsedRule["until"] {
  const isDateOnly = !/UNTIL=\d{8}T/i.test(rule);
  return {
    valueMs: until.getTime() + (isDateOnly ? MS_PER_DAY - 1 : 0),
    isUtc: /UNTIL=\d{8}T\d{6}Z/i.test(rule),
  };
}

function parseRruleOptions(rule: string): Partial<Options> {
  try {
    return RRule.fromString(rule.toUpperCase()).origOptions;
  } catch {
    return {};
  }
}

/** Returns null if `rule` is malformed or repeats more often than daily. */
export const parseRule = memoize((rule: string): ParsedRule | null => {
  const { count, until, byhour, byminute, bysecond, tzid, ...options } = parseRruleOptions(rule);
  const frequency = options.freq === undefined ? undefined : FREQUENCY_NAMES[options.freq];
  const interval = options.interval ?? 1;
  if (!frequency || !Number.isInteger(interval) || interval < 1) {
    return null;
  }

  return {
    frequency,
    interval,
    firstDayOfWeek: getWeekdayNumber(options.wkst instanceof Weekday ? options.wkst : RRule.MO),
    weekdays: convertToArray(options.byweekday)
      .filter((day) => day instanceof Weekday)
      .map((day) => ({ weekday: getWeekdayNumber(day), position: day.n ?? null })),
    monthDays: convertToArray(options.bymonthday),
    months: convertToArray(options.bymonth),
    setPositions: convertToArray(options.bysetpos),
    hasYearSelector: Boolean(options.byyearday ?? options.byweekno),
    count: count ?? null,
    until: until ? readUntil(rule, until) : null,
    patternOptions: options,
  };
});

/** Returns the last wall-clock time in `timeZone` that UNTIL allows; Infinity without UNTIL. */
export function getUntilWallClockMs({ until }: ParsedRule, timeZone: string): number {
  if (!until) {
    return Infinity;
  }
  return until.isUtc ? convertToWallClockMs(until.valueMs, timeZone) : until.valueMs;
}

/** Returns the weekdays that a weekly `rule` names, and none for any other rule. */
export function listWeeklyDays(rule: string): number[] {
  const parsedRule = parseRule(rule);
  return parsedRule?.frequency === "weekly"
    ? parsedRule.weekdays.map(({ weekday }) => weekday)
    : [];
}
