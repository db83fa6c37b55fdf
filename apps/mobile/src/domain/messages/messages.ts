import { orderBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { createRowSubset } from "@/domain/tables/row-index";
import type { Message, RowMap, Task, User } from "@/domain/tables/rows";
import { type CalendarDate, formatInstant, getDateInZone, getDayRange } from "@/lib/time";

/** A message's kind, or its topic where the kind is "other". */
type MessageType = Message["kind"] | NonNullable<Message["topic"]>;
type MessageDay = { date: CalendarDate; messages: Message[] };

type MessageTraits = {
  /** The screen that the message refers to; null if the recipient has lost access. */
  target: "task" | "team" | "plan" | null;
  /** The setting that turns its notification off. */
  setting: "notifyAssignments" | "notifyComments" | "notifyTeam" | null;
};

const TRAITS_BY_TYPE: Record<MessageType, MessageTraits> = {
  comment: { target: "task", setting: "notifyComments" },
  task_assigned: { target: "task", setting: "notifyAssignments" },
  task_accepted: { target: "task", setting: "notifyAssignments" },
  task_declined: { target: "task", setting: "notifyAssignments" },
  task_done: { target: "task", setting: "notifyAssignments" },
  task_due_changed: { target: "task", setting: "notifyAssignments" },
  task_reopened: { target: "task", setting: "notifyAssignments" },
  task_returned: { target: "task", setting: "notifyAssignments" },
  assignment_ended: { target: null, setting: "notifyAssignments" },
  task_unassigned: { target: null, setting: "notifyAssignments" },
  task_deleted: { target: null, setting: "notifyAssignments" },
  team_invitation: { target: "team", setting: "notifyTeam" },
  member_joined: { target: "team", setting: "notifyTeam" },
  member_left: { target: "team", setting: "notifyTeam" },
  invitation_declined: { target: "team", setting: "notifyTeam" },
  team_transferred: { target: "team", setting: "notifyTeam" },
  member_removed: { target: null, setting: "notifyTeam" },
  plan_expiring: { target: "plan", setting: null },
  plan_expired: { target: "plan", setting: null },
  other: { target: null, setting: null },
};

/** An unknown type, sent by a newer server, maps to "other". */
export function getMessageType({ kind, topic }: Message): MessageType {
  const type = topic ?? kind;
  return type in TRAITS_BY_TYPE ? type : "other";
}

export function getMessageTarget(message: Message): MessageTraits["target"] {
  return TRAITS_BY_TYPE[getMessageType(message)].target;
}

export function isNotificationEnabled(message: Message, user: User): boolean {
  const { setting } = TRAITS_BY_TYPE[getMessageType(message)];
  return setting === null || user[setting];
}

/** Whether `message` reports a done subtask whose parent has the same assignee, as in a checklist. */
export function isChecklistProgress({ kind, refId }: Message, tasks: RowMap<Task>): boolean {
  const task = kind === "task_done" ? tasks.get(refId ?? "") : undefined;
  const parent = tasks.get(task?.parentId ?? "");
  return Boolean(task?.assigneeId) && parent?.assigneeId === task?.assigneeId;
}

const getUnreadSubset = createRowSubset<Message>((message) => !message.read);

export function listUnreadMessages(messages: RowMap<Message>): readonly Message[] {
  return getUnreadSubset(messages).rows;
}

/** Returns the days in `timeZone` that have messages. Days and messages are newest first. */
export const groupMessagesByDay = weakMapMemoize(
  (messages: RowMap<Message>, timeZone: string): MessageDay[] => {
    const days: MessageDay[] = [];
    let dayStart: string | null = null;
    for (const message of orderBy(messages.values(), ["createdAt", "id"], ["desc"])) {
      if (dayStart === null || message.createdAt < dayStart) {
        const date = getDateInZone(Date.parse(message.createdAt), timeZone);
        dayStart = formatInstant(getDayRange(date, timeZone).startMs);
        days.push({ date, messages: [] });
      }
      days.at(-1)?.messages.push(message);
    }
    return days;
  },
);

export function markMessageRead({ tables }: ActionContext, messageId: string): RowChange[] {
  const message = tables.messages.get(messageId);
  return message && !message.read ? [buildReadChange(message)] : [];
}

export function markAllMessagesRead({ tables }: ActionContext): RowChange[] {
  return listUnreadMessages(tables.messages).map(buildReadChange);
}

function buildReadChange(message: Message): RowChange {
  return updateRow("messages", message.id, { read: true });
}
