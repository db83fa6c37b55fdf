import type { ActionContext } from "@/domain/changes/changes";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { resolveTimeZone } from "@/domain/recurrence/series";
import {
  getSeriesDates,
  getTaskOccurrenceDate,
  type TaskDates,
} from "@/domain/recurrence/task-dates";
import { listFixedOccurrences } from "@/domain/recurrence/task-occurrences";
import { type CalendarEvent, findActiveRow, type Task } from "@/domain/tables/rows";
import { canReportProgress } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { addDays, type CalendarDate, getUtcDate } from "@/lib/time";

export type ReminderContext = Omit<ActionContext, "createId">;

/** The task or event that a reminder is about. */
export type ReminderSubject = {
  category: "task" | "event";
  rowId: string;
  /** The date or start of one occurrence of a repeating row. It is empty for any other row. */
  occurrence: string;
};

export type TimedReminder = ReminderSubject & {
  triggerAtMs: number;
  /** The start of the personal block from which a task's reminder comes. */
  blockStartMs?: number;
};

/** Returns the `occurrence` of a `ReminderSubject` for the series' `dates`. */
export function getOccurrenceKey({ dueDate, scheduledStart }: TaskDates): string {
  return dueDate ?? scheduledStart ?? "";
}

/** Completing a repeating task always changes this value. */
export function getTaskOccurrence(task: Task): string {
  return task.recurrenceRule ? getOccurrenceKey(getSeriesDates(task)) : "";
}

/** Returns the dates of `occurrence`, if it is the current one of `task` or a later one. */
export function findOccurrenceDates(
  task: Task,
  occurrence: string,
  userTimeZone: string,
): TaskDates | undefined {
  if (occurrence === getTaskOccurrence(task)) {
    return task;
  }
  if (occurrence === "") {
    return undefined;
  }
  // The local date of a block's start is within one day of `utcDate`.
  const utcDate = getUtcDate(Date.parse(occurrence));
  return listFixedOccurrences(task, userTimeZone, addDays(utcDate, -1), addDays(utcDate, 2)).find(
    (dates) => getOccurrenceKey(dates) === occurrence,
  );
}

/** Returns the date of a task's `occurrence`, if that is a later one than the current. */
export function findLaterOccurrenceDate(
  { tables, user }: ReminderContext,
  { rowId, occurrence }: Omit<ReminderSubject, "category">,
): CalendarDate | undefined {
  const task = tables.tasks.get(rowId);
  if (!task || occurrence === getTaskOccurrence(task)) {
    return undefined;
  }
  const dates = findOccurrenceDates(task, occurrence, user.timeZone);
  const timeZone = resolveTimeZone(task.timeZone, user.timeZone);
  return (dates && getTaskOccurrenceDate(dates, timeZone)) ?? undefined;
}

/** Returns the row of `subject`, unless that occurrence is done, deleted or inaccessible. */
export function findPendingRow(
  context: ReminderContext,
  subject: ReminderSubject,
): Task | CalendarEvent | undefined {
  const { category, rowId, occurrence } = subject;
  if (category === "task") {
    const task = findOpenTask(context, rowId);
    return task && findOccurrenceDates(task, occurrence, context.user.timeZone) ? task : undefined;
  }
  const event = findOpenEvent(context, rowId);
  return event && (occurrence === "" || hasOccurrence(event, occurrence)) ? event : undefined;
}

/** An event that is a time block of a task is open for as long as that task is. */
export function findOpenEvent(
  context: ReminderContext,
  eventId: string,
): CalendarEvent | undefined {
  const event = findActiveRow(context.tables.events, eventId);
  return event?.taskId && !findOpenTask(context, event.taskId) ? undefined : event;
}

export function findOpenTask({ tables, user }: ReminderContext, taskId: string): Task | undefined {
  const task = findActiveTask(tables.tasks, taskId);
  return task && task.status !== "done" && canReportProgress(task, user.id) ? task : undefined;
}

function hasOccurrence(event: CalendarEvent, start: string): boolean {
  const startMs = Date.parse(start);
  return expandEventOccurrences(event, { startMs, endMs: startMs + 1 }).some(
    (occurrence) => occurrence.startMs === startMs,
  );
}
