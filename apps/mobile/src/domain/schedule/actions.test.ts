import type { Action } from "@/domain/changes/changes";
import { listActiveRows, type Task } from "@/domain/tables/rows";
import { parseTimeRange } from "@/lib/time";
import {
  applyAction,
  buildActionContext,
  buildEvent,
  buildTask,
  type TestData,
  TODAY,
  USER_ID,
} from "@/test/builders";

import { scheduleTask, unscheduleTask } from "./actions";

const TASK_ID = "task-1";
const START = `${TODAY}T10:00:00.000Z`;
const END = `${TODAY}T11:00:00.000Z`;
const ASSIGNED_TO_USER = { ownerId: "user-2", assigneeId: USER_ID, status: "accepted" } as const;

const scheduleAtTen: Action = (context) =>
  scheduleTask(context, TASK_ID, parseTimeRange(START, END));
const unschedule: Action = (context) => unscheduleTask(context, TASK_ID);

function runOnTask(action: Action, fields: Partial<Task> = {}, data: TestData = {}) {
  const context = buildActionContext({ ...data, tasks: [buildTask({ id: TASK_ID, ...fields })] });
  const { tables } = applyAction(context, action);
  return { task: tables.tasks.get(TASK_ID), events: listActiveRows(tables.events) };
}

describe("the default reminder", () => {
  const data = { user: { defaultReminderMinutes: 10 } };

  test("is set with a task's first block", () => {
    expect(runOnTask(scheduleAtTen, {}, data).task?.reminderMinutesBefore).toBe(10);
  });

  test("is set on an assignee's personal block", () => {
    const { events } = runOnTask(scheduleAtTen, ASSIGNED_TO_USER, data);

    expect(events).toMatchObject([{ reminderMinutesBefore: 10 }]);
  });

  test("is not set when a block moves", () => {
    const { task } = runOnTask(scheduleAtTen, { scheduledStart: START, scheduledEnd: END }, data);

    expect(task?.reminderMinutesBefore).toBeNull();
  });
});

describe("an owned task", () => {
  test("stores its block", () => {
    const { task } = runOnTask(scheduleAtTen);

    expect(task).toMatchObject({ scheduledStart: START, scheduledEnd: END });
  });

  test("rejects a block that does not end after it starts", () => {
    const emptyRange = parseTimeRange(START, START);

    const { task } = runOnTask((context) => scheduleTask(context, TASK_ID, emptyRange));

    expect(task?.scheduledStart).toBeNull();
  });

  test("loses a deferral that would hide it on the day of its block", () => {
    const { task } = runOnTask(scheduleAtTen, { isSomeday: true, deferUntilDate: "2027-02-01" });

    expect(task).toMatchObject({ isSomeday: false, deferUntilDate: null });
  });

  test("loses an added block when that is its only one", () => {
    const data = { events: [buildEvent({ taskId: TASK_ID })] };

    expect(runOnTask(unschedule, {}, data).events).toEqual([]);
  });

  test("keeps its due date when unscheduled", () => {
    const fields = { scheduledStart: START, scheduledEnd: END, dueDate: TODAY };

    const { task } = runOnTask(unschedule, fields);

    expect(task).toMatchObject({ scheduledStart: null, scheduledEnd: null, dueDate: TODAY });
  });
});

describe("a task assigned to the user", () => {
  const personalBlock = buildEvent({ taskId: TASK_ID });

  test("gets a personal block and is not edited", () => {
    const { task, events } = runOnTask(scheduleAtTen, ASSIGNED_TO_USER);

    expect(task?.scheduledStart).toBeNull();
    expect(events).toMatchObject([{ taskId: TASK_ID, start: START, end: END }]);
  });

  test("moves its personal block when scheduled again", () => {
    const { events } = runOnTask(scheduleAtTen, ASSIGNED_TO_USER, { events: [personalBlock] });

    expect(events).toMatchObject([{ id: personalBlock.id, start: START }]);
  });

  test("loses its personal block when unscheduled", () => {
    const { events } = runOnTask(unschedule, ASSIGNED_TO_USER, { events: [personalBlock] });

    expect(events).toEqual([]);
  });
});
