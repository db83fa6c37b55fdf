import { useDeferredValue } from "react";

/**
 * Returns `rows`, but only the first `visibleRowCount` in the render in which `contentKey` changes.
 * A list would otherwise replace all of its mounted rows, in view or not, before that frame.
 */
export function useDeferredRows<Row>(
  rows: Row[],
  visibleRowCount: number,
  contentKey: string,
): Row[] {
  return useDeferredValue(contentKey) === contentKey ? rows : rows.slice(0, visibleRowCount);
}
