import { isEqual } from "es-toolkit";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { type DayState, getDayNumberColor } from "@/components/dates/DayCell";
import { Touchable } from "@/components/primitives/Touchable";
import { layOutBars } from "@/domain/schedule/bar-layout";
import { type DaySchedule, listDayItemsByImportance } from "@/domain/schedule/schedule";
import { ItemBars } from "@/features/schedule/ItemBars";
import { ItemDot } from "@/features/schedule/ItemDot";
import { LineBox, useCompactFontScale } from "@/features/time-grid/LineBox";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, getDayOfMonth, getMonthStart } from "@/lib/time";
import { createThemedStyles, sizes, spacing, useTheme } from "@/theme";

import { BAR_METRICS, BARS_TOP, DAY_NUMBER_SIZE, getWeekRowHeight } from "./month-layout";

type DateHandlers = {
  onSelect: (date: CalendarDate) => void;
  /** Called for a press on the selected date while it is empty. */
  onNewEvent: (date: CalendarDate) => void;
};

type WeekProps = { days: readonly DaySchedule[]; laneCount: number };

type MonthWeekRowProps = WeekProps &
  DateHandlers & { selectedDate: CalendarDate; today: CalendarDate };

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

export function MonthWeekRow({
  days,
  laneCount,
  selectedDate,
  today,
  onSelect,
  onNewEvent,
}: MonthWeekRowProps): ReactElement {
  const styles = useStyles();
  const fontScale = useCompactFontScale();
  const monthStart = getMonthStart(selectedDate);
  return (
    <View style={[styles.week, { height: getWeekRowHeight(laneCount) }]}>
      {days.map((day, dayIndex) => (
        <MonthDayCell
          key={dayIndex}
          date={day.date}
          itemCount={day.allDayItems.length + day.blocks.length}
          isSelected={day.date === selectedDate}
          isToday={day.date === today}
          isOutsideMonth={getMonthStart(day.date) !== monthStart}
          fontScale={fontScale}
          onSelect={onSelect}
          onNewEvent={onNewEvent}
        >
          {laneCount === 0 && <DayDots day={day} />}
        </MonthDayCell>
      ))}
      {laneCount > 0 && <WeekBars days={days} laneCount={laneCount} />}
    </View>
  );
}

/** Compared by value, because an edit in one week rebuilds the days of all. */
const WeekBars = memo(function WeekBars({ days, laneCount }: WeekProps): ReactElement {
  const styles = useStyles();
  const layout = layOutBars(days.map(listDayItemsByImportance), laneCount);
  return <ItemBars layout={layout} metrics={BAR_METRICS} style={styles.bars} />;
}, isEqual);

function DayDots({ day }: { day: DaySchedule }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {listDayItemsByImportance(day)
        .slice(0, MAX_DOT_COUNT)
        .map((item) => (
          <ItemDot key={item.key} item={item} size={DOT_SIZE} />
        ))}
    </View>
  );
}

type MonthDayCellProps = DayState &
  DateHandlers & { date: CalendarDate; itemCount: number; fontScale: number; children: ReactNode };

const MonthDayCell = memo(function MonthDayCell({
  date,
  itemCount,
  fontScale,
  onSelect,
  onNewEvent,
  children,
  ...state
}: MonthDayCellProps): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isSelected, isToday } = state;

  return (
    <Touchable
      aria-label={`${formatLongDate(date)}, ${translate("calendar.itemCount", { count: itemCount })}`}
      feedback="highlight"
      isSelected={isSelected}
      onPress={() => (isSelected && itemCount === 0 ? onNewEvent(date) : onSelect(date))}
      style={styles.day}
    >
      <LineBox
        variant="label"
        weight={isSelected || isToday ? "semibold" : "medium"}
        color={colors[getDayNumberColor(state)]}
        height={DAY_NUMBER_SIZE}
        fontScale={fontScale}
        style={[styles.number, isToday && styles.today, isSelected && styles.selected]}
      >
        {getDayOfMonth(date)}
      </LineBox>
      {children}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: "row", borderBottomWidth: sizes.hairline, borderColor: colors.separator },
  day: { flex: 1, alignItems: "center", paddingTop: spacing.xxs + sizes.hairline },
  number: { minWidth: DAY_NUMBER_SIZE, borderRadius: DAY_NUMBER_SIZE / 2, textAlign: "center" },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: spacing.xxs, paddingTop: spacing.xs },
  bars: { top: BARS_TOP },
}));
