import { getTaskTree } from "@/domain/tasks/task-tree";
import { applyAction, buildActionContext, buildFile, buildFileLink } from "@/test/builders";
import { buildOutline, formatOutline } from "@/test/task-outline";

import { duplicateTask } from "./duplicate";

/** Returns the copies of "Trip" and its subtask "Pack". */
function duplicateTrip(fieldsById, newDate = null) {
  const context = buildActionContext({
    tasks: buildOutline(["Trip", "  Pack"], fieldsById),
    user: { timeZone: "Europe/Berlin" },
  });
  const { tables } = applyAction(context, () => duplicateTask(context, "Trip", newDate));
  return getTaskTree(tables.tasks)
    .nodes.slice(0, 2)
    .map(({ row }) => row);
}

test("copies a subtree into the same parent", () => {
  const context = buildActionContext({ tasks: buildOutline(["A", "  B", "    C", "    D"]) });

  const { tables } = applyAction(context, () => duplicateTask(context, "B", null));

  expect(formatOutline(tables.tasks).slice(4)).toEqual(["  B", "    C", "    D"]);
});

test("the copies are open and unassigned", () => {
  const copies = duplicateTrip({
    Trip: { status: "accepted", assigneeId: "teammate" },
    Pack: { status: "done", percentDone: 100 },
  });

  expect(copies).toMatchObject([
    { status: "open", assigneeId: null },
    { status: "open", percentDone: 0 },
  ]);
});

test("a subtask keeps its distance from the due date, and its time across a clock change", () => {
  const block = {
    scheduledStart: "2027-01-13T09:00:00.000Z",
    scheduledEnd: "2027-01-13T10:00:00.000Z",
  };

  const copies = duplicateTrip({ Trip: { dueDate: "2027-01-15" }, Pack: block }, "2027-07-15");

  expect(copies).toMatchObject([
    { dueDate: "2027-07-15" },
    { scheduledStart: "2027-07-13T08:00:00.000Z" },
  ]);
});

test("an undated task shifts by the date of its latest subtask", () => {
  const copies = duplicateTrip({ Pack: { dueDate: "2027-01-15" } }, "2027-02-01");

  expect(copies).toMatchObject([{ dueDate: null }, { dueDate: "2027-02-01" }]);
});

test("omits a block that would lie in the past", () => {
  const block = {
    scheduledStart: "2027-01-04T09:00:00.000Z",
    scheduledEnd: "2027-01-04T10:00:00.000Z",
  };

  const [copy] = duplicateTrip({ Trip: { dueDate: "2027-01-15", ...block } }, "2027-01-16");

  expect(copy).toMatchObject({ dueDate: "2027-01-16", scheduledStart: null });
});

test("a weekly copy repeats on its new weekday", () => {
  const fields = { dueDate: "2027-01-15", recurrenceRule: "FREQ=WEEKLY;BYDAY=FR" };

  const [copy] = duplicateTrip({ Trip: fields }, "2027-01-18");

  expect(copy.recurrenceRule).toBe("FREQ=WEEKLY;BYDAY=MO");
});

test("links a subtask's file to the copy of that subtask", () => {
  const context = buildActionContext({
    tasks: buildOutline(["Trip", "  Pack"]),
    files: [buildFile({ id: "list" })],
    fileLinks: [buildFileLink({ fileId: "list", taskId: "Pack" })],
  });

  const [, packCopy, link] = duplicateTask(context, "Trip", null);

  expect(link.fields).toMatchObject({ fileId: "list", taskId: packCopy.rowId });
});
