import { clamp } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { Task } from "@/domain/tables/rows";
import { addDays, type CalendarDate, countDaysBetween, getUtcDate, getWeekStart } from "@/lib/time";

import { buildRule, getDefaultRepeatOptions, parseRepeatOptions } from "./repeat-options";
import { listWeeklyDays } from "./rule";
import {
  createDateSeries,
  findNextDate,
  listOccurrenceDates,
  resolveTimeZone,
  type Series,
} from "./series";
import {
  getSeriesDates,
  getTaskOccurrenceDate,
  mapTaskDates,
  shiftTaskDates,
  type TaskDates,
} from "./task-dates";

/** `date` is the occurrence of `series` that `dates` belong to. */
type NextOccurrence = { series: Series; date: CalendarDate; dates: TaskDates };

const MAX_DAYS_TO_NEAREST_WEEKDAY = 3;

function getLatestDate(...dates: CalendarDate[]): CalendarDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

/** Starts the series on `completionDate`. A weekly rule keeps the weekdays that it names. */
function restartSeries(rule: string, completionDate: CalendarDate, timeZone: string): Series {
  const [weekday, ...otherWeekdays] = listWeeklyDays(rule);
  const options = parseRepeatOptions(rule, completionDate, timeZone);
  if (!options || otherWeekdays.length > 0) {
    return createDateSeries(rule, completionDate, timeZone);
  }
  if (weekday !== undefined) {
    const nearestDate = getWeekStart(addDays(completionDate, MAX_DAYS_TO_NEAREST_WEEKDAY), weekday);
    return createDateSeries(rule, nearestDate, timeZone);
  }
  const { frequency, interval, end } = options;
  const restartedOptions = { ...getDefaultRepeatOptions(frequency, completionDate), interval, end };
  return createDateSeries(buildRule(restartedOptions), completionDate, timeZone);
}

/**
 * Returns the first occurrence of `task` after both `completionDate` and the series' date of the
 * current one; null if the task does not repeat or its series has ended.
 */
export const findNextOccurrence = weakMapMemoize(
  (task: Task, completionDate: CalendarDate, userTimeZone: string): NextOccurrence | null => {
    if (!task.recurrenceRule) {
      return null;
    }
    const timeZone = resolveTimeZone(task.timeZone, userTimeZone);
    const seriesDates = getSeriesDates(task);
    const seriesDate = getTaskOccurrenceDate(seriesDates, timeZone) ?? completionDate;
    const series =
      task.repeatFrom === "completion"
        ? restartSeries(task.recurrenceRule, completionDate, timeZone)
        : createDateSeries(task.recurrenceRule, seriesDate, timeZone);

    const lastDate = getLatestDate(getUtcDate(series.wallClockStartMs), completionDate, seriesDate);
    const date = findNextDate(series, addDays(lastDate, 1));
    if (!date) {
      return null;
    }

    const advanceDates = (maxLeadDays: number): TaskDates =>
      mapTaskDates(seriesDates, timeZone, (eachDate) =>
        addDays(date, -clamp(countDaysBetween(eachDate, seriesDate), 0, maxLeadDays)),
      );
    const remainingDays = countDaysBetween(completionDate, date);
    const dates = {
      ...advanceDates(remainingDays - 1),
      // Only the reminder may fall on `completionDate` itself.
      reminderAt: advanceDates(remainingDays).reminderAt,
      ...(!seriesDates.scheduledStart && { dueDate: date }),
    };
    return { series, date, dates };
  },
);

/** Returns the later of the due date and the block's date of `task`; null if it has neither. */
function getLastTaskDate(task: Task, userTimeZone: string): CalendarDate | null {
  const blockDate = getTaskOccurrenceDate({ ...task, dueDate: null }, userTimeZone);
  return blockDate ? getLatestDate(blockDate, task.dueDate ?? blockDate) : task.dueDate;
}

/**
 * Returns the occurrences after the current one of `task` that are due or start from `startDate`
 * to before `endDate`. It assumes that each is completed on its date, and an overdue one `today`.
 */
export function listFutureOccurrences(
  task: Task,
  today: CalendarDate,
  userTimeZone: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): TaskDates[] {
  const completionDate = getLatestDate(today, getLastTaskDate(task, userTimeZone) ?? today);
  return listOccurrencesAfter(task, completionDate, userTimeZone, startDate, endDate);
}

/**
 * Like `listFutureOccurrences`, but returns the occurrences whose dates are fixed however late the
 * current one is completed. A Someday task and one that counts from completion have none.
 */
export const listFixedOccurrences = weakMapMemoize(
  (
    task: Task,
    userTimeZone: string,
    startDate: CalendarDate,
    endDate: CalendarDate,
  ): TaskDates[] => {
    const lastDate = getLastTaskDate(task, userTimeZone);
    return lastDate === null || task.isSomeday || task.repeatFrom === "completion"
      ? []
      : listOccurrencesAfter(task, lastDate, userTimeZone, startDate, endDate);
  },
);

function listOccurrencesAfter(
  task: Task,
  completionDate: CalendarDate,
  userTimeZone: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): TaskDates[] {
  const next = findNextOccurrence(task, completionDate, userTimeZone);
  if (!next) {
    return [];
  }

  const { series, date: nextDate, dates } = next;
  const nextBlockDate = getTaskOccurrenceDate({ ...dates, dueDate: null }, series.timeZone);
  const blockLeadDays = countDaysBetween(nextBlockDate ?? nextDate, nextDate);
  const firstDate = getLatestDate(startDate, nextDate);
  return listOccurrenceDates(series, firstDate, addDays(endDate, blockLeadDays)).map((date) =>
    shiftTaskDates(dates, countDaysBetween(nextDate, date), series.timeZone),
  );
}
