import type { ActionContext } from "@/domain/changes/changes";
import { getTaskTree } from "@/domain/tasks/task-tree";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildContext,
  buildTeamMember,
  type TestData,
  USER_ID,
} from "@/test/builders";

import { createParsedEvents, createParsedTasks } from "./create-items";
import { parseQuickAdd } from "./parse";
import type { QuickAddFields } from "./types";

const teamMembers = [
  buildTeamMember({ teamId: "team", userId: USER_ID }),
  buildTeamMember({ teamId: "team", userId: "jonas", displayName: "Jonas" }),
];

function parseText(text: string, { tables, user, nowMs }: ActionContext) {
  return parseQuickAdd(text, { ...tables, ...user, nowMs });
}

function addTasks(text: string, baseFields: QuickAddFields = {}, data: TestData = {}) {
  const { tables } = applyAction(buildActionContext(data), (context) =>
    createParsedTasks(context, parseText(text, context), baseFields),
  );
  return getTaskTree(tables.tasks).nodes.map(({ row, depth }) => ({ ...row, depth }));
}

function addEvent(text: string, baseFields: QuickAddFields = {}) {
  const { tables } = applyAction(
    buildActionContext({ user: { timeZone: "America/Denver" } }),
    (context) => createParsedEvents(context, parseText(text, context), baseFields),
  );
  return tables.events.values()[0];
}

test("creates a task with every typed field", () => {
  const data = {
    contexts: [buildContext({ id: "clients", name: "Clients" })],
    contacts: [buildContact({ id: "marta" })],
  };

  const [task] = addTasks("Send the brief Friday 3pm #Clients @Marta p2", {}, data);

  expect(task).toMatchObject({
    title: "Send the brief",
    dueDate: "2027-01-15",
    scheduledStart: "2027-01-15T15:00:00.000Z",
    contextId: "clients",
    contactId: "marta",
    contactRole: "for_them",
    priority: 2,
  });
});

test("prefers a typed date to the default date", () => {
  expect(addTasks("Call tomorrow", { dueDate: "2027-01-20" })[0]?.dueDate).toBe("2027-01-13");
});

test("drops the default date of a task typed for someday", () => {
  expect(addTasks("Sail someday", { dueDate: "2027-01-20" })).toMatchObject([
    { isSomeday: true, dueDate: null },
  ]);
});

test("drops the default Someday of a task with a typed date", () => {
  expect(addTasks("Sail tomorrow", { isSomeday: true })[0]?.isSomeday).toBe(false);
});

test("gives the default reminder to timed tasks only", () => {
  const tasks = addTasks("Call 3pm\nWrite tomorrow", {}, { user: { defaultReminderMinutes: 10 } });

  expect(tasks.map((task) => task.reminderMinutesBefore)).toEqual([10, null]);
});

test("reminds at the start if the user has no default reminder", () => {
  const [task] = addTasks("Call 3pm", {}, { user: { defaultReminderMinutes: null } });

  expect(task?.reminderMinutesBefore).toBe(0);
});

test("does not assign a task to a teammate who was only typed", () => {
  expect(addTasks("Review @Jonas", {}, { teamMembers })[0]?.assigneeId).toBeNull();
});

test("assigns a task to the picked teammate", () => {
  const [task] = addTasks("Review", { assigneeId: "jonas" }, { teamMembers });

  expect(task).toMatchObject({ assigneeId: "jonas", status: "assigned" });
});

test.each([
  ["Pick up Mia today 5pm", "Pick up Mia 5pm"],
  ["Pick up Mia tomorrow at 5", "Pick up Mia at 5"],
  ["Pick up Mia Friday from 9 to 10", "Pick up Mia from 9 to 10"],
  ["Pick up Mia tomorrow", "Pick up Mia"],
])("keeps the time of %j in the title of an assigned task", (text, expectedTitle) => {
  expect(addTasks(text, { assigneeId: "jonas" }, { teamMembers })[0]?.title).toBe(expectedTitle);
});

test("does not assign a task to someone who has left the team", () => {
  expect(addTasks("Review", { assigneeId: "jonas" })[0]?.assigneeId).toBeNull();
});

test("nests pasted lines by their indentation", () => {
  const tasks = addTasks("Trip\n  - Pack\n    - Tent\n  - Book\nTaxes");

  expect(tasks.map(({ title, depth }) => [title, depth])).toEqual([
    ["Trip", 0],
    ["Pack", 1],
    ["Tent", 2],
    ["Book", 1],
    ["Taxes", 0],
  ]);
});

test("gives the default date to the outermost pasted lines only", () => {
  const tasks = addTasks("Trip\n  Pack", { dueDate: "2027-01-20" });

  expect(tasks.map((task) => task.dueDate)).toEqual(["2027-01-20", null]);
});

test("moves a picked block to the first occurrence of a typed repeat", () => {
  const block = {
    scheduledStart: "2027-01-13T07:00:00.000Z",
    scheduledEnd: "2027-01-13T08:00:00.000Z",
  };

  expect(addTasks("Run every Monday", block)).toMatchObject([
    { scheduledStart: "2027-01-18T07:00:00.000Z", timeZone: "UTC" },
  ]);
});

test.each([
  ["Birthday party Jan 23 2pm", "2027-01-23T21:00", "2027-01-23T22:00"],
  ["Camping Friday 6pm to Sunday 2pm", "2027-01-16T01:00", "2027-01-17T21:00"],
  ["Workshop Friday 3h", "2027-01-15T16:00", "2027-01-15T19:00"],
])("creates a timed event for %p", (text, start, end) => {
  expect(addEvent(text)).toMatchObject({
    allDay: false,
    start: `${start}:00.000Z`,
    end: `${end}:00.000Z`,
  });
});

test.each([
  ["Trip to Denver Feb 12-15", "2027-02-12", "2027-02-16"],
  ["Open day Jan 23", "2027-01-23", "2027-01-24"],
  ["Open day", "2027-01-12", "2027-01-13"],
])("creates an all-day event for %p", (text, start, end) => {
  expect(addEvent(text)).toMatchObject({
    allDay: true,
    start: `${start}T00:00:00.000Z`,
    end: `${end}T00:00:00.000Z`,
  });
});

test("starts a repeating event on its first occurrence", () => {
  expect(addEvent("Choir every Thursday 10am")).toMatchObject({
    start: "2027-01-14T17:00:00.000Z",
    recurrenceRule: "FREQ=WEEKLY;BYDAY=TH",
  });
});
