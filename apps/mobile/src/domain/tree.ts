import type { RowMap } from "./row-map";

export type TreeRow = {
  id: string;
  parentId: string | null;
  sortOrder: number;
  deletedAt: string | null;
};

/** A node refers to no other node and not to its own index, so versions of a tree can share it. */
export type TreeNode<Value> = {
  row: Value;
  /** The slot of `row` in its table. */
  slot: number;
  /** The displayed parent, which differs from `row.parentId` if that is missing or in a cycle. */
  parentSlot: number | undefined;
  depth: number;
  descendantCount: number;
};

/** The active rows of a table. */
export type Tree<Value extends TreeRow> = {
  table: RowMap<Value>;
  /** In depth-first order, so the descendants of a node follow it without a gap. */
  nodes: readonly TreeNode<Value>[];
  /** The index in `nodes` of each slot's row; -1 for a row that is not in the tree. */
  indexesBySlot: ArrayLike<number>;
};

export function createTree<Value extends TreeRow>(
  table: RowMap<Value>,
  nodes: readonly TreeNode<Value>[],
): Tree<Value> {
  const indexesBySlot = new Int32Array(table.slotCount).fill(-1);
  nodes.forEach((node, index) => {
    indexesBySlot[node.slot] = index;
  });
  return { table, nodes, indexesBySlot };
}

export function compareSiblings(first: TreeRow, second: TreeRow): number {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}

function getSlotIndex(tree: Tree<TreeRow>, slot: number | undefined): number {
  return slot === undefined ? -1 : (tree.indexesBySlot[slot] ?? -1);
}

/** Returns the index of `node` in `tree.nodes`. */
export function getNodeIndex(tree: Tree<TreeRow>, node: TreeNode<TreeRow>): number {
  return tree.indexesBySlot[node.slot] ?? -1;
}

export function findNode<Value extends TreeRow>(
  tree: Tree<Value>,
  rowId: string | null | undefined,
): TreeNode<Value> | undefined {
  return rowId ? tree.nodes[getSlotIndex(tree, tree.table.getSlot(rowId))] : undefined;
}

export function findParentNode<Value extends TreeRow>(
  tree: Tree<Value>,
  { parentSlot }: TreeNode<Value>,
): TreeNode<Value> | undefined {
  return parentSlot === undefined ? undefined : tree.nodes[getSlotIndex(tree, parentSlot)];
}

/** Resolves a reference to a row of `tree`. */
export function findTreeRow<Value extends TreeRow>(
  tree: Tree<Value>,
  rowId: string | null | undefined,
): Value | undefined {
  return findNode(tree, rowId)?.row;
}

/** Returns the displayed parent of `rowId`. */
export function findParent<Value extends TreeRow>(
  tree: Tree<Value>,
  rowId: string,
): Value | undefined {
  const node = findNode(tree, rowId);
  return node && findParentNode(tree, node)?.row;
}

/** Returns the nodes of those `rows` that are in `tree`, in depth-first order. */
export function selectNodes<Value extends TreeRow>(
  tree: Tree<Value>,
  rows: readonly Value[],
): TreeNode<Value>[] {
  const indexes = rows.map((row) => getSlotIndex(tree, tree.table.getSlot(row.id)));
  const nodes: TreeNode<Value>[] = [];
  // A typed array sorts numbers natively, without a call for each comparison.
  new Int32Array(indexes).sort().forEach((index) => {
    const node = tree.nodes[index];
    if (node) {
      nodes.push(node);
    }
  });
  return nodes;
}

/** Returns `nodes`, which are in depth-first order, with their ancestors inserted in that order. */
export function includeAncestors<Value extends TreeRow>(
  tree: Tree<Value>,
  nodes: readonly TreeNode<Value>[],
): TreeNode<Value>[] {
  const includedNodes: TreeNode<Value>[] = [];
  const missingAncestors: TreeNode<Value>[] = [];
  let previousIndex = -1;
  nodes.forEach((node) => {
    // An ancestor at or before the previous node is that node or one of its ancestors.
    let ancestor = findParentNode(tree, node);
    while (ancestor && getNodeIndex(tree, ancestor) > previousIndex) {
      missingAncestors.push(ancestor);
      ancestor = findParentNode(tree, ancestor);
    }
    for (ancestor = missingAncestors.pop(); ancestor; ancestor = missingAncestors.pop()) {
      includedNodes.push(ancestor);
    }
    includedNodes.push(node);
    previousIndex = getNodeIndex(tree, node);
  });
  return includedNodes;
}

/** Returns the children of `parentId` in order; the top-level rows if it is null. */
export function listChildren<Value extends TreeRow>(
  tree: Tree<Value>,
  parentId: string | null,
): Value[] {
  const parent = findNode(tree, parentId);
  if (parentId !== null && !parent) {
    return [];
  }
  const children: Value[] = [];
  let index = parent ? getNodeIndex(tree, parent) + 1 : 0;
  let node = tree.nodes[index];
  while (node && node.parentSlot === parent?.slot) {
    children.push(node.row);
    index += node.descendantCount + 1;
    node = tree.nodes[index];
  }
  return children;
}

/** Returns the ancestors of `rowId`, from the top level down to its parent. */
export function listAncestors<Value extends TreeRow>(tree: Tree<Value>, rowId: string): Value[] {
  const path: Value[] = [];
  for (let node = findNode(tree, rowId); node; node = findParentNode(tree, node)) {
    path.push(node.row);
  }
  return path.slice(1).reverse();
}

/**
 * Returns a function that finds the nearest row, from `rowId` upward, that passes `isMatch`. Over
 * all its calls it tests each row once, however deep the tree is.
 */
export function createAncestorFinder<Value extends TreeRow>(
  tree: Tree<Value>,
  isMatch: (node: TreeNode<Value>) => boolean,
): (rowId: string | null) => Value | undefined {
  const matchesByNode = new Map<TreeNode<Value>, Value | undefined>();
  return (rowId) => {
    const visitedNodes: TreeNode<Value>[] = [];
    let node = findNode(tree, rowId);
    while (node && !matchesByNode.has(node) && !isMatch(node)) {
      visitedNodes.push(node);
      node = findParentNode(tree, node);
    }
    const match = node && (matchesByNode.has(node) ? matchesByNode.get(node) : node.row);
    visitedNodes.forEach((visitedNode) => matchesByNode.set(visitedNode, match));
    return match;
  };
}

/** Returns `node` followed by its descendants, in depth-first order. */
export function listSubtreeNodes<Value extends TreeRow>(
  tree: Tree<Value>,
  node: TreeNode<Value>,
): TreeNode<Value>[] {
  const index = getNodeIndex(tree, node);
  return tree.nodes.slice(index, index + node.descendantCount + 1);
}

/** Returns the row `rowId` followed by its descendants, in depth-first order. */
export function listSubtree<Value extends TreeRow>(tree: Tree<Value>, rowId: string): Value[] {
  const node = findNode(tree, rowId);
  return node ? listSubtreeNodes(tree, node).map(({ row }) => row) : [];
}

export function listDescendants<Value extends TreeRow>(tree: Tree<Value>, rowId: string): Value[] {
  return listSubtree(tree, rowId).slice(1);
}

/** Returns whether `node` is `root` or one of its descendants. */
export function isInSubtree(
  tree: Tree<TreeRow>,
  node: TreeNode<TreeRow>,
  root: TreeNode<TreeRow> | undefined,
): boolean {
  if (!root) {
    return false;
  }
  const offset = getNodeIndex(tree, node) - getNodeIndex(tree, root);
  return offset >= 0 && offset <= root.descendantCount;
}

/** Returns the rows of `rowIds` that have no ancestor in `rowIds`, in depth-first order. */
export function listTopmostRows<Value extends TreeRow>(
  tree: Tree<Value>,
  rowIds: readonly string[],
): Value[] {
  const rows = rowIds.flatMap((rowId) => tree.table.get(rowId) ?? []);
  const topmostNodes: TreeNode<Value>[] = [];
  for (const node of selectNodes(tree, rows)) {
    if (!isInSubtree(tree, node, topmostNodes.at(-1))) {
      topmostNodes.push(node);
    }
  }
  return topmostNodes.map(({ row }) => row);
}
