import { partition } from "es-toolkit";

import { isTaskBlock, type ScheduleItem } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import type { Task } from "@/domain/tables/rows";
import type { CalendarDate } from "@/lib/time";

import type { DayMoveOptions } from "./move-to-day";

export type UpcomingTaskRow = {
  kind: "task";
  key: string;
  date: CalendarDate;
  item: ScheduleItem;
  task: Task;
};

/** An "event" row is an event or a future occurrence, neither of which the list changes. */
export type UpcomingRow =
  | { kind: "day"; key: string; date: CalendarDate }
  | { kind: "event"; key: string; date: CalendarDate; item: ScheduleItem }
  | UpcomingTaskRow;

function createItemRow(item: ScheduleItem, date: CalendarDate): UpcomingRow {
  const key = `${date}/${item.key}`;
  return item.task && !item.isFutureOccurrence
    ? { kind: "task", key, date, item, task: item.task }
    : { kind: "event", key, date, item };
}

/**
 * Returns each day's heading, events, blocks and due tasks. Of the done tasks, it lists only those
 * of `retainedIds`.
 */
export function listUpcomingRows(
  days: readonly DaySchedule[],
  retainedIds?: ReadonlySet<string>,
): UpcomingRow[] {
  const isListed = ({ task }: ScheduleItem): boolean =>
    !task || (!task.isSomeday && (task.status !== "done" || retainedIds?.has(task.id) === true));

  return days.flatMap(({ date, allDayItems, blocks }) => {
    const [dueItems, allDayEvents] = partition(allDayItems, (item): boolean => item.task !== null);
    const rows = [...allDayEvents, ...blocks.map(({ item }) => item), ...dueItems]
      .filter(isListed)
      .map((item) => createItemRow(item, date));
    const [taskRows, eventRows] = partition(rows, ({ kind }) => kind === "task");
    return [{ kind: "day", key: date, date }, ...eventRows, ...taskRows];
  });
}

export function countUpcomingTasks(days: readonly DaySchedule[]): number {
  return new Set(listUpcomingRows(days).flatMap((row) => (row.kind === "task" ? row.task : [])))
    .size;
}

/** A drag moves what puts `row` under its day: its block, its due date, or both. */
export function getDragOptions({ item, task, date }: UpcomingTaskRow): DayMoveOptions {
  return { blocks: isTaskBlock(item) ? [item] : [], movesDeadline: task.dueDate === date };
}
