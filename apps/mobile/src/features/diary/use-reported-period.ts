import { getReportedPeriod, type LoggedPeriod } from "@/domain/reports/logged-time";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { useLocaleSettings } from "@/i18n";

import { useTimeTables } from "./use-time-tables";

/** Returns the time that a report of `period` shows: the user's own, and their assignees'. */
export function useReportedPeriod({ startDate, dayCount }: ReportPeriod): LoggedPeriod {
  return getReportedPeriod(useTimeTables(), startDate, dayCount, useLocaleSettings().timeZone);
}
