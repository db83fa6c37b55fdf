// Every change to a repeating event either splits occurrences into a new row or updates an entire
// row. Its `base` field contains the row's previous schedule, so that the server can rebase the
// change onto a series that another device has concurrently split or moved.
import { pick } from "es-toolkit";

import {
  createRow,
  deleteRow,
  type Fields,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import { withNotesBase } from "@/domain/changes/notes";
import { diffExclusions } from "@/domain/changes/occurrence-exclusions";
import type { CalendarEvent } from "@/domain/tables/rows";
import { formatInstant } from "@/lib/time";

import { type EventEdit, getOccurrenceTimes, splitSeries } from "./series-edits";
import { getSeriesId } from "./series-rows";

/** `selection` is the row that contains the selected occurrences after `changes`. */
export type Split = { selection: CalendarEvent; changes: RowChange[] };

const BASE_FIELDS = ["start", "end", "allDay", "timeZone", "movedDays", "splitIds"] as const;
const COPIED_FIELDS = [
  "title",
  "start",
  "end",
  "allDay",
  "contextId",
  "contactId",
  "taskId",
  "location",
  "notes",
  "timeZone",
  "reminderMinutesBefore",
  "recurrenceRule",
  "excludedOccurrenceStarts",
  "movedDays",
  "splitIds",
] as const;

function writeFields(event: CalendarEvent, fields: Fields<"events">): RowChange {
  const { id, recurrenceRule } = event;
  if (!recurrenceRule) {
    return updateRow("events", id, fields);
  }
  const base = { ...pick(event, BASE_FIELDS), recurrenceRule };
  return updateRow("events", id, { ...fields, base });
}

export function updateEventRow(event: CalendarEvent, edit: EventEdit): RowChange {
  const { excludedOccurrenceStarts: nextStarts, ...fields } = edit;
  const patch = nextStarts && {
    occurrenceExclusions: diffExclusions(event.excludedOccurrenceStarts, nextStarts),
  };
  return withNotesBase(writeFields(event, { ...fields, ...patch }), event.notes);
}

export function deleteEventRow(event: CalendarEvent, nowMs: number): RowChange {
  // A delete operation has no fields, so it cannot include `base`.
  return event.recurrenceRule
    ? writeFields(event, { deletedAt: formatInstant(nowMs) })
    : deleteRow("events", event.id);
}

function buildSplit(
  event: CalendarEvent,
  remainderFields: Fields<"events">,
  selection: CalendarEvent,
): Split {
  return {
    selection,
    changes: [
      createRow("events", selection.id, {
        ...pick(selection, COPIED_FIELDS),
        seriesId: getSeriesId(event),
      }),
      writeFields(event, { ...remainderFields, splitIds: [...event.splitIds, selection.id] }),
    ],
  };
}

export function splitOffOccurrence(event: CalendarEvent, startMs: number, newId: string): Split {
  const occurrence = {
    ...event,
    ...getOccurrenceTimes(event, startMs),
    id: newId,
    recurrenceRule: null,
    excludedOccurrenceStarts: [],
    splitIds: [],
  };
  return buildSplit(event, { occurrenceExclusions: { [occurrence.start]: true } }, occurrence);
}

export function splitOffFollowing(
  event: CalendarEvent,
  rule: string,
  startMs: number,
  newId: string,
): Split {
  const { earlierRule, laterEvent } = splitSeries(event, rule, startMs);
  return buildSplit(event, { recurrenceRule: earlierRule }, { ...laterEvent, id: newId });
}
