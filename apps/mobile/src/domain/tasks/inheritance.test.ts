import type { Task } from "@/domain/tables/rows";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildContext,
  buildTask,
} from "@/test/builders";

import { editTask, type TaskEdit } from "./edit";

/** Nests a task with each of `fieldsByDepth` in the one before it, and edits the topmost. */
function editChain(fieldsByDepth: Partial<Task>[], edit: TaskEdit) {
  const context = buildActionContext({
    contexts: ["home", "work", "errands"].map((id) => buildContext({ id })),
    contacts: ["marta", "amir"].map((id) => buildContact({ id })),
    tasks: fieldsByDepth.map((fields, depth) =>
      buildTask({ id: `level-${depth}`, parentId: depth ? `level-${depth - 1}` : null, ...fields }),
    ),
  });
  return applyAction(context, () => editTask(context, "level-0", edit)).tables.tasks.values();
}

test.each([
  [
    ["home", "home", "home"],
    ["work", "work", "work"],
  ],
  [
    ["home", "errands", "home"],
    ["work", "errands", "work"],
  ],
  [
    [null, null, null],
    ["work", "work", "work"],
  ],
  [
    [null, "errands", null],
    ["work", "errands", null],
  ],
])("moving nested tasks in %j to Work gives %j", (contextIds, expected) => {
  const tasks = editChain(
    contextIds.map((contextId) => ({ contextId })),
    { contextId: "work" },
  );

  expect(tasks.map((task) => task.contextId)).toEqual(expected);
});

test("a subtask follows a new contact and keeps a role of its own", () => {
  const [, subtask] = editChain(
    [
      { contactId: "marta", contactRole: "for_them" },
      { contactId: "marta", contactRole: "by_them" },
    ],
    { contactId: "amir", contactRole: "for_them" },
  );

  expect(subtask).toMatchObject({ contactId: "amir", contactRole: "by_them" });
});

test("a subtask without a contact takes the new contact with its role", () => {
  const [, subtask] = editChain([{}, {}], { contactId: "amir", contactRole: "by_them" });

  expect(subtask).toMatchObject({ contactId: "amir", contactRole: "by_them" });
});
