import { getTaskTree } from "@/domain/tasks/task-tree";
import { buildTables, buildTask } from "@/test/builders";

import { searchTree } from "./tree-search";

const { tasks } = buildTables({
  tasks: [
    buildTask({ id: "trip", title: "Trip to Málaga" }),
    buildTask({ id: "pack", title: "Pack", parentId: "trip" }),
    buildTask({ id: "taxes", title: "Taxes" }),
  ],
});

function listMatchingIds(query: string, excludedRootIds?: string[]) {
  const nodes = searchTree(getTaskTree(tasks), {
    query,
    excludedRootIds,
    getName: (task) => task.title,
  });
  return nodes.map((node) => node.row.id);
}

test("matches every word in any order, ignoring case and accents", () => {
  expect(listMatchingIds(" malaga TRIP")).toEqual(["trip"]);
});

test("leaves out an excluded row with its descendants", () => {
  expect(listMatchingIds("", ["trip"])).toEqual(["taxes"]);
});
