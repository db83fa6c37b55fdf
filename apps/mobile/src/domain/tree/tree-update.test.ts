import fc from "fast-check";

import { RowMap } from "@/domain/tables/row-map";
import type { Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { buildTask } from "@/test/builders";
import { generateTableVersions, rowIdArbitrary } from "@/test/table-versions";
import { buildOutline } from "@/test/task-outline";

import { findNode, type Tree } from "./tree";
import { buildTree } from "./tree-build";
import { updateTree } from "./tree-update";

const DELETED_AT = "2027-01-11T09:00:00.000Z";

function describeTree(tree: Tree<Task>) {
  const foundNodes = tree.table.values().map((task) => findNode(tree, task.id));
  return JSON.stringify({ nodes: tree.nodes, foundNodes }, null, 1);
}

test("an updated tree equals a built one, after any sequence of writes", () => {
  const fields = fc.oneof(
    { weight: 2, arbitrary: fc.record({ title: fc.string({ maxLength: 2 }) }) },
    { weight: 2, arbitrary: fc.record({ sortOrder: fc.nat(3) }) },
    { weight: 5, arbitrary: fc.record({ parentId: fc.option(rowIdArbitrary, { freq: 3 }) }) },
    { weight: 2, arbitrary: fc.record({ deletedAt: fc.constantFrom(null, null, DELETED_AT) }) },
  );

  fc.assert(
    fc.property(generateTableVersions<Task>(buildTask, fields), (versions) => {
      for (const tasks of versions) {
        expect(describeTree(getTaskTree(tasks))).toBe(describeTree(buildTree(tasks, "omit")));
      }
    }),
    { seed: 20270112, numRuns: 300 },
  );
});

test.each<[string, Partial<Task> & { id: string }]>([
  ["editing", { id: "A", status: "done" }],
  ["creating", { id: "A2", parentId: "A" }],
  ["moving", { id: "A", parentId: "B" }],
  ["deleting", { id: "A", deletedAt: DELETED_AT }],
  ["pulling the cascaded deletion of", { id: "C1", deletedAt: DELETED_AT }],
])("%s a task needs no build", (_, fields) => {
  const outline = ["A", "  A1", "B", "C", "  C1"];
  const tasks = RowMap.from(buildOutline(outline, { C: { deletedAt: DELETED_AT } }));
  const previous = tasks.get(fields.id);
  const row = buildTask({ ...previous, ...fields });
  const rowIndex = tasks.getRowIndex(row.id) ?? tasks.size;

  const tree = updateTree(
    buildTree(tasks, "omit"),
    { rowIndex, previous, row },
    tasks.withRows([row]),
  );

  expect(tree).not.toBeNull();
});
