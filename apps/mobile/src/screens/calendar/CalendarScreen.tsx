import { useScrollToTop } from "expo-router";
import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DragProvider } from "@/components/drag/DragProvider";
import { HiddenDuringDrag } from "@/components/drag/HiddenDuringDrag";
import { PeriodSwipe } from "@/components/drag/PeriodSwipe";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { TabScreen } from "@/components/layout/TabScreen";
import { EdgeFade } from "@/components/primitives/EdgeFade";
import { useToday } from "@/data/hooks/clock";
import { useTable, useTableSelector } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { EMPTY_FILTER, getFilterMatcher, isFilterActive } from "@/domain/filters/filters";
import { filterSchedule } from "@/domain/schedule/schedule";
import { FilterChips } from "@/features/filters/FilterChips";
import { useItemFilter } from "@/features/filters/use-item-filter";
import { useOpenNewEventOnDate } from "@/features/schedule/navigation";
import { useSchedule } from "@/features/schedule/use-schedule";
import { useSelectedDate } from "@/features/schedule/use-selected-date";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { addDays } from "@/lib/time";
import { spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import { addPeriods, CALENDAR_VIEWS, type CalendarView, getPeriod } from "./calendar-period";
import { CalendarFailureChip } from "./CalendarFailureChip";
import { EmptyCalendarHint } from "./EmptyCalendarHint";
import { MonthView } from "./MonthView";
import { MultiDayView } from "./MultiDayView";
import { PeriodButtons } from "./PeriodButtons";
import { RetainedView } from "./RetainedView";
import { UnscheduledTray } from "./UnscheduledTray";

/** In a narrow window, `MAX_NARROW_TITLE_LENGTH` characters fit beside the view switch. */
const MAX_NARROW_TITLE_LENGTH = 7;
const SHORT_MONTH_LENGTH = 3;

export function CalendarScreen(): ReactElement {
  const translate = useTranslate();
  const { formatDateRange, formatMonth } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const [view, setView] = useDevicePreference<CalendarView>("calendar.view", "week");
  const [isTrayOpen, setIsTrayOpen] = useDevicePreference("calendar.isTrayOpen", false);
  const [filter, setFilter] = useItemFilter("calendar");
  const openNewEventOnDate = useOpenNewEventOnDate(filter);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [todayJumpCount, setTodayJumpCount] = useState(0);

  const isNarrowWindow = useIsNarrowWindow();
  const monthName = formatMonth(date);
  const isMonthNameTooLong = isNarrowWindow && monthName.length > MAX_NARROW_TITLE_LENGTH;

  const hasTimeline = view !== "month";
  const { startDate, dayCount } = getPeriod(view, date, firstDayOfWeek);
  const endDate = addDays(startDate, dayCount - 1);
  const rangeText = formatDateRange(startDate, endDate, isNarrowWindow ? today : undefined);
  const matcher = getFilterMatcher(
    filter,
    useTable("tasks"),
    useTable("contexts"),
    useTable("contacts"),
  );
  const days = filterSchedule(useSchedule(startDate, dayCount), matcher);
  const hasEvents = useTableSelector((tables) => tables.events.size > 0);
  const isHintVisible =
    hasTimeline && !isTrayOpen && !hasEvents && days.every((day) => day.blocks.length === 0);

  function movePeriod(periodCount: number): void {
    selectDate(addPeriods(view, date, periodCount));
  }

  function jumpToToday(): void {
    selectDate(today);
    setTodayJumpCount(todayJumpCount + 1);
  }

  // A calendar has no top, so a press on its selected tab returns to today.
  const tabPressRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabPressRef, () => ({ scrollToTop: jumpToToday }));
  useScrollToTop(tabPressRef);

  return (
    <DragProvider>
      <TabScreen
        isFullWidth
        documentTitle={translate("more.tabs.calendar")}
        title={isMonthNameTooLong ? monthName.slice(0, SHORT_MONTH_LENGTH) : monthName}
        subtitle={hasTimeline ? rangeText : date.slice(0, 4)}
        onSubtitlePress={() => setIsDatePickerOpen(true)}
        actions={
          <SegmentedSwitch
            options={CALENDAR_VIEWS.map((value) => ({
              value,
              label: translate(`calendar.${value}`),
            }))}
            value={view}
            onChange={setView}
            style={styles.viewSwitch}
          />
        }
      >
        <View style={styles.toolbar}>
          <View style={styles.chips}>
            <ChipRow>
              <CalendarFailureChip />
              <FilterChips filter={filter} onChange={setFilter} />
              {hasTimeline && (
                <Chip
                  label={translate("calendar.unscheduled")}
                  isSelected={isTrayOpen}
                  onPress={() => setIsTrayOpen(!isTrayOpen)}
                />
              )}
            </ChipRow>
            <EdgeFade />
          </View>
          <PeriodButtons view={view} onMove={movePeriod} onJumpToToday={jumpToToday} />
        </View>
        {hasTimeline && isTrayOpen && (
          <UnscheduledTray selectedDate={date} today={today} matchesTask={matcher.matchesTask} />
        )}
        <PeriodSwipe startDate={startDate} onSwipe={movePeriod}>
          <RetainedView>
            {hasTimeline && (
              <MultiDayView
                startDate={startDate}
                days={days}
                today={today}
                filter={filter}
                scrollResetKey={todayJumpCount}
              />
            )}
          </RetainedView>
          <RetainedView>
            {!hasTimeline && (
              <MonthView
                days={days}
                selectedDate={date}
                today={today}
                onSelect={selectDate}
                onNewEvent={openNewEventOnDate}
                onClearFilter={isFilterActive(filter) ? () => setFilter(EMPTY_FILTER) : undefined}
              />
            )}
          </RetainedView>
        </PeriodSwipe>
        {isHintVisible && <EmptyCalendarHint />}
        <HiddenDuringDrag>
          <FloatingButton
            label={translate("schedule.newEvent")}
            onPress={() => openNewEventOnDate(date)}
          />
        </HiddenDuringDrag>
      </TabScreen>
      <DatePickerSheet
        isOpen={isDatePickerOpen}
        onClose={() => setIsDatePickerOpen(false)}
        selectedDate={date}
        today={today}
        onSelect={selectDate}
      />
    </DragProvider>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { marginLeft: spacing.xs, marginRight: spacing.sm },
  toolbar: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs + spacing.xxs },
  chips: { flex: 1 },
});
