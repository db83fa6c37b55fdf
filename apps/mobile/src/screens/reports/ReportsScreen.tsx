import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { StackScreen } from "@/components/layout/StackScreen";
import { useToday } from "@/data/hooks/clock";
import type { ReportFilter } from "@/domain/reports/report-filter";
import { getMonthPeriod, getWeekPeriod } from "@/domain/reports/report-period";
import { PeriodReport } from "@/features/reports/PeriodReport";
import { useReportTime } from "@/features/reports/use-report-time";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { PeriodControls } from "./PeriodControls";
import { ReportFilterChip } from "./ReportFilterChip";
import { useShareReport } from "./use-share-report";

type ReportsScreenProps = { initialDate?: CalendarDate; contactId?: string };

/** Opens on the week of `initialDate`, or with a `contactId` on that contact's time this month. */
export function ReportsScreen({ initialDate, contactId }: ReportsScreenProps): ReactElement {
  const translate = useTranslate();
  const { firstDayOfWeek } = useLocaleSettings();
  const shareReport = useShareReport();
  const today = useToday();
  const [period, setPeriod] = useState(
    contactId ? getMonthPeriod(today) : getWeekPeriod(initialDate ?? today, firstDayOfWeek),
  );
  const [filter, setFilter] = useState<ReportFilter | undefined>(
    contactId ? { field: "contactId", rowId: contactId } : undefined,
  );
  const { logged } = useReportTime(period, filter);

  return (
    <StackScreen
      title={translate("reports.title")}
      actions={
        <IconButton
          icon="share-outline"
          label={translate("reports.share")}
          disabled={logged.totalMinutes === 0}
          onPress={() => shareReport(period, logged)}
        />
      }
    >
      <PeriodReport
        key={filter?.rowId}
        period={period}
        filter={filter}
        onFilter={setFilter}
        header={
          <>
            <PeriodControls period={period} today={today} onChange={setPeriod} />
            {filter && <ReportFilterChip filter={filter} onRemove={() => setFilter(undefined)} />}
          </>
        }
      />
    </StackScreen>
  );
}
