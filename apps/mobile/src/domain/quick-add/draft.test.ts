import { getTaskTree } from "@/domain/tasks/task-tree";
import { getSpanText } from "@/lib/text-span";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildContext,
  buildTables,
  buildTask,
  type TestData,
} from "@/test/builders";

import {
  createParsedTasks,
  dismissMatch,
  EMPTY_DRAFT,
  findDraftError,
  findSingleMatch,
  getBaseFields,
  pickDraftFields,
  setDraftText,
} from "./draft";
import { parseQuickAdd } from "./parse";
import type { QuickAddFields } from "./types";

function parseText(
  text: string,
  { tables, user, nowMs } = buildActionContext(),
  dismissedPhrases: string[] = [],
) {
  return parseQuickAdd(text, { ...tables, ...user, nowMs, dismissedPhrases });
}

function addTasks(text: string, baseFields: QuickAddFields = {}, data: TestData = {}) {
  const { tables } = applyAction(buildActionContext(data), (context) =>
    createParsedTasks(context, parseText(text, context), baseFields),
  );
  return getTaskTree(tables.tasks).nodes.map(({ row, depth }) => ({ ...row, depth }));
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

test.each(["Convert the mp3", "Book room p5", "Read p12"])("finds no priority in %p", (text) => {
  expect(addTasks(text)[0]).toMatchObject({ title: text, priority: 4 });
});

test("prefers a typed date to the default date", () => {
  expect(addTasks("Call tomorrow", { dueDate: "2027-01-20" })[0]?.dueDate).toBe("2027-01-13");
});

test("starts a subtask with its parent's context unless the user removes it", () => {
  const { tasks } = buildTables({ tasks: [buildTask({ id: "parent", contextId: "work" })] });
  const drafts = [EMPTY_DRAFT, pickDraftFields(EMPTY_DRAFT, { contextId: null })];

  const contextIds = drafts.map(
    (draft) => getBaseFields(tasks, { parentId: "parent" }, draft).contextId,
  );

  expect(contextIds).toEqual(["work", null]);
});

test("gives the default reminder to timed tasks only", () => {
  const tasks = addTasks("Call 3pm\nWrite tomorrow", {}, { user: { defaultReminderMinutes: 10 } });

  expect(tasks.map((task) => task.reminderMinutesBefore)).toEqual([10, null]);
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

test("reports spans as offsets into the whole input", () => {
  const text = "Trip\n  - Pack tomorrow p1";

  expect(parseText(text)[1]?.matches.map((match) => getSpanText(text, match))).toEqual([
    "tomorrow",
    "p1",
  ]);
});

test.each([
  ["Stretch every day", "FREQ=DAILY", "2027-01-12"],
  ["Run every other Friday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=FR", "2027-01-15"],
  ["Mow every 2 weeks starting Monday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "2027-01-18"],
  ["Rent every month on the 31st", "FREQ=MONTHLY;BYMONTHDAY=-1", "2027-01-31"],
  ["Taxes every year on March 12th", "FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=12", "2027-03-12"],
])("dates %p on its first occurrence", (text, recurrenceRule, dueDate) => {
  expect(addTasks(text)[0]).toMatchObject({ recurrenceRule, dueDate, timeZone: "UTC" });
});

test("puts the block of a repeating task on its first occurrence", () => {
  expect(addTasks("Run every Monday 7am")[0]?.scheduledStart).toBe("2027-01-18T07:00:00.000Z");
});

test("does not read the words of a dismissed repeat as a date", () => {
  const text = "Read Every Friday";
  const draft = dismissMatch({ ...EMPTY_DRAFT, text }, parseText(text)[0]!.matches[0]!);

  expect(parseText(text, undefined, draft.dismissedPhrases)).toMatchObject([
    { title: text, matches: [] },
  ]);
});

test("forgets a dismissal when its phrase is deleted", () => {
  const draft = { ...EMPTY_DRAFT, text: "Call Friday", dismissedPhrases: ["Friday"] };

  expect(setDraftText(draft, "Call ").dismissedPhrases).toEqual([]);
});

test("deletes the typed words that a picked value replaces", () => {
  const text = "Call p2 Marta";
  const match = findSingleMatch(parseText(text), "priority");

  expect(pickDraftFields({ ...EMPTY_DRAFT, text }, { priority: 1 }, match).text).toBe("Call Marta");
});

test.each([
  ["a title of 200 characters with a date", `${"a".repeat(200)} tomorrow`, undefined],
  ["a title of 201 characters", "a".repeat(201), "titleTooLong"],
  ["a line of matches only", "tomorrow p1", "titleMissing"],
])("validates %s", (_, text, expectedKind) => {
  expect(findDraftError(parseText(text))?.kind).toBe(expectedKind);
});
