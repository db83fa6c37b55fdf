import { chunk } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { WeekdayLabel } from "@/components/dates/WeekdayLabel";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useDeferredRows } from "@/components/lists/use-deferred-rows";
import { Text } from "@/components/primitives/Text";
import { usePullToRefresh } from "@/data/hooks/sync";
import { type DaySchedule, listDayItems } from "@/domain/schedule/schedule";
import { AgendaItem } from "@/features/schedule/AgendaItem";
import { useOpenItem } from "@/features/schedule/navigation";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, DAYS_PER_WEEK } from "@/lib/time";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { getMonthLaneCount } from "./month-layout";
import { MonthWeekRow } from "./MonthWeekRow";

type MonthViewProps = {
  days: readonly DaySchedule[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onNewEvent: (date: CalendarDate) => void;
  /** Given only while a filter is active. */
  onClearFilter?: () => void;
};

/** The estimated height of the header, filters and tab bar, used until the list is measured. */
const ESTIMATED_CHROME_HEIGHT = 220;
/** The approximate number of rows that are visible below the grid. */
const INITIAL_AGENDA_ROW_COUNT = 4;

/** The month grid and the agenda of the selected day. They scroll together, for small screens. */
export function MonthView({
  days,
  selectedDate,
  today,
  onSelect,
  onNewEvent,
  onClearFilter,
}: MonthViewProps): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const openItem = useOpenItem();
  const pullToRefresh = usePullToRefresh();
  const windowHeight = useWindowDimensions().height;
  const [listHeight, setListHeight] = useState(windowHeight - ESTIMATED_CHROME_HEIGHT);
  const weeks = chunk(days, DAYS_PER_WEEK);
  const laneCount = getMonthLaneCount(listHeight, weeks.length);
  const items = days.filter((day) => day.date === selectedDate).flatMap(listDayItems);
  const rows = useDeferredRows(items, INITIAL_AGENDA_ROW_COUNT, selectedDate);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden view reports a height of 0.
    if (layout.height > 0) {
      setListHeight(layout.height);
    }
  }

  return (
    <AnimatedList
      {...pullToRefresh}
      testID="month-view"
      onLayout={handleLayout}
      {...LONG_LIST_PROPS}
      initialNumToRender={INITIAL_AGENDA_ROW_COUNT}
      data={rows}
      renderItem={({ item }) => <AgendaItem item={item} date={selectedDate} onOpen={openItem} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <View aria-hidden style={styles.weekdays}>
            {days.slice(0, DAYS_PER_WEEK).map(({ date }, dayIndex) => (
              <View key={dayIndex} style={styles.weekday}>
                <WeekdayLabel date={date} />
              </View>
            ))}
          </View>
          {weeks.map((week, weekIndex) => (
            <MonthWeekRow
              key={weekIndex}
              days={week}
              laneCount={laneCount}
              selectedDate={selectedDate}
              today={today}
              onSelect={onSelect}
              onNewEvent={onNewEvent}
            />
          ))}
          <SectionHeader title={formatLongDate(selectedDate, today)} />
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyAgenda}>
          <Text color="textSecondary">
            {translate(onClearFilter ? "calendar.emptyFilteredDay" : "calendar.emptyDay")}
          </Text>
          <Button
            variant="tinted"
            size="small"
            icon={onClearFilter ? "close" : "calendar-clear-outline"}
            label={translate(onClearFilter ? "calendar.clearFilters" : "calendar.addEvent")}
            onPress={onClearFilter ?? (() => onNewEvent(selectedDate))}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In a browser, `touchAction` passes horizontal touches through to `PeriodSwipe`.
  content: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance, touchAction: "pan-y" },
  weekdays: {
    flexDirection: "row",
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  weekday: { flex: 1 },
  emptyAgenda: { alignItems: "flex-start", gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
