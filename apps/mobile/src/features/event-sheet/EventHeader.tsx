import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import { useRow } from "@/data/hooks/rows";
import { isOutsideEvent } from "@/domain/calendars/outside-events";
import { type EventItem, getItemDates } from "@/domain/schedule/items";
import { openEventForm } from "@/features/navigation/event-sheet";
import { useGetItemAppearance } from "@/features/schedule/use-get-item-appearance";
import { joinDateAndTime, type Localization, useLocalization } from "@/i18n";
import { type CalendarDate, countDaysBetween } from "@/lib/time";
import { MAX_LARGE_TITLE_LENGTH, radius, spacing } from "@/theme";

function formatOccurrenceTime(
  item: EventItem,
  today: CalendarDate,
  { translate, formatters, settings }: Localization,
): string {
  const { startDate, endDate } = getItemDates(item, settings.timeZone);
  if (startDate !== endDate) {
    return item.isAllDay
      ? formatters.formatDateRange(startDate, endDate)
      : formatters.formatDateTimeRange(item);
  }
  const dateText =
    Math.abs(countDaysBetween(today, startDate)) <= 1
      ? formatters.formatRelativeDate(startDate, today)
      : formatters.formatDate(startDate, today);
  return item.isAllDay
    ? `${dateText} · ${translate("schedule.allDay")}`
    : joinDateAndTime(dateText, formatters.formatTimeRange(item));
}

export function EventHeader({ item }: { item: EventItem }): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  const today = useToday();
  const { event } = item;
  const task = useRow("tasks", event.taskId);
  const context = useRow("contexts", event.contextId);
  const { accentColor, calendarName } = useGetItemAppearance()(item);
  const details = [
    formatOccurrenceTime(item, today, localization),
    calendarName ?? context?.name,
    event.seriesId && translate("eventSheet.repeats"),
    event.isFree && translate("eventSheet.free"),
  ];

  const { title } = task ?? event;
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? "headline" : "title";
  return (
    <View style={styles.header}>
      <View style={[styles.accent, { backgroundColor: accentColor }]} />
      <View style={styles.texts}>
        <Text selectable role="heading" aria-level={2} variant={titleVariant}>
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {compact(details).join(" · ")}
        </Text>
      </View>
      {!isOutsideEvent(event) && (
        <Button
          variant="plain"
          size="small"
          label={translate("common.edit")}
          onPress={() => openEventForm(event.id, item.startMs)}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  accent: { width: spacing.xs, marginVertical: spacing.xxs, borderRadius: radius.full },
  texts: { flex: 1, gap: spacing.xxs },
  editButton: { alignSelf: "flex-start", marginTop: -spacing.sm, marginHorizontal: -spacing.sm },
});
