import type { ActionContext } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";

/** Only the owner edits a task's fields, adds subtasks to it, moves it or deletes it. */
export function isTaskOwner(task: Task, userId: string): boolean {
  return task.ownerId === userId;
}

/** A declined task is hidden from its assignee and visible to its owner. */
export function isDeclinedByUser(task: Task, userId: string): boolean {
  return task.status === "declined" && task.ownerId !== userId;
}

/** Returns whether `userId` may change the `percentDone` and `status` of `task`. */
export function canReportProgress(task: Task, userId: string): boolean {
  return isTaskOwner(task, userId) || (task.assigneeId === userId && task.status !== "declined");
}

export function isAssignedToOther(task: Task, userId: string): boolean {
  return task.assigneeId !== null && task.assigneeId !== userId;
}

export function isOwnTaskId({ tables, user }: ActionContext, taskId: string): boolean {
  return tables.tasks.get(taskId)?.ownerId === user.id;
}

/** Someday is the owner's own planning, and has no effect on an assignee. */
export function isSomedayFor(task: Task, userId: string): boolean {
  return task.isSomeday && isTaskOwner(task, userId);
}
