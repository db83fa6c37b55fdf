import { isEqual, range, xor } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { listMonthDayChoices } from "@/domain/recurrence/repeat-choices";
import { buildRule, type RepeatOptions } from "@/domain/recurrence/repeat-options";
import { useFormatters, useLocaleSettings } from "@/i18n";
import { type CalendarDate, DAYS_PER_WEEK } from "@/lib/time";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

import { useDescribeRecurrence } from "./use-describe-recurrence";

type RepeatDayFieldsProps = {
  options: RepeatOptions;
  startDate: CalendarDate;
  /** Whether the last weekday can be deselected. */
  isOptional: boolean;
  onChange: (changes: Partial<RepeatOptions>) => void;
};

/** The day fields of a weekly or monthly rule. Other frequencies have none. */
export function RepeatDayFields(props: RepeatDayFieldsProps): ReactElement | null {
  if (props.options.frequency === "weekly") {
    return <WeekdayToggles {...props} />;
  }
  if (props.options.frequency === "monthly") {
    return <MonthDayChoices {...props} />;
  }
  return null;
}

function WeekdayToggles({ options, isOptional, onChange }: RepeatDayFieldsProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday, formatShortWeekday } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const week = range(DAYS_PER_WEEK).map((index) => (firstDayOfWeek + index) % DAYS_PER_WEEK);

  function toggleWeekday(weekday: number): void {
    const weekdays = xor(options.weekdays, [weekday]);
    if (isOptional || weekdays.length > 0) {
      onChange({ weekdays });
    }
  }

  return (
    <View style={styles.week}>
      {week.map((weekday) => {
        const isSelected = options.weekdays.includes(weekday);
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

function MonthDayChoices({ options, startDate, onChange }: RepeatDayFieldsProps): ReactElement {
  const describeRecurrence = useDescribeRecurrence();
  return (
    <>
      {listMonthDayChoices(options, startDate).map((monthDay) => {
        const rule = buildRule({ ...options, monthDay, end: { kind: "never" } });
        return (
          <ListRow
            key={rule}
            title={describeRecurrence(rule)}
            isSelected={isEqual(monthDay, options.monthDay)}
            onPress={() => onChange({ monthDay })}
          />
        );
      })}
    </>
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
