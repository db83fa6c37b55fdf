import { buildContext, buildTables } from "@/test/builders";

import { findSiblingWithName } from "./context-names";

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
