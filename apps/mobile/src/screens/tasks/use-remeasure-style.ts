import type { ViewStyle } from "react-native";

import type { TaskListRow } from "@/domain/tasks/list-rows";

/** Native cells report a new position through `onLayout` by themselves, so they need no style. */
export function useRemeasureStyle(
  _rows: TaskListRow[],
  _isDragging: boolean,
): ViewStyle | undefined {
  return undefined;
}
