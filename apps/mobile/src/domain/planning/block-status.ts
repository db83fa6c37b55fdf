import { partition, sortBy } from "es-toolkit";

import { listEntriesInRange } from "@/domain/diary/entries";
import {
  isItemDone,
  isTaskBlock,
  type ScheduleItem,
  type TaskBlock,
} from "@/domain/schedule/items";
import { SLOT_MS } from "@/domain/schedule/slots";
import type { Tables, Task, User } from "@/domain/tables/rows";
import { isWaiting } from "@/domain/tasks/gtd-lists";
import { isSomedayFor } from "@/domain/tasks/permissions";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { findNode, isInSubtree } from "@/domain/tree/tree";
import { type CalendarDate, getDayRange, getOverlapMinutes, type TimeRange } from "@/lib/time";

import { listOccupyingItems, type PlanningInput } from "./working-hours";

/** The items of a day that have not ended, and its slipped blocks. */
export type DayItems = {
  /** What a plan never moves: events, future occurrences, and blocks of running or waiting tasks. */
  fixed: ScheduleItem[];
  slipped: TaskBlock[];
  /** The blocks that an event overlaps. */
  displaced: TaskBlock[];
  /** The blocks that overlap a fixed or a more important block. */
  overlapping: TaskBlock[];
  fitting: TaskBlock[];
};

/** Time on a subtask counts for `task`, as in reports. */
function isTaskOrSubtask(
  { tasks }: Pick<Tables, "tasks">,
  task: Task,
  taskId: string | null,
): boolean {
  const tree = getTaskTree(tasks);
  const node = findNode(tree, taskId);
  return node !== undefined && isInSubtree(tree, node, findNode(tree, task.id));
}

export function isTaskRunning(task: Task, user: User): boolean {
  return user.timerStartedAt !== null && user.timerTaskId === task.id;
}

/** Returns whether a plan may give `task` a time. */
export function isPlannable({ tables, user }: PlanningInput, task: Task): boolean {
  return (
    !isSomedayFor(task, user.id) &&
    !isWaiting(task, tables.contacts, user.id) &&
    !isTaskRunning(task, user)
  );
}

/** Returns whether `task` has a running timer, or an entry with a duration since `startMs`. */
export function hasTimeSince(
  { tables, user, nowMs }: PlanningInput,
  task: Task,
  startMs: number,
): boolean {
  const workedTaskIds = listEntriesInRange(tables.diaryEntries, { startMs, endMs: nowMs })
    .filter((entry) => entry.end > entry.start)
    .map((entry) => entry.taskId)
    .concat(user.timerTaskId);
  return workedTaskIds.some((taskId) => isTaskOrSubtask(tables, task, taskId));
}

/** Returns whether `item` is an open task's block that has ended with no time logged since it began. */
function hasSlipped(input: PlanningInput, item: ScheduleItem): boolean {
  return (
    item.endMs <= input.nowMs &&
    isTaskBlock(item) &&
    !isItemDone(item) &&
    !hasTimeSince(input, item.task, item.startMs)
  );
}

/** A block is current from one slot before its start. */
export type BlockStatus = "current" | "slipped";

export function getBlockStatus(input: PlanningInput, item: ScheduleItem): BlockStatus | undefined {
  if (hasSlipped(input, item)) {
    return "slipped";
  }
  const isNow = input.nowMs >= item.startMs - SLOT_MS && input.nowMs < item.endMs;
  return isNow && isTaskBlock(item) && !isItemDone(item) ? "current" : undefined;
}

export type RowBlock = TimeRange & { status: BlockStatus | undefined };

/** Returns, by task id, the block of `items` that the task's row shows: its next, or else its last. */
export function getRowBlocks(
  input: PlanningInput,
  items: readonly ScheduleItem[],
): Record<string, RowBlock> {
  const blocksByTaskId: Record<string, RowBlock> = {};
  for (const block of items.filter(isTaskBlock)) {
    const { task, startMs, endMs } = block;
    const previous = blocksByTaskId[task.id];
    if (!previous || previous.endMs <= input.nowMs) {
      blocksByTaskId[task.id] = { startMs, endMs, status: getBlockStatus(input, block) };
    }
  }
  return blocksByTaskId;
}

export function classifyDayItems(input: PlanningInput, date: CalendarDate): DayItems {
  const { user, nowMs } = input;
  const isMovable = (item: ScheduleItem): item is TaskBlock =>
    isTaskBlock(item) && !item.event?.recurrenceRule && isPlannable(input, item.task);
  const overlapsAny = ({ startMs, endMs }: TimeRange, others: readonly TimeRange[]): boolean =>
    others.some(
      (other) => getOverlapMinutes({ startMs: Math.max(startMs, nowMs), endMs }, other) > 0,
    );

  const items = listOccupyingItems(input, getDayRange(date, user.timeZone));
  const [endedItems, remainingItems] = partition(items, (item) => item.endMs <= nowMs);
  const fixed = remainingItems.filter((item): boolean => !isMovable(item));
  const events = fixed.filter((item) => item.task === null);
  const slipped = endedItems.filter(isMovable).filter((block) => hasSlipped(input, block));

  const dayItems: DayItems = { fixed, slipped, displaced: [], overlapping: [], fitting: [] };
  for (const block of sortBy(remainingItems.filter(isMovable), [({ task }) => task.priority])) {
    if (overlapsAny(block, events)) {
      dayItems.displaced.push(block);
    } else if (overlapsAny(block, fixed) || overlapsAny(block, dayItems.fitting)) {
      dayItems.overlapping.push(block);
    } else {
      dayItems.fitting.push(block);
    }
  }
  return dayItems;
}
