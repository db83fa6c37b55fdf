import { weakMapMemoize } from "reselect";

import {
  type Contact,
  type Context,
  findActiveRow,
  type RowMap,
  type Task,
} from "@/domain/tables/rows";
import { isInSubtree } from "@/domain/tree/tree";
import { collectAncestors } from "@/domain/tree/tree-ancestors";
import type { CalendarDate } from "@/lib/time";

import { isAssignedToOther, isSomedayFor, isTaskOwner } from "./permissions";
import { getTaskTree, type TaskNode } from "./task-tree";
import { listVisibleOpenNodes } from "./visible-tasks";

export const GTD_LISTS = ["inbox", "nextActions", "waiting", "someday"] as const;
export type GtdList = (typeof GTD_LISTS)[number];

/** Returns whether `task` itself is deferred on `date`, by `isSomeday` or `deferUntilDate`. */
function isDeferred(task: Task, date: CalendarDate): boolean {
  return task.isSomeday || (task.deferUntilDate !== null && task.deferUntilDate > date);
}

/** Returns whether `task` has a date of its own before the deferral of `ancestor` ends. */
function hasDateDuringDeferral(task: Task, { isSomeday, deferUntilDate }: Task): boolean {
  return [task.dueDate, task.scheduledStart].some(
    (date) => date !== null && (isSomeday || deferUntilDate === null || date < deferUntilDate),
  );
}

/**
 * Returns the open tasks that `userId` can work on at `date`, in manual order: not assigned to
 * others, and not deferred by themselves or, unless they have an earlier date, through an open
 * ancestor. The done tasks of `retainedIds` are listed as if they were open.
 */
export const listAvailableTasks = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    userId: string,
    date: CalendarDate,
    retainedIds?: ReadonlySet<string>,
  ): readonly Task[] => {
    const tree = getTaskTree(tasks);
    const availableTasks: Task[] = [];
    let deferredNode: TaskNode | undefined;
    listVisibleOpenNodes(tasks, userId, retainedIds).forEach((node) => {
      const { row: task } = node;
      if (deferredNode && !isInSubtree(tree, node, deferredNode)) {
        deferredNode = undefined;
      }
      if (deferredNode && !hasDateDuringDeferral(task, deferredNode.row)) {
        return;
      }
      if (isDeferred(task, date) && isTaskOwner(task, userId)) {
        deferredNode ??= task.status === "done" ? undefined : node;
      } else if (!isAssignedToOther(task, userId)) {
        availableTasks.push(task);
      }
    });
    return availableTasks;
  },
);

/** Returns the open tasks of `list` in manual order, counting those of `retainedIds` as open. */
export const listGtdTasks = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    contexts: RowMap<Context>,
    contacts: RowMap<Contact>,
    userId: string,
    today: CalendarDate,
    list: GtdList,
    retainedIds?: ReadonlySet<string>,
  ): readonly Task[] => {
    const openNodes = listVisibleOpenNodes(tasks, userId, retainedIds);
    const listOpenTasks = (isListed: (node: TaskNode) => boolean): Task[] =>
      openNodes.filter(isListed).map((node) => node.row);
    switch (list) {
      case "inbox":
        return listOpenTasks(
          ({ row, depth }) =>
            depth === 0 && isUnprocessed(row, contexts) && !isWaiting(row, contacts, userId),
        );
      case "nextActions": {
        const tasksWithOpenSubtask = collectAncestors(getTaskTree(tasks), openNodes);
        return listAvailableTasks(tasks, userId, today, retainedIds).filter(
          (task) => !tasksWithOpenSubtask.has(task) && !isWaiting(task, contacts, userId),
        );
      }
      case "waiting":
        return listOpenTasks(({ row }) => isWaiting(row, contacts, userId));
      case "someday":
        return listOpenTasks(({ row }) => isSomedayFor(row, userId));
    }
  },
);

/** `isSomeday` counts as a date, so setting it removes a task from the inbox. */
function isUnprocessed(task: Task, contexts: RowMap<Context>): boolean {
  const hasDate = task.dueDate || task.scheduledStart || task.deferUntilDate || task.isSomeday;
  return !hasDate && !task.assigneeId && !findActiveRow(contexts, task.contextId);
}

export function isWaiting(task: Task, contacts: RowMap<Contact>, userId: string): boolean {
  const isDelegatedToContact =
    task.contactRole === "by_them" && findActiveRow(contacts, task.contactId) !== undefined;
  return isTaskOwner(task, userId) && (isDelegatedToContact || isAssignedToOther(task, userId));
}
