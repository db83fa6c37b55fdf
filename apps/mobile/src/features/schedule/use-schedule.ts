import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { type DaySchedule, getSchedule } from "@/domain/schedule/schedule";
import type { CalendarDate } from "@/lib/time";

export function useSchedule(startDate: CalendarDate, dayCount: number): readonly DaySchedule[] {
  const { id: userId, timeZone } = useCurrentUser();
  const tasks = useTable("tasks");
  const events = useTable("events");
  const today = useToday();
  return getSchedule(tasks, events, userId, timeZone, startDate, dayCount, today);
}

export function useDaySchedule(date: CalendarDate): DaySchedule {
  const [day] = useSchedule(date, 1);
  return day ?? { date, allDayItems: [], blocks: [] };
}
