import { forEachRight } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { getEntryTaskTitle } from "@/domain/diary/entries";
import type { LoggedPeriod } from "@/domain/diary/period";
import {
  type Contact,
  type Context,
  findActiveRow,
  type RowMap,
  type Task,
} from "@/domain/tables/rows";
import { getTaskTree, type TaskNode } from "@/domain/tasks/task-tree";
import { findNode, findParentNode, type Tree } from "@/domain/tree/tree";

import { createInheritedIdLookup } from "./logged-time";

/** The minutes of one group. `group` is null for the time that belongs to none. */
type GroupTotal<Group> = { group: Group | null; minutes: number };

type TaskTotal = {
  /** Null for entries without a task and for a task that is deleted or inaccessible. */
  task: Task | null;
  /** The last known title of a deleted or inaccessible task; null for entries without a task. */
  title: string | null;
  /** Includes the minutes of the subtasks. */
  minutes: number;
  depth: number;
  subtotals: TaskTotal[];
};

function addMinutes<Key>(minutesByKey: Map<Key, number>, key: Key, minutes: number): void {
  minutesByKey.set(key, (minutesByKey.get(key) ?? 0) + minutes);
}

function sortByMinutes<Total extends { minutes: number }>(totals: Total[]): Total[] {
  return totals.sort((first, second) => second.minutes - first.minutes);
}

function listGroupTotals<Group>(minutesByGroup: Map<Group | null, number>): GroupTotal<Group>[] {
  return sortByMinutes(Array.from(minutesByGroup, ([group, minutes]) => ({ group, minutes })));
}

/** Adds each task's minutes to its ancestors and returns the totals of the top-level tasks. */
function rollUpMinutes(tree: Tree<Task>, minutesByNode: Map<TaskNode, number>): TaskTotal[] {
  const totalsByNode = new Map<TaskNode, TaskTotal>();
  // A Map's `forEach` also visits the keys added during it, so this reaches every ancestor once.
  minutesByNode.forEach((minutes, node) => {
    const { row: task, depth } = node;
    const parent = findParentNode(tree, node);
    totalsByNode.set(node, { task, title: task.title, minutes, depth, subtotals: [] });
    if (parent) {
      addMinutes(minutesByNode, parent, 0);
    }
  });

  const rootTotals: TaskTotal[] = [];
  const deepestFirst = Array.from(totalsByNode).sort(
    (first, second) => second[0].depth - first[0].depth,
  );
  for (const [node, total] of deepestFirst) {
    const parent = findParentNode(tree, node);
    sortByMinutes(total.subtotals);
    const parentTotal = parent && totalsByNode.get(parent);
    if (parentTotal) {
      parentTotal.minutes += total.minutes;
    }
    (parentTotal?.subtotals ?? rootTotals).push(total);
  }
  return rootTotals;
}

/** Returns the time per top-level task, longest first. */
export const getTaskTotals = weakMapMemoize(
  (period: LoggedPeriod, tasks: RowMap<Task>): readonly TaskTotal[] => {
    const tree = getTaskTree(tasks);
    const minutesByNode = new Map<TaskNode, number>();
    const minutesByFormerTitle = new Map<string | null, number>();
    for (const { entry, minutes } of period.intervals) {
      const node = findNode(tree, entry.taskId);
      if (node) {
        addMinutes(minutesByNode, node, minutes);
      } else {
        addMinutes(minutesByFormerTitle, getEntryTaskTitle(entry, tasks), minutes);
      }
    }

    const otherTotals = Array.from(minutesByFormerTitle, ([title, minutes]) => ({
      task: null,
      title,
      minutes,
      depth: 0,
      subtotals: [],
    }));
    return sortByMinutes([...rollUpMinutes(tree, minutesByNode), ...otherTotals]);
  },
);

/** Returns `totals` in depth-first order, with the subtotals of `expandedTaskIds` only. */
export function flattenTaskTotals(
  totals: readonly TaskTotal[],
  expandedTaskIds: readonly string[],
): TaskTotal[] {
  const expandedIds = new Set(expandedTaskIds);
  const visibleTotals: TaskTotal[] = [];
  const stack = totals.slice().reverse();
  for (let total = stack.pop(); total; total = stack.pop()) {
    visibleTotals.push(total);
    if (total.task && expandedIds.has(total.task.id)) {
      forEachRight(total.subtotals, (subtotal) => stack.push(subtotal));
    }
  }
  return visibleTotals;
}

function sumByRow<Group extends Context | Contact>(
  period: LoggedPeriod,
  tasks: RowMap<Task>,
  field: "contextId" | "contactId",
  rows: RowMap<Group>,
): GroupTotal<Group>[] {
  const getInheritedId = createInheritedIdLookup(tasks, field);
  const minutesByRow = new Map<Group | null, number>();
  for (const { entry, minutes } of period.intervals) {
    const row = findActiveRow(rows, getInheritedId(entry.taskId));
    addMinutes(minutesByRow, row ?? null, minutes);
  }
  return listGroupTotals(minutesByRow);
}

export const getContextTotals = weakMapMemoize(
  (period: LoggedPeriod, tasks: RowMap<Task>, contexts: RowMap<Context>) =>
    sumByRow(period, tasks, "contextId", contexts),
);

export const getContactTotals = weakMapMemoize(
  (period: LoggedPeriod, tasks: RowMap<Task>, contacts: RowMap<Contact>) =>
    sumByRow(period, tasks, "contactId", contacts),
);

export const getRatingTotals = weakMapMemoize((period: LoggedPeriod): GroupTotal<number>[] => {
  const minutesByRating = new Map<number | null, number>();
  for (const { entry, minutes } of period.intervals) {
    addMinutes(minutesByRating, entry.rating, minutes);
  }
  return listGroupTotals(minutesByRating);
});
