import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle, useWindowDimensions } from "react-native";

import { fontWeights, MAX_COMPACT_FONT_SCALE, typography } from "@/theme";

type LineBoxProps = TextProps & {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontWeights;
  color: string;
  height: number;
  /** The result of `useCompactFontScale`, which a grid reads once for all of its boxes. */
  fontScale: number;
};

export function useCompactFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
}

/**
 * One line of text, centered in a box of `height`. A grid has hundreds, so it has no wrapper view.
 * Without `numberOfLines`, a long word is clipped with no ellipsis.
 */
export function LineBox({
  variant = "micro",
  weight = "semibold",
  color,
  height,
  fontScale,
  style,
  ...textProps
}: LineBoxProps): ReactElement {
  const boxStyle: TextStyle = {
    height,
    overflow: "hidden",
    color,
    fontSize: typography[variant].fontSize * fontScale,
    fontWeight: fontWeights[weight],
    lineHeight: height,
  };
  // The system would scale the line height together with the font.
  return <Text {...textProps} allowFontScaling={false} style={[boxStyle, style]} />;
}
