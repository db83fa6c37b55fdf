import { useScrollToTop } from "expo-router";
import type { ReactElement, RefObject } from "react";
import { type FlatList, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";

import { useFrozenValue } from "@/components/lists/list-freeze";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useCellRemeasure } from "@/components/lists/use-cell-remeasure";
import { useRowTransition } from "@/components/lists/use-row-transition";
import { usePullToRefresh } from "@/data/hooks/sync";
import type { TaskListRow, TaskView } from "@/domain/task-list/list-rows";
import { motion, sizes } from "@/theme";

import { type CellHandlers, TaskListCell } from "./TaskListCell";
import type { MoveHandler } from "./use-move-tasks";
import { useResumeAutoScroll } from "./use-resume-auto-scroll";
import { useTreeDrag } from "./use-tree-drag";

type TaskListProps = CellHandlers & {
  ref: RefObject<FlatList<TaskListRow> | null>;
  rows: TaskListRow[];
  view: TaskView;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  isCalendarOpen: boolean;
  emptyState: ReactElement;
  onMove: MoveHandler;
};

/** Turns off the list's fade and zoom of a dragged cell, which has its own style. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

export function TaskList(props: TaskListProps): ReactElement {
  const { ref, rows, view, selectedIds, isCalendarOpen, emptyState, onMove, ...handlers } = props;
  const pullToRefresh = usePullToRefresh();
  const frozenRows = useFrozenValue(rows, Object.is);
  const { displayedRows, preview, minContentHeight, setContentHeight, panGesture, dragProps } =
    useTreeDrag(frozenRows, onMove);
  const remeasureCells = useCellRemeasure(ref, displayedRows);
  const { handleScroll, resumeAutoScroll } = useResumeAutoScroll(ref);
  useScrollToTop(ref);

  function renderRow({ item }: { item: TaskListRow }): ReactElement {
    return (
      <TaskListCell
        {...item}
        {...handlers}
        view={view}
        isSelecting={selectedIds !== null}
        isSelected={selectedIds?.has(item.taskId) ?? false}
        isCalendarOpen={isCalendarOpen}
        dropTarget={preview?.taskId === item.taskId ? preview.target : undefined}
        listGesture={panGesture}
      />
    );
  }

  function handleContentSizeChange(_width: number, height: number): void {
    setContentHeight(height);
    remeasureCells?.();
    if (preview) {
      resumeAutoScroll();
    }
  }

  const transitionProps = useRowTransition({
    rows: displayedRows,
    getKey: getTaskId,
    renderItem: renderRow,
    // During a drag and its drop, `ReorderableList` moves the rows.
    isEnabled: preview === null,
  });
  const listProps = {
    ...LONG_LIST_PROPS,
    ...pullToRefresh,
    ...transitionProps,
    testID: "task-list",
    ListEmptyComponent: emptyState,
    contentContainerStyle: [styles.content, { minHeight: minContentHeight }],
    onContentSizeChange: handleContentSizeChange,
  };

  if (view === "flat") {
    return <Animated.FlatList ref={ref} {...listProps} keyExtractor={getTaskId} />;
  }
  return (
    <ReorderableList
      ref={ref}
      {...listProps}
      {...dragProps}
      onScroll={handleScroll}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      animationDuration={motion.exitMs}
    />
  );
}

function getTaskId(row: TaskListRow): string {
  return row.taskId;
}

const styles = StyleSheet.create({
  // In a browser, a row dragged past the end would extend the scroll range without limit.
  content: { flexGrow: 1, overflow: "hidden", paddingBottom: sizes.floatingButtonClearance },
});
