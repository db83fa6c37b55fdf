import { getSpanText } from "@/lib/text-span";
import { buildContact, buildContext, buildTables } from "@/test/builders";

import { findNameMatches } from "./name-matches";

const tables = buildTables({
  contexts: [
    buildContext({ id: "side", name: "Side" }),
    buildContext({ id: "projects", name: "Side projects" }),
    buildContext({ id: "side-web", name: "Web", parentId: "side" }),
    buildContext({ id: "projects-web", name: "Web", parentId: "projects" }),
    buildContext({ name: "Old", deletedAt: "2027-01-01T00:00:00.000Z" }),
  ],
  contacts: [
    buildContact({ id: "jose", name: "José Núñez" }),
    buildContact({ id: "klein", name: "Marta Klein" }),
    buildContact({ id: "ruiz", name: "Marta Ruiz" }),
  ],
});

test.each([
  [
    "the longest context name",
    "Plan #side projects now",
    "#side projects",
    { contextId: "projects" },
  ],
  [
    "a name typed without its spaces",
    "Plan #SideProjects",
    "#SideProjects",
    { contextId: "projects" },
  ],
  ["a path", "Plan #Side/Web now", "#Side/Web", { contextId: "side-web" }],
  [
    "a path with spaces",
    "#Side projects / web",
    "#Side projects / web",
    { contextId: "projects-web" },
  ],
  ["a name before a slash", "Plan #Side / ask Sam", "#Side", { contextId: "side" }],
  ["a name before punctuation", "Plan #Side, soon", "#Side", { contextId: "side" }],
  ["a name with accents", "Ask @José Núñez about it", "@José Núñez", { contactId: "jose" }],
  ["a name typed without its accents", "Ask @jose nunez", "@jose nunez", { contactId: "jose" }],
  ["a first name that only one contact has", "Ask @José about it", "@José", { contactId: "jose" }],
])("matches %s", (_, text, phrase, fields) => {
  const matches = findNameMatches(text, tables);

  expect(matches.map((match) => [getSpanText(text, match), match.fields])).toEqual([
    [phrase, fields],
  ]);
});

test.each([
  ["a first name that two contacts share", "Ask @Marta"],
  ["an unknown tag", "Fix #412"],
  ["a deleted context", "Plan #Old"],
  ["a longer word that starts with a name", "Plan #Sidewalk"],
  ["an e-mail address", "Write to hello@jose.example"],
])("does not match %s", (_, text) => {
  expect(findNameMatches(text, tables)).toEqual([]);
});

describe("with contexts of the same name", () => {
  const namesakes = buildTables({
    contexts: [
      buildContext({ id: "nested", name: "Home", parentId: "lower" }),
      buildContext({ id: "upper", name: "Home" }),
      buildContext({ id: "lower", name: "home" }),
    ],
  });

  test.each([
    ["#Home", "upper"],
    ["#home", "lower"],
  ])("%p matches the top-level one that is spelled the same", (text, contextId) => {
    expect(findNameMatches(text, namesakes)).toMatchObject([{ fields: { contextId } }]);
  });

  test("the one that was picked from the suggestions matches", () => {
    const matches = findNameMatches("#Home", { ...namesakes, preferredRowIds: ["nested"] });

    expect(matches).toMatchObject([{ fields: { contextId: "nested" } }]);
  });
});
