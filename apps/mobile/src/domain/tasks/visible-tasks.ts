// Every list takes its tasks from this module, which alone decides what a user sees.
import { weakMapMemoize } from "reselect";

import type { RowMap, Task } from "@/domain/rows";
import { listChildren, selectNodes } from "@/domain/tree";

import { isDeclinedByUser } from "./permissions";
import {
  findActiveTask,
  getTaskTree,
  listOpenNodes,
  listOpenRows,
  type TaskNode,
} from "./task-tree";

/** The tree has already omitted the tasks in Trash. */
function isVisible(task: Task, userId: string): boolean {
  return !isDeclinedByUser(task, userId);
}

function filterVisibleNodes(nodes: readonly TaskNode[], userId: string): TaskNode[] {
  return nodes.filter((node) => isVisible(node.row, userId));
}

/** Returns every task that `userId` sees, done ones included, in manual order. */
export const listVisibleNodes = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): readonly TaskNode[] =>
    filterVisibleNodes(getTaskTree(tasks).nodes, userId),
);

/** Returns the open tasks that `userId` sees and the done ones of `retainedIds`, in manual order. */
export const listVisibleOpenNodes = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string, retainedIds?: ReadonlySet<string>): readonly TaskNode[] => {
    const retainedTasks = Array.from(retainedIds ?? [])
      .flatMap((taskId) => tasks.get(taskId) ?? [])
      .filter((task) => task.status === "done");
    return retainedTasks.length > 0
      ? selectVisibleNodes(tasks, userId, listOpenRows(tasks).concat(retainedTasks))
      : filterVisibleNodes(listOpenNodes(tasks), userId);
  },
);

/** Returns the `candidates` that `userId` sees, in manual order. */
export function selectVisibleNodes(
  tasks: RowMap<Task>,
  userId: string,
  candidates: readonly Task[],
): TaskNode[] {
  return filterVisibleNodes(selectNodes(getTaskTree(tasks), candidates), userId);
}

/** Like `selectVisibleNodes`, but it returns the rows. */
export function selectVisibleTasks(
  tasks: RowMap<Task>,
  userId: string,
  candidates: readonly Task[],
): Task[] {
  return selectVisibleNodes(tasks, userId, candidates).map((node) => node.row);
}

export function listVisibleSubtasks(tasks: RowMap<Task>, userId: string, parentId: string): Task[] {
  return listChildren(getTaskTree(tasks), parentId).filter((task) => isVisible(task, userId));
}

/** Resolves a reference to a task that `userId` sees. */
export function findVisibleTask(
  tasks: RowMap<Task>,
  userId: string,
  taskId: string | null,
): Task | undefined {
  const task = findActiveTask(tasks, taskId);
  return task && isVisible(task, userId) ? task : undefined;
}
