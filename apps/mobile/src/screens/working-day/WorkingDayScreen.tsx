import { type ReactElement, useState } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DaySelector } from "@/components/dates/DaySelector";
import { DragProvider } from "@/components/drag/DragProvider";
import { HiddenDuringDrag } from "@/components/drag/HiddenDuringDrag";
import { PeriodSwipe } from "@/components/drag/PeriodSwipe";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { TabScreen } from "@/components/layout/TabScreen";
import { useToday } from "@/data/hooks/clock";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { PlanDaySheet } from "@/features/day-plan/PlanDaySheet";
import { SetupCard } from "@/features/onboarding/SetupCard";
import { useFormatDayName } from "@/features/planning/use-format-day-name";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useSelectedDate } from "@/features/schedule/use-selected-date";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays } from "@/lib/time";

import { DayColumns } from "./DayColumns";
import { DayHeaderActions } from "./DayHeaderActions";
import { DayNoticeBar } from "./DayNoticeBar";
import { DayProgressLine } from "./DayProgressLine";
import { DayTaskList } from "./DayTaskList";
import { DayTimeline } from "./DayTimeline";
import { DragHint } from "./DragHint";
import type { DayLayout } from "./LayoutHandle";
import { useWorkingDay } from "./use-working-day";

export function WorkingDayScreen(): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const formatDayName = useFormatDayName();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const {
    day,
    sections,
    blocksByTaskId,
    unscheduledTasks,
    progress,
    plannedMinutes,
    notice,
    markedDates,
  } = useWorkingDay(date, today);
  const [layout, setLayout] = useDevicePreference<DayLayout>("workingDay.layout", "split");
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const [isHintDismissed, setIsHintDismissed] = useDevicePreference(
    "workingDay.isHintDismissed",
    false,
  );

  const openQuickAdd = (): void => setIsQuickAddOpen(true);
  const title = formatDayName(date, today);
  const renderList = (isCompact: boolean): ReactElement => (
    <>
      <DayTaskList
        key={date}
        listDate={date}
        today={today}
        isCompact={isCompact}
        dateTitle={title}
        sections={sections}
        blocksByTaskId={blocksByTaskId}
        isAllDone={notice?.kind === "finished"}
        onAddTask={openQuickAdd}
      />
      {!isHintDismissed && layout === "split" && unscheduledTasks.length > 0 && (
        <DragHint onDismiss={() => setIsHintDismissed(true)} />
      )}
    </>
  );
  const timeline = (
    <DayTimeline
      day={day}
      unscheduledTasks={unscheduledTasks}
      hasDueTasks={layout === "timeline"}
      onTaskDrop={() => setIsHintDismissed(true)}
    />
  );

  return (
    <DragProvider>
      <TabScreen
        isFullWidth
        documentTitle={translate("more.tabs.workingDay")}
        title={title}
        subtitle={formatLongDate(date, today)}
        onSubtitlePress={() => setIsDatePickerOpen(true)}
        actions={
          <DayHeaderActions
            date={date}
            today={today}
            onShowToday={() => selectDate(today)}
            onPlan={() => setIsPlanOpen(true)}
          />
        }
      >
        <DaySelector
          selectedDate={date}
          today={today}
          markedDates={markedDates}
          onSelect={selectDate}
        />
        <DayProgressLine progress={progress} plannedMinutes={plannedMinutes} />
        <SetupCard />
        <DayNoticeBar key={date} notice={notice} onReplan={() => setIsPlanOpen(true)} />
        <PeriodSwipe startDate={date} onSwipe={(dayCount) => selectDate(addDays(date, dayCount))}>
          <DayColumns
            layout={layout}
            onLayoutChange={setLayout}
            renderList={renderList}
            timeline={timeline}
          />
        </PeriodSwipe>
        <HiddenDuringDrag>
          <FloatingButton label={translate("workingDay.addTask")} onPress={openQuickAdd} />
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
        onAddTask={openQuickAdd}
      />
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onClose={() => setIsQuickAddOpen(false)}
        defaults={{ dueDate: date }}
      />
    </DragProvider>
  );
}
