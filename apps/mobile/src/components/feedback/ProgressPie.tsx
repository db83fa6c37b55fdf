import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { motion, resolveColor, type ThemeColor, useTheme } from "@/theme";

type ProgressPieProps = {
  /** From 0 to 1. NaN, as from 0 of 0, counts as 0. */
  progress: number;
  size: number;
  color: ThemeColor;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A decorative sector that grows clockwise from the top. */
export function ProgressPie({ progress, size, color }: ProgressPieProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  // A stroke as wide as the radius of the pie, along a circle of half that radius, fills the pie.
  const circumference = Math.PI * center;
  const emptyLength = (1 - clamp(progress || 0, 0, 1)) * circumference;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(emptyLength, { duration: motion.enterMs }),
  }));
  return (
    <Svg aria-hidden width={size} height={size}>
      <AnimatedCircle
        animatedProps={animatedProps}
        cx={center}
        cy={center}
        r={center / 2}
        fill="none"
        stroke={resolveColor(colors, color)}
        strokeWidth={center}
        strokeDasharray={[circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
