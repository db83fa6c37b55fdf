import { invertChanges } from "@/domain/changes/undo";
import { listActiveRows } from "@/domain/tables/rows";
import {
  applyAction,
  buildActionContext,
  buildDiaryEntry,
  buildMessage,
  buildTask,
} from "@/test/builders";

import { findTimerTitle, startTimer, stopForgottenTimer, stopTimer } from "./timer";

const NOW = "2027-01-12T11:20:00.000Z";
const RUNNING_TIMER = { timerTaskId: "task-1", timerStartedAt: "2027-01-12T11:00:00.000Z" };

test("starting stores the task and the time on the user", () => {
  const { user } = applyAction(buildActionContext(), (context) => startTimer(context, "task-1"));

  expect(user).toMatchObject({ timerTaskId: "task-1", timerStartedAt: NOW });
});

test("a timer keeps the title of a deleted task", () => {
  const tasks = [buildTask({ id: "task-1", title: "Logo", deletedAt: NOW })];

  expect(findTimerTitle(buildActionContext({ user: RUNNING_TIMER, tasks }))).toBe("Logo");
});

test("a timer on a task that was taken back has the title of its latest message", () => {
  const messages = [
    buildMessage({ refId: "task-1", subject: "Logo", createdAt: NOW }),
    buildMessage({ refId: "task-1", subject: "Draft", createdAt: "2027-01-11T09:00:00.000Z" }),
  ];

  expect(findTimerTitle(buildActionContext({ user: RUNNING_TIMER, messages }))).toBe("Logo");
});

test("stopping writes a manual entry and clears the timer", () => {
  expect(stopTimer(buildActionContext({ user: RUNNING_TIMER }))).toMatchObject([
    {
      fields: { taskId: "task-1", start: RUNNING_TIMER.timerStartedAt, end: NOW, source: "manual" },
    },
    { fields: { timerTaskId: null, timerStartedAt: null } },
  ]);
});

test("starting a second timer logs the first", () => {
  expect(startTimer(buildActionContext({ user: RUNNING_TIMER }), "task-2")).toMatchObject([
    { table: "diaryEntries", fields: { taskId: "task-1" } },
    { table: "users", fields: { timerTaskId: "task-2" } },
  ]);
});

test("a timer that starts in the future stops without an entry", () => {
  const context = buildActionContext({ user: { timerStartedAt: "2027-01-12T11:21:00.000Z" } });

  expect(stopTimer(context)).toMatchObject([{ table: "users" }]);
});

test("stopping does nothing when no timer runs", () => {
  expect(stopTimer(buildActionContext())).toEqual([]);
});

test("stopping the same timer on two devices logs it once", () => {
  const context = buildActionContext({ user: RUNNING_TIMER });

  const { tables } = applyAction(context, () => [...stopTimer(context), ...stopTimer(context)]);

  expect(tables.diaryEntries.size).toBe(1);
});

test("stopping again after Undo logs the whole time", () => {
  const context = buildActionContext({ user: RUNNING_TIMER });
  const changes = stopTimer(context);
  const undoneContext = applyAction(context, () => [
    ...changes,
    ...invertChanges(context.tables, changes),
  ]);
  const end = "2027-01-12T12:00:00.000Z";

  const { tables } = applyAction({ ...undoneContext, nowMs: Date.parse(end) }, stopTimer);

  expect(listActiveRows(tables.diaryEntries)).toMatchObject([
    { start: RUNNING_TIMER.timerStartedAt, end },
  ]);
});

test("starting the running task's timer again changes nothing", () => {
  expect(startTimer(buildActionContext({ user: RUNNING_TIMER }), "task-1")).toEqual([]);
});

test("a run within one minute stops without an entry", () => {
  const nowMs = Date.parse("2027-01-12T11:00:40.000Z");

  expect(stopTimer(buildActionContext({ user: RUNNING_TIMER, nowMs }))).toMatchObject([
    { table: "users" },
  ]);
});

describe("a run of three days", () => {
  const context = buildActionContext({ user: { timerStartedAt: "2027-01-09T14:00:00.000Z" } });

  test("is estimated if it stops without a question", () => {
    expect(stopTimer(context)[0].fields).toMatchObject({ end: NOW, isEstimated: true });
  });

  test("is logged as measured once the user confirms it", () => {
    expect(stopTimer(context, { isConfirmed: true })[0].fields.isEstimated).toBe(false);
  });

  test("ends with its first working day if it was forgotten", () => {
    expect(stopForgottenTimer(context)[0].fields).toMatchObject({
      end: "2027-01-09T18:00:00.000Z",
      isEstimated: true,
    });
  });
});

test.each([
  [{ note: "Workshop" }, "Workshop"],
  [{ taskTitle: "Deleted task", note: "Private" }, "Deleted task"],
])("a run that continues the entry %j is logged as %s for the same client", (fields, note) => {
  const client = { contextId: "acme", contactId: "marta" };
  const entry = buildDiaryEntry({ ...client, ...fields });
  const context = buildActionContext({
    user: { timerSourceEntryId: entry.id, timerStartedAt: RUNNING_TIMER.timerStartedAt },
    diaryEntries: [entry],
  });

  expect(stopTimer(context)[0].fields).toMatchObject({ ...client, note });
});

test("the next run does not continue the entry of the previous one", () => {
  const context = buildActionContext({ user: { ...RUNNING_TIMER, timerSourceEntryId: "entry-1" } });

  const { user } = applyAction(context, (current) => startTimer(current, "task-2"));

  expect(user.timerSourceEntryId).toBeNull();
});
