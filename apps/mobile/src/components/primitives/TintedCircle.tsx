import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import {
  applyOpacity,
  createCachedStyle,
  radius,
  resolveColor,
  type ThemeColor,
  TINT_OPACITY,
  useTheme,
} from "@/theme";

type TintedCircleProps = { color: ThemeColor; size: number; children: ReactNode };

export function TintedCircle({ color, size, children }: TintedCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={getCircleStyle(size, resolveColor(colors, color))}>
      {children}
    </View>
  );
}

const getCircleStyle = createCachedStyle((size: number, color: string) => ({
  width: size,
  height: size,
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radius.full,
  backgroundColor: applyOpacity(color, TINT_OPACITY),
}));
