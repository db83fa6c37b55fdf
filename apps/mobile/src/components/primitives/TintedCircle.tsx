import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  applyOpacity,
  radius,
  resolveColor,
  type ThemeColor,
  TINT_OPACITY,
  useTheme,
} from "@/theme";

type TintedCircleProps = { color: ThemeColor; size: number; children: ReactNode };

export function TintedCircle({ color, size, children }: TintedCircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(resolveColor(colors, color), TINT_OPACITY);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
