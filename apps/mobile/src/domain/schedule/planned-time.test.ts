import type { ActionContext } from "@/domain/changes/changes";
import { advanceRepeatingTask } from "@/domain/recurrence/advance-task";
import { parseTimeRange } from "@/lib/time";
import {
  applyAction,
  buildActionContext,
  buildDiaryEntry,
  buildEvent,
  buildTask,
  buildUser,
  TODAY,
} from "@/test/builders";

import {
  findTaskBlock,
  getPlannedPeriod,
  listUnloggedItems,
  logPlannedItems,
} from "./planned-time";

function formatTime(time: string) {
  return `${TODAY}T${time}:00.000Z`;
}

const standUp = buildEvent({
  title: "Stand-up",
  start: formatTime("09:00"),
  end: formatTime("10:00"),
});
const draft = buildTask({
  title: "Draft",
  scheduledStart: formatTime("09:30"),
  scheduledEnd: formatTime("11:00"),
});
const DRAFT_BLOCK = parseTimeRange(formatTime("09:30"), formatTime("11:00"));

function getPlannedToday({ tables, user }: ActionContext) {
  return getPlannedPeriod(tables.tasks, tables.events, user.id, TODAY, 1, "UTC");
}

function listUnloggedTitles(context: ActionContext) {
  const entries = context.tables.diaryEntries.values();
  return listUnloggedItems(getPlannedToday(context).items, entries, context.nowMs).map(
    ({ title }) => title,
  );
}

test("overlapping blocks and events each count as planned time", () => {
  const context = buildActionContext({ events: [standUp], tasks: [draft] });

  expect(getPlannedToday(context).minutesByDay).toEqual([150]);
});

describe("listUnloggedItems", () => {
  test("offers past blocks and events, but not one that is still running", () => {
    const running = buildEvent({ start: formatTime("11:00"), end: formatTime("12:00") });
    const context = buildActionContext({ events: [standUp, running], tasks: [draft] });

    expect(listUnloggedTitles(context)).toEqual(["Stand-up", "Draft"]);
  });

  test("offers nothing once the items are logged", () => {
    const context = applyAction(
      buildActionContext({ events: [standUp], tasks: [draft] }),
      (current) => logPlannedItems(current, getPlannedToday(current).items),
    );

    expect(listUnloggedTitles(context)).toEqual([]);
  });

  test("omits a block that overlaps an entry of its task", () => {
    const context = buildActionContext({
      tasks: [draft],
      diaryEntries: [buildDiaryEntry({ taskId: draft.id })],
    });

    expect(listUnloggedTitles(context)).toEqual([]);
  });

  test("omits an event whose time the user logged as something else", () => {
    const context = buildActionContext({
      events: [standUp],
      diaryEntries: [buildDiaryEntry({ note: "E-mail" })],
    });

    expect(listUnloggedTitles(context)).toEqual([]);
  });

  test("offers an event that only a completion entry covers", () => {
    const diaryEntries = [buildDiaryEntry({ source: "auto_complete" })];

    expect(listUnloggedTitles(buildActionContext({ events: [standUp], diaryEntries }))).toEqual([
      "Stand-up",
    ]);
  });
});

test("the entry of a logged event has its context and contact", () => {
  const references = { contextId: "acme", contactId: "marta" };
  const context = buildActionContext({ events: [{ ...standUp, ...references }] });

  expect(logPlannedItems(context, getPlannedToday(context).items)).toMatchObject([
    { fields: references },
  ]);
});

test("logging an item a second time writes nothing", () => {
  const context = buildActionContext({ events: [standUp], tasks: [draft] });
  const { items } = getPlannedToday(context);

  const loggedContext = applyAction(context, () => logPlannedItems(context, items));

  expect(logPlannedItems(loggedContext, items)).toEqual([]);
});

describe("findTaskBlock", () => {
  const tomorrowsDraft = {
    ...draft,
    scheduledStart: "2027-01-13T09:30:00.000Z",
    scheduledEnd: "2027-01-13T11:00:00.000Z",
  };

  test("returns the day's block", () => {
    const { items } = getPlannedToday(buildActionContext({ tasks: [draft] }));

    expect(findTaskBlock(draft, items, TODAY, buildUser())).toEqual(DRAFT_BLOCK);
  });

  test("ignores a block on another day", () => {
    expect(findTaskBlock(tomorrowsDraft, [], TODAY, buildUser())).toBeNull();
  });

  test("recovers the block of a repeating task that has moved on", () => {
    const repeatingTask = { ...draft, recurrenceRule: "FREQ=DAILY" };
    const task = { ...repeatingTask, ...advanceRepeatingTask(repeatingTask, buildActionContext()) };

    expect(findTaskBlock(task, [], TODAY, buildUser())).toEqual(DRAFT_BLOCK);
  });
});

test("an event of several days is not offered as an entry", () => {
  const trip = buildEvent({ start: "2027-01-09T08:00:00.000Z", end: formatTime("10:00") });

  expect(listUnloggedTitles(buildActionContext({ events: [trip] }))).toEqual([]);
});
