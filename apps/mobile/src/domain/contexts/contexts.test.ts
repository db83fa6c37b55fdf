import { listChildren } from "@/domain/tree/tree";
import {
  applyAction,
  buildActionContext,
  buildContext,
  buildTables,
  buildTask,
} from "@/test/builders";

import { createContext, deleteContext, moveContext, renameContext } from "./actions";
import { countOpenTasksByContext, getContextTree } from "./context-tree";

const contexts = [
  buildContext({ id: "work", color: "rose" }),
  buildContext({ id: "clients", parentId: "work" }),
  buildContext({ id: "acme", parentId: "clients" }),
];

test("the children of a deleted context appear under its parent before a sync", () => {
  const { tables } = applyAction(buildActionContext({ contexts }), () => deleteContext("clients"));

  expect(listChildren(getContextTree(tables.contexts), "work")).toMatchObject([{ id: "acme" }]);
});

test("a new context takes its parent's colour", () => {
  const changes = createContext(buildActionContext({ contexts }), {
    name: "Team",
    parentId: "work",
  });

  expect(changes).toMatchObject([{ fields: { name: "Team", parentId: "work", color: "rose" } }]);
});

test("a context is not renamed to a blank name", () => {
  expect(renameContext("work", "  ")).toEqual([]);
});

test("a context cannot move under its own descendant", () => {
  expect(moveContext(buildActionContext({ contexts }), "work", { parentId: "acme" })).toEqual([]);
});

test("a context's open-task count includes its descendants", () => {
  const tables = buildTables({
    contexts,
    tasks: [
      buildTask({ contextId: "work" }),
      buildTask({ contextId: "acme" }),
      buildTask({ contextId: "acme", status: "done" }),
    ],
  });

  const counts = countOpenTasksByContext(tables.tasks, tables.contexts);

  expect(Object.fromEntries(counts)).toEqual({ work: 2, clients: 1, acme: 1 });
});
