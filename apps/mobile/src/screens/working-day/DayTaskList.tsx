import { memo, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { DraggableTask } from "@/components/drag/DraggableTask";
import { EmptyState } from "@/components/ui/EmptyState";
import { LONG_LIST_PROPS } from "@/components/ui/long-list";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useCellRemeasure } from "@/components/ui/use-cell-remeasure";
import { useSheetValue } from "@/components/ui/use-sheet-value";
import { usePullToRefresh } from "@/data/sync/hooks";
import type { Task } from "@/domain/rows";
import {
  WORKING_DAY_SECTIONS,
  type WorkingDaySection,
  type WorkingDaySections,
} from "@/domain/schedule/working-day";
import { TaskScheduleSheet } from "@/features/schedule/TaskScheduleSheet";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { sizes, spacing } from "@/theme";

type DayTaskListProps = {
  date: CalendarDate;
  /** The heading of the tasks that are due on `date`. */
  dateTitle: string;
  sections: WorkingDaySections;
  hasCompletedTasks: boolean;
  onAddTask: () => void;
};

type ListEntry = WorkingDaySection | Task;

export function DayTaskList({
  date,
  dateTitle,
  sections,
  hasCompletedTasks,
  onAddTask,
}: DayTaskListProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { contentStyle, onContentSizeChange } = useCellRemeasure();
  const { value: pickerTask, openSheet: openPicker, sheetProps } = useSheetValue<Task>();

  const entries = WORKING_DAY_SECTIONS.flatMap((section): ListEntry[] =>
    sections[section].length > 0 ? [section, ...sections[section]] : [],
  );

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (typeof entry !== "string") {
      return <DayTaskItem task={entry} date={date} onSchedule={openPicker} />;
    }
    return (
      <SectionHeader
        title={entry === "due" ? dateTitle : translate(`workingDay.sections.${entry}`)}
        color={entry === "overdue" ? "error" : undefined}
        style={styles.sectionHeader}
      />
    );
  }

  return (
    <>
      <FlatList
        {...pullToRefresh}
        testID="day-task-list"
        data={entries}
        keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.id)}
        renderItem={renderEntry}
        {...LONG_LIST_PROPS}
        contentContainerStyle={[
          entries.length > 0 ? styles.content : styles.emptyContent,
          contentStyle,
        ]}
        onContentSizeChange={onContentSizeChange}
        ListEmptyComponent={
          <EmptyState
            icon={hasCompletedTasks ? "checkmark-done-outline" : "sunny-outline"}
            title={translate(
              hasCompletedTasks ? "workingDay.allDoneTitle" : "workingDay.emptyTitle",
            )}
            action={{ label: translate("workingDay.emptyAction"), onPress: onAddTask }}
            style={styles.emptyState}
          />
        }
      />
      {pickerTask && <TaskScheduleSheet {...sheetProps} task={pickerTask} defaultDate={date} />}
    </>
  );
}

type DayTaskItemProps = { task: Task; date: CalendarDate; onSchedule: (task: Task) => void };

const DayTaskItem = memo(function DayTaskItem({
  task,
  date,
  onSchedule,
}: DayTaskItemProps): ReactElement {
  const translate = useTranslate();
  const handleSchedule = (): void => onSchedule(task);
  return (
    <DraggableTask task={task} onReleaseInPlace={handleSchedule}>
      <TaskListItem
        taskId={task.id}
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
