import type { TimeRange } from "./instant";
import { convertFromWallClockMs, convertToWallClockMs } from "./time-zone";

/** Moves `range` to `startMs` by wall-clock time, so that it keeps its number of days. */
export function moveRange(range: TimeRange, startMs: number, timeZone: string): TimeRange {
  if (startMs === range.startMs) {
    return range;
  }
  const durationMs = range.endMs - range.startMs;
  // An end before the start is not moved, so that moving the start can make the range valid.
  if (durationMs < 0) {
    return { ...range, startMs };
  }
  const getWallClockMs = (instantMs: number): number => convertToWallClockMs(instantMs, timeZone);
  const wallClockDurationMs = getWallClockMs(range.endMs) - getWallClockMs(range.startMs);
  const endMs = convertFromWallClockMs(getWallClockMs(startMs) + wallClockDurationMs, timeZone);
  // In a repeated hour, wall-clock time would put the end at or before the start.
  return { startMs, endMs: endMs > startMs ? endMs : startMs + durationMs };
}
