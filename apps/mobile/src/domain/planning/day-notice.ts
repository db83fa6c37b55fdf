import type { DayProgress } from "@/domain/schedule/day-progress";
import { type CalendarDate, getDateInZone } from "@/lib/time";

import { classifyDayItems } from "./block-status";
import { getWorkingHours, isWorkingDay, type PlanningInput } from "./working-hours";

export type DayNotice =
  | { kind: "slipped" | "displaced"; blockCount: number }
  | { kind: "hoursEnded" | "dayOffEnding" }
  | { kind: "finished"; doneCount: number; canClose: boolean };

/** Returns what Working Day announces for `date`. `closedDate` is the last day that was closed. */
export function getDayNotice(
  input: PlanningInput,
  date: CalendarDate,
  { doneCount, totalCount }: DayProgress,
  closedDate: CalendarDate | null,
): DayNotice | null {
  const { user, nowMs } = input;
  const today = getDateInZone(nowMs, user.timeZone);
  const canClose = date === today && closedDate !== today;
  if (totalCount > 0 && doneCount === totalCount) {
    return { kind: "finished", doneCount, canClose };
  }
  if (nowMs >= getWorkingHours(user, date).endMs) {
    const kind = isWorkingDay(user, date) ? "hoursEnded" : "dayOffEnding";
    return canClose && totalCount > 0 ? { kind } : null;
  }

  const { slipped, displaced } = classifyDayItems(input, date);
  if (slipped.length > 0) {
    return { kind: "slipped", blockCount: slipped.length };
  }
  return displaced.length > 0 ? { kind: "displaced", blockCount: displaced.length } : null;
}
