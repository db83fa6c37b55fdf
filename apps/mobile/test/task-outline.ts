import { EMPTY_FILTER } from "@/domain/filters/filters";
import type { RowMap, Task } from "@/domain/tables/rows";
import { DEFAULT_LIST_OPTIONS, type TaskListQuery } from "@/domain/task-list/list-rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { SORT_ORDER_GAP } from "@/domain/tree/sort-order";

import { buildTask, TODAY, USER_ID } from "./builders";

const INDENT = "  ";

/** Builds one task per line, nested by indentation. A task's id is its title. */
export function buildOutline(
  lines: string[],
  fieldsById: Record<string, Partial<Task>> = {},
): Task[] {
  const idsByDepth: string[] = [];
  return lines.map((line, index) => {
    const id = line.trimStart();
    const depth = (line.length - id.length) / INDENT.length;
    idsByDepth[depth] = id;
    const parentId = idsByDepth[depth - 1] ?? null;
    return buildTask({
      id,
      title: id,
      parentId,
      sortOrder: index * SORT_ORDER_GAP,
      ...fieldsById[id],
    });
  });
}

/** Builds tasks "Level 0", "Level 1" and so on, each the only child of the one before. */
export function buildChain(length: number): Task[] {
  return buildOutline(Array.from({ length }, (_, depth) => indentTitle(`Level ${depth}`, depth)));
}

/** Returns the titles of the active tasks in the form that `buildOutline` takes. */
export function formatOutline(tasks: RowMap<Task>): string[] {
  return getTaskTree(tasks).nodes.map(({ row, depth }) => indentTitle(row.title, depth));
}

export function indentTitle(title: string, depth: number): string {
  return INDENT.repeat(depth) + title;
}

export function buildListQuery(overrides: Partial<TaskListQuery> = {}): TaskListQuery {
  return {
    ...DEFAULT_LIST_OPTIONS,
    userId: USER_ID,
    today: TODAY,
    filter: EMPTY_FILTER,
    collapsedIds: [],
    recentlyCompletedIds: new Set(),
    ...overrides,
  };
}
