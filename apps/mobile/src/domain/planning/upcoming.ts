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

/** The "events" row has a day's events and future occurrences, which the list cannot change. */
export type UpcomingRow =
  | { kind: "day"; key: string; date: CalendarDate }
  | { kind: "events"; key: string; date: CalendarDate; items: ScheduleItem[] }
  | UpcomingTaskRow;

function isStoredTask(item: ScheduleItem): item is ScheduleItem & { task: Task } {
  return item.task !== null && !item.isFutureOccurrence;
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
    const items = [...allDayEvents, ...blocks.map(({ item }) => item), ...dueItems].filter(
      isListed,
    );
    const events = items.filter((item): boolean => !isStoredTask(item));

    const rows: UpcomingRow[] = [{ kind: "day", key: date, date }];
    if (events.length > 0) {
      rows.push({ kind: "events", key: `${date}/events`, date, items: events });
    }
    for (const item of items.filter(isStoredTask)) {
      rows.push({ kind: "task", key: `${date}/${item.key}`, date, item, task: item.task });
    }
    return rows;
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
