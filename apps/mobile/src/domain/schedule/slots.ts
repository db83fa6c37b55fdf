import {
  type CalendarDate,
  convertFromWallClockMs,
  convertToWallClockMs,
  getInstantMs,
  MINUTES_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import type { ScheduleBlock } from "./blocks";

export const SLOT_MINUTES = 15;
export const SLOT_MS = SLOT_MINUTES * MS_PER_MINUTE;
export const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MINUTES;
export const DEFAULT_BLOCK_MS = MS_PER_HOUR;

/** Valid in any time zone, because every current UTC offset is a multiple of the slot duration. */
export function roundUpToSlot(instantMs: number): number {
  return Math.ceil(instantMs / SLOT_MS) * SLOT_MS;
}

/** Returns the range of a block dropped at `minuteOfDay`. */
export function getDefaultBlockRange(
  date: CalendarDate,
  minuteOfDay: number,
  timeZone: string,
): TimeRange {
  const startMs = getInstantMs(date, minuteOfDay, timeZone);
  return { startMs, endMs: startMs + DEFAULT_BLOCK_MS };
}

/** Returns the slot boundary `slotDelta` slots from `minute`. A delta of 0 does not snap. */
function addSlots(minute: number, slotDelta: number): number {
  return slotDelta === 0 ? minute : (Math.round(minute / SLOT_MINUTES) + slotDelta) * SLOT_MINUTES;
}

function addWallClockMinutes(instantMs: number, minutes: number, timeZone: string): number {
  if (minutes === 0) {
    return instantMs;
  }
  const wallClockMs = convertToWallClockMs(instantMs, timeZone);
  return convertFromWallClockMs(wallClockMs + Math.round(minutes * MS_PER_MINUTE), timeZone);
}

/** Returns the item's range with `block` moved: same duration, start clamped to 00:00. */
export function getMovedRange(
  block: ScheduleBlock,
  { dayDelta, slotDelta }: { dayDelta: number; slotDelta: number },
  timeZone: string,
): TimeRange {
  const { item } = block;
  const earliestMinute = block.continuesFromPreviousDay ? -Infinity : 0;
  const startMinute = Math.max(addSlots(block.startMinute, slotDelta), earliestMinute);
  const minuteDelta = dayDelta * MINUTES_PER_DAY + startMinute - block.startMinute;
  const startMs = addWallClockMinutes(item.startMs, minuteDelta, timeZone);
  return { startMs, endMs: startMs + item.endMs - item.startMs };
}

/** Returns the item's range with the end of `block` moved: at least one slot, clamped to 24:00. */
export function getResizedRange(
  block: ScheduleBlock,
  slotDelta: number,
  timeZone: string,
): TimeRange {
  const { startMs, endMs } = block.item;
  const endMinute = Math.min(addSlots(block.endMinute, slotDelta), MINUTES_PER_DAY);
  const movedEndMs = addWallClockMinutes(endMs, endMinute - block.endMinute, timeZone);
  return { startMs, endMs: Math.max(movedEndMs, Math.min(endMs, startMs + SLOT_MS)) };
}
