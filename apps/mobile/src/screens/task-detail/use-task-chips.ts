import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getOwnReminder } from "@/domain/schedule/assignee-reminder";
import type { Task } from "@/domain/tables/rows";
import { type ChipAppearance, useAttributeChips } from "@/features/pickers/use-attribute-chips";
import { useDescribeReminder } from "@/features/pickers/use-describe-reminder";
import { useTeammateName } from "@/features/team/use-teammates";
import { joinDateAndTime, useFormatters, useTranslate } from "@/i18n";
import { getDateInZone, type TimeRange } from "@/lib/time";

/** In display order. */
export const TASK_ATTRIBUTES = [
  "schedule",
  "dueDate",
  "priority",
  "context",
  "contact",
  "assignee",
  "recurrence",
  "reminder",
  "estimate",
  "progress",
  "deferDate",
  "someday",
  "parent",
] as const;

export type TaskAttribute = (typeof TASK_ATTRIBUTES)[number];

/** Returns the chip of each attribute of `task`; undefined for one that is unset. */
export function useTaskChips(
  task: Task,
  block: TimeRange | null,
): Record<TaskAttribute, ChipAppearance | undefined> {
  const translate = useTranslate();
  const { formatDate, formatPercent, formatRelativeDate, formatTimeRange } = useFormatters();
  const { id: userId, timeZone } = useCurrentUser();
  const ownReminder = useTableSelector((tables) => getOwnReminder(tables, task, userId));
  const today = useToday();
  const getAttributeChips = useAttributeChips();
  const describeReminder = useDescribeReminder();
  const assigneeName = useTeammateName(task.assigneeId);

  function getScheduleChip(range: TimeRange): ChipAppearance {
    const day = formatRelativeDate(getDateInZone(range.startMs, timeZone), today);
    return {
      label: joinDateAndTime(day, formatTimeRange(range)),
      icon: "time-outline",
      isSelected: true,
    };
  }

  function getDueDateChip(dueDate: string): ChipAppearance {
    const date = formatDate(dueDate, today);
    return dueDate < today && task.status !== "done"
      ? {
          label: translate("tasks.metadata.overdue", { date }),
          icon: "alert-circle",
          iconColor: "error",
        }
      : { label: translate("tasks.metadata.due", { date }), icon: "calendar-clear-outline" };
  }

  // A reminder before the start has no effect while the task has no block.
  const reminder =
    ownReminder.reminderAt || ownReminder.hasStart ? describeReminder(ownReminder) : null;
  const { dueDate, deferUntilDate, percentDone } = task;

  return {
    ...getAttributeChips(task),
    schedule: block ? getScheduleChip(block) : undefined,
    dueDate: dueDate ? getDueDateChip(dueDate) : undefined,
    assignee: task.assigneeId ? { label: assigneeName, icon: "people-outline" } : undefined,
    reminder: reminder ? { label: reminder, icon: "notifications-outline" } : undefined,
    progress:
      percentDone > 0
        ? { label: formatPercent(percentDone), icon: "pie-chart-outline" }
        : undefined,
    // The path above the title shows the parent.
    parent: undefined,
    deferDate: deferUntilDate
      ? {
          label: translate("tasks.metadata.deferred", { date: formatDate(deferUntilDate, today) }),
          icon: "moon-outline",
        }
      : undefined,
  };
}
