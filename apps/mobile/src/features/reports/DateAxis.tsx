import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useFormatters } from "@/i18n";
import { type CalendarDate, DAYS_PER_WEEK, getWeekday } from "@/lib/time";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/theme";

type DateAxisProps = { dates: CalendarDate[]; columnWidth: number };

const MIN_DATE_LABEL_WIDTH = 50;

/** Labels each day of a week. For a longer period, labels the first day of as many weeks as fit. */
export function DateAxis({ dates, columnWidth }: DateAxisProps): ReactElement {
  const { formatShortDate, formatShortWeekday } = useFormatters();
  const isWeek = dates.length <= DAYS_PER_WEEK;
  const weeksPerLabel = Math.ceil(MIN_DATE_LABEL_WIDTH / (columnWidth * DAYS_PER_WEEK));
  const groups = chunk(dates, isWeek ? 1 : weeksPerLabel * DAYS_PER_WEEK);

  function formatLabel(date: CalendarDate, dayCount: number): string {
    if (isWeek) {
      return formatShortWeekday(getWeekday(date));
    }
    return dayCount * columnWidth >= MIN_DATE_LABEL_WIDTH ? formatShortDate(date) : "";
  }

  return (
    <View aria-hidden style={styles.axis}>
      {groups.map((group, index) => (
        <Text
          key={index}
          variant="micro"
          color="textSecondary"
          align={isWeek ? "center" : "left"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={{ flex: group.length }}
        >
          {group[0] && formatLabel(group[0], group.length)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", paddingVertical: spacing.xs },
});
