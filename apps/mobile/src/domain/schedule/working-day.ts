import { intersection } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { CalendarEvent, RowMap, Tables, Task, User } from "@/domain/tables/rows";
import { listAvailableTasks } from "@/domain/tasks/gtd-lists";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { sortByDueDate } from "@/domain/tasks/sort";
import { type CalendarDate, formatInstant, getDayRange } from "@/lib/time";

import { getLatestPersonalBlocks, listTimedItems } from "./items";

export const WORKING_DAY_SECTIONS = ["overdue", "due", "anytime", "scheduled"] as const;
export type WorkingDaySection = (typeof WORKING_DAY_SECTIONS)[number];
export type WorkingDaySections = Record<WorkingDaySection, Task[]>;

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

/**
 * Groups the tasks of `date` into sections. Scheduled is in start order and the others are in
 * manual order. The done tasks in `retainedTaskIds` are grouped as if they were open.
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
    const dayStart = formatInstant(dayRange.startMs);
    const getLastBlockEnd = createBlockEndLookup(events, userId);
    const availableTasks = listAvailableTasks(tasks, userId, date, retainedTaskIds);
    const timedItems = listTimedItems(tasks, events, userId, dayRange);
    const tasksWithBlock = new Set(timedItems.flatMap((item) => item.task ?? []));

    const sections: WorkingDaySections = { overdue: [], due: [], anytime: [], scheduled: [] };
    availableTasks.forEach((task) => {
      const lastBlockEnd = getLastBlockEnd(task);
      const wasDueEarlier = task.dueDate !== null && task.dueDate < date;
      const wasScheduledEarlier = lastBlockEnd !== null && lastBlockEnd <= dayStart;
      if (lastBlockEnd !== null && tasksWithBlock.has(task)) {
        sections.scheduled.push(task);
      } else if (date === today && (wasDueEarlier || wasScheduledEarlier)) {
        sections.overdue.push(task);
      } else if (task.dueDate === date) {
        sections.due.push(task);
      } else if (task.dueDate === null && lastBlockEnd === null) {
        sections.anytime.push(task);
      }
    });
    return { ...sections, scheduled: intersection([...tasksWithBlock], sections.scheduled) };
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
