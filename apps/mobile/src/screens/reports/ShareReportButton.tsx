import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useToast } from "@/components/toasts/use-toast";
import { useGetTables } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import { getPeriodLastDate, type ReportPeriod } from "@/domain/reports/report-period";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { shareText } from "@/platform/files/share-file";

import { buildReportCsv } from "./report-csv";

type ShareReportButtonProps = { period: ReportPeriod; logged: LoggedPeriod };

export function ShareReportButton({ period, logged }: ShareReportButtonProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const { showToast } = useToast();
  const getTables = useGetTables();

  function shareReport(): void {
    const csv = buildReportCsv(logged, getTables(), timeZone, translate);
    const fileName = `daybranch_${period.startDate}_${getPeriodLastDate(period)}.csv`;
    shareText(csv, fileName, "text/csv").catch(() =>
      showToast({ message: translate("reports.shareFailed") }),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label={translate("reports.share")}
      disabled={logged.minutes === 0}
      onPress={shareReport}
    />
  );
}
