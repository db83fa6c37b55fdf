import type { User } from "@/domain/tables/rows";
import { getInstantMs, getUtcDate } from "@/lib/time";

/**
 * Returns the instant from which `reminderMinutesBefore` counts. For an all-day event it is the
 * start of the working day, so that no reminder fires at midnight.
 */
export function getReminderOriginMs(storedStartMs: number, allDay: boolean, user: User): number {
  return allDay
    ? getInstantMs(getUtcDate(storedStartMs), user.workdayStartMinute, user.timeZone)
    : storedStartMs;
}
