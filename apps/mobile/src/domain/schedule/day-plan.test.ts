import type { Task } from "@/domain/tables/rows";
import { formatInstant, MS_PER_HOUR } from "@/lib/time";
import {
  applyAction,
  buildActionContext,
  buildEvent,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";

import { applyDayPlan, type DayPlan, planDay } from "./day-plan";

const YESTERDAY = "2027-01-11";
const TOMORROW = "2027-01-13";

function getInstant(time: string, date = TODAY) {
  return `${date}T${time}:00.000Z`;
}

function buildDueTask(title: string, overrides: Partial<Task> = {}) {
  return buildTask({ title, dueDate: TODAY, ...overrides });
}

function buildBlock(start: string, end: string, date = TODAY) {
  return { scheduledStart: getInstant(start, date), scheduledEnd: getInstant(end, date) };
}

function buildMeeting(start: string, end: string) {
  return buildEvent({ start: getInstant(start), end: getInstant(end) });
}

/** The current time is 11:20, and the working hours are 09:00 to 18:00. */
function buildPlan(data: Parameters<typeof buildActionContext>[0], date = TODAY) {
  return planDay(buildActionContext(data), date);
}

function describeBlocks({ blocks }: DayPlan) {
  const formatTime = (instantMs: number) => formatInstant(instantMs).slice(11, 16);
  return blocks.map(
    ({ task, startMs, endMs }) => `${formatTime(startMs)}-${formatTime(endMs)} ${task.title}`,
  );
}

describe("order", () => {
  test("a higher priority comes before an overdue task", () => {
    const tasks = [buildDueTask("A", { dueDate: YESTERDAY }), buildDueTask("B", { priority: 1 })];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual(["11:30-12:30 B", "12:30-13:30 A"]);
  });

  test("within a priority, overdue tasks come first and then shorter ones", () => {
    const tasks = [
      buildDueTask("Long", { estimatedMinutes: 90 }),
      buildDueTask("Short", { estimatedMinutes: 20 }),
      buildDueTask("Overdue", { dueDate: YESTERDAY }),
    ];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual([
      "11:30-12:30 Overdue",
      "12:30-12:50 Short",
      "13:00-14:30 Long",
    ]);
  });
});

describe("free time", () => {
  test("a short task fills the gap before an event that a long one cannot use", () => {
    const tasks = [
      buildDueTask("Long", { priority: 1 }),
      buildDueTask("Short", { estimatedMinutes: 30 }),
    ];

    const plan = buildPlan({ tasks, events: [buildMeeting("12:00", "13:00")] });

    expect(describeBlocks(plan)).toEqual(["11:30-12:00 Short", "13:00-14:00 Long"]);
  });

  test.each([
    ["open", "14:00-15:00 A"],
    ["done", "11:30-12:30 A"],
  ] as const)("beside the block of a task that is %s, the plan is %s", (status, expected) => {
    const tasks = [buildDueTask("A"), buildTask({ status, ...buildBlock("11:00", "14:00") })];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual([expected]);
  });

  test("a task longer than every gap is reported", () => {
    const task = buildDueTask("Workshop", { estimatedMinutes: 240 });

    const plan = buildPlan({ tasks: [task], events: [buildMeeting("14:00", "15:30")] });

    expect(plan).toMatchObject({ blocks: [], overflow: [{ task }], freeMs: 5 * MS_PER_HOUR });
  });

  test("none is left after the working hours", () => {
    const plan = buildPlan({ tasks: [buildDueTask("A")], nowMs: Date.parse(getInstant("19:00")) });

    expect(plan).toMatchObject({ blocks: [], freeMs: 0 });
  });

  test("the working hours are wall-clock times on the day of a clock change", () => {
    const data = { tasks: [buildDueTask("A")], user: { timeZone: "Europe/Berlin" } };

    expect(describeBlocks(buildPlan(data, "2027-03-28"))).toEqual(["07:00-08:00 A"]);
  });
});

describe("candidates", () => {
  test.each<[string, Partial<Task>]>([
    ["without a date", { dueDate: null }],
    ["due later", { dueDate: TOMORROW }],
    ["that is deferred", { deferUntilDate: TOMORROW }],
    ["assigned to a teammate", { assigneeId: "user-2", status: "assigned" }],
    ["with a block on the day", buildBlock("09:00", "10:00")],
    ["with a block on a later day", buildBlock("09:00", "10:00", TOMORROW)],
  ])("a task %s is not planned", (_, overrides) => {
    expect(buildPlan({ tasks: [buildDueTask("A", overrides)] }).candidateCount).toBe(0);
  });

  test("a missed block is carried over with its duration", () => {
    const tasks = [buildTask({ title: "A", ...buildBlock("09:00", "11:00", YESTERDAY) })];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual(["11:30-13:30 A"]);
  });

  test("a skipped task leaves its time to the next one", () => {
    const skippedTask = buildDueTask("A", { priority: 1 });
    const context = buildActionContext({ tasks: [skippedTask, buildDueTask("B")] });

    expect(describeBlocks(planDay(context, TODAY, [skippedTask.id]))).toEqual(["11:30-12:30 B"]);
  });
});

describe("applyDayPlan", () => {
  test("leaves nothing to plan", () => {
    const context = buildActionContext({ tasks: [buildDueTask("A"), buildDueTask("B")] });

    const plannedContext = applyAction(context, () =>
      applyDayPlan(context, planDay(context, TODAY)),
    );

    expect(planDay(plannedContext, TODAY).candidateCount).toBe(0);
  });

  test("gives an assignee a personal block", () => {
    const task = buildDueTask("A", { ownerId: "user-2", assigneeId: USER_ID, status: "accepted" });
    const context = buildActionContext({ tasks: [task] });

    expect(applyDayPlan(context, planDay(context, TODAY))).toMatchObject([
      { table: "events", fields: { taskId: task.id, start: getInstant("11:30") } },
    ]);
  });
});
