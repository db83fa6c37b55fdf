import { weakMapMemoize } from "reselect";

import { findNextOccurrence } from "@/domain/recurrence/task-occurrences";
import { listBusyItems } from "@/domain/schedule/future-items";
import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { DEFAULT_BLOCK_MS, roundUpToSlot, SLOT_MS } from "@/domain/schedule/slots";
import type { Tables, Task, User } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getInstantMs,
  getNextWeekStart,
  getWeekday,
  listDates,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

export const PLANNING_TABLE_NAMES = ["tasks", "events", "contacts", "diaryEntries"] as const;

/** What every planning rule reads. An `ActionContext` is one. */
export type PlanningInput = {
  tables: Pick<Tables, (typeof PLANNING_TABLE_NAMES)[number]>;
  user: User;
  nowMs: number;
};

export function isWorkingDay(user: User, date: CalendarDate): boolean {
  return user.workingDays.includes(getWeekday(date));
}

function getFirstWorkingDay(user: User, startDate: CalendarDate): CalendarDate {
  return listDates(startDate, DAYS_PER_WEEK).find((date) => isWorkingDay(user, date)) ?? startDate;
}

/** Returns the day that takes what is left of `date`. After a working day, it skips days off. */
export const getFollowUpDate = weakMapMemoize((user: User, date: CalendarDate): CalendarDate => {
  const nextDate = addDays(date, 1);
  return isWorkingDay(user, date) ? getFirstWorkingDay(user, nextDate) : nextDate;
});

/** Like `getFollowUpDate`, but it skips no day off on which `task` is due or repeats. */
export function getTaskFollowUpDate(user: User, task: Task, date: CalendarDate): CalendarDate {
  const followUpDate = getFollowUpDate(user, date);
  const ownDates = [task.dueDate, findNextOccurrence(task, date, user.timeZone)?.date];
  return (
    ownDates.find((ownDate) => ownDate && ownDate > date && ownDate < followUpDate) ?? followUpDate
  );
}

/** Returns the first working day of the week after that of `today`. */
export function getNextWeekDate(user: User, today: CalendarDate): CalendarDate {
  return getFirstWorkingDay(user, getNextWeekStart(today, user.firstDayOfWeek));
}

/** A day off has these hours too, for a user who plans it anyway. */
export function getWorkingHours(user: User, date: CalendarDate): TimeRange {
  return {
    startMs: getInstantMs(date, user.workdayStartMinute, user.timeZone),
    endMs: getInstantMs(date, user.workdayEndMinute, user.timeZone),
  };
}

/** Returns the working hours from the next slot on; an empty range once they have ended. */
export function getRemainingWorkingHours(
  { user, nowMs }: PlanningInput,
  date: CalendarDate,
): TimeRange {
  const { startMs, endMs } = getWorkingHours(user, date);
  return { startMs: Math.min(roundUpToSlot(Math.max(startMs, nowMs)), endMs), endMs };
}

/** The only source of busy time for planning. The block of a done task occupies none. */
export function listOccupyingItems(input: PlanningInput, range: TimeRange): ScheduleItem[] {
  return listBusyItems(input, range).filter((item) => !isItemDone(item));
}

/** Returns the time to reserve for a task that has no block. */
export function getEstimatedDurationMs({ estimatedMinutes }: Task): number {
  return estimatedMinutes ? Math.max(estimatedMinutes * MS_PER_MINUTE, SLOT_MS) : DEFAULT_BLOCK_MS;
}
