import { meanBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Dot } from "@/components/ui/Dot";
import { Text } from "@/components/ui/Text";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, DAYS_PER_WEEK, getWeekday, MINUTES_PER_HOUR } from "@/lib/time";
import { createThemedStyles, sizes, spacing, typography, useTheme } from "@/theme";

import { type ChartDay, DayChartColumn, getPlannedColor, PLOT_HEIGHT } from "./DayChartColumn";

/** A quarter of a year fits the width. A longer range scrolls. */
const MAX_VISIBLE_DAYS = 92;
const MAX_VISIBLE_DATE_LABELS = 5;
const GRID_FRACTIONS = [1, 0.5, 0];

/** Returns the top of the axis: an even number of hours, so that the middle line is a whole hour. */
function getAxisHours(days: ChartDay[]): number {
  const maxMinutes = Math.max(
    1,
    ...days.map((day) => Math.max(day.loggedMinutes, day.plannedMinutes)),
  );
  return 2 * Math.ceil(maxMinutes / MINUTES_PER_HOUR / 2);
}

function getDaysPerLabel(visibleDayCount: number): number {
  if (visibleDayCount <= DAYS_PER_WEEK) {
    return 1;
  }
  return DAYS_PER_WEEK * Math.ceil(visibleDayCount / DAYS_PER_WEEK / MAX_VISIBLE_DATE_LABELS);
}

/** Logged time against planned time, by day. A press on a day shows its figures. */
export function DayChart({ days }: { days: ChartDay[] }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, formatDuration, formatShortDate, formatShortWeekday } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  const axisHours = getAxisHours(days);
  const visibleDayCount = Math.min(days.length, MAX_VISIBLE_DAYS);
  const columnWidth = plotWidth / visibleDayCount;
  const daysPerLabel = getDaysPerLabel(visibleDayCount);
  const selectedDay = days.find((day) => day.date === selectedDate);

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

  function getAxisLabel(date: CalendarDate, index: number): string | null {
    if (daysPerLabel === 1) {
      return formatShortWeekday(getWeekday(date));
    }
    const hasSpace = (days.length - index) * columnWidth >= sizes.touchTarget;
    return index % daysPerLabel === 0 && hasSpace ? formatShortDate(date) : null;
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {selectedDay ? describeDay(selectedDay) : describeAverage()}
      </Text>
      <View style={styles.chart}>
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {GRID_FRACTIONS.map((fraction) => (
            <View key={fraction} style={[styles.gridLine, { top: fraction * PLOT_HEIGHT }]} />
          ))}
          <FlatList
            horizontal
            data={days}
            keyExtractor={(day) => day.date}
            scrollEnabled={days.length > MAX_VISIBLE_DAYS}
            initialNumToRender={MAX_VISIBLE_DAYS}
            persistentScrollbar
            windowSize={3}
            renderItem={({ item: day, index }) => (
              <DayChartColumn
                day={day}
                description={describeDay(day)}
                axisMinutes={axisHours * MINUTES_PER_HOUR}
                axisLabel={getAxisLabel(day.date, index)}
                labelColumnCount={daysPerLabel}
                width={columnWidth}
                isSelected={day === selectedDay}
                onPress={() => setSelectedDate(day === selectedDay ? null : day.date)}
              />
            )}
          />
        </View>
        <View aria-hidden style={styles.hourAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <Text key={fraction} variant="micro" color="textSecondary">
              {`${fraction * axisHours} h`}
            </Text>
          ))}
        </View>
      </View>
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
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: spacing.md, marginHorizontal: spacing.screen },
  chart: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.xs },
  plot: { flex: 1 },
  gridLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: sizes.hairline,
    backgroundColor: colors.separator,
  },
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
