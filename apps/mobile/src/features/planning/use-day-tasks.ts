import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { type DayProgress, getDayProgress } from "@/domain/schedule/day-progress";
import { getWorkingDaySections, type WorkingDaySections } from "@/domain/schedule/working-day";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import type { CalendarDate } from "@/lib/time";

export type DayTasks = { sections: WorkingDaySections; progress: DayProgress };

export function useDayTasks(date: CalendarDate, today: CalendarDate): DayTasks {
  const { id: userId, timeZone } = useCurrentUser();
  const tasks = useTable("tasks");
  const events = useTable("events");
  const diaryEntries = useTable("diaryEntries");
  const retainedIds = useRecentlyCompletedIds();
  const sections = getWorkingDaySections(tasks, events, retainedIds, userId, timeZone, date, today);
  return {
    sections,
    progress: getDayProgress(sections, tasks, diaryEntries, userId, timeZone, date),
  };
}
