import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { addComment } from "@/domain/comments/comments";
import type { RowMap, Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { reopenTasks } from "@/domain/tasks/progress";
import { findActiveTask, getTaskTree } from "@/domain/tasks/task-tree";
import { findTeammate } from "@/domain/team/teammates";
import { listDescendants, listSubtree } from "@/domain/tree/tree";

export type SubtaskOptions = {
  includeSubtasks: boolean;
  /** Also takes the subtasks that another teammate has. */
  includeDelegated?: boolean;
};

/** False for a repeating task: completing it changes its dates, which an assignee may not edit. */
function isAssignable(task: Task): boolean {
  return task.status !== "done" && task.recurrenceRule === null;
}

export function canAccept(task: Task, userId: string): boolean {
  return task.assigneeId === userId && task.status === "assigned";
}

/** Returns whether a teammate has `task` and has neither completed nor declined it. */
export function isDelegated(task: Task): boolean {
  return task.assigneeId !== null && task.status !== "done" && task.status !== "declined";
}

/** An assignee can decline a task after accepting it. */
export function canDecline(task: Task, userId: string): boolean {
  return task.assigneeId === userId && (task.status === "assigned" || task.status === "accepted");
}

export function needsAssignment(task: Task, assigneeId: string): boolean {
  return isAssignable(task) && (task.assigneeId !== assigneeId || task.status === "declined");
}

/**
 * Returns the open subtasks of `task` that can be assigned to `assigneeId`. If `assigneeId` is
 * null, returns those with the same assignee as `task`.
 */
export function listSubtasksToAssign(
  tasks: RowMap<Task>,
  task: Task,
  assigneeId: string | null,
): Task[] {
  return listDescendants(getTaskTree(tasks), task.id).filter((subtask) =>
    assigneeId === null
      ? subtask.status !== "done" && subtask.assigneeId === task.assigneeId
      : needsAssignment(subtask, assigneeId),
  );
}

/** Assigns or reassigns the user's own task, including to the teammate who declined it. */
export function assignTask(
  { tables, user }: ActionContext,
  taskId: string,
  assigneeId: string,
  { includeSubtasks, includeDelegated = false }: SubtaskOptions,
): RowChange[] {
  const task = findActiveTask(tables.tasks, taskId);
  if (!task || !isTaskOwner(task, user.id) || !needsAssignment(task, assigneeId)) {
    return [];
  }
  if (!findTeammate(tables.teamMembers, user.id, assigneeId)) {
    return [];
  }

  const subtasks = includeSubtasks ? listSubtasksToAssign(tables.tasks, task, assigneeId) : [];
  const takenSubtasks = subtasks.filter((subtask) => includeDelegated || !isDelegated(subtask));
  return [task, ...takenSubtasks].map(({ id }) =>
    updateRow("tasks", id, { assigneeId, status: "assigned" }),
  );
}

export function unassignTask(
  { tables, user }: ActionContext,
  taskId: string,
  { includeSubtasks }: SubtaskOptions,
): RowChange[] {
  const task = findActiveTask(tables.tasks, taskId);
  if (!task || !isTaskOwner(task, user.id) || task.assigneeId === null) {
    return [];
  }

  const subtasks = includeSubtasks ? listSubtasksToAssign(tables.tasks, task, null) : [];
  return [task, ...subtasks].map(({ id, status }) =>
    updateRow(
      "tasks",
      id,
      status === "done" ? { assigneeId: null } : { assigneeId: null, status: "open" },
    ),
  );
}

/** Accepts a task and its subtasks. The parent's change is first, so the owner gets one message. */
export function acceptTask({ tables, user }: ActionContext, taskId: string): RowChange[] {
  return listSubtree(getTaskTree(tables.tasks), taskId)
    .filter((task) => canAccept(task, user.id))
    .map(({ id }) => updateRow("tasks", id, { status: "accepted" }));
}

/** Declines a task and its subtasks. The comment is first, because declining revokes access. */
export function declineTask(context: ActionContext, taskId: string, comment = ""): RowChange[] {
  const statusChanges = listSubtree(getTaskTree(context.tables.tasks), taskId)
    .filter((task) => canDecline(task, context.user.id))
    .map(({ id }) => updateRow("tasks", id, { status: "declined" }));
  return statusChanges.length > 0
    ? [...addComment(context, taskId, comment), ...statusChanges]
    : [];
}

/** Reopens a completed assignment, with a `comment` that says what to change. */
export function requestChanges(
  context: ActionContext,
  taskId: string,
  comment: string,
): RowChange[] {
  return [...reopenTasks(context, [taskId]), ...addComment(context, taskId, comment)];
}
