import { findActiveRow, type Task } from "@/domain/tables/rows";
import { applyAction, buildActionContext, buildTask } from "@/test/builders";

import { createRow, deleteRow, type RowChange, updateRow } from "./changes";
import { invertChanges } from "./undo";

function applyAndUndo(tasks: Task[], changes: RowChange[]) {
  const context = buildActionContext({ tasks });
  const changedContext = applyAction(context, () => changes);
  return applyAction(changedContext, () => invertChanges(context.tables, changes)).tables.tasks;
}

test("undoing an update writes only the previous values of its fields", () => {
  const { tables } = buildActionContext({ tasks: [buildTask({ id: "a", priority: 2 })] });

  const changes = invertChanges(tables, [updateRow("tasks", "a", { dueDate: "2027-01-15" })]);

  expect(changes).toEqual([updateRow("tasks", "a", { dueDate: null })]);
});

test("undoing a create deletes the row", () => {
  const tasks = applyAndUndo([], [createRow("tasks", "a", { title: "A" })]);

  expect(findActiveRow(tasks, "a")).toBeUndefined();
});

test("undoing a delete restores the row", () => {
  const tasks = applyAndUndo([buildTask({ id: "a" })], [deleteRow("tasks", "a")]);

  expect(tasks.get("a")?.deletedAt).toBeNull();
});

test("undoing a restore deletes the row again", () => {
  const deletedTask = buildTask({ id: "a", deletedAt: "2027-01-10T09:00:00.000Z" });

  const tasks = applyAndUndo([deletedTask], [updateRow("tasks", "a", { deletedAt: null })]);

  expect(findActiveRow(tasks, "a")).toBeUndefined();
});
