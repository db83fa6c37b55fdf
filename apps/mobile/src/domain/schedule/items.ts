import { weakMapMemoize } from "reselect";

import { omitDuplicateOccurrences } from "@/domain/calendars/duplicates";
import { isOutsideEvent } from "@/domain/calendars/outside-events";
import { resolveOccurrenceStartMs } from "@/domain/events/draft";
import type { FilterMatcher } from "@/domain/filters/filters";
import { expandEventOccurrences, getOccurrenceRange } from "@/domain/recurrence/event-occurrences";
import { createPeriodIndex, END_OF_TIME } from "@/domain/tables/period-index";
import { createRowIndex, createRowSubset, listIndexedRows } from "@/domain/tables/row-index";
import type { CalendarEvent, RowMap, Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import {
  findVisibleTask,
  getHiddenSinceMs,
  selectVisibleTasks,
} from "@/domain/tasks/visible-tasks";
import {
  type CalendarDate,
  getDateInZone,
  getDayRange,
  getUtcMidnightMs,
  listDates,
  MS_PER_DAY,
  parseTimeRange,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

/** With both a task and an event, the item is a personal block for the task (`Event.taskId`). */
type ItemRows = { task: Task; event: null } | { task: Task | null; event: CalendarEvent };

/** A task or one occurrence of an event. The range of an all-day item is in UTC days. */
export type ScheduleItem = ItemRows &
  TimeRange & {
    key: string;
    title: string;
    isAllDay: boolean;
    /** A later occurrence of the repeating `task`. It has no row, so it cannot be moved or completed. */
    isFutureOccurrence?: boolean;
  };

/** The stored block of a task: its own, or a personal one. */
export type TaskBlock = ScheduleItem & { task: Task };

export type EventItem = ScheduleItem & { event: CalendarEvent };

/** Selects the timed items of a range, or the all-day items of a range of UTC days. */
export type ItemRange = TimeRange & { isAllDay: boolean };

export function compareItems(first: ScheduleItem, second: ScheduleItem): number {
  return (
    first.startMs - second.startMs ||
    second.endMs - first.endMs ||
    compareCodeUnits(first.title, second.title) ||
    compareCodeUnits(first.key, second.key)
  );
}

/** `localeCompare` is a native call on Hermes, and all items of a day can have the same range. */
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

const listEventsInPeriod = createPeriodIndex<CalendarEvent>((event) =>
  event.recurrenceRule === null ? event : { start: event.start, end: END_OF_TIME },
);

const listTasksScheduledInPeriod = createPeriodIndex<Task>(
  ({ scheduledStart: start, scheduledEnd: end }) => (start && end ? { start, end } : null),
);

const indexTasksByDueDate = createRowIndex<Task>((task) => task.dueDate);

const getPersonalBlockSubset = createRowSubset<CalendarEvent>(
  (event) => event.taskId !== null && !event.allDay,
);

/** Memoized separately from the tasks, so that a task edit does not re-expand repeating events. */
const listOccurrenceItems = weakMapMemoize(
  (events: RowMap<CalendarEvent>, startMs: number, endMs: number, isAllDay: boolean) => {
    const range = { startMs, endMs };
    return listEventsInPeriod(events, serializeTimeRange(range))
      .filter((event) => event.allDay === isAllDay)
      .flatMap((event) =>
        expandEventOccurrences(event, range).map((occurrence) =>
          createEventItem(event, occurrence),
        ),
      );
  },
);

function createEventItem(event: CalendarEvent, { startMs, endMs }: TimeRange): EventItem {
  const key = event.recurrenceRule ? `${event.id}@${startMs}` : event.id;
  return { key, title: event.title, task: null, event, isAllDay: event.allDay, startMs, endMs };
}

/** Returns the first occurrence of `event` from `fromMs` on, or else its first. */
export function getOccurrenceItem(event: CalendarEvent, fromMs: number): EventItem {
  return createEventItem(event, getOccurrenceRange(event, resolveOccurrenceStartMs(event, fromMs)));
}

function createTaskBlock(task: Task, range: TimeRange): TaskBlock {
  return { key: task.id, title: task.title, task, event: null, isAllDay: false, ...range };
}

function listEventItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  { startMs, endMs, isAllDay }: ItemRange,
): ScheduleItem[] {
  return listOccurrenceItems(events, startMs, endMs, isAllDay).flatMap((item) => {
    const task = item.event?.taskId ? tasks.get(item.event.taskId) : undefined;
    if (task && findVisibleTask(tasks, userId, task.id)) {
      return { ...item, task, title: task.title };
    }
    // The server removes these blocks, but only once it has the deletion or the decline.
    return task && item.startMs > getHiddenSinceMs(tasks, task) ? [] : item;
  });
}

/** Returns the block stored on `task`; null for an assignee, because it belongs to the owner. */
export function getOwnTaskRange(task: Task, userId: string): TimeRange | null {
  return task.scheduledStart && task.scheduledEnd && isTaskOwner(task, userId)
    ? parseTimeRange(task.scheduledStart, task.scheduledEnd)
    : null;
}

/** Returns the task blocks and timed event occurrences that intersect `range`, in start order. */
export function listTimedItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  range: TimeRange,
): ScheduleItem[] {
  const items = listEventItems(tasks, events, userId, { ...range, isAllDay: false });
  const scheduledTasks = listTasksScheduledInPeriod(tasks, serializeTimeRange(range));
  for (const task of selectVisibleTasks(tasks, userId, scheduledTasks)) {
    const taskRange = getOwnTaskRange(task, userId);
    if (taskRange && taskRange.endMs > range.startMs && taskRange.startMs < range.endMs) {
      items.push(createTaskBlock(task, taskRange));
    }
  }
  return omitDuplicateOccurrences(items).sort(compareItems);
}

const selectLatestBlocks = weakMapMemoize((blocks: readonly CalendarEvent[]) => {
  const latestBlocks = new Map<string | null, CalendarEvent>();
  for (const block of blocks) {
    const latestBlock = latestBlocks.get(block.taskId);
    if (!latestBlock || latestBlock.end < block.end) {
      latestBlocks.set(block.taskId, block);
    }
  }
  return latestBlocks;
});

/** Returns each task's latest personal block, by task id. */
export function getLatestPersonalBlocks(
  events: RowMap<CalendarEvent>,
): ReadonlyMap<string | null, CalendarEvent> {
  return selectLatestBlocks(getPersonalBlockSubset(events).rows);
}

/** Returns the block that scheduling `task` would move for `userId`, or null if it has none. */
export function findMainBlock(
  task: Task,
  events: RowMap<CalendarEvent>,
  userId: string,
): TaskBlock | null {
  const ownRange = getOwnTaskRange(task, userId);
  if (ownRange) {
    return createTaskBlock(task, ownRange);
  }
  const event = getLatestPersonalBlocks(events).get(task.id);
  return event
    ? { ...createEventItem(event, parseTimeRange(event.start, event.end)), task, title: task.title }
    : null;
}

/** Returns the times of the block that `findMainBlock` returns. */
export function getTaskBlockRange(
  task: Task,
  events: RowMap<CalendarEvent>,
  userId: string,
): TimeRange | null {
  const block = findMainBlock(task, events, userId);
  return block && { startMs: block.startMs, endMs: block.endMs };
}

/** Returns the all-day events, then the tasks that are due, in `dayCount` days from `startDate`. */
export function listAllDayItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  startDate: CalendarDate,
  dayCount: number,
): ScheduleItem[] {
  const range = getDayRange(startDate, "UTC", dayCount);
  const eventItems = listEventItems(tasks, events, userId, { ...range, isAllDay: true });
  const items = omitDuplicateOccurrences(eventItems).sort(compareItems);
  const tasksByDueDate = indexTasksByDueDate(tasks);
  for (const date of listDates(startDate, dayCount)) {
    const startMs = getUtcMidnightMs(date);
    const endMs = startMs + MS_PER_DAY;
    for (const task of selectVisibleTasks(tasks, userId, listIndexedRows(tasksByDueDate, date))) {
      const { id: key, title } = task;
      items.push({ key, title, task, event: null, isAllDay: true, startMs, endMs });
    }
  }
  return items;
}

export function isTaskBlock(item: ScheduleItem): item is TaskBlock {
  return item.task !== null && !item.isAllDay && !item.isFutureOccurrence;
}

export function isItemEditable(item: ScheduleItem): boolean {
  return !item.isFutureOccurrence && !isOutsideEvent(item.event);
}

/** An event that its calendar marks as free is shown, but is neither busy nor planned time. */
export function isItemBusy(item: ScheduleItem): boolean {
  return !item.event?.isFree;
}

/** Returns the first and the last date of `item`. */
export function getItemDates(
  { startMs, endMs, isAllDay }: ScheduleItem,
  timeZone: string,
): { startDate: CalendarDate; endDate: CalendarDate } {
  const zone = isAllDay ? "UTC" : timeZone;
  return {
    startDate: getDateInZone(startMs, zone),
    endDate: getDateInZone(Math.max(startMs, endMs - 1), zone),
  };
}

export function isItemDone(item: ScheduleItem): boolean {
  return item.task?.status === "done";
}

/** A personal block matches through its event or through its task. */
export function matchesItem(matcher: FilterMatcher, { task, event }: ScheduleItem): boolean {
  return Boolean((task && matcher.matchesTask(task)) || (event && matcher.matchesEvent(event)));
}
