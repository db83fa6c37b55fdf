import type { Task } from "@/domain/tables/rows";
import { MS_PER_DAY } from "@/lib/time";
import { applyAction, buildActionContext } from "@/test/builders";
import { buildChain, buildOutline, formatOutline } from "@/test/task-outline";

import {
  countDaysUntilPurge,
  deleteTasks,
  listOpenSubtasksOfDoneTasks,
  listTrashEntries,
  restoreAndReattachTask,
  restoreTask,
} from "./trash";

const DELETED_EARLIER = { deletedAt: "2027-01-10T09:00:00.000Z" };
const DELETED = { deletedAt: "2027-01-11T09:00:00.000Z" };

function getOutlineAfterRestore(tasks: Task[], taskId: string): string[] {
  const { tables } = applyAction(buildActionContext({ tasks }), (context) =>
    restoreTask(context, taskId),
  );
  return formatOutline(tables.tasks);
}

describe("deleteTasks", () => {
  test("deletes only the topmost of the selected tasks", () => {
    const context = buildActionContext({ tasks: buildOutline(["A", "  A1", "B"]) });

    expect(deleteTasks(context, ["A1", "A", "B"]).map(({ rowId }) => rowId)).toEqual(["A", "B"]);
  });

  test("does not delete a task that another user owns", () => {
    const tasks = buildOutline(["A"], { A: { ownerId: "teammate" } });

    expect(deleteTasks(buildActionContext({ tasks }), ["A"])).toEqual([]);
  });
});

describe("restoreTask", () => {
  test.each([
    ["before", {}],
    ["after", DELETED],
  ])("queues the task and then its descendants %s the cascade is pulled", (_timing, cascade) => {
    const tasks = buildOutline(["A", "  A1", "    A11"], { A: DELETED, A1: cascade, A11: cascade });

    expect(restoreTask(buildActionContext({ tasks }), "A")).toMatchObject(
      ["A", "A1", "A11"].map((rowId) => ({ rowId, fields: { deletedAt: null } })),
    );
  });

  test("leaves a subtask that was deleted earlier in Trash", () => {
    const tasks = buildOutline(["A", "  A1", "    A11", "  A2"], {
      A: DELETED,
      A1: DELETED_EARLIER,
    });

    expect(getOutlineAfterRestore(tasks, "A")).toEqual(["A", "  A2"]);
  });

  test("moves a task whose ancestor is deleted to the top level", () => {
    const tasks = buildOutline(["A", "  A1", "    A11"], { A: DELETED, A11: DELETED_EARLIER });

    expect(getOutlineAfterRestore(tasks, "A11")).toEqual(["A11"]);
  });

  test("restores the tasks of a cycle", () => {
    const tasks = buildOutline(["A", "  B"], { A: { ...DELETED, parentId: "B" } });

    expect(getOutlineAfterRestore(tasks, "A")).toEqual(["A", "B"]);
  });
});

describe("restoreAndReattachTask", () => {
  function getOutlineAfterReattach(tasks: Task[], taskId: string): string[] {
    const { tables } = applyAction(buildActionContext({ tasks }), (context) =>
      restoreAndReattachTask(context, taskId, { A1: "A" }),
    );
    return formatOutline(tables.tasks);
  }

  test.each(["A", "A1"])(
    "reunites a subtask with its former parent when %s is restored last",
    (taskId) => {
      expect(
        getOutlineAfterReattach(buildOutline(["A", "A1"], { [taskId]: DELETED }), taskId),
      ).toEqual(["A", "  A1"]);
    },
  );

  test("leaves a subtask that has been given another parent", () => {
    expect(getOutlineAfterReattach(buildOutline(["A", "B", "  A1"], { A: DELETED }), "A")).toEqual([
      "A",
      "B",
      "  A1",
    ]);
  });
});

test("listOpenSubtasksOfDoneTasks omits done subtasks, and those of an open task", () => {
  const { tables } = buildActionContext({
    tasks: buildOutline(["A", "  A1", "  A2", "B", "  B1"], {
      A: { status: "done" },
      A2: { status: "done" },
    }),
  });

  expect(listOpenSubtasksOfDoneTasks(tables.tasks, ["A", "B"])).toMatchObject([{ id: "A1" }]);
});

test("a chain 1,500 deep is deleted and restored whole", () => {
  const initial = buildActionContext({ tasks: buildChain(1500) });

  const deleted = applyAction(initial, (context) => deleteTasks(context, ["Level 0"]));
  const restored = applyAction(deleted, (context) => restoreTask(context, "Level 0"));

  expect(formatOutline(deleted.tables.tasks)).toEqual([]);
  expect(formatOutline(restored.tables.tasks)).toEqual(formatOutline(initial.tables.tasks));
});

test("listTrashEntries lists each deletion once, newest first", () => {
  const { tables, user } = buildActionContext({
    tasks: buildOutline(["A", "B", "  B1", "  B2"], {
      A: DELETED_EARLIER,
      B: DELETED,
      B1: DELETED,
    }),
  });

  expect(listTrashEntries(tables.tasks, user.id)).toMatchObject([
    { task: { id: "B" }, subtaskCount: 2 },
    { task: { id: "A" }, subtaskCount: 0 },
  ]);
});

test.each([
  [0, 30],
  [10.5, 20],
  [31, 1],
])("countDaysUntilPurge after %d days is %d", (elapsedDays, expectedDays) => {
  const nowMs = Date.parse(DELETED.deletedAt) + elapsedDays * MS_PER_DAY;

  expect(countDaysUntilPurge(DELETED.deletedAt, nowMs)).toBe(expectedDays);
});
