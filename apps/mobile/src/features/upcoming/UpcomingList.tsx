import { isEqual } from "es-toolkit";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import { type DragItem, useIsDragging } from "@/components/drag/drag-context";
import { DropZone } from "@/components/drag/DropZone";
import { useDropList } from "@/components/drag/use-drop-list";
import { useEdgeAutoScroll } from "@/components/drag/use-edge-auto-scroll";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { getDragWindowSize, LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useCellRemeasure } from "@/components/lists/use-cell-remeasure";
import { useRowTransition } from "@/components/lists/use-row-transition";
import { useCurrentUser } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { getDragOptions, listUpcomingRows, type UpcomingRow } from "@/domain/planning/upcoming";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import type { CalendarDate } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";
import { sizes } from "@/theme";

import { DayEvents } from "./DayEvents";
import { DayHeading } from "./DayHeading";
import { UpcomingTask } from "./UpcomingTask";

type UpcomingListProps = {
  days: readonly DaySchedule[];
  today: CalendarDate;
  header?: ReactElement;
  /** Set in selection mode. */
  selectedIds?: ReadonlySet<string> | null;
  /** Without it, the tasks cannot be selected. */
  onToggleSelected?: (taskId: string) => void;
  /** Receives the task of each row, in order. A task can have several rows. */
  onTaskIdsChange?: (taskIds: string[]) => void;
  onEndReached?: () => void;
};

/** The events, tasks and load of `days`. A task drags to another day. It needs a `DragProvider`. */
export function UpcomingList({
  days,
  today,
  header,
  selectedIds,
  onToggleSelected,
  onTaskIdsChange,
  onEndReached,
}: UpcomingListProps): ReactElement {
  const pullToRefresh = usePullToRefresh();
  const { moveTasks } = useDayMoves();
  const isDragging = useIsDragging();
  const retainedIds = useRecentlyCompletedIds();
  const { id: userId } = useCurrentUser();
  const currentRows = listUpcomingRows(days, userId, retainedIds);
  const rows = useFrozenValue(currentRows, isEqual);
  const taskIds = useStableValue(
    currentRows.flatMap((row) => (row.kind === "task" ? row.task.id : [])),
  );
  useEffect(() => onTaskIdsChange?.(taskIds), [taskIds, onTaskIdsChange]);
  const listRef = useAnimatedRef<FlatList<UpcomingRow>>();
  const remeasureCells = useCellRemeasure(listRef, rows);
  useScrollToTop(listRef);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const [contentHeight, setContentHeight] = useState(0);

  function handleDrop(item: DragItem, date: CalendarDate): void {
    const row = rows.find(({ key }) => key === item.id);
    if (row?.kind === "task" && row.date !== date) {
      void moveTasks([row.task.id], date, getDragOptions(row));
    }
  }

  function handleContentSizeChange(_width: number, height: number): void {
    setContentHeight(height);
    remeasureCells?.();
  }

  const { viewportRef, addZone, hoveredZoneId, scrolledScreenCount, measurement } = useDropList({
    scrollY,
    onDrop: handleDrop,
  });
  useEdgeAutoScroll({
    isActive: isDragging,
    scrollRef: listRef,
    scrollY,
    contentHeight,
    measurement,
  });

  function renderRow({ item: row }: { item: UpcomingRow }): ReactElement {
    return (
      <DropZone zoneId={row.date} isHovered={row.date === hoveredZoneId} onMeasure={addZone}>
        {row.kind === "day" && <DayHeading date={row.date} today={today} />}
        {row.kind === "events" && <DayEvents items={row.items} date={row.date} />}
        {row.kind === "task" && (
          <UpcomingTask
            row={row}
            today={today}
            isSelected={selectedIds?.has(row.task.id)}
            onToggleSelected={onToggleSelected}
          />
        )}
      </DropZone>
    );
  }

  const transitionProps = useRowTransition({
    rows,
    getKey: (row) => row.key,
    renderItem: renderRow,
  });

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <Animated.FlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        {...transitionProps}
        ref={listRef}
        testID="upcoming-list"
        // A drag ends if its row unmounts.
        windowSize={getDragWindowSize(scrolledScreenCount)}
        ListHeaderComponent={header}
        onScroll={handleScroll}
        onEndReached={onEndReached}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: sizes.floatingButtonClearance },
});
