import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { StackScreen } from "@/components/layout/StackScreen";
import { useToday } from "@/data/hooks/clock";
import type { ReportFilter } from "@/domain/reports/report-filter";
import { useReportedPeriod } from "@/features/diary/use-reported-period";
import { PeriodReport } from "@/features/reports/PeriodReport";
import {
  getReportParams,
  parseReportFilter,
  parseReportPeriod,
  type ReportParams,
} from "@/features/reports/report-params";
import { type Grouping, GROUPINGS } from "@/features/reports/use-grouped-total-items";
import { useLocaleSettings, useTranslate } from "@/i18n";

import { FilteredReport, type ReportViewProps } from "./FilteredReport";
import { PeriodControls } from "./PeriodControls";
import { ShareReportButton } from "./ShareReportButton";

/** The report of all time, or with a context or contact in `params` of its time alone. */
export function ReportsScreen({ params }: { params: ReportParams }): ReactElement {
  const { firstDayOfWeek } = useLocaleSettings();
  const today = useToday();
  const [period, setPeriod] = useState(() => parseReportPeriod(params, today, firstDayOfWeek));
  const filter = parseReportFilter(params);
  const initialGrouping = GROUPINGS.find((grouping) => grouping === params.grouping);

  const viewProps = {
    period,
    controls: <PeriodControls period={period} today={today} onChange={setPeriod} />,
    onOpenReport: (nextFilter: ReportFilter): void =>
      router.push({ pathname: "/reports", params: getReportParams(period, nextFilter) }),
  };
  return filter ? (
    <FilteredReport {...viewProps} filter={filter} />
  ) : (
    <FullReport {...viewProps} initialGrouping={initialGrouping} />
  );
}

type FullReportProps = ReportViewProps & { initialGrouping?: Grouping };

function FullReport({
  period,
  controls,
  initialGrouping,
  onOpenReport,
}: FullReportProps): ReactElement {
  const translate = useTranslate();
  const logged = useReportedPeriod(period);
  return (
    <StackScreen
      isInSidebar
      title={translate("reports.title")}
      actions={<ShareReportButton period={period} logged={logged} />}
    >
      <PeriodReport
        period={period}
        header={controls}
        initialGrouping={initialGrouping}
        onOpenReport={onOpenReport}
      />
    </StackScreen>
  );
}
