import { omit, pick } from "es-toolkit";

import {
  type ActionContext,
  createRow,
  deleteRow,
  type RowChange,
  updateRow,
} from "@/domain/changes";
import { diffExclusions } from "@/domain/occurrence-exclusions";
import { type CalendarEvent, findActiveRow } from "@/domain/rows";
import { formatInstant, serializeTimeRange, type TimeRange } from "@/lib/time";

import {
  alignFirstOccurrence,
  type EventEdit,
  getOccurrenceTimes,
  getSeriesFields,
  hasEarlierOccurrence,
  splitSeries,
} from "./series-edits";

export type EventScope = "this" | "following" | "all";

/** The occurrence that the user acted on. `scope` is ignored if the event does not repeat. */
export type EventTarget = { eventId: string; occurrenceStartMs: number; scope: EventScope };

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
] as const;

export function createEvent(
  context: ActionContext,
  fields: EventEdit & Pick<CalendarEvent, "title" | "start" | "end">,
): RowChange[] {
  return [createRow("events", context.createId(), { timeZone: context.user.timeZone, ...fields })];
}

function excludeOccurrence(event: CalendarEvent, occurrenceStartMs: number): RowChange {
  return updateRow("events", event.id, {
    occurrenceExclusions: { [formatInstant(occurrenceStartMs)]: true },
  });
}

/** Sends changed exclusions as a patch, since a whole list would overwrite another device's. */
function updateSeries(event: CalendarEvent, edit: EventEdit): RowChange {
  const { excludedOccurrenceStarts: nextStarts, ...fields } = edit;
  if (!nextStarts) {
    return updateRow("events", event.id, fields);
  }
  const occurrenceExclusions = diffExclusions(event.excludedOccurrenceStarts, nextStarts);
  return updateRow("events", event.id, { ...fields, occurrenceExclusions });
}

function resolveScope(event: CalendarEvent, { scope, occurrenceStartMs }: EventTarget): EventScope {
  return scope === "following" && !hasEarlierOccurrence(event, occurrenceStartMs) ? "all" : scope;
}

/** Applies `edit`, which holds only the changed fields, to the occurrences in `target.scope`. */
export function editEvent(
  context: ActionContext,
  target: EventTarget,
  edit: EventEdit,
): RowChange[] {
  const event = findActiveRow(context.tables.events, target.eventId);
  if (!event || Object.keys(edit).length === 0) {
    return [];
  }
  const { timeZone } = context.user;
  if (!event.recurrenceRule) {
    return [updateRow("events", event.id, edit.recurrenceRule ? { ...edit, timeZone } : edit)];
  }

  const { occurrenceStartMs } = target;
  switch (resolveScope(event, target)) {
    case "this":
      return [
        createRow("events", context.createId(), {
          ...pick(event, COPIED_FIELDS),
          ...getOccurrenceTimes(event, occurrenceStartMs),
          ...omit(edit, ["recurrenceRule"]),
        }),
        excludeOccurrence(event, occurrenceStartMs),
      ];
    case "following": {
      const { earlierRule, laterEvent } = splitSeries(
        event,
        event.recurrenceRule,
        occurrenceStartMs,
      );
      return [
        createRow("events", context.createId(), {
          ...pick(laterEvent, [...COPIED_FIELDS, "recurrenceRule", "excludedOccurrenceStarts"]),
          ...getSeriesFields(laterEvent, occurrenceStartMs, edit, timeZone),
        }),
        updateRow("events", event.id, { recurrenceRule: earlierRule }),
      ];
    }
    case "all": {
      const fields = getSeriesFields(event, occurrenceStartMs, edit, timeZone);
      const firstTimes = edit.recurrenceRule
        ? alignFirstOccurrence({ ...event, ...fields }, edit.recurrenceRule)
        : null;
      return [updateSeries(event, { ...fields, ...firstTimes })];
    }
  }
}

/** Moves or resizes the occurrence of `target` to `range`. */
export function moveEvent(
  context: ActionContext,
  target: EventTarget,
  range: TimeRange,
): RowChange[] {
  return editEvent(context, target, serializeTimeRange(range));
}

export function deleteEvent(context: ActionContext, target: EventTarget): RowChange[] {
  const event = findActiveRow(context.tables.events, target.eventId);
  if (!event) {
    return [];
  }
  const scope = resolveScope(event, target);
  if (!event.recurrenceRule || scope === "all") {
    return [deleteRow("events", event.id)];
  }
  if (scope === "this") {
    return [excludeOccurrence(event, target.occurrenceStartMs)];
  }

  const { earlierRule } = splitSeries(event, event.recurrenceRule, target.occurrenceStartMs);
  return [updateRow("events", event.id, { recurrenceRule: earlierRule })];
}
