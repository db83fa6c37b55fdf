import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import { getHorizontalBounds, getMinuteOffset, SINGLE_DAY_INSET } from "./timeline-metrics";

type CurrentTimeLineProps = { minuteOfDay: number; dayIndex: number; dayCount: number };

const LINE_HEIGHT = spacing.xxs;

export function CurrentTimeLine({
  minuteOfDay,
  dayIndex,
  dayCount,
}: CurrentTimeLineProps): ReactElement {
  const styles = useStyles();
  const top = getMinuteOffset(minuteOfDay) - LINE_HEIGHT / 2;
  return (
    <View
      testID="current-time-line"
      style={[
        styles.line,
        getHorizontalBounds(dayIndex, dayCount),
        { top },
        dayCount === 1 && styles.singleDay,
      ]}
    >
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: "absolute",
    height: LINE_HEIGHT,
    justifyContent: "center",
    backgroundColor: colors.error,
    pointerEvents: "none",
  },
  singleDay: { marginRight: -SINGLE_DAY_INSET },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    marginLeft: -sizes.dot / 2,
    borderRadius: radius.full,
    backgroundColor: colors.error,
  },
}));
