import { orderBy, partition, sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { listTaskComments } from "@/domain/comments/comments";
import { createRowSubset } from "@/domain/tables/row-index";
import type { RowMap, Task, TaskComment } from "@/domain/tables/rows";
import { isAssignedToOther, isTaskOwner } from "@/domain/tasks/permissions";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";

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

/** A declined task has no active assignee, so it is excluded. */
export function countOpenAssignments(tasks: readonly Task[], assigneeId: string | null): number {
  return tasks.filter(
    (task) =>
      task.assigneeId === assigneeId && task.status !== "done" && task.status !== "declined",
  ).length;
}

/** The decline reason is the assignee's last comment, because declining revokes access. */
export function findDeclineReason(comments: RowMap<TaskComment>, task: Task): string | undefined {
  if (task.status !== "declined") {
    return undefined;
  }
  return listTaskComments(comments, task.id).findLast(
    (comment) => comment.authorId === task.assigneeId,
  )?.body;
}
