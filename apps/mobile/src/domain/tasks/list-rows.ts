import type { CalendarDate } from "@/lib/time";

import { getFilterMatcher, type ItemFilter, matchesStatus, type StatusFilter } from "../filters";
import type { RowMap, Tables, Task } from "../rows";
import type { Tree, TreeNode } from "../tree";
import { type GtdList, listGtdTasks } from "./gtd-lists";
import { isTaskOwner } from "./permissions";
import { getTaskTree, listActiveTasks } from "./task-tree";

export const TASK_VIEWS = ["tree", "flat"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

export const TASK_SORTS = ["order", "dueDate", "priority"] as const;
export type TaskSort = (typeof TASK_SORTS)[number];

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
  if (query.view === "tree") return buildTreeRows(getTaskTree(tables.tasks), matches, query);

  // The sort is stable, so ties stay in manual order.
  if (query.sort !== "order") matches.sort(COMPARATORS[query.sort]);
  return matches.map((task) => ({
    taskId: task.id,
    depth: 0,
    isMatch: true,
    isOwn: isTaskOwner(task, query.userId),
    childState: "none",
  }));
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
  if (taskIds.size === 0) return tasks;
  const markedTasks = new Map(tasks);
  for (const taskId of taskIds) {
    const task = tasks.get(taskId);
    if (task) markedTasks.set(taskId, { ...task, status: "open" });
  }
  return markedTasks;
}

/** Orders undated tasks last. */
function compareDueDates(first: Task, second: Task): number {
  if (first.dueDate === second.dueDate) return 0;
  if (first.dueDate === null) return 1;
  return second.dueDate === null || first.dueDate < second.dueDate ? -1 : 1;
}

const COMPARATORS: Record<Exclude<TaskSort, "order">, (first: Task, second: Task) => number> = {
  dueDate: (first, second) => compareDueDates(first, second) || first.priority - second.priority,
  priority: (first, second) => first.priority - second.priority || compareDueDates(first, second),
};

function buildTreeRows(tree: Tree<Task>, matches: Task[], query: TaskListQuery): TaskListRow[] {
  const matchedNodes = new Set(matches.map((task) => tree.nodesById.get(task.id)));
  const ancestorNodes = new Set<TreeNode<Task>>();
  matchedNodes.forEach((matchedNode) => {
    for (let node = matchedNode?.parent; node && !ancestorNodes.has(node); node = node.parent) {
      ancestorNodes.add(node);
    }
  });

  const collapsedIds = new Set(query.collapsedIds);
  const rows: TaskListRow[] = [];
  let index = 0;
  for (let node = tree.nodes[index]; node; node = tree.nodes[index]) {
    const { row: task, depth } = node;
    const isMatch = matchedNodes.has(node);
    let childState: TaskListRow["childState"] = "none";
    if (ancestorNodes.has(node)) childState = collapsedIds.has(task.id) ? "collapsed" : "expanded";
    if (isMatch || childState !== "none") {
      const isOwn = isTaskOwner(task, query.userId);
      rows.push({ taskId: task.id, depth, isMatch, isOwn, childState });
    }
    index += childState === "expanded" ? 1 : node.descendantCount + 1;
  }
  return rows;
}
