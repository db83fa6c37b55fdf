import { buildActionContext, buildDiaryEntry, buildTask, type TestData } from "@/test/builders";

import { findLoggedEntry, logCompletion, logProgress } from "./automatic-entries";

const NOW = "2027-01-12T11:20:00.000Z";
const ONE_HOUR_AGO = "2027-01-12T10:20:00.000Z";
const task = buildTask({ percentDone: 40 });

function getCompletionStart(data: TestData) {
  return logCompletion(buildActionContext(data), [task])[0]?.fields.start;
}

describe("logCompletion", () => {
  test("logs the last hour when today has no entry", () => {
    expect(logCompletion(buildActionContext(), [task])).toMatchObject([
      { fields: { taskId: task.id, start: ONE_HOUR_AGO, end: NOW, source: "auto_complete" } },
    ]);
  });

  test("starts at the latest end among today's entries of any source", () => {
    const time = "2027-01-12T10:55:00.000Z";
    const progressEntry = buildDiaryEntry({ start: time, end: time, source: "auto_progress" });

    expect(getCompletionStart({ diaryEntries: [progressEntry, buildDiaryEntry()] })).toBe(time);
  });

  test.each([
    ["ends in the future", { end: "2027-01-12T12:00:00.000Z" }],
    ["is deleted", { deletedAt: NOW }],
    ["ended at midnight", { start: "2027-01-11T22:00:00.000Z", end: "2027-01-12T00:00:00.000Z" }],
  ])("ignores an entry that %s", (_, overrides) => {
    expect(getCompletionStart({ diaryEntries: [buildDiaryEntry(overrides)] })).toBe(ONE_HOUR_AGO);
  });

  test("reads today in the user's zone", () => {
    // 01:00 to 02:00 on 12 January in Kolkata.
    const entry = buildDiaryEntry({
      start: "2027-01-11T19:30:00.000Z",
      end: "2027-01-11T20:30:00.000Z",
    });

    expect(getCompletionStart({ diaryEntries: [entry], user: { timeZone: "Asia/Kolkata" } })).toBe(
      entry.end,
    );
  });

  test("logs the duration once for several tasks", () => {
    const changes = logCompletion(buildActionContext(), [task, buildTask(), buildTask()]);

    expect(changes.map(({ fields }) => fields.start)).toEqual([ONE_HOUR_AGO, NOW, NOW]);
  });

  test("stops the task's timer first and does not log its time twice", () => {
    const timerStartedAt = "2027-01-12T11:00:00.000Z";
    const context = buildActionContext({ user: { timerTaskId: task.id, timerStartedAt } });

    expect(logCompletion(context, [task])).toMatchObject([
      { fields: { source: "manual", start: timerStartedAt, end: NOW } },
      { fields: { timerTaskId: null, timerStartedAt: null } },
      { fields: { source: "auto_complete", start: NOW, end: NOW } },
    ]);
  });

  test("leaves another task's timer running", () => {
    const context = buildActionContext({
      user: { timerTaskId: "other", timerStartedAt: ONE_HOUR_AGO },
    });

    expect(logCompletion(context, [task]).map(({ table }) => table)).toEqual(["diaryEntries"]);
  });
});

describe("logProgress", () => {
  test("records both percentages without a duration", () => {
    expect(logProgress(buildActionContext(), task, 60)).toMatchObject([
      {
        fields: { source: "auto_progress", start: NOW, end: NOW, progressFrom: 40, progressTo: 60 },
      },
    ]);
  });

  test("writes nothing when the percentage is unchanged", () => {
    expect(logProgress(buildActionContext(), task, 40)).toEqual([]);
  });
});

test("findLoggedEntry returns the entry that has the duration", () => {
  const changes = logCompletion(buildActionContext(), [task, buildTask()]);

  expect(findLoggedEntry(changes)).toEqual({ entryId: changes[0]?.rowId, minutes: 60 });
});
