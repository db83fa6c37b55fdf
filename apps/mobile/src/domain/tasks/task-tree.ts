import { weakMapMemoize } from "reselect";

import { memoizeIncrementally } from "@/domain/tables/memoize-incrementally";
import { createRowSubset } from "@/domain/tables/row-index";
import type { RowMap, Task } from "@/domain/tables/rows";
import {
  countDescendantsAmong,
  findNode,
  findTreeRow,
  selectGroupNodes,
  type Tree,
  type TreeNode,
} from "@/domain/tree/tree";
import { buildTree } from "@/domain/tree/tree-build";
import { updateTree } from "@/domain/tree/tree-update";

export type TaskNode = TreeNode<Task>;

/** Returns the tree of the tasks that are not in Trash, by themselves or through an ancestor. */
export const getTaskTree = memoizeIncrementally<Task, Tree<Task>>({
  build: (tasks) => buildTree(tasks, "omit"),
  update: updateTree,
  maxUpdateCount: 20,
});

/** Resolves a reference. Unlike `findActiveRow`, it also omits a task with a deleted ancestor. */
export function findActiveTask(
  tasks: RowMap<Task>,
  taskId: string | null | undefined,
): Task | undefined {
  return findTreeRow(getTaskTree(tasks), taskId);
}

/** Includes tasks that are in Trash through an ancestor. */
export const getOpenSubset = createRowSubset<Task>((task) => task.status !== "done");

/** Returns the nodes of the tasks that are not done, in manual order, without reading done ones. */
export const listOpenNodes = weakMapMemoize((tasks: RowMap<Task>): readonly TaskNode[] =>
  selectGroupNodes(getTaskTree(tasks), getOpenSubset(tasks)),
);

export type SubtaskCounts = { doneCount: number; totalCount: number };

/** Counts the descendants of `taskId` at every depth, without visiting them. */
export function getSubtaskCounts(tree: Tree<Task>, taskId: string): SubtaskCounts {
  const node = findNode(tree, taskId);
  if (!node || node.descendantCount === 0) {
    return { doneCount: 0, totalCount: 0 };
  }
  const totalCount = node.descendantCount;
  const openCount = countDescendantsAmong(tree, node, listOpenNodes(tree.table));
  return { doneCount: totalCount - openCount, totalCount };
}
