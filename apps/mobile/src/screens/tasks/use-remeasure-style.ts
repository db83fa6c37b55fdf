import type { ViewStyle } from "react-native";

/** Native cells report a new position through `onLayout` by themselves, so they need no style. */
export function useRemeasureStyle(_rows: readonly unknown[]): ViewStyle | undefined {
  return undefined;
}
