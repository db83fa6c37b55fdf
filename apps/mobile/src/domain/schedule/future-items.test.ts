import { planDay } from "@/domain/planning/day-plan";
import { pickTaskDates } from "@/domain/recurrence/task-dates";
import type { Task } from "@/domain/tables/rows";
import { formatInstant } from "@/lib/time";
import { buildActionContext, buildEvent, buildTask, TODAY, USER_ID } from "@/test/builders";

import { getSchedule, listDayItems } from "./schedule";

const STRETCH = buildTask({
  recurrenceRule: "FREQ=DAILY",
  dueDate: "2027-01-12",
  scheduledStart: "2027-01-12T09:00:00.000Z",
  scheduledEnd: "2027-01-12T10:00:00.000Z",
});

/** Returns the start of each future occurrence, as "MM-DDTHH:mm" in UTC. */
function listFutureStarts(
  fields: Partial<Task>,
  { today = TODAY, startDate = TODAY, dayCount = 4 } = {},
) {
  const { tasks, events } = buildActionContext({ tasks: [{ ...STRETCH, ...fields }] }).tables;
  return getSchedule(tasks, events, USER_ID, "UTC", startDate, dayCount, today)
    .flatMap(listDayItems)
    .filter((item) => item.isFutureOccurrence)
    .map((item) => formatInstant(item.startMs).slice(5, 16));
}

test("a daily block is listed once on each later day", () => {
  expect(listFutureStarts({})).toEqual(["01-13T09:00", "01-14T09:00", "01-15T09:00"]);
});

test("a task without a block is listed on its later due dates", () => {
  const fields = {
    recurrenceRule: "FREQ=DAILY;INTERVAL=2",
    scheduledStart: null,
    scheduledEnd: null,
  };

  expect(listFutureStarts(fields)).toEqual(["01-14T00:00"]);
});

test("later blocks keep the series' time while the current one is moved", () => {
  const fields = {
    repeatAnchor: pickTaskDates(STRETCH),
    scheduledStart: "2027-01-13T14:00:00.000Z",
    scheduledEnd: "2027-01-13T15:00:00.000Z",
  };

  expect(listFutureStarts(fields)).toEqual(["01-14T09:00", "01-15T09:00"]);
});

test("an overdue task continues after today", () => {
  expect(listFutureStarts({}, { today: "2027-01-14" })).toEqual(["01-15T09:00"]);
});

test.each(["COUNT=2", "UNTIL=20270113"])("%s ends the occurrences", (end) => {
  expect(listFutureStarts({ recurrenceRule: `FREQ=DAILY;${end}` })).toEqual(["01-13T09:00"]);
});

test("a block keeps its lead over the due date", () => {
  const fields = { recurrenceRule: "FREQ=MONTHLY", dueDate: "2027-01-20" };

  expect(listFutureStarts(fields, { startDate: "2027-03-12", dayCount: 1 })).toEqual([
    "03-12T09:00",
  ]);
});

test("a block keeps its wall-clock time after a clock change", () => {
  const starts = listFutureStarts(
    { timeZone: "Europe/Berlin" },
    { startDate: "2027-03-27", dayCount: 2 },
  );

  expect(starts).toEqual(["03-27T09:00", "03-28T08:00"]);
});

test.each<Partial<Task>>([
  { status: "done" },
  { isSomeday: true },
  { deletedAt: STRETCH.updatedAt },
])("a task with %j has no future occurrence", (fields) => {
  expect(listFutureStarts(fields)).toEqual([]);
});

test("the plan of a later day avoids a future block", () => {
  const context = buildActionContext({ tasks: [STRETCH, buildTask({ dueDate: "2027-01-13" })] });

  expect(planDay(context, "2027-01-13").blocks[0]?.startMs).toBe(Date.parse("2027-01-13T10:00Z"));
});

test.each([
  [false, "2027-01-13T10:00Z"],
  [true, "2027-01-13T09:00Z"],
])("beside an outside event with isFree %s, the plan starts at %s", (isFree, expectedStart) => {
  const times = { start: "2027-01-13T09:00:00.000Z", end: "2027-01-13T10:00:00.000Z" };
  const context = buildActionContext({
    tasks: [buildTask({ dueDate: "2027-01-13" })],
    events: [buildEvent({ ...times, subscriptionId: "work", isFree })],
  });

  expect(planDay(context, "2027-01-13").blocks[0]?.startMs).toBe(Date.parse(expectedStart));
});
