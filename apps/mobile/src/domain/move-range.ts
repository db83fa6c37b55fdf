import { convertFromWallClockMs, convertToWallClockMs, type TimeRange } from "@/lib/time";

/** Moves `range` to `startMs` by wall-clock time, so that it keeps its number of days. */
export function moveRange(range: TimeRange, startMs: number, timeZone: string): TimeRange {
  const getWallClockMs = (instantMs: number): number => convertToWallClockMs(instantMs, timeZone);
  const durationMs = getWallClockMs(range.endMs) - getWallClockMs(range.startMs);
  // An end before the start stays in place, so that moving the start can correct the error.
  if (durationMs < 0) {
    return { ...range, startMs };
  }
  return { startMs, endMs: convertFromWallClockMs(getWallClockMs(startMs) + durationMs, timeZone) };
}
