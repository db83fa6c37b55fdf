import { unassignTask } from "@/domain/assignment/actions";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { scheduleTaskOnDate, unscheduleTask } from "@/domain/schedule/actions";
import { getTaskBlockRange } from "@/domain/schedule/items";
import { getOpenSections } from "@/domain/schedule/working-day";
import type { Tables, Task, User } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { listGtdTasks } from "@/domain/tasks/gtd-lists";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { type CalendarDate, getDateInZone, getNextWeekStart } from "@/lib/time";

export const REVIEW_LISTS = ["inbox", "overdue", "waiting", "someday"] as const;
export type ReviewList = (typeof REVIEW_LISTS)[number];

export type ReviewDecision =
  "today" | "nextWeek" | "someday" | "noDate" | "activate" | "takeBack" | "keep";

export const DECISIONS_BY_LIST: Record<ReviewList, ReviewDecision[]> = {
  inbox: ["today", "nextWeek", "someday"],
  overdue: ["today", "nextWeek", "someday", "noDate"],
  waiting: ["keep", "takeBack"],
  someday: ["keep", "activate", "nextWeek"],
};

type ReviewTables = Pick<Tables, "tasks" | "events" | "contexts" | "contacts">;

export function listReviewTasks(
  tables: ReviewTables,
  user: User,
  today: CalendarDate,
  list: ReviewList,
): readonly Task[] {
  return list === "overdue"
    ? getOpenSections(tables, user, today).overdue
    : listGtdTasks(tables.tasks, tables.contexts, tables.contacts, user.id, today, list);
}

/** Returns the decisions available to `userId` for `task`, other than completing or deleting it. */
export function listDecisions(list: ReviewList, task: Task, userId: string): ReviewDecision[] {
  if (!isTaskOwner(task, userId)) {
    return ["keep"];
  }
  // The task's date is the rule's DTSTART, so a repeating task must have one.
  return DECISIONS_BY_LIST[list].filter(
    (decision) => decision !== "noDate" || !task.recurrenceRule,
  );
}

/** Applies `decision` to each of `taskIds` for which `listDecisions` offers it. */
export function applyDecision(
  context: ActionContext,
  list: ReviewList,
  taskIds: readonly string[],
  decision: ReviewDecision,
): RowChange[] {
  return taskIds
    .flatMap((taskId) => findActiveTask(context.tables.tasks, taskId) ?? [])
    .filter((task) => listDecisions(list, task, context.user.id).includes(decision))
    .flatMap((task) => getDecisionChanges(context, task, decision));
}

function getDecisionChanges(
  context: ActionContext,
  task: Task,
  decision: ReviewDecision,
): RowChange[] {
  const { timeZone, firstDayOfWeek } = context.user;
  const today = getDateInZone(context.nowMs, timeZone);
  switch (decision) {
    case "today":
      return moveToDate(context, task, today);
    case "nextWeek":
      return moveToDate(context, task, getNextWeekStart(today, firstDayOfWeek));
    case "someday":
      return [
        ...(task.recurrenceRule ? [] : clearDates(context, task)),
        ...editTask(context, task.id, { isSomeday: true }),
      ];
    case "noDate":
      return clearDates(context, task);
    case "activate":
      return editTask(context, task.id, { isSomeday: false });
    case "takeBack":
      return [
        ...unassignTask(context, task.id, { includeSubtasks: false }),
        ...(task.contactRole === "by_them"
          ? editTask(context, task.id, { contactId: task.contactId, contactRole: "for_them" })
          : []),
      ];
    case "keep":
      return [];
  }
}

function hasMissedBlock({ tables, user, nowMs }: ActionContext, task: Task): boolean {
  const block = getTaskBlockRange(task, tables.events, user.id);
  return block !== null && block.endMs <= nowMs;
}

/** A past block moves to `date` at the same time of day. A `dueDate` after `date` is unchanged. */
function moveToDate(context: ActionContext, task: Task, date: CalendarDate): RowChange[] {
  const blockChanges = hasMissedBlock(context, task)
    ? scheduleTaskOnDate(context, task.id, date)
    : [];
  const needsDueDate = task.dueDate === null ? blockChanges.length === 0 : task.dueDate < date;
  const dueDate = needsDueDate ? date : task.dueDate;
  return [...blockChanges, ...editTask(context, task.id, { dueDate, isSomeday: false })];
}

function clearDates(context: ActionContext, task: Task): RowChange[] {
  return [
    ...(hasMissedBlock(context, task) ? unscheduleTask(context, task.id) : []),
    ...editTask(context, task.id, { dueDate: null }),
  ];
}
