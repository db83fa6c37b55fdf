import type { DragItem } from "@/components/drag/drag-context";
import type { GridDrop } from "@/components/drag/use-drop-grid";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import {
  getDefaultBlockRange,
  getMovedRange,
  getResizedRange,
  SLOT_MINUTES,
} from "@/domain/schedule/slots";
import { moveRange, type TimeRange } from "@/lib/time";

/** `item` is null for a task that is dragged in from a list. */
export type ResolvedDrop = { item: ScheduleItem | null; range: TimeRange };

export function findDraggedBlock(
  days: readonly DaySchedule[],
  dragItem: DragItem,
): ScheduleBlock | undefined {
  return days.flatMap((day) => day.blocks).find(({ key }) => key === dragItem.id);
}

/** Returns the time range of a drop on the timeline; null if its block no longer exists. */
export function resolveDrop(
  { item: dragItem, cell }: GridDrop,
  days: readonly DaySchedule[],
  timeZone: string,
  /** The block that a dragged task already has, whose length it keeps. */
  taskBlock: TimeRange | null,
): ResolvedDrop | null {
  if (dragItem.kind === "task") {
    const date = days[cell.columnIndex]?.date;
    const minuteOfDay = cell.rowIndex * SLOT_MINUTES;
    if (!date) {
      return null;
    }
    const range = getDefaultBlockRange(date, minuteOfDay, timeZone);
    return { item: null, range: taskBlock ? moveRange(taskBlock, range.startMs, timeZone) : range };
  }

  const block = findDraggedBlock(days, dragItem);
  if (!block) {
    return null;
  }
  const movement = { dayDelta: cell.columnIndex - block.dayIndex, slotDelta: cell.rowDelta };
  const range =
    dragItem.kind === "block"
      ? getMovedRange(block, movement, timeZone)
      : getResizedRange(block, movement.slotDelta, timeZone);
  return { item: block.item, range };
}
