import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { createThemedStyles, radius, resolveColor, type ThemeColor, useTheme } from "@/theme";
import { buildTransition } from "@/theme/animations";
import { useMotion } from "@/theme/use-motion";

type ProgressBarProps = {
  /** From 0 to 1. NaN, as from 0 of 0, counts as 0. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ThemeColor;
  style?: StyleProp<ViewStyle>;
};

const BAR_HEIGHT = 6;

export function ProgressBar({
  progress,
  label,
  color = "primary",
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = resolveColor(useTheme().colors, color);
  const transition = buildTransition(["width"], useMotion().enterMs);
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, transition, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.separator },
  fill: { height: BAR_HEIGHT, borderRadius: radius.full },
}));
