import type { ActionContext } from "@/domain/changes/changes";
import { pickTaskDates } from "@/domain/recurrence/task-dates";
import { completeTasks } from "@/domain/tasks/progress";
import { formatInstant, MS_PER_DAY } from "@/lib/time";
import {
  applyAction,
  buildActionContext,
  buildEvent,
  buildTask,
  NOW_MS,
  TODAY,
  USER_ID,
} from "@/test/builders";

import { findPendingRow, getTaskOccurrence, type TimedReminder } from "./reminder";
import { addSnooze, listUpcomingReminders, MAX_REMINDER_COUNT } from "./upcoming";

const AFTERNOON = `${TODAY}T15:00:00.000Z`;
const task = buildTask({ reminderAt: AFTERNOON });
const dailyTask = { ...task, dueDate: TODAY, recurrenceRule: "FREQ=DAILY" };
const taskSubject = { category: "task", rowId: task.id, occurrence: "" } as const;

/** Returns the UTC times of the upcoming reminders, to the minute. */
function listTimes(context: ActionContext, snoozedReminders?: TimedReminder[]) {
  return listUpcomingReminders(context, snoozedReminders).map(({ triggerAtMs }) =>
    formatInstant(triggerAtMs).slice(0, 16),
  );
}

function completeTask(context: ActionContext) {
  return applyAction(context, (current) => completeTasks(current, [task.id]));
}

describe("a task's reminder", () => {
  test("precedes the task's block by the chosen minutes", () => {
    const block = { scheduledStart: AFTERNOON, scheduledEnd: `${TODAY}T16:00:00.000Z` };
    const tasks = [buildTask({ ...block, reminderMinutesBefore: 10 })];

    expect(listTimes(buildActionContext({ tasks }))).toEqual([`${TODAY}T14:50`]);
  });

  test("is cancelled when the task is completed before it", () => {
    expect(listTimes(completeTask(buildActionContext({ tasks: [task] })))).toEqual([]);
  });

  test("moves to the next occurrence when a repeating task is completed before it", () => {
    expect(listTimes(completeTask(buildActionContext({ tasks: [dailyTask] })))[0]).toBe(
      "2027-01-13T15:00",
    );
  });

  test("skips the missed days of a daily task that is completed three days late", () => {
    const context = buildActionContext({ tasks: [dailyTask], nowMs: NOW_MS + 3 * MS_PER_DAY });

    expect(listTimes(completeTask(context))[0]).toBe("2027-01-16T15:00");
  });

  test.each([
    ["its time has passed", { reminderAt: `${TODAY}T08:00:00.000Z` }],
    ["it has no block to precede", { reminderAt: null, reminderMinutesBefore: 10 }],
    ["the user declined the task", { ownerId: "user-2", assigneeId: USER_ID, status: "declined" }],
    ["the task's parent is in Trash", { parentId: "deleted-parent" }],
  ] as const)("is omitted when %s", (_, fields) => {
    const tasks = [
      buildTask({ id: "deleted-parent", deletedAt: AFTERNOON }),
      { ...task, ...fields },
    ];

    expect(listTimes(buildActionContext({ tasks }))).toEqual([]);
  });

  test("is omitted when the user turned reminders off", () => {
    expect(
      listTimes(buildActionContext({ tasks: [task], user: { notifyReminders: false } })),
    ).toEqual([]);
  });
});

describe("a later occurrence of a repeating task", () => {
  const overdueTask = {
    ...dailyTask,
    dueDate: "2027-01-10",
    reminderAt: "2027-01-10T15:00:00.000Z",
  };
  const todaySubject = { ...taskSubject, occurrence: TODAY };

  test("has a reminder while an earlier one is open", () => {
    const tasks = [{ ...overdueTask, recurrenceRule: "FREQ=DAILY;COUNT=4" }];

    expect(listTimes(buildActionContext({ tasks }))).toEqual([
      `${TODAY}T15:00`,
      "2027-01-13T15:00",
    ]);
  });

  test("has a reminder before its block", () => {
    const blockTask = buildTask({
      scheduledStart: "2027-01-11T15:00:00.000Z",
      scheduledEnd: "2027-01-11T16:00:00.000Z",
      reminderMinutesBefore: 10,
      recurrenceRule: "FREQ=DAILY;COUNT=2",
    });

    expect(listTimes(buildActionContext({ tasks: [blockTask] }))).toEqual([`${TODAY}T14:50`]);
  });

  test("keeps its reminder's days before the due date", () => {
    const tasks = [{ ...dailyTask, dueDate: "2027-01-19", recurrenceRule: "FREQ=MONTHLY;COUNT=2" }];

    expect(listTimes(buildActionContext({ tasks }))).toEqual([
      `${TODAY}T15:00`,
      "2027-02-12T15:00",
    ]);
  });

  test.each([
    ["counts from completion", { repeatFrom: "completion" }],
    ["is in Someday", { isSomeday: true }],
    ["is in Trash", { deletedAt: AFTERNOON }],
  ] as const)("has no reminder when the task %s", (_, fields) => {
    expect(listTimes(buildActionContext({ tasks: [{ ...overdueTask, ...fields }] }))).toEqual([]);
  });

  test("is pending until the task is completed on its day", () => {
    const context = buildActionContext({ tasks: [overdueTask] });

    expect(findPendingRow(context, todaySubject)).toBeDefined();
    expect(findPendingRow(completeTask(context), todaySubject)).toBeUndefined();
  });
});

describe("an event's reminder", () => {
  test("repeats with the event, except for an excluded occurrence", () => {
    const event = buildEvent({
      recurrenceRule: "FREQ=DAILY;COUNT=4",
      excludedOccurrenceStarts: ["2027-01-14T09:00:00.000Z"],
      reminderMinutesBefore: 30,
    });

    expect(listTimes(buildActionContext({ events: [event] }))).toEqual([
      "2027-01-13T08:30",
      "2027-01-15T08:30",
    ]);
  });

  test("keeps its wall-clock time across a clock change", () => {
    const event = buildEvent({
      start: "2027-03-27T08:00:00.000Z",
      end: "2027-03-27T09:00:00.000Z",
      timeZone: "Europe/Berlin",
      recurrenceRule: "FREQ=DAILY;COUNT=2",
      reminderMinutesBefore: 0,
    });

    expect(listTimes(buildActionContext({ events: [event] }))).toEqual([
      "2027-03-27T08:00",
      "2027-03-28T07:00",
    ]);
  });

  test("counts from the start of the user's working day for a yearly all-day event", () => {
    const birthday = buildEvent({
      start: "1990-11-05T00:00:00.000Z",
      end: "1990-11-06T00:00:00.000Z",
      allDay: true,
      recurrenceRule: "FREQ=YEARLY",
      reminderMinutesBefore: 1440,
    });
    const context = buildActionContext({ events: [birthday], user: { timeZone: "Europe/Berlin" } });

    expect(listTimes(context)).toEqual(["2027-11-04T08:00"]);
  });

  test("is still pending after the stored start of an all-day event", () => {
    const holiday = buildEvent({
      start: "2027-03-01T00:00:00.000Z",
      end: "2027-03-02T00:00:00.000Z",
      allDay: true,
      reminderMinutesBefore: 0,
    });
    const context = buildActionContext({
      events: [holiday],
      user: { timeZone: "Pacific/Honolulu" },
    });
    const nowMs = Date.parse("2027-03-01T18:00:00.000Z");

    expect(listTimes({ ...context, nowMs })).toEqual(["2027-03-01T19:00"]);
  });

  test("is omitted for a time block of a completed task", () => {
    const events = [buildEvent({ taskId: task.id, reminderAt: AFTERNOON })];

    expect(listTimes(completeTask(buildActionContext({ tasks: [task], events })))).toEqual([]);
  });
});

test("keeps only the soonest reminders", () => {
  const events = [buildEvent({ recurrenceRule: "FREQ=DAILY", reminderMinutesBefore: 0 })];

  const times = listTimes(buildActionContext({ events, tasks: [task] }));

  expect(times).toHaveLength(MAX_REMINDER_COUNT);
  expect([times[0], times.at(-1)]).toEqual([`${TODAY}T15:00`, "2027-03-16T09:00"]);
});

describe("a snooze", () => {
  test("is cancelled when its task is completed", () => {
    const context = completeTask(buildActionContext({ tasks: [task] }));

    expect(listTimes(context, addSnooze([], taskSubject, NOW_MS))).toEqual([]);
  });

  test("is cancelled when an occurrence that was moved to the next one's date is completed", () => {
    const movedTask = {
      ...dailyTask,
      dueDate: "2027-01-13",
      repeatAnchor: pickTaskDates(dailyTask),
    };
    const subject = { ...taskSubject, occurrence: getTaskOccurrence(movedTask) };

    const context = completeTask(buildActionContext({ tasks: [movedTask] }));

    expect(listTimes(context, addSnooze([], subject, NOW_MS))[0]).toBe("2027-01-13T15:00");
  });

  test("replaces an earlier snooze of the same task", () => {
    expect(addSnooze(addSnooze([], taskSubject, NOW_MS), taskSubject, NOW_MS + 1)).toHaveLength(1);
  });
});
