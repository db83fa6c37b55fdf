import { createNameMatcher } from "@/lib/text";

import { listSubtrees, type Tree, type TreeNode, type TreeRow } from "./tree";

type TreeSearch<Value> = {
  query: string;
  getName: (row: Value) => string;
  /** These rows and their descendants are excluded. */
  excludedRootIds?: readonly string[];
};

/** Returns the nodes whose name matches `query`, in depth-first order. */
export function searchTree<Value extends TreeRow>(
  tree: Tree<Value>,
  { query, getName, excludedRootIds = [] }: TreeSearch<Value>,
): TreeNode<Value>[] {
  const matchesName = createNameMatcher(query);
  const excludedRows = new Set(listSubtrees(tree, excludedRootIds));
  return tree.nodes.filter(({ row }) => matchesName(getName(row)) && !excludedRows.has(row));
}
