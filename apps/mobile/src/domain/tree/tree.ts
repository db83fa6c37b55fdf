import type { RowMap } from "@/domain/tables/row-map";

export type TreeRow = {
  id: string;
  parentId: string | null;
  sortOrder: number;
  deletedAt: string | null;
};

/** A node refers to no other node and not to its own index, so versions of a tree can share it. */
export type TreeNode<Value> = {
  row: Value;
  /** The index of `row` in its table. Private to domain/tree. */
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
  /** Maps a row index to an index in `nodes`; -1 for a row that is not in the tree. */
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
  return selectNodesBySlot(
    tree,
    rows.map((row) => tree.table.getSlot(row.id)),
  );
}

/** Like `selectNodes`, for rows whose slots are known. */
export function selectNodesBySlot<Value extends TreeRow>(
  tree: Tree<Value>,
  slots: readonly (number | undefined)[],
): TreeNode<Value>[] {
  const indexes = slots.map((slot) => getSlotIndex(tree, slot));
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

/** Returns the rows of `rowIds` and their descendants, each once, in depth-first order. */
export function listSubtrees<Value extends TreeRow>(
  tree: Tree<Value>,
  rowIds: readonly string[],
): Value[] {
  return listTopmostRows(tree, rowIds).flatMap((row) => listSubtree(tree, row.id));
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
