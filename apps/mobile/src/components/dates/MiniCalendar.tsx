import { chunk } from "es-toolkit";
import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import {
  addMonths,
  addWeeks,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthStart,
  getMonthWeeks,
  getWeekStart,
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
  onMonthChange?: (month: CalendarDate) => void;
  highlightedDate?: CalendarDate | null;
  markedDates?: ReadonlySet<CalendarDate>;
  /** Always shows six weeks, so that the buttons do not move between months in a sheet. */
  hasFixedHeight?: boolean;
  /** Shows only this many weeks, from the week of `month` on, and pages by week. */
  visibleWeekCount?: number;
  /** The view that contains only the week rows, for locating a drop. */
  gridRef?: Ref<View>;
};

const MAX_WEEK_COUNT = 6;

/** Returns the weeks that a calendar with these props shows. */
export function getVisibleWeeks(
  month: CalendarDate,
  firstDayOfWeek: number,
  visibleWeekCount?: number,
): { startDate: CalendarDate; weekCount: number } {
  return visibleWeekCount
    ? { startDate: getWeekStart(month, firstDayOfWeek), weekCount: visibleWeekCount }
    : getMonthWeeks(month, firstDayOfWeek);
}

export function MiniCalendar({
  selectedDate,
  today,
  onSelect,
  month,
  onMonthChange,
  highlightedDate,
  markedDates,
  hasFixedHeight,
  visibleWeekCount,
  gridRef,
}: MiniCalendarProps): ReactElement {
  const translate = useTranslate();
  const { formatMonthYear } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const [uncontrolledMonth, setUncontrolledMonth] = useState(selectedDate ?? today);

  const pageDate = month ?? uncontrolledMonth;
  const monthStart = getMonthStart(pageDate);
  const { startDate: gridStart, weekCount } = getVisibleWeeks(
    pageDate,
    firstDayOfWeek,
    visibleWeekCount,
  );
  const dayCount = (hasFixedHeight ? MAX_WEEK_COUNT : weekCount) * DAYS_PER_WEEK;
  const weeks = chunk(listDates(gridStart, dayCount), DAYS_PER_WEEK);

  function shiftPage(offset: number): void {
    const nextDate = visibleWeekCount ? addWeeks(pageDate, offset) : addMonths(monthStart, offset);
    setUncontrolledMonth(nextDate);
    onMonthChange?.(nextDate);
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
          label={translate(visibleWeekCount ? "common.previousWeek" : "common.previousMonth")}
          onPress={() => shiftPage(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={sizes.iconMedium}
          label={translate(visibleWeekCount ? "common.nextWeek" : "common.nextMonth")}
          onPress={() => shiftPage(1)}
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
