import { sumBy, uniq } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { getEntryMinutes } from "@/domain/diary/entries";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import type { DiaryEntry, RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree/tree";
import { createAncestorFinder } from "@/domain/tree/tree-ancestors";

/** Returns a getter for the `field` of a task, or of its nearest ancestor that has one. */
export function createInheritedIdLookup(
  tasks: RowMap<Task>,
  field: "contextId" | "contactId",
): (taskId: string | null) => string | null {
  const findAncestor = createAncestorFinder(getTaskTree(tasks), ({ row }) => row[field] !== null);
  return (taskId) => findAncestor(taskId)?.[field] ?? null;
}

/** Task ids map to 256 buckets, because one group per task is slow to build. */
function getGroupKey(taskId: string): string {
  return taskId.slice(-2);
}

const indexEntriesByTask = createRowIndex<DiaryEntry>(({ taskId }) =>
  taskId === null ? null : getGroupKey(taskId),
);

/** Returns all the time logged for `taskId` and its subtasks. */
export const getTaskLoggedMinutes = weakMapMemoize(
  (entries: RowMap<DiaryEntry>, tasks: RowMap<Task>, taskId: string): number => {
    const taskIds = listSubtree(getTaskTree(tasks), taskId).map((task) => task.id);
    const taskIdSet = new Set<string | null>(taskIds);
    const taskEntries = uniq(taskIds.map(getGroupKey))
      .flatMap((key) => listIndexedRows(indexEntriesByTask(entries), key))
      .filter((entry) => taskIdSet.has(entry.taskId));
    return sumBy(taskEntries, getEntryMinutes);
  },
);
