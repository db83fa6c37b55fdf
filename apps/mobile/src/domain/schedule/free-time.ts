import { sortBy, sumBy } from "es-toolkit";

import { MS_PER_MINUTE, type TimeRange } from "@/lib/time";

import { roundUpToSlot } from "./slots";

/** Returns the parts of `range` that none of `busyRanges` covers, in order. */
export function listFreeRanges(busyRanges: readonly TimeRange[], range: TimeRange): TimeRange[] {
  const freeRanges: TimeRange[] = [];
  let startMs = range.startMs;
  for (const busyRange of sortBy(busyRanges, ["startMs"])) {
    if (busyRange.endMs === busyRange.startMs) {
      continue;
    }
    freeRanges.push({ startMs, endMs: Math.min(busyRange.startMs, range.endMs) });
    startMs = Math.max(startMs, busyRange.endMs);
  }
  freeRanges.push({ startMs, endMs: range.endMs });
  return freeRanges.filter((freeRange) => freeRange.endMs > freeRange.startMs);
}

/** Returns the earliest free `durationMs` inside `range` that starts on a slot boundary. */
export function findFreeRange(
  busyRanges: readonly TimeRange[],
  range: TimeRange,
  durationMs: number,
): TimeRange | undefined {
  for (const freeRange of listFreeRanges(busyRanges, range)) {
    const startMs = roundUpToSlot(freeRange.startMs);
    if (startMs + durationMs <= freeRange.endMs) {
      return { startMs, endMs: startMs + durationMs };
    }
  }
  return undefined;
}

/** Returns the minutes of `range` that `busyRanges` cover. Overlapping time counts once. */
export function getPlannedMinutes(busyRanges: readonly TimeRange[], range: TimeRange): number {
  const freeMs = sumBy(listFreeRanges(busyRanges, range), ({ startMs, endMs }) => endMs - startMs);
  return (range.endMs - range.startMs - freeMs) / MS_PER_MINUTE;
}
