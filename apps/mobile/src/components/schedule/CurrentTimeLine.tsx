import type { ReactElement } from "react";
import { View } from "react-native";

import { Dot } from "@/components/ui/Dot";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { getHorizontalBounds, getMinuteOffset } from "./timeline-metrics";

type CurrentTimeLineProps = { minuteOfDay: number; dayIndex: number; dayCount: number };

export function CurrentTimeLine({
  minuteOfDay,
  dayIndex,
  dayCount,
}: CurrentTimeLineProps): ReactElement {
  const styles = useStyles();
  const top = getMinuteOffset(minuteOfDay) - sizes.dot / 2;
  return (
    <View
      testID="current-time-line"
      style={[styles.marker, getHorizontalBounds(dayIndex, dayCount), { top }]}
    >
      <View style={styles.dot}>
        <Dot color="error" />
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  dot: { marginHorizontal: -sizes.dot / 2 },
  line: { flex: 1, height: spacing.xxs, backgroundColor: colors.error },
}));
