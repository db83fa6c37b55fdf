import { forEachRight, partition } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { getContextTree } from "@/domain/contexts/context-tree";
import type { Context, RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import {
  findNode,
  findParentNode,
  type Tree,
  type TreeNode,
  type TreeRow,
} from "@/domain/tree/tree";

import {
  getIntervalTitle,
  type LoggedInterval,
  type LoggedPeriod,
  type LoggedTime,
} from "./logged-time";

/** The time of one group, with that of its `subtotals`. `group` is null for time without one. */
export type Total<Group> = LoggedTime & {
  group: Group | null;
  depth: number;
  subtotals: Total<Group>[];
};

function createTotal<Group>(group: Group | null, depth = 0): Total<Group> {
  return { group, depth, minutes: 0, estimatedMinutes: 0, subtotals: [] };
}

function sortByMinutes<Group>(totals: Total<Group>[]): Total<Group>[] {
  return totals.sort((first, second) => second.minutes - first.minutes);
}

function sumByGroup<Group>(
  intervals: readonly LoggedInterval[],
  getGroup: (interval: LoggedInterval) => Group | null,
): Total<Group>[] {
  const totalsByGroup = new Map<Group | null, Total<Group>>();
  for (const interval of intervals) {
    const group = getGroup(interval);
    const total = totalsByGroup.get(group) ?? createTotal(group);
    total.minutes += interval.minutes;
    total.estimatedMinutes += interval.isEstimated ? interval.minutes : 0;
    totalsByGroup.set(group, total);
  }
  return sortByMinutes(Array.from(totalsByGroup.values()));
}

/** Sums `intervals` by their `field`, adds each row's time to its ancestors and returns the roots. */
function sumByTree<Value extends TreeRow>(
  intervals: readonly LoggedInterval[],
  tree: Tree<Value>,
  field: "taskId" | "contextId",
): Total<Value>[] {
  const totalsByNode = new Map<TreeNode<Value>, Total<Value>>();
  for (const { group, ...time } of sumByGroup(intervals, (interval) => interval[field])) {
    const node = findNode(tree, group);
    if (node) {
      totalsByNode.set(node, { ...time, group: node.row, depth: node.depth, subtotals: [] });
    }
  }
  // A Map's `forEach` also visits the keys added during it, so this reaches every ancestor once.
  totalsByNode.forEach((_, node) => {
    const parent = findParentNode(tree, node);
    if (parent && !totalsByNode.has(parent)) {
      totalsByNode.set(parent, createTotal(parent.row, parent.depth));
    }
  });

  const rootTotals: Total<Value>[] = [];
  const deepestFirst = Array.from(totalsByNode).sort(
    (first, second) => second[0].depth - first[0].depth,
  );
  for (const [node, total] of deepestFirst) {
    const parent = findParentNode(tree, node);
    const parentTotal = parent && totalsByNode.get(parent);
    sortByMinutes(total.subtotals);
    if (parentTotal) {
      parentTotal.minutes += total.minutes;
      parentTotal.estimatedMinutes += total.estimatedMinutes;
    }
    (parentTotal?.subtotals ?? rootTotals).push(total);
  }
  return rootTotals;
}

/**
 * Returns the time per top-level task, longest first. A `group` that is a string is the title of a
 * deleted or inaccessible task, or with `isSplitByNote` the note of entries without a task.
 */
export const getTaskTotals = weakMapMemoize(
  (period: LoggedPeriod, tasks: RowMap<Task>, isSplitByNote = false): Total<Task | string>[] => {
    const tree = getTaskTree(tasks);
    const [linked, unlinked] = partition(period.intervals, ({ taskId }) => findNode(tree, taskId));
    return sortByMinutes<Task | string>([
      ...sumByTree(linked, tree, "taskId"),
      ...sumByGroup(unlinked, isSplitByNote ? getIntervalTitle : ({ taskTitle }) => taskTitle),
    ]);
  },
);

/**
 * Returns the time per top-level context, longest first. A `group` that is a string is the id of the
 * teammate who assigned the work.
 */
export const getContextTotals = weakMapMemoize(
  (period: LoggedPeriod, contexts: RowMap<Context>): Total<Context | string>[] => {
    const [linked, unlinked] = partition(period.intervals, ({ contextId }) => contextId !== null);
    return sortByMinutes<Context | string>([
      ...sumByTree(linked, getContextTree(contexts), "contextId"),
      ...sumByGroup(unlinked, (interval) => interval.assignerId),
    ]);
  },
);

/** Returns the time per contact id, longest first. */
export const getContactTotals = weakMapMemoize((period: LoggedPeriod): Total<string>[] =>
  sumByGroup(period.intervals, (interval) => interval.contactId),
);

/** Returns the time per teammate id, longest first. The user's own has no `group`. */
export const getPersonTotals = weakMapMemoize((period: LoggedPeriod): Total<string>[] =>
  sumByGroup(period.intervals, ({ teammate }) => teammate?.id ?? null),
);

export const getRatingTotals = weakMapMemoize((period: LoggedPeriod): Total<number>[] =>
  sumByGroup(period.intervals, (interval) => interval.rating),
);

/** Returns `totals` in depth-first order, with the subtotals of those that pass `isExpanded`. */
export function flattenTotals<Group>(
  totals: readonly Total<Group>[],
  isExpanded: (total: Total<Group>) => boolean,
): Total<Group>[] {
  const visibleTotals: Total<Group>[] = [];
  const stack = totals.slice().reverse();
  for (let total = stack.pop(); total; total = stack.pop()) {
    visibleTotals.push(total);
    if (isExpanded(total)) {
      forEachRight(total.subtotals, (subtotal) => stack.push(subtotal));
    }
  }
  return visibleTotals;
}
