import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useFormatters } from "@/i18n";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from "@/theme";

import { getMinuteOffset } from "./timeline-metrics";

const HEIGHT = 20;

/** Renders the drop time in the gutter, which the pointer does not cover. */
export function GutterTime({ minuteOfDay }: { minuteOfDay: number }): ReactElement {
  const { formatMinuteOfDay } = useFormatters();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { top: getMinuteOffset(minuteOfDay) - HEIGHT / 2 }]}>
      <Text
        variant="micro"
        weight="semibold"
        color="onPrimary"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatMinuteOfDay(minuteOfDay)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    left: spacing.xxs,
    height: HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
}));
