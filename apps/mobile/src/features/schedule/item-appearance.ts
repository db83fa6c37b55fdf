import { StyleSheet, type TextStyle } from "react-native";

import { createCachedStyle } from "@/theme";

export type ItemAppearance = {
  /** Opaque, so that grid lines do not show through a tint. */
  fillColor: string;
  textColor: string;
  isDone: boolean;
  isRejected: boolean;
};

export const getFillStyle = createCachedStyle((backgroundColor: string) => ({ backgroundColor }));

export function getTitleStyle({ isDone }: ItemAppearance): TextStyle | undefined {
  return isDone ? styles.struck : undefined;
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});
