import type { ReportFilter } from "@/domain/reports/report-filter";
import {
  getMonthPeriod,
  getPeriodLastDate,
  getWeekPeriod,
  movePeriodEdge,
  type ReportPeriod,
} from "@/domain/reports/report-period";
import { parseDateParam } from "@/lib/route-params";
import type { CalendarDate } from "@/lib/time";

/** The parameters of the Reports and Statement routes. */
export type ReportParams = {
  contextId?: string;
  contactId?: string;
  period?: string;
  date?: string;
  lastDate?: string;
  grouping?: string;
};

export function getReportParams(period: ReportPeriod, filter: ReportFilter): ReportParams {
  return {
    [filter.field]: filter.rowId,
    period: period.kind,
    date: period.startDate,
    lastDate: getPeriodLastDate(period),
  };
}

export function parseReportFilter({
  contextId,
  contactId,
}: ReportParams): ReportFilter | undefined {
  if (contextId) {
    return { field: "contextId", rowId: contextId };
  }
  return contactId ? { field: "contactId", rowId: contactId } : undefined;
}

/** Without a `period`, a context or contact gets the month of `date`, and all time its week. */
export function parseReportPeriod(
  params: ReportParams,
  today: CalendarDate,
  firstDayOfWeek: number,
): ReportPeriod {
  const date = parseDateParam(params.date) ?? today;
  const kind = params.period ?? (parseReportFilter(params) ? "month" : "week");
  if (kind === "range") {
    const lastDate = parseDateParam(params.lastDate) ?? date;
    return movePeriodEdge({ kind, startDate: date, dayCount: 1 }, "end", lastDate);
  }
  return kind === "month" ? getMonthPeriod(date) : getWeekPeriod(date, firstDayOfWeek);
}
