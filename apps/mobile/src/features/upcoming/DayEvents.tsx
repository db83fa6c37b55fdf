import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { Dot } from "@/components/primitives/Dot";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { isOutsideEvent } from "@/domain/calendars/outside-events";
import { isItemBusy, type ScheduleItem } from "@/domain/schedule/items";
import { DayAgendaSheet } from "@/features/schedule/DayAgendaSheet";
import { useOpenItem } from "@/features/schedule/navigation";
import { useGetItemAppearance } from "@/features/schedule/use-get-item-appearance";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { radius, sizes, spacing } from "@/theme";

type DayEventsProps = { date: CalendarDate; items: ScheduleItem[] };

const MAX_LINE_COUNT = 6;

/**
 * A day's events and future occurrences. A line is lower than a touch target, so all form one
 * button, which opens a single item or else the day's agenda.
 */
export const DayEvents = memo(function DayEvents({ date, items }: DayEventsProps): ReactElement {
  const translate = useTranslate();
  const openItem = useOpenItem();
  const agenda = useSheetValue<CalendarDate>();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const hiddenCount = items.length - MAX_LINE_COUNT;

  return (
    <>
      <Touchable
        feedback="highlight"
        onPress={() => (onlyItem ? openItem(onlyItem) : agenda.openSheet(date))}
        style={styles.button}
      >
        {items.slice(0, MAX_LINE_COUNT).map((item) => (
          <EventLine key={item.key} item={item} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="label" color="textSecondary" style={styles.hiddenCount}>
            {translate("tasks.andMore", { count: hiddenCount })}
          </Text>
        )}
      </Touchable>
      {agenda.value && <AgendaSheet {...agenda.sheetProps} date={agenda.value} />}
    </>
  );
}, isEqual);

function AgendaSheet({
  date,
  ...sheetProps
}: SheetVisibilityProps & { date: CalendarDate }): ReactElement {
  return <DayAgendaSheet {...sheetProps} day={useDaySchedule(date)} />;
}

function EventLine({ item }: { item: ScheduleItem }): ReactElement {
  const translate = useTranslate();
  const { formatTime } = useFormatters();
  const getAppearance = useGetItemAppearance();
  const { accentColor } = getAppearance(item);
  const isDueTask = item.isAllDay && item.task !== null;
  return (
    <View style={styles.line}>
      <View style={styles.markColumn}>
        {item.task ? (
          <Icon name="repeat-outline" size={sizes.iconSmall} color={accentColor} />
        ) : (
          <EventMark color={accentColor} isDotted={isOutsideEvent(item.event)} />
        )}
      </View>
      {!isDueTask && (
        <Text variant="label" color="textSecondary" isTabular>
          {item.isAllDay ? translate("schedule.allDay") : formatTime(item.startMs)}
        </Text>
      )}
      <Text
        variant="label"
        color={isItemBusy(item) ? "textPrimary" : "textSecondary"}
        numberOfLines={1}
        style={styles.title}
      >
        {item.title}
      </Text>
    </View>
  );
}

function EventMark({ color, isDotted }: { color: string; isDotted: boolean }): ReactElement {
  if (!isDotted) {
    return <View style={[styles.mark, { backgroundColor: color }]} />;
  }
  return (
    <View style={[styles.mark, styles.dots]}>
      <Dot color={color} size={MARK_WIDTH} />
      <Dot color={color} size={MARK_WIDTH} />
      <Dot color={color} size={MARK_WIDTH} />
    </View>
  );
}

const MARK_WIDTH = 3;

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  markColumn: { width: sizes.checkbox, alignItems: "center", marginRight: MARK_WIDTH },
  mark: { width: MARK_WIDTH, height: spacing.lg, borderRadius: radius.full },
  dots: { justifyContent: "space-around" },
  title: { flex: 1 },
  hiddenCount: { marginLeft: sizes.checkbox + MARK_WIDTH + spacing.sm },
});
