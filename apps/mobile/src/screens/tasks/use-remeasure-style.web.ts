import { useState } from "react";
import type { ViewStyle } from "react-native";

const STEP_COUNT = 8;
const STEP_WIDTH = 1 / 32;

/**
 * Returns a content style that makes every cell report its position again when `rows` change.
 *
 * The reorderable list stores cell positions from `onLayout`, which a browser fires only for a new
 * size. A padding change below one pixel resizes the cells without being visible.
 */
export function useRemeasureStyle(rows: readonly unknown[]): ViewStyle | undefined {
  const [measured, setMeasured] = useState({ rows, step: 0 });
  if (measured.rows !== rows) setMeasured({ rows, step: (measured.step + 1) % STEP_COUNT });
  return { paddingRight: measured.step * STEP_WIDTH };
}
