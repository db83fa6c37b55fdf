import { addDays, type CalendarDate, getUtcDate, getUtcMidnightMs } from "./calendar-date";
import type { TimeRange } from "./instant";
import { MS_PER_DAY, MS_PER_MINUTE } from "./units";
import { getUtcOffsetMs } from "./utc-offset";

/** Returns the wall-clock time of `instantMs` in `timeZone`, encoded as a UTC instant. */
export function convertToWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getUtcOffsetMs(instantMs, timeZone);
}

/**
 * Inverts `convertToWallClockMs`. As in RFC 5545, a repeated wall-clock time means its first
 * occurrence, and a skipped one uses the offset from before the transition.
 */
export function convertFromWallClockMs(wallClockMs: number, timeZone: string): number {
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  if (offsetBeforeMs === offsetAfterMs) {
    return wallClockMs - offsetBeforeMs;
  }
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

export function getDateInZone(instantMs: number, timeZone: string): CalendarDate {
  return getUtcDate(convertToWallClockMs(instantMs, timeZone));
}

/** Returns the whole wall-clock minutes since midnight. */
export function getMinuteOfDay(instantMs: number, timeZone: string): number {
  const wallClockMs = convertToWallClockMs(instantMs, timeZone);
  const midnightMs = Math.floor(wallClockMs / MS_PER_DAY) * MS_PER_DAY;
  return Math.floor((wallClockMs - midnightMs) / MS_PER_MINUTE);
}

/** Returns the instant of a wall-clock time. A `minuteOfDay` of 1440 is the next midnight. */
export function getInstantMs(date: CalendarDate, minuteOfDay: number, timeZone: string): number {
  return convertFromWallClockMs(getUtcMidnightMs(date) + minuteOfDay * MS_PER_MINUTE, timeZone);
}

/** Returns the instant on `date` that has the wall-clock time of `instantMs`. */
export function moveInstantToDate(instantMs: number, date: CalendarDate, timeZone: string): number {
  return getInstantMs(date, getMinuteOfDay(instantMs, timeZone), timeZone);
}

/** Returns the range on `date` that has the wall-clock start and the duration of `range`. */
export function moveRangeToDate(range: TimeRange, date: CalendarDate, timeZone: string): TimeRange {
  const startMs = moveInstantToDate(range.startMs, date, timeZone);
  return { startMs, endMs: startMs + range.endMs - range.startMs };
}

/** Returns the range of `dayCount` days from `date`. A day with a transition is not 24 hours. */
export function getDayRange(date: CalendarDate, timeZone: string, dayCount = 1): TimeRange {
  return {
    startMs: getInstantMs(date, 0, timeZone),
    endMs: getInstantMs(addDays(date, dayCount), 0, timeZone),
  };
}
