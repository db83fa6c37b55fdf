import { useState } from "react";

import type { CellRemeasure } from "./use-cell-remeasure";

const STEP_COUNT = 8;
const STEP_WIDTH = 1 / 32;

/**
 * Makes every cell of a list report its position again when the list's content height or `layoutKey`
 * changes.
 *
 * A list stores cell positions from `onLayout`, which a browser fires only for a new size. With
 * stale positions, a drag drops on the wrong row, and a list that cannot find the last row of its
 * window mounts every row. A padding change below one pixel resizes the cells without being visible.
 */
export function useCellRemeasure(layoutKey?: unknown): CellRemeasure {
  const [contentHeight, setContentHeight] = useState(0);
  const [measured, setMeasured] = useState({ layoutKey, contentHeight, step: 0 });
  if (measured.layoutKey !== layoutKey || measured.contentHeight !== contentHeight) {
    setMeasured({ layoutKey, contentHeight, step: (measured.step + 1) % STEP_COUNT });
  }
  return {
    contentStyle: { paddingRight: measured.step * STEP_WIDTH },
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
