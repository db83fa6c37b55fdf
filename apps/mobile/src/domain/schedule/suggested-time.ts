import type { User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  getDateInZone,
  getInstantMs,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
} from "@/lib/time";

/** Returns the time at which a picker opens: the next full hour, or the start of a later workday. */
export function getSuggestedTimeMs(user: User, nowMs: number, date?: CalendarDate | null): number {
  const { timeZone, workdayStartMinute } = user;
  const today = getDateInZone(nowMs, timeZone);
  if (date && date > today) {
    return getInstantMs(date, workdayStartMinute, timeZone);
  }
  const nextHour = Math.floor(getMinuteOfDay(nowMs, timeZone) / MINUTES_PER_HOUR) + 1;
  return getInstantMs(today, nextHour * MINUTES_PER_HOUR, timeZone);
}
