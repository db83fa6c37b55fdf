import { weakMapMemoize } from "reselect";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { overlapsRange } from "@/domain/diary/day";
import { listEntriesInRange } from "@/domain/diary/entries";
import { createEntry } from "@/domain/diary/entry-actions";
import { sumMinutesByDay } from "@/domain/diary/period";
import { findCompletedBlock } from "@/domain/recurrence/task-history";
import type { CalendarEvent, DiaryEntry, RowMap, Task, User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  getDayRange,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseTimeRange,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

import { getCoveredMinutes } from "./free-time";
import { isItemBusy, listTimedItems, type ScheduleItem } from "./items";

export type PlannedPeriod = { items: readonly ScheduleItem[]; minutesByDay: readonly number[] };

/** Returns the blocks and timed events of `dayCount` days. Overlapping items each count in full. */
export const getPlannedPeriod = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    events: RowMap<CalendarEvent>,
    userId: string,
    startDate: CalendarDate,
    dayCount: number,
    timeZone: string,
  ): PlannedPeriod => {
    const range = getDayRange(startDate, timeZone, dayCount);
    const items = listTimedItems(tasks, events, userId, range).filter(isItemBusy);
    return { items, minutesByDay: sumMinutesByDay(items, startDate, dayCount, timeZone) };
  },
);

/** Returns the entry for `item` among `overlappingEntries`. */
export function findItemEntry(
  item: ScheduleItem,
  overlappingEntries: readonly DiaryEntry[],
): DiaryEntry | undefined {
  return overlappingEntries.find((entry) =>
    item.task ? entry.taskId === item.task.id : entry.note === item.title,
  );
}

/** An item is logged if an entry for it overlaps it, or manual entries cover most of its time. */
function isItemLogged(item: ScheduleItem, entries: readonly DiaryEntry[]): boolean {
  // Comparing the strings first avoids parsing every entry for every item.
  const { start, end } = serializeTimeRange(item);
  const overlappingEntries = entries.filter(
    (entry) => entry.start < end && entry.end > start && overlapsRange(entry, item),
  );
  const hasOwnEntry = findItemEntry(item, overlappingEntries) !== undefined;
  const manualRanges = overlappingEntries
    .filter((entry) => entry.source === "manual")
    .map((entry) => parseTimeRange(entry.start, entry.end));
  const coveredMs = getCoveredMinutes(manualRanges, item) * MS_PER_MINUTE;
  return hasOwnEntry || coveredMs > (item.endMs - item.startMs) / 2;
}

function omitLoggedItems(
  items: readonly ScheduleItem[],
  entries: readonly DiaryEntry[],
): ScheduleItem[] {
  // A bulk completion writes one entry without a duration per task.
  const timedEntries = entries.filter((entry) => entry.end > entry.start);
  return items.filter((item) => !isItemLogged(item, timedEntries));
}

/** An item of a day or longer, such as a trip, is not continuous work. */
function hasLoggableDuration({ startMs, endMs }: TimeRange): boolean {
  return endMs > startMs && endMs - startMs < MS_PER_DAY;
}

/** Returns the `items` that have ended and have no entry among `entries`. */
export function listUnloggedItems(
  items: readonly ScheduleItem[],
  entries: readonly DiaryEntry[],
  nowMs: number,
): ScheduleItem[] {
  const endedItems = items.filter((item) => item.endMs <= nowMs && hasLoggableDuration(item));
  return omitLoggedItems(endedItems, entries);
}

/** Writes a manual entry with the times of each of `items` that has none yet. */
export function logPlannedItems(
  context: ActionContext,
  items: readonly ScheduleItem[],
): RowChange[] {
  if (items.length === 0) {
    return [];
  }
  const entries = listEntriesInRange(context.tables.diaryEntries, {
    startMs: Math.min(...items.map((item) => item.startMs)),
    endMs: Math.max(...items.map((item) => item.endMs)),
  });
  return omitLoggedItems(items, entries).flatMap(({ task, event, title, startMs, endMs }) =>
    createEntry(context, {
      ...serializeTimeRange({ startMs, endMs }),
      taskId: task?.id ?? null,
      // The time of a block counts under its task.
      contextId: task ? null : (event?.contextId ?? null),
      contactId: task ? null : (event?.contactId ?? null),
      note: task ? "" : title,
      rating: null,
    }),
  );
}

/** Returns the block that `task` had on `date`, among that day's `items`. */
export function findTaskBlock(
  task: Task,
  items: readonly ScheduleItem[],
  date: CalendarDate,
  user: User,
): TimeRange | null {
  const item = items.find((candidate) => candidate.task?.id === task.id);
  if (item) {
    return { startMs: item.startMs, endMs: item.endMs };
  }

  return findCompletedBlock(task, date, user.timeZone);
}
