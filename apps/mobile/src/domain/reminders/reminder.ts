import type { ActionContext } from "@/domain/changes/changes";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { getSeriesDates } from "@/domain/recurrence/task-dates";
import { type CalendarEvent, findActiveRow, type Task } from "@/domain/tables/rows";
import { canReportProgress } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";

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

/** Completing a repeating task always changes this value. */
export function getTaskOccurrence(task: Task): string {
  const { dueDate, scheduledStart } = getSeriesDates(task);
  return task.recurrenceRule ? (dueDate ?? scheduledStart ?? "") : "";
}

/** Returns the row of `subject`, unless that occurrence is done, deleted or inaccessible. */
export function findPendingRow(
  context: ReminderContext,
  subject: ReminderSubject,
): Task | CalendarEvent | undefined {
  const { category, rowId, occurrence } = subject;
  if (category === "task") {
    const task = findOpenTask(context, rowId);
    return task && getTaskOccurrence(task) === occurrence ? task : undefined;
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

function findOpenTask({ tables, user }: ReminderContext, taskId: string): Task | undefined {
  const task = findActiveTask(tables.tasks, taskId);
  return task && task.status !== "done" && canReportProgress(task, user.id) ? task : undefined;
}

function hasOccurrence(event: CalendarEvent, start: string): boolean {
  const startMs = Date.parse(start);
  return expandEventOccurrences(event, { startMs, endMs: startMs + 1 }).some(
    (occurrence) => occurrence.startMs === startMs,
  );
}
