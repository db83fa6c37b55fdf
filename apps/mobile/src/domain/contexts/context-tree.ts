import { weakMapMemoize } from "reselect";

import type { Context, RowMap, Task } from "@/domain/tables/rows";
import { getSourceFinder } from "@/domain/tasks/inheritance";
import { listOpenNodes } from "@/domain/tasks/task-tree";
import { findParentNode, type Tree } from "@/domain/tree/tree";
import { buildTree } from "@/domain/tree/tree-build";

/** Returns the tree of the active contexts. A deleted context's children move up a level. */
export const getContextTree = weakMapMemoize((contexts: RowMap<Context>): Tree<Context> =>
  buildTree(contexts, "promote"),
);

/** Returns, by context id, the number of open tasks in that context and its descendants. */
export const countOpenTasksByContext = weakMapMemoize(
  (tasks: RowMap<Task>, contexts: RowMap<Context>): ReadonlyMap<string, number> => {
    const counts = new Map<string, number>();
    const addCount = (contextId: string, count: number): void => {
      counts.set(contextId, (counts.get(contextId) ?? 0) + count);
    };
    const findContextSource = getSourceFinder(tasks, "contextId", contexts);
    for (const { row: task } of listOpenNodes(tasks)) {
      const contextId = findContextSource(task)?.contextId;
      if (contextId) {
        addCount(contextId, 1);
      }
    }
    const tree = getContextTree(contexts);
    for (const node of tree.nodes.slice().reverse()) {
      const parent = findParentNode(tree, node);
      if (parent) {
        addCount(parent.row.id, counts.get(node.row.id) ?? 0);
      }
    }
    return counts;
  },
);
