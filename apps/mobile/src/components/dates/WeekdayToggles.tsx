import { range, xor } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useFormatters, useLocaleSettings } from "@/i18n";
import { DAYS_PER_WEEK } from "@/lib/time";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

type WeekdayTogglesProps = {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  /** Whether the last weekday can be deselected. */
  isOptional?: boolean;
  onChange: (weekdays: number[]) => void;
};

export function listWeekdays(firstDayOfWeek: number): number[] {
  return range(DAYS_PER_WEEK).map((index) => (firstDayOfWeek + index) % DAYS_PER_WEEK);
}

export function WeekdayToggles({
  weekdays,
  isOptional,
  onChange,
}: WeekdayTogglesProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday, formatShortWeekday } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const week = listWeekdays(firstDayOfWeek);

  function toggleWeekday(weekday: number): void {
    const nextWeekdays = xor(weekdays, [weekday]);
    if (isOptional || nextWeekdays.length > 0) {
      onChange(nextWeekdays);
    }
  }

  return (
    <View style={styles.week}>
      {week.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            aria-label={formatWeekday(weekday)}
            isSelected={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? "onPrimary" : "textPrimary"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatShortWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: {
    flexDirection: "row",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen - spacing.xxs,
  },
  weekday: { flex: 1, paddingHorizontal: spacing.xxs },
  tile: {
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
