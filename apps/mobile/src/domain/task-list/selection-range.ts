import { difference, minBy, union, without } from "es-toolkit";

/**
 * Returns `selectedIds` after the end of the selection has moved from `fromId` to `toId` in `rowIds`.
 * The rows between them are added, or removed if the end has moved back within a selected range.
 */
export function extendSelection(
  rowIds: string[],
  selectedIds: string[],
  fromId: string,
  toId: string,
): string[] {
  const rangeIds = getShortestRange(rowIds, fromId, toId);
  return difference(rangeIds, selectedIds).length === 0
    ? difference(selectedIds, without(rangeIds, toId))
    : union(selectedIds, rangeIds);
}

/** An id can occur several times in `rowIds`. If `fromId` does not occur, the range is `toId` alone. */
function getShortestRange(rowIds: string[], fromId: string, toId: string): string[] {
  const listIndexes = (rowId: string): number[] =>
    rowIds.flatMap((id, index) => (id === rowId ? index : []));
  const ranges = listIndexes(fromId).flatMap((fromIndex) =>
    listIndexes(toId).map((toIndex) =>
      rowIds.slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1),
    ),
  );
  return minBy(ranges, ({ length }) => length) ?? [toId];
}
