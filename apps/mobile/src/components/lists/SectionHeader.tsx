import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { sizes, spacing, type ThemeColor } from "@/theme";

type SectionHeaderProps = {
  title: string;
  color?: ThemeColor;
  action?: LabeledAction & { "aria-label"?: string };
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  color = "textSecondary",
  action,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        weight="semibold"
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable aria-label={action["aria-label"]} onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1, paddingBottom: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    paddingBottom: spacing.sm,
  },
});
