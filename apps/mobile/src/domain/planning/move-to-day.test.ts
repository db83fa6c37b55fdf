import type { Action } from "@/domain/changes/changes";
import { findMainBlock } from "@/domain/schedule/items";
import { getOpenSections, listOpenDayTasks } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { completeTasks } from "@/domain/tasks/progress";
import {
  applyAction,
  buildActionContext,
  buildEvent,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import {
  ASSIGNED_TO_USER,
  buildBlock,
  buildMeeting,
  formatRange,
  FRIDAY,
  getInstant,
  TOMORROW,
  YESTERDAY,
} from "@/test/planning";

import {
  causesOverlap,
  createBlockRequest,
  moveTasksToDay,
  findTimeLaterToday,
  scheduleTaskOnDate,
} from "./move-to-day";

const TASK_ID = "task-1";

type TestOptions = Parameters<typeof buildActionContext>[0];

function buildTaskContext(
  fields: Partial<Task> = {},
  { tasks = [], ...options }: TestOptions = {},
) {
  return buildActionContext({
    ...options,
    tasks: [...tasks, buildTask({ id: TASK_ID, ...fields })],
  });
}

function runOnTask(action: Action, fields?: Partial<Task>, options?: TestOptions) {
  const context = applyAction(buildTaskContext(fields, options), action);
  return { context, task: context.tables.tasks.get(TASK_ID) };
}

function moveTask(date: string, fields?: Partial<Task>, options?: TestOptions) {
  return runOnTask((context) => moveTasksToDay(context, [TASK_ID], date), fields, options);
}

function scheduleOnDate(date: string, fields?: Partial<Task>, options?: TestOptions) {
  return runOnTask((context) => scheduleTaskOnDate(context, TASK_ID, date), fields, options).task;
}

describe.each<[string, Partial<Task>]>([
  ["with no date", {}],
  ["that is overdue", { dueDate: YESTERDAY }],
  ["with a later deadline", { dueDate: FRIDAY }],
  ["with a block", buildBlock("14:00", "15:00")],
  ["in Someday with a later deadline", { isSomeday: true, dueDate: FRIDAY }],
  ["that is deferred", { deferUntilDate: FRIDAY }],
  ["under a Someday parent", { parentId: "someday" }],
  ["under a deferred parent", { parentId: "deferred" }],
  ["assigned to the user and overdue", { ...ASSIGNED_TO_USER, dueDate: YESTERDAY }],
])("a task %s, moved to tomorrow,", (_, fields) => {
  const tasks = [
    buildTask({ id: "someday", isSomeday: true }),
    buildTask({ id: "deferred", deferUntilDate: FRIDAY }),
  ];
  const { tables, user } = moveTask(TOMORROW, fields, { tasks }).context;

  test("is listed tomorrow", () => {
    const { due, scheduled } = getOpenSections(tables, user, TOMORROW);

    expect([...due, ...scheduled]).toMatchObject([{ id: TASK_ID }]);
  });

  test("is not one of today's tasks", () => {
    expect(listOpenDayTasks(getOpenSections(tables, user, TODAY))).toEqual([]);
  });
});

describe("a block", () => {
  const block = buildBlock("14:00", "15:30");

  test("keeps its time and length if that time is free", () => {
    expect(moveTask(TOMORROW, block).task).toMatchObject({
      ...buildBlock("14:00", "15:30", TOMORROW),
      dueDate: null,
    });
  });

  test("takes the first free time if its own is busy", () => {
    const events = [
      buildMeeting("09:00", "10:00", TOMORROW),
      buildMeeting("15:00", "16:00", TOMORROW),
    ];

    expect(moveTask(TOMORROW, block, { events }).task).toMatchObject(
      buildBlock("10:00", "11:30", TOMORROW),
    );
  });

  test("takes the next free time if its own has passed", () => {
    const nowMs = Date.parse(getInstant("14:43"));

    const { task } = moveTask(TODAY, buildBlock("09:00", "10:00", YESTERDAY), { nowMs });

    expect(task).toMatchObject(buildBlock("14:45", "15:45"));
  });

  test("does not overlap a block that moves with it", () => {
    const otherTask = buildTask(buildBlock("14:00", "15:00", YESTERDAY));
    const moveBoth: Action = (context) =>
      moveTasksToDay(context, [otherTask.id, TASK_ID], TOMORROW);

    const { task } = runOnTask(moveBoth, block, { tasks: [otherTask] });

    expect(task).toMatchObject(buildBlock("09:00", "10:30", TOMORROW));
  });

  test("keeps its time when a task that moves with it needs a block", () => {
    const otherTask = buildTask({ dueDate: FRIDAY });
    const moveBoth: Action = (context) =>
      moveTasksToDay(context, [otherTask.id, TASK_ID], TOMORROW);

    const { task } = runOnTask(moveBoth, buildBlock("09:00", "10:00"), { tasks: [otherTask] });

    expect(task).toMatchObject(buildBlock("09:00", "10:00", TOMORROW));
  });

  test("takes the task's other block of today along", () => {
    const events = [{ ...buildMeeting("16:00", "17:00"), taskId: TASK_ID }];

    const { tables } = moveTask(TOMORROW, block, { events }).context;

    expect(tables.events.values()).toMatchObject([{ start: getInstant("16:00", TOMORROW) }]);
  });
});

describe("a later due date", () => {
  test("stays, and the task gets a block of its estimate", () => {
    const { task } = moveTask(TOMORROW, { dueDate: FRIDAY, estimatedMinutes: 30 });

    expect(task).toMatchObject({ dueDate: FRIDAY, ...buildBlock("09:00", "09:30", TOMORROW) });
  });

  test("moves with movesDeadline", () => {
    const dragTask: Action = (context) =>
      moveTasksToDay(context, [TASK_ID], TOMORROW, { movesDeadline: true });

    expect(runOnTask(dragTask, { dueDate: FRIDAY }).task).toMatchObject({
      dueDate: TOMORROW,
      scheduledStart: null,
    });
  });

  test("takes along a block that would lie after it", () => {
    const dragTask: Action = (context) =>
      moveTasksToDay(context, [TASK_ID], TOMORROW, { blocks: [], movesDeadline: true });
    const fields = { dueDate: FRIDAY, ...buildBlock("14:00", "15:00", "2027-01-14") };

    expect(runOnTask(dragTask, fields).task).toMatchObject(buildBlock("14:00", "15:00", TOMORROW));
  });
});

test("an assignee changes only their own block", () => {
  const context = buildTaskContext({ ...ASSIGNED_TO_USER, dueDate: TODAY });

  expect(moveTasksToDay(context, [TASK_ID], TOMORROW)).toMatchObject([{ table: "events" }]);
});

test("a repeating task returns to its day and time after a moved occurrence", () => {
  const fields = { ...buildBlock("09:00", "10:00", YESTERDAY), recurrenceRule: "FREQ=WEEKLY" };
  const { context } = moveTask(TODAY, fields);

  const { tables } = applyAction(context, () => completeTasks(context, [TASK_ID]));

  expect(tables.tasks.get(TASK_ID)).toMatchObject(buildBlock("09:00", "10:00", "2027-01-18"));
});

describe("later today", () => {
  function findLaterTime(fields: Partial<Task>, options?: TestOptions) {
    const context = buildTaskContext(fields, options);
    const task = context.tables.tasks.get(TASK_ID)!;
    const block = findMainBlock(task, context.tables.events, USER_ID);
    const timedBlock = findTimeLaterToday(context, createBlockRequest(task, block));
    return timedBlock && formatRange(timedBlock);
  }

  test("is the next free time for a slipped block", () => {
    expect(
      findLaterTime(buildBlock("09:00", "10:30"), { events: [buildMeeting("12:00", "13:00")] }),
    ).toBe("13:00-14:30");
  });

  test("is after a block that is still to come", () => {
    expect(findLaterTime(buildBlock("14:00", "15:00"))).toBe("15:00-16:00");
  });

  test("does not exist just before midnight", () => {
    expect(findLaterTime({}, { nowMs: Date.parse(getInstant("23:20")) })).toBeNull();
  });
});

describe("scheduleTaskOnDate", () => {
  test("uses 09:00 in the user's zone on a free day", () => {
    const task = scheduleOnDate("2027-01-14", {}, { user: { timeZone: "Asia/Kolkata" } });

    expect(task).toMatchObject({
      scheduledStart: "2027-01-14T03:30:00.000Z",
      scheduledEnd: "2027-01-14T04:30:00.000Z",
    });
  });

  test("uses the first free hour after an event", () => {
    const event = buildEvent({
      start: "2027-01-14T09:30:00.000Z",
      end: "2027-01-14T10:30:00.000Z",
    });

    const task = scheduleOnDate("2027-01-14", {}, { events: [event] });

    expect(task?.scheduledStart).toBe("2027-01-14T10:30:00.000Z");
  });

  test("skips the hours of today that have passed", () => {
    expect(scheduleOnDate(TODAY)?.scheduledStart).toBe(`${TODAY}T11:30:00.000Z`);
  });

  test("uses 09:00 when no hour is free", () => {
    const event = buildEvent({ start: getInstant("10:00"), end: "2027-01-20T00:00:00.000Z" });

    const task = scheduleOnDate("2027-01-14", {}, { events: [event] });

    expect(task?.scheduledStart).toBe("2027-01-14T09:00:00.000Z");
  });

  test("keeps an existing time of day and duration across a clock change", () => {
    const fields = { scheduledStart: getInstant("10:00"), scheduledEnd: `${TODAY}T11:30:00.000Z` };

    const task = scheduleOnDate("2027-04-01", fields, { user: { timeZone: "Europe/Berlin" } });

    expect(task).toMatchObject({
      scheduledStart: "2027-04-01T09:00:00.000Z",
      scheduledEnd: "2027-04-01T10:30:00.000Z",
    });
  });
});

test.each([
  ["with a free hour", "23:00", false],
  ["with no free hour", "23:30", true],
])("causesOverlap for a move to a day %s", (_, meetingEnd, expected) => {
  const context = buildTaskContext(buildBlock("10:00", "11:00"), {
    events: [buildMeeting("08:00", meetingEnd, TOMORROW)],
  });

  expect(causesOverlap(context, moveTasksToDay(context, [TASK_ID], TOMORROW))).toBe(expected);
});
