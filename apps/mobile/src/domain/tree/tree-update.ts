import type { RowDifference, RowMap } from "@/domain/tables/row-map";
import { findPartitionIndex } from "@/lib/binary-search";

import {
  compareSiblings,
  createTree,
  findNode,
  findParentNode,
  getNodeIndex,
  listChildren,
  listSubtreeNodes,
  type Tree,
  type TreeNode,
  type TreeRow,
} from "./tree";

/**
 * Returns what `buildTree` with the policy "omit" would return after one row was edited, created,
 * moved or deleted. Returns null if the change requires a rebuild: it involves a cycle, a missing
 * parent or a restored row.
 */
export function updateTree<Value extends TreeRow>(
  previousTree: Tree<Value>,
  { rowIndex, previous, row }: RowDifference<Value>,
  table: RowMap<Value>,
): Tree<Value> | null {
  const tree = { ...previousTree, table };
  if (!row) {
    return null;
  }
  if (!previous) {
    return addLeaf(tree, row, rowIndex);
  }

  const node = findNode(tree, row.id);
  const hasSameParent = row.parentId === previous.parentId;
  if (row.deletedAt !== null && hasSameParent) {
    return node ? removeSubtree(tree, node) : tree;
  }
  if (!node || row.deletedAt !== null) {
    return null;
  }
  if (hasSameParent && row.sortOrder === previous.sortOrder) {
    const nodes = tree.nodes.slice();
    nodes[getNodeIndex(tree, node)] = { ...node, row };
    return { ...tree, nodes };
  }
  if (isDetached(node)) {
    return null;
  }
  const descendants = listSubtreeNodes(tree, node).slice(1);
  return insertSubtree(removeSubtree(tree, node), { ...node, row }, descendants);
}

/** Returns whether `node` is a root only because its parent is missing or it is in a cycle. */
function isDetached({ row, parentRowIndex }: TreeNode<TreeRow>): boolean {
  return row.parentId !== null && parentRowIndex === undefined;
}

function addLeaf<Value extends TreeRow>(
  tree: Tree<Value>,
  row: Value,
  rowIndex: number,
): Tree<Value> | null {
  const isMissingParent = listChildren(tree, null).some((root) => root.parentId === row.id);
  if (row.deletedAt !== null || isMissingParent) {
    return null;
  }
  const leaf = { row, rowIndex, parentRowIndex: undefined, depth: 0, descendantCount: 0 };
  return insertSubtree(tree, leaf, []);
}

function removeSubtree<Value extends TreeRow>(
  tree: Tree<Value>,
  root: TreeNode<Value>,
): Tree<Value> {
  const nodeCount = root.descendantCount + 1;
  const nodes = addDescendantCount(tree, findParentNode(tree, root), -nodeCount);
  nodes.splice(getNodeIndex(tree, root), nodeCount);
  return createTree(tree.table, nodes);
}

/** Inserts `root` and its `descendants` in sort order; null if its parent is not in `tree`. */
function insertSubtree<Value extends TreeRow>(
  tree: Tree<Value>,
  root: TreeNode<Value>,
  descendants: readonly TreeNode<Value>[],
): Tree<Value> | null {
  const parent = findNode(tree, root.row.parentId);
  if (root.row.parentId !== null && !parent) {
    return null;
  }
  const depthChange = (parent ? parent.depth + 1 : 0) - root.depth;
  const subtree = [{ ...root, parentRowIndex: parent?.rowIndex }, ...descendants].map((node) => ({
    ...node,
    depth: node.depth + depthChange,
  }));
  const nodes = addDescendantCount(tree, parent, subtree.length);
  const index = findInsertionIndex(tree, root.row, parent);
  return createTree(tree.table, nodes.slice(0, index).concat(subtree, nodes.slice(index)));
}

/** Returns the index after the subtree of the sibling that precedes `row`, or else after `parent`. */
function findInsertionIndex(
  tree: Tree<TreeRow>,
  row: TreeRow,
  parent: TreeNode<TreeRow> | undefined,
): number {
  const siblings = listChildren(tree, row.parentId);
  const siblingIndex = findPartitionIndex(siblings, (sibling) => compareSiblings(sibling, row) < 0);
  const previousSibling = findNode(tree, siblings[siblingIndex - 1]?.id);
  if (previousSibling) {
    return getNodeIndex(tree, previousSibling) + previousSibling.descendantCount + 1;
  }
  return parent ? getNodeIndex(tree, parent) + 1 : 0;
}

/** Returns a copy of `tree.nodes` in which `node` and its ancestors have `count` more descendants. */
function addDescendantCount<Value extends TreeRow>(
  tree: Tree<Value>,
  node: TreeNode<Value> | undefined,
  count: number,
): TreeNode<Value>[] {
  const nodes = tree.nodes.slice();
  for (let ancestor = node; ancestor; ancestor = findParentNode(tree, ancestor)) {
    const descendantCount = ancestor.descendantCount + count;
    nodes[getNodeIndex(tree, ancestor)] = { ...ancestor, descendantCount };
  }
  return nodes;
}
