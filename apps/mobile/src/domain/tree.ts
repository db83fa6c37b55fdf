import type { RowMap } from "./rows";

export type TreeRow = {
  id: string;
  parentId: string | null;
  sortOrder: number;
  deletedAt: string | null;
};

export type TreeNode<Value> = {
  row: Value;
  /** The displayed parent, which differs from `row.parentId` if that is missing or in a cycle. */
  parent: TreeNode<Value> | null;
  children: TreeNode<Value>[];
  depth: number;
  /** The node's index in `Tree.nodes`. Its descendants follow it there without a gap. */
  index: number;
  descendantCount: number;
  /** Copied from `row`, like `isDeleted`, so that `buildTree` reads each row in one pass only. */
  sortOrder: number;
  isDeleted: boolean;
};

/** The active rows of a table. `rows` and `nodes` are in depth-first order. */
export type Tree<Value> = {
  rows: readonly Value[];
  nodes: readonly TreeNode<Value>[];
  roots: readonly TreeNode<Value>[];
  nodesById: ReadonlyMap<string, TreeNode<Value>>;
};

/** Whether the descendants of a deleted row are omitted or move to the nearest active ancestor. */
type OrphanPolicy = "omit" | "promote";

/** Most nodes are leaves, so they share one array. */
const NO_CHILDREN: never[] = [];

/** Builds the tree of the active `rows`. A row with a missing parent or in a cycle is a root. */
export function buildTree<Value extends TreeRow>(
  rows: RowMap<Value>,
  orphanPolicy: OrphanPolicy,
): Tree<Value> {
  const nodesById = createLinkedNodes(rows);
  const roots = attachChildren(nodesById, orphanPolicy);
  const nodes = indexDepthFirst(roots);
  nodesById.forEach((node, id) => {
    if (nodes[node.index] !== node) {
      nodesById.delete(id);
    }
  });
  return { rows: nodes.map((node) => node.row), nodes, roots, nodesById };
}

/** Returns a node for each of `rows`, by id, with its `parent` set and without cycles. */
function createLinkedNodes<Value extends TreeRow>(
  rows: RowMap<Value>,
): Map<string, TreeNode<Value>> {
  const nodesById = new Map<string, TreeNode<Value>>();
  const forwardReferences: { node: TreeNode<Value>; parentId: string }[] = [];
  rows.forEach((row, id) => {
    const { parentId } = row;
    const node: TreeNode<Value> = {
      row,
      parent: parentId === null ? null : (nodesById.get(parentId) ?? null),
      children: NO_CHILDREN,
      depth: 0,
      index: -1,
      descendantCount: 0,
      sortOrder: row.sortOrder,
      isDeleted: row.deletedAt !== null,
    };
    nodesById.set(id, node);
    if (parentId !== null && !node.parent) {
      forwardReferences.push({ node, parentId });
    }
  });

  forwardReferences.forEach(({ node, parentId }) => {
    node.parent = nodesById.get(parentId) ?? null;
  });
  // Every cycle has a row whose parent does not precede it in `rows`.
  breakCycles(forwardReferences.map(({ node }) => node));
  return nodesById;
}

/**
 * Clears the parent of each node that is its own ancestor. Each upward traversal stores its id in
 * the `index` of the nodes that it visits first, so reaching that id again means a cycle.
 */
function breakCycles<Value>(nodes: TreeNode<Value>[]): void {
  nodes.forEach((startNode, traversalId) => {
    let node: TreeNode<Value> | null = startNode;
    while (node?.index === -1) {
      node.index = traversalId;
      node = node.parent;
    }
    while (node?.index === traversalId && node.parent) {
      const parent: TreeNode<Value> = node.parent;
      node.parent = null;
      node = parent;
    }
  });
}

/** Adds each active node to the children of its parent, and returns the nodes without a parent. */
function attachChildren<Value>(
  nodesById: ReadonlyMap<string, TreeNode<Value>>,
  orphanPolicy: OrphanPolicy,
): TreeNode<Value>[] {
  const roots: TreeNode<Value>[] = [];
  nodesById.forEach((node) => {
    if (node.isDeleted) {
      return;
    }
    while (orphanPolicy === "promote" && node.parent?.isDeleted) {
      node.parent = node.parent.parent;
    }
    const { parent } = node;
    if (!parent) {
      roots.push(node);
    } else if (parent.children === NO_CHILDREN) {
      parent.children = [node];
    } else {
      parent.children.push(node);
    }
  });
  return roots;
}

/** Sorts all siblings, fills in each node's position fields and returns the nodes in order. */
function indexDepthFirst<Value extends TreeRow>(roots: TreeNode<Value>[]): TreeNode<Value>[] {
  const nodes: TreeNode<Value>[] = [];
  const stack: (TreeNode<Value> | undefined)[] = roots.sort(compareSiblings).slice().reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    const { parent, children } = node;
    node.index = nodes.length;
    node.depth = parent ? parent.depth + 1 : 0;
    nodes.push(node);
    if (children.length > 1) {
      children.sort(compareSiblings);
    }
    for (let childIndex = children.length - 1; childIndex >= 0; childIndex -= 1) {
      stack.push(children[childIndex]);
    }
  }
  for (let index = nodes.length - 1; index >= 0; index -= 1) {
    const node = nodes[index];
    if (node?.parent) {
      node.parent.descendantCount += node.descendantCount + 1;
    }
  }
  return nodes;
}

function compareSiblings(first: TreeNode<TreeRow>, second: TreeNode<TreeRow>): number {
  return first.sortOrder - second.sortOrder || (first.row.id < second.row.id ? -1 : 1);
}

/** Resolves a reference to a row of `tree`. */
export function findTreeRow<Value>(
  tree: Tree<Value>,
  rowId: string | null | undefined,
): Value | undefined {
  return rowId ? tree.nodesById.get(rowId)?.row : undefined;
}

/** Returns the children of `parentId` in order; the top-level rows if it is null. */
export function listChildren<Value>(tree: Tree<Value>, parentId: string | null): Value[] {
  const children = parentId === null ? tree.roots : tree.nodesById.get(parentId)?.children;
  return children?.map((node) => node.row) ?? [];
}

/** Returns the ancestors of `rowId`, from the top level down to its parent. */
export function listAncestors<Value>(tree: Tree<Value>, rowId: string): Value[] {
  const ancestors: Value[] = [];
  for (let node = tree.nodesById.get(rowId)?.parent; node; node = node.parent) {
    ancestors.push(node.row);
  }
  return ancestors.reverse();
}

/** Returns the row `rowId` followed by its descendants, in depth-first order. */
export function listSubtree<Value>(tree: Tree<Value>, rowId: string): Value[] {
  const node = tree.nodesById.get(rowId);
  return node ? tree.rows.slice(node.index, node.index + node.descendantCount + 1) : [];
}

export function listDescendants<Value>(tree: Tree<Value>, rowId: string): Value[] {
  return listSubtree(tree, rowId).slice(1);
}

/** Returns whether `rowId` is `rootId` or one of its descendants. */
export function isInSubtree<Value>(tree: Tree<Value>, rowId: string, rootId: string): boolean {
  const node = tree.nodesById.get(rowId);
  const root = tree.nodesById.get(rootId);
  if (!node || !root) {
    return false;
  }
  return node.index >= root.index && node.index <= root.index + root.descendantCount;
}

/** Returns the rows of `rowIds` that have no ancestor in `rowIds`, in depth-first order. */
export function listTopmostRows<Value>(tree: Tree<Value>, rowIds: readonly string[]): Value[] {
  const nodes = rowIds.flatMap((rowId) => tree.nodesById.get(rowId) ?? []);
  const topmostRows: Value[] = [];
  let coveredUntilIndex = -1;
  for (const node of nodes.sort((first, second) => first.index - second.index)) {
    if (node.index <= coveredUntilIndex) {
      continue;
    }
    topmostRows.push(node.row);
    coveredUntilIndex = node.index + node.descendantCount;
  }
  return topmostRows;
}
