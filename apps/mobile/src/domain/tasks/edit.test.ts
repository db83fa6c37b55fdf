import type { Task } from "@/domain/tables/rows";
import { buildActionContext, buildTask } from "@/test/builders";

import { editTask, setTaskRecurrence, type TaskEdit } from "./edit";

function listSentFields(task: Task, edit: TaskEdit) {
  return editTask(buildActionContext({ tasks: [task] }), task.id, edit).map(({ fields }) => fields);
}

test("sends only the values that changed", () => {
  expect(listSentFields(buildTask({ title: "Draft" }), { title: "Draft", priority: 1 })).toEqual([
    { priority: 1 },
  ]);
});

test("sends nothing when no value changed", () => {
  expect(listSentFields(buildTask({ title: "Draft" }), { title: "Draft" })).toEqual([]);
});

test("sends an unchanged contact together with its changed role", () => {
  const task = buildTask({ contactId: "marta", contactRole: "for_them" });
  const edit = { contactId: "marta", contactRole: "by_them" } as const;

  expect(listSentFields(task, edit)).toEqual([edit]);
});

test("moves a reminder on the due date to the new due date", () => {
  const task = buildTask({ dueDate: "2027-01-13", reminderAt: "2027-01-13T07:45:00.000Z" });

  expect(listSentFields(task, { dueDate: "2027-01-14" })).toMatchObject([
    { reminderAt: "2027-01-14T07:45:00.000Z" },
  ]);
});

test("keeps a reminder on another day than the due date", () => {
  const task = buildTask({ dueDate: "2027-01-15", reminderAt: "2027-01-13T07:45:00.000Z" });

  expect(listSentFields(task, { dueDate: "2027-01-22" })).toEqual([{ dueDate: "2027-01-22" }]);
});

test("does not edit a task that another user owns", () => {
  expect(listSentFields(buildTask({ ownerId: "user-2" }), { priority: 1 })).toEqual([]);
});

const EVERY_FRIDAY = { recurrenceRule: "FREQ=WEEKLY;BYDAY=FR", repeatFrom: "date" } as const;

test("makes a task without a date due on the first occurrence of its repeat", () => {
  const task = buildTask();

  const [change] = setTaskRecurrence(buildActionContext({ tasks: [task] }), task.id, EVERY_FRIDAY);

  expect(change?.fields.dueDate).toBe("2027-01-15");
});

test("does not make an assigned task repeat", () => {
  const task = buildTask({ assigneeId: "user-2", status: "assigned" });

  expect(setTaskRecurrence(buildActionContext({ tasks: [task] }), task.id, EVERY_FRIDAY)).toEqual(
    [],
  );
});
