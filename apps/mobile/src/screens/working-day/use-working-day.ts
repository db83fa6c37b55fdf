import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { type DayProgress, getDayProgress } from "@/domain/schedule/day-progress";
import { getPlannedMinutes } from "@/domain/schedule/free-time";
import { type DaySchedule, listDayItems } from "@/domain/schedule/schedule";
import { getWorkingDaySections, type WorkingDaySections } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { useSchedule } from "@/features/schedule/use-schedule";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { type CalendarDate, DAYS_PER_WEEK, getDayRange, getWeekStart } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";

type WorkingDay = {
  day: DaySchedule;
  sections: WorkingDaySections;
  /** The open tasks of the list that have no block on this day. */
  unscheduledTasks: Task[];
  progress: DayProgress;
  plannedMinutes: number;
  /** The days of the week on which anything is planned or due. */
  markedDates: ReadonlySet<CalendarDate>;
};

export function useWorkingDay(date: CalendarDate, today: CalendarDate): WorkingDay {
  const { id: userId, timeZone, firstDayOfWeek } = useCurrentUser();
  const tasks = useTable("tasks");
  const events = useTable("events");
  const diaryEntries = useTable("diaryEntries");
  const retainedIds = useRecentlyCompletedIds();
  const [day = { date, allDayItems: [], blocks: [] }] = useSchedule(date, 1);
  const week = useSchedule(getWeekStart(date, firstDayOfWeek), DAYS_PER_WEEK);

  const sections = getWorkingDaySections(tasks, events, retainedIds, userId, timeZone, date, today);
  const { overdue, due, anytime } = sections;
  const timedItems = day.blocks.map((block) => block.item);
  const daysWithItems = week.filter((weekDay) => listDayItems(weekDay).length > 0);
  const markedDates = useStableValue(new Set(daysWithItems.map((weekDay) => weekDay.date)));
  return {
    day,
    sections,
    unscheduledTasks: [...overdue, ...due, ...anytime].filter((task) => task.status !== "done"),
    progress: getDayProgress(sections, tasks, diaryEntries, userId, timeZone, date),
    plannedMinutes: getPlannedMinutes(timedItems, getDayRange(date, timeZone)),
    markedDates,
  };
}
