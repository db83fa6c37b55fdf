import { buildContact, buildContext, buildEvent, buildTables, buildTask } from "@/test/builders";

import {
  EMPTY_FILTER,
  getFilterDefaults,
  getFilterMatcher,
  type ItemFilter,
  pruneFilter,
} from "./filters";

const project = buildTask({ contextId: "main", contactId: "marta", contactRole: "by_them" });
const subtask = buildTask({ parentId: project.id });
const { tasks, contexts, contacts } = buildTables({
  tasks: [project, subtask],
  contacts: [buildContact({ id: "marta" })],
  contexts: [
    buildContext({ id: "work" }),
    buildContext({ id: "main", parentId: "work" }),
    buildContext({ id: "home" }),
  ],
});
const BY_MARTA: ItemFilter = { contextIds: [], contactId: "marta", contactRole: "by_them" };

function getMatcher(filter: ItemFilter) {
  return getFilterMatcher(filter, tasks, contexts, contacts);
}

test("a subtask without a context or contact matches through its ancestor's", () => {
  expect(getMatcher({ ...BY_MARTA, contextIds: ["work"] }).matchesTask(subtask)).toBe(true);
});

test("a subtask with its own context does not match through its ancestor's", () => {
  const { matchesTask } = getMatcher({ ...EMPTY_FILTER, contextIds: ["work"] });

  expect(matchesTask({ ...subtask, contextId: "home" })).toBe(false);
});

test.each([
  [["work"], "main", true],
  [["main"], "work", false],
  [["work"], null, false],
  [["work", "home"], "home", true],
  [[], null, true],
])(
  "a filter on contexts %j against a task in %s matches: %s",
  (contextIds, contextId, expected) => {
    const { matchesTask } = getMatcher({ ...EMPTY_FILTER, contextIds });

    expect(matchesTask(buildTask({ contextId }))).toBe(expected);
  },
);

test("a contact filter's role excludes a task with the other role", () => {
  const task = buildTask({ contactId: "marta", contactRole: "for_them" });

  expect(getMatcher(BY_MARTA).matchesTask(task)).toBe(false);
});

test("a task without a role matches the role for_them", () => {
  const { matchesTask } = getMatcher({ ...BY_MARTA, contactRole: "for_them" });

  expect(matchesTask(buildTask({ contactId: "marta", contactRole: null }))).toBe(true);
});

test("a contact filter's role does not apply to events", () => {
  const event = buildEvent({ contactId: "marta" });

  expect(getMatcher(BY_MARTA).matchesEvent(event)).toBe(true);
});

test("pruneFilter removes contexts and a contact that no longer exist", () => {
  const filter = { ...BY_MARTA, contextIds: ["work", "deleted"], contactId: "deleted" };

  expect(pruneFilter(filter, contexts, contacts)).toEqual({
    ...EMPTY_FILTER,
    contextIds: ["work"],
  });
});

test("a task created with a filter's defaults matches that filter", () => {
  const filter = { ...BY_MARTA, contextIds: ["work", "home"] };

  expect(getMatcher(filter).matchesTask(buildTask(getFilterDefaults(filter)))).toBe(true);
});
