import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getLoggedPeriod } from "@/domain/diary/period";
import { getMonthPeriod } from "@/domain/reports/report-period";
import { getContactTotals } from "@/domain/reports/totals";

/** Returns the minutes that this month's report shows for `contactId`. */
export function useContactLoggedMinutes(contactId: string): number {
  const { timeZone } = useCurrentUser();
  const { startDate, dayCount } = getMonthPeriod(useToday());
  const period = getLoggedPeriod(useTable("diaryEntries"), startDate, dayCount, timeZone);
  const totals = getContactTotals(period, useTable("tasks"), useTable("contacts"));
  return totals.find(({ group }) => group?.id === contactId)?.minutes ?? 0;
}
