import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { shiftTaskDates } from "@/domain/recurrence/task-dates";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree/tree";

/** Returns the open descendants of `taskId` that have a due date or a block and do not repeat. */
export function listDatedSubtasks({ tables }: ActionContext, taskId: string): Task[] {
  return listSubtree(getTaskTree(tables.tasks), taskId).filter(
    (task) =>
      task.id !== taskId &&
      task.status !== "done" &&
      task.recurrenceRule === null &&
      (task.dueDate !== null || task.scheduledStart !== null),
  );
}

/** Moves all dates of the dated subtasks of `taskId` by `dayCount` days. */
export function shiftSubtaskDates(
  context: ActionContext,
  taskId: string,
  dayCount: number,
): RowChange[] {
  return listDatedSubtasks(context, taskId).flatMap((task) =>
    editTask(context, task.id, shiftTaskDates(task, dayCount, context.user.timeZone)),
  );
}
