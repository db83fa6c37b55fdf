import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { brandColors } from "@/theme";

import { Leaf } from "./Leaf";

/** Draws `assets/logo.svg`. */
export function Logo({ size = 60 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={brandColors.tile} />
      <Circle cx={31} cy={30} r={8} fill={brandColors.sun} />
      <Path
        d="M23 56l15 15 21-27"
        fill="none"
        stroke={brandColors.mark}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Leaf transform="translate(55 49)" color={brandColors.mark} veinColor={brandColors.tile} />
    </Svg>
  );
}
