import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import type { Bar } from "@/domain/schedule/bar-layout";
import { getHorizontalBounds } from "@/features/time-grid/timeline-metrics";
import { radius, sizes, spacing } from "@/theme";

export type BarMetrics = {
  /** The number of days that share the width of the row. */
  rowDayCount: number;
  laneHeight: number;
  barHeight: number;
  variant: "micro" | "label";
};

export function getBarBounds(bar: Bar<unknown>, metrics: BarMetrics): ViewStyle & TextStyle {
  return {
    ...getHorizontalBounds(bar.dayIndex, metrics.rowDayCount, bar.dayCount),
    position: "absolute",
    top: (bar.laneIndex + 0.5) * metrics.laneHeight - metrics.barHeight / 2,
    height: metrics.barHeight,
    marginHorizontal: sizes.hairline,
  };
}

export function getBarShape({ variant }: BarMetrics): ViewStyle & TextStyle {
  return shapes[variant];
}

const shapes = StyleSheet.create({
  micro: { paddingLeft: spacing.xs - sizes.hairline, borderRadius: radius.block - spacing.xxs },
  label: { paddingLeft: spacing.sm, paddingRight: spacing.xs, borderRadius: radius.block },
});
