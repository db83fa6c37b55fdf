import { EMPTY_FILTER, getFilterMatcher } from "@/domain/filters/filters";
import { getDayRange } from "@/lib/time";
import {
  buildActionContext,
  buildContext,
  buildEvent,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
  USER_ID,
} from "@/test/builders";

import { listTimedItems } from "./items";
import { filterSchedule, getSchedule, listDayItems, listDayItemsByImportance } from "./schedule";

const MORNING_BLOCK = {
  scheduledStart: `${TODAY}T10:00:00.000Z`,
  scheduledEnd: `${TODAY}T11:00:00.000Z`,
};

function buildSchedule(data: TestData, startDate = TODAY, dayCount = 1) {
  const { tables, user } = buildActionContext(data);
  return getSchedule(
    tables.tasks,
    tables.events,
    user.id,
    user.timeZone,
    startDate,
    dayCount,
    TODAY,
  );
}

/** Returns each day's blocks as [start hour, end hour]. */
function listBlockHours(...args: Parameters<typeof buildSchedule>) {
  return buildSchedule(...args).map((day) =>
    day.blocks.map((block) => [block.startMinute / 60, block.endMinute / 60]),
  );
}

function listAllDayDates(...args: Parameters<typeof buildSchedule>) {
  return buildSchedule(...args).flatMap((day) => day.allDayItems.map(() => day.date));
}

function buildTimedEvent(start: string, end: string) {
  return buildEvent({ start: new Date(start).toISOString(), end: new Date(end).toISOString() });
}

function buildAllDayEvent(startDate: string, endDate: string) {
  return { ...buildTimedEvent(startDate, endDate), allDay: true };
}

describe("blocks", () => {
  test("shows a scheduled task at its time", () => {
    expect(listBlockHours({ tasks: [buildTask(MORNING_BLOCK)] })).toEqual([[[10, 11]]]);
  });

  test("omits a task whose parent is in Trash", () => {
    const parent = buildTask({ deletedAt: `${TODAY}T08:00:00.000Z` });
    const child = buildTask({ ...MORNING_BLOCK, parentId: parent.id });

    expect(listBlockHours({ tasks: [parent, child] })).toEqual([[]]);
  });

  test("keeps a task block that ends at midnight off the next day", () => {
    const task = buildTask({ ...MORNING_BLOCK, scheduledEnd: "2027-01-13T00:00:00.000Z" });
    const { tasks, events } = buildTables({ tasks: [task] });

    expect(listTimedItems(tasks, events, USER_ID, getDayRange("2027-01-13", "UTC"))).toEqual([]);
  });

  test("omits a deleted event", () => {
    const event = buildEvent({ deletedAt: `${TODAY}T08:00:00.000Z` });

    expect(listBlockHours({ events: [event] })).toEqual([[]]);
  });

  test("omits the owner's block of a task assigned to the user", () => {
    const task = buildTask({ ...MORNING_BLOCK, ownerId: "user-2", assigneeId: USER_ID });

    expect(listBlockHours({ tasks: [task] })).toEqual([[]]);
  });

  test("gives a personal block the current title of its task", () => {
    const task = buildTask({ title: "Renamed" });
    const [day] = buildSchedule({ tasks: [task], events: [buildEvent({ taskId: task.id })] });

    expect(day?.blocks[0]?.item).toMatchObject({ title: "Renamed", task });
  });

  test("keeps a personal block as an event when its task is gone", () => {
    const [day] = buildSchedule({ events: [buildEvent({ title: "Budget", taskId: "unknown" })] });

    expect(day?.blocks[0]?.item).toMatchObject({ title: "Budget", task: null });
  });

  test("splits a multi-day event at each midnight", () => {
    const events = [buildTimedEvent("2027-01-12T22:00Z", "2027-01-14T06:00Z")];

    expect(listBlockHours({ events }, TODAY, 3)).toEqual([[[22, 24]], [[0, 24]], [[0, 6]]]);
  });

  test("keeps an event that ends at midnight off the next day", () => {
    const events = [buildTimedEvent("2027-01-12T23:00Z", "2027-01-13T00:00Z")];

    expect(listBlockHours({ events }, TODAY, 2)).toEqual([[[23, 24]], []]);
  });

  test("shows an event without a duration at midnight on the day that starts then", () => {
    const events = [buildTimedEvent("2027-01-13T00:00Z", "2027-01-13T00:00Z")];

    expect(listBlockHours({ events }, TODAY, 2)).toEqual([[], [[0, 0]]]);
  });
});

describe("time zones", () => {
  // At most one of these zones can be the zone of the machine that runs the test.
  test.each([
    { timeZone: "Asia/Kolkata", expectedHours: [15.5, 16.5] },
    { timeZone: "America/Los_Angeles", expectedHours: [2, 3] },
    { timeZone: "Pacific/Auckland", expectedHours: [23, 24] },
  ])("positions 10:00 UTC at $expectedHours in $timeZone", ({ timeZone, expectedHours }) => {
    const data = { user: { timeZone }, tasks: [buildTask(MORNING_BLOCK)] };

    expect(listBlockHours(data)).toEqual([[expectedHours]]);
  });

  test.each([
    { dayHours: 23, date: "2027-03-28", offset: "+02:00" },
    { dayHours: 25, date: "2027-10-31", offset: "+01:00" },
  ])("positions a block at its wall-clock time on a $dayHours-hour day", ({ date, offset }) => {
    const events = [buildTimedEvent(`${date}T23:00${offset}`, `${date}T23:30${offset}`)];

    expect(listBlockHours({ user: { timeZone: "Europe/Berlin" }, events }, date)).toEqual([
      [[23, 23.5]],
    ]);
  });

  test("keeps the height of a block that crosses the repeated hour", () => {
    const events = [buildTimedEvent("2027-10-31T02:30+02:00", "2027-10-31T02:30+01:00")];

    expect(listBlockHours({ user: { timeZone: "Europe/Berlin" }, events }, "2027-10-31")).toEqual([
      [[2.5, 3.5]],
    ]);
  });

  test("keeps a daily 15:00 event from July at 15:00 in November", () => {
    const timeZone = "Europe/Berlin";
    const event = buildTimedEvent("2027-07-01T15:00+02:00", "2027-07-01T16:00+02:00");
    const events = [{ ...event, timeZone, recurrenceRule: "FREQ=DAILY" }];

    expect(listBlockHours({ user: { timeZone }, events }, "2027-11-10")).toEqual([[[15, 16]]]);
  });

  test("shows a due date on that date west of UTC", () => {
    const tasks = [buildTask({ dueDate: "2027-01-15" })];
    const user = { timeZone: "America/Los_Angeles" };

    expect(listAllDayDates({ user, tasks }, "2027-01-11", 7)).toEqual(["2027-01-15"]);
  });

  test.each(["America/Los_Angeles", "Pacific/Auckland"])(
    "shows an all-day event on its date only in %s",
    (timeZone) => {
      const data = { user: { timeZone }, events: [buildAllDayEvent("2027-06-10", "2027-06-11")] };

      expect(listAllDayDates(data, "2027-06-07", 7)).toEqual(["2027-06-10"]);
    },
  );
});

describe("all-day row", () => {
  test("omits a due task that has a block on that day", () => {
    const tasks = [buildTask({ ...MORNING_BLOCK, dueDate: TODAY })];

    expect(listAllDayDates({ tasks })).toEqual([]);
  });

  test("keeps the due date of a task whose block is on another day", () => {
    const tasks = [buildTask({ ...MORNING_BLOCK, dueDate: "2027-01-15" })];

    expect(listAllDayDates({ tasks }, TODAY, 7)).toEqual(["2027-01-15"]);
  });

  test("has a multi-day event on each of its visible days", () => {
    const events = [buildAllDayEvent("2027-01-16", "2027-01-20")];

    expect(listAllDayDates({ events }, "2027-01-11", 7)).toEqual(["2027-01-16", "2027-01-17"]);
  });
});

test("a context filter keeps the tasks and events of that context", () => {
  const work = buildContext();
  const data = {
    contexts: [work],
    tasks: [
      buildTask({ title: "Report", contextId: work.id, dueDate: TODAY }),
      buildTask({ title: "Laundry", dueDate: TODAY }),
    ],
    events: [buildEvent({ title: "Stand-up", contextId: work.id }), buildEvent({ title: "Swim" })],
  };
  const filter = { ...EMPTY_FILTER, contextIds: [work.id] };
  const { tasks, contexts, contacts } = buildTables(data);
  const matcher = getFilterMatcher(filter, tasks, contexts, contacts);

  const items = filterSchedule(buildSchedule(data), matcher).flatMap(listDayItems);

  expect(items.map((item) => item.title)).toEqual(["Report", "Stand-up"]);
});

test("a month cell prefers events to open tasks, and those to done tasks", () => {
  const tasks = [
    buildTask({ title: "Done", dueDate: TODAY, status: "done" }),
    buildTask({ title: "Open", ...MORNING_BLOCK }),
  ];

  const items = buildSchedule({ tasks, events: [buildEvent()] }).flatMap(listDayItemsByImportance);

  expect(items.map((item) => item.title)).toEqual(["Event", "Open", "Done"]);
});

test("orders items with the same range by title", () => {
  const allDayEvent = buildAllDayEvent(TODAY, "2027-01-13");
  const events = [
    { ...allDayEvent, id: "1", title: "Market" },
    { ...allDayEvent, id: "2", title: "Birthday" },
  ];

  const [day] = buildSchedule({ events });

  expect(day.allDayItems.map(({ title }) => title)).toEqual(["Birthday", "Market"]);
});
