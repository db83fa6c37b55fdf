import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CalendarDate } from "@/lib/time";
import {
  applyOpacity,
  type Colors,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  spacing,
} from "@/theme";

export type ChartDay = { date: CalendarDate; loggedMinutes: number; plannedMinutes: number };

type DayChartColumnProps = {
  day: ChartDay;
  description: string;
  /** The minutes at the top of the plot. */
  axisMinutes: number;
  axisLabel: string | null;
  /** How many columns, starting with this one, `axisLabel` may cover. */
  labelColumnCount: number;
  width: number;
  isSelected: boolean;
  onPress: () => void;
};

export const PLOT_HEIGHT = 120;

export function getPlannedColor(colors: Colors): string {
  return applyOpacity(colors.primary, 0.28);
}

export function DayChartColumn({
  day,
  description,
  axisMinutes,
  axisLabel,
  labelColumnCount,
  width,
  isSelected,
  onPress,
}: DayChartColumnProps): ReactElement {
  const styles = useStyles();
  const getHeight = (minutes: number): number => Math.ceil((minutes / axisMinutes) * PLOT_HEIGHT);
  return (
    <Touchable aria-label={description} isSelected={isSelected} onPress={onPress} style={{ width }}>
      <View style={[styles.bars, isSelected && styles.selected]}>
        <View style={[styles.bar, styles.plannedBar, { height: getHeight(day.plannedMinutes) }]} />
        <View style={[styles.bar, styles.loggedBar, { height: getHeight(day.loggedMinutes) }]} />
      </View>
      {axisLabel && (
        <View style={[styles.axisLabel, { width: width * labelColumnCount }]}>
          <Text
            variant="micro"
            color="textSecondary"
            align={labelColumnCount === 1 ? "center" : "left"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {axisLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { height: PLOT_HEIGHT, alignItems: "center" },
  selected: { backgroundColor: colors.controlBackground },
  bar: {
    position: "absolute",
    bottom: 0,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  plannedBar: {
    width: "80%",
    maxWidth: spacing.xl + spacing.xs,
    backgroundColor: getPlannedColor(colors),
  },
  loggedBar: { width: "50%", maxWidth: spacing.lg, backgroundColor: colors.primary },
  axisLabel: { paddingVertical: spacing.xs },
}));
