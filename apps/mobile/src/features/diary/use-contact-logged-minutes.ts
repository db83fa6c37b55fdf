import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { getLoggedPeriod } from "@/domain/reports/logged-time";
import { getMonthPeriod } from "@/domain/reports/report-period";
import { getContactTotals } from "@/domain/reports/totals";

import { useTimeTables } from "./use-time-tables";

/** Returns the minutes that this month's report shows for `contactId`. */
export function useContactLoggedMinutes(contactId: string): number {
  const { timeZone } = useCurrentUser();
  const { startDate, dayCount } = getMonthPeriod(useToday());
  const period = getLoggedPeriod(useTimeTables(), startDate, dayCount, timeZone);
  return getContactTotals(period).find(({ group }) => group === contactId)?.minutes ?? 0;
}
