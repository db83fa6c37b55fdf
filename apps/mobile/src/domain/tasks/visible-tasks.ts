// Task visibility. Every list that can contain other users' tasks must use these selectors.
import { weakMapMemoize } from "reselect";

import type { RowMap, Task } from "@/domain/tables/rows";
import { listChildren, selectGroupNodes, selectNodes } from "@/domain/tree/tree";

import { isDeclinedByUser } from "./permissions";
import {
  findActiveTask,
  getOpenSubset,
  getTaskTree,
  listOpenNodes,
  type TaskNode,
} from "./task-tree";

/** The tree has already omitted the tasks in Trash. */
function isVisible(task: Task, userId: string): boolean {
  return !isDeclinedByUser(task, userId);
}

export function filterVisibleNodes(nodes: readonly TaskNode[], userId: string): TaskNode[] {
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
    const nodes =
      retainedTasks.length > 0
        ? selectGroupNodes(getTaskTree(tasks), getOpenSubset(tasks), retainedTasks)
        : listOpenNodes(tasks);
    return filterVisibleNodes(nodes, userId);
  },
);

/** Returns the `candidates` that `userId` sees, in manual order. */
export function selectVisibleTasks(
  tasks: RowMap<Task>,
  userId: string,
  candidates: readonly Task[],
): Task[] {
  const nodes = selectNodes(getTaskTree(tasks), candidates);
  return filterVisibleNodes(nodes, userId).map((node) => node.row);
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

/** Returns when the stored, but no longer visible `task` was declined or went to Trash. */
export function getHiddenSinceMs(tasks: RowMap<Task>, task: Task): number {
  // A subtask has no `deletedAt` until the cascade is pulled. A Set's `forEach` visits added values.
  const path = new Set([task]);
  path.forEach(({ deletedAt, parentId }) => {
    const parent = deletedAt === null && parentId !== null && tasks.get(parentId);
    if (parent) {
      path.add(parent);
    }
  });
  return Date.parse(Array.from(path).at(-1)?.deletedAt ?? task.updatedAt);
}
