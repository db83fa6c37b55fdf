import { RowMap } from "@/domain/tables/row-map";
import { getTaskTree, type TaskNode } from "@/domain/tasks/task-tree";
import { buildChain, buildOutline } from "@/test/task-outline";

import { createAncestorFinder, includeAncestors } from "./tree-ancestors";

test("includeAncestors lists a shared ancestor once", () => {
  const tree = getTaskTree(RowMap.from(buildOutline(["A", "  A1", "    A11", "  A2", "B"])));
  const matches = tree.nodes.filter(({ row }) => ["A11", "A2"].includes(row.id));

  const nodes = includeAncestors(tree, matches);

  expect(nodes.map(({ row }) => row.id)).toEqual(["A", "A1", "A11", "A2"]);
});

describe("createAncestorFinder", () => {
  const tasks = buildChain(100);
  const tree = getTaskTree(RowMap.from(tasks));

  test("finds the nearest match also through rows that it has visited", () => {
    const findAncestor = createAncestorFinder(tree, ({ depth }) => depth % 10 === 0);
    findAncestor("Level 25");

    expect(findAncestor("Level 28")?.id).toBe("Level 20");
  });

  test("tests a number of rows that is linear in the length of a chain", () => {
    const isRoot = jest.fn(({ depth }: TaskNode) => depth === 0);
    const findRoot = createAncestorFinder(tree, isRoot);

    tasks.forEach((task) => findRoot(task.id));

    expect(isRoot.mock.calls.length).toBeLessThan(2 * tasks.length);
  });
});
