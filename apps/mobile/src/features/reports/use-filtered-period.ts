import { useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import { filterLoggedPeriod, type ReportFilter } from "@/domain/reports/report-filter";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { useReportedPeriod } from "@/features/diary/use-reported-period";

/** Returns the time that was logged in `period` for the context or contact in `filter`. */
export function useFilteredPeriod(period: ReportPeriod, filter: ReportFilter): LoggedPeriod {
  return filterLoggedPeriod(useReportedPeriod(period), useTable("contexts"), filter);
}
