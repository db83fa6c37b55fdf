import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  applyOpacity,
  radius,
  resolveColor,
  spacing,
  type ThemeColor,
  TINT_OPACITY,
  useTheme,
} from "@/theme";

import { Text } from "./Text";

type BadgeProps = { label: string; color?: ThemeColor };

export function Badge({ label, color = "primary" }: BadgeProps): ReactElement {
  // `warning` has a contrast below 4.5:1 on its own tint.
  const textColor = color === "warning" ? "amber" : color;
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(resolveColor(colors, textColor), TINT_OPACITY);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" weight="semibold" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: spacing.xl,
    justifyContent: "center",
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.full,
  },
});
