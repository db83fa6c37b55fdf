import { maxBy } from "es-toolkit";
import { v5 as createNameBasedId } from "uuid";

import { type ActionContext, createRow, type RowChange } from "@/domain/changes/changes";
import { getSeriesDates, getTaskOccurrenceDate } from "@/domain/recurrence/task-dates";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import type { Tree } from "@/domain/tree/tree";
import { createAncestorFinder } from "@/domain/tree/tree-ancestors";
import { formatInstant, getDateInZone, getDayRange, MS_PER_HOUR } from "@/lib/time";

import { findLatestEndMs, getEntryMinutes } from "./entries";
import { stopTimer } from "./timer";

const COMPLETION_ID_NAMESPACE = "7c1f4d52-93b8-4e0a-b6d1-2f5a8c7e9034";

type LoggedEntry = { entryId: string; minutes: number; isEstimated: boolean };

/** Returns the latest end, up to now, among today's entries; one hour ago if there is none. */
function getCompletionStartMs({ tables, user, nowMs }: ActionContext): number {
  const today = getDayRange(getDateInZone(nowMs, user.timeZone), user.timeZone);
  return findLatestEndMs(tables.diaryEntries, today, nowMs) ?? nowMs - MS_PER_HOUR;
}

/**
 * Returns the same id on every device that completes this occurrence of `task`. `series` is the
 * repeating task that it is or belongs to. A task that was reopened takes the next unused id.
 */
function getCompletionId({ tables, user }: ActionContext, task: Task, series?: Task): string {
  const occurrenceDate = series && getTaskOccurrenceDate(getSeriesDates(series), "UTC");
  for (let index = 0; ; index += 1) {
    const name = [user.id, task.id, occurrenceDate, index].join("/");
    const entryId = createNameBasedId(name, COMPLETION_ID_NAMESPACE);
    if (!findActiveRow(tables.diaryEntries, entryId)) {
      return entryId;
    }
  }
}

/**
 * Writes one completion entry per task. Only the first has a duration, which is an estimate, and
 * none has while a timer runs. The timer is stopped first if it runs for one of `tasks`.
 */
export function logCompletion(
  context: ActionContext,
  tree: Tree<Task>,
  tasks: readonly Task[],
): RowChange[] {
  const { user, nowMs } = context;
  const findSeries = createAncestorFinder(tree, ({ row }) => row.recurrenceRule !== null);
  const hasEstimate = user.estimateOnCompletion && user.timerStartedAt === null;
  const end = formatInstant(nowMs);

  const entryChanges = tasks.map((task, index) => {
    const start = hasEstimate && index === 0 ? formatInstant(getCompletionStartMs(context)) : end;
    return createRow("diaryEntries", getCompletionId(context, task, findSeries(task.id)), {
      taskId: task.id,
      start,
      end,
      isEstimated: getEntryMinutes({ start, end }) > 0,
      source: "auto_complete",
      // These replace the values of a deleted entry with this id.
      note: "",
      rating: null,
      contextId: null,
      contactId: null,
      deletedAt: null,
    });
  });
  const isTimed = tasks.some((task) => task.id === user.timerTaskId);
  return isTimed ? [...stopTimer(context), ...entryChanges] : entryChanges;
}

/** Writes a progress entry without a duration; nothing if `percentDone` is unchanged. */
export function logProgress(context: ActionContext, task: Task, percentDone: number): RowChange[] {
  if (percentDone === task.percentDone) {
    return [];
  }
  const now = formatInstant(context.nowMs);
  return [
    createRow("diaryEntries", context.createId(), {
      taskId: task.id,
      start: now,
      end: now,
      source: "auto_progress",
      progressFrom: task.percentDone,
      progressTo: percentDone,
    }),
  ];
}

/** Returns the longest entry that `changes` create, which a confirmation shows and opens. */
export function findLoggedEntry(changes: readonly RowChange[]): LoggedEntry | undefined {
  const loggedEntries = changes
    .filter((change) => change.table === "diaryEntries" && change.kind === "create")
    .map(({ rowId, fields }) => ({
      entryId: rowId,
      minutes: getEntryMinutes({ start: String(fields.start), end: String(fields.end) }),
      isEstimated: fields.isEstimated === true,
    }));
  return maxBy(loggedEntries, (entry) => entry.minutes);
}
