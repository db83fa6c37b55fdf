import { useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/diary/period";
import { filterLoggedPeriod, type ReportFilter } from "@/domain/reports/report-filter";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { usePeriodTime } from "@/features/diary/use-period-time";

type ReportTime = { logged: LoggedPeriod; plannedMinutesByDay: readonly number[] };

/** A report with a `filter` contains only logged time, no planned time. */
export function useReportTime(period: ReportPeriod, filter?: ReportFilter): ReportTime {
  const tasks = useTable("tasks");
  const { logged, planned } = usePeriodTime(period.startDate, period.dayCount);
  return filter
    ? { logged: filterLoggedPeriod(logged, tasks, filter), plannedMinutesByDay: [] }
    : { logged, plannedMinutesByDay: planned.minutesByDay };
}
