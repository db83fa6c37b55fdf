import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap, Task } from "@/domain/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree, type Tree } from "@/domain/tree";

import { getEntryMinutes } from "./entries";

/** Returns the `field` of the task `taskId`, or else that of its nearest ancestor that has one. */
export function findInheritedId(
  tree: Tree<Task>,
  taskId: string | null,
  field: "contextId" | "contactId",
): string | null {
  for (let node = taskId ? tree.nodesById.get(taskId) : null; node; node = node.parent) {
    const rowId = node.row[field];
    if (rowId !== null) {
      return rowId;
    }
  }
  return null;
}

/** Returns all the time logged for `taskId` and its subtasks. */
export const getTaskLoggedMinutes = weakMapMemoize(
  (entries: RowMap<DiaryEntry>, tasks: RowMap<Task>, taskId: string): number => {
    const subtreeIds = new Set(listSubtree(getTaskTree(tasks), taskId).map((task) => task.id));
    let totalMinutes = 0;
    entries.forEach((entry) => {
      if (entry.taskId !== null && subtreeIds.has(entry.taskId) && entry.deletedAt === null) {
        totalMinutes += getEntryMinutes(entry);
      }
    });
    return totalMinutes;
  },
);
