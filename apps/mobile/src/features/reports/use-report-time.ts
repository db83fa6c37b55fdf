import { useTable } from "@/data/store/hooks";
import type { LoggedPeriod } from "@/domain/diary/period";
import { filterLoggedPeriod, type ReportFilter } from "@/domain/diary/report-filter";
import type { ReportPeriod } from "@/domain/diary/report-period";
import { usePeriodTime } from "@/features/diary/use-period-time";

type ReportTime = { logged: LoggedPeriod; plannedMinutesByDay: readonly number[] };

/** A report with a `filter` is a statement of work done, so it has no planned time. */
export function useReportTime(period: ReportPeriod, filter?: ReportFilter): ReportTime {
  const tasks = useTable("tasks");
  const { logged, planned } = usePeriodTime(period.startDate, period.dayCount);
  return filter
    ? { logged: filterLoggedPeriod(logged, tasks, filter), plannedMinutesByDay: [] }
    : { logged, plannedMinutesByDay: planned.minutesByDay };
}
