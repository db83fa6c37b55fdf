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

import { type EntryTimes, findLatestEndMs, getEntryMinutes } from "./entries";

export type EntryFields = Pick<
  DiaryEntry,
  "start" | "end" | "note" | "taskId" | "contextId" | "contactId" | "rating"
>;

/** A manual entry must have a duration. An automatic one may have none. */
export function areEntryTimesValid(
  { start, end }: EntryTimes,
  source: DiaryEntry["source"],
): boolean {
  return source === "manual" ? getEntryMinutes({ start, end }) > 0 : end >= start;
}

/**
 * Returns the default times of a new entry on `date`. It starts at the end of the day's last entry,
 * and ends now if `date` is today, otherwise after one hour.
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

/** Returns the fields of another entry for the same work. A deleted task's title becomes its note. */
export function getWorkFields(entry: DiaryEntry): Omit<EntryFields, "start" | "end" | "rating"> {
  const { taskId, contextId, contactId } = entry;
  return { taskId, contextId, contactId, note: entry.taskTitle ?? entry.note };
}

export function createEntry(context: ActionContext, fields: EntryFields): RowChange[] {
  return [createRow("diaryEntries", context.createId(), { ...fields, source: "manual" })];
}

/**
 * `fields` contains only the changed fields, and both or neither of `start` and `end`. Writing the
 * times confirms an estimate, and writing `taskId` drops the title of a deleted task.
 */
export function editEntry(entryId: string, fields: Partial<EntryFields>): RowChange[] {
  if (Object.keys(fields).length === 0) {
    return [];
  }
  return [
    updateRow("diaryEntries", entryId, {
      ...fields,
      ...("start" in fields && { isEstimated: false }),
      ...("taskId" in fields && { taskTitle: null }),
    }),
  ];
}

export function deleteEntry(entryId: string): RowChange[] {
  return [deleteRow("diaryEntries", entryId)];
}
