import { useScrollToTop } from "expo-router";
import { memo, type ReactElement, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCellRemeasure } from "@/components/lists/use-cell-remeasure";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useRow } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import {
  WORKING_DAY_SECTIONS,
  type WorkingDaySection,
  type WorkingDaySections,
} from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { TaskScheduleSheet } from "@/features/schedule/TaskScheduleSheet";
import { DraggableTask } from "@/features/tasks/DraggableTask";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";
import { sizes, spacing } from "@/theme";

type DayTaskListProps = {
  date: CalendarDate;
  /** The heading of the tasks that are due on `date`. */
  dateTitle: string;
  sections: WorkingDaySections;
  isAllDone: boolean;
  onAddTask: () => void;
};

function isSection(key: string): key is WorkingDaySection {
  return WORKING_DAY_SECTIONS.some((section) => section === key);
}

export function DayTaskList({
  date,
  dateTitle,
  sections,
  isAllDone,
  onAddTask,
}: DayTaskListProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const listRef = useRef<FlatList<string>>(null);
  const remeasureCells = useCellRemeasure(listRef);
  useScrollToTop(listRef);
  const { value: pickerTask, openSheet: openPicker, sheetProps } = useSheetValue<Task>();

  // Section names and task ids, which most edits do not change.
  const keys = useStableValue(
    WORKING_DAY_SECTIONS.flatMap((section) =>
      sections[section].length > 0 ? [section, ...sections[section].map(({ id }) => id)] : [],
    ),
  );

  function renderEntry({ item: key }: { item: string }): ReactElement {
    if (!isSection(key)) {
      return <DayTaskItem taskId={key} date={date} onSchedule={openPicker} />;
    }
    return (
      <SectionHeader
        title={key === "due" ? dateTitle : translate(`workingDay.sections.${key}`)}
        color={key === "overdue" ? "error" : undefined}
        style={styles.sectionHeader}
      />
    );
  }

  return (
    <>
      <FlatList
        {...pullToRefresh}
        ref={listRef}
        testID="day-task-list"
        data={keys}
        keyExtractor={(key) => key}
        renderItem={renderEntry}
        {...LONG_LIST_PROPS}
        contentContainerStyle={keys.length > 0 ? styles.content : styles.emptyContent}
        onContentSizeChange={remeasureCells}
        ListEmptyComponent={
          <EmptyState
            icon={isAllDone ? "checkmark-done-outline" : "sunny-outline"}
            title={translate(isAllDone ? "workingDay.allDoneTitle" : "workingDay.emptyTitle")}
            message={isAllDone ? undefined : translate("workingDay.emptyMessage")}
            action={{ label: translate("workingDay.emptyAction"), onPress: onAddTask }}
            style={styles.emptyState}
          />
        }
      />
      {pickerTask && <TaskScheduleSheet {...sheetProps} task={pickerTask} defaultDate={date} />}
    </>
  );
}

type DayTaskItemProps = { taskId: string; date: CalendarDate; onSchedule: (task: Task) => void };

const DayTaskItem = memo(function DayTaskItem({
  taskId,
  date,
  onSchedule,
}: DayTaskItemProps): ReactElement | null {
  const translate = useTranslate();
  const task = useRow("tasks", taskId);
  if (!task) {
    return null;
  }

  const handleSchedule = (): void => onSchedule(task);
  return (
    <DraggableTask task={task} onReleaseInPlace={handleSchedule}>
      <TaskListItem
        taskId={taskId}
        isCompact
        hiddenDueDate={date}
        accessibilityActions={[
          { label: translate("schedule.scheduleTask"), onPress: handleSchedule },
        ]}
      />
    </DraggableTask>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButtonClearance },
  emptyContent: { flexGrow: 1 },
  emptyState: { paddingHorizontal: spacing.sm },
  sectionHeader: { minHeight: 38, marginBottom: -spacing.xs, paddingHorizontal: spacing.md },
});
