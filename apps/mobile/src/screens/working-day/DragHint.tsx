import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

export function DragHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <Touchable onPress={onDismiss} style={styles.hint}>
      <Text variant="label">{translate("workingDay.dragHint")}</Text>
      <View style={styles.footer}>
        <Text variant="label" weight="semibold" color="primary" style={styles.dismissLabel}>
          {translate("workingDay.dismissHint")}
        </Text>
        <Icon name="hand-left-outline" size={sizes.iconSmall} color="primary" />
        <Icon name="arrow-forward" size={sizes.iconSmall} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  footer: { flexDirection: "row", alignItems: "center" },
  dismissLabel: { flex: 1 },
}));
