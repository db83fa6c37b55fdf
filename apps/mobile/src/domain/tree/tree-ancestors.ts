// Queries about the ancestors of many rows. Each visits a shared ancestor once, so a deep tree does
// not make it quadratic.
import {
  findNode,
  findParentNode,
  getNodeIndex,
  type Tree,
  type TreeNode,
  type TreeRow,
} from "./tree";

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

/** Returns the rows that are an ancestor of one of `nodes`. */
export function collectAncestors<Value extends TreeRow>(
  tree: Tree<Value>,
  nodes: readonly TreeNode<Value>[],
): Set<Value> {
  const ancestors = new Set<Value>();
  nodes.forEach((node) => {
    let ancestor = findParentNode(tree, node);
    while (ancestor && !ancestors.has(ancestor.row)) {
      ancestors.add(ancestor.row);
      ancestor = findParentNode(tree, ancestor);
    }
  });
  return ancestors;
}

/** Returns a function that finds the nearest row, from `rowId` upward, that passes `isMatch`. */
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
