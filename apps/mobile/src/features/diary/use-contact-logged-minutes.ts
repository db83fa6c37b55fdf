import { useToday } from "@/data/hooks/clock";
import { getMonthPeriod } from "@/domain/reports/report-period";
import { getContactTotals } from "@/domain/reports/totals";

import { useReportedPeriod } from "./use-reported-period";

/** Returns the minutes that this month's report shows for `contactId`. */
export function useContactLoggedMinutes(contactId: string): number {
  const period = useReportedPeriod(getMonthPeriod(useToday()));
  return getContactTotals(period).find(({ group }) => group === contactId)?.minutes ?? 0;
}
