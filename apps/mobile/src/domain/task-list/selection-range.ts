import { difference, union, without } from "es-toolkit";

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
  const indexes = [fromId, toId].map((id) => rowIds.indexOf(id)).filter((index) => index >= 0);
  const rangeIds = rowIds.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  return difference(rangeIds, selectedIds).length === 0
    ? difference(selectedIds, without(rangeIds, toId))
    : union(selectedIds, rangeIds);
}
