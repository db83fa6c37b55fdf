import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Spaces the fields and buttons of a sheet. */
export function SheetForm({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.form}>{children}</View>;
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
