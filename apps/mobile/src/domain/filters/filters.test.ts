import { buildContext, buildEvent, buildTables, buildTask } from "@/test/builders";

import {
  EMPTY_FILTER,
  getFilterDefaults,
  getFilterMatcher,
  type ItemFilter,
  pruneFilter,
} from "./filters";

const { contexts, contacts } = buildTables({
  contexts: [
    buildContext({ id: "work" }),
    buildContext({ id: "main", parentId: "work" }),
    buildContext({ id: "home" }),
  ],
});
const BY_MARTA: ItemFilter = { contextIds: [], contactId: "marta", contactRole: "by_them" };

test.each([
  [["work"], "main", true],
  [["main"], "work", false],
  [["work"], null, false],
  [["work", "home"], "home", true],
  [[], null, true],
])(
  "a filter on contexts %j against a task in %s matches: %s",
  (contextIds, contextId, expected) => {
    const { matchesTask } = getFilterMatcher({ ...EMPTY_FILTER, contextIds }, contexts);

    expect(matchesTask(buildTask({ contextId }))).toBe(expected);
  },
);

test("a contact filter's role excludes a task with the other role", () => {
  const task = buildTask({ contactId: "marta", contactRole: "for_them" });

  expect(getFilterMatcher(BY_MARTA, contexts).matchesTask(task)).toBe(false);
});

test("a task without a role matches the role for_them", () => {
  const { matchesTask } = getFilterMatcher({ ...BY_MARTA, contactRole: "for_them" }, contexts);

  expect(matchesTask(buildTask({ contactId: "marta", contactRole: null }))).toBe(true);
});

test("a contact filter's role does not apply to events", () => {
  const event = buildEvent({ contactId: "marta" });

  expect(getFilterMatcher(BY_MARTA, contexts).matchesEvent(event)).toBe(true);
});

test("pruneFilter removes contexts and a contact that no longer exist", () => {
  const filter = { ...BY_MARTA, contextIds: ["work", "deleted"] };

  expect(pruneFilter(filter, contexts, contacts)).toEqual({
    ...EMPTY_FILTER,
    contextIds: ["work"],
  });
});

test("a task created with a filter's defaults matches that filter", () => {
  const filter = { ...BY_MARTA, contextIds: ["work", "home"] };

  expect(getFilterMatcher(filter, contexts).matchesTask(buildTask(getFilterDefaults(filter)))).toBe(
    true,
  );
});
