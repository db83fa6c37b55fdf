import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone, MS_PER_DAY } from "@/lib/time";

import { useItemRejection } from "./use-item-rejection";

type ItemText = {
  /** "All day", "Due", "10:00 – 11:00", or with dates for an item of a day or longer. */
  timeText: string;
  accessibleName: string;
};

/** Describes `item` as it appears on `date`. */
export function useItemText(item: ScheduleItem, date: CalendarDate): ItemText {
  const translate = useTranslate();
  const { formatLongDate, formatShortDate, formatTime, formatTimeRange } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const rejectedChange = useItemRejection(item);

  function formatItemTime(): string {
    if (item.isAllDay) {
      return translate(item.event ? "schedule.allDay" : "schedule.due");
    }
    if (item.endMs - item.startMs < MS_PER_DAY) {
      return formatTimeRange(item);
    }
    return [item.startMs, item.endMs]
      .map((timeMs) => `${formatShortDate(getDateInZone(timeMs, timeZone))} ${formatTime(timeMs)}`)
      .join(" – ");
  }

  const timeText = formatItemTime();
  const nameParts = [
    item.title,
    timeText,
    formatLongDate(date),
    isItemDone(item) && translate("schedule.done"),
    rejectedChange && translate("schedule.notSaved"),
  ];
  return { timeText, accessibleName: nameParts.filter(Boolean).join(", ") };
}
