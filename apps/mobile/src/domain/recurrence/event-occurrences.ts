import type { CalendarEvent } from "@/domain/tables/rows";
import {
  type CalendarDate,
  convertFromWallClockMs,
  convertToWallClockMs,
  getDateInZone,
  getUtcDate,
  moveRange,
  MS_PER_DAY,
  MS_PER_HOUR,
  parseTimeRange,
  type TimeRange,
} from "@/lib/time";

import { listOccurrenceStarts, resolveTimeZone, type Series } from "./series";

/** Near a DST transition, wall-clock order differs from instant order by at most this duration. */
const MAX_CLOCK_CHANGE_MS = 2 * MS_PER_HOUR;

/** Returns the zone in which `event` keeps its time of day. All-day events are stored in UTC. */
export function getEventTimeZone(event: Pick<CalendarEvent, "allDay" | "timeZone">): string {
  return event.allDay ? "UTC" : resolveTimeZone(event.timeZone, "UTC");
}

/** Returns the occurrence that starts at `startMs`. It ends at the same wall-clock time as the first. */
export function getOccurrenceRange(event: CalendarEvent, startMs: number): TimeRange {
  return moveRange(parseTimeRange(event.start, event.end), startMs, getEventTimeZone(event));
}

function getEventSeries(event: CalendarEvent): Series | null {
  if (!event.recurrenceRule) {
    return null;
  }
  const timeZone = getEventTimeZone(event);
  const wallClockStartMs = convertToWallClockMs(Date.parse(event.start), timeZone);
  return { rule: event.recurrenceRule, wallClockStartMs, timeZone };
}

/** An occurrence without a duration belongs to the range that contains its start. */
function intersectsRange({ startMs, endMs }: TimeRange, range: TimeRange): boolean {
  return startMs < range.endMs && (endMs > range.startMs || startMs >= range.startMs);
}

/**
 * Returns the excluded dates in and around `range`. A series occurs at most once a day, so an
 * exclusion applies to its date, even after another device changes the series' time of day.
 */
function getExcludedDates(event: CalendarEvent, range: TimeRange): Set<CalendarDate> {
  const dates = event.excludedOccurrenceStarts
    .map(Date.parse)
    .filter((startMs) => startMs > range.startMs - MS_PER_DAY && startMs < range.endMs + MS_PER_DAY)
    .map((startMs) => getDateInZone(startMs, getEventTimeZone(event)));
  return new Set(dates);
}

/**
 * Returns the occurrences of `event`, repeating or not, that intersect `range`, in order. All-day
 * occurrences run between UTC midnights, so `range` must be in UTC days for an all-day event.
 */
export function expandEventOccurrences(event: CalendarEvent, range: TimeRange): TimeRange[] {
  const firstOccurrence = parseTimeRange(event.start, event.end);
  const series = getEventSeries(event);
  if (!series) {
    return intersectsRange(firstOccurrence, range) ? [firstOccurrence] : [];
  }

  const { timeZone, wallClockStartMs } = series;
  const durationMs = firstOccurrence.endMs - firstOccurrence.startMs;
  const excludedDates = getExcludedDates(event, { ...range, startMs: range.startMs - durationMs });
  const wallClockRange = {
    startMs: convertToWallClockMs(range.startMs - durationMs, timeZone) - MAX_CLOCK_CHANGE_MS,
    endMs: convertToWallClockMs(range.endMs, timeZone) + MAX_CLOCK_CHANGE_MS,
  };

  const occurrences: TimeRange[] = [];
  for (const wallClockMs of listOccurrenceStarts(series, wallClockRange)) {
    // The first start is not converted back, because its wall-clock time may be ambiguous.
    const startMs =
      wallClockMs === wallClockStartMs
        ? firstOccurrence.startMs
        : convertFromWallClockMs(wallClockMs, timeZone);
    const occurrence = moveRange(firstOccurrence, startMs, timeZone);
    const isExcluded = excludedDates.size > 0 && excludedDates.has(getUtcDate(wallClockMs));
    if (intersectsRange(occurrence, range) && !isExcluded) {
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}
