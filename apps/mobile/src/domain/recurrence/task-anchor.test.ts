import type { Action, ActionContext } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { scheduleTask, unscheduleTask } from "@/domain/schedule/actions";
import type { Task } from "@/domain/tables/rows";
import { editTask, setTaskRecurrence, type TaskEdit } from "@/domain/tasks/edit";
import { completeTasks } from "@/domain/tasks/progress";
import { parseTimeRange } from "@/lib/time";
import { applyAction, buildActionContext, buildTask } from "@/test/builders";

import { moveSeriesToOccurrence } from "./task-anchor";

const TASK_ID = "task";
const SATURDAY_EVENINGS = {
  recurrenceRule: "FREQ=WEEKLY;BYDAY=SA",
  dueDate: "2027-01-09",
  scheduledStart: "2027-01-09T20:00:00.000Z",
  scheduledEnd: "2027-01-09T21:00:00.000Z",
};
const NEXT_SATURDAY_EVENING = {
  dueDate: "2027-01-16",
  scheduledStart: "2027-01-16T20:00:00.000Z",
  scheduledEnd: "2027-01-16T21:00:00.000Z",
  repeatAnchor: null,
};

const moveToSunday: Action = (context) =>
  scheduleTask(context, TASK_ID, parseTimeRange("2027-01-10T10:00Z", "2027-01-10T10:30Z"));

function buildEdit(edit: TaskEdit): Action {
  return (context) => editTask(context, TASK_ID, edit);
}

function buildRuleChange(recurrenceRule: string): Action {
  return (context) => setTaskRecurrence(context, TASK_ID, { recurrenceRule, repeatFrom: "date" });
}

function buildCompletion(date: string): Action {
  return (context) => completeTasks({ ...context, nowMs: Date.parse(`${date}T12:00Z`) }, [TASK_ID]);
}

function getTaskAfter(fields: Partial<Task>, ...actions: Action[]) {
  const context = buildActionContext({ tasks: [buildTask({ id: TASK_ID, ...fields })] });
  return actions.reduce<ActionContext>(applyAction, context).tables.tasks.get(TASK_ID);
}

describe("after one occurrence is changed and completed", () => {
  test("a weekly block returns to its day, time and length", () => {
    const task = getTaskAfter(SATURDAY_EVENINGS, moveToSunday, buildCompletion("2027-01-10"));

    expect(task).toMatchObject(NEXT_SATURDAY_EVENING);
  });

  test.each([
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=SA", "2027-01-09", "2027-01-11", "2027-01-23"],
    ["FREQ=MONTHLY;BYMONTHDAY=15", "2027-01-15", "2027-01-09", "2027-02-15"],
    ["FREQ=DAILY;INTERVAL=3", "2027-01-09", "2027-01-10", "2027-01-12"],
    ["FREQ=YEARLY", "2027-01-15", "2027-01-20", "2028-01-15"],
  ])(
    "%s, moved from %s to %s, is next due on %s",
    (recurrenceRule, dueDate, movedDate, expected) => {
      const actions = [buildEdit({ dueDate: movedDate }), buildCompletion(movedDate)];

      expect(getTaskAfter({ recurrenceRule, dueDate }, ...actions)?.dueDate).toBe(expected);
    },
  );

  test("a second move leaves the series as it was", () => {
    const moves = [moveToSunday, buildEdit({ dueDate: "2027-01-11" })];

    const task = getTaskAfter(SATURDAY_EVENINGS, ...moves, buildCompletion("2027-01-11"));

    expect(task).toMatchObject(NEXT_SATURDAY_EVENING);
  });

  test("a removed block returns", () => {
    const unschedule: Action = (context) => unscheduleTask(context, TASK_ID);

    const task = getTaskAfter(SATURDAY_EVENINGS, unschedule, buildCompletion("2027-01-09"));

    expect(task).toMatchObject(NEXT_SATURDAY_EVENING);
  });

  test("a series without a time does not keep a planned block", () => {
    const fields = { recurrenceRule: "FREQ=DAILY", dueDate: "2027-01-10" };

    const task = getTaskAfter(fields, moveToSunday, buildCompletion("2027-01-10"));

    expect(task).toMatchObject({ dueDate: "2027-01-11", scheduledStart: null });
  });

  test("a deferral that the move cleared returns", () => {
    const fields = {
      recurrenceRule: "FREQ=WEEKLY",
      dueDate: "2027-01-15",
      deferUntilDate: "2027-01-13",
    };

    const task = getTaskAfter(fields, moveToSunday, buildCompletion("2027-01-10"));

    expect(task?.deferUntilDate).toBe("2027-01-20");
  });

  test("a reminder that was set after the move keeps its lead", () => {
    const task = getTaskAfter(
      { recurrenceRule: "FREQ=MONTHLY", dueDate: "2027-01-15" },
      buildEdit({ dueDate: "2027-01-10" }),
      buildEdit({ reminderAt: "2027-01-09T18:00:00.000Z" }),
      buildCompletion("2027-01-10"),
    );

    expect(task?.reminderAt).toBe("2027-02-14T18:00:00.000Z");
  });

  test("a new end leaves the series' dates as they were", () => {
    const actions = [moveToSunday, buildRuleChange("FREQ=WEEKLY;BYDAY=SA;COUNT=5")];

    const task = getTaskAfter(SATURDAY_EVENINGS, ...actions, buildCompletion("2027-01-10"));

    expect(task).toMatchObject(NEXT_SATURDAY_EVENING);
  });

  test("a new pattern starts from the changed dates", () => {
    const actions = [moveToSunday, buildRuleChange("FREQ=DAILY")];

    const task = getTaskAfter(SATURDAY_EVENINGS, ...actions, buildCompletion("2027-01-10"));

    expect(task?.scheduledStart).toBe("2027-01-11T10:00:00.000Z");
  });

  test("a series that was moved to the occurrence keeps its new day and time", () => {
    const moveSeries: Action = (context) => moveSeriesToOccurrence(context, TASK_ID);

    const task = getTaskAfter(
      SATURDAY_EVENINGS,
      moveToSunday,
      moveSeries,
      buildCompletion("2027-01-10"),
    );

    expect(task).toMatchObject({
      dueDate: "2027-01-17",
      scheduledStart: "2027-01-17T10:00:00.000Z",
    });
  });
});

test("undoing a move removes the anchor", () => {
  const moveAndUndo: Action = (context) => {
    const changes = moveToSunday(context);
    return [...changes, ...invertChanges(context.tables, changes)];
  };

  expect(getTaskAfter(SATURDAY_EVENINGS, moveAndUndo)?.repeatAnchor).toBeNull();
});

test("a task that does not repeat gets no anchor", () => {
  expect(getTaskAfter({ dueDate: "2027-01-09" }, moveToSunday)?.repeatAnchor).toBeNull();
});
