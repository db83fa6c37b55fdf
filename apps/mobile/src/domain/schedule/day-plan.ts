import { sortBy, sumBy } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import type { Tables, Task, User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  formatInstant,
  getInstantMs,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import { scheduleTask } from "./actions";
import { findFreeRange, listFreeRanges } from "./free-time";
import { listBusyItems } from "./future-items";
import { getTaskBlockRange, isItemDone, type ScheduleItem } from "./items";
import { DEFAULT_BLOCK_MS, roundUpToSlot, SLOT_MS } from "./slots";
import { createBlockEndLookup, getOpenSections } from "./working-day";

type PlanInput = { tables: Pick<Tables, "tasks" | "events">; user: User; nowMs: number };

export type PlanCandidate = { task: Task; durationMs: number };
export type ProposedBlock = PlanCandidate & TimeRange;

export type DayPlan = {
  /** The working hours that have not passed. */
  range: TimeRange;
  /** The events and blocks that are already in `range`, in start order. */
  busyItems: ScheduleItem[];
  /** The usable time of `range` before `blocks` are added. */
  freeMs: number;
  candidateCount: number;
  /** In start order. */
  blocks: ProposedBlock[];
  /** The candidates for which no gap is long enough, most important first. */
  overflow: PlanCandidate[];
  skipped: PlanCandidate[];
};

function getRemainingWorkday({ user, nowMs }: PlanInput, date: CalendarDate): TimeRange {
  const workdayStartMs = getInstantMs(date, user.workdayStartMinute, user.timeZone);
  const endMs = getInstantMs(date, user.workdayEndMinute, user.timeZone);
  return { startMs: Math.min(roundUpToSlot(Math.max(workdayStartMs, nowMs)), endMs), endMs };
}

/** Without `estimatedMinutes`, the duration is that of the task's past block. */
function getDurationMs({ tables, user }: PlanInput, task: Task): number {
  if (task.estimatedMinutes) {
    return Math.max(task.estimatedMinutes * MS_PER_MINUTE, SLOT_MS);
  }
  const block = getTaskBlockRange(task, tables.events, user.id);
  return block ? Math.max(block.endMs - block.startMs, SLOT_MS) : DEFAULT_BLOCK_MS;
}

/**
 * Returns the tasks that are overdue or due on `date` and have no upcoming block: by priority,
 * then the overdue ones first, then the shorter ones first.
 */
function listCandidates(input: PlanInput, date: CalendarDate): PlanCandidate[] {
  const { tables, user, nowMs } = input;
  const now = formatInstant(nowMs);
  const getLastBlockEnd = createBlockEndLookup(tables.events, user.id);
  const { overdue, due } = getOpenSections(tables, user, date);
  return [overdue, due]
    .flatMap((tasks) =>
      tasks
        .filter((task) => (getLastBlockEnd(task) ?? now) <= now)
        .map((task) => ({ task, durationMs: getDurationMs(input, task) }))
        .sort((first, second) => first.durationMs - second.durationMs),
    )
    .sort((first, second) => first.task.priority - second.task.priority);
}

/** Assigns each candidate, in order, to the earliest gap that fits it. Moves no existing item. */
export function planDay(
  input: PlanInput,
  date: CalendarDate,
  skippedTaskIds: readonly string[] = [],
): DayPlan {
  const range = getRemainingWorkday(input, date);
  const busyItems = listBusyItems(input, range).filter((item) => !isItemDone(item));
  const candidates = listCandidates(input, date);

  const blocks: ProposedBlock[] = [];
  const overflow: PlanCandidate[] = [];
  const skipped: PlanCandidate[] = [];
  // Gaps only shrink, so a duration that failed once needs no second search.
  let minOverflowMs = Infinity;
  for (const candidate of candidates) {
    const { task, durationMs } = candidate;
    if (skippedTaskIds.includes(task.id)) {
      skipped.push(candidate);
      continue;
    }
    const freeRange =
      durationMs < minOverflowMs && findFreeRange([...busyItems, ...blocks], range, durationMs);
    if (freeRange) {
      blocks.push({ ...candidate, ...freeRange });
    } else {
      overflow.push(candidate);
      minOverflowMs = Math.min(minOverflowMs, durationMs);
    }
  }

  return {
    range,
    busyItems,
    freeMs: getUsableMs(busyItems, range),
    candidateCount: candidates.length,
    blocks: sortBy(blocks, ["startMs"]),
    overflow,
    skipped,
  };
}

/** A gap is usable from its first slot boundary, and only if a whole slot remains. */
function getUsableMs(busyRanges: readonly TimeRange[], range: TimeRange): number {
  return sumBy(listFreeRanges(busyRanges, range), ({ startMs, endMs }) => {
    const durationMs = endMs - roundUpToSlot(startMs);
    return durationMs >= SLOT_MS ? durationMs : 0;
  });
}

export function applyDayPlan(context: ActionContext, { blocks }: DayPlan): RowChange[] {
  return blocks.flatMap((block) => scheduleTask(context, block.task.id, block));
}
