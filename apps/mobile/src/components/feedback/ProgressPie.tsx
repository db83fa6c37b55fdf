import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { resolveColor, type ThemeColor, useTheme } from "@/theme";

type ProgressPieProps = {
  /** From 0 to 1. NaN, as from 0 of 0, counts as 0. */
  progress: number;
  size: number;
  color: ThemeColor;
};

/** A decorative sector that grows clockwise from the top. */
export function ProgressPie({ progress, size, color }: ProgressPieProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  // A stroke as wide as the radius of the pie, along a circle of half that radius, fills the pie.
  const circumference = Math.PI * center;
  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle
        cx={center}
        cy={center}
        r={center / 2}
        fill="none"
        stroke={resolveColor(colors, color)}
        strokeWidth={center}
        strokeDasharray={[clamp(progress || 0, 0, 1) * circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
