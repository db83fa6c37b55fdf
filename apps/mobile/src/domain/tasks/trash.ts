import { groupBy, orderBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { applyChanges } from "@/domain/changes/apply-changes";
import { type ActionContext, deleteRow, type RowChange, updateRow } from "@/domain/changes/changes";
import type { RowMap, Task } from "@/domain/tables/rows";
import { findNode, isInSubtree, listSubtrees, listTopmostRows } from "@/domain/tree/tree";
import { MS_PER_DAY } from "@/lib/time";

import { isOwnTaskId, isTaskOwner } from "./permissions";
import { findActiveTask, getTaskTree } from "./task-tree";

export const TRASH_RETENTION_DAYS = 30;

/** One deletion: the deleted task, and the number of subtasks deleted with it. */
export type TrashEntry = { task: Task; deletedAt: string; subtaskCount: number };

/** Deletes the user's own tasks among `taskIds`. The server cascades to their descendants. */
export function deleteTasks(context: ActionContext, taskIds: readonly string[]): RowChange[] {
  const ownIds = taskIds.filter((taskId) => isOwnTaskId(context, taskId));
  return listTopmostRows(getTaskTree(context.tables.tasks), ownIds).map((task) =>
    deleteRow("tasks", task.id),
  );
}

/**
 * Restores `taskId` and then the descendants deleted with it. The task moves to the top level if
 * its parent is no longer active.
 */
export function restoreTask(context: ActionContext, taskId: string): RowChange[] {
  const { tasks } = context.tables;
  const task = tasks.get(taskId);
  if (!task || !isTaskOwner(task, context.user.id) || findActiveTask(tasks, taskId)) {
    return [];
  }

  const isOrphan = task.parentId !== null && !findActiveTask(tasks, task.parentId);
  const position = isOrphan ? { parentId: null, sortOrder: task.sortOrder } : {};
  return [updateRow("tasks", taskId, { deletedAt: null, ...position })].concat(
    listCascadedDescendants(tasks, task).map(({ id }) =>
      updateRow("tasks", id, { deletedAt: null }),
    ),
  );
}

/** The parents, by task id, of the tasks that a restore moved to the top level. */
export type FormerParentIds = Readonly<Record<string, string>>;

/** Returns `formerParentIds` as it is once `taskId` is restored, without the obsolete entries. */
export function updateFormerParentIds(
  tasks: RowMap<Task>,
  formerParentIds: FormerParentIds,
  taskId: string,
): FormerParentIds {
  const parentId = tasks.get(taskId)?.parentId;
  const entries = Object.entries(
    parentId ? { ...formerParentIds, [taskId]: parentId } : formerParentIds,
  );
  return Object.fromEntries(
    entries.filter(
      ([id, formerId]) =>
        tasks.has(id) &&
        tasks.has(formerId) &&
        !(findActiveTask(tasks, id) && findActiveTask(tasks, formerId)),
    ),
  );
}

/**
 * Restores `taskId`, and returns each top-level task of `formerParentIds` to its parent once both
 * are active. The server cannot keep that link, because it clears a reference to a deleted row.
 */
export function restoreAndReattachTask(
  context: ActionContext,
  taskId: string,
  formerParentIds: FormerParentIds,
): RowChange[] {
  const restoreChanges = restoreTask(context, taskId);
  const restoredIds = new Set(restoreChanges.map(({ rowId }) => rowId));
  const tree = getTaskTree(applyChanges(context, restoreChanges).tasks);
  const reattachChanges = Object.entries(formerParentIds).flatMap(([id, parentId]) => {
    const node = findNode(tree, id);
    const parent = findNode(tree, parentId);
    const isAffected = restoredIds.has(id) || restoredIds.has(parentId);
    return isAffected && node?.depth === 0 && parent && !isInSubtree(tree, parent, node)
      ? updateRow("tasks", id, { parentId, sortOrder: node.row.sortOrder })
      : [];
  });
  return restoreChanges.concat(reattachChanges);
}

/** Returns the open tasks that deleting `taskIds` would take along from under a done task. */
export function listOpenSubtasksOfDoneTasks(
  tasks: RowMap<Task>,
  taskIds: readonly string[],
): Task[] {
  const selectedIds = new Set(taskIds);
  const doneIds = taskIds.filter((taskId) => tasks.get(taskId)?.status === "done");
  return listSubtrees(getTaskTree(tasks), doneIds).filter(
    (task) => task.status !== "done" && !selectedIds.has(task.id),
  );
}

const groupTrashedTasksByParent = weakMapMemoize((tasks: RowMap<Task>): Record<string, Task[]> => {
  const tree = getTaskTree(tasks);
  const trashedTasks = tasks.values().filter((task) => !findNode(tree, task.id));
  return groupBy(trashedTasks, (task) => task.parentId ?? "");
});

/**
 * Returns the descendants that the deletion of `root` covers, parents first. Their `deletedAt` is
 * null until the server's cascade has been pulled, and equals that of `root` afterwards.
 */
function listCascadedDescendants(tasks: RowMap<Task>, root: Task): Task[] {
  const childrenByParentId = groupTrashedTasksByParent(tasks);
  const descendants: Task[] = [];
  const stack = [root];
  for (let parent = stack.pop(); parent; parent = stack.pop()) {
    for (const child of childrenByParentId[parent.id] ?? []) {
      const isCovered = child.deletedAt === null || child.deletedAt === root.deletedAt;
      if (!isCovered || child === root) {
        continue;
      }
      descendants.push(child);
      stack.push(child);
    }
  }
  return descendants;
}

/** Returns the deletions that `userId` can restore, newest first. */
export const listTrashEntries = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): TrashEntry[] => {
    const entries: TrashEntry[] = [];
    tasks.values().forEach((task) => {
      const { deletedAt, parentId } = task;
      if (deletedAt === null || !isTaskOwner(task, userId)) {
        return;
      }
      if (parentId !== null && tasks.get(parentId)?.deletedAt === deletedAt) {
        return;
      }
      entries.push({ task, deletedAt, subtaskCount: listCascadedDescendants(tasks, task).length });
    });
    return orderBy(entries, ["deletedAt"], ["desc"]);
  },
);

/** Returns the days until a deletion stored at `storedAt` is purged, rounded up and at least 1. */
export function countDaysUntilPurge(storedAt: string, nowMs: number): number {
  const elapsedDays = Math.floor(Math.max(0, nowMs - Date.parse(storedAt)) / MS_PER_DAY);
  return Math.max(1, TRASH_RETENTION_DAYS - elapsedDays);
}
