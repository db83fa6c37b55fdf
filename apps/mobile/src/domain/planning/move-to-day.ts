import { groupBy, partition } from "es-toolkit";

import { applyChanges } from "@/domain/changes/apply-changes";
import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { moveItem, scheduleTask } from "@/domain/schedule/actions";
import {
  findFreeRange,
  isRangeFree,
  listFreeRanges,
  subtractRange,
} from "@/domain/schedule/free-time";
import { findMainBlock, isTaskBlock, type TaskBlock } from "@/domain/schedule/items";
import { DEFAULT_BLOCK_MS, roundUpToSlot, SLOT_MS } from "@/domain/schedule/slots";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";
import {
  type CalendarDate,
  getDateInZone,
  getDayRange,
  getOverlapMinutes,
  isSameRange,
  moveRangeToDate,
  type TimeRange,
} from "@/lib/time";

import {
  getEstimatedDurationMs,
  getWorkingHours,
  listOccupyingItems,
  type PlanningInput,
} from "./working-hours";

/** A block that needs a time: an existing one, or a new one for `task` if `block` is null. */
export type BlockRequest = { task: Task; block: TaskBlock | null; durationMs: number };

export type TimedBlock = BlockRequest & TimeRange;

export type DayMoveOptions = {
  /** The blocks that move. By default, a task's blocks of today, or else its main block. */
  blocks?: readonly TaskBlock[];
  /** Moves a later due date, which otherwise stays as a deadline, and a block that would miss it. */
  movesDeadline?: boolean;
};

export function createBlockRequest(task: Task, block: TaskBlock | null): BlockRequest {
  return {
    task,
    block,
    durationMs: block ? block.endMs - block.startMs : getEstimatedDurationMs(task),
  };
}

export function writeBlock(context: ActionContext, timedBlock: TimedBlock): RowChange[] {
  if (!timedBlock.block) {
    return scheduleTask(context, timedBlock.task.id, timedBlock);
  }
  return isSameRange(timedBlock.block, timedBlock)
    ? []
    : moveItem(context, timedBlock.block, timedBlock);
}

/** Returns `date` from the start of the working hours, or today from the next slot, to midnight. */
function getSearchBounds({ user, nowMs }: PlanningInput, date: CalendarDate): TimeRange {
  const { startMs } = getWorkingHours(user, date);
  const { endMs } = getDayRange(date, user.timeZone);
  const isUnderway = nowMs > startMs && nowMs < endMs;
  return { startMs: isUnderway ? Math.min(roundUpToSlot(nowMs), endMs - SLOT_MS) : startMs, endMs };
}

/** Covers the day after `date` too, because a block can cross midnight. */
function listFreeTime(
  input: PlanningInput,
  date: CalendarDate,
  requests: readonly BlockRequest[],
): TimeRange[] {
  const range = getDayRange(date, input.user.timeZone, 2);
  const movedKeys = new Set(requests.map(({ block }) => block?.key));
  const movedTasks = new Set<Task | null>(requests.map(({ task }) => task));
  const otherItems = listOccupyingItems(input, range).filter((item) =>
    item.isFutureOccurrence ? !movedTasks.has(item.task) : !movedKeys.has(item.key),
  );
  return listFreeRanges(otherItems, range);
}

/**
 * Gives each request a time on `date`: its block's time of day if that is free and not past, or else
 * the first free time. On a full day it overlaps other items.
 */
function assignBlockTimes(
  input: PlanningInput,
  date: CalendarDate,
  requests: readonly BlockRequest[],
): TimedBlock[] {
  const bounds = getSearchBounds(input, date);
  let freeRanges = listFreeTime(input, date, requests);

  function findSameTime({ block }: BlockRequest): TimeRange | null {
    const range = block && moveRangeToDate(block, date, input.user.timeZone);
    return range && range.startMs >= input.nowMs ? range : null;
  }

  function findOtherTime(request: BlockRequest): TimeRange {
    const firstRange = { startMs: bounds.startMs, endMs: bounds.startMs + request.durationMs };
    return (
      findFreeRange(freeRanges, bounds, request.durationMs) ?? findSameTime(request) ?? firstRange
    );
  }

  function reserveRange(request: BlockRequest, range: TimeRange): TimedBlock {
    freeRanges = subtractRange(freeRanges, range);
    return { ...request, ...range };
  }

  // These are reserved first, so that no other request takes their time.
  const sameTimeBlocks = requests.map((request) => {
    const range = findSameTime(request);
    return range && isRangeFree(freeRanges, range) ? reserveRange(request, range) : null;
  });
  return requests.map(
    (request, index) => sameTimeBlocks[index] ?? reserveRange(request, findOtherTime(request)),
  );
}

/** Writes `timedBlocks`, which are blocks of `task`, and the fields that list it on `date`. */
export function writeDayMove(
  context: ActionContext,
  task: Task,
  date: CalendarDate,
  timedBlocks: readonly TimedBlock[],
  { movesDeadline = false }: DayMoveOptions = {},
): RowChange[] {
  const { dueDate, deferUntilDate } = task;
  const becomesDue = dueDate === null ? timedBlocks.length === 0 : dueDate < date || movesDeadline;
  const changes = [
    ...timedBlocks.flatMap((timedBlock) => writeBlock(context, timedBlock)),
    ...editTask(context, task.id, {
      isSomeday: false,
      ...(becomesDue && { dueDate: date }),
      ...(deferUntilDate !== null && deferUntilDate > date && { deferUntilDate: null }),
    }),
  ];
  // A separate update of `deferUntilDate` would apply to the whole series of a repeating task.
  const [taskChanges, eventChanges] = partition(changes, ({ table }) => table === "tasks");
  const taskFields = Object.assign({}, ...taskChanges.map(({ fields }) => fields));
  return taskChanges.length > 0
    ? [updateRow("tasks", task.id, taskFields), ...eventChanges]
    : eventChanges;
}

function listTodayBlocks(input: PlanningInput): TaskBlock[] {
  const { timeZone } = input.user;
  const today = getDayRange(getDateInZone(input.nowMs, timeZone), timeZone);
  return listOccupyingItems(input, today).filter(isTaskBlock);
}

/** Moves the open tasks of `taskIds` so that each is listed on `date`. */
export function moveTasksToDay(
  context: ActionContext,
  taskIds: readonly string[],
  date: CalendarDate,
  options: DayMoveOptions = {},
): RowChange[] {
  const { tables, user } = context;
  const selectedBlocks = options.blocks ?? listTodayBlocks(context);
  const dayEndMs = getDayRange(date, user.timeZone).endMs;

  function listRequests(task: Task): BlockRequest[] {
    const blocks = selectedBlocks.filter((block) => block.task.id === task.id);
    if (blocks.length > 0) {
      return blocks.map((block) => createBlockRequest(task, block));
    }
    const mainBlock = findMainBlock(task, tables.events, user.id);
    const movesMainBlock =
      mainBlock !== null &&
      (!options.blocks || (options.movesDeadline && mainBlock.startMs >= dayEndMs));
    const keepsDeadline = task.dueDate !== null && task.dueDate > date && !options.movesDeadline;
    const needsBlock = isTaskOwner(task, user.id) ? keepsDeadline : task.dueDate !== date;
    return movesMainBlock || needsBlock ? [createBlockRequest(task, mainBlock)] : [];
  }

  const tasks = taskIds
    .flatMap((taskId) => findActiveTask(tables.tasks, taskId) ?? [])
    .filter((task) => task.status !== "done");
  const timedBlocks = assignBlockTimes(context, date, tasks.flatMap(listRequests));
  const blocksByTaskId = groupBy(timedBlocks, ({ task }) => task.id);
  return tasks.flatMap((task) =>
    writeDayMove(context, task, date, blocksByTaskId[task.id] ?? [], options),
  );
}

/** Returns the times that `changes` give to blocks. */
export function listWrittenRanges(changes: readonly RowChange[]): TimeRange[] {
  return changes.flatMap(({ fields }) => {
    const start = fields.scheduledStart ?? fields.start;
    const end = fields.scheduledEnd ?? fields.end;
    return typeof start === "string" && typeof end === "string"
      ? { startMs: Date.parse(start), endMs: Date.parse(end) }
      : [];
  });
}

/** Returns whether `changes` put a block on another item, as a move to a full day does. */
export function causesOverlap(context: ActionContext, changes: RowChange[]): boolean {
  const input = { ...context, tables: applyChanges(context, changes) };
  return listWrittenRanges(changes).some((range) => {
    const items = listOccupyingItems(input, range);
    // One of them is the block itself.
    return items.filter((item) => getOverlapMinutes(item, range) > 0).length > 1;
  });
}

/** Returns the next free time today, after the request's block if that is today; null if none. */
export function findTimeLaterToday(input: PlanningInput, request: BlockRequest): TimedBlock | null {
  const today = getDateInZone(input.nowMs, input.user.timeZone);
  const { startMs, endMs } = getSearchBounds(input, today);
  const blockEndMs = request.block && request.block.startMs < endMs ? request.block.endMs : 0;
  const bounds = { startMs: Math.max(startMs, input.nowMs, blockEndMs), endMs };
  const range = findFreeRange(listFreeTime(input, today, [request]), bounds, request.durationMs);
  return range ? { ...request, ...range } : null;
}

/** Gives a task a block on `date` and keeps its due date. A first block has the default length. */
export function scheduleTaskOnDate(
  context: ActionContext,
  taskId: string,
  date: CalendarDate,
): RowChange[] {
  const { tables, user } = context;
  const task = findActiveTask(tables.tasks, taskId);
  if (!task) {
    return [];
  }
  const block = findMainBlock(task, tables.events, user.id);
  const request = block
    ? createBlockRequest(task, block)
    : { task, block, durationMs: DEFAULT_BLOCK_MS };
  return assignBlockTimes(context, date, [request]).flatMap((timedBlock) =>
    writeBlock(context, timedBlock),
  );
}
