// An assignee's reminder is a `taskReminders` row if it has a set time, or else on their block.
import {
  type ActionContext,
  createRow,
  deleteRow,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import { hasReminder, type ReminderFields } from "@/domain/reminders/reminder-fields";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import type { Tables, Task, TaskReminder } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";

import { getLatestPersonalBlocks } from "./items";

const indexRemindersByTask = createRowIndex<TaskReminder>((reminder) => reminder.taskId);

/** Returns the reminder that `userId` has for `task`, and whether it has a block to precede. */
export function getOwnReminder(
  tables: Tables,
  task: Task,
  userId: string,
): ReminderFields & { hasStart: boolean } {
  if (isTaskOwner(task, userId)) {
    const { reminderAt, reminderMinutesBefore, scheduledStart } = task;
    return { reminderAt, reminderMinutesBefore, hasStart: scheduledStart !== null };
  }
  const row = listIndexedRows(indexRemindersByTask(tables.taskReminders), task.id).at(-1);
  const block = getLatestPersonalBlocks(tables.events).get(task.id);
  return {
    reminderAt: (row ?? block)?.reminderAt ?? null,
    reminderMinutesBefore: row ? null : (block?.reminderMinutesBefore ?? null),
    hasStart: block !== undefined,
  };
}

export function setAssigneeReminder(
  { tables, createId }: ActionContext,
  taskId: string,
  { reminderAt, reminderMinutesBefore }: ReminderFields,
): RowChange[] {
  const rows = listIndexedRows(indexRemindersByTask(tables.taskReminders), taskId);
  const block = getLatestPersonalBlocks(tables.events).get(taskId);
  const changes = rows.map(({ id }) => deleteRow("taskReminders", id));
  if (reminderAt !== null) {
    changes.push(createRow("taskReminders", createId(), { taskId, reminderAt }));
  }
  if (block && (hasReminder(block) || reminderMinutesBefore !== null)) {
    changes.push(updateRow("events", block.id, { reminderAt: null, reminderMinutesBefore }));
  }
  return changes;
}
