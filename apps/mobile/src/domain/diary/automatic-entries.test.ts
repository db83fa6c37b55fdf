import type { ActionContext } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import {
  applyAction,
  buildActionContext,
  buildDiaryEntry,
  buildTask,
  type TestData,
} from "@/test/builders";

import { findLoggedEntry, logCompletion, logProgress } from "./automatic-entries";

const NOW = "2027-01-12T11:20:00.000Z";
const ONE_HOUR_AGO = "2027-01-12T10:20:00.000Z";
const task = buildTask({ percentDone: 40 });

function logTasks(context: ActionContext, tasks: Task[]) {
  return logCompletion(context, getTaskTree(context.tables.tasks), tasks);
}

function getCompletionStart(data: TestData) {
  return logTasks(buildActionContext(data), [task])[0]?.fields.start;
}

describe("logCompletion", () => {
  test("logs the last hour when today has no entry", () => {
    expect(logTasks(buildActionContext(), [task])).toMatchObject([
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
    const changes = logTasks(buildActionContext(), [task, buildTask(), buildTask()]);

    expect(changes.map(({ fields }) => fields.start)).toEqual([ONE_HOUR_AGO, NOW, NOW]);
  });

  test("stops the task's timer first and does not log its time twice", () => {
    const timerStartedAt = "2027-01-12T11:00:00.000Z";
    const context = buildActionContext({ user: { timerTaskId: task.id, timerStartedAt } });

    expect(logTasks(context, [task])).toMatchObject([
      { fields: { source: "manual", start: timerStartedAt, end: NOW } },
      { fields: { timerTaskId: null, timerStartedAt: null } },
      { fields: { source: "auto_complete", start: NOW, end: NOW } },
    ]);
  });

  test.each([
    ["another task's timer runs", { timerTaskId: "other", timerStartedAt: ONE_HOUR_AGO }],
    ["estimates are turned off", { estimateOnCompletion: false }],
  ])("writes only an entry without a duration when %s", (_, user) => {
    expect(logTasks(buildActionContext({ user }), [task])).toMatchObject([
      { fields: { start: NOW, end: NOW, isEstimated: false } },
    ]);
  });
});

describe("the id of a completion entry", () => {
  const getEntryId = (context: ActionContext, completedTask = task) =>
    logTasks(context, [completedTask])[0].rowId;

  test("is the same on two devices", () => {
    const laterContext = buildActionContext({ nowMs: Date.parse("2027-01-13T08:00:00Z") });

    expect(getEntryId(laterContext)).toBe(getEntryId(buildActionContext()));
  });

  test("is new for a task that was completed before", () => {
    const context = buildActionContext();

    const laterContext = applyAction(context, () => logTasks(context, [task]));

    expect(getEntryId(laterContext)).not.toBe(getEntryId(context));
  });

  test("differs between the occurrences of a repeating parent", () => {
    const parent = buildTask({ recurrenceRule: "FREQ=DAILY" });
    const subtask = buildTask({ parentId: parent.id });

    const [firstId, secondId] = ["2027-01-12", "2027-01-13"].map((dueDate) =>
      getEntryId(buildActionContext({ tasks: [{ ...parent, dueDate }, subtask] }), subtask),
    );

    expect(firstId).not.toBe(secondId);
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
  const changes = logTasks(buildActionContext(), [task, buildTask()]);

  expect(findLoggedEntry(changes)).toEqual({
    entryId: changes[0]?.rowId,
    minutes: 60,
    isEstimated: true,
  });
});
