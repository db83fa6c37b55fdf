import { sum } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";

import type { ReportPeriod } from "@/domain/reports/report-period";
import { EstimateNotice } from "@/features/diary/EstimateNotice";
import { LoggedTotal } from "@/features/diary/LoggedTotal";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useReportedPeriod } from "@/features/diary/use-reported-period";

import { PeriodChart } from "./PeriodChart";
import { TotalList } from "./TotalList";
import type { Grouping, TotalListOptions } from "./use-grouped-total-items";

type PeriodReportProps = Pick<TotalListOptions, "onOpenReport"> & {
  period: ReportPeriod;
  header: ReactNode;
  initialGrouping?: Grouping;
};

/** The chart and the totals of all time in `period`, below `header`. */
export function PeriodReport({
  period,
  header,
  initialGrouping,
  onOpenReport,
}: PeriodReportProps): ReactElement {
  const logged = useReportedPeriod(period);
  const { planned } = usePeriodTime(period.startDate, period.dayCount);
  const plannedMinutes = sum(planned.minutesByDay);

  return (
    <TotalList
      period={period}
      logged={logged}
      initialGrouping={initialGrouping}
      onOpenReport={onOpenReport}
      header={
        <>
          {header}
          {(logged.minutes > 0 || plannedMinutes > 0) && (
            <>
              <LoggedTotal logged={logged} plannedMinutes={plannedMinutes} />
              <EstimateNotice period={logged} />
              <PeriodChart
                period={period}
                logged={logged}
                plannedMinutesByDay={planned.minutesByDay}
              />
            </>
          )}
        </>
      }
    />
  );
}
