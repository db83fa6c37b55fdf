import type { EntryFields } from "@/domain/diary/entry-actions";
import { parseTimeRange, serializeTimeRange, type TimeRange } from "@/lib/time";

/** The start and the end are one form field, because they are validated together. */
export type EntryValues = Omit<EntryFields, "start" | "end"> & { range: TimeRange };

export function getEntryValues({ start, end, note, taskId, rating }: EntryFields): EntryValues {
  return { range: parseTimeRange(start, end), note, taskId, rating };
}

export function getEntryFields({ range, note, taskId, rating }: EntryValues): EntryFields {
  return { ...serializeTimeRange(range), note: note.trim(), taskId, rating };
}
