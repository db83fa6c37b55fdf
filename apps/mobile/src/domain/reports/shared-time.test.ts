import {
  buildContext,
  buildDiaryEntry,
  buildSharedTimeEntry,
  buildTables,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { TEAMMATE_ID } from "@/test/team";

import { getLoggedPeriod, getReportedPeriod, getTaskLoggedTime } from "./logged-time";
import { buildStatement } from "./statement";
import { getContextTotals, getPersonTotals } from "./totals";
import { createWorkerNameGetter } from "./workers";

const client = buildContext();
const tables = buildTables({
  contexts: [client],
  tasks: [
    buildTask({ id: "project", contextId: client.id }),
    buildTask({ id: "logo", parentId: "project", assigneeId: TEAMMATE_ID }),
  ],
  diaryEntries: [buildDiaryEntry({ taskId: "project" })],
  sharedTimeEntries: [buildSharedTimeEntry({ taskId: "logo", end: `${TODAY}T11:00:00.000Z` })],
});
const period = getReportedPeriod(tables, TODAY, 1, "UTC");

test("a report counts shared time under the owner's context", () => {
  expect(getContextTotals(period, tables.contexts)).toMatchObject([
    { group: client, minutes: 180 },
  ]);
});

test("the owner's own day omits shared time", () => {
  expect(getLoggedPeriod(tables, TODAY, 1, "UTC").minutes).toBe(60);
});

test("a task's time includes the shared time of its subtasks", () => {
  expect(getTaskLoggedTime(tables, "project").minutes).toBe(180);
});

test("totals time by person", () => {
  expect(getPersonTotals(period)).toMatchObject([
    { group: TEAMMATE_ID, minutes: 120 },
    { group: null, minutes: 60 },
  ]);
});

test("a statement bills two people's simultaneous time without an overlap", () => {
  expect(buildStatement(period, { hourlyRate: 100 })).toMatchObject({
    amount: 300,
    overlappingEntryIds: new Set(),
  });
});

test.each([
  ["Ana Novak", ["Ana", "Jonas"]],
  ["Jonas Weber", ["Jonas Weber", "Jonas Berg"]],
])("names the workers in a statement of %s", (userName, expectedNames) => {
  expect(period.intervals.map(createWorkerNameGetter(period.intervals, userName))).toEqual(
    expectedNames,
  );
});

test("an assignee's report files the time under the task's owner", () => {
  const assigneeTables = buildTables({
    tasks: [
      buildTask({ id: "logo", ownerId: TEAMMATE_ID, assigneeId: USER_ID, contextId: "unknown" }),
    ],
    diaryEntries: [buildDiaryEntry({ taskId: "logo" })],
  });

  const totals = getContextTotals(
    getReportedPeriod(assigneeTables, TODAY, 1, "UTC"),
    assigneeTables.contexts,
  );

  expect(totals).toMatchObject([{ group: TEAMMATE_ID, minutes: 60 }]);
});

test("the time stays under the task's owner after the assignment has ended", () => {
  const diaryEntries = [buildDiaryEntry({ taskTitle: "Logo", assignerId: TEAMMATE_ID })];
  const assigneePeriod = getReportedPeriod(buildTables({ diaryEntries }), TODAY, 1, "UTC");

  expect(getContextTotals(assigneePeriod, tables.contexts)).toMatchObject([{ group: TEAMMATE_ID }]);
});
