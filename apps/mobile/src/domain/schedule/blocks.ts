import {
  type CalendarDate,
  convertToWallClockMs,
  getUtcMidnightMs,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import type { ScheduleItem } from "./items";

/** The part of a time range that falls on one day, in wall-clock minutes from its midnight. */
export type DaySegment = {
  /** The number of days from the first date of the schedule. */
  dayIndex: number;
  startMinute: number;
  endMinute: number;
  continuesFromPreviousDay: boolean;
  continuesOnNextDay: boolean;
};

export type ScheduleBlock = DaySegment & { key: string; item: ScheduleItem };

/** Returns the segments of `range` that fall in `dayCount` days from `startDate`. */
export function splitRangeByDay(
  range: TimeRange,
  timeZone: string,
  startDate: CalendarDate,
  dayCount: number,
): DaySegment[] {
  const wallClockStartMs = convertToWallClockMs(range.startMs, timeZone);
  // The end is exclusive, so it takes the UTC offset of the last millisecond inside the range.
  let wallClockEndMs = convertToWallClockMs(range.endMs - 1, timeZone) + 1;
  if (wallClockEndMs <= wallClockStartMs) {
    // Across a repeated hour, the wall-clock end can be at or before the start.
    wallClockEndMs = wallClockStartMs + range.endMs - range.startMs;
  }

  const originMs = getUtcMidnightMs(startDate);
  const startMinutes = (wallClockStartMs - originMs) / MS_PER_MINUTE;
  const endMinutes = (wallClockEndMs - originMs) / MS_PER_MINUTE;
  const firstDayIndex = Math.floor(startMinutes / MINUTES_PER_DAY);
  const lastDayIndex = Math.max(firstDayIndex, Math.ceil(endMinutes / MINUTES_PER_DAY) - 1);

  const segments: DaySegment[] = [];
  const lastVisibleDayIndex = Math.min(lastDayIndex, dayCount - 1);
  for (let dayIndex = Math.max(firstDayIndex, 0); dayIndex <= lastVisibleDayIndex; dayIndex += 1) {
    segments.push({
      dayIndex,
      startMinute: Math.max(startMinutes - dayIndex * MINUTES_PER_DAY, 0),
      endMinute: Math.min(endMinutes - dayIndex * MINUTES_PER_DAY, MINUTES_PER_DAY),
      continuesFromPreviousDay: dayIndex > firstDayIndex,
      continuesOnNextDay: dayIndex < lastDayIndex,
    });
  }
  return segments;
}
