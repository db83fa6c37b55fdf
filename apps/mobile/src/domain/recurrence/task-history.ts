import { FIELD_LIMITS } from "@/api/field-limits.generated";
import type { Schemas, Task } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  parseTimeRange,
  type TimeRange,
} from "@/lib/time";

import { createDateSeries, listOccurrenceDates, resolveTimeZone } from "./series";
import { getSeriesDates, getTaskOccurrenceDate } from "./task-dates";

export type PastOccurrence = Schemas["PastOccurrence"];

export const MAX_RECENT_OCCURRENCES = FIELD_LIMITS.TaskPayload.recentOccurrences.maxItems;

/** Returns the series' date of the current occurrence of `task`, and the later ones up to `today`. */
function listPendingDates(task: Task, today: CalendarDate, userTimeZone: string): CalendarDate[] {
  const timeZone = resolveTimeZone(task.timeZone, userTimeZone);
  const seriesDate = getTaskOccurrenceDate(getSeriesDates(task), timeZone);
  if (!task.recurrenceRule || !seriesDate || task.repeatFrom === "completion") {
    return [today];
  }
  const series = createDateSeries(task.recurrenceRule, seriesDate, timeZone);
  return [seriesDate, ...listOccurrenceDates(series, addDays(seriesDate, 1), addDays(today, 1))];
}

/** One completion counts for the latest pending occurrence, so the earlier ones were missed. */
function listOccurrencesAfterCompletion(
  task: Task,
  today: CalendarDate,
  userTimeZone: string,
): PastOccurrence[] {
  const { scheduledStart: start, scheduledEnd: end } = task;
  const dates = listPendingDates(task, today, userTimeZone);
  return task.recentOccurrences.concat(
    dates.map((date) =>
      date === dates.at(-1)
        ? { date, isDone: true, ...(start && end && { block: { start, end } }) }
        : { date, isDone: false },
    ),
  );
}

/** Returns the `recentOccurrences` that `task` has once it is completed `today`. */
export function addCompletedOccurrence(
  task: Task,
  today: CalendarDate,
  userTimeZone: string,
): PastOccurrence[] {
  return listOccurrencesAfterCompletion(task, today, userTimeZone).slice(-MAX_RECENT_OCCURRENCES);
}

/** Returns the `recentOccurrences` that `task` has once it is skipped up to `lastDate`. */
export function addSkippedOccurrences(
  task: Task,
  lastDate: CalendarDate,
  userTimeZone: string,
): PastOccurrence[] {
  const skipped = listPendingDates(task, lastDate, userTimeZone).map((date) => ({
    date,
    isDone: false,
  }));
  return task.recentOccurrences.concat(skipped).slice(-MAX_RECENT_OCCURRENCES);
}

/** Returns the last occurrences of the open `task` that were done or missed, oldest first. */
export function listRecentOccurrences(
  task: Task,
  today: CalendarDate,
  userTimeZone: string,
): PastOccurrence[] {
  const pastOccurrences = listOccurrencesAfterCompletion(task, today, userTimeZone).slice(0, -1);
  return pastOccurrences.slice(-MAX_RECENT_OCCURRENCES);
}

/** Returns the block that a recently completed occurrence of `task` had on `date`. */
export function findCompletedBlock(
  task: Task,
  date: CalendarDate,
  timeZone: string,
): TimeRange | null {
  const ranges = task.recentOccurrences.flatMap(({ block }) =>
    block ? parseTimeRange(block.start, block.end) : [],
  );
  return ranges.find(({ startMs }) => getDateInZone(startMs, timeZone) === date) ?? null;
}
