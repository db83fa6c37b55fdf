import { useToast } from "@/components/toasts/use-toast";
import { useGetTables } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/diary/period";
import { getPeriodLastDate, type ReportPeriod } from "@/domain/reports/report-period";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { shareText } from "@/platform/files/share-file";

import { buildReportCsv } from "./report-csv";

export function useShareReport(): (period: ReportPeriod, logged: LoggedPeriod) => void {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const { showToast } = useToast();
  const getTables = useGetTables();
  return (period, logged) => {
    const csv = buildReportCsv(logged, getTables(), timeZone, translate);
    const fileName = `daybranch_${period.startDate}_${getPeriodLastDate(period)}.csv`;
    shareText(csv, fileName, "text/csv").catch(() =>
      showToast({ message: translate("reports.shareFailed") }),
    );
  };
}
