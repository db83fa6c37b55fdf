import {
  type CalendarDate,
  getUtcDate,
  getUtcMidnightMs,
  isSupportedTimeZone,
  MS_PER_DAY,
  type TimeRange,
} from "@/lib/time";

import { countPatternTimes, listPatternTimes } from "./pattern";
import { getUntilWallClockMs, parseRule } from "./rule";

/**
 * A rule with its DTSTART, which is always the first occurrence, as in RFC 5545. The functions of
 * this module take and return wall-clock times in `timeZone`, encoded as UTC.
 */
export type Series = { rule: string; wallClockStartMs: number; timeZone: string };

/** The longest gap between two 29 Februaries is eight years. */
const MAX_GAP_PER_INTERVAL_MS = 8 * 366 * MS_PER_DAY;

/** Returns a row's `timeZone`, or `fallbackTimeZone` if it is null or unknown to this device. */
export function resolveTimeZone(timeZone: string | null, fallbackTimeZone: string): string {
  return timeZone && isSupportedTimeZone(timeZone) ? timeZone : fallbackTimeZone;
}

/** Returns how many occurrences start before `wallClockMs`, at most COUNT. UNTIL is ignored. */
export function countOccurrencesBefore(series: Series, wallClockMs: number): number {
  if (wallClockMs <= series.wallClockStartMs) {
    return 0;
  }
  const rule = parseRule(series.rule);
  if (!rule) {
    return 1;
  }
  const occurrenceCount = 1 + countPatternTimes(rule, series.wallClockStartMs, wallClockMs);
  return Math.min(occurrenceCount, rule.count ?? Infinity);
}

/** Returns the occurrences that start in `range`. An invalid rule occurs only at DTSTART. */
export function listOccurrenceStarts(series: Series, range: TimeRange): number[] {
  const { wallClockStartMs } = series;
  const isStartInRange = wallClockStartMs >= range.startMs && wallClockStartMs < range.endMs;
  const firstStarts = isStartInRange ? [wallClockStartMs] : [];
  const rule = parseRule(series.rule);
  if (!rule) {
    return firstStarts;
  }

  const startMs = Math.max(range.startMs, wallClockStartMs + 1);
  const endMs = Math.min(range.endMs, getUntilWallClockMs(rule, series.timeZone) + 1);
  const laterStarts = listPatternTimes(rule, wallClockStartMs, { startMs, endMs });
  if (rule.count === null || laterStarts.length === 0) {
    return firstStarts.concat(laterStarts);
  }

  const remainingCount = rule.count - countOccurrencesBefore(series, startMs);
  return firstStarts.concat(laterStarts.slice(0, remainingCount));
}

/** Returns the first occurrence at or after `wallClockMs`; undefined if the series has ended. */
export function findNextOccurrenceStart(series: Series, wallClockMs: number): number | undefined {
  const maxSpanMs = (parseRule(series.rule)?.interval ?? 1) * MAX_GAP_PER_INTERVAL_MS;
  for (let spanMs = MS_PER_DAY; spanMs < 2 * maxSpanMs; spanMs *= 2) {
    const [startMs] = listOccurrenceStarts(series, {
      startMs: wallClockMs,
      endMs: wallClockMs + spanMs,
    });
    if (startMs !== undefined) {
      return startMs;
    }
  }
  return undefined;
}

/** Returns a series of whole days, whose occurrences start at midnight. */
export function createDateSeries(rule: string, startDate: CalendarDate, timeZone: string): Series {
  return { rule, wallClockStartMs: getUtcMidnightMs(startDate), timeZone };
}

/** Returns the date of the first occurrence from `fromDate` on; undefined if there is none. */
export function findNextDate(series: Series, fromDate: CalendarDate): CalendarDate | undefined {
  const startMs = findNextOccurrenceStart(series, getUtcMidnightMs(fromDate));
  return startMs === undefined ? undefined : getUtcDate(startMs);
}

/** Returns the dates of the occurrences from `startDate` to before `endDate`. */
export function listOccurrenceDates(
  series: Series,
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const range = { startMs: getUtcMidnightMs(startDate), endMs: getUtcMidnightMs(endDate) };
  return listOccurrenceStarts(series, range).map(getUtcDate);
}
