import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layOutBars } from "@/domain/schedule/bar-layout";
import {
  type DaySchedule,
  listDayItems,
  listDayItemsByImportance,
} from "@/domain/schedule/schedule";
import { getBarBounds, HiddenCountBar, ItemBar } from "@/features/schedule/ItemBar";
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

type SelectionProps = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onPressDate: (date: CalendarDate) => void;
};

const NUMBER_SIZE = 24;
const BARS_TOP = NUMBER_SIZE + spacing.xs;
const LANE_HEIGHT = 19;
/** From this window height on, a third lane still leaves room for the agenda. */
const TALL_WINDOW_HEIGHT = 920;

export function MonthWeekRow({
  days,
  ...selectionProps
}: SelectionProps & { days: readonly DaySchedule[] }): ReactElement {
  const styles = useStyles();
  const laneCount = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 3 : 2;
  const { bars, hiddenCounts } = layOutBars(days.map(listDayItemsByImportance), laneCount);

  return (
    <View style={[styles.week, { height: BARS_TOP + laneCount * LANE_HEIGHT + spacing.xs }]}>
      {days.map((day) => (
        <MonthDay key={day.date} day={day} {...selectionProps} />
      ))}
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
    </View>
  );
}

function MonthDay({
  day,
  selectedDate,
  today,
  onPressDate,
}: SelectionProps & { day: DaySchedule }): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const { date } = day;
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const countText = translate("calendar.itemCount", { count: listDayItems(day).length });

  function getNumberColor(): ColorName {
    if (isSelected) return "onPrimary";
    if (isToday) return "primary";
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
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: "row", borderBottomWidth: sizes.hairline, borderColor: colors.separator },
  day: { flex: 1, alignItems: "center", paddingTop: spacing.xxs + sizes.hairline },
  number: {
    minWidth: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    overflow: "hidden",
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  bars: {
    position: "absolute",
    top: BARS_TOP,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
}));
