import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/theme";

type ChipRowProps = {
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ChipRow({ isWrapping, style, children }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View style={[styles.row, styles.wrapping, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  wrapping: { flexWrap: "wrap" },
});
