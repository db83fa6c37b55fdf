import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { fontWeights, resolveColor, type ThemeColor, typography, useTheme } from "@/theme";

type Variant = keyof typeof typography;

export type TextProps = NativeTextProps & {
  variant?: Variant;
  color?: ThemeColor;
  weight?: keyof typeof fontWeights;
  align?: "left" | "center" | "right";
  isStruck?: boolean;
  /** Gives all digits the same width, so that a changing number does not shift. */
  isTabular?: boolean;
};

export function Text({
  variant = "body",
  color = "textPrimary",
  weight,
  align,
  isStruck,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        { color: resolveColor(colors, color) },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        isStruck && styles.struck,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
  tabular: { fontVariant: ["tabular-nums"] },
});
