import { range } from "es-toolkit";

import { buildEvent, buildTables, buildTask, USER_ID } from "@/test/builders";

import { listRecoveryChanges } from "./lost-rows";

const DELETED_AT = "2027-01-05T08:00:00.000Z";

function listRowIds(formerTasks, serverTasks = []) {
  const formerTables = buildTables({ tasks: formerTasks });
  const serverTables = buildTables({ tasks: serverTasks });
  return listRecoveryChanges({ formerTables, serverTables, userId: USER_ID }).map(
    ({ rowId }) => rowId,
  );
}

test("parents come first in a chain of 10,000 tasks", () => {
  const tasks = range(10_000).map((index) =>
    buildTask({ id: `${index}`, parentId: `${index + 1}` }),
  );

  expect(listRowIds(tasks)).toEqual(tasks.map(({ id }) => id).reverse());
});

test("a subtask moves away before its former parent is deleted", () => {
  const parent = buildTask({ id: "parent" });
  const child = buildTask({ id: "child", parentId: "parent" });
  const formerTasks = [
    { ...parent, deletedAt: DELETED_AT },
    { ...child, parentId: null },
  ];

  expect(listRowIds(formerTasks, [parent, child])).toEqual(["child", "parent"]);
});

test("a deletion frees an open task before a lost task is created", () => {
  const oldTask = buildTask({ id: "old" });
  const formerTasks = [buildTask({ id: "lost" }), { ...oldTask, deletedAt: DELETED_AT }];

  expect(listRowIds(formerTasks, [oldTask])).toEqual(["old", "lost"]);
});

test("the events of a subscription are not sent back", () => {
  const formerTables = buildTables({ events: [buildEvent({ subscriptionId: "work" })] });

  const comparison = { formerTables, serverTables: buildTables(), userId: USER_ID };

  expect(listRecoveryChanges(comparison)).toEqual([]);
});
