import { sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap, Task } from "../rows";
import { getTaskTree } from "../tasks/task-tree";
import { listSubtree } from "../tree";
import { getEntryMinutes } from "./entries";

export function addMinutes<Key>(minutesByKey: Map<Key, number>, key: Key, minutes: number): void {
  minutesByKey.set(key, (minutesByKey.get(key) ?? 0) + minutes);
}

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

const getMinutesByTaskId = weakMapMemoize(
  (entries: RowMap<DiaryEntry>): ReadonlyMap<string, number> => {
    const minutesByTaskId = new Map<string, number>();
    entries.forEach((entry) => {
      if (entry.taskId === null || entry.deletedAt !== null) return;
      addMinutes(minutesByTaskId, entry.taskId, getEntryMinutes(entry));
    });
    return minutesByTaskId;
  },
);

/** Returns all the time logged for `taskId` and its subtasks. */
export function getTaskLoggedMinutes(
  entries: RowMap<DiaryEntry>,
  tasks: RowMap<Task>,
  taskId: string,
): number {
  const minutesByTaskId = getMinutesByTaskId(entries);
  const subtree = listSubtree(getTaskTree(tasks), taskId);
  return sumBy(subtree, (task) => minutesByTaskId.get(task.id) ?? 0);
}

/** Returns all the time logged for the tasks of `contactId`, subtasks without a contact included. */
export function getContactLoggedMinutes(
  entries: RowMap<DiaryEntry>,
  tasks: RowMap<Task>,
  contactId: string,
): number {
  const contactIds = getInheritedIds(tasks, "contactId");
  let totalMinutes = 0;
  getMinutesByTaskId(entries).forEach((minutes, taskId) => {
    if (contactIds.get(taskId) === contactId) totalMinutes += minutes;
  });
  return totalMinutes;
}
