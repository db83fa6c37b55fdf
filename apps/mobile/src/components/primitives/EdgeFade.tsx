import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { spacing, useTheme } from "@/theme";

/** Fades the right edge of its parent into the background, where content scrolls out of view. */
export function EdgeFade(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xl,
    pointerEvents: "none",
  },
});
