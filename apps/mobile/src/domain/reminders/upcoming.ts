import { partition } from "es-toolkit";

import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { getSeriesDates, type TaskDates } from "@/domain/recurrence/task-dates";
import { listFixedOccurrences } from "@/domain/recurrence/task-occurrences";
import { createPeriodIndex, END_OF_TIME } from "@/domain/tables/period-index";
import { createRowSubset } from "@/domain/tables/row-index";
import type { CalendarEvent, Task, TaskReminder } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { addDays, formatInstant, getUtcDate, MS_PER_DAY, MS_PER_MINUTE } from "@/lib/time";

import { getReminderOriginMs } from "./event-reminder";
import {
  findOpenEvent,
  findOpenTask,
  findPendingRow,
  getOccurrenceKey,
  getTaskOccurrence,
  type ReminderContext,
  type ReminderSubject,
  type TimedReminder,
} from "./reminder";
import { hasReminder } from "./reminder-fields";

/** The maximum number of scheduled notifications on iOS. */
export const MAX_REMINDER_COUNT = 64;
export const SNOOZE_MINUTES = 10;

/** Series are expanded over the shortest of these periods that yields enough reminders. */
const EXPANSION_DAY_COUNTS = [2, 14, 70, 370];

/** The reminder of an all-day event is at most this long after its `start`, a UTC midnight. */
const MAX_ORIGIN_DELAY_MS = 2 * MS_PER_DAY;

const listTasksWithReminder = createPeriodIndex<Task>((task) => {
  const start = task.reminderAt ?? task.scheduledStart;
  return start !== null && hasReminder(task) ? { start, end: start } : null;
});

const getRepeatingTasksWithReminder = createRowSubset<Task>(
  (task) => task.recurrenceRule !== null && task.status !== "done" && hasReminder(task),
);

const listAssigneeReminders = createPeriodIndex<TaskReminder>(({ reminderAt }) => ({
  start: reminderAt,
  end: reminderAt,
}));

const listEventsWithReminder = createPeriodIndex<CalendarEvent>((event) => {
  const start = event.reminderAt ?? event.start;
  const end = event.recurrenceRule === null ? start : END_OF_TIME;
  return hasReminder(event) ? { start, end } : null;
});

/** Returns the next reminders, soonest first. A repeating row has one for each occurrence. */
export function listUpcomingReminders(
  context: ReminderContext,
  snoozedReminders: readonly TimedReminder[] = [],
): TimedReminder[] {
  const { tables, user, nowMs } = context;
  if (!user.notifyReminders) {
    return [];
  }

  const period = { start: formatInstant(nowMs - MAX_ORIGIN_DELAY_MS), end: END_OF_TIME };
  const tasks = listTasksWithReminder(tables.tasks, period).filter((task) =>
    isTaskOwner(task, user.id),
  );
  const events = listEventsWithReminder(tables.events, period);
  const [series, singleEvents] = partition(
    events,
    (event): boolean => event.recurrenceRule !== null && event.reminderAt === null,
  );
  const candidates = [
    ...snoozedReminders,
    ...tasks.flatMap((task) => getTaskReminder(task, task, getTaskOccurrence(task)) ?? []),
    ...listAssigneeReminders(tables.taskReminders, period).flatMap(
      (reminder) => getAssigneeReminder(reminder) ?? [],
    ),
    ...singleEvents.map((event) => getEventReminder(context, event, "")),
    ...listSeriesReminders(context, series),
  ]
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs);

  const reminders: TimedReminder[] = [];
  for (const candidate of candidates) {
    const isDuplicate = reminders.some(
      ({ rowId, triggerAtMs }) =>
        rowId === candidate.rowId && triggerAtMs === candidate.triggerAtMs,
    );
    if (!isDuplicate && findPendingRow(context, candidate)) {
      reminders.push(candidate);
    }
    if (reminders.length === MAX_REMINDER_COUNT) {
      break;
    }
  }
  return reminders;
}

/** Returns `snoozedReminders` with a new entry for `subject`, and without those that have fired. */
export function addSnooze(
  snoozedReminders: readonly TimedReminder[],
  { category, rowId, occurrence }: ReminderSubject,
  nowMs: number,
): TimedReminder[] {
  return snoozedReminders
    .filter((reminder) => reminder.triggerAtMs > nowMs && reminder.rowId !== rowId)
    .concat({ category, rowId, occurrence, triggerAtMs: nowMs + SNOOZE_MINUTES * MS_PER_MINUTE });
}

function getLeadMs(row: Task | CalendarEvent): number {
  return (row.reminderMinutesBefore ?? 0) * MS_PER_MINUTE;
}

/** A reminder before the start has no effect while the task has no block. */
function getTaskReminder(task: Task, dates: TaskDates, occurrence: string): TimedReminder | null {
  const instant = dates.reminderAt ?? dates.scheduledStart;
  if (instant === null) {
    return null;
  }
  const triggerAtMs = Date.parse(instant) - (dates.reminderAt ? 0 : getLeadMs(task));
  return { category: "task", rowId: task.id, occurrence, triggerAtMs };
}

function getAssigneeReminder({ taskId, reminderAt }: TaskReminder): TimedReminder | null {
  const triggerAtMs = Date.parse(reminderAt);
  return taskId === null ? null : { category: "task", rowId: taskId, occurrence: "", triggerAtMs };
}

/** The reminder of a personal block is about its task, so that it opens the task and has Done. */
function getEventReminder(
  { tables, user }: ReminderContext,
  event: CalendarEvent,
  occurrence: string,
): TimedReminder {
  const startMs = getReminderOriginMs(Date.parse(occurrence || event.start), event.allDay, user);
  const triggerAtMs = event.reminderAt ? Date.parse(event.reminderAt) : startMs - getLeadMs(event);
  const task = event.taskId === null ? undefined : tables.tasks.get(event.taskId);
  if (!task) {
    return { category: "event", rowId: event.id, occurrence, triggerAtMs };
  }
  return {
    category: "task",
    rowId: task.id,
    occurrence: getTaskOccurrence(task),
    triggerAtMs,
    blockStartMs: startMs,
  };
}

/** Returns the reminders of the repeating events `series`, and of the later occurrences of tasks. */
function listSeriesReminders(context: ReminderContext, series: CalendarEvent[]): TimedReminder[] {
  const events = series.filter((event) => findOpenEvent(context, event.id));
  const tasks = getRepeatingTasksWithReminder(context.tables.tasks).rows.filter(
    (task) => isTaskOwner(task, context.user.id) && findOpenTask(context, task.id),
  );
  let reminders: TimedReminder[] = [];
  for (const dayCount of EXPANSION_DAY_COUNTS) {
    const endMs = context.nowMs + dayCount * MS_PER_DAY;
    reminders = [
      ...events.flatMap((event) => listEventSeriesReminders(context, event, endMs)),
      ...tasks.flatMap((task) => listTaskSeriesReminders(context, task, endMs)),
    ];
    if (reminders.length >= MAX_REMINDER_COUNT) {
      break;
    }
  }
  return reminders;
}

/** Returns the reminders of the later occurrences of `task` that fall between now and `endMs`. */
function listTaskSeriesReminders(
  { user, nowMs }: ReminderContext,
  task: Task,
  endMs: number,
): TimedReminder[] {
  const startDate = addDays(getUtcDate(nowMs), -1);
  const endDate = addDays(getUtcDate(endMs + getReminderLeadMs(task)), 2);
  return listFixedOccurrences(task, user.timeZone, startDate, endDate)
    .flatMap((dates) => getTaskReminder(task, dates, getOccurrenceKey(dates)) ?? [])
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs && triggerAtMs < endMs);
}

/** Returns how long before each occurrence of the repeating `task` its reminder comes. */
function getReminderLeadMs(task: Task): number {
  const { reminderAt } = getSeriesDates(task);
  const occurrence = getTaskOccurrence(task);
  return reminderAt && occurrence
    ? Math.max(0, Date.parse(occurrence) - Date.parse(reminderAt))
    : getLeadMs(task);
}

/** Returns the reminders of the repeating `event` that fall between now and `endMs`. */
function listEventSeriesReminders(
  context: ReminderContext,
  event: CalendarEvent,
  endMs: number,
): TimedReminder[] {
  const { nowMs } = context;
  // The working day starts within this margin of an all-day event's UTC dates.
  const marginMs = event.allDay ? MS_PER_DAY : 0;
  const leadMs = getLeadMs(event);
  const range = { startMs: nowMs + leadMs - marginMs, endMs: endMs + leadMs + marginMs };
  return expandEventOccurrences(event, range)
    .map(({ startMs }) => getEventReminder(context, event, formatInstant(startMs)))
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs && triggerAtMs < endMs);
}
