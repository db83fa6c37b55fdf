import { StyleSheet, type TextStyle } from "react-native";

export type ItemAppearance = {
  /** Opaque, so that grid lines do not show through a tint. */
  fillColor: string;
  textColor: string;
  isDone: boolean;
  isRejected: boolean;
  isOutlined: boolean;
};

export function getTitleStyle({ isDone }: ItemAppearance): TextStyle | undefined {
  return isDone ? styles.struck : undefined;
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});
