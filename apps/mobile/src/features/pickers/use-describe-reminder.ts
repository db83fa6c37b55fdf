import { useToday } from "@/data/hooks/clock";
import type { ReminderFields } from "@/domain/reminders/reminder-fields";
import { useFormatters, useTranslate } from "@/i18n";
import { MINUTES_PER_DAY } from "@/lib/time";

/** Returns a function that formats a reminder as text, or returns null if none is set. */
export function useDescribeReminder(): (reminder: ReminderFields) => string | null {
  const translate = useTranslate();
  const { formatDuration, formatRelativeDateTime } = useFormatters();
  const today = useToday();

  return ({ reminderAt, reminderMinutesBefore: minutes }) => {
    if (reminderAt !== null) {
      return formatRelativeDateTime(Date.parse(reminderAt), today);
    }
    if (minutes === null) {
      return null;
    }
    if (minutes === 0) {
      return translate("pickers.reminder.atStart");
    }
    return minutes % MINUTES_PER_DAY === 0
      ? translate("pickers.reminder.daysBefore", { count: minutes / MINUTES_PER_DAY })
      : translate("pickers.reminder.before", { duration: formatDuration(minutes) });
  };
}
