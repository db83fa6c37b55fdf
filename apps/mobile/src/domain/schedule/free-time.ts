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

/** Returns `freeRanges` without the time of `busyRange`. */
export function subtractRange(freeRanges: readonly TimeRange[], busyRange: TimeRange): TimeRange[] {
  return freeRanges.flatMap((freeRange) => listFreeRanges([busyRange], freeRange));
}

/** Returns the earliest `durationMs` of `freeRanges` that starts on a slot and is inside `bounds`. */
export function findFreeRange(
  freeRanges: readonly TimeRange[],
  bounds: TimeRange,
  durationMs: number,
): TimeRange | undefined {
  for (const freeRange of freeRanges) {
    const startMs = roundUpToSlot(Math.max(freeRange.startMs, bounds.startMs));
    if (startMs + durationMs <= Math.min(freeRange.endMs, bounds.endMs)) {
      return { startMs, endMs: startMs + durationMs };
    }
  }
  return undefined;
}

export function isRangeFree(freeRanges: readonly TimeRange[], range: TimeRange): boolean {
  return freeRanges.some(({ startMs, endMs }) => startMs <= range.startMs && endMs >= range.endMs);
}

/** Returns the minutes of `range` that `busyRanges` cover. Overlapping time counts once. */
export function getCoveredMinutes(busyRanges: readonly TimeRange[], range: TimeRange): number {
  const freeMs = sumBy(listFreeRanges(busyRanges, range), ({ startMs, endMs }) => endMs - startMs);
  return (range.endMs - range.startMs - freeMs) / MS_PER_MINUTE;
}
