import { partition } from "es-toolkit";

import { isTaskBlock, type ScheduleItem } from "@/domain/schedule/items";
import { type DaySchedule, listDayItems } from "@/domain/schedule/schedule";
import { createBlockEndLookup } from "@/domain/schedule/working-day";
import type { Tables, Task, User } from "@/domain/tables/rows";
import { isSomedayFor } from "@/domain/tasks/permissions";
import { listVisibleOpenNodes } from "@/domain/tasks/visible-tasks";
import { type CalendarDate, formatInstant, getDayRange } from "@/lib/time";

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

function isTaskListed(task: Task, userId: string, retainedIds?: ReadonlySet<string>): boolean {
  const isOpen = task.status !== "done" || retainedIds?.has(task.id) === true;
  return isOpen && !isSomedayFor(task, userId);
}

/**
 * Returns each day's heading, events, blocks and due tasks. Of the done tasks, it lists only those
 * of `retainedIds`.
 */
export function listUpcomingRows(
  days: readonly DaySchedule[],
  userId: string,
  retainedIds?: ReadonlySet<string>,
): UpcomingRow[] {
  const isListed = ({ task }: ScheduleItem): boolean =>
    !task || isTaskListed(task, userId, retainedIds);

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

/** Returns the tasks that have a row in Upcoming: those with a due date or a block after `today`. */
export function listUpcomingTasks(
  { tasks, events }: Pick<Tables, "tasks" | "events">,
  user: User,
  today: CalendarDate,
): Task[] {
  const todayEnd = formatInstant(getDayRange(today, user.timeZone).endMs);
  const getLastBlockEnd = createBlockEndLookup(events, user.id);
  return listVisibleOpenNodes(tasks, user.id, undefined)
    .map(({ row }) => row)
    .filter(
      (task) => (task.dueDate ?? today) > today || (getLastBlockEnd(task) ?? todayEnd) > todayEnd,
    )
    .filter((task) => isTaskListed(task, user.id));
}

/** Counts the open tasks of `day`, future occurrences included. */
export function countDayTasks(day: DaySchedule, userId: string): number {
  const tasks = listDayItems(day).flatMap(({ task }) => task ?? []);
  return new Set(tasks.filter((task) => isTaskListed(task, userId))).size;
}

/** A drag moves what puts `row` under its day: its block, its due date, or both. */
export function getDragOptions({ item, task, date }: UpcomingTaskRow): DayMoveOptions {
  return { blocks: isTaskBlock(item) ? [item] : [], movesDeadline: task.dueDate === date };
}
