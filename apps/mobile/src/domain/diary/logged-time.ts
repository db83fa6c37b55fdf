import { sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { createRowIndex, listIndexedRows } from "@/domain/indexes/row-index";
import type { DiaryEntry, RowMap, Task } from "@/domain/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree";
import { createAncestorFinder } from "@/domain/tree-ancestors";

import { getEntryMinutes } from "./entries";

/** Returns a function that gives the `field` of a task, or of its nearest ancestor that has one. */
export function createInheritedIdLookup(
  tasks: RowMap<Task>,
  field: "contextId" | "contactId",
): (taskId: string | null) => string | null {
  const findAncestor = createAncestorFinder(getTaskTree(tasks), ({ row }) => row[field] !== null);
  return (taskId) => findAncestor(taskId)?.[field] ?? null;
}

const indexEntriesByTask = createRowIndex<DiaryEntry>((entry) => entry.taskId);

/** Returns all the time logged for `taskId` and its subtasks. */
export const getTaskLoggedMinutes = weakMapMemoize(
  (entries: RowMap<DiaryEntry>, tasks: RowMap<Task>, taskId: string): number => {
    const entriesByTask = indexEntriesByTask(entries);
    return sumBy(listSubtree(getTaskTree(tasks), taskId), (task) =>
      sumBy(listIndexedRows(entriesByTask, task.id), getEntryMinutes),
    );
  },
);
