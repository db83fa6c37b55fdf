import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap, Task } from "@/domain/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree";

import { getEntryMinutes } from "./entries";

/** Returns, by task id, the task's `field` or else that of its nearest ancestor that has one. */
export const getInheritedIds = weakMapMemoize(
  (tasks: RowMap<Task>, field: "contextId" | "contactId"): ReadonlyMap<string, string> => {
    const inheritedIds = new Map<string, string>();
    for (const { row, parent } of getTaskTree(tasks).nodes) {
      const inheritedId = row[field] ?? (parent && inheritedIds.get(parent.row.id));
      if (inheritedId) {
        inheritedIds.set(row.id, inheritedId);
      }
    }
    return inheritedIds;
  },
);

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
