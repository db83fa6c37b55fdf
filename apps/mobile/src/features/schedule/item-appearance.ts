import { StyleSheet, type TextStyle } from "react-native";

export type ItemAppearance = {
  /** Opaque, so that grid lines do not show through a tint. */
  fillColor: string;
  textColor: string;
  /** The color of the item's context or calendar at full strength, for a dot or a line. */
  accentColor: string;
  /** Draws a line in `accentColor` at the left edge. */
  edgeStyle?: "solid" | "dotted";
  /** Set for an outside event. */
  calendarName: string | undefined;
  isDone: boolean;
  isRejected: boolean;
  isOutlined: boolean;
};

export const EDGE_WIDTH = 3;

export function getTitleStyle({ isDone }: ItemAppearance): TextStyle | undefined {
  return isDone ? styles.struck : undefined;
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});
