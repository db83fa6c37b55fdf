import {
  findNode,
  isInSubtree,
  listChildren,
  listTopmostRows,
  type Tree,
  type TreeRow,
} from "./tree";

/** Allows 20 insertions at one position before the siblings are renumbered. */
export const SORT_ORDER_GAP = 2 ** 20;

/** A position among the children of `parentId`: before `beforeId`, or last if that is unset. */
export type TreePosition = { parentId: string | null; beforeId?: string | null };

export type RowPosition = { rowId: string; parentId: string | null; sortOrder: number };

/**
 * Returns the values that put `rowIds`, existing or new, at `position` in the given order. The
 * result includes the other siblings only if there is no gap left between their sort orders.
 */
export function assignSortOrders(
  tree: Tree<TreeRow>,
  rowIds: readonly string[],
  { parentId, beforeId }: TreePosition,
): RowPosition[] {
  const insertedIds = new Set(rowIds);
  const siblings = listChildren(tree, parentId).filter((row) => !insertedIds.has(row.id));
  const beforeIndex = siblings.findIndex((row) => row.id === beforeId);
  const insertionIndex = beforeIndex === -1 ? siblings.length : beforeIndex;

  const previous = siblings[insertionIndex - 1];
  const next = siblings[insertionIndex];
  const fullSpan = (rowIds.length + 1) * SORT_ORDER_GAP;
  const lowerBound = previous?.sortOrder ?? (next ? next.sortOrder - fullSpan : 0);
  const upperBound = next?.sortOrder ?? lowerBound + fullSpan;
  const step = Math.floor((upperBound - lowerBound) / (rowIds.length + 1));
  if (step >= 1 && [lowerBound, upperBound, upperBound - lowerBound].every(Number.isSafeInteger)) {
    return distributeSortOrders(rowIds, parentId, lowerBound, step);
  }

  const siblingIds = siblings.map((row) => row.id);
  const orderedIds = siblingIds
    .slice(0, insertionIndex)
    .concat(rowIds, siblingIds.slice(insertionIndex));
  return distributeSortOrders(orderedIds, parentId, 0, SORT_ORDER_GAP);
}

function distributeSortOrders(
  rowIds: readonly string[],
  parentId: string | null,
  lowerBound: number,
  step: number,
): RowPosition[] {
  return rowIds.map((rowId, index) => ({
    rowId,
    parentId,
    sortOrder: lowerBound + (index + 1) * step,
  }));
}

/**
 * Returns the positions that move the subtrees of `rowIds` to `position`; none if its parent is
 * not in `tree` or is inside one of those subtrees.
 */
export function planMove(
  tree: Tree<TreeRow>,
  rowIds: readonly string[],
  position: TreePosition,
): RowPosition[] {
  const movedIds = listTopmostRows(tree, rowIds).map((row) => row.id);
  const parent = findNode(tree, position.parentId);
  const isParentValid = parent
    ? !movedIds.some((movedId) => isInSubtree(tree, parent, findNode(tree, movedId)))
    : position.parentId === null;
  return isParentValid && movedIds.length > 0 ? assignSortOrders(tree, movedIds, position) : [];
}
