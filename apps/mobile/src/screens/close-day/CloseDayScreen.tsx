import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { StackScreen } from "@/components/layout/StackScreen";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { ListRow } from "@/components/lists/ListRow";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useToday } from "@/data/hooks/clock";
import { usePullToRefresh } from "@/data/hooks/sync";
import { partitionOpenTasks } from "@/domain/planning/close-day";
import { getFollowUpDate } from "@/domain/planning/working-hours";
import { listOpenDayTasks } from "@/domain/schedule/working-day";
import { PlanDaySheet } from "@/features/day-plan/PlanDaySheet";
import { useClosedDate } from "@/features/day-plan/use-closed-date";
import { useDayTasks } from "@/features/planning/use-day-tasks";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useRowBlocks } from "@/features/planning/use-row-blocks";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate, getWeekday } from "@/lib/time";
import { navigateBack } from "@/platform/navigation";
import { sizes } from "@/theme";

import { DaySummaryCard } from "./DaySummaryCard";
import { HoursSection } from "./HoursSection";
import { LeftoverHeader } from "./LeftoverHeader";
import { LeftoverTaskItem } from "./LeftoverTaskItem";
import { NextDaySection } from "./NextDaySection";

export function CloseDayScreen(): ReactElement {
  const translate = useTranslate();
  const { formatWeekday } = useFormatters();
  const pullToRefresh = usePullToRefresh();
  const input = usePlanningInput();
  const today = useToday();
  const { sections, progress } = useDayTasks(today, today);
  const blocksByTaskId = useRowBlocks(input, useDaySchedule(today));
  const [, setClosedDate] = useClosedDate();
  const planSheet = useSheetValue<CalendarDate>();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  const openTasks = listOpenDayTasks(sections);
  const { leftoverTasks, laterTasks } = partitionOpenTasks(input, today, openTasks, blocksByTaskId);
  const leftoverIds = useFrozenValue(leftoverTasks.map((task) => task.id));
  const laterIds = useFrozenValue(laterTasks.map((task) => task.id));
  const nextDate = getFollowUpDate(input.user, today);
  const planDate = planSheet.value ?? nextDate;
  const isTomorrow = nextDate === addDays(today, 1);
  const day = formatWeekday(getWeekday(nextDate));

  function closeDay(): void {
    setClosedDate(today);
    navigateBack();
  }

  const header = (
    <>
      <DaySummaryCard date={today} progress={progress} />
      <HoursSection date={today} />
      <LeftoverHeader tasks={leftoverTasks} today={today} />
    </>
  );
  const footer = (
    <>
      {laterIds.length > 0 && <SectionHeader title={translate("closeDay.stillToCome")} />}
      {laterIds.map((taskId) => (
        <TaskListItem
          key={taskId}
          taskId={taskId}
          listDate={today}
          block={blocksByTaskId[taskId]}
          showParent
        />
      ))}
      <NextDaySection date={nextDate} today={today} />
    </>
  );

  return (
    <StackScreen title={translate("closeDay.title")}>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={leftoverIds}
        keyExtractor={(taskId) => taskId}
        renderItem={({ item }) => (
          <LeftoverTaskItem taskId={item} today={today} block={blocksByTaskId[item]} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ListRow
            icon="checkmark-done-outline"
            iconColor="primary"
            title={translate("closeDay.nothingLeft")}
          />
        }
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter style={styles.footer}>
        <Button
          variant="tinted"
          label={translate("common.done")}
          onPress={closeDay}
          style={styles.button}
        />
        <Button
          label={translate(isTomorrow ? "planDay.planTomorrow" : "closeDay.planDay", { day })}
          onPress={() => planSheet.openSheet(nextDate)}
          style={styles.button}
        />
      </ScreenFooter>
      <PlanDaySheet
        {...planSheet.sheetProps}
        date={planDate}
        today={today}
        onSelectDate={planSheet.openSheet}
        onAddTask={() => setIsQuickAddOpen(true)}
      />
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onClose={() => setIsQuickAddOpen(false)}
        defaults={{ dueDate: planDate }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The padding lets the last row scroll above the Undo toast.
  content: { paddingBottom: sizes.floatingButtonClearance },
  footer: { flexDirection: "row" },
  button: { flexGrow: 1, flexShrink: 1 },
});
