import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton } from "@/components/buttons/BackButton";
import { Text } from "@/components/primitives/Text";
import { sizes, spacing } from "@/theme";

import type { StackHeaderProps } from "./StackHeader";

/** A browser has no system header, so the screen draws one. */
export function StackHeader({ isShown, title, actions }: StackHeaderProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isShown) {
    return null;
  }
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <BackButton />
      {title !== "" && (
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget + spacing.md,
    paddingRight: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});
