import {
  getFilterMatcher,
  isFilterActive,
  type ItemFilter,
  type StatusFilter,
} from "@/domain/filters/filters";
import type { Tables, Task } from "@/domain/tables/rows";
import { type GtdList, listGtdTasks } from "@/domain/tasks/gtd-lists";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { sortByDueDate, sortByPriority } from "@/domain/tasks/sort";
import { getTaskTree, type TaskNode } from "@/domain/tasks/task-tree";
import { listVisibleNodes, listVisibleOpenNodes } from "@/domain/tasks/visible-tasks";
import { selectNodes, type Tree } from "@/domain/tree/tree";
import { includeAncestors } from "@/domain/tree/tree-ancestors";
import type { CalendarDate } from "@/lib/time";

export const TASK_VIEWS = ["tree", "flat"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

export const TASK_SORTS = ["order", "dueDate", "priority"] as const;
type TaskSort = (typeof TASK_SORTS)[number];

export type TaskListOptions = {
  view: TaskView;
  /** Applies to the flat view only. */
  sort: TaskSort;
  /** Ignored while `gtdList` is set, because those lists contain only open tasks. */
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
  const { matchesTask } = getFilterMatcher(
    query.filter,
    tables.tasks,
    tables.contexts,
    tables.contacts,
  );
  const nodes = listUnfilteredNodes(tables, query);
  const matches = isFilterActive(query.filter)
    ? nodes.filter(({ row }) => matchesTask(row))
    : nodes;
  if (query.view === "tree") {
    return buildTreeRows(getTaskTree(tables.tasks), matches, query);
  }

  const tasks = matches.map((node) => node.row);
  return sortTasks(tasks, query.sort).map((task) => ({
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

/** Returns the tasks of the query's GTD list or status, in manual order. */
function listUnfilteredNodes(
  { tasks, contexts, contacts }: ListTables,
  { userId, today, status, gtdList, recentlyCompletedIds }: TaskListQuery,
): readonly TaskNode[] {
  if (gtdList !== null) {
    const gtdTasks = listGtdTasks(
      tasks,
      contexts,
      contacts,
      userId,
      today,
      gtdList,
      recentlyCompletedIds,
    );
    return selectNodes(getTaskTree(tasks), gtdTasks);
  }
  switch (status) {
    case "open":
      return listVisibleOpenNodes(tasks, userId, recentlyCompletedIds);
    case "done":
      return listVisibleNodes(tasks, userId).filter(({ row }) => row.status === "done");
    case "all":
      return listVisibleNodes(tasks, userId);
  }
}

/** Sorts by the secondary key, then by the primary one. Ties stay in manual order. */
function sortTasks(tasks: Task[], sort: TaskSort): Task[] {
  switch (sort) {
    case "order":
      return tasks;
    case "dueDate":
      return sortByDueDate(sortByPriority(tasks));
    case "priority":
      return sortByPriority(sortByDueDate(tasks));
  }
}

/** Returns the rows of `matches` and of their ancestors, except those under a collapsed row. */
function buildTreeRows(
  tree: Tree<Task>,
  matches: readonly TaskNode[],
  query: TaskListQuery,
): TaskListRow[] {
  const collapsedIds = new Set(query.collapsedIds);
  const rows: TaskListRow[] = [];
  let matchCount = 0;
  let maxDepth = Infinity;
  includeAncestors(tree, matches).forEach((node, index, nodes) => {
    const { row: task, depth } = node;
    const isMatch = node === matches[matchCount];
    matchCount += isMatch ? 1 : 0;
    if (depth > maxDepth) {
      return;
    }
    let childState: TaskListRow["childState"] = "none";
    if ((nodes[index + 1]?.depth ?? 0) > depth) {
      childState = collapsedIds.has(task.id) ? "collapsed" : "expanded";
    }
    maxDepth = childState === "collapsed" ? depth : Infinity;
    const isOwn = isTaskOwner(task, query.userId);
    rows.push({ taskId: task.id, depth, isMatch, isOwn, childState });
  });
  return rows;
}
