import { MS_PER_MINUTE } from "./units";

/** A half-open interval of epoch milliseconds. */
export type TimeRange = { startMs: number; endMs: number };

/** Returns the ISO 8601 form that rows store. Such strings compare in chronological order. */
export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function parseTimeRange(start: string, end: string): TimeRange {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Inverts `parseTimeRange`. */
export function serializeTimeRange({ startMs, endMs }: TimeRange): { start: string; end: string } {
  return { start: formatInstant(startMs), end: formatInstant(endMs) };
}

/** Returns the minutes that both ranges cover; 0 if they do not intersect. */
export function getOverlapMinutes(first: TimeRange, second: TimeRange): number {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return Math.max(0, overlapMs) / MS_PER_MINUTE;
}

/** Returns the part of `range` inside `bounds`, which it must touch or overlap. */
export function clampRange(range: TimeRange, bounds: TimeRange): TimeRange {
  return {
    startMs: Math.max(range.startMs, bounds.startMs),
    endMs: Math.min(range.endMs, bounds.endMs),
  };
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.startMs === second.startMs && first.endMs === second.endMs;
}

export function floorToMinute(instantMs: number): number {
  return Math.floor(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}
