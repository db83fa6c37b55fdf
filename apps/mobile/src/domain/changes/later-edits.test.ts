import { buildActionContext, buildTask } from "@/test/builders";

import { applyChanges } from "./apply-changes";
import { createRow, deleteRow, type RowChange, updateRow } from "./changes";
import { addSavedRows, hasLaterEdit } from "./later-edits";

const SET_PRIORITY = updateRow("tasks", "a", { priority: 1 });
const CREATE = createRow("tasks", "b", { title: "B" });

function isUndoUnsafe(change: RowChange, laterChanges: RowChange[], delayMs = 1000) {
  const context = buildActionContext({ tasks: [buildTask({ id: "a" })] });
  const tables = applyChanges(context, [change]);
  const laterContext = { ...context, tables, nowMs: context.nowMs + delayMs };
  return hasLaterEdit(applyChanges(laterContext, laterChanges), addSavedRows(tables, [change]));
}

test("finds a later edit of the same field", () => {
  expect(isUndoUnsafe(SET_PRIORITY, [updateRow("tasks", "a", { priority: 2 })])).toBe(true);
});

test("ignores a later edit of another field", () => {
  expect(isUndoUnsafe(SET_PRIORITY, [updateRow("tasks", "a", { title: "New" })])).toBe(false);
});

test("ignores a later edit that has been reverted", () => {
  const laterChanges = [updateRow("tasks", "a", { priority: 2 }), SET_PRIORITY];

  expect(isUndoUnsafe(SET_PRIORITY, laterChanges)).toBe(false);
});

test("finds a later deletion of the row", () => {
  expect(isUndoUnsafe(SET_PRIORITY, [deleteRow("tasks", "a")])).toBe(true);
});

test("finds a later edit of any field of a created row", () => {
  expect(isUndoUnsafe(CREATE, [updateRow("tasks", "b", { notes: "Call first" })])).toBe(true);
});

test("ignores a value that the server has added to the change itself", () => {
  expect(isUndoUnsafe(CREATE, [updateRow("tasks", "b", { contextId: "work" })], 0)).toBe(false);
});
