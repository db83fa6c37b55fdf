import type { Task } from "@/domain/tables/rows";
import { moveTasks } from "@/domain/tasks/move";
import { applyAction, buildActionContext, buildTables } from "@/test/builders";
import { buildListQuery, buildOutline, formatOutline } from "@/test/task-outline";

import { collapseRow, type MoveStep, resolveDropTarget, resolveMoveStep } from "./drop-target";
import { listTaskRows } from "./list-rows";

const TASKS = buildOutline(["A", "  A1", "  A2", "B", "  B1"]);

function listRows(tasks: Task[]) {
  return listTaskRows(buildTables({ tasks }), buildListQuery());
}

test("collapseRow hides the descendants of that row only", () => {
  expect(collapseRow(listRows(TASKS), 0).map((row) => row.taskId)).toEqual(["A", "B", "B1"]);
});

describe("resolveDropTarget", () => {
  test.each([
    ["above the first row is top-level", 0, 3, { parentId: null, beforeId: "A" }],
    ["above a subtask cannot be shallower than it", 2, 0, { parentId: "A", beforeId: "A2" }],
    ["is at most one level below the previous row", 2, 9, { parentId: "A1", beforeId: null }],
    ["below a last subtask can be its sibling", 3, 1, { parentId: "A", beforeId: null }],
    ["below a last subtask can leave the parent", 3, 0, { parentId: null, beforeId: "B" }],
    ["below the last row is last", 5, -1, { parentId: null, beforeId: null }],
  ])("a drop %s", (_description, index, requestedDepth, expectedPosition) => {
    expect(resolveDropTarget(listRows(TASKS), index, requestedDepth).position).toEqual(
      expectedPosition,
    );
  });

  test("a drop below another user's task does not nest under it", () => {
    const rows = listRows(buildOutline(["A"], { A: { ownerId: "teammate" } }));

    expect(resolveDropTarget(rows, 1, 1).depth).toBe(0);
  });
});

describe("resolveMoveStep", () => {
  test.each<[string, MoveStep, string[]]>([
    ["B", "up", ["B", "  B1", "A", "  A1", "  A2"]],
    ["A1", "down", ["A", "  A2", "  A1", "B", "  B1"]],
    ["B", "indent", ["A", "  A1", "  A2", "  B", "    B1"]],
    ["A1", "outdent", ["A", "  A2", "A1", "B", "  B1"]],
  ])("moves %s one step: %s", (taskId, step, expectedOutline) => {
    const position = resolveMoveStep(listRows(TASKS), taskId, step);

    const { tables } = applyAction(buildActionContext({ tasks: TASKS }), (context) =>
      moveTasks(context, [taskId], position!),
    );

    expect(formatOutline(tables.tasks)).toEqual(expectedOutline);
  });

  test.each<[string, MoveStep]>([
    ["B1", "up"],
    ["A2", "down"],
    ["A1", "indent"],
    ["B", "outdent"],
  ])("has no position for %s: %s", (taskId, step) => {
    expect(resolveMoveStep(listRows(TASKS), taskId, step)).toBeNull();
  });
});
