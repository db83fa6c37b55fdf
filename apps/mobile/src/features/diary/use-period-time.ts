import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getLoggedPeriod, type LoggedPeriod } from "@/domain/diary/period";
import { getPlannedPeriod, type PlannedPeriod } from "@/domain/schedule/planned-time";
import type { CalendarDate } from "@/lib/time";

/** Returns the logged and the planned time of the `dayCount` days from `startDate`. */
export function usePeriodTime(
  startDate: CalendarDate,
  dayCount: number,
): { logged: LoggedPeriod; planned: PlannedPeriod } {
  const { id: userId, timeZone } = useCurrentUser();
  const entries = useTable("diaryEntries");
  const tasks = useTable("tasks");
  const events = useTable("events");
  return {
    logged: getLoggedPeriod(entries, startDate, dayCount, timeZone),
    planned: getPlannedPeriod(tasks, events, userId, startDate, dayCount, timeZone),
  };
}
