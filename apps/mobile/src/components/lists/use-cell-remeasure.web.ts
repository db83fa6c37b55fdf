import { type RefObject, useEffect } from "react";
import type { FlatList } from "react-native";

const MARGIN_STEP = 1 / 32;
const MARGIN_RANGE = 1 / 4;

const reportedOffsets = new WeakMap<Element, number>();

/**
 * Makes the cells of a list that have moved report their position when `layoutKey` changes. Returns
 * the list's `onContentSizeChange`, which does the same.
 *
 * A list stores cell positions from `onLayout`, which a browser fires only for a new size. With
 * stale positions, a drag drops on the wrong row, and a list that cannot find the last row of its
 * window mounts every row.
 */
export function useCellRemeasure(
  listRef: RefObject<FlatList | null>,
  layoutKey?: unknown,
): () => void {
  useEffect(() => {
    // The timeout lets the change itself be painted first.
    const timeoutId = setTimeout(() => resizeMovedCells(listRef.current));
    return () => clearTimeout(timeoutId);
  }, [listRef, layoutKey]);

  return () => resizeMovedCells(listRef.current);
}

/** Changes each moved cell's margin by less than a pixel, which resizes it invisibly. */
function resizeMovedCells(list: FlatList | null): void {
  const scroller: HTMLElement | undefined = list?.getScrollableNode();
  const cells = Array.from(scroller?.querySelectorAll<HTMLElement>(":scope > * > *") ?? []);
  const movedCells = cells.filter((cell) => reportedOffsets.get(cell) !== cell.offsetTop);
  // All offsets are read first, because a read after each write would force a layout.
  movedCells.forEach((cell) => reportedOffsets.set(cell, cell.offsetTop));
  for (const { style } of movedCells) {
    style.marginRight = `${(parseFloat(style.marginRight || "0") + MARGIN_STEP) % MARGIN_RANGE}px`;
  }
}
