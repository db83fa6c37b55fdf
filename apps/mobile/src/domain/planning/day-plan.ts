import { compact, groupBy, partition, sortBy, sumBy, uniq } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { unscheduleItem } from "@/domain/schedule/actions";
import { findFreeRange, listFreeRanges, subtractRange } from "@/domain/schedule/free-time";
import type { ScheduleItem } from "@/domain/schedule/items";
import { roundUpToSlot, SLOT_MS } from "@/domain/schedule/slots";
import {
  type CalendarDate,
  getDateInZone,
  getOverlapMinutes,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import { classifyDayItems } from "./block-status";
import { moveTasksToDay, writeBlock, writeDayMove } from "./move-to-day";
import {
  createCandidate,
  type DurationsByKey,
  listCandidates,
  type PlanCandidate,
  type PlanReason,
} from "./plan-candidates";
import { getRemainingWorkingHours, getTaskFollowUpDate, type PlanningInput } from "./working-hours";

/** What the user changed in the preview, by candidate key. */
export type PlanChoices = {
  skippedKeys: readonly string[];
  durationsByKey: DurationsByKey;
  moveDatesByKey: Readonly<Record<string, CalendarDate | null>>;
};

export const NO_PLAN_CHOICES: PlanChoices = {
  skippedKeys: [],
  durationsByKey: {},
  moveDatesByKey: {},
};

export type PlannedBlock = PlanCandidate & TimeRange;

/** Without a `moveDate`, the task keeps its due date and loses a block that it has on the day. */
export type UnplannedTask = PlanCandidate & { moveDate: CalendarDate | null };

export type DayPlan = {
  date: CalendarDate;
  /** The working hours from the next slot on. */
  range: TimeRange;
  /** The items that the plan works around, in start order. */
  fixedItems: ScheduleItem[];
  /** Whether a block has slipped, or an event has displaced one. */
  isRepair: boolean;
  /** The usable time of `range` beside `fixedItems`, and how much of it `blocks` take. */
  freeMinutes: number;
  plannedMinutes: number;
  /** In start order. Those with the reason "fitting" keep their times. */
  blocks: PlannedBlock[];
  /** The candidates for which no gap is long enough, most important first. */
  overflow: UnplannedTask[];
  skipped: UnplannedTask[];
};

const BLOCK_REASONS: PlanReason[] = ["fitting", "slipped", "displaced"];

export function hasBlockOnPlanDate({ reason }: PlanCandidate): boolean {
  return BLOCK_REASONS.includes(reason);
}

/** A gap is usable from its first slot boundary, and only if a whole slot remains. */
function getUsableMinutes({ startMs, endMs }: TimeRange): number {
  const durationMs = endMs - roundUpToSlot(startMs);
  return durationMs >= SLOT_MS ? durationMs / MS_PER_MINUTE : 0;
}

/**
 * Plans or re-plans `date`. Blocks that still fit keep their times, and each other candidate, in
 * order, takes the earliest gap that is long enough.
 */
export function planDay(
  input: PlanningInput,
  date: CalendarDate,
  { skippedKeys, durationsByKey, moveDatesByKey }: PlanChoices = NO_PLAN_CHOICES,
): DayPlan {
  const range = getRemainingWorkingHours(input, date);
  const dayItems = classifyDayItems(input, date);
  const isIncluded = ({ key }: PlanCandidate): boolean => !skippedKeys.includes(key);
  const addMoveDate = (candidate: PlanCandidate, movesByDefault: boolean): UnplannedTask => {
    const defaultDate = movesByDefault
      ? getTaskFollowUpDate(input.user, candidate.task, date)
      : null;
    const { [candidate.key]: moveDate = defaultDate } = moveDatesByKey;
    return { ...candidate, moveDate };
  };

  const fittingBlocks = dayItems.fitting.map((block): PlannedBlock => ({
    ...createCandidate("fitting", block.task, block),
    startMs: block.startMs,
    endMs: block.endMs,
  }));
  const [blocks, skippedBlocks] = partition(fittingBlocks, isIncluded);
  const [candidates, skippedCandidates] = partition(
    listCandidates(input, date, dayItems, durationsByKey),
    isIncluded,
  );

  const overflow: UnplannedTask[] = [];
  let freeRanges = listFreeRanges([...dayItems.fixed, ...blocks], range);
  for (const candidate of candidates) {
    const freeRange = findFreeRange(freeRanges, range, candidate.durationMs);
    if (freeRange) {
      blocks.push({ ...candidate, ...freeRange });
      freeRanges = subtractRange(freeRanges, freeRange);
    } else {
      overflow.push(addMoveDate(candidate, candidate.reason !== "dueSoon"));
    }
  }

  return {
    date,
    range,
    fixedItems: dayItems.fixed,
    isRepair: dayItems.slipped.length + dayItems.displaced.length > 0,
    freeMinutes: sumBy(listFreeRanges(dayItems.fixed, range), getUsableMinutes),
    plannedMinutes: sumBy(blocks, (block) => getOverlapMinutes(block, range)),
    blocks: sortBy(blocks, ["startMs"]),
    overflow,
    skipped: [...skippedBlocks, ...skippedCandidates].map((candidate) =>
      addMoveDate(candidate, hasBlockOnPlanDate(candidate)),
    ),
  };
}

/** Returns the number of tasks that applying `plan` changes. */
export function countChangedTasks({ blocks, overflow, skipped }: DayPlan): number {
  const changedCandidates = [
    ...blocks.filter(({ reason }) => reason !== "fitting"),
    ...[...overflow, ...skipped].filter(
      (unplanned) => unplanned.moveDate !== null || hasBlockOnPlanDate(unplanned),
    ),
  ];
  return new Set(changedCandidates.map(({ task }) => task.id)).size;
}

export function applyDayPlan(context: ActionContext, plan: DayPlan): RowChange[] {
  const { date, blocks, overflow, skipped } = plan;
  // A block today leaves a missed due date visible. One on a later day postpones the task.
  const isLaterDay = date > getDateInZone(context.nowMs, context.user.timeZone);
  const [movedTasks, stayingTasks] = partition(
    [...overflow, ...skipped],
    ({ moveDate }) => moveDate !== null,
  );

  return [
    ...blocks.flatMap((block) =>
      isLaterDay && block.reason !== "fitting"
        ? writeDayMove(context, block.task, date, [block])
        : writeBlock(context, block),
    ),
    ...compact(stayingTasks.filter(hasBlockOnPlanDate).map(({ block }) => block)).flatMap((block) =>
      unscheduleItem(context, block),
    ),
    ...Object.entries(groupBy(movedTasks, ({ moveDate }) => String(moveDate))).flatMap(
      ([moveDate, group]) =>
        moveTasksToDay(context, uniq(group.map(({ task }) => task.id)), moveDate, {
          blocks: compact(group.map(({ block }) => block)),
        }),
    ),
  ];
}
