import { canAccept } from "@/domain/assignment/actions";
import { listTaskComments } from "@/domain/comments/comments";
import type { Message, Tables, Task, Team } from "@/domain/tables/rows";
import { listTargetMessages } from "@/domain/tables/target-messages";
import { findVisibleTask } from "@/domain/tasks/visible-tasks";
import { listTeams } from "@/domain/team/teams";
import type { CalendarDate } from "@/lib/time";

import { getMessageType } from "./messages";

/** The details of a message that derive from the current state of its target. */
type MessageDetails = {
  dueDate?: CalendarDate | null;
  /** The assignment that the recipient has not yet accepted or declined. */
  unansweredTask?: Task;
  /** The team whose invitation the recipient has not yet accepted or declined. */
  unansweredTeam?: Team;
};

/** Returns whether a later message of the same type is about the same task or team. */
function isSuperseded({ messages }: Tables, message: Message): boolean {
  return listTargetMessages(messages, message.refId ?? "").some(
    (other) =>
      other.createdAt > message.createdAt && getMessageType(other) === getMessageType(message),
  );
}

/** Returns the comment that `message` reports. One that release 1.0.0 sent has no `commentId`. */
export function findMessageCommentId({ comments }: Tables, message: Message): string | undefined {
  const { kind, refId, commentId, actorId, createdAt } = message;
  if (kind !== "comment" || refId === null) {
    return undefined;
  }
  return (
    commentId ??
    listTaskComments(comments, refId).findLast(
      (comment) => comment.authorId === actorId && comment.createdAt <= createdAt,
    )?.id
  );
}

export function getMessageDetails(tables: Tables, message: Message): MessageDetails {
  const { refId, recipientId } = message;
  const type = getMessageType(message);
  if (isSuperseded(tables, message)) {
    return {};
  }
  if (type === "team_invitation") {
    const teams = listTeams(tables.teams, tables.teamMembers, recipientId, "invited");
    return { unansweredTeam: teams.find((team) => team.id === refId) };
  }

  const task = findVisibleTask(tables.tasks, recipientId, refId);
  if (!task || task.status === "done") {
    return {};
  }
  if (type === "task_assigned") {
    const unansweredTask = canAccept(task, recipientId) ? task : undefined;
    return { dueDate: task.dueDate, unansweredTask };
  }
  return type === "task_due_changed" ? { dueDate: task.dueDate } : {};
}
