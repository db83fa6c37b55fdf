import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** The number of items that need attention. Renders nothing for a `count` of 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="micro"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: sizes.iconMedium,
    minHeight: sizes.iconMedium,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.error,
  },
}));
