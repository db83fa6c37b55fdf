import { compact } from "es-toolkit";

import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { joinDateAndTime, type Localization } from "@/i18n";
import { type CalendarDate, getDateInZone, MS_PER_DAY } from "@/lib/time";

type ItemOnDate = {
  item: ScheduleItem;
  date: CalendarDate;
  isRejected: boolean;
  isSlipped?: boolean;
  calendarName?: string;
};

type ItemDescription = {
  /** "All day", "Due", "10:00 – 11:00", or with dates for an item of a day or longer. */
  timeText: string;
  /** The calendar and location of an event, or the note that a task's occurrence is a future one. */
  detailText: string;
  accessibleName: string;
};

function formatItemTime(item: ScheduleItem, localization: Localization): string {
  const { formatShortDate, formatTime, formatTimeRange } = localization.formatters;
  const { timeZone } = localization.settings;
  if (item.isAllDay) {
    return localization.translate(item.event ? "schedule.allDay" : "schedule.due");
  }
  if (item.endMs - item.startMs < MS_PER_DAY) {
    return formatTimeRange(item);
  }
  return [item.startMs, item.endMs]
    .map((timeMs) =>
      joinDateAndTime(formatShortDate(getDateInZone(timeMs, timeZone)), formatTime(timeMs)),
    )
    .join(" – ");
}

export function describeItem(
  { item, date, isRejected, isSlipped, calendarName }: ItemOnDate,
  localization: Localization,
): ItemDescription {
  const { translate, formatters } = localization;
  const timeText = formatItemTime(item, localization);
  const futureText = item.isFutureOccurrence ? translate("recurrence.futureOccurrence") : undefined;
  const detailText = futureText ?? compact([calendarName, item.event?.location]).join(" · ");
  const nameParts = [
    item.title,
    timeText,
    formatters.formatLongDate(date),
    calendarName,
    futureText,
    isItemDone(item) && translate("schedule.done"),
    isSlipped && translate("schedule.slipped"),
    isRejected && translate("schedule.notSaved"),
  ];
  return { timeText, detailText, accessibleName: compact(nameParts).join(", ") };
}
