import { sumBy } from "es-toolkit";

import type { RowBlock } from "@/domain/planning/block-status";
import { type DayNotice, getDayNotice } from "@/domain/planning/day-notice";
import { isItemBusy } from "@/domain/schedule/items";
import { type DaySchedule, listDayItems } from "@/domain/schedule/schedule";
import type { Task } from "@/domain/tables/rows";
import { useClosedDate } from "@/features/day-plan/use-closed-date";
import { type DayTasks, useDayTasks } from "@/features/planning/use-day-tasks";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useRowBlocks } from "@/features/planning/use-row-blocks";
import { useDaySchedule, useSchedule } from "@/features/schedule/use-schedule";
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayRange,
  getOverlapMinutes,
  getWeekStart,
} from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";

export type WorkingDay = DayTasks & {
  day: DaySchedule;
  blocksByTaskId: Record<string, RowBlock>;
  /** The open tasks of the list that have no block on this day. */
  unscheduledTasks: Task[];
  plannedMinutes: number;
  notice: DayNotice | null;
  /** The days of the week on which anything is planned or due. */
  markedDates: ReadonlySet<CalendarDate>;
};

export function useWorkingDay(date: CalendarDate, today: CalendarDate): WorkingDay {
  const input = usePlanningInput();
  const { timeZone, firstDayOfWeek } = input.user;
  const { sections, progress } = useDayTasks(date, today);
  const [closedDate] = useClosedDate();
  const day = useDaySchedule(date);
  const week = useSchedule(getWeekStart(date, firstDayOfWeek), DAYS_PER_WEEK);

  const { overdue, due, dueSoon, anytime } = sections;
  const dayRange = getDayRange(date, timeZone);
  const busyItems = day.blocks.map(({ item }) => item).filter(isItemBusy);
  const daysWithItems = week.filter((weekDay) => listDayItems(weekDay).length > 0);
  const markedDates = useStableValue(new Set(daysWithItems.map((weekDay) => weekDay.date)));
  const blocksByTaskId = useRowBlocks(input, day);
  return {
    day,
    sections,
    progress,
    blocksByTaskId,
    unscheduledTasks: [...overdue, ...due, ...dueSoon, ...anytime].filter(
      (task) => task.status !== "done",
    ),
    plannedMinutes: sumBy(busyItems, (item) => getOverlapMinutes(item, dayRange)),
    notice: getDayNotice(input, date, progress, closedDate),
    markedDates,
  };
}
