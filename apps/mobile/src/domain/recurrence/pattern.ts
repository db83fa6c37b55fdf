// Expands the day pattern of a rule, ignoring COUNT and UNTIL. Every time here is a wall-clock time
// encoded as UTC, because the result of rrule with a `tzid` depends on the device's time zone.
import { memoize } from "es-toolkit";
import { Frequency, type Options, RRule } from "rrule";

import { DAYS_PER_WEEK, MONTHS_PER_YEAR, MS_PER_DAY, type TimeRange } from "@/lib/time";

import type { ParsedRule } from "./rule";

const MS_PER_WEEK = DAYS_PER_WEEK * MS_PER_DAY;
const REFERENCE_SUNDAY_MS = Date.UTC(2000, 0, 2);

function runRrule(options: Partial<Options>, startMs: number, range: TimeRange): number[] {
  return new RRule({ ...options, dtstart: new Date(startMs) }, true)
    .between(new Date(range.startMs), new Date(range.endMs - 1), true)
    .map((date) => date.getTime());
}

export function isMeasuredInDays(rule: ParsedRule): boolean {
  return rule.frequency === "daily" || rule.frequency === "weekly";
}

/** Whether the pattern ignores months and years, and therefore repeats every `interval` weeks. */
function isCyclic(rule: ParsedRule): boolean {
  const selectorCount = rule.months.length + rule.monthDays.length + rule.setPositions.length;
  return isMeasuredInDays(rule) && selectorCount === 0 && !rule.hasYearSelector;
}

const getCycleOffsetLookup = memoize((rule: ParsedRule) =>
  memoize((startWeekday: number) => {
    const startMs = REFERENCE_SUNDAY_MS + startWeekday * MS_PER_DAY;
    const cycle = { startMs, endMs: startMs + rule.interval * MS_PER_WEEK };
    return runRrule(rule.patternOptions, startMs, cycle).map((timeMs) => timeMs - startMs);
  }),
);

/** Returns the times of one cycle relative to its start. rrule is too slow to run for every day. */
function listCycleOffsetsMs(rule: ParsedRule, startMs: number): number[] {
  return getCycleOffsetLookup(rule)(new Date(startMs).getUTCDay());
}

function countWholeCycles(rule: ParsedRule, startMs: number, targetMs: number): number {
  return Math.floor((targetMs - startMs) / (rule.interval * MS_PER_WEEK));
}

function skipWholeCycles(rule: ParsedRule, startMs: number, targetMs: number): number {
  return startMs + countWholeCycles(rule, startMs, targetMs) * rule.interval * MS_PER_WEEK;
}

function listCyclicTimes(rule: ParsedRule, startMs: number, range: TimeRange): number[] {
  const offsetsMs = listCycleOffsetsMs(rule, startMs);
  const times: number[] = [];
  let cycleStartMs = skipWholeCycles(rule, startMs, range.startMs);
  while (cycleStartMs < range.endMs) {
    for (const offsetMs of offsetsMs) {
      const timeMs = cycleStartMs + offsetMs;
      if (timeMs >= range.startMs && timeMs < range.endMs) {
        times.push(timeMs);
      }
    }
    cycleStartMs += rule.interval * MS_PER_WEEK;
  }
  return times;
}

function listMonthBasedTimes(rule: ParsedRule, startMs: number, range: TimeRange): number[] {
  const start = new Date(startMs);
  const periodMonths = rule.interval * (rule.frequency === "yearly" ? MONTHS_PER_YEAR : 1);
  const options = { ...rule.patternOptions };

  // A rule without a day takes it from DTSTART, which is about to move to the first of a month.
  const hasDay = rule.weekdays.length + rule.monthDays.length > 0 || rule.hasYearSelector;
  if (!hasDay) {
    options.bymonthday = start.getUTCDate();
  }

  // rrule tests every day of a period, so a yearly rule within one month runs as a monthly one.
  const isInStartMonth =
    rule.months.length === 0
      ? !hasDay
      : rule.months.every((month) => month === start.getUTCMonth() + 1);
  if (isInStartMonth && !rule.hasYearSelector) {
    options.freq = Frequency.MONTHLY;
    options.interval = periodMonths;
  }

  const elapsedMonths = countMonthsBetween(startMs, range.startMs);
  const skippedMonths = elapsedMonths - (elapsedMonths % periodMonths);
  const periodStartMs = new Date(startMs).setUTCMonth(start.getUTCMonth() + skippedMonths, 1);
  return runRrule(options, periodStartMs, range);
}

/** Returns the number of month boundaries from `startMs` to `endMs`. */
export function countMonthsBetween(startMs: number, endMs: number): number {
  const start = new Date(startMs);
  const end = new Date(endMs);
  const yearCount = end.getUTCFullYear() - start.getUTCFullYear();
  return yearCount * MONTHS_PER_YEAR + end.getUTCMonth() - start.getUTCMonth();
}

/**
 * Returns the times in `range` that `rule` selects for a DTSTART of `startMs`, which must not be
 * after `range.startMs`. DTSTART first moves forward by whole periods, so the cost does not depend
 * on the age of the series.
 */
export function listPatternTimes(rule: ParsedRule, startMs: number, range: TimeRange): number[] {
  if (range.startMs >= range.endMs) {
    return [];
  }
  if (isCyclic(rule)) {
    return listCyclicTimes(rule, startMs, range);
  }
  if (!isMeasuredInDays(rule)) {
    return listMonthBasedTimes(rule, startMs, range);
  }

  // BYSETPOS counts within a whole week, so the expansion starts a week before `range`.
  const periodStartMs = skipWholeCycles(rule, startMs, range.startMs - MS_PER_WEEK);
  return runRrule(rule.patternOptions, periodStartMs, range);
}

/**
 * Returns how many times `rule` selects after `startMs` and before `endMs`. The result is exact
 * only while the series has not reached its COUNT.
 */
export function countPatternTimes(rule: ParsedRule, startMs: number, endMs: number): number {
  if (!isCyclic(rule)) {
    const options = { ...rule.patternOptions, count: rule.count };
    return runRrule(options, startMs, { startMs: startMs + 1, endMs }).length;
  }
  const cycleCount = countWholeCycles(rule, startMs, endMs - 1);
  const lastCycle = { startMs: skipWholeCycles(rule, startMs, endMs - 1) + 1, endMs };
  const countPerCycle = listCycleOffsetsMs(rule, startMs).length;
  return cycleCount * countPerCycle + listCyclicTimes(rule, startMs, lastCycle).length;
}
