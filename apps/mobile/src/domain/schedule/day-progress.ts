import { uniq } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { listPeriodEntries } from "@/domain/diary/entries";
import { createPeriodIndex } from "@/domain/tables/period-index";
import { type DiaryEntry, findActiveRow, type RowMap, type Task } from "@/domain/tables/rows";
import { isAssignedToOther } from "@/domain/tasks/permissions";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";
import { type CalendarDate, getDayRange, serializeTimeRange } from "@/lib/time";

import { listOpenDayTasks, type WorkingDaySections } from "./working-day";

export type DayProgress = { doneCount: number; totalCount: number };

const listTasksCompletedInPeriod = createPeriodIndex<Task>(({ completedAt }) =>
  completedAt === null ? null : { start: completedAt, end: completedAt },
);

/** Counts the day's own tasks, which are overdue, due or scheduled, and those completed on `date`. */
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
    const isDayTask = (task: Task): boolean =>
      sections.tasksWithBlock.has(task) ||
      (task.dueDate !== null && task.dueDate <= date) ||
      (task.scheduledEnd !== null && task.scheduledEnd <= day.start);
    const doneTasks = listTasksCompletedInPeriod(tasks, day).filter(
      (task) => isDayTask(task) && !isAssignedToOther(task, userId),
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

    return { doneCount, totalCount: doneCount + listOpenDayTasks(sections).length };
  },
);
