import { compact } from "es-toolkit";

import type { BlockStatus } from "@/domain/planning/block-status";
import type { Task, User } from "@/domain/tables/rows";
import type { TaskRelations } from "@/domain/task-detail/relations";
import { isTaskOwner } from "@/domain/tasks/permissions";
import type { Formatters, Translate } from "@/i18n";
import { type CalendarDate, countDaysBetween, getDateInZone } from "@/lib/time";
import type { ColorName } from "@/theme";

import type { MetadataItem } from "./MetadataLine";

export type MetadataOptions = {
  /** Includes the parent's title, for a list that does not otherwise show it. */
  showParent?: boolean;
  /** Whether the parent is shown above the task. */
  isNested?: boolean;
  /** The day of a day's list. It is omitted, and a subtask shows fewer items before its parent. */
  listDate?: CalendarDate;
  /** The block that the row stands for. The default is the task's main block. */
  block?: { startMs: number; status?: BlockStatus };
  /** Adds the days that are left until the due date. */
  hasCountdown?: boolean;
  /** For a list of one contact's tasks. */
  isContactHidden?: boolean;
  /** For a list of one context's tasks. */
  isContextHidden?: boolean;
  /** For a narrow column: the parent and one item, preferably a warning, date or assignment. */
  isCompact?: boolean;
};

type MetadataInput = MetadataOptions & {
  task: Task;
  relations: TaskRelations;
  recurrenceText: string | null;
  user: User;
  today: CalendarDate;
  translate: Translate;
  formatters: Formatters;
};

type ItemBuilder = (input: MetadataInput) => MetadataItem | null;

/** In display order, which is by importance: a row omits the last items when it is too narrow. */
const ITEM_BUILDERS: ItemBuilder[] = [
  describeSubtasks,
  describeSchedule,
  describeDueDate,
  describeDeferral,
  describeAssignment,
  describeProgress,
  describeRecurrence,
  describeContext,
  describeFiles,
  describeComments,
  describeContact,
  describeParent,
];

/** Few enough that the parent fits. */
const DAY_SUBTASK_BUILDERS: ItemBuilder[] = [
  describeSchedule,
  describeDueDate,
  describeAssignment,
  describeParent,
];

export function buildMetadataItems(input: MetadataInput): MetadataItem[] {
  const parent = input.listDate ? describeParent(input) : null;
  const builders = parent ? DAY_SUBTASK_BUILDERS : ITEM_BUILDERS;
  const items = compact(builders.map((buildItem) => buildItem(input)));
  if (!input.isCompact) {
    return items;
  }
  const coloredItems = items.filter((item) => item.color);
  const mainItem = coloredItems.find((item) => item.color === "error") ?? coloredItems[0];
  return compact(parent ? [mainItem, parent] : [mainItem ?? items[0]]);
}

function getDateColor(date: CalendarDate, { task, today }: MetadataInput): ColorName {
  if (task.status === "done" || date > today) {
    return "textSecondary";
  }
  return date === today ? "primary" : "error";
}

function getBlockStartMs({ block, relations }: MetadataInput): number | undefined {
  return block?.startMs ?? relations.blockStartMs;
}

function getScheduledDate(input: MetadataInput): CalendarDate | null {
  const startMs = getBlockStartMs(input);
  return startMs === undefined ? null : getDateInZone(startMs, input.user.timeZone);
}

function describeSubtasks({ relations, translate }: MetadataInput): MetadataItem | null {
  const { doneCount, totalCount } = relations;
  if (totalCount === 0) {
    return null;
  }
  const label = translate("tasks.metadata.subtasks", { doneCount, totalCount });
  return { icon: "git-branch-outline", text: `${doneCount}/${totalCount}`, label };
}

function describeSchedule(input: MetadataInput): MetadataItem | null {
  const { block, listDate, today, translate, formatters } = input;
  const startMs = getBlockStartMs(input);
  const date = getScheduledDate(input);
  if (startMs === undefined || !date) {
    return null;
  }
  const text =
    date === listDate
      ? formatters.formatTime(startMs)
      : formatters.formatRelativeDateTime(startMs, today);
  if (block?.status === "slipped") {
    return {
      icon: "time-outline",
      text: `${text} · ${translate("schedule.slipped")}`,
      color: "warning",
    };
  }
  const label = translate("tasks.metadata.scheduled", { time: text });
  return { icon: "time-outline", text, label, color: getDateColor(date, input) };
}

function describeDueDate(input: MetadataInput): MetadataItem | null {
  const { task, today, listDate, hasCountdown, translate, formatters } = input;
  const { dueDate } = task;
  if (!dueDate || dueDate === listDate) {
    return null;
  }
  // A block on the due date replaces it, as does an upcoming earlier one outside a countdown.
  const scheduledDate = getScheduledDate(input);
  const earliestDate = hasCountdown || dueDate < today ? dueDate : today;
  if (scheduledDate && scheduledDate >= earliestDate && scheduledDate <= dueDate) {
    return null;
  }
  const count = countDaysBetween(today, dueDate);
  const text = compact([
    formatters.formatRelativeDate(dueDate, today),
    hasCountdown && count > 1 && translate("tasks.metadata.daysLeft", { count }),
  ]).join(" · ");
  const color = getDateColor(dueDate, input);
  const labelKey = color === "error" ? "tasks.metadata.overdue" : "tasks.metadata.due";
  return {
    icon: "calendar-clear-outline",
    text,
    label: translate(labelKey, { date: text }),
    color,
  };
}

function describeDeferral({
  task,
  user,
  today,
  translate,
  formatters,
}: MetadataInput): MetadataItem | null {
  if (task.status === "done" || !isTaskOwner(task, user.id)) {
    return null;
  }
  if (task.isSomeday) {
    return { icon: "archive-outline", text: translate("tasks.metadata.someday") };
  }
  if (!task.deferUntilDate || task.deferUntilDate <= today) {
    return null;
  }
  const date = formatters.formatShortDate(task.deferUntilDate, today);
  return { icon: "hourglass-outline", text: translate("tasks.metadata.deferred", { date }) };
}

function describeProgress({ task, translate, formatters }: MetadataInput): MetadataItem | null {
  if (task.percentDone === 0 || task.status === "done") {
    return null;
  }
  const label = translate("tasks.metadata.percentDone", { percent: task.percentDone });
  return { icon: "pie-chart-outline", text: formatters.formatPercent(task.percentDone), label };
}

/** Omits the context that the task shares with a visible parent. */
function describeContext({
  relations,
  isNested,
  showParent,
  isContextHidden,
}: MetadataInput): MetadataItem | null {
  const { context, hasParentContext } = relations;
  if (!context || isContextHidden || (hasParentContext && (isNested || showParent))) {
    return null;
  }
  return { dotColor: context.color, text: context.name };
}

function describeContact({
  task,
  relations,
  isContactHidden,
  translate,
}: MetadataInput): MetadataItem | null {
  const name = relations.contactName;
  if (!name || isContactHidden) {
    return null;
  }
  const text = task.contactRole ? translate(`tasks.metadata.${task.contactRole}`, { name }) : name;
  return { icon: "person-outline", text };
}

function describeAssignment({
  task,
  relations,
  user,
  translate,
}: MetadataInput): MetadataItem | null {
  if (task.assigneeId === null) {
    return null;
  }
  const name = relations.teammateName ?? translate("tasks.metadata.formerTeammate");
  if (!isTaskOwner(task, user.id)) {
    const text = translate("tasks.metadata.assigner", { name });
    return { icon: "people-outline", text, color: task.status === "assigned" ? "info" : undefined };
  }
  const text = `${name} · ${translate(`tasks.status.${task.status}`)}`;
  return { icon: "people-outline", text, color: task.status === "declined" ? "error" : undefined };
}

function describeRecurrence({ recurrenceText }: MetadataInput): MetadataItem | null {
  return recurrenceText ? { icon: "repeat-outline", text: recurrenceText } : null;
}

function describeFiles({ relations, translate }: MetadataInput): MetadataItem | null {
  const count = relations.fileCount;
  if (count === 0) {
    return null;
  }
  const label = translate("tasks.metadata.files", { count });
  return { icon: "attach-outline", text: String(count), label };
}

function describeComments({ relations, translate }: MetadataInput): MetadataItem | null {
  const count = relations.commentCount;
  if (count === 0) {
    return null;
  }
  const label = translate("tasks.metadata.comments", { count });
  return { icon: "chatbubble-outline", text: String(count), label };
}

function describeParent({ relations, showParent, translate }: MetadataInput): MetadataItem | null {
  const title = relations.parentTitle;
  if (!showParent || !title) {
    return null;
  }
  return { text: title, label: translate("tasks.metadata.parent", { title }) };
}
