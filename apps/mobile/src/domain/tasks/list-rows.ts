import { groupBy } from "es-toolkit";

import {
  getFilterMatcher,
  type ItemFilter,
  matchesStatus,
  type StatusFilter,
} from "@/domain/filters";
import type { RowMap, Tables, Task } from "@/domain/rows";
import type { Tree } from "@/domain/tree";
import type { CalendarDate } from "@/lib/time";

import { type GtdList, listGtdTasks } from "./gtd-lists";
import { isDeclinedByUser, isTaskOwner } from "./permissions";
import { getTaskTree } from "./task-tree";

export const TASK_VIEWS = ["tree", "flat"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

export const TASK_SORTS = ["order", "dueDate", "priority"] as const;
type TaskSort = (typeof TASK_SORTS)[number];

export type TaskListOptions = {
  view: TaskView;
  /** Applies to the flat view only. */
  sort: TaskSort;
  /** Ignored while `gtdList` is set, because those lists hold open tasks only. */
  status: StatusFilter;
  gtdList: GtdList | null;
};

export const DEFAULT_LIST_OPTIONS: TaskListOptions = {
  view: "tree",
  sort: "order",
  status: "open",
  gtdList: null,
};

export type TaskListQuery = TaskListOptions & {
  userId: string;
  today: CalendarDate;
  filter: ItemFilter;
  collapsedIds: readonly string[];
  /** Done tasks that are listed as if they were still open. */
  recentlyCompletedIds: ReadonlySet<string>;
};

export type TaskListRow = {
  taskId: string;
  depth: number;
  /** False for a task that is shown only as the ancestor of a match. */
  isMatch: boolean;
  isOwn: boolean;
  childState: "none" | "expanded" | "collapsed";
};

type ListTables = Pick<Tables, "tasks" | "contexts" | "contacts">;
type TaskMatcher = (task: Task) => boolean;

/** Returns the rows of the Tasks screen. */
export function listTaskRows(tables: ListTables, query: TaskListQuery): TaskListRow[] {
  const tree = getTaskTree(tables.tasks);
  const matchesQuery = createQueryMatcher(tables, query);
  if (query.view === "tree") {
    return buildTreeRows(tree, matchesQuery, query);
  }

  return sortTasks(tree.rows.filter(matchesQuery), query.sort).map((task) => ({
    taskId: task.id,
    depth: 0,
    isMatch: true,
    isOwn: isTaskOwner(task, query.userId),
    childState: "none",
  }));
}

export function areRowsEqual(first: TaskListRow[], second: TaskListRow[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ taskId, depth, isMatch, childState }, index) => {
      const other = second[index];
      return (
        taskId === other?.taskId &&
        depth === other.depth &&
        isMatch === other.isMatch &&
        childState === other.childState
      );
    })
  );
}

function createQueryMatcher(
  { tasks, contexts, contacts }: ListTables,
  { userId, today, filter, status, gtdList, recentlyCompletedIds }: TaskListQuery,
): TaskMatcher {
  const { matchesTask } = getFilterMatcher(filter, contexts);
  if (gtdList !== null) {
    const listedTasks = markAsOpen(tasks, recentlyCompletedIds);
    const gtdTasks = listGtdTasks(listedTasks, contexts, contacts, userId, today, gtdList);
    const matchingIds = new Set(gtdTasks.filter(matchesTask).map((task) => task.id));
    return (task) => matchingIds.has(task.id);
  }
  const hasRetainedTasks = status === "open" && recentlyCompletedIds.size > 0;
  return (task) =>
    (matchesStatus(task, status) || (hasRetainedTasks && recentlyCompletedIds.has(task.id))) &&
    matchesTask(task) &&
    !isDeclinedByUser(task, userId);
}

function markAsOpen(tasks: RowMap<Task>, taskIds: ReadonlySet<string>): RowMap<Task> {
  if (taskIds.size === 0) {
    return tasks;
  }
  const markedTasks = new Map(tasks);
  for (const taskId of taskIds) {
    const task = tasks.get(taskId);
    if (task) {
      markedTasks.set(taskId, { ...task, status: "open" });
    }
  }
  return markedTasks;
}

/** Sorts after every date, so that undated tasks come last. */
const NO_DUE_DATE = "none";

const getDueDateKey = (task: Task): string => task.dueDate ?? NO_DUE_DATE;
const getPriorityKey = (task: Task): string => String(task.priority);

/** Sorts by the secondary key, then by the primary one. Ties stay in manual order. */
function sortTasks(tasks: Task[], sort: TaskSort): Task[] {
  switch (sort) {
    case "order":
      return tasks;
    case "dueDate":
      return sortByKey(sortByKey(tasks, getPriorityKey), getDueDateKey);
    case "priority":
      return sortByKey(sortByKey(tasks, getDueDateKey), getPriorityKey);
  }
}

/** A stable sort. Many tasks share a key, so only the distinct keys are compared. */
function sortByKey(tasks: Task[], getKey: (task: Task) => string): Task[] {
  const tasksByKey = groupBy(tasks, getKey);
  const groups = Object.keys(tasksByKey)
    .sort()
    .map((key) => tasksByKey[key] ?? []);
  // `concat` copies whole arrays, while `flat` visits each element.
  return new Array<Task>().concat(...groups);
}

function buildTreeRows(
  tree: Tree<Task>,
  matchesQuery: TaskMatcher,
  query: TaskListQuery,
): TaskListRow[] {
  const isMatchByIndex = tree.rows.map(matchesQuery);
  const isAncestorByIndex = new Array<boolean>(tree.nodes.length).fill(false);
  isMatchByIndex.forEach((isMatch, index) => {
    const parent = isMatch ? tree.nodes[index]?.parent : null;
    for (let node = parent; node && !isAncestorByIndex[node.index]; node = node.parent) {
      isAncestorByIndex[node.index] = true;
    }
  });

  const collapsedIds = new Set(query.collapsedIds);
  const rows: TaskListRow[] = [];
  let index = 0;
  for (let node = tree.nodes[index]; node; node = tree.nodes[index]) {
    const { row: task, depth } = node;
    const isMatch = isMatchByIndex[index] === true;
    let childState: TaskListRow["childState"] = "none";
    if (isAncestorByIndex[index]) {
      childState = collapsedIds.has(task.id) ? "collapsed" : "expanded";
    }
    if (isMatch || childState !== "none") {
      const isOwn = isTaskOwner(task, query.userId);
      rows.push({ taskId: task.id, depth, isMatch, isOwn, childState });
    }
    index += childState === "expanded" ? 1 : node.descendantCount + 1;
  }
  return rows;
}
