import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useShortcut } from "@/lib/keyboard/use-shortcut";
import { radius, shadows, sizes, spacing } from "@/theme";

import type { LabeledAction } from "./Button";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { registerFloatingButton } from "./overlay-layout";

type FloatingButtonProps = LabeledAction & { icon?: IconName };

export function FloatingButton({
  icon = "add",
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  useFocusEffect(registerFloatingButton);
  useShortcut("newItem", onPress);
  return (
    <IconButton
      variant="filled"
      icon={icon}
      label={label}
      size={sizes.floatingButton / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.screen,
    bottom: spacing.screen,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
    outlineOffset: spacing.xxs,
  },
});
