import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap, Task } from "@/domain/rows";
import { isAssignedToOther, isDeclinedByUser } from "@/domain/tasks/permissions";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { type CalendarDate, getDayRange, serializeTimeRange } from "@/lib/time";

import type { WorkingDaySections } from "./working-day";

export type DayProgress = { doneCount: number; totalCount: number };

const getCompletedTaskIds = weakMapMemoize(
  (diaryEntries: RowMap<DiaryEntry>, start: string, end: string): ReadonlySet<string | null> => {
    const taskIds = new Set<string | null>();
    diaryEntries.forEach((entry) => {
      const isCompletion = entry.source === "auto_complete" && entry.deletedAt === null;
      if (isCompletion && entry.end >= start && entry.end < end) {
        taskIds.add(entry.taskId);
      }
    });
    return taskIds;
  },
);

/**
 * Counts the tasks completed on `date`, out of those and the open ones planned for it. Anytime
 * tasks count only once they are done.
 */
export const getDayProgress = weakMapMemoize(
  (
    sections: WorkingDaySections,
    tasks: RowMap<Task>,
    diaryEntries: RowMap<DiaryEntry>,
    userId: string,
    timeZone: string,
    date: CalendarDate,
  ): DayProgress => {
    const { start, end } = serializeTimeRange(getDayRange(date, timeZone));

    // A repeating task is never done, so only the diary records its completion.
    const loggedTaskIds = getCompletedTaskIds(diaryEntries, start, end);
    const completedTasks = getTaskTree(tasks).rows.filter((task) => {
      const { completedAt } = task;
      return completedAt === null
        ? task.recurrenceRule !== null && loggedTaskIds.has(task.id)
        : completedAt >= start && completedAt < end && !isAssignedToOther(task, userId);
    });
    const doneCount = completedTasks.filter((task) => !isDeclinedByUser(task, userId)).length;

    const plannedTasks = [...sections.overdue, ...sections.due, ...sections.scheduled];
    const openCount = plannedTasks.filter((task) => task.status !== "done").length;
    return { doneCount, totalCount: doneCount + openCount };
  },
);
