import {
  type ActionContext,
  deleteRow,
  type Fields,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import { createEvent } from "@/domain/events/actions";
import { hasReminder } from "@/domain/reminders/reminder-fields";
import type { Task, User } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { formatInstant, getDateInZone, serializeTimeRange, type TimeRange } from "@/lib/time";

import { getLatestPersonalBlocks, type ScheduleItem } from "./items";

/** Adds a block as an event that refers to `task`. The task's other blocks are unchanged. */
export function addPersonalBlock(
  context: ActionContext,
  task: Task,
  range: TimeRange,
): RowChange[] {
  return createEvent(context, {
    ...serializeTimeRange(range),
    title: task.title,
    taskId: task.id,
    reminderMinutesBefore: context.user.defaultReminderMinutes,
  });
}

/** An assignee may not edit the task's own times, and an owner may have kept only an added block. */
function usesPersonalBlock({ tables, user }: ActionContext, task: Task): boolean {
  if (!isTaskOwner(task, user.id)) {
    return true;
  }
  return task.scheduledStart === null && getLatestPersonalBlocks(tables.events).has(task.id);
}

function schedulePersonalBlock(context: ActionContext, task: Task, range: TimeRange): RowChange[] {
  const event = getLatestPersonalBlocks(context.tables.events).get(task.id);
  return event && !event.recurrenceRule
    ? [updateRow("events", event.id, serializeTimeRange(range))]
    : addPersonalBlock(context, task, range);
}

/** Only a new block gets the default reminder, so that a move does not restore a removed one. */
function getDefaultReminder(task: Task, { defaultReminderMinutes }: User): Fields<"tasks"> {
  if (hasReminder(task) || task.scheduledStart !== null || defaultReminderMinutes === null) {
    return {};
  }
  return { reminderAt: null, reminderMinutesBefore: defaultReminderMinutes };
}

/**
 * Creates, moves or resizes the user's block for a task. Clears a deferral that would hide the task
 * on the date of `range`.
 */
export function scheduleTask(
  context: ActionContext,
  taskId: string,
  range: TimeRange,
): RowChange[] {
  const task = findActiveTask(context.tables.tasks, taskId);
  if (!task || range.endMs <= range.startMs) {
    return [];
  }
  if (usesPersonalBlock(context, task)) {
    return schedulePersonalBlock(context, task, range);
  }

  const date = getDateInZone(range.startMs, context.user.timeZone);
  return [
    updateRow("tasks", taskId, {
      ...getDefaultReminder(task, context.user),
      scheduledStart: formatInstant(range.startMs),
      scheduledEnd: formatInstant(range.endMs),
      ...(task.isSomeday && { isSomeday: false }),
      ...(task.deferUntilDate !== null && task.deferUntilDate > date && { deferUntilDate: null }),
    }),
  ];
}

/** Removes the block that `scheduleTask` writes. */
export function unscheduleTask(context: ActionContext, taskId: string): RowChange[] {
  const { tables } = context;
  const task = findActiveTask(tables.tasks, taskId);
  if (!task) {
    return [];
  }
  if (!usesPersonalBlock(context, task)) {
    return [updateRow("tasks", taskId, { scheduledStart: null, scheduledEnd: null })];
  }
  const event = getLatestPersonalBlocks(tables.events).get(taskId);
  return event ? [deleteRow("events", event.id)] : [];
}

/** Moves or resizes a timed item that is not an occurrence of a repeating event. */
export function moveItem(
  context: ActionContext,
  item: ScheduleItem,
  range: TimeRange,
): RowChange[] {
  return item.event
    ? [updateRow("events", item.event.id, serializeTimeRange(range))]
    : scheduleTask(context, item.task.id, range);
}

/** Removes a task block, which may be one of several, and keeps its task. */
export function unscheduleItem(context: ActionContext, item: ScheduleItem): RowChange[] {
  return item.event ? [deleteRow("events", item.event.id)] : unscheduleTask(context, item.task.id);
}
