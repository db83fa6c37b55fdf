import { compact } from "es-toolkit";

import type { RowMap } from "@/domain/tables/row-map";

import { compareSiblings, createTree, type Tree, type TreeNode, type TreeRow } from "./tree";

/** Whether the descendants of a deleted row are omitted or move to the nearest active ancestor. */
type OrphanPolicy = "omit" | "promote";

type NodesBySlot<Value> = readonly (TreeNode<Value> | undefined)[];

/** Builds the tree of the active rows. A row with a missing parent or in a cycle is a root. */
export function buildTree<Value extends TreeRow>(
  table: RowMap<Value>,
  orphanPolicy: OrphanPolicy,
): Tree<Value> {
  const nodesBySlot = createNodes(table);
  breakCycles(nodesBySlot);
  if (orphanPolicy === "promote") {
    promoteOrphans(nodesBySlot);
  }
  const nodes = orderDepthFirst(nodesBySlot);
  countDescendants(nodes, nodesBySlot);
  return createTree(table, nodes);
}

function createNodes<Value extends TreeRow>(table: RowMap<Value>): NodesBySlot<Value> {
  const rowsBySlot = table.listRowsBySlot();
  return rowsBySlot.map((row, slot) => {
    if (!row) {
      return undefined;
    }
    const storedSlot = row.parentId === null ? undefined : table.getSlot(row.parentId);
    const parentSlot = storedSlot !== undefined && rowsBySlot[storedSlot] ? storedSlot : undefined;
    return { row, slot, parentSlot, depth: 0, descendantCount: 0 };
  });
}

function findParentBySlot<Value>(
  nodesBySlot: NodesBySlot<Value>,
  { parentSlot }: TreeNode<Value>,
): TreeNode<Value> | undefined {
  return parentSlot === undefined ? undefined : nodesBySlot[parentSlot];
}

/**
 * Clears the parent of each node that is its own ancestor. Each upward traversal marks unvisited
 * nodes with its starting row index, so reaching that mark again means a cycle.
 */
function breakCycles<Value>(nodesBySlot: NodesBySlot<Value>): void {
  const marksBySlot = new Int32Array(nodesBySlot.length).fill(-1);
  nodesBySlot.forEach((startNode, startSlot) => {
    // Every cycle has a node whose parent does not have a lower row index.
    if (startNode?.parentSlot === undefined || startNode.parentSlot < startSlot) {
      return;
    }
    let node: TreeNode<Value> | undefined = startNode;
    while (node && marksBySlot[node.slot] === -1) {
      marksBySlot[node.slot] = startSlot;
      node = findParentBySlot(nodesBySlot, node);
    }
    while (node?.parentSlot !== undefined && marksBySlot[node.slot] === startSlot) {
      const parent: TreeNode<Value> | undefined = nodesBySlot[node.parentSlot];
      node.parentSlot = undefined;
      node = parent;
    }
  });
}

/** Deleted ancestors get the new parent too, so that no chain of them is traversed twice. */
function promoteOrphans(nodesBySlot: NodesBySlot<TreeRow>): void {
  for (const node of compact(nodesBySlot)) {
    const orphans = [node];
    let parent = findParentBySlot(nodesBySlot, node);
    while (parent?.row.deletedAt) {
      orphans.push(parent);
      parent = findParentBySlot(nodesBySlot, parent);
    }
    for (const orphan of orphans) {
      orphan.parentSlot = parent?.slot;
    }
  }
}

/** Returns the active nodes without a parent, and the others by their parent's row index. */
function groupByParent<Value extends TreeRow>(
  nodesBySlot: NodesBySlot<Value>,
): { roots: TreeNode<Value>[]; childrenBySlot: (TreeNode<Value>[] | null)[] } {
  const roots: TreeNode<Value>[] = [];
  const childrenBySlot = new Array<TreeNode<Value>[] | null>(nodesBySlot.length).fill(null);
  nodesBySlot.forEach((node) => {
    if (!node || node.row.deletedAt !== null) {
      return;
    }
    if (node.parentSlot === undefined) {
      roots.push(node);
      return;
    }
    const siblings = childrenBySlot[node.parentSlot];
    if (siblings) {
      siblings.push(node);
    } else {
      childrenBySlot[node.parentSlot] = [node];
    }
  });
  return { roots, childrenBySlot };
}

/** Sets the depth of the active nodes that are reachable from a root, and returns them in order. */
function orderDepthFirst<Value extends TreeRow>(
  nodesBySlot: NodesBySlot<Value>,
): TreeNode<Value>[] {
  const { roots, childrenBySlot } = groupByParent(nodesBySlot);
  const nodes: TreeNode<Value>[] = [];
  const stack = roots.sort(compareNodes).reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    const children = childrenBySlot[node.slot];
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

function countDescendants<Value>(nodes: TreeNode<Value>[], nodesBySlot: NodesBySlot<Value>): void {
  for (let index = nodes.length - 1; index >= 0; index -= 1) {
    const node = nodes[index];
    const parent = node && findParentBySlot(nodesBySlot, node);
    if (parent) {
      parent.descendantCount += node.descendantCount + 1;
    }
  }
}
