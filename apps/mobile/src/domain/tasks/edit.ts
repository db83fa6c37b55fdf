import { pickBy } from "es-toolkit";

import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { getFirstOccurrenceDate } from "@/domain/recurrence/repeat-choices";
import { getTaskOccurrenceDate } from "@/domain/recurrence/task-dates";
import type { Tables, Task } from "@/domain/tables/rows";
import { formatInstant, getDateInZone, moveInstantToDate } from "@/lib/time";

import { listFollowers } from "./inheritance";
import { isTaskOwner } from "./permissions";

/** The fields that change without a side effect on the diary, the tree or an assignment. */
export type TaskEdit = Partial<
  Pick<
    Task,
    | "title"
    | "notes"
    | "priority"
    | "dueDate"
    | "scheduledStart"
    | "scheduledEnd"
    | "contextId"
    | "contactId"
    | "contactRole"
    | "recurrenceRule"
    | "repeatFrom"
    | "timeZone"
    | "deferUntilDate"
    | "isSomeday"
    | "estimatedMinutes"
    | "reminderAt"
    | "reminderMinutesBefore"
  >
>;

/** Fields that are sent together, so that a merge never mixes the values of two devices. */
const DEPENDENT_FIELDS: (keyof TaskEdit)[][] = [
  ["scheduledStart", "scheduledEnd"],
  ["contactId", "contactRole"],
  ["reminderAt", "reminderMinutesBefore"],
];

/**
 * Writes the values of `edit` that differ from the task's. Sending an unchanged value would
 * overwrite an edit from another device that has not arrived yet.
 */
export function editTask(
  { tables, user }: ActionContext,
  taskId: string,
  edit: TaskEdit,
): RowChange[] {
  const task = tables.tasks.get(taskId);
  if (!task || !isTaskOwner(task, user.id)) {
    return [];
  }

  const changedFields = pickBy(edit, (_, name) => {
    const group = DEPENDENT_FIELDS.find((names) => names.includes(name)) ?? [name];
    return group.some((member) => member in edit && edit[member] !== task[member]);
  });
  if (Object.keys(changedFields).length === 0) {
    return [];
  }
  const fields = { ...moveReminder(task, changedFields, user.timeZone), ...changedFields };
  return [updateRow("tasks", taskId, fields), ...editFollowers(tables, task, fields)];
}

/** Moves a reminder that is set on the due date of `task` to the new `dueDate`. */
function moveReminder(task: Task, { dueDate }: TaskEdit, timeZone: string): TaskEdit {
  if (!dueDate || task.reminderAt === null) {
    return {};
  }
  const reminderMs = Date.parse(task.reminderAt);
  if (getDateInZone(reminderMs, timeZone) !== task.dueDate) {
    return {};
  }
  const reminderAt = formatInstant(moveInstantToDate(reminderMs, dueDate, timeZone));
  return { reminderAt, reminderMinutesBefore: null };
}

/** Gives the new context or contact of `task` to the descendants that shared its old one. */
function editFollowers(
  { tasks, contexts, contacts }: Tables,
  task: Task,
  edit: TaskEdit,
): RowChange[] {
  const { contextId = task.contextId, contactId = task.contactId } = edit;
  const contextFollowers =
    contextId === task.contextId ? [] : listFollowers(tasks, "contextId", contexts, task);
  const contactFollowers =
    contactId === task.contactId ? [] : listFollowers(tasks, "contactId", contacts, task);

  return [
    ...contextFollowers.map(({ id }) => updateRow("tasks", id, { contextId })),
    ...contactFollowers.map((follower) => {
      const hasOwnRole = follower.contactRole !== task.contactRole;
      const role = hasOwnRole ? follower.contactRole : (edit.contactRole ?? task.contactRole);
      return updateRow("tasks", follower.id, { contactId, contactRole: contactId ? role : null });
    }),
  ];
}

/** Sets or removes the repeat of an unassigned task. One without a date gets its first occurrence. */
export function setTaskRecurrence(
  context: ActionContext,
  taskId: string,
  { recurrenceRule, repeatFrom }: Pick<Task, "recurrenceRule" | "repeatFrom">,
): RowChange[] {
  if (recurrenceRule === null) {
    return editTask(context, taskId, { recurrenceRule });
  }
  const task = context.tables.tasks.get(taskId);
  if (!task || task.assigneeId !== null) {
    return [];
  }

  const { timeZone } = context.user;
  const dueDate = getTaskOccurrenceDate(task, timeZone)
    ? task.dueDate
    : getFirstOccurrenceDate(recurrenceRule, getDateInZone(context.nowMs, timeZone));
  return editTask(context, taskId, { recurrenceRule, repeatFrom, timeZone, dueDate });
}
