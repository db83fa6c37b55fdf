import { maxBy, orderBy } from "es-toolkit";

import type { ActionContext } from "@/domain/changes/changes";
import { listActiveRows } from "@/domain/tables/rows";
import type { ReportParams } from "@/features/reports/report-params";
import { getDateInZone } from "@/lib/time";

/**
 * Selects the last month of an import, whose entries are the `entryCount` most recently written.
 * They are grouped by context, since a time report's entries have no task.
 */
export function getImportedReportParams(
  { tables, user, nowMs }: ActionContext,
  entryCount: number,
): ReportParams {
  const entries = orderBy(listActiveRows(tables.diaryEntries), ["updatedAt"], ["desc"]);
  const lastEntry = maxBy(entries.slice(0, entryCount), (entry) => Date.parse(entry.start));
  const startMs = lastEntry ? Date.parse(lastEntry.start) : nowMs;
  return { period: "month", date: getDateInZone(startMs, user.timeZone), grouping: "context" };
}
