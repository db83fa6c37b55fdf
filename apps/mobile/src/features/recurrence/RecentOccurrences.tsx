import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { MAX_RECENT_OCCURRENCES, type PastOccurrence } from "@/domain/recurrence/task-history";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

export function RecentOccurrences({
  occurrences,
}: {
  occurrences: PastOccurrence[];
}): ReactElement {
  const translate = useTranslate();
  const { formatLongDate, formatShortDate } = useFormatters();
  const styles = useStyles();
  const doneCount = occurrences.filter(({ isDone }) => isDone).length;

  return (
    <View style={styles.section}>
      <Text variant="label" color="textSecondary">
        {translate("recurrence.history.summary", { done: doneCount, total: occurrences.length })}
      </Text>
      <View style={styles.row}>
        {occurrences.map(({ date, isDone }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={translate(`recurrence.history.${isDone ? "done" : "missed"}`, {
              date: formatLongDate(date),
            })}
            style={styles.occurrence}
          >
            <View style={[styles.mark, isDone && styles.doneMark]}>
              <Icon
                name={isDone ? "checkmark" : "close"}
                size={sizes.iconSmall}
                color={isDone ? "onPrimary" : "textSecondary"}
              />
            </View>
            <Text
              variant="micro"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatShortDate(date)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  row: { flexDirection: "row", maxWidth: sizes.maxFormWidth },
  occurrence: { flex: 1 / MAX_RECENT_OCCURRENCES, alignItems: "center", gap: spacing.xs },
  mark: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.controlBackground,
  },
  doneMark: { backgroundColor: colors.primary },
}));
