import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { IconButton } from "@/components/buttons/IconButton";
import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DragProvider } from "@/components/drag/DragProvider";
import { HiddenDuringDrag } from "@/components/drag/HiddenDuringDrag";
import { PeriodSwipe } from "@/components/drag/PeriodSwipe";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { TabScreen } from "@/components/layout/TabScreen";
import { Text } from "@/components/primitives/Text";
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
import { MonthView } from "./MonthView";
import { RetainedView } from "./RetainedView";
import { UnscheduledTray } from "./UnscheduledTray";
import { WeekView } from "./WeekView";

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

  const isWeek = view === "week";
  const { startDate, dayCount } = getPeriod(view, date, firstDayOfWeek);
  const matcher = getFilterMatcher(
    filter,
    useTable("tasks"),
    useTable("contexts"),
    useTable("contacts"),
  );
  const days = filterSchedule(useSchedule(startDate, dayCount), matcher);
  const hasEvents = useTableSelector((tables) => tables.events.size > 0);
  const isHintVisible =
    isWeek && !isTrayOpen && !hasEvents && days.every((day) => day.blocks.length === 0);

  function jumpToToday(): void {
    selectDate(today);
    setTodayJumpCount(todayJumpCount + 1);
  }

  return (
    <DragProvider>
      <TabScreen
        isFullWidth
        documentTitle={translate("more.tabs.calendar")}
        title={isMonthNameTooLong ? monthName.slice(0, SHORT_MONTH_LENGTH) : monthName}
        subtitle={
          isWeek ? formatDateRange(startDate, addDays(startDate, dayCount - 1)) : date.slice(0, 4)
        }
        onSubtitlePress={() => setIsDatePickerOpen(true)}
        actions={
          <>
            <SegmentedSwitch
              options={CALENDAR_VIEWS.map((value) => ({
                value,
                label: translate(`calendar.${value}`),
              }))}
              value={view}
              onChange={setView}
              style={styles.viewSwitch}
            />
            <IconButton
              icon="today-outline"
              label={translate("calendar.goToToday")}
              onPress={jumpToToday}
            />
          </>
        }
      >
        <ChipRow>
          <FilterChips filter={filter} onChange={setFilter} />
          {isWeek && (
            <Chip
              icon="file-tray-outline"
              label={translate("calendar.unscheduled")}
              isSelected={isTrayOpen}
              onPress={() => setIsTrayOpen(!isTrayOpen)}
            />
          )}
          {!hasEvents && (
            <Chip
              icon="download-outline"
              label={translate("imports.title")}
              isPlaceholder
              onPress={() => router.navigate("/import")}
            />
          )}
        </ChipRow>
        {isWeek && isTrayOpen && (
          <UnscheduledTray selectedDate={date} today={today} matchesTask={matcher.matchesTask} />
        )}
        {isHintVisible && (
          <Text variant="label" color="textSecondary" style={styles.hint}>
            {translate("calendar.emptyWeekHint")}
          </Text>
        )}
        <PeriodSwipe onSwipe={(periodCount) => selectDate(addPeriods(view, date, periodCount))}>
          <RetainedView>
            {isWeek && (
              <WeekView
                startDate={startDate}
                days={days}
                today={today}
                filter={filter}
                scrollResetKey={todayJumpCount}
              />
            )}
          </RetainedView>
          <RetainedView>
            {!isWeek && (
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
  hint: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  viewSwitch: { marginHorizontal: spacing.xs },
});
