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
  ) {
    super(`The changes would raise openTaskCount ${openTaskCount} past limit ${limit}`);
  }
}

/** The open-task counts before and after some changes. */
export type LimitCounts = { before: number; after: number; limit: number };

/** Throws if the count rises past the limit. Lowering it is always allowed. */
export function checkOpenTaskLimit(counts: LimitCounts | null): void {
  if (counts && counts.after > Math.max(counts.before, counts.limit)) {
    throw new OpenTaskLimitError(counts.before, counts.limit);
  }
}

/** Returns whether `checkOpenTaskLimit` would reject the inverse of the counted changes. */
export function isUndoBlocked(counts: LimitCounts | null): boolean {
  return counts !== null && counts.before > Math.max(counts.after, counts.limit);
}

/**
 * Returns null if no limit applies to `changes`. `rejectedCount` is the number of open tasks in
 * `context` that the server does not count.
 */
export function getLimitCounts(
  context: ActionContext,
  changes: RowChange[],
  rejectedCount: number,
): LimitCounts | null {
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
