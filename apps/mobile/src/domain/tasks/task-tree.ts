import { weakMapMemoize } from "reselect";

import type { RowMap, Task } from "@/domain/rows";
import { buildTree, findTreeRow, type Tree } from "@/domain/tree";

import { isDeclinedByUser } from "./permissions";

/** Returns the tree of the tasks that are not in Trash, by themselves or through an ancestor. */
export const getTaskTree = weakMapMemoize((tasks: RowMap<Task>): Tree<Task> =>
  buildTree(tasks, "omit"),
);

/** Returns the tasks that the lists of `userId` may show, done ones included, in manual order. */
export const listActiveTasks = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): readonly Task[] =>
    getTaskTree(tasks).rows.filter((task) => !isDeclinedByUser(task, userId)),
);

/** Resolves a reference. Unlike `findActiveRow`, it also omits a task with a deleted ancestor. */
export function findActiveTask(
  tasks: RowMap<Task>,
  taskId: string | null | undefined,
): Task | undefined {
  return findTreeRow(getTaskTree(tasks), taskId);
}

/** Element `index` is the number of done tasks in `tree.rows` up to and including that index. */
const getCumulativeDoneCounts = weakMapMemoize((tree: Tree<Task>): number[] => {
  let doneCount = 0;
  return tree.rows.map((task) => {
    if (task.status === "done") {
      doneCount += 1;
    }
    return doneCount;
  });
});

export type SubtaskCounts = { doneCount: number; totalCount: number };

/** Counts the descendants of `taskId` at every depth, in constant time. */
export function getSubtaskCounts(tree: Tree<Task>, taskId: string): SubtaskCounts {
  const node = tree.nodesById.get(taskId);
  if (!node || node.descendantCount === 0) {
    return { doneCount: 0, totalCount: 0 };
  }
  const doneCounts = getCumulativeDoneCounts(tree);
  const lastIndex = node.index + node.descendantCount;
  return {
    doneCount: (doneCounts[lastIndex] ?? 0) - (doneCounts[node.index] ?? 0),
    totalCount: node.descendantCount,
  };
}
