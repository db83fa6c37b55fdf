import { useAccount } from "@/data/account/account-context";
import { type CalendarSettings, isPhoneRow } from "@/domain/calendars/calendars";
import { updateRow } from "@/domain/changes/changes";
import type { OutsideCalendar } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";

/** The settings of a subscription are synced. Those of a phone's calendar stay on that phone. */
export function useUpdateCalendar(
  calendar: OutsideCalendar,
): (fields: Partial<CalendarSettings>) => Promise<unknown> {
  const { phoneCalendars } = useAccount();
  const runAction = useRunAction();
  return (fields) =>
    phoneCalendars && isPhoneRow(calendar)
      ? phoneCalendars.updateSettings(calendar.id, fields)
      : runAction(() => [updateRow("calendarSubscriptions", calendar.id, fields)]);
}
