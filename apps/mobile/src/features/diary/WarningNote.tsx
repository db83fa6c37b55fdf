import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { sizes, spacing, typography } from "@/theme";

export function WarningNote({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="warning-outline" size={sizes.iconTiny} color="warning" style={styles.icon} />
      <Text variant="caption" color="warning" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.xs },
  icon: { lineHeight: typography.caption.lineHeight },
  message: { flex: 1 },
});
