import type { Action } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { formatInstant } from "@/lib/time";
import { applyAction, buildActionContext, TODAY, USER_ID } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import {
  completeTasks,
  listRemainingSubtasks,
  reopenTasks,
  setPercentDone,
  skipOccurrence,
} from "./progress";

const DONE = { status: "done", percentDone: 100, completedAt: "2027-01-11T09:00:00.000Z" } as const;
const DAILY = { recurrenceRule: "FREQ=DAILY", timeZone: "UTC", dueDate: "2030-01-15" };
const ASSIGNED_TO_USER = { ownerId: "teammate", assigneeId: USER_ID };

function getTablesAfter(tasks: Task[], action: Action) {
  return applyAction(buildActionContext({ tasks }), action).tables;
}

describe("skipOccurrence", () => {
  function getTablesAfterSkip(fields: Partial<Task>) {
    const tasks = buildOutline(["A", "  A1"], { A: { ...DAILY, ...fields }, A1: DONE });
    return getTablesAfter(tasks, (context) => skipOccurrence(context, "A"));
  }

  test("moves the task on and records the occurrence as missed", () => {
    expect(getTablesAfterSkip({ dueDate: TODAY }).tasks.get("A")).toMatchObject({
      dueDate: "2027-01-13",
      recentOccurrences: [{ date: TODAY, isDone: false }],
    });
  });

  test("stops at today's occurrence when the task is overdue", () => {
    expect(getTablesAfterSkip({ dueDate: "2027-01-09" }).tasks.get("A")?.dueDate).toBe(TODAY);
  });

  test("counts from today when the task counts from completion", () => {
    const fields = { dueDate: "2027-01-09", repeatFrom: "completion" } as const;

    expect(getTablesAfterSkip(fields).tasks.get("A")?.dueDate).toBe("2027-01-13");
  });

  test("resets the subtasks", () => {
    expect(getTablesAfterSkip({}).tasks.get("A1")?.status).toBe("open");
  });

  test("changes nothing on the last occurrence", () => {
    const tasks = buildOutline(["A"], { A: { ...DAILY, recurrenceRule: "FREQ=DAILY;COUNT=1" } });

    expect(skipOccurrence(buildActionContext({ tasks }), "A")).toEqual([]);
  });
});

describe("completeTasks", () => {
  test("marks the task done at 100% and logs it", () => {
    const context = buildActionContext({ tasks: buildOutline(["A"]) });

    expect(completeTasks(context, ["A"])).toMatchObject([
      { rowId: "A", fields: { ...DONE, completedAt: formatInstant(context.nowMs) } },
      { table: "diaryEntries", fields: { taskId: "A", source: "auto_complete" } },
    ]);
  });

  test("leaves the subtasks open by default", () => {
    const { tasks } = getTablesAfter(buildOutline(["A", "  A1"]), (context) =>
      completeTasks(context, ["A"]),
    );

    expect(tasks.get("A1")?.status).toBe("open");
  });

  test("completes and logs each open subtask once with includeSubtasks", () => {
    const outline = buildOutline(["A", "  A1", "    A11", "  A2"], { A2: DONE });

    const { tasks, diaryEntries } = getTablesAfter(outline, (context) =>
      completeTasks(context, ["A", "A1"], { includeSubtasks: true }),
    );

    expect(tasks.get("A11")?.status).toBe("done");
    expect(diaryEntries.values().map((entry) => entry.taskId)).toEqual(["A", "A1", "A11"]);
  });

  test("does nothing for a task that is already done", () => {
    const context = buildActionContext({ tasks: buildOutline(["A"], { A: DONE }) });

    expect(completeTasks(context, ["A"])).toEqual([]);
  });

  test("moves a repeating task to its next occurrence and resets its subtasks", () => {
    const outline = buildOutline(["A", "  A1", "  A2"], {
      A: DAILY,
      A1: DONE,
      A2: { percentDone: 30 },
    });

    const { tasks } = getTablesAfter(outline, (context) => completeTasks(context, ["A"]));

    expect(tasks.values()).toMatchObject([
      { id: "A", status: "open", dueDate: "2030-01-16" },
      { id: "A1", status: "open", percentDone: 0, completedAt: null },
      { id: "A2", status: "open", percentDone: 0 },
    ]);
  });

  test("advances a repeating subtask that is selected before its repeating parent", () => {
    const outline = buildOutline(["A", "  A1"], { A: DAILY, A1: DAILY });

    const { tasks } = getTablesAfter(outline, (context) => completeTasks(context, ["A1", "A"]));

    expect(tasks.get("A1")?.dueDate).toBe("2030-01-16");
  });

  test("lets an assignee complete the task", () => {
    const outline = buildOutline(["A"], { A: { ...ASSIGNED_TO_USER, status: "accepted" } });

    const { tasks } = getTablesAfter(outline, (context) => completeTasks(context, ["A"]));

    expect(tasks.get("A")?.status).toBe("done");
  });

  test("does nothing for an assignee who declined the task", () => {
    const tasks = buildOutline(["A"], { A: { ...ASSIGNED_TO_USER, status: "declined" } });

    expect(completeTasks(buildActionContext({ tasks }), ["A"])).toEqual([]);
  });
});

test("listRemainingSubtasks omits the subtasks of a repeating task, which stays open", () => {
  const context = buildActionContext({
    tasks: buildOutline(["A", "  A1", "B", "  B1"], { A: DAILY }),
  });

  expect(listRemainingSubtasks(context, ["A", "B"])).toMatchObject([{ id: "B1" }]);
});

describe("reopenTasks", () => {
  test("resets the progress and leaves the diary alone", () => {
    const context = buildActionContext({ tasks: buildOutline(["A"], { A: DONE }) });

    expect(reopenTasks(context, ["A"])).toMatchObject([
      { table: "tasks", fields: { status: "open", percentDone: 0, completedAt: null } },
    ]);
  });

  test("returns an assigned task to accepted", () => {
    const tasks = buildOutline(["A"], { A: { ...DONE, assigneeId: "teammate" } });

    expect(reopenTasks(buildActionContext({ tasks }), ["A"])).toMatchObject([
      { fields: { status: "accepted" } },
    ]);
  });
});

describe("setPercentDone", () => {
  const context = buildActionContext({ tasks: buildOutline(["A"], { A: { percentDone: 40 } }) });

  test("logs the previous and the new value", () => {
    expect(setPercentDone(context, "A", 60)).toMatchObject([
      { fields: { percentDone: 60 } },
      { fields: { source: "auto_progress", progressFrom: 40, progressTo: 60 } },
    ]);
  });

  test("does not complete the task at 100%", () => {
    expect(setPercentDone(context, "A", 100)[0]?.fields).toEqual({ percentDone: 100 });
  });

  test("writes nothing for an unchanged value", () => {
    expect(setPercentDone(context, "A", 40)).toEqual([]);
  });
});
