import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { getHorizontalBounds } from "./timeline-metrics";

type TimelineColumnProps = { dayIndex: number; dayCount: number; children: ReactNode };

/** The area of one day on the timeline. Touches outside its children pass through it. */
export function TimelineColumn({
  dayIndex,
  dayCount,
  children,
}: TimelineColumnProps): ReactElement {
  const bounds = dayCount === 1 ? styles.onlyColumn : getHorizontalBounds(dayIndex, dayCount);
  return <View style={[styles.column, bounds]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { position: "absolute", top: 0, bottom: 0, pointerEvents: "box-none" },
  onlyColumn: { left: 0, right: spacing.sm },
});
