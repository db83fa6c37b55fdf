// A repeating task is one row, whose dates are those of its current occurrence. While that
// occurrence is moved, `repeatAnchor` stores the dates from which the series continues.
import { isEqual, pick } from "es-toolkit";

import {
  type ActionContext,
  type Fields,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { countDaysBetween } from "@/lib/time";

import { hasSamePattern } from "./repeat-options";
import { resolveTimeZone } from "./series";
import { shiftRule } from "./shift-rule";
import {
  getSeriesDates,
  getTaskOccurrenceDate,
  LEAD_FIELDS,
  OCCURRENCE_FIELDS,
  pickTaskDates,
  shiftTaskDates,
  type TaskDates,
} from "./task-dates";

/** Returns the series' dates after `fields`. A move leaves them, and a new lead applies to them. */
function getNextSeriesDates(task: Task, fields: Fields<"tasks">, timeZone: string): TaskDates {
  const seriesDates = getSeriesDates(task);
  const seriesDate = getTaskOccurrenceDate(seriesDates, timeZone);
  const nextTask = { ...task, ...fields };
  if (!seriesDate || !hasSamePattern(task.recurrenceRule, nextTask.recurrenceRule)) {
    return pickTaskDates(nextTask);
  }
  if (OCCURRENCE_FIELDS.some((name) => name in fields)) {
    return seriesDates;
  }

  const occurrenceDate = getTaskOccurrenceDate(task, timeZone) ?? seriesDate;
  const unmovedDates = shiftTaskDates(
    nextTask,
    countDaysBetween(occurrenceDate, seriesDate),
    timeZone,
  );
  const changedNames = LEAD_FIELDS.filter((name) => name in fields);
  return { ...seriesDates, ...pick(unmovedDates, changedNames) };
}

function addAnchorField(task: Task, fields: Fields<"tasks">, timeZone: string): Fields<"tasks"> {
  if (!task.recurrenceRule || "repeatAnchor" in fields) {
    return fields;
  }
  const seriesDates = getNextSeriesDates(task, fields, resolveTimeZone(task.timeZone, timeZone));
  const isMoved = !isEqual(seriesDates, pickTaskDates({ ...task, ...fields }));
  // Sent even if unchanged, so that a merge takes the dates and their anchor from one device.
  return { ...fields, repeatAnchor: isMoved ? seriesDates : null };
}

function isTaskScheduleUpdate({ kind, table, fields }: RowChange): boolean {
  const names = [...OCCURRENCE_FIELDS, ...LEAD_FIELDS, "recurrenceRule"];
  return kind === "update" && table === "tasks" && names.some((name) => name in fields);
}

/**
 * Adds `repeatAnchor` to each of `changes` that sets the dates or the rule of a repeating task,
 * unless it sets that field itself. The store passes every action's changes through this function.
 */
export function addRepeatAnchors(
  { tables, user }: ActionContext,
  changes: RowChange[],
): RowChange[] {
  const changedTasks = new Map<string, Task>();
  return changes.map((change) => {
    const task = changedTasks.get(change.rowId) ?? tables.tasks.get(change.rowId);
    if (!task || !isTaskScheduleUpdate(change)) {
      return change;
    }
    const fields = addAnchorField(task, change.fields, user.timeZone);
    changedTasks.set(task.id, { ...task, ...fields });
    return { ...change, fields };
  });
}

/** Returns whether the due date or the block of `task` differs from that of its series. */
export function isOccurrenceMoved(task: Task): boolean {
  const seriesDates = getSeriesDates(task);
  return OCCURRENCE_FIELDS.some((name) => task[name] !== seriesDates[name]);
}

/** Continues the series of a task from the day and the time of its moved occurrence. */
export function moveSeriesToOccurrence(
  { tables, user }: ActionContext,
  taskId: string,
): RowChange[] {
  const task = tables.tasks.get(taskId);
  if (!task?.recurrenceRule || !task.repeatAnchor) {
    return [];
  }
  const timeZone = resolveTimeZone(task.timeZone, user.timeZone);
  const fromDate = getTaskOccurrenceDate(task.repeatAnchor, timeZone);
  // A series cannot have its block after its due date, so the due date follows such a block.
  const blockDate = getTaskOccurrenceDate({ ...task, dueDate: null }, timeZone);
  const dueDate = task.dueDate && blockDate && blockDate > task.dueDate ? blockDate : task.dueDate;
  const toDate = dueDate ?? blockDate;
  const recurrenceRule =
    fromDate && toDate
      ? shiftRule(task.recurrenceRule, { fromDate, toDate }, timeZone)
      : task.recurrenceRule;
  return [updateRow("tasks", taskId, { dueDate, recurrenceRule, repeatAnchor: null })];
}
