import { weakMapMemoize } from "reselect";

import {
  type Contact,
  type Context,
  findActiveRow,
  type RowMap,
  type Task,
} from "@/domain/tables/rows";
import { findNode, listDescendants } from "@/domain/tree/tree";
import { createAncestorFinder } from "@/domain/tree/tree-ancestors";

import { getTaskTree } from "./task-tree";

/** A task without a value in one of these fields counts under its nearest ancestor's. */
export type InheritedField = "contextId" | "contactId";

/** The table that an inherited field refers to. */
type ReferencedRows = RowMap<Context | Contact>;

type SourceFinder = (task: Task | undefined) => Task | undefined;

/**
 * Returns a function that finds the task that supplies the `field` of a task: itself, or else its
 * nearest ancestor whose `field` is an active row of `rows`. The task may be in Trash.
 */
export const getSourceFinder = weakMapMemoize(
  (tasks: RowMap<Task>, field: InheritedField, rows: ReferencedRows): SourceFinder => {
    const tree = getTaskTree(tasks);
    const hasValue = (task: Task): boolean => findActiveRow(rows, task[field]) !== undefined;
    const findInTree = createAncestorFinder(tree, ({ row }) => hasValue(row));

    return (task) => {
      // Tasks in Trash are not in `tree`. The step limit ends a cycle of unsynced moves among them.
      let current = task;
      for (let stepCount = 0; current && stepCount <= tasks.size; stepCount += 1) {
        if (hasValue(current)) {
          return current;
        }
        if (findNode(tree, current.id)) {
          return findInTree(current.id);
        }
        current = current.parentId === null ? undefined : tasks.get(current.parentId);
      }
      return undefined;
    };
  },
);

/**
 * Returns the descendants of `task` that have the same `field`. One without a value is omitted if it
 * counts under a task in between.
 */
export function listFollowers(
  tasks: RowMap<Task>,
  field: InheritedField,
  rows: ReferencedRows,
  task: Task,
): Task[] {
  const findSource = getSourceFinder(tasks, field, rows);
  const inheritedValue = findSource(task)?.[field];
  return listDescendants(getTaskTree(tasks), task.id).filter(
    (descendant) =>
      descendant[field] === task[field] && findSource(descendant)?.[field] === inheritedValue,
  );
}
