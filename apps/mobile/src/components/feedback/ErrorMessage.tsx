import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { sizes, spacing, typography } from "@/theme";

import { useAnnouncement } from "./use-announcement";

/** An error beside the field or button that it concerns. */
export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={sizes.iconSmall} color="error" style={styles.icon} />
      <Text role="alert" variant="label" color="error" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs + spacing.xxs },
  icon: { lineHeight: typography.label.lineHeight },
  text: { flex: 1 },
});
