import type { Task } from "@/domain/tables/rows";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildDiaryEntry,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import {
  buildBlock,
  buildMeeting,
  formatRange,
  FRIDAY,
  getInstant,
  TOMORROW,
  YESTERDAY,
} from "@/test/planning";

import {
  applyDayPlan,
  countChangedTasks,
  type DayPlan,
  NO_PLAN_CHOICES,
  planDay,
} from "./day-plan";

function buildDueTask(title: string, overrides: Partial<Task> = {}) {
  return buildTask({ title, dueDate: TODAY, ...overrides });
}

/** The current time is 11:20, and the working hours are 09:00 to 18:00. */
function buildPlan(data: Parameters<typeof buildActionContext>[0], date = TODAY) {
  return planDay(buildActionContext(data), date);
}

function describeBlocks({ blocks }: DayPlan) {
  return blocks.map((block) => `${formatRange(block)} ${block.task.title}`);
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

    expect(describeBlocks(buildPlan({ tasks })).at(-1)).toBe(expected);
  });

  test("a task longer than every gap is reported", () => {
    const task = buildDueTask("Workshop", { estimatedMinutes: 240 });

    const plan = buildPlan({ tasks: [task], events: [buildMeeting("14:00", "15:30")] });

    expect(plan).toMatchObject({ blocks: [], overflow: [{ task }], freeMinutes: 300 });
  });

  test("none is left after the working hours", () => {
    const plan = buildPlan({ tasks: [buildDueTask("A")], nowMs: Date.parse(getInstant("19:00")) });

    expect(plan).toMatchObject({ blocks: [], freeMinutes: 0 });
  });

  test("the working hours are wall-clock times on the day of a clock change", () => {
    const data = {
      tasks: [buildDueTask("A", { dueDate: "2027-03-28" })],
      user: { timeZone: "Europe/Berlin" },
    };

    expect(describeBlocks(buildPlan(data, "2027-03-28"))).toEqual(["07:00-08:00 A"]);
  });
});

describe("candidates", () => {
  test.each<[string, Partial<Task>]>([
    ["without a date", { dueDate: null }],
    ["due in more than seven days", { dueDate: "2027-01-20" }],
    ["that repeats and is due later", { dueDate: FRIDAY, recurrenceRule: "FREQ=MONTHLY" }],
    ["that a contact does", { contactId: "marta", contactRole: "by_them" }],
    ["in Someday", { isSomeday: true }],
    ["that is deferred", { deferUntilDate: TOMORROW }],
    ["assigned to a teammate", { assigneeId: "user-2", status: "assigned" }],
    ["with a block later on the day", buildBlock("15:00", "16:00")],
    ["with a block on a later day", buildBlock("09:00", "10:00", TOMORROW)],
  ])("a task %s is not planned", (_, overrides) => {
    const data = {
      tasks: [buildDueTask("A", overrides)],
      contacts: [buildContact({ id: "marta" })],
    };

    expect(countChangedTasks(buildPlan(data))).toBe(0);
  });

  test("a missed block is carried over with its duration", () => {
    const tasks = [buildTask({ title: "A", ...buildBlock("09:00", "11:00", YESTERDAY) })];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual(["11:30-13:30 A"]);
  });

  test("a skipped task leaves its time to the next one", () => {
    const skippedTask = buildDueTask("A", { priority: 1 });
    const context = buildActionContext({ tasks: [skippedTask, buildDueTask("B")] });

    const plan = planDay(context, TODAY, { ...NO_PLAN_CHOICES, skippedKeys: [skippedTask.id] });

    expect(describeBlocks(plan)).toEqual(["11:30-12:30 B"]);
  });

  test("a task due soon follows the day's own, whatever its priority", () => {
    const tasks = [buildDueTask("Soon", { dueDate: FRIDAY, priority: 1 }), buildDueTask("A")];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual(["11:30-12:30 A", "12:30-13:30 Soon"]);
  });

  test("the plan of a later day leaves a task that is due before it", () => {
    expect(buildPlan({ tasks: [buildDueTask("A", { dueDate: TOMORROW })] }, FRIDAY).blocks).toEqual(
      [],
    );
  });
});

describe("re-planning", () => {
  const slippedTask = buildTask({ title: "Slipped", ...buildBlock("09:00", "10:30") });

  test("moves a slipped block around one that still fits", () => {
    const tasks = [slippedTask, buildTask({ title: "Fits", ...buildBlock("12:00", "13:00") })];

    expect(describeBlocks(buildPlan({ tasks }))).toEqual([
      "12:00-13:00 Fits",
      "13:00-14:30 Slipped",
    ]);
  });

  test("moves a block on which an event has landed", () => {
    const tasks = [buildTask({ title: "A", ...buildBlock("14:00", "15:00") })];

    const plan = buildPlan({ tasks, events: [buildMeeting("11:00", "14:30")] });

    expect(describeBlocks(plan)).toEqual(["14:30-15:30 A"]);
  });

  test("leaves a past block for which time was logged", () => {
    const diaryEntries = [buildDiaryEntry({ taskId: slippedTask.id })];

    expect(buildPlan({ tasks: [slippedTask], diaryEntries }).blocks).toEqual([]);
  });

  test("leaves the block of the running task under an event", () => {
    const task = buildTask(buildBlock("11:00", "13:00"));
    const user = { timerTaskId: task.id, timerStartedAt: getInstant("11:00") };

    expect(
      buildPlan({ tasks: [task], user, events: [buildMeeting("12:00", "13:00")] }).blocks,
    ).toEqual([]);
  });

  test("on a Friday, offers Monday for what does not fit", () => {
    const data = { tasks: [buildDueTask("A")], nowMs: Date.parse(getInstant("17:30", FRIDAY)) };

    expect(buildPlan(data, FRIDAY).overflow).toMatchObject([{ moveDate: "2027-01-18" }]);
  });
});

describe("applyDayPlan", () => {
  test("leaves nothing to plan", () => {
    const context = buildActionContext({ tasks: [buildDueTask("A"), buildDueTask("B")] });

    const plannedContext = applyAction(context, () =>
      applyDayPlan(context, planDay(context, TODAY)),
    );

    expect(countChangedTasks(planDay(plannedContext, TODAY))).toBe(0);
  });

  test("moves what does not fit to tomorrow", () => {
    const context = buildActionContext({ tasks: [buildDueTask("A", { estimatedMinutes: 480 })] });

    expect(applyDayPlan(context, planDay(context, TODAY))).toMatchObject([
      { fields: { dueDate: TOMORROW } },
    ]);
  });

  test("gives an assignee a personal block", () => {
    const task = buildDueTask("A", { ownerId: "user-2", assigneeId: USER_ID, status: "accepted" });
    const context = buildActionContext({ tasks: [task] });

    expect(applyDayPlan(context, planDay(context, TODAY))).toMatchObject([
      { table: "events", fields: { taskId: task.id, start: getInstant("11:30") } },
    ]);
  });
});

test("the plan of Monday, made on Friday evening, leaves a daily task its weekend", () => {
  const tasks = [buildTask({ dueDate: FRIDAY, recurrenceRule: "FREQ=DAILY" })];

  const plan = buildPlan({ tasks, nowMs: Date.parse(getInstant("18:30", FRIDAY)) }, "2027-01-18");

  expect(plan.blocks).toEqual([]);
});

test("the plan of tomorrow keeps the time of a daily block that slipped today", () => {
  const tasks = [buildTask({ ...buildBlock("08:00", "08:30"), recurrenceRule: "FREQ=DAILY" })];

  expect(buildPlan({ tasks }, TOMORROW).blocks).toEqual([]);
});
