import type { RefObject } from "react";
import type { FlatList } from "react-native";

/** Native cells report a new position through `onLayout` by themselves, so they need nothing. */
export function useCellRemeasure(
  _listRef: RefObject<FlatList | null>,
  _layoutKey?: unknown,
): (() => void) | undefined {
  return undefined;
}
