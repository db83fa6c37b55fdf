import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, MAX_INDENT_LEVELS, sizes, spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

/** Indents a tree row, with a vertical line under the checkbox of each ancestor. */
export function IndentGuides({ depth }: { depth: number }): ReactElement[] {
  const styles = useStyles();
  const style = [styles.guide, useIsNarrowWindow() && styles.narrowGuide];
  return range(Math.min(depth, MAX_INDENT_LEVELS)).map((level) => (
    <View key={level} style={style} />
  ));
}

const CHECKBOX_RADIUS = sizes.checkbox / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  guide: {
    width: spacing.xl - CHECKBOX_RADIUS,
    marginLeft: CHECKBOX_RADIUS,
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.separator,
  },
  narrowGuide: { width: spacing.lg - CHECKBOX_RADIUS },
}));
