import { type ActionContext, createRow, deleteRow, type RowChange, updateRow } from "../changes";
import type { DiaryEntry } from "../rows";
import type { EntryTimes } from "./entries";

export type EntryFields = Pick<DiaryEntry, "start" | "end" | "note" | "taskId" | "rating">;

/** A manual entry must have a duration. An automatic one may have none. */
export function areEntryTimesValid(
  { start, end }: EntryTimes,
  source: DiaryEntry["source"],
): boolean {
  return source === "manual" ? end > start : end >= start;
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
