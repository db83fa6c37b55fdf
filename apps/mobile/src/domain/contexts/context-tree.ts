import { weakMapMemoize } from "reselect";

import type { Context, RowMap, Task } from "@/domain/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { buildTree, type Tree } from "@/domain/tree";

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
    for (const task of getTaskTree(tasks).rows) {
      if (task.status !== "done" && task.contextId !== null) {
        addCount(task.contextId, 1);
      }
    }
    for (const { row, parent } of getContextTree(contexts).nodes.slice().reverse()) {
      if (parent) {
        addCount(parent.row.id, counts.get(row.id) ?? 0);
      }
    }
    return counts;
  },
);
