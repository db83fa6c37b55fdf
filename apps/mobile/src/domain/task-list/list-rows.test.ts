import { EMPTY_FILTER } from "@/domain/filters/filters";
import type { Task } from "@/domain/tables/rows";
import { buildContact, buildTables } from "@/test/builders";
import { buildListQuery, buildOutline, indentTitle } from "@/test/task-outline";

import { listTaskRows, type TaskListQuery } from "./list-rows";

function listRows(tasks: Task[], query: Partial<TaskListQuery>) {
  const contacts = [buildContact({ id: "marta" })];
  return listTaskRows(buildTables({ tasks, contacts }), buildListQuery(query));
}

function listLines(tasks: Task[], query: Partial<TaskListQuery>): string[] {
  return listRows(tasks, query).map((row) => indentTitle(row.taskId, row.depth));
}

describe("tree view", () => {
  test("shows the ancestors of a match without matching them", () => {
    const tasks = buildOutline(["A", "  A1", "    A11", "  A2", "B"], {
      A11: { contactId: "marta" },
    });

    expect(listRows(tasks, { filter: { ...EMPTY_FILTER, contactId: "marta" } })).toMatchObject([
      { taskId: "A", isMatch: false },
      { taskId: "A1", isMatch: false },
      { taskId: "A11", isMatch: true },
    ]);
  });

  test("hides the descendants of a collapsed task", () => {
    const tasks = buildOutline(["A", "  A1", "    A11", "B", "  B1"]);

    expect(listLines(tasks, { collapsedIds: ["A"] })).toEqual(["A", "B", "  B1"]);
  });

  test("offers no collapsing where the filter hides every subtask", () => {
    const tasks = buildOutline(["A", "  A1"], { A1: { status: "done" } });

    expect(listRows(tasks, {})).toMatchObject([{ taskId: "A", childState: "none" }]);
  });
});

test.each([
  ["order", ["Undated", "Later", "Sooner", "Sooner and urgent"]],
  ["dueDate", ["Sooner and urgent", "Sooner", "Later", "Undated"]],
  ["priority", ["Sooner and urgent", "Undated", "Sooner", "Later"]],
] as const)("flat view sorts by %s", (sort, expectedLines) => {
  const tasks = buildOutline(["Undated", "  Later", "Sooner", "Sooner and urgent"], {
    Undated: { priority: 1 },
    Later: { dueDate: "2027-02-01" },
    Sooner: { dueDate: "2027-01-15" },
    "Sooner and urgent": { dueDate: "2027-01-15", priority: 1 },
  });

  expect(listLines(tasks, { view: "flat", sort })).toEqual(expectedLines);
});

describe("status", () => {
  const tasks = buildOutline(["Done", "Open"], { Done: { status: "done" } });

  test.each([
    ["open", ["Open"]],
    ["done", ["Done"]],
    ["all", ["Done", "Open"]],
  ] as const)("%s lists %j", (status, expectedLines) => {
    expect(listLines(tasks, { status })).toEqual(expectedLines);
  });

  test.each([null, "inbox"] as const)("a recently completed task stays in list %s", (gtdList) => {
    const recentlyCompletedIds = new Set(["Done"]);

    expect(listLines(tasks, { gtdList, recentlyCompletedIds })).toEqual(["Done", "Open"]);
  });
});

test("Next actions lists no parent while its completed subtask is still shown", () => {
  const tasks = buildOutline(["A", "  A1"], { A1: { status: "done" } });
  const recentlyCompletedIds = new Set(["A1"]);

  expect(listLines(tasks, { view: "flat", gtdList: "nextActions", recentlyCompletedIds })).toEqual([
    "A1",
  ]);
});
