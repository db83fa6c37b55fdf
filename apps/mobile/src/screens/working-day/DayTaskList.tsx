import { xor } from "es-toolkit";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { type FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { unfreezeRows, useFrozenValue } from "@/components/lists/list-freeze";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useCellRemeasure } from "@/components/lists/use-cell-remeasure";
import { useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { RowBlock } from "@/domain/planning/block-status";
import {
  areDayRowsEqual,
  type DayListState,
  type DayRow,
  listDayRows,
} from "@/domain/planning/day-rows";
import { listDayItems } from "@/domain/schedule/schedule";
import type { WorkingDaySections } from "@/domain/schedule/working-day";
import { AgendaItem } from "@/features/schedule/AgendaItem";
import { useOpenItem } from "@/features/schedule/navigation";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { RescheduleSheet } from "@/features/task-menu/RescheduleSheet";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { type DayListProps, DayProjectItem, DayTaskItem } from "./DayListItems";
import { DaySectionHeader } from "./DaySectionHeader";

type DayTaskListProps = DayListProps & {
  /** The heading of the tasks that are due on `listDate`. */
  dateTitle: string;
  sections: WorkingDaySections;
  blocksByTaskId: Record<string, RowBlock>;
  isAllDone: boolean;
  onAddTask: () => void;
};

const DEFAULT_LIST_STATE: DayListState = { collapsedSections: [], foldedProjectIds: [] };

export function DayTaskList({
  listDate,
  today,
  isCompact,
  dateTitle,
  sections,
  blocksByTaskId,
  isAllDone,
  onAddTask,
}: DayTaskListProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const listRef = useRef<FlatList<DayRow>>(null);
  const remeasureCells = useCellRemeasure(listRef);
  useScrollToTop(listRef);
  const [listState, setListState] = useDevicePreference("workingDay.list", DEFAULT_LIST_STATE);
  const [isRescheduleOpen, setIsRescheduleOpen] = useState(false);
  const tasks = useTable("tasks");
  const openItem = useOpenItem();
  const day = useDaySchedule(listDate);
  // The timeline beside a compact list shows them.
  const futureItems = isCompact ? [] : listDayItems(day).filter((item) => item.isFutureOccurrence);
  const rows = useFrozenValue(
    listDayRows(tasks, sections, listState, futureItems),
    areDayRowsEqual,
  );
  const overdueIds = sections.overdue.filter(({ status }) => status !== "done").map(({ id }) => id);

  function updateListState(changes: Partial<DayListState>): void {
    unfreezeRows();
    setListState({ ...listState, ...changes });
  }

  function renderRow({ item: row }: { item: DayRow }): ReactElement {
    const listProps = { listDate, today, isCompact };
    switch (row.kind) {
      case "task":
        return <DayTaskItem {...listProps} taskId={row.key} block={blocksByTaskId[row.key]} />;
      case "futureOccurrence":
        return <AgendaItem item={row.item} date={listDate} onOpen={openItem} />;
      case "project":
        return (
          <DayProjectItem
            {...listProps}
            row={row}
            block={blocksByTaskId[row.taskId]}
            onToggle={(taskId) =>
              updateListState({ foldedProjectIds: xor(listState.foldedProjectIds, [taskId]) })
            }
          />
        );
      case "section":
        return (
          <DaySectionHeader
            row={row}
            title={row.key === "due" ? dateTitle : translate(`workingDay.sections.${row.key}`)}
            isCompact={isCompact}
            action={
              row.key === "overdue"
                ? {
                    label: translate("workingDay.reschedule"),
                    onPress: () => setIsRescheduleOpen(true),
                  }
                : undefined
            }
            onToggle={() =>
              updateListState({ collapsedSections: xor(listState.collapsedSections, [row.key]) })
            }
          />
        );
    }
  }

  return (
    <>
      <AnimatedList
        {...pullToRefresh}
        ref={listRef}
        testID="day-task-list"
        data={rows}
        renderItem={renderRow}
        {...LONG_LIST_PROPS}
        contentContainerStyle={[styles.content, rows.length > 0 && styles.aboveFloatingButton]}
        onContentSizeChange={remeasureCells}
        ListEmptyComponent={
          <EmptyState
            icon={isAllDone ? "cafe-outline" : "sunny-outline"}
            title={translate(isAllDone ? "workingDay.nothingLeft" : "workingDay.emptyTitle")}
            message={isAllDone ? undefined : translate("workingDay.emptyMessage")}
            action={{ label: translate("workingDay.emptyAction"), onPress: onAddTask }}
            style={styles.emptyState}
          />
        }
      />
      <RescheduleSheet
        isOpen={isRescheduleOpen}
        onClose={() => setIsRescheduleOpen(false)}
        taskIds={overdueIds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // In a browser, `touchAction` passes horizontal touches through to `PeriodSwipe`.
  content: { flexGrow: 1, touchAction: "pan-y" },
  aboveFloatingButton: { paddingBottom: sizes.floatingButtonClearance },
  emptyState: { paddingHorizontal: spacing.sm },
});
