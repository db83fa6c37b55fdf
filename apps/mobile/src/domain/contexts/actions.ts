import { partition } from "es-toolkit";

import {
  type ActionContext,
  createRow,
  deleteRow,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import type { Context, RowMap } from "@/domain/tables/rows";
import {
  type RowPosition,
  assignSortOrders,
  planMove,
  type TreePosition,
} from "@/domain/tree/sort-order";
import { findTreeRow, listChildren } from "@/domain/tree/tree";

import { getContextTree } from "./context-tree";

export type ContextColor = Context["color"];

export const CONTEXT_COLORS = ["green", "blue", "amber", "violet", "rose", "teal"] as const;

type ContextDraft = { name: string; parentId?: string | null; color?: ContextColor };

/** New top-level contexts cycle through the theme's colors. */
export function getNextRootColor(contexts: RowMap<Context>): ContextColor {
  const rootCount = listChildren(getContextTree(contexts), null).length;
  return CONTEXT_COLORS[rootCount % CONTEXT_COLORS.length] ?? CONTEXT_COLORS[0];
}

/**
 * Creates a context as the last child of its parent; the first change is the new row. `color`
 * defaults to the parent's.
 */
export function createContext(context: ActionContext, draft: ContextDraft): RowChange[] {
  const name = draft.name.trim();
  if (name === "") {
    return [];
  }

  const tree = getContextTree(context.tables.contexts);
  const parent = findTreeRow(tree, draft.parentId);
  const color = draft.color ?? parent?.color ?? getNextRootColor(context.tables.contexts);
  const contextId = context.createId();
  const [ownPositions, siblingPositions] = partition(
    assignSortOrders(tree, [contextId], { parentId: parent?.id ?? null }),
    ({ rowId }) => rowId === contextId,
  );
  return ownPositions
    .map(({ rowId, ...position }) => createRow("contexts", rowId, { name, color, ...position }))
    .concat(siblingPositions.map(updatePosition));
}

export function renameContext(contextId: string, name: string): RowChange[] {
  return name.trim() === "" ? [] : [updateRow("contexts", contextId, { name: name.trim() })];
}

export function setContextColor(contextId: string, color: ContextColor): RowChange[] {
  return [updateRow("contexts", contextId, { color })];
}

export function moveContext(
  context: ActionContext,
  contextId: string,
  position: TreePosition,
): RowChange[] {
  const tree = getContextTree(context.tables.contexts);
  return planMove(tree, [contextId], position).map(updatePosition);
}

/** The server moves the children up a level and clears the context on tasks and events. */
export function deleteContext(contextId: string): RowChange[] {
  return [deleteRow("contexts", contextId)];
}

function updatePosition({ rowId, ...position }: RowPosition): RowChange {
  return updateRow("contexts", rowId, position);
}
