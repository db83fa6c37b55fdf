import { buildActionContext, buildTables, buildTask } from "@/test/builders";

import {
  dismissMatches,
  EMPTY_DRAFT,
  findDraftError,
  getBaseFields,
  listSingleLineMatches,
  pickDraftFields,
  setDraftText,
} from "./draft";
import { parseQuickAdd } from "./parse";

function parseText(text: string, dismissedPhrases: string[] = []) {
  const { tables, user, nowMs } = buildActionContext();
  return parseQuickAdd(text, { ...tables, ...user, nowMs, dismissedPhrases });
}

test("starts a subtask with its parent's context unless the user removes it", () => {
  const { tasks } = buildTables({ tasks: [buildTask({ id: "parent", contextId: "work" })] });
  const drafts = [EMPTY_DRAFT, pickDraftFields(EMPTY_DRAFT, { contextId: null })];

  const contextIds = drafts.map(
    (draft) => getBaseFields(tasks, { parentId: "parent" }, draft).contextId,
  );

  expect(contextIds).toEqual(["work", null]);
});

test("gives an event none of the fields that only a task has", () => {
  const draft = pickDraftFields(
    { ...EMPTY_DRAFT, itemType: "event" },
    { priority: 1, assigneeId: "jonas" },
  );

  expect(getBaseFields(buildTables().tasks, { isSomeday: true }, draft)).toEqual({});
});

test.each(["Read Every Friday", "Tomorrow call at 3pm", "Read daily until Friday"])(
  "restores the whole title of %p when its matches are dismissed",
  (text) => {
    const draft = dismissMatches({ ...EMPTY_DRAFT, text }, parseText(text)[0]!.matches);

    expect(parseText(text, draft.dismissedPhrases)).toMatchObject([{ title: text, matches: [] }]);
  },
);

test("discards a dismissal when its phrase is deleted", () => {
  const draft = { ...EMPTY_DRAFT, text: "Call Friday", dismissedPhrases: ["Friday"] };

  expect(setDraftText(draft, "Call ").dismissedPhrases).toEqual([]);
});

test("deletes the typed words that a picked value replaces", () => {
  const text = "Tomorrow call at 3pm Marta p2";
  const matches = listSingleLineMatches(parseText(text), ["date"]);

  const draft = pickDraftFields({ ...EMPTY_DRAFT, text }, { dueDate: "2027-01-20" }, matches);

  expect(draft.text).toBe("call Marta p2");
});

test.each([
  ["a title of 200 characters with a date", `${"a".repeat(200)} tomorrow`, undefined],
  ["a title of 201 characters", "a".repeat(201), "titleTooLong"],
  ["a line of matches only", "tomorrow p1", "titleMissing"],
])("validates %s", (_, text, expectedKind) => {
  expect(findDraftError(parseText(text), {})?.kind).toBe(expectedKind);
});

test("rejects a repeating task with an assignee", () => {
  expect(findDraftError(parseText("Report every Friday"), { assigneeId: "jonas" })?.kind).toBe(
    "repeatAssigned",
  );
});
