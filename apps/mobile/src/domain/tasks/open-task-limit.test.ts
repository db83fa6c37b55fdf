import { createRow, type RowChange, updateRow } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { buildActionContext, buildTables, USER_ID } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import {
  checkOpenTaskLimit,
  countOpenTasks,
  getLimitCounts,
  isUndoBlocked,
  OpenTaskLimitError,
} from "./open-task-limit";

const DELETED = { deletedAt: "2027-01-11T09:00:00.000Z" };
const CREATE = createRow("tasks", "New", { title: "New" });

function checkLimitOfTwo(tasks: Task[], change: RowChange) {
  const context = buildActionContext({ tasks, user: { openTaskLimit: 2 } });
  checkOpenTaskLimit(getLimitCounts(context, [change], 0));
}

test("allows the task that reaches the limit", () => {
  expect(() => checkLimitOfTwo(buildOutline(["A"]), CREATE)).not.toThrow();
});

test("rejects a task past the limit", () => {
  expect(() => checkLimitOfTwo(buildOutline(["A", "B"]), CREATE)).toThrow(OpenTaskLimitError);
});

test("counts the subtasks that return with a restored task", () => {
  const tasks = buildOutline(["A", "B", "  B1"], { B: DELETED });
  const restore = updateRow("tasks", "B", { deletedAt: null });

  expect(() => checkLimitOfTwo(tasks, restore)).toThrow(OpenTaskLimitError);
});

test("allows an edit while the count is past the limit", () => {
  const edit = updateRow("tasks", "A", { title: "Edited" });

  expect(() => checkLimitOfTwo(buildOutline(["A", "B", "C"]), edit)).not.toThrow();
});

test("countOpenTasks counts subtasks, but not done, trashed or other users' tasks", () => {
  const { tasks } = buildTables({
    tasks: buildOutline(["Open", "  Subtask", "Done", "Deleted", "  Trashed", "Assigned"], {
      Done: { status: "done" },
      Deleted: DELETED,
      Assigned: { ownerId: "teammate" },
    }),
  });

  expect(countOpenTasks(tasks, USER_ID)).toBe(2);
});

test.each([
  [["A", "B"], false],
  [["A", "B", "C"], true],
])("with the open tasks %j and a limit of 2, a blocked Undo is %s", (titles, expected) => {
  const context = buildActionContext({ tasks: buildOutline(titles), user: { openTaskLimit: 2 } });
  const counts = getLimitCounts(context, [updateRow("tasks", "A", { status: "done" })], 0);

  expect(isUndoBlocked(counts)).toBe(expected);
});
