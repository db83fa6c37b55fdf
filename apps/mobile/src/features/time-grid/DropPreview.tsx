import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { DaySegment } from "@/domain/schedule/blocks";
import { useFormatters } from "@/i18n";
import type { TimeRange } from "@/lib/time";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

import { useCompactFontScale } from "./LineBox";
import { getHorizontalBounds, getVerticalBounds, SLOT_HEIGHT } from "./timeline-metrics";

type DropPreviewProps = {
  segment: DaySegment;
  dayCount: number;
  range: TimeRange;
  /** Omitted for a task from a list, whose floating card shows the title. */
  title?: string;
  isNarrow: boolean;
};

/** The outline of a dragged item at its drop position. */
export function DropPreview({
  segment,
  dayCount,
  range,
  title,
  isNarrow,
}: DropPreviewProps): ReactElement {
  const styles = useStyles();
  const { formatTime, formatTimeRange } = useFormatters();
  // Enlarged, a time would break across lines. `GutterTime` shows it at the enlarged size.
  const maxFontScale = isNarrow ? 1 : MAX_COMPACT_FONT_SCALE;
  const bounds = getVerticalBounds(segment);
  const fontScale = Math.min(useCompactFontScale(), maxFontScale);
  const hasSpaceForTitle = bounds.height >= sizes.hour * fontScale;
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
        maxFontSizeMultiplier={maxFontScale}
      >
        {isNarrow
          ? `${formatTime(range.startMs)}\n${formatTime(range.endMs)}`
          : formatTimeRange(range)}
      </Text>
      {hasSpaceForTitle && title !== undefined && (
        <Text
          variant="micro"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
      )}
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
    backgroundColor: colors.primaryTint,
    pointerEvents: "none",
  },
  narrow: { paddingHorizontal: spacing.xxs },
  short: { paddingTop: 0 },
}));
