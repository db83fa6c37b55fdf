import { pick } from "es-toolkit";

import { getChangedFields } from "@/domain/changes/changed-fields";
import type { EntryFields } from "@/domain/diary/entry-actions";
import type { EventItem } from "@/domain/schedule/items";
import type { DiaryEntry } from "@/domain/tables/rows";
import { parseTimeRange, serializeTimeRange, type TimeRange } from "@/lib/time";

const UNCONVERTED_FIELDS = ["taskId", "contextId", "contactId", "rating"] as const;

/** The start and the end are one form field, because they are validated together. */
export type EntryValues = Omit<EntryFields, "start" | "end"> & {
  range: TimeRange;
  /** Whether the user has confirmed the unchanged times of an estimate. */
  isConfirmed: boolean;
  /** The title of the entry's deleted task, until another task or none is chosen. */
  formerTaskTitle: string | null;
};

export function getNewEntryValues(range: TimeRange, taskId: string | null): EntryValues {
  const references = { taskId, formerTaskTitle: null, contextId: null, contactId: null };
  return { ...references, range, isConfirmed: false, note: "", rating: null };
}

/** An all-day `item` has no times of its own, so its entry gets `defaultRange`. */
export function getEventEntryValues(item: EventItem, defaultRange: TimeRange): EntryValues {
  const range = item.isAllDay ? defaultRange : pick(item, ["startMs", "endMs"]);
  const references = pick(item.event, ["contextId", "contactId"]);
  return { ...getNewEntryValues(range, null), ...references, note: item.title };
}

export function getEntryValues(entry: DiaryEntry): EntryValues {
  return {
    ...pick(entry, UNCONVERTED_FIELDS),
    range: parseTimeRange(entry.start, entry.end),
    isConfirmed: false,
    note: entry.note,
    formerTaskTitle: entry.taskTitle,
  };
}

export function getEntryFields(values: EntryValues): EntryFields {
  return {
    ...pick(values, UNCONVERTED_FIELDS),
    ...serializeTimeRange(values.range),
    note: values.note.trim(),
  };
}

/** Returns the fields to write when the form of an existing entry is saved. */
export function getEditedFields(
  initialValues: EntryValues,
  values: EntryValues,
): Partial<EntryFields> {
  return {
    ...getChangedFields(getEntryFields(initialValues), getEntryFields(values)),
    ...(values.isConfirmed && serializeTimeRange(values.range)),
    // The `taskId` of an entry whose task was deleted is null already, so "No task" is no change.
    ...(values.formerTaskTitle !== initialValues.formerTaskTitle && { taskId: values.taskId }),
  };
}
