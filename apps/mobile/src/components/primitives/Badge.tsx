import type { ReactElement } from "react";
import { View } from "react-native";

import {
  applyOpacity,
  createCachedStyle,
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
  return (
    <View style={getBadgeStyle(resolveColor(colors, textColor))}>
      <Text variant="caption" weight="semibold" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const getBadgeStyle = createCachedStyle((color: string) => ({
  minHeight: spacing.xl,
  justifyContent: "center",
  paddingHorizontal: spacing.sm + spacing.xxs,
  borderRadius: radius.full,
  backgroundColor: applyOpacity(color, TINT_OPACITY),
}));
