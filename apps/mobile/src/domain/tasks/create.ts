import { isUndefined, omitBy } from "es-toolkit";

import {
  type ActionContext,
  createRow,
  type Fields,
  type RowChange,
} from "@/domain/changes/changes";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import { findTeammate } from "@/domain/team/teammates";
import { assignSortOrders, SORT_ORDER_GAP } from "@/domain/tree/sort-order";

import { updatePositions } from "./move";
import { isTaskOwner } from "./permissions";
import { findActiveTask, getTaskTree } from "./task-tree";

type TaskFields = Fields<"tasks">;

export type NewTaskInput = Omit<TaskFields, "parentId" | "sortOrder" | "status"> & {
  title: string;
  /** Nests the draft under the nearest earlier draft with a smaller depth. The default is 0. */
  depth?: number;
};

type NewTask = { id: string; depth: number; fields: TaskFields & { title: string } };

/**
 * Creates a task for each draft with a title. Subtasks of `parentId` are appended; top-level tasks
 * are prepended, so that they are visible above the keyboard. A draft inherits its parent's
 * context, contact and assignee where its own are `undefined`.
 */
export function createTasks(
  context: ActionContext,
  drafts: readonly NewTaskInput[],
  parentId: string | null = null,
): RowChange[] {
  const tree = getTaskTree(context.tables.tasks);
  const parent = findOwnParent(context, parentId);
  const newTasks = nestDrafts(context, drafts, parent);

  const outermostIds = newTasks.filter(({ fields }) => !fields.parentId).map(({ id }) => id);
  const position = parent
    ? { parentId: parent.id }
    : { parentId: null, beforeId: tree.nodes[0]?.row.id };
  const rowPositions = assignSortOrders(tree, outermostIds, position);
  const positionsById = new Map(rowPositions.map(({ rowId, ...fields }) => [rowId, fields]));

  return newTasks
    .map(({ id, fields }) => createRow("tasks", id, { ...fields, ...positionsById.get(id) }))
    .concat(updatePositions(context, rowPositions));
}

function findOwnParent(context: ActionContext, parentId: string | null): Task | undefined {
  const parent = findActiveTask(context.tables.tasks, parentId);
  return parent && isTaskOwner(parent, context.user.id) ? parent : undefined;
}

/** Resolves the depths of `drafts`. Only the tasks nested under another draft get a position. */
function nestDrafts(
  context: ActionContext,
  drafts: readonly NewTaskInput[],
  existingParent: Task | undefined,
): NewTask[] {
  const newTasks: NewTask[] = [];
  const ancestors: NewTask[] = [];
  for (const { depth = 0, ...draft } of drafts.filter(({ title }) => title.trim() !== "")) {
    ancestors.splice(ancestors.findLastIndex((ancestor) => ancestor.depth < depth) + 1);
    const newParent = ancestors.at(-1);
    const fields: NewTask["fields"] = {
      ...getInheritedFields(context, newParent?.fields ?? existingParent ?? {}, draft),
      ...omitBy(draft, isUndefined),
      title: draft.title.trim(),
    };
    if (fields.assigneeId) {
      fields.status = "assigned";
    }
    if (newParent) {
      fields.parentId = newParent.id;
      fields.sortOrder = newTasks.length * SORT_ORDER_GAP;
    }
    const newTask = { id: context.createId(), depth, fields };
    newTasks.push(newTask);
    ancestors.push(newTask);
  }
  return newTasks;
}

function getInheritedFields(
  { tables, user }: ActionContext,
  parent: TaskFields,
  draft: TaskFields,
): TaskFields {
  const fields: TaskFields = {};
  if (findActiveRow(tables.contexts, parent.contextId)) {
    fields.contextId = parent.contextId;
  }
  if (draft.contactId === undefined && findActiveRow(tables.contacts, parent.contactId)) {
    fields.contactId = parent.contactId;
    fields.contactRole = parent.contactRole;
  }
  // The server rejects an assignee on a repeating task, and one who is no longer a teammate.
  const assignee = findTeammate(tables.teamMembers, user.id, parent.assigneeId);
  if (assignee && parent.status !== "declined" && !draft.recurrenceRule) {
    fields.assigneeId = assignee.userId;
  }
  return fields;
}
