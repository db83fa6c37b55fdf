import type { Task } from "@/domain/tables/rows";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildContext,
  buildTeamMember,
  USER_ID,
} from "@/test/builders";
import { buildOutline, formatOutline } from "@/test/task-outline";

import { createTasks, type NewTaskInput } from "./create";

function getOutlineAfterCreate(
  lines: string[],
  drafts: NewTaskInput[],
  parentId?: string,
): string[] {
  const { tables } = applyAction(buildActionContext({ tasks: buildOutline(lines) }), (context) =>
    createTasks(context, drafts, parentId),
  );
  return formatOutline(tables.tasks);
}

function getSubtaskFields(parentFields: Partial<Task>, draft: Partial<NewTaskInput> = {}) {
  const context = buildActionContext({
    tasks: buildOutline(["Parent"], { Parent: parentFields }),
    contexts: [buildContext({ id: "work" })],
    contacts: [buildContact({ id: "marta" })],
    teamMembers: [buildTeamMember({ userId: USER_ID }), buildTeamMember({ userId: "jonas" })],
  });
  return createTasks(context, [{ title: "Subtask", ...draft }], "Parent")[0]?.fields;
}

test("puts a top-level task first", () => {
  expect(getOutlineAfterCreate(["A"], [{ title: "New" }])).toEqual(["New", "A"]);
});

test("puts a subtask last", () => {
  expect(getOutlineAfterCreate(["A", "  A1"], [{ title: "New" }], "A")).toEqual([
    "A",
    "  A1",
    "  New",
  ]);
});

test("trims titles and skips blank ones", () => {
  expect(getOutlineAfterCreate([], [{ title: " New " }, { title: " " }])).toEqual(["New"]);
});

test("nests each draft under the nearest earlier draft with a smaller depth", () => {
  const drafts = [
    { title: "A" },
    { title: "A1", depth: 2 },
    { title: "A11", depth: 3 },
    { title: "A2", depth: 1 },
    { title: "B" },
  ];

  expect(getOutlineAfterCreate([], drafts)).toEqual(["A", "  A1", "    A11", "  A2", "B"]);
});

test("a subtask takes its parent's context, contact and assignee", () => {
  const fields = {
    contextId: "work",
    contactId: "marta",
    contactRole: "by_them",
    assigneeId: "jonas",
  } as const;

  expect(getSubtaskFields({ ...fields, status: "accepted" })).toMatchObject({
    ...fields,
    status: "assigned",
  });
});

test("a null in the draft overrides the parent's value", () => {
  expect(getSubtaskFields({ contextId: "work" }, { contextId: null })).toMatchObject({
    contextId: null,
  });
});

test.each<[string, Partial<Task>, Partial<NewTaskInput>]>([
  ["it repeats", { assigneeId: "jonas" }, { recurrenceRule: "FREQ=DAILY" }],
  ["the assignee declined the parent", { assigneeId: "jonas", status: "declined" }, {}],
  ["the assignee has left the team", { assigneeId: "former-teammate" }, {}],
])("a subtask takes no assignee if %s", (_condition, parentFields, draft) => {
  expect(getSubtaskFields(parentFields, draft)).not.toHaveProperty("assigneeId");
});

test("a task added under another user's task goes to the top level", () => {
  expect(getSubtaskFields({ ownerId: "jonas" })).toMatchObject({ parentId: null });
});
