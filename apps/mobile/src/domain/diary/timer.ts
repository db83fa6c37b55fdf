import { clamp, maxBy } from "es-toolkit";

import { type ActionContext, createRow, type RowChange, updateRow } from "@/domain/changes/changes";
import type { Tables } from "@/domain/tables/rows";
import { listTargetMessages } from "@/domain/tables/target-messages";
import { formatInstant, getDateInZone, getInstantMs, MS_PER_HOUR } from "@/lib/time";

import { type EntryTimes, getEntryMinutes, getNoteTitle, isImplausiblyLong } from "./entries";
import { type EntryFields, getWorkFields } from "./entry-actions";

type TimerContext = Pick<ActionContext, "tables" | "user">;

/** The first two groups of a UUID: 48 bits, enough for a timestamp in milliseconds. */
const UUID_PREFIX_PATTERN = /^\w+-\w+/;

/**
 * Returns `userId` with its first 48 bits replaced by the time of `timerStartedAt`. Devices that
 * stop the same timer therefore write the same row.
 */
function getTimerEntryId(userId: string, timerStartedAt: string): string {
  const timeHex = Date.parse(timerStartedAt).toString(16).padStart(12, "0");
  return userId.replace(UUID_PREFIX_PATTERN, `${timeHex.slice(0, 8)}-${timeHex.slice(8)}`);
}

/** Returns the fields that the current run copies from the entry that it continues. */
function getSourceFields({ tables, user }: TimerContext): Partial<EntryFields> {
  const entry = user.timerSourceEntryId && tables.diaryEntries.get(user.timerSourceEntryId);
  if (!entry) {
    return {};
  }
  const { contextId, contactId, note } = getWorkFields(entry);
  return { contextId, contactId, note: getNoteTitle(note) ?? "" };
}

/** A task that the user has lost keeps the title of its latest message, as its entries do. */
function findTaskTitle({ tasks, messages }: Tables, taskId: string): string | undefined {
  const task = tasks.get(taskId);
  if (task) {
    return task.title;
  }
  const taskMessages = listTargetMessages(messages, taskId);
  return maxBy(taskMessages, (message) => Date.parse(message.createdAt))?.subject;
}

/** Returns the title of the current run's task, or else of the entry that it continues. */
export function findTimerTitle(context: TimerContext): string | null {
  const { tables, user } = context;
  const taskTitle = user.timerTaskId && findTaskTitle(tables, user.timerTaskId);
  return taskTitle || getSourceFields(context).note || null;
}

/** Returns the current run as it would be if it stopped now. */
function findRun({ user, nowMs }: ActionContext): EntryTimes | null {
  return user.timerStartedAt ? { start: user.timerStartedAt, end: formatInstant(nowMs) } : null;
}

/** Returns the current run if it is so long that the user should confirm it. */
export function findLongRun(context: ActionContext): EntryTimes | null {
  const run = findRun(context);
  return run && isImplausiblyLong(run) ? run : null;
}

/** Writes nothing for a run without a whole minute, or one that clock skew puts in the future. */
function logRun(context: ActionContext, run: EntryTimes, isEstimated: boolean): RowChange[] {
  if (getEntryMinutes(run) <= 0) {
    return [];
  }
  const { user } = context;
  return [
    createRow("diaryEntries", getTimerEntryId(user.id, run.start), {
      ...run,
      ...getSourceFields(context),
      taskId: user.timerTaskId,
      isEstimated,
      source: "manual",
      // Undoing an earlier stop leaves a soft-deleted row with this id.
      deletedAt: null,
    }),
  ];
}

function clearTimer({ user }: ActionContext): RowChange {
  return updateRow("users", user.id, {
    timerTaskId: null,
    timerSourceEntryId: null,
    timerStartedAt: null,
  });
}

/**
 * Starts the timer for `taskId`, or for no task. Its entry will copy the title, context and contact
 * of `sourceEntryId`. A run for other work is logged first.
 */
export function startTimer(
  context: ActionContext,
  taskId: string | null,
  sourceEntryId: string | null = null,
): RowChange[] {
  const { user, nowMs } = context;
  const run = findRun(context);
  if (run && user.timerTaskId === taskId && user.timerSourceEntryId === sourceEntryId) {
    return [];
  }
  const fields = {
    timerTaskId: taskId,
    timerSourceEntryId: sourceEntryId,
    timerStartedAt: formatInstant(nowMs),
  };
  const entryChanges = run ? logRun(context, run, isImplausiblyLong(run)) : [];
  return [...entryChanges, updateRow("users", user.id, fields)];
}

/** Stops the timer and logs a manual entry. A long run is estimated unless `isConfirmed`. */
export function stopTimer(context: ActionContext, { isConfirmed = false } = {}): RowChange[] {
  const run = findRun(context);
  if (!run) {
    return [];
  }
  return [...logRun(context, run, !isConfirmed && isImplausiblyLong(run)), clearTimer(context)];
}

/** Stops a long run, and estimates that it ended with its first working day or after one hour. */
export function stopForgottenTimer(context: ActionContext): RowChange[] {
  const run = findLongRun(context);
  if (!run) {
    return [];
  }
  const { timeZone, workdayEndMinute } = context.user;
  const startMs = Date.parse(run.start);
  const workdayEndMs = getInstantMs(getDateInZone(startMs, timeZone), workdayEndMinute, timeZone);
  const endMs = clamp(workdayEndMs, startMs + MS_PER_HOUR, context.nowMs);
  return [...logRun(context, { ...run, end: formatInstant(endMs) }, true), clearTimer(context)];
}
