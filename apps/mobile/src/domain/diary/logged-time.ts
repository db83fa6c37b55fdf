import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap, Task } from "../rows";
import { getTaskTree } from "../tasks/task-tree";
import { listSubtree } from "../tree";
import { getEntryMinutes } from "./entries";

/** Returns, by task id, the task's `field` or else that of its nearest ancestor that has one. */
export const getInheritedIds = weakMapMemoize(
  (tasks: RowMap<Task>, field: "contextId" | "contactId"): ReadonlyMap<string, string> => {
    const inheritedIds = new Map<string, string>();
    for (const { row, parent } of getTaskTree(tasks).nodes) {
      const inheritedId = row[field] ?? (parent && inheritedIds.get(parent.row.id));
      if (inheritedId) inheritedIds.set(row.id, inheritedId);
    }
    return inheritedIds;
  },
);

function sumEntryMinutes(
  entries: RowMap<DiaryEntry>,
  matchesTaskId: (taskId: string) => boolean,
): number {
  let totalMinutes = 0;
  entries.forEach((entry) => {
    if (entry.taskId !== null && matchesTaskId(entry.taskId) && entry.deletedAt === null) {
      totalMinutes += getEntryMinutes(entry);
    }
  });
  return totalMinutes;
}

/** Returns all the time logged for `taskId` and its subtasks. */
export const getTaskLoggedMinutes = weakMapMemoize(
  (entries: RowMap<DiaryEntry>, tasks: RowMap<Task>, taskId: string): number => {
    const subtreeIds = new Set(listSubtree(getTaskTree(tasks), taskId).map((task) => task.id));
    return sumEntryMinutes(entries, (entryTaskId) => subtreeIds.has(entryTaskId));
  },
);

/** Returns all the time logged for the tasks of `contactId` and the subtasks that inherit it. */
export const getContactLoggedMinutes = weakMapMemoize(
  (entries: RowMap<DiaryEntry>, tasks: RowMap<Task>, contactId: string): number => {
    const contactIds = getInheritedIds(tasks, "contactId");
    return sumEntryMinutes(entries, (taskId) => contactIds.get(taskId) === contactId);
  },
);
