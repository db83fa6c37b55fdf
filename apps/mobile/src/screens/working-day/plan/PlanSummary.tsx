import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { DayPlan } from "@/domain/schedule/day-plan";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_MINUTE, type TimeRange } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

function getSegmentBounds(segment: TimeRange, { startMs, endMs }: TimeRange): ViewStyle {
  const msPerPercent = (endMs - startMs) / 100;
  return {
    left: `${Math.max(0, segment.startMs - startMs) / msPerPercent}%`,
    right: `${Math.max(0, endMs - segment.endMs) / msPerPercent}%`,
  };
}

/** The planned time over a bar of the remaining working hours. */
export function PlanSummary({ plan }: { plan: DayPlan }): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatTime } = useFormatters();
  const styles = useStyles();
  const { range, blocks, busyItems, overflow, freeMs } = plan;
  const plannedMs = sumBy(blocks, (block) => block.durationMs);

  return (
    <View style={styles.summary}>
      <View accessible style={styles.line}>
        <Text variant="title">{formatDuration(plannedMs / MS_PER_MINUTE)}</Text>
        <Text variant="label" color="textSecondary">
          {translate("planDay.ofFreeTime", { duration: formatDuration(freeMs / MS_PER_MINUTE) })}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        {busyItems.map((item) => (
          <View key={item.key} style={[styles.segment, getSegmentBounds(item, range)]} />
        ))}
        {blocks.map((block) => (
          <View
            key={block.task.id}
            style={[styles.segment, styles.proposed, getSegmentBounds(block, range)]}
          />
        ))}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {formatTime(range.startMs)}
        </Text>
        {overflow.length > 0 && (
          <Text variant="caption" weight="semibold" color="warning">
            {translate("planDay.overflowCount", { count: overflow.length })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatTime(range.endMs)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  track: {
    height: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.controlBackground,
    overflow: "hidden",
  },
  segment: {
    position: "absolute",
    top: 0,
    bottom: 0,
    marginRight: sizes.hairline,
    backgroundColor: colors.outline,
  },
  proposed: { backgroundColor: colors.primary },
}));
