import { countBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import {
  type Context,
  type FileLink,
  findActiveRow,
  listActiveRows,
  type RowMap,
  type StoredFile,
  type Tables,
  type Task,
  type TaskComment,
} from "@/domain/rows";
import { getTaskBlockRange } from "@/domain/schedule/items";
import { listTeammates } from "@/domain/team/teammates";

import { getSubtaskCounts, getTaskTree, type SubtaskCounts } from "./task-tree";

/** What a task's row shows of other rows. It is flat, so that it can be compared shallowly. */
export type TaskRelations = SubtaskCounts & {
  /** An assignee's block is an event, not the task's own `scheduledStart`. */
  blockStartMs: number | undefined;
  parentTitle: string | undefined;
  context: Context | undefined;
  hasParentContext: boolean;
  contactName: string | undefined;
  /** The assignee of the user's own task, or the owner of a task assigned to the user. */
  teammateName: string | undefined;
  fileCount: number;
  commentCount: number;
};

export function getTaskRelations(tables: Tables, task: Task, userId: string): TaskRelations {
  const tree = getTaskTree(tables.tasks);
  const parent = tree.nodesById.get(task.id)?.parent?.row;
  const teammates = listTeammates(tables.teamMembers, userId);
  const teammateId = task.ownerId === userId ? task.assigneeId : task.ownerId;
  return {
    ...getSubtaskCounts(tree, task.id),
    blockStartMs: getTaskBlockRange(task, tables.events, userId)?.startMs,
    parentTitle: parent?.title,
    context: findActiveRow(tables.contexts, task.contextId),
    hasParentContext: parent?.contextId === task.contextId,
    contactName: findActiveRow(tables.contacts, task.contactId)?.name,
    teammateName: teammates.find((teammate) => teammate.userId === teammateId)?.name,
    fileCount: countFilesByTask(tables.fileLinks, tables.files)[task.id] ?? 0,
    commentCount: countCommentsByTask(tables.comments)[task.id] ?? 0,
  };
}

const countFilesByTask = weakMapMemoize((links: RowMap<FileLink>, files: RowMap<StoredFile>) =>
  countBy(
    listActiveRows(links).filter((link) => findActiveRow(files, link.fileId)),
    (link) => link.taskId,
  ),
);

const countCommentsByTask = weakMapMemoize((comments: RowMap<TaskComment>) =>
  countBy(listActiveRows(comments), (comment) => comment.taskId),
);
