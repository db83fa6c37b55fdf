import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { type RowPosition, planMove, type TreePosition } from "@/domain/tree/sort-order";

import { isOwnTaskId } from "./permissions";
import { getTaskTree } from "./task-tree";

/** Moves the user's own tasks among `taskIds`, each with its subtree, to `position`. */
export function moveTasks(
  context: ActionContext,
  taskIds: readonly string[],
  position: TreePosition,
): RowChange[] {
  const ownIds = taskIds.filter((taskId) => isOwnTaskId(context, taskId));
  return updatePositions(context, planMove(getTaskTree(context.tables.tasks), ownIds, position));
}

/** Writes `rowPositions`, except for the siblings that others own and the user cannot reorder. */
export function updatePositions(context: ActionContext, rowPositions: RowPosition[]): RowChange[] {
  return rowPositions
    .filter(({ rowId }) => isOwnTaskId(context, rowId))
    .map(({ rowId, ...fields }) => updateRow("tasks", rowId, fields));
}
