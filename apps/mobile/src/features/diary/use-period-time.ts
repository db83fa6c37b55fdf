import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getLoggedPeriod, type LoggedPeriod } from "@/domain/reports/logged-time";
import { getPlannedPeriod, type PlannedPeriod } from "@/domain/schedule/planned-time";
import type { CalendarDate } from "@/lib/time";

import { useTimeTables } from "./use-time-tables";

/** Returns the logged and the planned time of the `dayCount` days from `startDate`. */
export function usePeriodTime(
  startDate: CalendarDate,
  dayCount: number,
): { logged: LoggedPeriod; planned: PlannedPeriod } {
  const { id: userId, timeZone } = useCurrentUser();
  const tables = useTimeTables();
  const events = useTable("events");
  return {
    logged: getLoggedPeriod(tables, startDate, dayCount, timeZone),
    planned: getPlannedPeriod(tables.tasks, events, userId, startDate, dayCount, timeZone),
  };
}
