import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { DaySegment } from "@/domain/schedule/blocks";
import {
  applyOpacity,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from "@/theme";

import { getHorizontalBounds, getVerticalBounds, SLOT_HEIGHT } from "./timeline-metrics";

type DropPreviewProps = {
  segment: DaySegment;
  dayCount: number;
  timeText: string;
  isNarrow: boolean;
};

const FILL_OPACITY = 0.92;

/** The outline of a dragged item at its drop position. */
export function DropPreview({
  segment,
  dayCount,
  timeText,
  isNarrow,
}: DropPreviewProps): ReactElement {
  const styles = useStyles();
  const bounds = getVerticalBounds(segment);
  return (
    <View
      testID="drop-preview"
      style={[
        styles.preview,
        bounds,
        getHorizontalBounds(segment.dayIndex, dayCount),
        isNarrow && styles.narrow,
        bounds.height <= SLOT_HEIGHT && styles.short,
      ]}
    >
      <Text
        variant={isNarrow || bounds.height <= SLOT_HEIGHT ? "micro" : "label"}
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {timeText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    position: "absolute",
    left: 0,
    right: 0,
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radius.block,
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primaryTint, FILL_OPACITY),
    pointerEvents: "none",
  },
  narrow: { paddingHorizontal: spacing.xxs },
  short: { paddingTop: 0 },
}));
