import { sumMinutesByDay } from "@/domain/diary/period";
import {
  buildContact,
  buildContext,
  buildDiaryEntry,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
} from "@/test/builders";

import { getLoggedPeriod } from "./logged-time";

function getDay(data: TestData) {
  return getLoggedPeriod(buildTables(data), TODAY, 1, "UTC");
}

describe.each([
  ["UTC", "2027-01-11", "2027-01-11T22:00", "2027-01-12T06:00", [2, 6]],
  ["Asia/Kolkata", "2027-01-11", "2027-01-11T16:30", "2027-01-12T00:30", [2, 6]],
  ["America/Los_Angeles", "2027-01-11", "2027-01-12T06:00", "2027-01-12T14:00", [2, 6]],
  ["Europe/Berlin", "2027-03-27", "2027-03-27T21:00", "2027-03-28T04:00", [2, 5]],
  ["Europe/Berlin", "2027-10-30", "2027-10-30T20:00", "2027-10-31T05:00", [2, 7]],
])("an entry from 22:00 to 06:00 in %s on %s", (timeZone, date, start, end, expectedHours) => {
  const tables = buildTables({
    diaryEntries: [buildDiaryEntry({ start: `${start}:00.000Z`, end: `${end}:00.000Z` })],
  });

  test("counts 2 h toward the first day's total", () => {
    expect(getLoggedPeriod(tables, date, 1, timeZone).minutes).toBe(120);
  });

  test(`is split into ${expectedHours.join(" h and ")} h`, () => {
    const { intervals } = getLoggedPeriod(tables, date, 2, timeZone);

    const minutesByDay = sumMinutesByDay(intervals, date, 2, timeZone);

    expect(minutesByDay.map((minutes) => minutes / 60)).toEqual(expectedHours);
  });
});

test("the last hour of a 25-hour day counts toward that day", () => {
  const range = {
    startMs: Date.parse("2027-10-31T22:15Z"),
    endMs: Date.parse("2027-10-31T22:45Z"),
  };

  expect(sumMinutesByDay([range], "2027-10-31", 2, "Europe/Berlin")).toEqual([30, 0]);
});

test.each([
  ["09:00:50", "09:58:05", 58],
  ["09:00:05", "09:10:55", 10],
])("an entry from %s to %s lasts the %d minutes that its times show", (start, end, expected) => {
  const entry = buildDiaryEntry({ start: `${TODAY}T${start}.000Z`, end: `${TODAY}T${end}.000Z` });

  expect(getDay({ diaryEntries: [entry] }).minutes).toBe(expected);
});

test("an entry within one minute is no interval", () => {
  const entry = buildDiaryEntry({ end: `${TODAY}T09:00:40.000Z` });

  expect(getDay({ diaryEntries: [entry] }).intervals).toEqual([]);
});

test("a total includes its estimated part and names it", () => {
  const diaryEntries = [buildDiaryEntry(), buildDiaryEntry({ isEstimated: true })];

  expect(getDay({ diaryEntries })).toMatchObject({ minutes: 120, estimatedMinutes: 60 });
});

describe("an entry on a subtask of a client's project", () => {
  const [acme, home] = [buildContext(), buildContext()];
  const marta = buildContact();
  const project = buildTask({ contextId: acme.id, contactId: marta.id });
  const draft = buildTask({ parentId: project.id });
  const entry = buildDiaryEntry({ taskId: draft.id });
  const data = {
    contexts: [acme, home],
    contacts: [marta],
    tasks: [project, draft],
    diaryEntries: [entry],
  };

  test("counts under its own context and the project's contact", () => {
    const { intervals } = getDay({ ...data, diaryEntries: [{ ...entry, contextId: home.id }] });

    expect(intervals).toMatchObject([{ contextId: home.id, contactId: marta.id }]);
  });

  test("stays with the client while the deletion of the project has not synced", () => {
    const tasks = [{ ...project, deletedAt: project.updatedAt }, draft];

    expect(getDay({ ...data, tasks }).intervals).toMatchObject([
      { contextId: acme.id, contactId: marta.id },
    ]);
  });

  test("has no context if the project's is not the user's own", () => {
    expect(getDay({ ...data, contexts: [] }).intervals).toMatchObject([{ contextId: null }]);
  });
});
