import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useRow } from "@/data/hooks/rows";
import { type DayLoad, getDayLoad } from "@/domain/planning/day-load";
import { getDragOptions, type UpcomingTaskRow } from "@/domain/planning/upcoming";
import { isTaskBlock, type ScheduleItem } from "@/domain/schedule/items";
import { DayTaskRow } from "@/features/schedule/DayTaskRow";
import { describeItem } from "@/features/schedule/describe-item";
import { useOpenItem } from "@/features/schedule/navigation";
import { useDescribeFreeTime } from "@/features/schedule/use-describe-free-time";
import { useFormatDayName } from "@/features/schedule/use-format-day-name";
import { useGetItemAppearance } from "@/features/schedule/use-get-item-appearance";
import { usePlanningInput } from "@/features/schedule/use-planning-input";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { DurationLabel } from "@/features/tasks/DurationLabel";
import { useFormatters, useLocalization, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { radius, sizes, spacing } from "@/theme";

type DayProps = { date: CalendarDate; today: CalendarDate };

/** The name of a day, and its load, which no filter changes. */
export function DayHeading({ date, today }: DayProps): ReactElement {
  const formatDayName = useFormatDayName();
  const { formatShortDate } = useFormatters();
  const input = usePlanningInput();
  const day = useDaySchedule(date);
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} weight="semibold" style={styles.dayName}>
        {formatDayName(date, today)}{" "}
        <Text weight="regular" color="textSecondary">
          {formatShortDate(date, today)}
        </Text>
      </Text>
      <LoadMeter {...getDayLoad(input, day)} />
    </View>
  );
}

function LoadMeter({ bookedMinutes, capacityMinutes }: DayLoad): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const describeFreeTime = useDescribeFreeTime();
  const isOverbooked = capacityMinutes !== null && bookedMinutes > capacityMinutes;
  const text =
    capacityMinutes === null || isOverbooked || bookedMinutes === 0
      ? describeFreeTime({ bookedMinutes, capacityMinutes })
      : translate("upcoming.load", {
          booked: formatDuration(bookedMinutes),
          capacity: formatDuration(capacityMinutes),
        });
  return (
    <View style={styles.meter}>
      {isOverbooked && <Icon name="warning-outline" size={sizes.iconTiny} color="error" />}
      <Text variant="caption" color={isOverbooked ? "error" : "textSecondary"}>
        {text}
      </Text>
      {capacityMinutes !== null && (
        <ProgressBar
          progress={bookedMinutes / capacityMinutes}
          label={translate("upcoming.loadLabel")}
          color={isOverbooked ? "error" : "primary"}
          style={styles.bar}
        />
      )}
    </View>
  );
}

/** An event or a future occurrence. Compared by value, because any edit rebuilds the schedule. */
export const EventLine = memo(function EventLine({
  item,
  date,
}: {
  item: ScheduleItem;
  date: CalendarDate;
}): ReactElement {
  const localization = useLocalization();
  const openItem = useOpenItem();
  const { fillColor, textColor, isRejected } = useGetItemAppearance()(item);
  const { timeText, accessibleName } = describeItem({ item, date, isRejected }, localization);
  return (
    <Touchable
      aria-label={accessibleName}
      feedback="highlight"
      onPress={() => openItem(item)}
      style={styles.event}
    >
      <View style={styles.markColumn}>
        {item.task ? (
          <Icon name="repeat-outline" size={sizes.iconSmall} color={textColor} />
        ) : (
          <View style={[styles.mark, { backgroundColor: fillColor }]} />
        )}
      </View>
      <Text variant="label" color="textSecondary" isTabular>
        {item.isAllDay ? timeText : localization.formatters.formatTime(item.startMs)}
      </Text>
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.eventTitle}>
        {item.title}
      </Text>
    </Touchable>
  );
}, isEqual);

export const UpcomingTask = memo(function UpcomingTask({
  row,
  today,
}: {
  row: UpcomingTaskRow;
  today: CalendarDate;
}): ReactElement {
  // During a hold, `row` has the task as it was before.
  const task = useRow("tasks", row.task.id) ?? row.task;
  const block = isTaskBlock(row.item) ? row.item : undefined;
  return (
    <DayTaskRow
      task={task}
      listDate={row.date}
      today={today}
      block={block}
      dragId={row.key}
      menuOptions={{ block }}
      moveOptions={getDragOptions(row)}
      trailing={<DurationLabel task={task} block={block} />}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  dayName: { flexGrow: 1 },
  meter: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { width: sizes.touchTarget, marginLeft: spacing.xs },
  event: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: spacing.xl + spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  markColumn: {
    width: sizes.checkbox,
    alignItems: "center",
    marginRight: spacing.xxs + sizes.hairline,
  },
  mark: { width: spacing.xxs + sizes.hairline, height: spacing.lg, borderRadius: radius.full },
  eventTitle: { flex: 1 },
});
