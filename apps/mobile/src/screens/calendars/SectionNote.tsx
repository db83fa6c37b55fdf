import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/primitives/Text";
import { spacing } from "@/theme";

export function SectionNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" color="textSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
