import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { Text } from "@/components/primitives/Text";
import { GUTTER_WIDTH } from "@/features/time-grid/timeline-metrics";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

/** Lies over the hours, beside the floating button, so that it takes none of their height. */
export function EmptyCalendarHint(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text variant="label" color="textSecondary">
        {translate("calendar.emptyWeekHint")}
      </Text>
      <ChipRow isWrapping style={styles.chips}>
        <Chip
          label={translate("calendars.add")}
          isSuggested
          onPress={() => router.navigate("/settings/calendars")}
        />
        <Chip
          label={translate("imports.title")}
          isSuggested
          onPress={() => router.navigate("/import")}
        />
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    position: "absolute",
    left: GUTTER_WIDTH + spacing.xs,
    right: sizes.floatingButtonClearance,
    bottom: spacing.screen,
    maxWidth: sizes.maxFormWidth,
    padding: spacing.sm + spacing.xxs,
    paddingBottom: spacing.xs,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chips: { paddingHorizontal: 0 },
}));
