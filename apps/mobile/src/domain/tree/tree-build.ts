import { compact } from "es-toolkit";

import type { RowMap } from "@/domain/tables/row-map";

import { compareSiblings, createTree, type Tree, type TreeNode, type TreeRow } from "./tree";

/** Whether the descendants of a deleted row are omitted or move to the nearest active ancestor. */
type OrphanPolicy = "omit" | "promote";

type NodesByRowIndex<Value> = readonly (TreeNode<Value> | undefined)[];

/** Builds the tree of the active rows. A row with a missing parent or in a cycle is a root. */
export function buildTree<Value extends TreeRow>(
  table: RowMap<Value>,
  orphanPolicy: OrphanPolicy,
): Tree<Value> {
  const nodesByRowIndex = createNodes(table);
  breakCycles(nodesByRowIndex);
  if (orphanPolicy === "promote") {
    promoteOrphans(nodesByRowIndex);
  }
  const nodes = orderDepthFirst(nodesByRowIndex);
  countDescendants(nodes, nodesByRowIndex);
  return createTree(table, nodes);
}

function createNodes<Value extends TreeRow>(table: RowMap<Value>): NodesByRowIndex<Value> {
  const rowsByIndex = table.listRowsByIndex();
  return rowsByIndex.map((row, rowIndex) => {
    if (!row) {
      return undefined;
    }
    const storedParentIndex = row.parentId === null ? undefined : table.getRowIndex(row.parentId);
    const parentRowIndex =
      storedParentIndex !== undefined && rowsByIndex[storedParentIndex]
        ? storedParentIndex
        : undefined;
    return { row, rowIndex, parentRowIndex, depth: 0, descendantCount: 0 };
  });
}

function findParentByRowIndex<Value>(
  nodesByRowIndex: NodesByRowIndex<Value>,
  { parentRowIndex }: TreeNode<Value>,
): TreeNode<Value> | undefined {
  return parentRowIndex === undefined ? undefined : nodesByRowIndex[parentRowIndex];
}

/**
 * Clears the parent of each node that is its own ancestor. Each upward traversal marks unvisited
 * nodes with its starting row index, so reaching that mark again means a cycle.
 */
function breakCycles<Value>(nodesByRowIndex: NodesByRowIndex<Value>): void {
  const marksByRowIndex = new Int32Array(nodesByRowIndex.length).fill(-1);
  nodesByRowIndex.forEach((startNode, startRowIndex) => {
    // Every cycle has a node whose parent does not have a lower row index.
    if (startNode?.parentRowIndex === undefined || startNode.parentRowIndex < startRowIndex) {
      return;
    }
    let node: TreeNode<Value> | undefined = startNode;
    while (node && marksByRowIndex[node.rowIndex] === -1) {
      marksByRowIndex[node.rowIndex] = startRowIndex;
      node = findParentByRowIndex(nodesByRowIndex, node);
    }
    while (node?.parentRowIndex !== undefined && marksByRowIndex[node.rowIndex] === startRowIndex) {
      const parent: TreeNode<Value> | undefined = nodesByRowIndex[node.parentRowIndex];
      node.parentRowIndex = undefined;
      node = parent;
    }
  });
}

/** Deleted ancestors get the new parent too, so that no chain of them is traversed twice. */
function promoteOrphans(nodesByRowIndex: NodesByRowIndex<TreeRow>): void {
  for (const node of compact(nodesByRowIndex)) {
    const orphans = [node];
    let parent = findParentByRowIndex(nodesByRowIndex, node);
    while (parent?.row.deletedAt) {
      orphans.push(parent);
      parent = findParentByRowIndex(nodesByRowIndex, parent);
    }
    for (const orphan of orphans) {
      orphan.parentRowIndex = parent?.rowIndex;
    }
  }
}

/** Returns the active nodes without a parent, and the others by their parent's row index. */
function groupByParent<Value extends TreeRow>(
  nodesByRowIndex: NodesByRowIndex<Value>,
): { roots: TreeNode<Value>[]; childrenByRowIndex: (TreeNode<Value>[] | null)[] } {
  const roots: TreeNode<Value>[] = [];
  const childrenByRowIndex = new Array<TreeNode<Value>[] | null>(nodesByRowIndex.length).fill(null);
  nodesByRowIndex.forEach((node) => {
    if (!node || node.row.deletedAt !== null) {
      return;
    }
    if (node.parentRowIndex === undefined) {
      roots.push(node);
      return;
    }
    const siblings = childrenByRowIndex[node.parentRowIndex];
    if (siblings) {
      siblings.push(node);
    } else {
      childrenByRowIndex[node.parentRowIndex] = [node];
    }
  });
  return { roots, childrenByRowIndex };
}

/** Sets the depth of the active nodes that are reachable from a root, and returns them in order. */
function orderDepthFirst<Value extends TreeRow>(
  nodesByRowIndex: NodesByRowIndex<Value>,
): TreeNode<Value>[] {
  const { roots, childrenByRowIndex } = groupByParent(nodesByRowIndex);
  const nodes: TreeNode<Value>[] = [];
  const stack = roots.sort(compareNodes).reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    const children = childrenByRowIndex[node.rowIndex];
    // Without a JIT, calling `sort` is slow even for one element.
    if (children && children.length > 1) {
      children.sort(compareNodes);
    }
    for (let child = children?.pop(); child; child = children?.pop()) {
      child.depth = node.depth + 1;
      stack.push(child);
    }
  }
  return nodes;
}

function compareNodes(first: TreeNode<TreeRow>, second: TreeNode<TreeRow>): number {
  return compareSiblings(first.row, second.row);
}

function countDescendants<Value>(
  nodes: TreeNode<Value>[],
  nodesByRowIndex: NodesByRowIndex<Value>,
): void {
  for (let index = nodes.length - 1; index >= 0; index -= 1) {
    const node = nodes[index];
    const parent = node && findParentByRowIndex(nodesByRowIndex, node);
    if (parent) {
      parent.descendantCount += node.descendantCount + 1;
    }
  }
}
