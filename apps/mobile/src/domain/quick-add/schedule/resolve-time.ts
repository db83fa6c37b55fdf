import { DAY_PART_EARLIEST_HOURS } from "@/domain/quick-add/phrases/clock-times";
import type { ClockTime, ScheduleParts } from "@/domain/quick-add/phrases/types";
import type { DayPart } from "@/domain/quick-add/vocabulary/types";
import { DEFAULT_EARLIEST_HOUR, MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/lib/time";

/** The half of the day that the title implies, as "dinner" does. */
export type Activity = "morning" | "evening";

/** Minutes since the midnight that starts the typed day. They can exceed a day. */
export type ResolvedTime = {
  startMinute: number;
  endMinute?: number;
  /** Whether nothing in the line says which half of the day it is in. */
  isAmbiguous?: boolean;
};

export const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

const ACTIVITY_EARLIEST_HOURS: Record<Activity, number> = { morning: 3, evening: 11 };
const DAY_PART_HOURS: Record<DayPart, number> = {
  dawn: 6,
  morning: 9,
  noon: 12,
  afternoon: 15,
  evening: 19,
  night: 20,
};
const FIRST_24_HOUR_MINUTE = 13 * MINUTES_PER_HOUR;

/** Returns the first minute from `fromMinute` on that equals `minute` modulo `cycleMinutes`. */
function getNextMinute(
  minute: number,
  fromMinute: number,
  cycleMinutes = MINUTES_PER_HALF_DAY,
): number {
  return minute + Math.ceil((fromMinute - minute) / cycleMinutes) * cycleMinutes;
}

/** Returns undefined if neither `time` nor `contextHour` settles the half of the day. */
function findStatedMinute(time: ClockTime, contextHour?: number): number | undefined {
  const earliestHour = time.earliestHour ?? contextHour;
  if (time.minute >= FIRST_24_HOUR_MINUTE) {
    return time.minute;
  }
  if (earliestHour !== undefined) {
    return getNextMinute(time.minute, earliestHour * MINUTES_PER_HOUR);
  }
  return time.is24Hour ? time.minute : undefined;
}

function getDefaultMinute(time: ClockTime): number {
  return getNextMinute(time.minute, DEFAULT_EARLIEST_HOUR * MINUTES_PER_HOUR);
}

/** Times on different days say nothing about each other's half of the day. */
function resolveMultiDayTime(start: ClockTime, end: ClockTime, dayCount: number): ResolvedTime {
  return {
    startMinute: findStatedMinute(start) ?? getDefaultMinute(start),
    endMinute: (findStatedMinute(end) ?? getDefaultMinute(end)) + dayCount * MINUTES_PER_DAY,
  };
}

/** Returns the start that the end of a range implies: 11:00 for "11-1pm", 06:00 for "6-14". */
function findStartFromEnd(start: ClockTime, end: ClockTime): number | undefined {
  const endMinute = end.earliestHour === undefined ? undefined : findStatedMinute(end);
  if (endMinute !== undefined) {
    const startMinute = getNextMinute(start.minute, endMinute - MINUTES_PER_HALF_DAY);
    return getNextMinute(startMinute, 0, MINUTES_PER_DAY);
  }
  return end.minute >= FIRST_24_HOUR_MINUTE || end.is24Hour ? start.minute : undefined;
}

function getEndMinute(end: ClockTime, startMinute: number): number {
  // After "19:30", an end of "9 Uhr" is 21:00.
  const statedMinute = findStatedMinute({ ...end, is24Hour: false });
  return statedMinute === undefined
    ? getNextMinute(end.minute, startMinute + 1)
    : getNextMinute(statedMinute, startMinute + 1, MINUTES_PER_DAY);
}

/** Returns the time of day that `parts` state, if any. */
export function resolveTime(
  { time, endTime, dayPart }: ScheduleParts,
  activity?: Activity,
): ResolvedTime | undefined {
  if (!time) {
    return dayPart && { startMinute: DAY_PART_HOURS[dayPart] * MINUTES_PER_HOUR };
  }
  const { start, end = endTime } = time;
  if (end && time.dayCount) {
    return resolveMultiDayTime(start, end, time.dayCount);
  }
  const contextHour = dayPart
    ? DAY_PART_EARLIEST_HOURS[dayPart]
    : activity && ACTIVITY_EARLIEST_HOURS[activity];
  const statedMinute =
    findStatedMinute(start, end?.earliestHour === undefined ? contextHour : undefined) ??
    (end && findStartFromEnd(start, end));
  const minute = statedMinute ?? getDefaultMinute(start);
  // "Tonight at 1am" is after the midnight that ends today.
  const startMinute =
    dayPart === "night" ? getNextMinute(minute, MINUTES_PER_HALF_DAY, MINUTES_PER_DAY) : minute;
  return {
    startMinute,
    endMinute: end && getEndMinute(end, startMinute),
    isAmbiguous: statedMinute === undefined,
  };
}
