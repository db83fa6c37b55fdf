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
import { isTaskOwner } from "./permissions";
import { getTaskTree, listActiveTasks } from "./task-tree";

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

/** Returns the rows of the Tasks screen. */
export function listTaskRows(tables: ListTables, query: TaskListQuery): TaskListRow[] {
  const { matchesTask } = getFilterMatcher(query.filter, tables.contexts);
  const matches = listCandidates(tables, query).filter(matchesTask);
  if (query.view === "tree") {
    return buildTreeRows(getTaskTree(tables.tasks), matches, query);
  }

  return sortTasks(matches, query.sort).map((task) => ({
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

function listCandidates(
  { tasks, contexts, contacts }: ListTables,
  { userId, today, status, gtdList, recentlyCompletedIds }: TaskListQuery,
): readonly Task[] {
  if (gtdList !== null) {
    const listedTasks = markAsOpen(tasks, recentlyCompletedIds);
    return listGtdTasks(listedTasks, contexts, contacts, userId, today, gtdList);
  }
  return listActiveTasks(tasks, userId).filter(
    (task) =>
      matchesStatus(task, status) || (status === "open" && recentlyCompletedIds.has(task.id)),
  );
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

const SORT_KEYS: Record<Exclude<TaskSort, "order">, (task: Task) => string> = {
  dueDate: (task) => `${task.dueDate ?? NO_DUE_DATE} ${task.priority}`,
  priority: (task) => `${task.priority} ${task.dueDate ?? NO_DUE_DATE}`,
};

/** Many tasks share a key, so only the distinct keys are compared. Ties stay in manual order. */
function sortTasks(tasks: Task[], sort: TaskSort): Task[] {
  if (sort === "order") {
    return tasks;
  }
  const tasksByKey = groupBy(tasks, SORT_KEYS[sort]);
  return Object.keys(tasksByKey)
    .sort()
    .flatMap((key) => tasksByKey[key] ?? []);
}

/** `matches` must be in the order of `tree`, so that one pass pairs them with their nodes. */
function buildTreeRows(tree: Tree<Task>, matches: Task[], query: TaskListQuery): TaskListRow[] {
  const isMatchByIndex = new Array<boolean>(tree.nodes.length).fill(false);
  const isAncestorByIndex = isMatchByIndex.slice();
  let matchIndex = 0;
  tree.nodes.forEach(({ row, parent, index }) => {
    if (row.id !== matches[matchIndex]?.id) {
      return;
    }
    matchIndex += 1;
    isMatchByIndex[index] = true;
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
