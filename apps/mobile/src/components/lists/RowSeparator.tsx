import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes, spacing } from "@/theme";

/** The line along the bottom of a list row. It adds nothing to the row's height. */
export function RowSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    position: "absolute",
    left: spacing.screen,
    right: 0,
    bottom: 0,
    height: sizes.hairline,
    backgroundColor: colors.separator,
  },
}));
