import { useToday } from "@/data/hooks/clock";
import type { LoggedTime } from "@/domain/reports/logged-time";
import { getMonthPeriod } from "@/domain/reports/report-period";
import { getContactTotals } from "@/domain/reports/totals";

import { useReportedPeriod } from "./use-reported-period";

/** Returns the time that this month's report shows for `contactId`, if any. */
export function useContactLoggedTime(contactId: string): LoggedTime | undefined {
  const period = useReportedPeriod(getMonthPeriod(useToday()));
  return getContactTotals(period).find(({ group }) => group === contactId);
}
