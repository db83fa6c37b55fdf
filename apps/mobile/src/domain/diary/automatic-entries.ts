import { maxBy } from "es-toolkit";

import { type ActionContext, createRow, type RowChange } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { formatInstant, getDateInZone, getDayRange, MS_PER_HOUR } from "@/lib/time";

import { findLatestEndMs, getEntryMinutes } from "./entries";
import { stopTimer } from "./timer";

type LoggedEntry = { entryId: string; minutes: number };

/** Returns the latest end, up to now, among today's entries; one hour ago if there is none. */
function getCompletionStartMs({ tables, user, nowMs }: ActionContext): number {
  const today = getDayRange(getDateInZone(nowMs, user.timeZone), user.timeZone);
  return findLatestEndMs(tables.diaryEntries, today, nowMs) ?? nowMs - MS_PER_HOUR;
}

/**
 * Writes one completion entry per task. Only the first has a duration. If the timer is running for
 * one of `tasks`, it is stopped first and its entry records the duration instead.
 */
export function logCompletion(context: ActionContext, tasks: readonly Task[]): RowChange[] {
  const isTimed = tasks.some((task) => task.id === context.user.timerTaskId);
  const timerChanges = isTimed ? stopTimer(context) : [];
  const end = formatInstant(context.nowMs);
  const firstStart = timerChanges.length > 0 ? end : formatInstant(getCompletionStartMs(context));

  const entryChanges = tasks.map((task, index) =>
    createRow("diaryEntries", context.createId(), {
      taskId: task.id,
      start: index === 0 ? firstStart : end,
      end,
      source: "auto_complete",
    }),
  );
  return [...timerChanges, ...entryChanges];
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
    }));
  return maxBy(loggedEntries, (entry) => entry.minutes);
}
