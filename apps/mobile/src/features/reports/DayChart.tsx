import { meanBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/primitives/Card";
import { Dot } from "@/components/primitives/Dot";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, MINUTES_PER_HOUR } from "@/lib/time";
import { createThemedStyles, spacing, typography, useTheme } from "@/theme";

import { type ChartDay, getPlannedColor, GRID_FRACTIONS, PLOT_HEIGHT } from "./DayBars";
import { DayPlot } from "./DayPlot";

/** Returns the top of the axis: an even number of hours, so that the middle line is a whole hour. */
function getAxisHours(days: ChartDay[]): number {
  const maxMinutes = Math.max(
    1,
    ...days.map((day) => Math.max(day.loggedMinutes, day.plannedMinutes)),
  );
  return 2 * Math.ceil(maxMinutes / MINUTES_PER_HOUR / 2);
}

/** Logged time against planned time, by day. A press on a day shows its figures. */
export function DayChart({ days }: { days: ChartDay[] }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, formatDuration } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  const axisHours = getAxisHours(days);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);
  const selectedDay = days[selectedIndex];

  function describeDay({ date, loggedMinutes, plannedMinutes }: ChartDay): string {
    return translate("reports.dayTotals", {
      date: formatDate(date),
      logged: formatDuration(loggedMinutes),
      planned: formatDuration(plannedMinutes),
    });
  }

  function describeAverage(): string {
    const loggedDays = days.filter((day) => day.loggedMinutes > 0);
    if (loggedDays.length === 0) {
      return translate("reports.chart");
    }
    const duration = formatDuration(meanBy(loggedDays, (day) => day.loggedMinutes));
    return translate("reports.dailyAverage", { duration });
  }

  const caption = selectedDay ? describeDay(selectedDay) : describeAverage();
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {caption}
      </Text>
      <View style={styles.chart}>
        <DayPlot
          days={days}
          axisMinutes={axisHours * MINUTES_PER_HOUR}
          selectedIndex={selectedIndex}
          valueText={caption}
          onSelect={(dayIndex) => setSelectedDate(days[dayIndex]?.date ?? null)}
        />
        <View aria-hidden style={styles.hourAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <Text key={fraction} variant="micro" color="textSecondary">
              {`${fraction * axisHours} h`}
            </Text>
          ))}
        </View>
      </View>
      {days.some((day) => day.plannedMinutes > 0) && (
        <View aria-hidden style={styles.legend}>
          <Dot color="primary" />
          <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
            {translate("reports.logged")}
          </Text>
          <Dot color={getPlannedColor(colors)} />
          <Text variant="caption" color="textSecondary">
            {translate("reports.planned")}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: spacing.md, marginHorizontal: spacing.screen },
  chart: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.xs },
  // Each label is centered on its grid line.
  hourAxis: {
    height: PLOT_HEIGHT + typography.micro.lineHeight,
    marginTop: -typography.micro.lineHeight / 2,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  legend: { flexDirection: "row", alignItems: "center", gap: spacing.xs + spacing.xxs },
  legendLabel: { marginRight: spacing.sm },
}));
