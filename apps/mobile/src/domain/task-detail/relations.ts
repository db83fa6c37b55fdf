import { countTaskComments } from "@/domain/comments/comments";
import { listTaskFiles } from "@/domain/files/links";
import { getTaskBlockRange } from "@/domain/schedule/items";
import { type Context, findActiveRow, type Tables, type Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { getSubtaskCounts, getTaskTree, type SubtaskCounts } from "@/domain/tasks/task-tree";
import { findTeammate, getTeammateLabel, listTeammates } from "@/domain/team/teammates";
import { findParent } from "@/domain/tree/tree";

/** The values of related rows that a task's list item displays. Flat, for shallow comparison. */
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
  const parent = findParent(tree, task.id);
  const teammateId = isTaskOwner(task, userId) ? task.assigneeId : task.ownerId;
  const teammate = findTeammate(tables.teamMembers, userId, teammateId);
  return {
    ...getSubtaskCounts(tree, task.id),
    blockStartMs: getTaskBlockRange(task, tables.events, userId)?.startMs,
    parentTitle: parent?.title,
    context: findActiveRow(tables.contexts, task.contextId),
    hasParentContext: parent?.contextId === task.contextId,
    contactName: findActiveRow(tables.contacts, task.contactId)?.name,
    teammateName: teammate && getTeammateLabel(teammate, listTeammates(tables.teamMembers, userId)),
    fileCount: listTaskFiles(tables, task.id).length,
    commentCount: countTaskComments(tables.comments, task.id),
  };
}
