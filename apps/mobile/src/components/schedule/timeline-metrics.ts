import type { ViewStyle } from "react-native";

import type { Bar } from "@/domain/schedule/bar-layout";
import type { DaySegment } from "@/domain/schedule/blocks";
import { SLOT_MINUTES } from "@/domain/schedule/slots";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/lib/time";
import { sizes } from "@/theme";

/** Returns the distance of `minuteOfDay` from the 00:00 line. */
export function getMinuteOffset(minuteOfDay: number): number {
  return (minuteOfDay / MINUTES_PER_HOUR) * sizes.hour;
}

export const GUTTER_WIDTH = 44;
/** The space above the 00:00 line. */
export const TOP_PADDING = 20;
export const SLOT_HEIGHT = getMinuteOffset(SLOT_MINUTES);
export const DAY_HEIGHT = getMinuteOffset(MINUTES_PER_DAY);

/** Returns the minutes that `segment` covers on screen, which is at least one slot. */
export function getDrawnInterval(segment: DaySegment): { start: number; end: number } {
  const { startMinute, endMinute } = segment;
  return { start: startMinute, end: Math.max(endMinute, startMinute + SLOT_MINUTES) };
}

export function getVerticalBounds(segment: DaySegment): { top: number; height: number } {
  const { start, end } = getDrawnInterval(segment);
  return { top: getMinuteOffset(start), height: getMinuteOffset(end - start) };
}

type HorizontalBounds = { left: `${number}%`; width: `${number}%` };

/** Returns the bounds of `span` columns from `index`, out of `count` equal ones. */
export function getHorizontalBounds(index: number, count: number, span = 1): HorizontalBounds {
  return { left: `${(index / count) * 100}%`, width: `${(span / count) * 100}%` };
}

/** Returns the position of `bar` in a row of `rowDayCount` days. */
export function getBarBounds(
  bar: Omit<Bar<unknown>, "value">,
  rowDayCount: number,
  laneHeight: number,
): ViewStyle {
  return {
    ...getHorizontalBounds(bar.dayIndex, rowDayCount, bar.dayCount),
    position: "absolute",
    top: bar.laneIndex * laneHeight,
    height: laneHeight,
    padding: sizes.hairline,
  };
}
