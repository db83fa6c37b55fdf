import { intersection } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { findNextOccurrence } from "@/domain/recurrence/task-occurrences";
import type { CalendarEvent, RowMap, Tables, Task, User } from "@/domain/tables/rows";
import { listAvailableTasks } from "@/domain/tasks/gtd-lists";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { sortByDueDate } from "@/domain/tasks/sort";
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  formatInstant,
  getDayRange,
  serializeTimeRange,
} from "@/lib/time";

import { getLatestPersonalBlocks, listTimedItems } from "./items";

export const WORKING_DAY_SECTIONS = ["overdue", "due", "scheduled", "dueSoon", "anytime"] as const;
export type WorkingDaySection = (typeof WORKING_DAY_SECTIONS)[number];
export type WorkingDaySections = Record<WorkingDaySection, Task[]> & {
  /** Every task with a block on the day, done ones included. */
  tasksWithBlock: ReadonlySet<Task>;
};

const DUE_SOON_DAY_COUNT = 7;

/** Returns a function that returns the end of the last block of a task, or null if it has none. */
export function createBlockEndLookup(
  events: RowMap<CalendarEvent>,
  userId: string,
): (task: Task) => string | null {
  const personalBlocks = getLatestPersonalBlocks(events);
  return (task) => {
    const ownEnd = isTaskOwner(task, userId) ? task.scheduledEnd : null;
    const personalEnd = personalBlocks.get(task.id)?.end;
    return personalEnd && (ownEnd === null || personalEnd > ownEnd) ? personalEnd : ownEnd;
  };
}

/** A task that repeats more often than weekly is always due soon, so that section omits it. */
function repeatsWithinWeek(task: Task, dueDate: CalendarDate, timeZone: string): boolean {
  const next = task.recurrenceRule ? findNextOccurrence(task, dueDate, timeZone) : null;
  return next !== null && countDaysBetween(dueDate, next.date) < DUE_SOON_DAY_COUNT;
}

/**
 * Groups the tasks of `date` into sections. Scheduled is in start order, Due soon by due date, and
 * the others in manual order. The done tasks in `retainedTaskIds` count as open.
 */
export const getWorkingDaySections = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    events: RowMap<CalendarEvent>,
    retainedTaskIds: ReadonlySet<string>,
    userId: string,
    timeZone: string,
    date: CalendarDate,
    today: CalendarDate,
  ): WorkingDaySections => {
    const dayRange = getDayRange(date, timeZone);
    const { start: dayStart, end: dayEnd } = serializeTimeRange(dayRange);
    const lastDueSoonDate = date < today ? date : addDays(date, DUE_SOON_DAY_COUNT);
    const getLastBlockEnd = createBlockEndLookup(events, userId);
    const availableTasks = listAvailableTasks(tasks, userId, date, retainedTaskIds);
    const timedItems = listTimedItems(tasks, events, userId, dayRange);
    const tasksWithBlock = new Set(timedItems.flatMap((item) => item.task ?? []));

    const sections: WorkingDaySections = {
      overdue: [],
      due: [],
      scheduled: [],
      dueSoon: [],
      anytime: [],
      tasksWithBlock,
    };
    availableTasks.forEach((task) => {
      const { dueDate } = task;
      const lastBlockEnd = getLastBlockEnd(task);
      const wasDueEarlier = dueDate !== null && dueDate < date;
      const wasScheduledEarlier = lastBlockEnd !== null && lastBlockEnd <= dayStart;
      // An assignee cannot move `dueDate`, so a later block is what postpones their task.
      const isPostponed =
        lastBlockEnd !== null && lastBlockEnd > dayEnd && !isTaskOwner(task, userId);
      if (dueDate === null && lastBlockEnd === null) {
        sections.anytime.push(task);
      } else if (lastBlockEnd !== null && tasksWithBlock.has(task)) {
        sections.scheduled.push(task);
      } else if (date === today && (wasDueEarlier || wasScheduledEarlier) && !isPostponed) {
        sections.overdue.push(task);
      } else if (dueDate === date && !isPostponed) {
        sections.due.push(task);
      } else if (
        dueDate !== null &&
        dueDate > date &&
        dueDate <= lastDueSoonDate &&
        !repeatsWithinWeek(task, dueDate, timeZone)
      ) {
        sections.dueSoon.push(task);
      }
    });
    return {
      ...sections,
      scheduled: intersection([...tasksWithBlock], sections.scheduled),
      dueSoon: sortByDueDate(sections.dueSoon),
    };
  },
);

const NO_TASK_IDS: ReadonlySet<string> = new Set();

/** Returns the sections of the open tasks, as they are when `date` is today. */
export function getOpenSections(
  { tasks, events }: Pick<Tables, "tasks" | "events">,
  user: User,
  date: CalendarDate,
): WorkingDaySections {
  return getWorkingDaySections(tasks, events, NO_TASK_IDS, user.id, user.timeZone, date, date);
}

/** Returns the open tasks that are the day's own: overdue, due or scheduled. */
export function listOpenDayTasks({ overdue, due, scheduled }: WorkingDaySections): Task[] {
  return [...overdue, ...due, ...scheduled].filter((task) => task.status !== "done");
}

/** Returns the available tasks with no block from `today` on: by due date, then the undated ones. */
export const listUnscheduledTasks = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    events: RowMap<CalendarEvent>,
    userId: string,
    timeZone: string,
    today: CalendarDate,
  ): readonly Task[] => {
    const todayStart = formatInstant(getDayRange(today, timeZone).startMs);
    const getLastBlockEnd = createBlockEndLookup(events, userId);
    const unscheduledTasks = listAvailableTasks(tasks, userId, today).filter(
      (task) => (getLastBlockEnd(task) ?? todayStart) <= todayStart,
    );
    return sortByDueDate(unscheduledTasks);
  },
);
