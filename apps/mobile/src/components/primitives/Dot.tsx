import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, resolveColor, sizes, type ThemeColor, useTheme } from "@/theme";

type DotProps = { color: ThemeColor; size?: number };

export function Dot({ color, size = sizes.dot }: DotProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = resolveColor(colors, color);
  return <View style={{ width: size, height: size, borderRadius: radius.full, backgroundColor }} />;
}
