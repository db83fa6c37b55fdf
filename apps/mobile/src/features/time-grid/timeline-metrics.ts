import { round } from "es-toolkit";

import type { DaySegment } from "@/domain/schedule/blocks";
import { SLOT_MINUTES } from "@/domain/schedule/slots";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/lib/time";
import { sizes, spacing } from "@/theme";

/** Returns the distance of `minuteOfDay` from the 00:00 line. */
export function getMinuteOffset(minuteOfDay: number): number {
  return (minuteOfDay / MINUTES_PER_HOUR) * sizes.hour;
}

export const GUTTER_WIDTH = 44;
/** The space above the 00:00 line. */
export const TOP_PADDING = 20;
export const SLOT_HEIGHT = getMinuteOffset(SLOT_MINUTES);
export const DAY_HEIGHT = getMinuteOffset(MINUTES_PER_DAY);
/** The space to the right of the blocks of a timeline with one day. */
export const SINGLE_DAY_INSET = spacing.sm;

export const BLOCK_MARGIN = sizes.hairline;
export const BLOCK_PADDING = spacing.xs;
/** Below this width a time range does not fit on one line. */
export const NARROW_BLOCK_WIDTH = 92;
/** Below this height a block has one line and no padding. */
export const SHORT_BLOCK_HEIGHT = 28;

/** Returns the minutes that `segment` covers on screen, which is at least one slot. */
export function getRenderedInterval(segment: DaySegment): { start: number; end: number } {
  const { startMinute, endMinute } = segment;
  return { start: startMinute, end: Math.max(endMinute, startMinute + SLOT_MINUTES) };
}

export function getVerticalBounds(segment: DaySegment): { top: number; height: number } {
  const { start, end } = getRenderedInterval(segment);
  return { top: getMinuteOffset(start), height: getMinuteOffset(end - start) };
}

type HorizontalBounds = { left: `${number}%`; right: `${number}%` };

/** Returns the bounds of `span` units from `start`, in a parent that is `total` units wide. */
export function getHorizontalBounds(start: number, total: number, span = 1): HorizontalBounds {
  const formatPercent = (units: number): `${number}%` => `${round((units / total) * 100, 3)}%`;
  return { left: formatPercent(start), right: formatPercent(total - start - span) };
}
