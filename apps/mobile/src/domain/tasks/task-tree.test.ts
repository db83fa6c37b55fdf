import { listAncestors, listDescendants } from "@/domain/tree/tree";
import { buildTables } from "@/test/builders";
import { buildChain, buildOutline, formatOutline } from "@/test/task-outline";

import { getSubtaskCounts, getTaskTree } from "./task-tree";

const DELETED = { deletedAt: "2027-01-11T09:00:00.000Z" };

function buildTaskMap(...outline: Parameters<typeof buildOutline>) {
  return buildTables({ tasks: buildOutline(...outline) }).tasks;
}

describe("getTaskTree", () => {
  test("orders tasks depth-first, whatever order they arrive in", () => {
    const outline = ["A", "  A1", "    A11", "  A2", "B"];
    const { tasks } = buildTables({ tasks: buildOutline(outline).reverse() });

    expect(formatOutline(tasks)).toEqual(outline);
  });

  test("orders siblings with equal sort orders by id", () => {
    const tasks = buildTaskMap(["B", "A"], { A: { sortOrder: 5 }, B: { sortOrder: 5 } });

    expect(formatOutline(tasks)).toEqual(["A", "B"]);
  });

  test("omits the descendants of a deleted task before the cascade is pulled", () => {
    const tasks = buildTaskMap(["A", "  A1", "    A11", "B"], { A: DELETED });

    expect(formatOutline(tasks)).toEqual(["B"]);
  });

  test("shows a task whose parent is missing at the top level", () => {
    expect(formatOutline(buildTaskMap(["A"], { A: { parentId: "unknown" } }))).toEqual(["A"]);
  });

  test("shows every task of a cycle at the top level, with its other children", () => {
    const tasks = buildTaskMap(["A", "  B", "    C"], { A: { parentId: "B" } });

    expect(formatOutline(tasks)).toEqual(["A", "B", "  C"]);
  });

  test("shows a task that is its own parent at the top level", () => {
    expect(formatOutline(buildTaskMap(["A"], { A: { parentId: "A" } }))).toEqual(["A"]);
  });

  test("traverses a chain deeper than the call stack allows", () => {
    const tree = getTaskTree(buildTables({ tasks: buildChain(15_000) }).tasks);

    expect(listAncestors(tree, "Level 14999")).toHaveLength(14_999);
    expect(listDescendants(tree, "Level 0")).toHaveLength(14_999);
  });
});

test("getSubtaskCounts counts the descendants at every depth", () => {
  const done = { status: "done" } as const;
  const tasks = buildTaskMap(["A", "  A1", "    A11", "  A2", "B"], {
    A: done,
    A11: done,
    B: done,
  });

  expect(getSubtaskCounts(getTaskTree(tasks), "A")).toEqual({ doneCount: 1, totalCount: 3 });
});
