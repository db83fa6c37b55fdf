import type { ReactElement } from "react";
import { View } from "react-native";

import { getBarBounds } from "@/components/schedule/timeline-metrics";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layOutBars } from "@/domain/schedule/bar-layout";
import {
  type DaySchedule,
  listDayItems,
  listDayItemsByImportance,
} from "@/domain/schedule/schedule";
import { HiddenCountBar, ItemBar } from "@/features/schedule/ItemBar";
import { ItemDot } from "@/features/schedule/ItemDot";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, getMonthStart } from "@/lib/time";
import {
  type ColorName,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from "@/theme";

import { BARS_TOP, DAY_NUMBER_SIZE, getWeekRowHeight, LANE_HEIGHT } from "./month-layout";

type SelectionProps = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onPressDate: (date: CalendarDate) => void;
};

type WeekProps = { days: readonly DaySchedule[]; laneCount: number };

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

export function MonthWeekRow({
  days,
  laneCount,
  ...selectionProps
}: SelectionProps & WeekProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.week, { height: getWeekRowHeight(laneCount) }]}>
      {days.map((day) => (
        <MonthDayCell key={day.date} day={day} hasDots={laneCount === 0} {...selectionProps} />
      ))}
      {laneCount > 0 && <WeekBars days={days} laneCount={laneCount} />}
    </View>
  );
}

function WeekBars({ days, laneCount }: WeekProps): ReactElement {
  const styles = useStyles();
  const { bars, hiddenCounts } = layOutBars(days.map(listDayItemsByImportance), laneCount);
  return (
    <View aria-hidden style={styles.bars}>
      {bars.map((bar) => (
        <View
          key={`${bar.dayIndex}-${bar.laneIndex}`}
          style={getBarBounds(bar, days.length, LANE_HEIGHT)}
        >
          <ItemBar item={bar.value} />
        </View>
      ))}
      {hiddenCounts.map((hiddenCount, dayIndex) => {
        const position = { dayIndex, dayCount: 1, laneIndex: laneCount - 1 };
        return (
          hiddenCount > 0 && (
            <View key={dayIndex} style={getBarBounds(position, days.length, LANE_HEIGHT)}>
              <HiddenCountBar hiddenCount={hiddenCount} />
            </View>
          )
        );
      })}
    </View>
  );
}

function MonthDayCell({
  day,
  hasDots,
  selectedDate,
  today,
  onPressDate,
}: SelectionProps & { day: DaySchedule; hasDots: boolean }): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const { date } = day;
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const countText = translate("calendar.itemCount", { count: listDayItems(day).length });

  function getNumberColor(): ColorName {
    if (isSelected) {
      return "onPrimary";
    }
    if (isToday) {
      return "primary";
    }
    return getMonthStart(date) === getMonthStart(selectedDate) ? "textPrimary" : "textSecondary";
  }

  return (
    <Touchable
      aria-label={`${formatLongDate(date)}, ${countText}`}
      feedback="highlight"
      isSelected={isSelected}
      onPress={() => onPressDate(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="label"
          weight={isSelected || isToday ? "semibold" : "medium"}
          color={getNumberColor()}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      {hasDots && (
        <View style={styles.dots}>
          {listDayItemsByImportance(day)
            .slice(0, MAX_DOT_COUNT)
            .map((item) => (
              <ItemDot key={item.key} item={item} size={DOT_SIZE} />
            ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: "row", borderBottomWidth: sizes.hairline, borderColor: colors.separator },
  day: { flex: 1, alignItems: "center", paddingTop: spacing.xxs + sizes.hairline },
  number: {
    minWidth: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    overflow: "hidden",
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: spacing.xxs, paddingTop: spacing.xs },
  bars: {
    position: "absolute",
    top: BARS_TOP,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
}));
