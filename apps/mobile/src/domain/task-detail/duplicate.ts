import { pick } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { linkFile, listTaskFiles } from "@/domain/files/links";
import { shiftRule } from "@/domain/recurrence/shift-rule";
import {
  getSeriesDates,
  getTaskOccurrenceDate,
  shiftTaskDates,
} from "@/domain/recurrence/task-dates";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import { createTasks, type NewTaskInput } from "@/domain/tasks/create";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { findNode, listSubtree, listSubtreeNodes } from "@/domain/tree/tree";
import { addDays, type CalendarDate, countDaysBetween } from "@/lib/time";

/** Returns the date that a copy replaces: that of `taskId`, or else the latest of its subtasks. */
export function findReferenceDate(
  { tables, user }: ActionContext,
  taskId: string,
): CalendarDate | null {
  const dates = listSubtree(getTaskTree(tables.tasks), taskId).map((task) =>
    getTaskOccurrenceDate(getSeriesDates(task), user.timeZone),
  );
  return dates[0] ?? dates.filter(Boolean).sort().at(-1) ?? null;
}

/**
 * Copies the subtree of `taskId` as open, unassigned tasks; the first change is the new root. All
 * dates shift by the days from the reference date to `newDate`.
 */
export function duplicateTask(
  context: ActionContext,
  taskId: string,
  newDate: CalendarDate | null,
): RowChange[] {
  const { tables, user } = context;
  const tree = getTaskTree(tables.tasks);
  const root = findNode(tree, taskId);
  if (!root) {
    return [];
  }

  const referenceDate = findReferenceDate(context, taskId);
  const dayCount = referenceDate && newDate ? countDaysBetween(referenceDate, newDate) : 0;
  const nodes = listSubtreeNodes(tree, root);
  const drafts = nodes.map(({ row, depth }) => ({ ...copyFields(context, row, dayCount), depth }));
  const taskChanges = createTasks(context, drafts, root.row.parentId);

  // `createTasks` returns the new rows first, in the order of `drafts`.
  const linkChanges = taskChanges.flatMap(({ rowId }, index) => {
    const original = nodes[index]?.row;
    return (original ? listTaskFiles(tables, original.id) : [])
      .filter((file) => file.ownerId === user.id)
      .flatMap((file) => linkFile(context, { fileId: file.id, taskId: rowId }));
  });
  return taskChanges.concat(linkChanges);
}

function copyFields(
  { tables, user, nowMs }: ActionContext,
  task: Task,
  dayCount: number,
): NewTaskInput {
  const dates = getSeriesDates(task);
  const contact = findActiveRow(tables.contacts, task.contactId);
  const fields: NewTaskInput = {
    ...pick(task, ["title", "notes", "priority", "isSomeday", "estimatedMinutes"]),
    ...pick(task, ["recurrenceRule", "repeatFrom", "timeZone", "reminderMinutesBefore"]),
    ...shiftTaskDates(dates, dayCount, user.timeZone),
    contextId: findActiveRow(tables.contexts, task.contextId)?.id ?? null,
    contactId: contact?.id ?? null,
    contactRole: contact ? task.contactRole : null,
    assigneeId: null,
  };
  const fromDate = getTaskOccurrenceDate(dates, user.timeZone);
  if (task.recurrenceRule && fromDate) {
    const shift = { fromDate, toDate: addDays(fromDate, dayCount) };
    fields.recurrenceRule = shiftRule(task.recurrenceRule, shift, user.timeZone);
  } else if (fields.scheduledEnd && Date.parse(fields.scheduledEnd) < nowMs) {
    // A past block would show as work that was planned and missed.
    fields.scheduledStart = null;
    fields.scheduledEnd = null;
  }
  return fields;
}
