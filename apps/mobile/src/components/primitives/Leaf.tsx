import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

type LeafProps = { transform: string; color: string; veinColor: string };

/** The logo's leaf, for use inside an `Svg`. Its base is at the origin and it points up and right. */
export function Leaf({ transform, color, veinColor }: LeafProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M0 0C-8-16 2-29 22-30c4 19-5 31-22 30z" fill={color} />
      <Path d="M4-5l10-14" stroke={veinColor} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}
