import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { DragItem } from "@/components/drag/drag-context";
import { DragArea, type DragTarget } from "@/components/drag/DragArea";
import { type GridDrop, useDropGrid } from "@/components/drag/use-drop-grid";
import type { BarLayout } from "@/domain/schedule/bar-layout";
import { isItemDone, isItemEditable, type ScheduleItem } from "@/domain/schedule/items";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useOpenItem } from "@/features/schedule/navigation";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { getHorizontalBounds } from "@/features/time-grid/timeline-metrics";
import { type CalendarDate, moveRange, MS_PER_DAY } from "@/lib/time";
import { createThemedStyles, radius, sizes } from "@/theme";

type AllDayDragAreaProps = {
  dates: readonly CalendarDate[];
  layout: BarLayout<ScheduleItem>;
  height: number;
  children: ReactNode;
};

/** The part of a bar that lies on one day. */
type BarTarget = DragTarget & { barIndex: number; dayIndex: number };

/** A read-only bar is a target too, so that dragging it does not swipe to another period. */
function listBarTargets(
  { bars, laneCount }: BarLayout<ScheduleItem>,
  dayWidth: number,
  rowHeight: number,
): BarTarget[] {
  const height = rowHeight / laneCount;
  return bars.flatMap(({ value, dayIndex: firstDayIndex, dayCount, laneIndex }, barIndex) =>
    Array.from({ length: dayCount }, (_, offset) => {
      const dayIndex = firstDayIndex + offset;
      const item: DragItem =
        !value.event && isItemEditable(value) && !isItemDone(value)
          ? { kind: "task", id: value.task.id }
          : { kind: "block", id: `${value.key}/${dayIndex}` };
      const frame = { x: dayIndex * dayWidth, y: laneIndex * height, width: dayWidth, height };
      return { ...frame, item, needsLongPress: true, barIndex, dayIndex };
    }),
  );
}

/** Lets a bar be dragged to another day. A task can also be dropped on the timeline below. */
export function AllDayDragArea({
  dates,
  layout,
  height,
  children,
}: AllDayDragAreaProps): ReactElement {
  const styles = useStyles();
  const openItem = useOpenItem();
  const { moveTasks } = useDayMoves();
  const { setItemRange } = useScheduleActions();
  const [width, setWidth] = useState(0);
  const targets = listBarTargets(layout, width / dates.length, height);

  function findDraggedBar({ id }: DragItem): { item: ScheduleItem; dayIndex: number } | undefined {
    const target = targets.find(({ item }) => item.id === id);
    const item = target && layout.bars[target.barIndex]?.value;
    return item && { item, dayIndex: target.dayIndex };
  }

  /** Returns what `drop` would do; undefined if it would change nothing. */
  function findDropAction({ item: dragItem, cell }: GridDrop): (() => unknown) | undefined {
    const bar = findDraggedBar(dragItem);
    const date = dates[cell.columnIndex];
    if (!bar || !date || bar.dayIndex === cell.columnIndex) {
      return undefined;
    }
    const { item } = bar;
    if (dragItem.kind === "task") {
      return () => moveTasks([dragItem.id], date, { blocks: [], movesDeadline: true });
    }
    const startMs = item.startMs + (cell.columnIndex - bar.dayIndex) * MS_PER_DAY;
    return item.event && isItemEditable(item)
      ? (): unknown => setItemRange(item, moveRange(item, startMs, "UTC"))
      : undefined;
  }

  function handleReleaseInPlace(dragItem: DragItem): void {
    const bar = findDraggedBar(dragItem);
    if (bar) {
      openItem(bar.item);
    }
  }

  const { gridRef, hover } = useDropGrid({
    columnCount: dates.length,
    rowCount: 1,
    onDrop: (drop) => findDropAction(drop)?.(),
  });

  return (
    <View
      ref={gridRef}
      collapsable={false}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {hover && findDropAction(hover) && (
        <View
          style={[styles.dropMark, getHorizontalBounds(hover.cell.columnIndex, dates.length)]}
        />
      )}
      <DragArea
        testId="all-day-drag-area"
        targets={targets}
        onReleaseInPlace={handleReleaseInPlace}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </DragArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dropMark: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    borderColor: colors.primary,
    borderRadius: radius.block,
    backgroundColor: colors.primaryTint,
  },
}));
