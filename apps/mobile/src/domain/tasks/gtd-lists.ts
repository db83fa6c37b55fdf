import { weakMapMemoize } from "reselect";

import { type Contact, type Context, findActiveRow, type RowMap, type Task } from "@/domain/rows";
import { listChildren } from "@/domain/tree";
import type { CalendarDate } from "@/lib/time";

import { isAssignedToOther, isDeclinedByUser, isTaskOwner } from "./permissions";
import { getSubtaskCounts, getTaskTree, listActiveTasks } from "./task-tree";

export const GTD_LISTS = ["inbox", "nextActions", "waiting", "someday"] as const;
export type GtdList = (typeof GTD_LISTS)[number];

/** Returns whether `task` itself is set aside on `date`, indefinitely or until a later date. */
export function isDeferred(task: Task, date: CalendarDate): boolean {
  return task.isSomeday || (task.deferUntilDate !== null && task.deferUntilDate > date);
}

/**
 * Returns the open tasks that `userId` can work on at `date`, in manual order: not assigned to
 * others, and not deferred by themselves or through an open ancestor.
 */
export const listAvailableTasks = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string, date: CalendarDate): readonly Task[] => {
    const availableTasks: Task[] = [];
    let deferredUntilIndex = -1;
    getTaskTree(tasks).nodes.forEach(({ row: task, index, descendantCount }) => {
      if (task.status === "done" || index <= deferredUntilIndex) {
        return;
      }
      if (isDeferred(task, date)) {
        deferredUntilIndex = index + descendantCount;
      } else if (!isAssignedToOther(task, userId) && !isDeclinedByUser(task, userId)) {
        availableTasks.push(task);
      }
    });
    return availableTasks;
  },
);

/** Returns the open tasks of `list`, in manual order. */
export const listGtdTasks = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    contexts: RowMap<Context>,
    contacts: RowMap<Contact>,
    userId: string,
    today: CalendarDate,
    list: GtdList,
  ): readonly Task[] => {
    const tree = getTaskTree(tasks);
    switch (list) {
      case "inbox":
        return listChildren(tree, null).filter(
          (task) => task.status !== "done" && isUnprocessed(task, contexts),
        );
      case "nextActions":
        return listAvailableTasks(tasks, userId, today).filter((task) => {
          const { doneCount, totalCount } = getSubtaskCounts(tree, task.id);
          return doneCount === totalCount && !isWaiting(task, contacts, userId);
        });
      case "waiting":
        return tree.rows.filter(
          (task) => task.status !== "done" && isWaiting(task, contacts, userId),
        );
      case "someday":
        return listActiveTasks(tasks, userId).filter(
          (task) => task.status !== "done" && task.isSomeday,
        );
    }
  },
);

/** Someday counts as a date, so that deciding on it takes a task out of the inbox. */
function isUnprocessed(task: Task, contexts: RowMap<Context>): boolean {
  const hasDate = task.dueDate || task.scheduledStart || task.deferUntilDate || task.isSomeday;
  return !hasDate && !task.assigneeId && !findActiveRow(contexts, task.contextId);
}

function isWaiting(task: Task, contacts: RowMap<Contact>, userId: string): boolean {
  const isOwedByContact =
    task.contactRole === "by_them" && findActiveRow(contacts, task.contactId) !== undefined;
  return isTaskOwner(task, userId) && (isOwedByContact || isAssignedToOther(task, userId));
}
