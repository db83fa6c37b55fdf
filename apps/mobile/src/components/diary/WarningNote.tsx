import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, typography } from "@/theme";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function WarningNote({
  message,
  isError,
}: {
  message: string;
  isError?: boolean;
}): ReactElement {
  const color = isError ? "error" : "warning";
  return (
    <View style={styles.note}>
      <Icon
        name={isError ? "alert-circle" : "warning-outline"}
        size={sizes.iconTiny}
        color={color}
        style={styles.icon}
      />
      <Text variant="caption" color={color} style={styles.message}>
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
