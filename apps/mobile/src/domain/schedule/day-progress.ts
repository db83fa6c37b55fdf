import { uniq } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { listPeriodEntries } from "@/domain/diary/entries";
import { createPeriodIndex } from "@/domain/tables/period-index";
import { type DiaryEntry, findActiveRow, type RowMap, type Task } from "@/domain/tables/rows";
import { isAssignedToOther } from "@/domain/tasks/permissions";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";
import { type CalendarDate, getDayRange, serializeTimeRange } from "@/lib/time";

import type { WorkingDaySections } from "./working-day";

export type DayProgress = { doneCount: number; totalCount: number };

const listTasksCompletedInPeriod = createPeriodIndex<Task>(({ completedAt }) =>
  completedAt === null ? null : { start: completedAt, end: completedAt },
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
    const { startMs, endMs } = getDayRange(date, timeZone);
    const day = serializeTimeRange({ startMs, endMs: endMs - 1 });
    const doneTasks = listTasksCompletedInPeriod(tasks, day).filter(
      (task) => !isAssignedToOther(task, userId),
    );
    // A repeating task is never done, so only the diary records its completion.
    const repeatedTasks = listPeriodEntries(diaryEntries, date, 1, timeZone)
      .filter((entry) => entry.source === "auto_complete" && entry.end <= day.end)
      .flatMap((entry) => findActiveRow(tasks, entry.taskId) ?? [])
      .filter((task) => task.recurrenceRule !== null && task.completedAt === null);
    const doneCount = selectVisibleTasks(
      tasks,
      userId,
      doneTasks.concat(uniq(repeatedTasks)),
    ).length;

    const plannedTasks = [...sections.overdue, ...sections.due, ...sections.scheduled];
    const openCount = plannedTasks.filter((task) => task.status !== "done").length;
    return { doneCount, totalCount: doneCount + openCount };
  },
);
