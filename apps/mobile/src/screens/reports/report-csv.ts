import { round, sortBy } from "es-toolkit";

import { getEntryTaskTitle } from "@/domain/diary/entries";
import type { LoggedInterval, LoggedPeriod } from "@/domain/diary/period";
import { createInheritedIdLookup } from "@/domain/reports/logged-time";
import { findActiveRow, type Tables } from "@/domain/tables/rows";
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
  const getContextId = createInheritedIdLookup(tasks, "contextId");
  const getContactId = createInheritedIdLookup(tasks, "contactId");

  function buildRow({ entry, startMs, endMs, minutes }: LoggedInterval): (string | number)[] {
    const { taskId } = entry;
    const taskTitle = getEntryTaskTitle(entry, tasks) ?? "";
    const rating = findRatingAppearance(entry.rating);
    return [
      formatWallClock(startMs, timeZone),
      formatWallClock(endMs, timeZone),
      // Whole minutes need no decimal separator, which differs between spreadsheet locales.
      round(minutes),
      taskTitle,
      findTopLevelTask(taskId)?.title ?? taskTitle,
      findActiveRow(contexts, getContextId(taskId))?.name ?? "",
      findActiveRow(contacts, getContactId(taskId))?.name ?? "",
      rating ? translate(rating.labelKey) : "",
      translate(`diary.source.${entry.source}`),
      entry.note,
    ];
  }

  const header = COLUMN_KEYS.map((key) => translate(key));
  return formatCsv([header, ...sortBy(period.intervals, ["startMs"]).map(buildRow)]);
}
