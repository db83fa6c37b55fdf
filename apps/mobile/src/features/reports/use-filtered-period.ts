import { getLoggedPeriod, type LoggedPeriod } from "@/domain/reports/logged-time";
import { filterLoggedPeriod, type ReportFilter } from "@/domain/reports/report-filter";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { useTimeTables } from "@/features/diary/use-time-tables";
import { useLocaleSettings } from "@/i18n";

/** Returns the time that was logged in `period` for the context or contact in `filter`. */
export function useFilteredPeriod(period: ReportPeriod, filter: ReportFilter): LoggedPeriod {
  const tables = useTimeTables();
  const { timeZone } = useLocaleSettings();
  const logged = getLoggedPeriod(tables, period.startDate, period.dayCount, timeZone);
  return filterLoggedPeriod(logged, tables.contexts, filter);
}
