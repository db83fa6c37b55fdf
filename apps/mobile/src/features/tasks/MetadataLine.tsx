import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { Dot } from "@/components/primitives/Dot";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { type ColorName, sizes, spacing, typography } from "@/theme";

export type MetadataItem = {
  text: string;
  /** The accessibility label, for a `text` that is ambiguous without the icon. */
  label?: string;
  icon?: IconName;
  dotColor?: ColorName;
  color?: ColorName;
};

type MetadataLineProps = { items: MetadataItem[]; isWrapping?: boolean };

/** A last item with more characters than this is truncated where it would be omitted. */
const MIN_TRUNCATED_LENGTH = 10;
const MIN_TRUNCATED_WIDTH = 80;

/** Shows the leading `items` that fit on one line. With `isWrapping` or enlarged text, it shows all. */
export function MetadataLine({ items, isWrapping }: MetadataLineProps): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  const isSingleLine = !isWrapping && PixelRatio.getFontScale() <= 1;
  const lastIndex = items.length - 1;
  return (
    <View style={[styles.line, isSingleLine && styles.singleLine]}>
      {items.map(({ text, label, icon, dotColor, color = "textSecondary" }, index) => (
        <View
          key={index}
          style={[
            styles.item,
            isSingleLine &&
              index === lastIndex &&
              text.length > MIN_TRUNCATED_LENGTH &&
              styles.truncatedItem,
          ]}
        >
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
  singleLine: { maxHeight: typography.caption.lineHeight, rowGap: spacing.sm, overflow: "hidden" },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  truncatedItem: { flexBasis: MIN_TRUNCATED_WIDTH, flexGrow: 1 },
  text: { flexShrink: 1 },
});
