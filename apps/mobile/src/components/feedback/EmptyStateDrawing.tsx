import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Leaf } from "@/components/primitives/Leaf";
import { brandColors, useTheme } from "@/theme";

const WIDTH = 132;
const HEIGHT = 96;
const TILE = { x: 32, y: 22, size: 68 };
const ICON_SIZE = 34;

/** `icon` on a tile, with the logo's sun behind it and the logo's leaves beside it. */
export function EmptyStateDrawing({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  const leafColors = { color: colors.primary, veinColor: colors.primaryTint };
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={34} cy={24} r={17} fill={brandColors.sun} />
        <Rect
          x={TILE.x}
          y={TILE.y}
          width={TILE.size}
          height={TILE.size}
          rx={16}
          fill={colors.primaryTint}
        />
        <Path d="M4 92h6m8 0h110" stroke={colors.separator} strokeWidth={3} strokeLinecap="round" />
        <Path
          d="M103 91q-1-16 6-30"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Leaf transform="translate(107 66) rotate(-8) scale(0.85)" {...leafColors} />
        <Leaf transform="translate(104 83) rotate(32) scale(0.6)" {...leafColors} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    left: TILE.x,
    top: TILE.y,
    width: TILE.size,
    height: TILE.size,
    alignItems: "center",
    justifyContent: "center",
  },
});
