import fc from "fast-check";

import { buildTask, buildTasks } from "@/test/builders";
import { generateTableVersions } from "@/test/table-versions";

import { createRowIndex, listIndexedRows } from "./row-index";
import { RowMap } from "./row-map";
import { listActiveRows, type Task } from "./rows";

const indexByContext = createRowIndex<Task>((task) => task.contextId);

test("a group equals a scan of the table, after any sequence of writes", () => {
  const fields = fc.record(
    {
      contextId: fc.constantFrom("work", "home", null),
      deletedAt: fc.constantFrom(null, null, "2027-01-11T09:00:00.000Z"),
    },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(generateTableVersions<Task>(buildTask, fields), (versions) => {
      for (const tasks of versions) {
        expect(listIndexedRows(indexByContext(tasks), "work")).toEqual(
          listActiveRows(tasks).filter((task) => task.contextId === "work"),
        );
      }
    }),
    { seed: 20270112, numRuns: 100 },
  );
});

test("a group keeps its identity when a row of another group changes", () => {
  const homeTask = buildTask({ contextId: "home" });
  const tasks = RowMap.from([buildTask({ contextId: "work" }), homeTask]);
  const workTasks = listIndexedRows(indexByContext(tasks), "work");

  const nextTasks = tasks.withRows([{ ...homeTask, title: "Edited" }]);

  expect(listIndexedRows(indexByContext(nextTasks), "work")).toBe(workTasks);
});

test("after an edit, an index reads only the edited row", () => {
  const getKey = jest.fn((task: Task) => task.status);
  const indexByStatus = createRowIndex(getKey);
  const task = buildTask();
  const editedTask = { ...task, title: "Edited" };
  const tasks = RowMap.from([task, ...buildTasks(10)]);
  indexByStatus(tasks);
  getKey.mockClear();

  indexByStatus(tasks.withRows([editedTask]));

  expect(getKey.mock.calls).toEqual([[task], [editedTask]]);
});
