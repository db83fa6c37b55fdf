import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, Text, type TextStyle } from "react-native";

import { resolveColor, sizes, type ThemeColor, useTheme } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  style?: StyleProp<TextStyle>;
};

/**
 * A decorative glyph. The control or text beside it carries the accessible name. RootLayout loads
 * the font once, whereas each `Ionicons` element would check for it when it mounts.
 */
export function Icon({
  name,
  size = sizes.icon,
  color = "textSecondary",
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: resolveColor(colors, color) }, style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: "normal", userSelect: "none" },
});
