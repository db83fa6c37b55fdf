import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrowWindow } from "@/lib/window-size";
import { createThemedStyles, MAX_INDENT_LEVELS, sizes, spacing } from "@/theme";

/** Indents a tree row, with a vertical line under the checkbox of each ancestor. */
export function IndentGuides({ depth }: { depth: number }): ReactElement {
  const styles = useStyles();
  const indentWidth = useIsNarrowWindow() ? spacing.lg : spacing.xl;
  const levelCount = Math.min(depth, MAX_INDENT_LEVELS);
  return (
    <View style={{ width: levelCount * indentWidth }}>
      {range(levelCount).map((level) => (
        <View
          key={level}
          style={[styles.guide, { left: level * indentWidth + sizes.checkbox / 2 }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: sizes.hairline,
    backgroundColor: colors.separator,
  },
}));
