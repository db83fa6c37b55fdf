import { upperFirst } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DaySelector } from "@/components/dates/DaySelector";
import { DragProvider } from "@/components/drag/DragProvider";
import { HiddenDuringDrag } from "@/components/drag/HiddenDuringDrag";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { TabScreen } from "@/components/layout/TabScreen";
import { useToday } from "@/data/hooks/clock";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useSelectedDate } from "@/features/schedule/use-selected-date";
import { useFormatters, useTranslate } from "@/i18n";
import { countDaysBetween, getWeekday } from "@/lib/time";
import { createThemedStyles, sizes } from "@/theme";

import { DayProgressLine } from "./DayProgressLine";
import { DayTaskList } from "./DayTaskList";
import { DayTimeline } from "./DayTimeline";
import { DragHint } from "./DragHint";
import { PlanDaySheet } from "./plan/PlanDaySheet";
import { useWorkingDay } from "./use-working-day";

export function WorkingDayScreen(): ReactElement {
  const translate = useTranslate();
  const { formatLongDate, formatRelativeDate, formatWeekday } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const { day, sections, unscheduledTasks, progress, plannedMinutes, markedDates } = useWorkingDay(
    date,
    today,
  );
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const [isHintDismissed, setIsHintDismissed] = useDevicePreference(
    "workingDay.isHintDismissed",
    false,
  );

  const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
  const title = hasRelativeName
    ? formatRelativeDate(date, today)
    : upperFirst(formatWeekday(getWeekday(date)));

  return (
    <DragProvider>
      <TabScreen
        isFullWidth
        documentTitle={translate("more.tabs.workingDay")}
        title={title}
        subtitle={formatLongDate(date, today)}
        onSubtitlePress={() => setIsDatePickerOpen(true)}
        actions={
          <>
            <IconButton
              icon="search-outline"
              label={translate("common.search")}
              onPress={() => router.navigate("/search")}
            />
            <IconButton
              icon="color-wand-outline"
              label={translate("planDay.title")}
              disabled={date < today}
              onPress={() => setIsPlanOpen(true)}
            />
          </>
        }
      >
        <DaySelector
          selectedDate={date}
          today={today}
          markedDates={markedDates}
          onSelect={selectDate}
        />
        <DayProgressLine progress={progress} plannedMinutes={plannedMinutes} />
        <View style={styles.columns}>
          <View style={styles.listColumn}>
            <DayTaskList
              key={date}
              date={date}
              dateTitle={title}
              sections={sections}
              isAllDone={progress.doneCount > 0 && progress.doneCount === progress.totalCount}
              onAddTask={() => setIsQuickAddOpen(true)}
            />
            {!isHintDismissed && unscheduledTasks.length > 0 && (
              <DragHint onDismiss={() => setIsHintDismissed(true)} />
            )}
          </View>
          <DayTimeline
            day={day}
            unscheduledTasks={unscheduledTasks}
            onTaskDrop={() => setIsHintDismissed(true)}
          />
        </View>
        <HiddenDuringDrag>
          <FloatingButton
            label={translate("workingDay.addTask")}
            onPress={() => setIsQuickAddOpen(true)}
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
      <PlanDaySheet
        isOpen={isPlanOpen}
        onClose={() => setIsPlanOpen(false)}
        date={date}
        today={today}
        onSelectDate={selectDate}
        onAddTask={() => setIsQuickAddOpen(true)}
      />
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onClose={() => setIsQuickAddOpen(false)}
        defaults={{ dueDate: date }}
      />
    </DragProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: {
    flex: 1,
    flexDirection: "row",
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  listColumn: {
    width: "45%",
    minWidth: 156,
    borderRightWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
