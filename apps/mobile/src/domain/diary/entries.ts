import { compact, maxBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { SERVER_CONSTANTS } from "@/api/field-limits.generated";
import { createPeriodIndex } from "@/domain/tables/period-index";
import type { DiaryEntry, RowMap, Task } from "@/domain/tables/rows";
import {
  type CalendarDate,
  floorToMinute,
  formatInstant,
  getDayRange,
  MS_PER_MINUTE,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

export type EntryTimes = Pick<DiaryEntry, "start" | "end">;

/** Returns the start and the end as they are shown, without seconds. */
export function getEntryRange({ start, end }: EntryTimes): TimeRange {
  return { startMs: floorToMinute(Date.parse(start)), endMs: floorToMinute(Date.parse(end)) };
}

export function getEntryMinutes(times: EntryTimes): number {
  const { startMs, endMs } = getEntryRange(times);
  return (endMs - startMs) / MS_PER_MINUTE;
}

/** Such an entry is probably a forgotten timer or a wrong date. */
export function isImplausiblyLong(times: EntryTimes): boolean {
  return getEntryMinutes(times) > SERVER_CONSTANTS.MAX_UNCONFIRMED_MINUTES;
}

const listEntriesInPeriod = createPeriodIndex<DiaryEntry>((entry) => entry);

/**
 * Returns the active entries with time in `range`, unsorted. An entry without a duration belongs
 * to the range that contains its start.
 */
export function listEntriesInRange(entries: RowMap<DiaryEntry>, range: TimeRange): DiaryEntry[] {
  const { start, end } = serializeTimeRange(range);
  const firstMinuteEnd = formatInstant(range.startMs + MS_PER_MINUTE);
  return listEntriesInPeriod(entries, { start, end }).filter(
    (entry) => (entry.start >= start || entry.end >= firstMinuteEnd) && entry.start < end,
  );
}

/** Returns the entries of the `dayCount` days from `startDate`. */
export const listPeriodEntries = weakMapMemoize(
  (
    entries: RowMap<DiaryEntry>,
    startDate: CalendarDate,
    dayCount: number,
    timeZone: string,
  ): readonly DiaryEntry[] =>
    listEntriesInRange(entries, getDayRange(startDate, timeZone, dayCount)),
);

/** Returns the title of the entry's task, also after that task was deleted; null if it had none. */
export function getEntryTaskTitle(entry: DiaryEntry, tasks: RowMap<Task>): string | null {
  const task = entry.taskId === null ? undefined : tasks.get(entry.taskId);
  return task?.title ?? entry.taskTitle;
}

/** Returns the first line of `note`, which names work without a task; null if it is blank. */
export function getNoteTitle(note: string): string | null {
  return note.trim().split("\n", 1)[0] || null;
}

/** Returns the lines of `note` after the one that `getNoteTitle` returns, without blank ones. */
export function listNoteDetails(note: string): string[] {
  return compact(note.split("\n").map((line) => line.trim())).slice(1);
}

/** Returns the latest end among the entries of `day`, ignoring those after `maxEndMs`. */
export function findLatestEndMs(
  entries: RowMap<DiaryEntry>,
  day: TimeRange,
  maxEndMs: number,
): number | undefined {
  const endsMs = listEntriesInRange(entries, day)
    .map((entry) => Date.parse(entry.end))
    .filter((endMs) => endMs <= maxEndMs);
  return maxBy(endsMs, (endMs) => endMs);
}
