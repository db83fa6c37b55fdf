import { partition } from "es-toolkit";

import type { ScheduleItem } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { type CalendarDate, formatInstant } from "@/lib/time";

import { hasTimeSince, type RowBlock } from "./block-status";
import { getWorkingHours, type PlanningInput } from "./working-hours";

/**
 * Returns whether the past `item` is time that was spent and is not logged at another hour: an
 * event, or the block of a task that was completed after the block began.
 */
export function isTimeToConfirm(input: PlanningInput, { task, startMs }: ScheduleItem): boolean {
  if (!task) {
    return true;
  }
  const isCompletedSince = task.completedAt !== null && task.completedAt > formatInstant(startMs);
  return isCompletedSince && !hasTimeSince(input, task, startMs);
}

/** A task whose block is still to come after the working hours is not left over. */
export function partitionOpenTasks(
  { user, nowMs }: PlanningInput,
  date: CalendarDate,
  openTasks: readonly Task[],
  blocksByTaskId: Record<string, RowBlock>,
): { leftoverTasks: Task[]; laterTasks: Task[] } {
  const closingMs = Math.max(nowMs, getWorkingHours(user, date).endMs);
  const [laterTasks, leftoverTasks] = partition(
    openTasks,
    ({ id }) => (blocksByTaskId[id]?.endMs ?? closingMs) > closingMs,
  );
  return { leftoverTasks, laterTasks };
}
