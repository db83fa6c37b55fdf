import type { ViewStyle } from "react-native";

export type CellRemeasure = {
  /** Belongs in the list's `contentContainerStyle`. */
  contentStyle?: ViewStyle;
  onContentSizeChange?: (width: number, height: number) => void;
};

/** Native cells report a new position through `onLayout` by themselves, so they need nothing. */
export function useCellRemeasure(_layoutKey?: unknown): CellRemeasure {
  return {};
}
