import type { Task } from "@/domain/tables/rows";
import { buildActionContext, buildTask, TODAY } from "@/test/builders";

import { advanceRepeatingTask } from "./advance-task";
import { buildRule, getDefaultRepeatOptions } from "./repeat-options";

function advanceTask(overrides: Partial<Task>, today = TODAY) {
  const context = buildActionContext({ nowMs: Date.parse(`${today}T11:20:00Z`) });
  return advanceRepeatingTask(buildTask({ recurrenceRule: "FREQ=DAILY", ...overrides }), context);
}

test.each([
  ["2027-01-31", "2027-03-31"],
  ["2027-01-30", "2027-03-30"],
  ["2027-01-29", "2027-03-29"],
])("a monthly task due on %s moves to 28 February and then to %s", (dueDate, expected) => {
  const recurrenceRule = buildRule(getDefaultRepeatOptions("monthly", dueDate));

  const first = advanceTask({ recurrenceRule, dueDate });
  const second = advanceTask({ recurrenceRule, dueDate: first?.dueDate });

  expect([first?.dueDate, second?.dueDate]).toEqual(["2027-02-28", expected]);
});

test("two offline devices that complete today's occurrence both write tomorrow", () => {
  const task = buildTask({ recurrenceRule: "FREQ=DAILY", dueDate: TODAY });

  const dueDates = ["08:00", "21:00"]
    .map((time) => buildActionContext({ nowMs: Date.parse(`${TODAY}T${time}Z`) }))
    .map((context) => advanceRepeatingTask(task, context)?.dueDate);

  expect(dueDates).toEqual(["2027-01-13", "2027-01-13"]);
});

test("a daily task left for three days moves to tomorrow with its reminder", () => {
  const fields = advanceTask({ dueDate: "2027-01-09", reminderAt: "2027-01-09T08:00:00.000Z" });

  expect(fields).toMatchObject({ dueDate: "2027-01-13", reminderAt: "2027-01-13T08:00:00.000Z" });
});

test("today is the date in the user's zone", () => {
  const task = buildTask({ recurrenceRule: "FREQ=DAILY", dueDate: TODAY });
  const context = buildActionContext({ user: { timeZone: "Pacific/Auckland" } });

  expect(advanceRepeatingTask(task, context)?.dueDate).toBe("2027-01-14");
});

test("resets the progress", () => {
  expect(advanceTask({ dueDate: TODAY, percentDone: 60 })?.percentDone).toBe(0);
});

test("the defer date and the block keep their lead over the due date", () => {
  const fields = advanceTask({
    recurrenceRule: "FREQ=WEEKLY;BYDAY=FR",
    dueDate: "2027-01-15",
    deferUntilDate: "2027-01-11",
    scheduledStart: "2027-01-13T10:00:00.000Z",
    scheduledEnd: "2027-01-13T11:30:00.000Z",
  });

  expect(fields).toMatchObject({
    dueDate: "2027-01-22",
    deferUntilDate: "2027-01-18",
    scheduledStart: "2027-01-20T10:00:00.000Z",
    scheduledEnd: "2027-01-20T11:30:00.000Z",
  });
});

test("a block that was planned after an overdue date moves onto the new due date", () => {
  const fields = advanceTask({
    dueDate: "2027-01-09",
    scheduledStart: "2027-01-12T10:00:00.000Z",
    scheduledEnd: "2027-01-12T11:00:00.000Z",
  });

  expect(fields?.scheduledStart).toBe("2027-01-13T10:00:00.000Z");
});

test("a block keeps its wall-clock time across a clock change and gains no due date", () => {
  const block = {
    scheduledStart: "2027-03-27T14:00:00.000Z",
    scheduledEnd: "2027-03-27T15:00:00.000Z",
  };

  expect(advanceTask({ ...block, timeZone: "Europe/Berlin" }, "2027-03-27")).toMatchObject({
    dueDate: null,
    scheduledStart: "2027-03-28T13:00:00.000Z",
    scheduledEnd: "2027-03-28T14:00:00.000Z",
    percentDone: 0,
  });
});

test("an undated task becomes due on its next occurrence", () => {
  expect(advanceTask({})?.dueDate).toBe("2027-01-13");
});

describe("from completion", () => {
  test("counts the interval from today", () => {
    const task = { recurrenceRule: "FREQ=WEEKLY;INTERVAL=2", dueDate: "2027-01-08" };

    expect(advanceTask({ ...task, repeatFrom: "completion" })?.dueDate).toBe("2027-01-26");
  });

  test.each([
    ["2027-01-08", "2027-01-17"],
    ["2027-01-11", "2027-01-17"],
    ["2027-01-15", "2027-01-24"],
  ])(
    "a Sunday task completed on %s is due on the Sunday nearest to a week later",
    (today, expected) => {
      const task = { recurrenceRule: "FREQ=WEEKLY;BYDAY=SU", dueDate: "2027-01-10" };

      expect(advanceTask({ ...task, repeatFrom: "completion" }, today)?.dueDate).toBe(expected);
    },
  );

  test("a monthly task completed on 31 January is next due on 28 February", () => {
    const task = { recurrenceRule: "FREQ=MONTHLY;BYMONTHDAY=15", dueDate: "2027-01-15" };

    expect(advanceTask({ ...task, repeatFrom: "completion" }, "2027-01-31")?.dueDate).toBe(
      "2027-02-28",
    );
  });

  test("uses one of COUNT however late the completion is", () => {
    const task = { recurrenceRule: "FREQ=DAILY;COUNT=3", dueDate: "2027-01-01" };

    expect(advanceTask({ ...task, repeatFrom: "completion" })?.recurrenceRule).toBe(
      "FREQ=DAILY;COUNT=2",
    );
  });
});

describe("the end of a series", () => {
  test("COUNT shrinks by the completed and the missed occurrences", () => {
    const fields = advanceTask({ recurrenceRule: "FREQ=DAILY;COUNT=5", dueDate: "2027-01-11" });

    expect(fields?.recurrenceRule).toBe("FREQ=DAILY;COUNT=3");
  });

  test.each(["FREQ=DAILY;COUNT=1", "FREQ=DAILY;UNTIL=20270112"])(
    "%s has no occurrence after today",
    (recurrenceRule) => {
      expect(advanceTask({ recurrenceRule, dueDate: TODAY })).toBeNull();
    },
  );
});
