import type { ReactElement } from "react";
import { View } from "react-native";

import { createCachedStyle, radius, resolveColor, sizes, type ThemeColor, useTheme } from "@/theme";

type DotProps = { color: ThemeColor; size?: number };

export function Dot({ color, size = sizes.dot }: DotProps): ReactElement {
  const { colors } = useTheme();
  return <View style={getDotStyle(size, resolveColor(colors, color))} />;
}

const getDotStyle = createCachedStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: radius.full,
  backgroundColor,
}));
