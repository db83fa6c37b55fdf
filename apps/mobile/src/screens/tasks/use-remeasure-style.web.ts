import { useState } from "react";
import type { ViewStyle } from "react-native";

import type { TaskListRow } from "@/domain/tasks/list-rows";

const STEP_COUNT = 8;
const STEP_WIDTH = 1 / 32;

/**
 * Returns a content style that makes every cell report its position again when the order of `rows`
 * changes or a drag starts.
 *
 * The reorderable list stores cell positions from `onLayout`, which a browser fires only for a new
 * size. A padding change below one pixel resizes the cells without being visible.
 */
export function useRemeasureStyle(rows: TaskListRow[], isDragging: boolean): ViewStyle | undefined {
  const layoutKey = `${isDragging} ${rows.map((row) => row.taskId).join()}`;
  const [measured, setMeasured] = useState({ layoutKey, step: 0 });
  if (measured.layoutKey !== layoutKey) {
    setMeasured({ layoutKey, step: (measured.step + 1) % STEP_COUNT });
  }
  return { paddingRight: measured.step * STEP_WIDTH };
}
