import { memoize, sortBy } from "es-toolkit";

import { getContextPath } from "@/domain/contexts/context-names";
import type { LoggedInterval, LoggedPeriod } from "@/domain/reports/logged-time";
import { type Context, findActiveRow, type Tables } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { createAncestorFinder } from "@/domain/tree/tree-ancestors";
import { findRatingAppearance } from "@/features/diary/entry-appearance";
import type { MessageKey, Translate } from "@/i18n";
import { formatCsv } from "@/lib/csv";
import { convertToWallClockMs, formatInstant } from "@/lib/time";

const COLUMN_KEYS: MessageKey[] = [
  "diary.form.start",
  "diary.form.end",
  "reports.csv.minutes",
  "reports.group.task",
  "reports.csv.topLevelTask",
  "reports.group.context",
  "reports.group.contact",
  "reports.group.rating",
  "reports.csv.type",
  "diary.form.note",
  "reports.csv.estimatedMinutes",
];

/** Returns "2027-01-12 09:30", which spreadsheets read as a date in every locale. */
function formatWallClock(instantMs: number, timeZone: string): string {
  return formatInstant(convertToWallClockMs(instantMs, timeZone)).slice(0, 16).replace("T", " ");
}

/** Returns one line per entry with a duration, cut to `period`. */
export function buildReportCsv(
  period: LoggedPeriod,
  { tasks, contexts, contacts }: Tables,
  timeZone: string,
  translate: Translate,
): string {
  const findTopLevelTask = createAncestorFinder(getTaskTree(tasks), ({ depth }) => depth === 0);
  const formatContextPath = memoize((context: Context): string =>
    getContextPath(contexts, context),
  );

  const hasSharedTime = period.intervals.some((interval) => interval.teammate !== null);

  function buildRow(interval: LoggedInterval): (string | number)[] {
    const taskTitle = interval.taskTitle ?? "";
    const context = findActiveRow(contexts, interval.contextId);
    const rating = findRatingAppearance(interval.rating);
    return [
      formatWallClock(interval.startMs, timeZone),
      formatWallClock(interval.endMs, timeZone),
      interval.minutes,
      taskTitle,
      findTopLevelTask(interval.taskId)?.title ?? taskTitle,
      context ? formatContextPath(context) : "",
      findActiveRow(contacts, interval.contactId)?.name ?? "",
      rating ? translate(rating.labelKey) : "",
      interval.source ? translate(`diary.source.${interval.source}`) : "",
      interval.note,
      interval.isEstimated ? interval.minutes : 0,
      ...(hasSharedTime ? [interval.teammate?.name ?? ""] : []),
    ];
  }

  const header = COLUMN_KEYS.map((key) => translate(key));
  if (hasSharedTime) {
    header.push(translate("reports.csv.teammate"));
  }
  return formatCsv([header, ...sortBy(period.intervals, ["startMs"]).map(buildRow)]);
}
