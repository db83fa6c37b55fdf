import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme";

export function Logo({ size = 60 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1.3 60 60">
      <Rect x={-1} y={-1.3} width={60} height={60} rx={15} fill={colors.primary} />
      <Circle cx={20.5} cy={18.5} r={6} fill={colors.onPrimary} />
      <Path
        d="M20.5 19v13.5a10 10 0 0 0 10 10H41M20.5 23.5a7.5 7.5 0 0 0 7.5 7.5h13"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
