import { orderBy, partition, sortBy, sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { listTaskComments } from "@/domain/comments/comments";
import { createRowSubset } from "@/domain/tables/row-index";
import type { RowMap, Task, TaskComment } from "@/domain/tables/rows";
import { isAssignedToOther, isTaskOwner } from "@/domain/tasks/permissions";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";
import { listAncestors } from "@/domain/tree/tree";
import type { CalendarDate } from "@/lib/time";

import { isDelegated } from "./actions";

/** Sorted by urgency for the task's owner. */
const ASSIGNMENT_STATUSES = ["declined", "assigned", "accepted", "done"] as const;

export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];
type AssignedTaskFilter = {
  assigneeIds: readonly (string | null)[];
  status: AssignmentStatus | null;
};

/** The server turns "open" into "assigned" for a task with an assignee. */
export function getAssignmentStatus(task: Task): AssignmentStatus {
  return task.status === "open" ? "assigned" : task.status;
}

const getAssignedSubset = createRowSubset<Task>((task) => task.assigneeId !== null);

/** Returns the tasks that `userId` assigned to others, by status. Done ones are newest first. */
export const listAssignedTasks = weakMapMemoize((tasks: RowMap<Task>, userId: string): Task[] => {
  const [doneTasks, openTasks] = partition(
    selectVisibleTasks(tasks, userId, getAssignedSubset(tasks).rows).filter(
      (task) => isAssignedToOther(task, userId) && isTaskOwner(task, userId),
    ),
    (task): boolean => task.status === "done",
  );
  return [
    ...sortBy(openTasks, [
      (task): number => ASSIGNMENT_STATUSES.indexOf(getAssignmentStatus(task)),
    ]),
    ...orderBy(doneTasks, ["completedAt"], ["desc"]),
  ];
});

/** Returns the open tasks that others assigned to `userId`: unanswered first, then by due date. */
export const listReceivedTasks = weakMapMemoize((tasks: RowMap<Task>, userId: string): Task[] => {
  const candidates = getAssignedSubset(tasks).rows.filter(
    (task) => task.assigneeId === userId && isDelegated(task),
  );
  return sortBy(selectVisibleTasks(tasks, userId, candidates), [
    (task): boolean => task.status === "accepted",
    (task): boolean => task.dueDate === null,
    "dueDate",
  ]);
});

export function filterAssignedTasks(
  tasks: readonly Task[],
  { assigneeIds, status }: AssignedTaskFilter,
): Task[] {
  return tasks.filter(
    (task) =>
      assigneeIds.includes(task.assigneeId) &&
      (status === null || getAssignmentStatus(task) === status),
  );
}

/**
 * Counts the open tasks that `userId` assigned to `assigneeId`, and sums the estimates of those that
 * are due by `lastDate`. The estimate of a task covers its subtasks.
 */
export function getWorkload(
  tasks: RowMap<Task>,
  userId: string,
  assigneeId: string | null,
  lastDate: CalendarDate,
): { taskCount: number; minutes: number } {
  const openTasks = listAssignedTasks(tasks, userId).filter(
    (task) => task.assigneeId === assigneeId && isDelegated(task),
  );
  const dueTasks = new Set(
    openTasks.filter(
      ({ dueDate, estimatedMinutes }) => estimatedMinutes && dueDate && dueDate <= lastDate,
    ),
  );
  const minutes = sumBy(Array.from(dueTasks), ({ id, estimatedMinutes }) =>
    listAncestors(getTaskTree(tasks), id).some((ancestor) => dueTasks.has(ancestor))
      ? 0
      : (estimatedMinutes ?? 0),
  );
  return { taskCount: openTasks.length, minutes };
}

/** Returns the comment that was sent with the decline, and so has its time. */
export function findDeclineReason(comments: RowMap<TaskComment>, task: Task): string | undefined {
  if (task.status !== "declined") {
    return undefined;
  }
  // A decline that release 1.0.0 stored has no `declinedAt`.
  const declinedAt = task.declinedAt ?? task.updatedAt;
  return listTaskComments(comments, task.id).findLast(
    (comment) => comment.authorId === task.assigneeId && comment.createdAt >= declinedAt,
  )?.body;
}
