import { uniq } from "es-toolkit";

import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { logCompletion, logProgress } from "@/domain/diary/automatic-entries";
import { advanceRepeatingTask, skipRepeatingTask } from "@/domain/recurrence/advance-task";
import type { Task } from "@/domain/tables/rows";
import { listSubtrees } from "@/domain/tree/tree";
import { type CalendarDate, formatInstant } from "@/lib/time";

import { canReportProgress, isTaskOwner } from "./permissions";
import { findActiveTask, getTaskTree } from "./task-tree";

type CompletionOptions = {
  includeSubtasks?: boolean;
  /** The date of the occurrence to complete, if that is a later one than the current. */
  occurrenceDate?: CalendarDate;
};

/**
 * Completes the open tasks among `taskIds` and writes their diary entries. A repeating task
 * advances to its next occurrence instead, and its subtasks are reset. With `includeSubtasks`, the
 * open subtasks are marked done too, whether or not they repeat.
 */
export function completeTasks(
  context: ActionContext,
  taskIds: readonly string[],
  { includeSubtasks = false, occurrenceDate }: CompletionOptions = {},
): RowChange[] {
  const tasks = listOpenTasks(context, taskIds);
  const subtasks = includeSubtasks ? listRemainingSubtasks(context, taskIds) : [];
  if (tasks.length === 0) {
    return [];
  }

  const completedAt = formatInstant(context.nowMs);
  const completedTasks = tasks.concat(subtasks);
  const changesByTaskId = new Map<string, RowChange>();
  for (const { id } of completedTasks) {
    changesByTaskId.set(
      id,
      updateRow("tasks", id, { status: "done", percentDone: 100, completedAt }),
    );
  }
  const advanceChanges = tasks.flatMap((task) => {
    const nextOccurrence = advanceRepeatingTask(task, context, occurrenceDate);
    return nextOccurrence ? updateRow("tasks", task.id, nextOccurrence) : [];
  });
  const advancedIds = advanceChanges.map((change) => change.rowId);
  for (const task of listSubtrees(getTaskTree(context.tables.tasks), advancedIds)) {
    if (hasProgress(task)) {
      changesByTaskId.set(task.id, resetProgress(task));
    } else {
      changesByTaskId.delete(task.id);
    }
  }
  advancedIds.forEach((taskId) => changesByTaskId.delete(taskId));
  return [
    ...advanceChanges,
    ...changesByTaskId.values(),
    ...logCompletion(context, getTaskTree(context.tables.tasks), completedTasks),
  ];
}

/** Whether `task` is an open repeating task of the user that has a further occurrence. */
export function canSkipOccurrence(
  context: Pick<ActionContext, "user" | "nowMs">,
  task: Task,
): boolean {
  return (
    task.status !== "done" &&
    isTaskOwner(task, context.user.id) &&
    skipRepeatingTask(task, context) !== null
  );
}

/** Moves a repeating task to its next occurrence and resets its subtasks, with no diary entry. */
export function skipOccurrence(context: ActionContext, taskId: string): RowChange[] {
  const [task] = listOpenTasks(context, [taskId]);
  const fields = task && skipRepeatingTask(task, context);
  if (!fields) {
    return [];
  }
  const startedSubtasks = listSubtrees(getTaskTree(context.tables.tasks), [taskId]).filter(
    (subtask) => subtask !== task && hasProgress(subtask),
  );
  return [updateRow("tasks", taskId, fields), ...startedSubtasks.map(resetProgress)];
}

/** Returns the subtasks that would stay open under a done task if `taskIds` were completed. */
export function listRemainingSubtasks(context: ActionContext, taskIds: readonly string[]): Task[] {
  const tree = getTaskTree(context.tables.tasks);
  const selectedIds = new Set(taskIds);
  const doneIds = listOpenTasks(context, taskIds)
    .filter((task) => advanceRepeatingTask(task, context) === null)
    .map((task) => task.id);
  const subtreeIds = listSubtrees(tree, doneIds).map((task) => task.id);
  return listOpenTasks(context, subtreeIds).filter((task) => !selectedIds.has(task.id));
}

/** Reopens the done tasks among `taskIds` at 0%. Their diary entries are unchanged. */
export function reopenTasks(context: ActionContext, taskIds: readonly string[]): RowChange[] {
  return listEditableTasks(context, taskIds)
    .filter((task) => task.status === "done")
    .map(resetProgress);
}

/** Sets the progress of an open task and logs it. A `percentDone` of 100 does not complete it. */
export function setPercentDone(
  context: ActionContext,
  taskId: string,
  percentDone: number,
): RowChange[] {
  const [task] = listOpenTasks(context, [taskId]);
  if (!task || task.percentDone === percentDone) {
    return [];
  }
  return [updateRow("tasks", taskId, { percentDone }), ...logProgress(context, task, percentDone)];
}

function hasProgress(task: Task): boolean {
  return task.status === "done" || task.percentDone > 0;
}

function resetProgress(task: Task): RowChange {
  if (task.status !== "done") {
    return updateRow("tasks", task.id, { percentDone: 0 });
  }
  const assignmentStatus = task.wasUnanswered ? "assigned" : "accepted";
  const status = task.assigneeId === null ? "open" : assignmentStatus;
  return updateRow("tasks", task.id, { status, percentDone: 0, completedAt: null });
}

function listEditableTasks({ tables, user }: ActionContext, taskIds: readonly string[]): Task[] {
  return uniq(taskIds)
    .flatMap((taskId) => findActiveTask(tables.tasks, taskId) ?? [])
    .filter((task) => canReportProgress(task, user.id));
}

function listOpenTasks(context: ActionContext, taskIds: readonly string[]): Task[] {
  return listEditableTasks(context, taskIds).filter((task) => task.status !== "done");
}
