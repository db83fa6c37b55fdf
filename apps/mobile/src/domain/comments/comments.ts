import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { type ActionContext, createRow, type RowChange } from "@/domain/changes/changes";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import type { RowMap, TaskComment } from "@/domain/tables/rows";

const indexCommentsByTask = createRowIndex<TaskComment>((comment) => comment.taskId);

export function countTaskComments(comments: RowMap<TaskComment>, taskId: string): number {
  return listIndexedRows(indexCommentsByTask(comments), taskId).length;
}

/** Returns the thread of `taskId`, oldest first. */
export const listTaskComments = weakMapMemoize(
  (comments: RowMap<TaskComment>, taskId: string): TaskComment[] =>
    sortBy(listIndexedRows(indexCommentsByTask(comments), taskId), ["createdAt"]),
);

export function addComment(context: ActionContext, taskId: string, text: string): RowChange[] {
  const body = text.trim();
  return body === "" ? [] : [createRow("comments", context.createId(), { taskId, body })];
}
