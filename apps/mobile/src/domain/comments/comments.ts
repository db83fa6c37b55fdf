import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { type ActionContext, createRow, type RowChange, updateRow } from "@/domain/changes/changes";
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

const listDeletedComments = weakMapMemoize((comments: RowMap<TaskComment>): TaskComment[] =>
  comments.values().filter((comment) => comment.deletedAt !== null),
);

/** Like `listTaskComments`, with the deleted comments that are not purged yet. */
export const listThread = weakMapMemoize(
  (comments: RowMap<TaskComment>, taskId: string): TaskComment[] => {
    const deletedComments = listDeletedComments(comments).filter((row) => row.taskId === taskId);
    return sortBy([...listTaskComments(comments, taskId), ...deletedComments], ["createdAt"]);
  },
);

/** Returns the ids of the files that the comments of `taskId` show. */
export function listAttachmentIds(comments: RowMap<TaskComment>, taskId: string): string[] {
  return listTaskComments(comments, taskId).flatMap((comment) => comment.fileIds);
}

export function addComment(
  context: ActionContext,
  taskId: string,
  text: string,
  fileIds: string[] = [],
): RowChange[] {
  const body = text.trim();
  if (body === "" && fileIds.length === 0) {
    return [];
  }
  const fields = { taskId, body, ...(fileIds.length > 0 && { fileIds }) };
  return [createRow("comments", context.createId(), fields)];
}

export function editComment(comment: TaskComment, text: string): RowChange[] {
  const body = text.trim();
  return body === comment.body ? [] : [updateRow("comments", comment.id, { body })];
}
