import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Dot } from "@/components/ui/Dot";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ColorName, sizes, spacing } from "@/theme";

export type MetadataItem = {
  text: string;
  /** Spoken in place of `text` where the icon carries part of the meaning. */
  label?: string;
  icon?: IconName;
  dotColor?: ColorName;
  color?: ColorName;
};

export function MetadataLine({ items }: { items: MetadataItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <View style={styles.line}>
      {items.map(({ text, label, icon, dotColor, color = "textSecondary" }, index) => (
        <View key={index} style={styles.item}>
          {icon && <Icon name={icon} size={sizes.iconTiny} color={color} />}
          {dotColor && <Dot color={dotColor} />}
          <Text
            variant="caption"
            color={color}
            aria-label={label}
            numberOfLines={1}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm + spacing.xxs },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  text: { flexShrink: 1 },
});
