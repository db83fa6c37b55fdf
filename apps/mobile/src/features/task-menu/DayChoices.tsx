import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useToday } from "@/data/hooks/clock";
import { getDayLoad } from "@/domain/planning/day-load";
import { getNextWeekDate } from "@/domain/planning/working-hours";
import { useDescribeFreeTime } from "@/features/planning/use-describe-free-time";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate } from "@/lib/time";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

/** Without `onPress`, the choice is disabled. */
export type DayChoice = { icon: IconName; label: string; detail: string; onPress?: () => void };

type DayChoicesProps = {
  todayChoice: DayChoice;
  onSelect: (date: CalendarDate) => void;
  onPickDate: () => void;
};

/** The tiles for today, tomorrow, next week and another date. */
export function DayChoices({ todayChoice, onSelect, onPickDate }: DayChoicesProps): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const describeFreeTime = useDescribeFreeTime();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const input = usePlanningInput();
  const today = useToday();
  const tomorrow = useDaySchedule(addDays(today, 1));
  const nextWeekDate = getNextWeekDate(input.user, today);

  const choices: DayChoice[] = [
    todayChoice,
    {
      icon: "arrow-redo-outline",
      label: translate("common.tomorrow"),
      detail: describeFreeTime(getDayLoad(input, tomorrow)),
      onPress: () => onSelect(tomorrow.date),
    },
    {
      icon: "calendar-outline",
      label: translate("common.nextWeek"),
      detail: formatDate(nextWeekDate),
      onPress: () => onSelect(nextWeekDate),
    },
    {
      icon: "calendar-number-outline",
      label: translate("taskMenu.pick"),
      detail: translate("taskMenu.pickDetail"),
      onPress: onPickDate,
    },
  ];

  return (
    <View style={styles.choices}>
      {choices.map(({ icon, label, detail, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}, ${detail}`}
          disabled={!onPress}
          onPress={onPress}
          style={[styles.tile, isNarrowWindow && styles.halfWidthTile]}
        >
          <Icon name={icon} color="primary" />
          <Text
            variant="label"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
          <Text
            variant="micro"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  tile: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  halfWidthTile: { flexBasis: "40%" },
}));
