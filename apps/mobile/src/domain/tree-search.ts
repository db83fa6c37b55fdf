import { foldText } from "@/lib/text";

import { isInSubtree, type Tree, type TreeNode, type TreeRow } from "./tree";

type TreeSearch<Value> = {
  query: string;
  getName: (row: Value) => string;
  /** These rows and their descendants are left out. */
  excludedRootIds?: readonly string[];
};

/** Returns a test for whether a name holds every word of `query`, ignoring case and accents. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (name) => {
    const foldedName = foldText(name);
    return words.every((word) => foldedName.includes(word));
  };
}

/** Returns the nodes whose name matches `query`, in depth-first order. */
export function searchTree<Value extends TreeRow>(
  tree: Tree<Value>,
  { query, getName, excludedRootIds = [] }: TreeSearch<Value>,
): TreeNode<Value>[] {
  const matchesName = createNameMatcher(query);
  return excludedRootIds.reduce(
    (nodes, rootId) => nodes.filter(({ row }) => !isInSubtree(tree, row.id, rootId)),
    tree.nodes.filter(({ row }) => matchesName(getName(row))),
  );
}
