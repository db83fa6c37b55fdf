import { pick } from "es-toolkit";

import type { Schemas, Task } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  formatInstant,
  getDateInZone,
  moveInstantToDate,
  moveRange,
  parseTimeRange,
} from "@/lib/time";

/** The dates of one occurrence of a task. */
export type TaskDates = Schemas["RepeatAnchor"];

/** A change to one of these fields moves the occurrence. */
export const OCCURRENCE_FIELDS = ["dueDate", "scheduledStart", "scheduledEnd"] as const;
/** These fields keep their number of days before each occurrence. */
export const LEAD_FIELDS = ["deferUntilDate", "reminderAt"] as const;

export function pickTaskDates(task: TaskDates): TaskDates {
  return pick(task, [...OCCURRENCE_FIELDS, ...LEAD_FIELDS]);
}

/** Returns the dates that the current occurrence of `task` has in its series, before any move. */
export function getSeriesDates(task: Task): TaskDates {
  return task.repeatAnchor ?? pickTaskDates(task);
}

/** Returns the due date of `dates`, or else the date of their block. */
export function getTaskOccurrenceDate(
  dates: Pick<TaskDates, "dueDate" | "scheduledStart">,
  timeZone: string,
): CalendarDate | null {
  if (dates.dueDate) {
    return dates.dueDate;
  }
  return dates.scheduledStart ? getDateInZone(Date.parse(dates.scheduledStart), timeZone) : null;
}

/** Moves each of `dates` to the day that `getNewDate` gives for its own, at the same wall-clock time. */
export function mapTaskDates(
  dates: TaskDates,
  timeZone: string,
  getNewDate: (date: CalendarDate) => CalendarDate,
): TaskDates {
  const { dueDate, scheduledStart, scheduledEnd, deferUntilDate, reminderAt } = dates;
  const getNewInstantMs = (instantMs: number): number =>
    moveInstantToDate(instantMs, getNewDate(getDateInZone(instantMs, timeZone)), timeZone);

  const range =
    scheduledStart && scheduledEnd ? parseTimeRange(scheduledStart, scheduledEnd) : null;
  const newRange = range && moveRange(range, getNewInstantMs(range.startMs), timeZone);
  return {
    dueDate: dueDate && getNewDate(dueDate),
    scheduledStart: newRange && formatInstant(newRange.startMs),
    scheduledEnd: newRange && formatInstant(newRange.endMs),
    deferUntilDate: deferUntilDate && getNewDate(deferUntilDate),
    reminderAt: reminderAt && formatInstant(getNewInstantMs(Date.parse(reminderAt))),
  };
}

export function shiftTaskDates(dates: TaskDates, dayCount: number, timeZone: string): TaskDates {
  return mapTaskDates(dates, timeZone, (date) => addDays(date, dayCount));
}
