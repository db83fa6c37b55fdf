import type { RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listVisibleSubtasks } from "@/domain/tasks/visible-tasks";
import { listDescendants } from "@/domain/tree/tree";

/**
 * Returns the open children of `taskId`, followed by its done descendants at every depth, whose
 * number is the `doneCount` of `getSubtaskCounts`.
 */
export function listChecklistTasks(tasks: RowMap<Task>, userId: string, taskId: string): Task[] {
  const children = listVisibleSubtasks(tasks, userId, taskId);
  const descendants = listDescendants(getTaskTree(tasks), taskId);
  return children
    .filter(({ status }) => status !== "done")
    .concat(descendants.filter(({ status }) => status === "done"));
}
