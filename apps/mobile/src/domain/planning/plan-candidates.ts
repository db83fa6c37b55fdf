import { findNextOccurrence } from "@/domain/recurrence/task-occurrences";
import { findMainBlock, type TaskBlock } from "@/domain/schedule/items";
import { createBlockEndLookup, getOpenSections } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { type CalendarDate, formatInstant, getDateInZone } from "@/lib/time";

import { type DayItems, isPlannable } from "./block-status";
import { type BlockRequest, createBlockRequest } from "./move-to-day";
import { getWorkingHours, type PlanningInput } from "./working-hours";

/** Why a task or one of its blocks is part of a plan. */
export type PlanReason = "fitting" | "slipped" | "displaced" | "overdue" | "due" | "dueSoon";

export type PlanCandidate = BlockRequest & { key: string; reason: PlanReason };

/** The lengths that the user chose in the preview, by candidate key. */
export type DurationsByKey = Readonly<Record<string, number>>;

export function createCandidate(
  reason: PlanReason,
  task: Task,
  block: TaskBlock | null,
  durationsByKey: DurationsByKey = {},
): PlanCandidate {
  const key = block?.key ?? task.id;
  const durationMs = durationsByKey[key] ?? createBlockRequest(task, block).durationMs;
  return { key, reason, task, block, durationMs };
}

/**
 * Returns what needs a time on `date`, most important first: slipped, displaced, overdue and due
 * tasks by priority, in that order within a priority and shorter first; then those due soon.
 */
export function listCandidates(
  input: PlanningInput,
  date: CalendarDate,
  { fixed, slipped, displaced, overlapping }: DayItems,
  durationsByKey: DurationsByKey,
): PlanCandidate[] {
  const { tables, user, nowMs } = input;
  const now = formatInstant(nowMs);
  const today = getDateInZone(nowMs, user.timeZone);
  const hasWorkdayEnded = nowMs >= getWorkingHours(user, today).endMs;
  const getLastBlockEnd = createBlockEndLookup(tables.events, user.id);
  const { overdue, due, dueSoon } = getOpenSections(tables, user, date);

  const listBlockCandidates = (reason: PlanReason, blocks: TaskBlock[]): PlanCandidate[] =>
    blocks.map((block) => createCandidate(reason, block.task, block, durationsByKey));
  const listTaskCandidates = (reason: PlanReason, tasks: Task[]): PlanCandidate[] =>
    tasks
      .filter((task) => (getLastBlockEnd(task) ?? now) <= now && isPlannable(input, task))
      .map((task) =>
        createCandidate(reason, task, findMainBlock(task, tables.events, user.id), durationsByKey),
      );
  // The plan of a later day must not postpone a task that can still be done by its due date.
  const isDueBeforePlan = ({ dueDate }: Task): boolean =>
    dueDate !== null &&
    dueDate < date &&
    (dueDate > today || (dueDate === today && !hasWorkdayEnded));
  // Moving a repeating task to `date` would drop its occurrences before `date`, and a block on it.
  const dropsOccurrence = (task: Task): boolean =>
    fixed.some((item) => item.task === task) ||
    (findNextOccurrence(task, today, user.timeZone)?.date ?? date) < date;

  const urgentCandidates = [
    listBlockCandidates("slipped", slipped),
    listBlockCandidates("displaced", [...displaced, ...overlapping]),
    listTaskCandidates(
      "overdue",
      overdue.filter((task) => !isDueBeforePlan(task) && !dropsOccurrence(task)),
    ),
    listTaskCandidates("due", due),
  ]
    .flatMap((candidates) =>
      candidates.sort((first, second) => first.durationMs - second.durationMs),
    )
    .sort((first, second) => first.task.priority - second.task.priority);
  // An occurrence of a repeating task belongs to its own day.
  const earlyTasks = dueSoon.filter((task) => task.recurrenceRule === null);
  return urgentCandidates.concat(listTaskCandidates("dueSoon", earlyTasks));
}
