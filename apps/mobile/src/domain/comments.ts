import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { type ActionContext, createRow, type RowChange } from "./changes";
import { listActiveRows, type RowMap, type TaskComment } from "./rows";

/** Returns the thread of `taskId`, oldest first. */
export const listTaskComments = weakMapMemoize(
  (comments: RowMap<TaskComment>, taskId: string): TaskComment[] =>
    sortBy(
      listActiveRows(comments).filter((comment) => comment.taskId === taskId),
      ["createdAt"],
    ),
);

export function addComment(context: ActionContext, taskId: string, text: string): RowChange[] {
  const body = text.trim();
  return body === "" ? [] : [createRow("comments", context.createId(), { taskId, body })];
}
