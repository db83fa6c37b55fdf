import type { RowChange } from "@/domain/changes/changes";

/**
 * Moves each change before the changes that refer to its row, and otherwise keeps their order.
 * `changes` has at most one change per row. It uses a stack, since a task tree has no depth limit.
 */
export function sortByReferences<Change extends RowChange>(changes: Change[]): Change[] {
  const unvisitedByRowId = new Map<unknown, Change>(
    changes.map((change) => [change.rowId, change]),
  );
  const sortedChanges: Change[] = [];
  for (const root of changes) {
    const stack = unvisitedByRowId.delete(root.rowId) ? [root] : [];
    for (let change = stack.pop(); change; change = stack.pop()) {
      const targetId = Object.values(change.fields).find((value) => unvisitedByRowId.has(value));
      const target = unvisitedByRowId.get(targetId);
      if (target) {
        unvisitedByRowId.delete(targetId);
        stack.push(change, target);
      } else {
        sortedChanges.push(change);
      }
    }
  }
  return sortedChanges;
}
