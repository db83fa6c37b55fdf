import { weakMapMemoize } from "reselect";

import { listFutureOccurrences } from "@/domain/recurrence/task-occurrences";
import { createRowSubset } from "@/domain/tables/row-index";
import type { RowMap, Tables, Task, User } from "@/domain/tables/rows";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  getDayRange,
  getUtcDate,
  parseTimeRange,
  type TimeRange,
} from "@/lib/time";

import {
  compareItems,
  isItemBusy,
  type ItemRange,
  listTimedItems,
  type ScheduleItem,
} from "./items";

type Viewer = { userId: string; timeZone: string; today: CalendarDate };

/** Covers the UTC offset of a task's zone, and a block that runs past midnight. */
const MARGIN_DAYS = 2;

const getRepeatingTaskSubset = createRowSubset<Task>(
  (task) => task.recurrenceRule !== null && task.status !== "done" && !task.isSomeday,
);

function createItem(task: Task, range: TimeRange, isAllDay: boolean): ScheduleItem {
  const key = `${task.id}@${range.startMs}`;
  return {
    key,
    title: task.title,
    task,
    event: null,
    isAllDay,
    isFutureOccurrence: true,
    ...range,
  };
}

/** Memoized by task, so that an edit of one task expands no other task's rule again. */
const listTaskItems = weakMapMemoize(
  (
    task: Task,
    today: CalendarDate,
    timeZone: string,
    startDate: CalendarDate,
    endDate: CalendarDate,
  ) => {
    const items: ScheduleItem[] = [];
    for (const dates of listFutureOccurrences(task, today, timeZone, startDate, endDate)) {
      if (dates.scheduledStart && dates.scheduledEnd) {
        items.push(
          createItem(task, parseTimeRange(dates.scheduledStart, dates.scheduledEnd), false),
        );
      }
      if (dates.dueDate) {
        items.push(createItem(task, getDayRange(dates.dueDate, "UTC"), true));
      }
    }
    return items;
  },
);

/** Returns the later occurrences of repeating tasks: their blocks, or their all-day due dates. */
export function listFutureItems(
  tasks: RowMap<Task>,
  { userId, timeZone, today }: Viewer,
  range: ItemRange,
): ScheduleItem[] {
  const startDate = addDays(getUtcDate(range.startMs), -MARGIN_DAYS);
  const endDate = addDays(getUtcDate(range.endMs), MARGIN_DAYS);
  return selectVisibleTasks(tasks, userId, getRepeatingTaskSubset(tasks).rows)
    .flatMap((task) => listTaskItems(task, today, timeZone, startDate, endDate))
    .filter((item) => item.isAllDay === range.isAllDay)
    .filter((item) => item.endMs > range.startMs && item.startMs < range.endMs)
    .sort(compareItems);
}

/** Returns every timed item that occupies time in `range`, stored or future, in start order. */
export function listBusyItems(
  { tables, user, nowMs }: { tables: Pick<Tables, "tasks" | "events">; user: User; nowMs: number },
  range: TimeRange,
): ScheduleItem[] {
  const { id: userId, timeZone } = user;
  const viewer = { userId, timeZone, today: getDateInZone(nowMs, timeZone) };
  return listTimedItems(tables.tasks, tables.events, userId, range)
    .filter(isItemBusy)
    .concat(listFutureItems(tables.tasks, viewer, { ...range, isAllDay: false }))
    .sort(compareItems);
}
