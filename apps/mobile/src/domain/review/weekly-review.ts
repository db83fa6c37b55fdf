import { weakMapMemoize } from "reselect";

import { unassignTask } from "@/domain/assignment/actions";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { moveTasksToDay } from "@/domain/planning/move-to-day";
import { getNextWeekDate } from "@/domain/planning/working-hours";
import { unscheduleTask } from "@/domain/schedule/actions";
import { getTaskBlockRange } from "@/domain/schedule/items";
import { getOpenSections } from "@/domain/schedule/working-day";
import type { Tables, Task, User } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { isWaiting, listAvailableTasks, listGtdTasks } from "@/domain/tasks/gtd-lists";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask, getTaskTree } from "@/domain/tasks/task-tree";
import { listTopmostRows, selectNodes } from "@/domain/tree/tree";
import { collectAncestors } from "@/domain/tree/tree-ancestors";
import { type CalendarDate, getDateInZone } from "@/lib/time";

export const REVIEW_LISTS = ["inbox", "overdue", "projects", "waiting", "someday"] as const;
export type ReviewList = (typeof REVIEW_LISTS)[number];

export type ReviewDecision =
  "today" | "nextWeek" | "someday" | "noDate" | "activate" | "takeBack" | "keep";

export const DECISIONS_BY_LIST: Record<ReviewList, ReviewDecision[]> = {
  inbox: ["today", "nextWeek", "someday"],
  overdue: ["today", "nextWeek", "someday", "noDate"],
  projects: ["keep", "someday"],
  waiting: ["keep", "takeBack"],
  someday: ["keep", "activate", "nextWeek"],
};

type ReviewTables = Pick<Tables, "tasks" | "events" | "contexts" | "contacts">;

/** The decisions that change only an assignee's own block, or nothing. */
const ASSIGNEE_DECISIONS: ReviewDecision[] = ["today", "nextWeek", "keep"];

/** Returns the user's topmost active projects with neither a block nor a next action below them. */
const listStalledProjects = weakMapMemoize(
  (
    tasks: Tables["tasks"],
    contexts: Tables["contexts"],
    contacts: Tables["contacts"],
    userId: string,
    today: CalendarDate,
  ): readonly Task[] => {
    const tree = getTaskTree(tasks);
    const nextActions = listGtdTasks(tasks, contexts, contacts, userId, today, "nextActions");
    const activeProjects = collectAncestors(tree, selectNodes(tree, nextActions));
    const stalledIds = selectNodes(tree, listAvailableTasks(tasks, userId, today))
      .filter(({ row, descendantCount }) => descendantCount > 0 && !activeProjects.has(row))
      .filter(
        ({ row }) =>
          isTaskOwner(row, userId) && !row.scheduledStart && !isWaiting(row, contacts, userId),
      )
      .map(({ row }) => row.id);
    return listTopmostRows(tree, stalledIds);
  },
);

export function listReviewTasks(
  tables: ReviewTables,
  user: User,
  today: CalendarDate,
  list: ReviewList,
): readonly Task[] {
  switch (list) {
    case "overdue":
      return getOpenSections(tables, user, today).overdue;
    case "projects":
      return listStalledProjects(tables.tasks, tables.contexts, tables.contacts, user.id, today);
    default:
      return listGtdTasks(tables.tasks, tables.contexts, tables.contacts, user.id, today, list);
  }
}

/** Returns the decisions available to `userId` for `task`, other than completing or deleting it. */
export function listDecisions(list: ReviewList, task: Task, userId: string): ReviewDecision[] {
  if (!isTaskOwner(task, userId)) {
    return ASSIGNEE_DECISIONS;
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
  const { tables, user, nowMs } = context;
  const tasks = taskIds
    .flatMap((taskId) => findActiveTask(tables.tasks, taskId) ?? [])
    .filter((task) => listDecisions(list, task, user.id).includes(decision));
  if (decision !== "today" && decision !== "nextWeek") {
    return tasks.flatMap((task) => getDecisionChanges(context, task, decision));
  }

  const today = getDateInZone(nowMs, user.timeZone);
  const date = decision === "today" ? today : getNextWeekDate(user, today);
  const movedIds = tasks.map((task) => task.id);
  return moveTasksToDay(context, movedIds, date);
}

function getDecisionChanges(
  context: ActionContext,
  task: Task,
  decision: Exclude<ReviewDecision, "today" | "nextWeek">,
): RowChange[] {
  switch (decision) {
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

function clearDates(context: ActionContext, task: Task): RowChange[] {
  return [
    ...(hasMissedBlock(context, task) ? unscheduleTask(context, task.id) : []),
    ...editTask(context, task.id, { dueDate: null }),
  ];
}
