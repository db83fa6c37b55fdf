import type { Task } from "@/domain/tables/rows";
import { buildActionContext, buildContact, buildContext, TODAY, USER_ID } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import { GTD_LISTS, type GtdList, listGtdTasks } from "./gtd-lists";

function listTitles(list: GtdList, tasks: Task[]): string[] {
  const { tables, user } = buildActionContext({
    tasks,
    contexts: [buildContext({ id: "work" })],
    contacts: [buildContact({ id: "marta" })],
  });
  return listGtdTasks(tables.tasks, tables.contexts, tables.contacts, user.id, TODAY, list).map(
    (task) => task.title,
  );
}

test.each<[string, Partial<Task>, GtdList[]]>([
  ["has no attributes", {}, ["inbox", "nextActions"]],
  ["has a context", { contextId: "work" }, ["nextActions"]],
  ["has a context that no longer exists", { contextId: "deleted" }, ["inbox", "nextActions"]],
  ["has a due date", { dueDate: "2027-02-01" }, ["nextActions"]],
  ["is deferred until today", { deferUntilDate: TODAY }, ["nextActions"]],
  ["is deferred until tomorrow", { deferUntilDate: "2027-01-13" }, []],
  ["is for someday", { isSomeday: true }, ["someday"]],
  ["is assigned to a teammate", { assigneeId: "teammate" }, ["waiting"]],
  ["is assigned to the user", { ownerId: "teammate", assigneeId: USER_ID }, ["nextActions"]],
  ["is done by a contact", { contactId: "marta", contactRole: "by_them" }, ["waiting"]],
  ["is done", { status: "done", isSomeday: true }, []],
])("a task that %s is in the right lists", (_condition, fields, expectedLists) => {
  const tasks = buildOutline(["A"], { A: fields });

  expect(GTD_LISTS.filter((list) => listTitles(list, tasks).length > 0)).toEqual(expectedLists);
});

test("Inbox omits subtasks", () => {
  expect(listTitles("inbox", buildOutline(["A", "  A1"]))).toEqual(["A"]);
});

test("Next actions lists a parent only once its subtasks are done", () => {
  const tasks = buildOutline(["A", "  A1", "B", "  B1"], { B1: { status: "done" } });

  expect(listTitles("nextActions", tasks)).toEqual(["A1", "B"]);
});

test("Next actions omits the subtasks of a deferred task", () => {
  const tasks = buildOutline(["A", "  A1", "B"], { A: { isSomeday: true } });

  expect(listTitles("nextActions", tasks)).toEqual(["B"]);
});
