import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { resolveColor, sizes, type ThemeColor, useTheme } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  style?: StyleProp<TextStyle>;
};

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = sizes.icon,
  color = "textSecondary",
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(colors, color)}
      style={style}
    />
  );
}
