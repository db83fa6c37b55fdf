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
import type { Tables, TaskReminder } from "@/domain/tables/rows";

import { getLatestPersonalBlocks } from "./items";

const indexRemindersByTask = createRowIndex<TaskReminder>((reminder) => reminder.taskId);

export function getAssigneeReminder(tables: Tables, taskId: string): ReminderFields {
  const row = listIndexedRows(indexRemindersByTask(tables.taskReminders), taskId).at(-1);
  const block = getLatestPersonalBlocks(tables.events).get(taskId);
  return {
    reminderAt: (row ?? block)?.reminderAt ?? null,
    reminderMinutesBefore: row ? null : (block?.reminderMinutesBefore ?? null),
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
