import { weakMapMemoize } from "reselect";

import type { FilterMatcher } from "@/domain/filters";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import type { CalendarEvent, RowMap, Task } from "@/domain/rows";
import { isDeclinedByUser, isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask, getTaskTree } from "@/domain/tasks/task-tree";
import {
  type CalendarDate,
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
export type ScheduleItem = ItemRows & TimeRange & { key: string; title: string; isAllDay: boolean };

function compareItems(first: ScheduleItem, second: ScheduleItem): number {
  return (
    first.startMs - second.startMs ||
    second.endMs - first.endMs ||
    (first.key < second.key ? -1 : 1)
  );
}

/** Memoized apart from the tasks, so that editing a task does not scan every event again. */
const listCandidateEvents = weakMapMemoize(
  (events: RowMap<CalendarEvent>, start: string, end: string): readonly CalendarEvent[] =>
    Array.from(events.values()).filter(
      (event) => (event.end >= start || event.recurrenceRule !== null) && event.start < end,
    ),
);

function listEventItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  { isAllDay, ...range }: TimeRange & { isAllDay: boolean },
): ScheduleItem[] {
  const { start, end } = serializeTimeRange(range);
  const items: ScheduleItem[] = [];
  for (const event of listCandidateEvents(events, start, end)) {
    if (event.allDay !== isAllDay || event.deletedAt !== null) {
      continue;
    }

    const linkedTask = findActiveTask(tasks, event.taskId);
    const task = linkedTask && !isDeclinedByUser(linkedTask, userId) ? linkedTask : null;
    const title = task?.title ?? event.title;
    for (const { startMs, endMs } of expandEventOccurrences(event, range)) {
      const key = event.recurrenceRule ? `${event.id}@${startMs}` : event.id;
      items.push({ key, title, task, event, isAllDay, startMs, endMs });
    }
  }
  return items;
}

/** Returns the block stored on `task`. It is the owner's plan, so an assignee gets null. */
export function getOwnTaskRange(task: Task, userId: string): TimeRange | null {
  return task.scheduledStart && task.scheduledEnd && isTaskOwner(task, userId)
    ? parseTimeRange(task.scheduledStart, task.scheduledEnd)
    : null;
}

type DatedTasks = {
  scheduledTasks: { task: Task; start: string; end: string }[];
  tasksByDueDate: Map<CalendarDate, Task[]>;
};

/** Indexes the tasks in one pass, which every range then shares. The lists are in manual order. */
const indexDatedTasks = weakMapMemoize((tasks: RowMap<Task>): DatedTasks => {
  const scheduledTasks: DatedTasks["scheduledTasks"] = [];
  const tasksByDueDate = new Map<CalendarDate, Task[]>();
  getTaskTree(tasks).rows.forEach((task) => {
    const { scheduledStart, dueDate } = task;
    if (scheduledStart !== null && task.scheduledEnd !== null) {
      scheduledTasks.push({ task, start: scheduledStart, end: task.scheduledEnd });
    }
    if (dueDate === null) {
      return;
    }
    const dueTasks = tasksByDueDate.get(dueDate);
    if (dueTasks) {
      dueTasks.push(task);
    } else {
      tasksByDueDate.set(dueDate, [task]);
    }
  });
  return { scheduledTasks, tasksByDueDate };
});

/** Returns the task blocks and timed event occurrences that intersect `range`, in start order. */
export function listTimedItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  range: TimeRange,
): ScheduleItem[] {
  const { start, end } = serializeTimeRange(range);
  const items = listEventItems(tasks, events, userId, { ...range, isAllDay: false });
  const tasksInRange = indexDatedTasks(tasks).scheduledTasks.filter(
    (block) => block.end > start && block.start < end,
  );
  for (const { task } of tasksInRange) {
    const taskRange = getOwnTaskRange(task, userId);
    if (taskRange) {
      const { id: key, title } = task;
      items.push({ key, title, task, event: null, isAllDay: false, ...taskRange });
    }
  }
  return items.sort(compareItems);
}

/** Returns each task's latest personal block, by task id. */
export const getLatestPersonalBlocks = weakMapMemoize(
  (events: RowMap<CalendarEvent>): ReadonlyMap<string, CalendarEvent> => {
    const latestBlocks = new Map<string, CalendarEvent>();
    events.forEach((event) => {
      if (event.taskId === null || event.allDay || event.deletedAt !== null) {
        return;
      }
      const latestBlock = latestBlocks.get(event.taskId);
      if (!latestBlock || latestBlock.end < event.end) {
        latestBlocks.set(event.taskId, event);
      }
    });
    return latestBlocks;
  },
);

/** Returns the block that scheduling `task` would move for `userId`, or null if it has none. */
export function getTaskBlockRange(
  task: Task,
  events: RowMap<CalendarEvent>,
  userId: string,
): TimeRange | null {
  const ownRange = getOwnTaskRange(task, userId);
  if (ownRange) {
    return ownRange;
  }
  const event = getLatestPersonalBlocks(events).get(task.id);
  return event ? parseTimeRange(event.start, event.end) : null;
}

/** Returns the all-day events, then the tasks that are due, in `dayCount` days from `startDate`. */
export function listAllDayItems(
  tasks: RowMap<Task>,
  events: RowMap<CalendarEvent>,
  userId: string,
  startDate: CalendarDate,
  dayCount: number,
): ScheduleItem[] {
  const rangeStartMs = getUtcMidnightMs(startDate);
  const range = { startMs: rangeStartMs, endMs: rangeStartMs + dayCount * MS_PER_DAY };
  const items = listEventItems(tasks, events, userId, { ...range, isAllDay: true });
  items.sort(compareItems);
  const { tasksByDueDate } = indexDatedTasks(tasks);
  for (const date of listDates(startDate, dayCount)) {
    const startMs = getUtcMidnightMs(date);
    const endMs = startMs + MS_PER_DAY;
    const dueTasks = tasksByDueDate.get(date) ?? [];
    for (const task of dueTasks.filter((dueTask) => !isDeclinedByUser(dueTask, userId))) {
      const { id: key, title } = task;
      items.push({ key, title, task, event: null, isAllDay: true, startMs, endMs });
    }
  }
  return items;
}

export function isItemDone(item: ScheduleItem): boolean {
  return item.task?.status === "done";
}

/** A personal block matches through its event or through its task. */
export function matchesItem(matcher: FilterMatcher, { task, event }: ScheduleItem): boolean {
  return Boolean((task && matcher.matchesTask(task)) || (event && matcher.matchesEvent(event)));
}
