import {
  type ActionContext,
  createRow,
  deleteRow,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import type { DiaryEntry, RowMap, User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  floorToMinute,
  getDayRange,
  getInstantMs,
  MS_PER_HOUR,
  type TimeRange,
} from "@/lib/time";

import { type EntryTimes, findLatestEndMs } from "./entries";

export type EntryFields = Pick<DiaryEntry, "start" | "end" | "note" | "taskId" | "rating">;

/** A manual entry must have a duration. An automatic one may have none. */
export function areEntryTimesValid(
  { start, end }: EntryTimes,
  source: DiaryEntry["source"],
): boolean {
  return source === "manual" ? end > start : end >= start;
}

/**
 * Returns the times that a new entry on `date` starts with. It follows the day's last entry, and
 * lasts until now on today and an hour on any other day.
 */
export function getNewEntryRange(
  entries: RowMap<DiaryEntry>,
  user: User,
  date: CalendarDate,
  nowMs: number,
): TimeRange {
  const day = getDayRange(date, user.timeZone);
  if (nowMs < day.startMs || nowMs >= day.endMs) {
    const workdayStartMs = getInstantMs(date, user.workdayStartMinute, user.timeZone);
    const startMs = floorToMinute(findLatestEndMs(entries, day, day.endMs - 1) ?? workdayStartMs);
    return { startMs, endMs: startMs + MS_PER_HOUR };
  }
  const endMs = floorToMinute(nowMs);
  const startMs = floorToMinute(findLatestEndMs(entries, day, endMs - 1) ?? endMs - MS_PER_HOUR);
  return { startMs, endMs };
}

export function createEntry(context: ActionContext, fields: EntryFields): RowChange[] {
  return [createRow("diaryEntries", context.createId(), { ...fields, source: "manual" })];
}

/** Writes `fields`, which holds only the changed fields, with `start` and `end` together. */
export function editEntry(entryId: string, fields: Partial<EntryFields>): RowChange[] {
  return Object.keys(fields).length > 0 ? [updateRow("diaryEntries", entryId, fields)] : [];
}

export function deleteEntry(entryId: string): RowChange[] {
  return [deleteRow("diaryEntries", entryId)];
}
