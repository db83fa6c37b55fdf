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
  const { id: userId, openTaskLimit } = context.user;
  const taskChanges = changes.filter((change) => change.table === "tasks");
  if (openTaskLimit === null || taskChanges.length === 0) {
    return;
  }
  const countBefore = countOpenTasks(context.tables.tasks, userId) - rejectedCount;
  const countAfter =
    countOpenTasks(applyChanges(context, taskChanges).tasks, userId) - rejectedCount;
  if (countAfter > Math.max(countBefore, openTaskLimit)) {
    const isCreate = taskChanges.some((change) => change.kind === "create");
    throw new OpenTaskLimitError(countBefore, openTaskLimit, isCreate);
  }
}

/** Counts the tasks that count toward the open-task limit, which excludes those owned by others. */
export const countOpenTasks = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): number =>
    listOpenNodes(tasks).filter(({ row }) => isTaskOwner(row, userId)).length,
);
