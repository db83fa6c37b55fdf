import { difference } from "es-toolkit";

import { type ActionContext, deleteRow, type RowChange } from "@/domain/changes/changes";
import { listTaskComments } from "@/domain/comments/comments";
import type { Tables, TaskComment } from "@/domain/tables/rows";

import { unlinkFile } from "./links";

/** Returns the attachments of `comment` that no other comment of its task shows. */
export function listExclusiveFileIds({ comments }: Tables, comment: TaskComment): string[] {
  const otherFileIds = listTaskComments(comments, comment.taskId).flatMap(({ id, fileIds }) =>
    id === comment.id ? [] : fileIds,
  );
  return difference(comment.fileIds, otherFileIds);
}

/** Deletes `comment` and unlinks its attachments from the task. They stay in the user's files. */
export function deleteComment(context: ActionContext, comment: TaskComment): RowChange[] {
  const unlinkChanges = listExclusiveFileIds(context.tables, comment)
    .filter((fileId) => context.tables.files.get(fileId)?.ownerId === context.user.id)
    .flatMap((fileId) => unlinkFile(context, { fileId, taskId: comment.taskId }));
  return [deleteRow("comments", comment.id), ...unlinkChanges];
}
