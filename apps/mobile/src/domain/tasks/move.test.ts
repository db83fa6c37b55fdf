import fc from "fast-check";

import type { Task } from "@/domain/tables/rows";
import type { TreePosition } from "@/domain/tree/sort-order";
import { findParent } from "@/domain/tree/tree";
import { applyAction, buildActionContext, buildTables } from "@/test/builders";
import { buildOutline, formatOutline } from "@/test/task-outline";

import { moveTasks } from "./move";
import { getTaskTree } from "./task-tree";

function getOutlineAfterMove(tasks: Task[], taskIds: string[], position: TreePosition): string[] {
  const { tables } = applyAction(buildActionContext({ tasks }), (context) =>
    moveTasks(context, taskIds, position),
  );
  return formatOutline(tables.tasks);
}

test("moving a parent keeps the nesting and order of its subtasks", () => {
  const tasks = buildOutline(["A", "  A1", "    A11", "  A2", "B"]);

  expect(getOutlineAfterMove(tasks, ["A"], { parentId: "B" })).toEqual([
    "B",
    "  A",
    "    A1",
    "      A11",
    "    A2",
  ]);
});

test("a move writes one row while there is a gap", () => {
  const context = buildActionContext({ tasks: buildOutline(["A", "B", "C"]) });

  expect(moveTasks(context, ["C"], { parentId: null, beforeId: "B" })).toHaveLength(1);
});

test("renumbers the siblings when no gap is left", () => {
  const tasks = buildOutline(["A", "B", "C"], { A: { sortOrder: 1 }, B: { sortOrder: 2 } });

  expect(getOutlineAfterMove(tasks, ["C"], { parentId: null, beforeId: "B" })).toEqual([
    "A",
    "C",
    "B",
  ]);
});

test("renumbers the siblings instead of exceeding the safe integers", () => {
  const tasks = buildOutline(["A", "B"], { B: { sortOrder: Number.MAX_SAFE_INTEGER } });

  const changes = moveTasks(buildActionContext({ tasks }), ["A"], { parentId: null });

  expect(changes.map(({ fields }) => Number.isSafeInteger(fields.sortOrder))).toEqual([true, true]);
});

test("moves a selection in list order, leaving a selected subtask under its selected parent", () => {
  const tasks = buildOutline(["A", "  A1", "B", "Target"]);

  expect(getOutlineAfterMove(tasks, ["B", "A1", "A"], { parentId: "Target" })).toEqual([
    "Target",
    "  A",
    "    A1",
    "  B",
  ]);
});

test("rejects moving a task under its own descendant", () => {
  const context = buildActionContext({ tasks: buildOutline(["A", "  A1"]) });

  expect(moveTasks(context, ["A"], { parentId: "A1" })).toEqual([]);
});

test("does not move a task that another user owns", () => {
  const tasks = buildOutline(["A", "B"], { A: { ownerId: "teammate" } });

  expect(moveTasks(buildActionContext({ tasks }), ["A"], { parentId: "B" })).toEqual([]);
});

describe("every task is in the tree exactly once", () => {
  const TASK_IDS = ["A", "B", "C", "D", "E", "F"];
  const SEEDED = { seed: 20270112, numRuns: 200 };
  const optionalTaskId = fc.option(fc.constantFrom(...TASK_IDS));

  test("under its stored parent, after any sequence of moves", () => {
    const move = fc.record({
      taskIds: fc.shuffledSubarray(TASK_IDS, { minLength: 1, maxLength: 3 }),
      position: fc.record({ parentId: optionalTaskId, beforeId: optionalTaskId }),
    });

    fc.assert(
      fc.property(fc.array(move, { maxLength: 60, size: "max" }), (moves) => {
        let context = buildActionContext({ tasks: buildOutline(TASK_IDS) });
        for (const { taskIds, position } of moves) {
          context = applyAction(context, (current) => moveTasks(current, taskIds, position));
        }

        const tree = getTaskTree(context.tables.tasks);
        const rows = tree.nodes.map((node) => node.row);
        expect(rows.map((task) => task.id).sort()).toEqual(TASK_IDS);
        expect(rows.map((task) => findParent(tree, task.id)?.id ?? null)).toEqual(
          rows.map((task) => task.parentId),
        );
      }),
      SEEDED,
    );
  });

  test("whatever parents concurrent moves leave behind", () => {
    const parentIds = fc.array(optionalTaskId, { minLength: 6, maxLength: 6 });

    fc.assert(
      fc.property(parentIds, (ids) => {
        const tasks = buildOutline(TASK_IDS).map((task, index) => ({
          ...task,
          parentId: ids[index] ?? null,
        }));

        const { nodes } = getTaskTree(buildTables({ tasks }).tasks);
        expect(nodes.map((node) => node.row.id).sort()).toEqual(TASK_IDS);
      }),
      SEEDED,
    );
  });
});
