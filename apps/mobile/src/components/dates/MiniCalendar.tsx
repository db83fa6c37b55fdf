import { chunk } from "es-toolkit";
import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import {
  addMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthStart,
  getMonthWeeks,
  listDates,
} from "@/lib/time";
import { sizes, spacing } from "@/theme";

import { DayCell } from "./DayCell";
import { WeekdayLabel } from "./WeekdayLabel";

type MiniCalendarProps = {
  selectedDate: CalendarDate | null;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Any date of the shown month. If omitted, the month is internal state. */
  month?: CalendarDate;
  onMonthChange?: (monthStart: CalendarDate) => void;
  highlightedDate?: CalendarDate | null;
  markedDates?: ReadonlySet<CalendarDate>;
  /** Always shows six weeks, so that the buttons do not move between months in a sheet. */
  hasFixedHeight?: boolean;
  /** The view that contains only the week rows, for locating a drop. */
  gridRef?: Ref<View>;
};

const MAX_WEEK_COUNT = 6;

export function MiniCalendar({
  selectedDate,
  today,
  onSelect,
  month,
  onMonthChange,
  highlightedDate,
  markedDates,
  hasFixedHeight,
  gridRef,
}: MiniCalendarProps): ReactElement {
  const translate = useTranslate();
  const { formatMonthYear } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const [uncontrolledMonth, setUncontrolledMonth] = useState(selectedDate ?? today);

  const monthStart = getMonthStart(month ?? uncontrolledMonth);
  const { startDate: gridStart, weekCount } = getMonthWeeks(monthStart, firstDayOfWeek);
  const dayCount = (hasFixedHeight ? MAX_WEEK_COUNT : weekCount) * DAYS_PER_WEEK;
  const weeks = chunk(listDates(gridStart, dayCount), DAYS_PER_WEEK);

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(monthStart, monthCount);
    setUncontrolledMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <Text aria-live="polite" weight="semibold" style={styles.title}>
          {formatMonthYear(monthStart)}
        </Text>
        <IconButton
          icon="chevron-back"
          size={sizes.iconMedium}
          label={translate("common.previousMonth")}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={sizes.iconMedium}
          label={translate("common.nextMonth")}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDates(gridStart, DAYS_PER_WEEK).map((date) => (
          <View key={date} style={styles.weekday}>
            <WeekdayLabel date={date} />
          </View>
        ))}
      </View>
      <View ref={gridRef} collapsable={false}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                isSelected={date === selectedDate}
                isToday={date === today}
                isHighlighted={date === highlightedDate}
                isOutsideMonth={getMonthStart(date) !== monthStart}
                isMarked={markedDates?.has(date)}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.xs + spacing.xxs },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: spacing.sm + spacing.xxs },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
