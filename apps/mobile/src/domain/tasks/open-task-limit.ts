import { weakMapMemoize } from "reselect";

import { applyChanges } from "@/domain/changes/apply-changes";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import type { RowMap, Task } from "@/domain/tables/rows";

import { isTaskOwner } from "./permissions";
import { listOpenNodes } from "./task-tree";

export class OpenTaskLimitError extends Error {
  constructor(
    readonly openTaskCount: number,
    readonly limit: number,
    /** True if the rejected changes create a task, false if they reopen or restore one. */
    readonly isCreate: boolean,
  ) {
    super(`The changes would raise openTaskCount ${openTaskCount} past limit ${limit}`);
  }
}

/**
 * Throws if `changes` raise the open-task count past the limit. Lowering it is always allowed.
 * `rejectedCount` is the number of open tasks in `context` that the server does not count.
 */
export function checkOpenTaskLimit(
  context: ActionContext,
  changes: RowChange[],
  rejectedCount: number,
): void {
  const counts = getLimitCounts(context, changes, rejectedCount);
  if (counts && counts.after > Math.max(counts.before, counts.limit)) {
    const isCreate = changes.some(({ table, kind }) => table === "tasks" && kind === "create");
    throw new OpenTaskLimitError(counts.before, counts.limit, isCreate);
  }
}

/** Returns whether `checkOpenTaskLimit` would reject the inverse of `changes`. */
export function isUndoBlocked(
  context: ActionContext,
  changes: RowChange[],
  rejectedCount: number,
): boolean {
  const counts = getLimitCounts(context, changes, rejectedCount);
  return counts !== null && counts.before > Math.max(counts.after, counts.limit);
}

/** Returns the open-task counts before and after `changes`, or null if no limit applies to them. */
function getLimitCounts(
  context: ActionContext,
  changes: RowChange[],
  rejectedCount: number,
): { before: number; after: number; limit: number } | null {
  const { id: userId, openTaskLimit: limit } = context.user;
  const taskChanges = changes.filter((change) => change.table === "tasks");
  if (limit === null || taskChanges.length === 0) {
    return null;
  }
  return {
    before: countOpenTasks(context.tables.tasks, userId) - rejectedCount,
    after: countOpenTasks(applyChanges(context, taskChanges).tasks, userId) - rejectedCount,
    limit,
  };
}

/** Counts the tasks that count toward the open-task limit, which excludes those owned by others. */
export const countOpenTasks = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): number =>
    listOpenNodes(tasks).filter(({ row }) => isTaskOwner(row, userId)).length,
);
