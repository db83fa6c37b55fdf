import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { registerFloatingButton } from "@/components/overlays/overlay-layout";
import type { IconName } from "@/components/primitives/Icon";
import { useShortcut } from "@/platform/browser/use-shortcut";
import { createThemedStyles, radius, shadows, sizes, spacing } from "@/theme";

type FloatingButtonProps = LabeledAction & { icon?: IconName };

export function FloatingButton({
  icon = "add",
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  useFocusEffect(registerFloatingButton);
  useShortcut("newItem", onPress);
  return (
    <View style={styles.container}>
      <IconButton
        variant="filled"
        icon={icon}
        label={label}
        size={sizes.floatingButton / 2}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Opaque, so that the rows underneath do not show through the pressed button.
  container: {
    position: "absolute",
    right: spacing.screen,
    bottom: spacing.screen,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radius.sheet,
    outlineOffset: spacing.xxs,
  },
}));
