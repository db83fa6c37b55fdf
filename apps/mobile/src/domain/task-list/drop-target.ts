import { clamp } from "es-toolkit";

import type { TreePosition } from "@/domain/tree/sort-order";

import type { TaskListRow } from "./list-rows";

export type DropTarget = { depth: number; position: TreePosition };

export const MOVE_STEPS = ["up", "down", "indent", "outdent"] as const;
export type MoveStep = (typeof MOVE_STEPS)[number];

/** Returns `rows` without the descendants of the row at `index`. */
export function collapseRow(rows: TaskListRow[], index: number): TaskListRow[] {
  const row = rows[index];
  if (row?.childState !== "expanded") {
    return rows;
  }
  const endIndex = rows.findIndex(
    ({ depth }, laterIndex) => laterIndex > index && depth <= row.depth,
  );
  return rows
    .slice(0, index)
    .concat({ ...row, childState: "collapsed" }, endIndex === -1 ? [] : rows.slice(endIndex));
}

/**
 * Returns the drop target of a row inserted into `otherRows` at `index`. Its depth is the nearest
 * to `requestedDepth` that changes no other row's parent.
 */
export function resolveDropTarget(
  otherRows: readonly TaskListRow[],
  index: number,
  requestedDepth: number,
): DropTarget {
  const previous = otherRows[index - 1];
  const next = otherRows[index];
  // A task that another user owns cannot be a parent.
  const depth = previous?.isOwn ? clamp(requestedDepth, next?.depth ?? 0, previous.depth + 1) : 0;
  const parent = otherRows.slice(0, index).findLast((row) => row.depth === depth - 1);
  const following = otherRows.slice(index).find((row) => row.depth <= depth);
  const beforeId = following?.depth === depth ? following.taskId : null;
  return { depth, position: { parentId: parent?.taskId ?? null, beforeId } };
}

/** Returns the position one `step` away from `taskId` among `rows`; null if there is none. */
export function resolveMoveStep(
  rows: TaskListRow[],
  taskId: string,
  step: MoveStep,
): TreePosition | null {
  const index = rows.findIndex((row) => row.taskId === taskId);
  const depth = rows[index]?.depth;
  if (depth === undefined) {
    return null;
  }

  const earlierRows = rows.slice(0, index).filter((row) => row.depth <= depth);
  const laterRows = rows.slice(index + 1).filter((row) => row.depth <= depth);
  const findAncestorId = (ancestorDepth: number): string | null =>
    earlierRows.findLast((row) => row.depth === ancestorDepth)?.taskId ?? null;
  const previous = earlierRows.at(-1);
  const previousSibling = previous?.depth === depth ? previous : undefined;
  const parentId = findAncestorId(depth - 1);

  // A `beforeId` that is not a child of `parentId` means the last position.
  switch (step) {
    case "up":
      return previousSibling ? { parentId, beforeId: previousSibling.taskId } : null;
    case "down":
      return laterRows[0]?.depth === depth ? { parentId, beforeId: laterRows[1]?.taskId } : null;
    case "indent":
      return previousSibling?.isOwn ? { parentId: previousSibling.taskId } : null;
    case "outdent": {
      const beforeId = laterRows.find((row) => row.depth < depth)?.taskId;
      return depth > 0 ? { parentId: findAncestorId(depth - 2), beforeId } : null;
    }
  }
}
