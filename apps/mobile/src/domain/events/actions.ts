import { type ActionContext, createRow, type RowChange, updateRow } from "@/domain/changes/changes";
import { type CalendarEvent, findActiveRow } from "@/domain/tables/rows";
import { serializeTimeRange, type TimeRange } from "@/lib/time";

import {
  deleteEventRow,
  type Split,
  splitOffFollowing,
  splitOffOccurrence,
  updateEventRow,
} from "./series-changes";
import {
  alignFirstOccurrence,
  type EventEdit,
  getSeriesFields,
  hasEarlierOccurrence,
} from "./series-edits";

export type EventScope = "this" | "following" | "all";

/**
 * The occurrence that the user acted on. `event` is the row as it was displayed, because a sync may
 * split or move the series while a form is open. `scope` is ignored if the event does not repeat.
 */
export type EventTarget = { event: CalendarEvent; occurrenceStartMs: number; scope: EventScope };

export function createEvent(
  context: ActionContext,
  fields: EventEdit & Pick<CalendarEvent, "title" | "start" | "end">,
): RowChange[] {
  return [createRow("events", context.createId(), { timeZone: context.user.timeZone, ...fields })];
}

/** Splits the occurrences in `target.scope` into a new row, unless they are the entire series. */
function selectOccurrences(context: ActionContext, target: EventTarget): Split {
  const { event, occurrenceStartMs, scope } = target;
  const rule = event.recurrenceRule;
  if (rule && scope === "this") {
    return splitOffOccurrence(event, occurrenceStartMs, context.createId());
  }
  if (rule && scope === "following" && hasEarlierOccurrence(event, occurrenceStartMs)) {
    return splitOffFollowing(event, rule, occurrenceStartMs, context.createId());
  }
  return { selection: event, changes: [] };
}

/** Removing the recurrence rule keeps only the occurrence of `target`. */
function keepOnlyOccurrence(
  context: ActionContext,
  event: CalendarEvent,
  occurrenceStartMs: number,
  edit: EventEdit,
): RowChange[] {
  const { selection, changes } = splitOffOccurrence(event, occurrenceStartMs, context.createId());
  const remainder = { ...event, splitIds: [...event.splitIds, selection.id] };
  return [
    ...changes,
    // An explicit `deletedAt` wins over a deletion by a device that keeps a different occurrence.
    updateRow("events", selection.id, { ...edit, deletedAt: null }),
    deleteEventRow(remainder, context.nowMs),
  ];
}

function editAllOccurrences(
  context: ActionContext,
  event: CalendarEvent,
  occurrenceStartMs: number,
  edit: EventEdit,
): RowChange[] {
  const { timeZone } = context.user;
  if (!event.recurrenceRule) {
    return [updateEventRow(event, edit.recurrenceRule ? { ...edit, timeZone } : edit)];
  }
  if (edit.recurrenceRule === null) {
    return keepOnlyOccurrence(context, event, occurrenceStartMs, edit);
  }
  const fields = getSeriesFields(event, occurrenceStartMs, edit, timeZone);
  const firstTimes = edit.recurrenceRule
    ? alignFirstOccurrence({ ...event, ...fields }, edit.recurrenceRule)
    : null;
  return [updateEventRow(event, { ...fields, ...firstTimes })];
}

/** Applies `edit`, which contains only the changed fields, to the occurrences in `target.scope`. */
export function editEvent(
  context: ActionContext,
  target: EventTarget,
  edit: EventEdit,
): RowChange[] {
  if (!findActiveRow(context.tables.events, target.event.id) || Object.keys(edit).length === 0) {
    return [];
  }
  const { selection, changes } = selectOccurrences(context, target);
  return [...changes, ...editAllOccurrences(context, selection, target.occurrenceStartMs, edit)];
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
  if (!findActiveRow(context.tables.events, target.event.id)) {
    return [];
  }
  const { selection, changes } = selectOccurrences(context, target);
  return [...changes, deleteEventRow(selection, context.nowMs)];
}
