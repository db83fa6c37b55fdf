import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import type { DayPlan } from "@/domain/planning/day-plan";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, getOverlapMinutes, type TimeRange } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";
import { buildTransition } from "@/theme/animations";
import { useMotion } from "@/theme/use-motion";

function getSegmentBounds(segment: TimeRange, { startMs, endMs }: TimeRange): ViewStyle {
  const msPerPercent = (endMs - startMs) / 100;
  return {
    left: `${Math.max(0, segment.startMs - startMs) / msPerPercent}%`,
    right: `${Math.max(0, endMs - segment.endMs) / msPerPercent}%`,
  };
}

/** The planned time over a bar of the remaining working hours, and what else occupies the day. */
export function PlanSummary({ plan, today }: { plan: DayPlan; today: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatMinuteOfDay, formatTime } = useFormatters();
  const styles = useStyles();
  const transition = buildTransition(["left", "right"], useMotion().enterMs);
  const user = useCurrentUser();
  const runningTask = useRow("tasks", plan.date === today ? user.timerTaskId : null);
  const { allDayItems } = useDaySchedule(plan.date);
  const allDayTitles = allDayItems.filter((item) => !item.task).map((item) => item.title);
  const { range, blocks, fixedItems, overflow, freeMinutes, plannedMinutes } = plan;
  const isInRange = (segment: TimeRange): boolean => getOverlapMinutes(segment, range) > 0;

  if (freeMinutes === 0) {
    const start = formatMinuteOfDay(user.workdayStartMinute);
    const end = formatMinuteOfDay(user.workdayEndMinute);
    return (
      <View style={styles.summary}>
        <PlanNote icon="moon-outline" text={translate("planDay.noTime", { start, end })} />
      </View>
    );
  }

  return (
    <View style={styles.summary}>
      <View accessible style={styles.line}>
        <Text weight="semibold" color="primary">
          {formatDuration(plannedMinutes)}
        </Text>
        <Text variant="label" color="textSecondary">
          {translate("planDay.ofFreeTime", { duration: formatDuration(freeMinutes) })}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        {fixedItems.filter(isInRange).map((item) => (
          <View key={item.key} style={[styles.segment, getSegmentBounds(item, range)]} />
        ))}
        {blocks.filter(isInRange).map((block) => (
          <Animated.View
            key={block.key}
            style={[styles.segment, styles.proposed, transition, getSegmentBounds(block, range)]}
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
      {allDayTitles.length > 0 && (
        <PlanNote
          icon="calendar-outline"
          text={translate("planDay.allDay", { titles: allDayTitles.join(", ") })}
        />
      )}
      {runningTask && (
        <PlanNote
          icon="play-circle-outline"
          text={translate("planDay.running", { title: runningTask.title })}
        />
      )}
    </View>
  );
}

function PlanNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={sizes.iconSmall} />
      <Text variant="label" numberOfLines={3} style={styles.noteText}>
        {text}
      </Text>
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
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.block,
    backgroundColor: colors.controlBackground,
  },
  noteText: { flex: 1 },
  track: {
    height: spacing.sm,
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
