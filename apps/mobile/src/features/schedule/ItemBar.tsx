import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ItemSurface } from "@/components/schedule/ItemSurface";
import { ItemTitle } from "@/components/schedule/ItemTitle";
import { Text } from "@/components/ui/Text";
import type { ScheduleItem } from "@/domain/schedule/items";
import { MAX_COMPACT_FONT_SCALE, radius, spacing, useTheme } from "@/theme";

import { useItemAppearance } from "./use-item-appearance";

type ItemBarProps = { item: ScheduleItem; isLarge?: boolean };

/** An item as one line, in the all-day row or the month grid. */
export const ItemBar = memo(function ItemBar({ item, isLarge }: ItemBarProps): ReactElement {
  const appearance = useItemAppearance(item);
  return (
    <ItemSurface appearance={appearance} style={[styles.bar, isLarge && styles.largeBar]}>
      <View style={styles.titleClip}>
        <ItemTitle
          appearance={appearance}
          variant={isLarge ? "label" : "micro"}
          numberOfLines={1}
          style={styles.title}
        >
          {item.title}
        </ItemTitle>
      </View>
    </ItemSurface>
  );
}, isEqual);

export function HiddenCountBar({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const backgroundColor = useTheme().colors.controlBackground;
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Text
        variant="micro"
        weight="semibold"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        +{hiddenCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: spacing.xs,
    borderRadius: radius.block - spacing.xxs,
  },
  largeBar: { paddingLeft: spacing.sm, borderRadius: radius.block },
  titleClip: { marginRight: spacing.xxs, overflow: "hidden" },
  // Pushes the ellipsis out of the bar, where it would replace two of about seven letters.
  title: { minWidth: "200%" },
});
