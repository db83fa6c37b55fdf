import { buildContext, buildTables } from "@/test/builders";

import { findSiblingWithName, getUniqueContextName } from "./context-names";

const { contexts } = buildTables({ contexts: [buildContext({ id: "home", name: "Home" })] });

test("finds a sibling whose name differs only in case and surrounding spaces", () => {
  expect(findSiblingWithName(contexts, { parentId: null, name: " home " })?.id).toBe("home");
});

test("allows the same name under another parent", () => {
  expect(findSiblingWithName(contexts, { parentId: "home", name: "Home" })).toBeUndefined();
});

test("allows a context to change the case of its own name", () => {
  expect(
    findSiblingWithName(contexts, { id: "home", parentId: null, name: "HOME" }),
  ).toBeUndefined();
});

test.each([
  ["Clients/Acme", "Acme"],
  ["Clients/Acme/Website", "Acme / Website"],
  ["Website", "Website"],
])("the unique name of %s is %s", (contextId, expected) => {
  const tables = buildTables({
    contexts: [
      buildContext({ id: "Clients", name: "Clients" }),
      buildContext({ id: "Clients/Acme", parentId: "Clients", name: "Acme" }),
      buildContext({ id: "Clients/Acme/Website", parentId: "Clients/Acme", name: "Website" }),
      buildContext({ id: "Website", name: "Website" }),
    ],
  });

  expect(getUniqueContextName(tables.contexts, tables.contexts.get(contextId))).toBe(expected);
});
