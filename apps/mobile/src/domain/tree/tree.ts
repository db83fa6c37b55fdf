import type { RowGroup } from "@/domain/tables/row-index";
import type { RowMap } from "@/domain/tables/row-map";
import { findPartitionIndex } from "@/lib/binary-search";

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
  rowIndex: number;
  /** The displayed parent, which differs from `row.parentId` if that is missing or in a cycle. */
  parentRowIndex: number | undefined;
  depth: number;
  descendantCount: number;
};

/** The active rows of a table. */
export type Tree<Value extends TreeRow> = {
  table: RowMap<Value>;
  /** In depth-first order, so the descendants of a node follow it without a gap. */
  nodes: readonly TreeNode<Value>[];
  /** Maps a row index to an index in `nodes`; -1 for a row that is not in the tree. */
  nodeIndexesByRowIndex: ArrayLike<number>;
};

export function createTree<Value extends TreeRow>(
  table: RowMap<Value>,
  nodes: readonly TreeNode<Value>[],
): Tree<Value> {
  const nodeIndexesByRowIndex = new Int32Array(table.rowIndexCount).fill(-1);
  nodes.forEach((node, index) => {
    nodeIndexesByRowIndex[node.rowIndex] = index;
  });
  return { table, nodes, nodeIndexesByRowIndex };
}

export function compareSiblings(first: TreeRow, second: TreeRow): number {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}

function findNodeIndex(tree: Tree<TreeRow>, rowIndex: number | undefined): number {
  return rowIndex === undefined ? -1 : (tree.nodeIndexesByRowIndex[rowIndex] ?? -1);
}

/** Returns the index of `node` in `tree.nodes`. */
export function getNodeIndex(tree: Tree<TreeRow>, node: TreeNode<TreeRow>): number {
  return tree.nodeIndexesByRowIndex[node.rowIndex] ?? -1;
}

export function findNode<Value extends TreeRow>(
  tree: Tree<Value>,
  rowId: string | null | undefined,
): TreeNode<Value> | undefined {
  return rowId ? tree.nodes[findNodeIndex(tree, tree.table.getRowIndex(rowId))] : undefined;
}

export function findParentNode<Value extends TreeRow>(
  tree: Tree<Value>,
  { parentRowIndex }: TreeNode<Value>,
): TreeNode<Value> | undefined {
  return parentRowIndex === undefined ? undefined : tree.nodes[findNodeIndex(tree, parentRowIndex)];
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
  return selectNodesByRowIndex(
    tree,
    rows.map((row) => tree.table.getRowIndex(row.id)),
  );
}

/** Like `selectNodes` for `group` and `extraRows`, which must be disjoint, with fewer id lookups. */
export function selectGroupNodes<Value extends TreeRow>(
  tree: Tree<Value>,
  group: RowGroup<Value>,
  extraRows: readonly Value[] = [],
): TreeNode<Value>[] {
  const extraRowIndexes = extraRows.map((row) => tree.table.getRowIndex(row.id));
  return selectNodesByRowIndex(tree, extraRowIndexes.concat(group.rowIndexes));
}

function selectNodesByRowIndex<Value extends TreeRow>(
  tree: Tree<Value>,
  rowIndexes: readonly (number | undefined)[],
): TreeNode<Value>[] {
  const indexes = rowIndexes.map((rowIndex) => findNodeIndex(tree, rowIndex));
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
  while (node && node.parentRowIndex === parent?.rowIndex) {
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

/** Returns how many of `nodes`, which are in depth-first order, are descendants of `root`. */
export function countDescendantsAmong(
  tree: Tree<TreeRow>,
  root: TreeNode<TreeRow>,
  nodes: readonly TreeNode<TreeRow>[],
): number {
  const countNodesUpTo = (lastIndex: number): number =>
    findPartitionIndex(nodes, (node) => getNodeIndex(tree, node) <= lastIndex);
  const rootIndex = getNodeIndex(tree, root);
  return countNodesUpTo(rootIndex + root.descendantCount) - countNodesUpTo(rootIndex);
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
