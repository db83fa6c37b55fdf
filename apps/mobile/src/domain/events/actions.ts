import { isEqual, pick } from "es-toolkit";

import { getChangedFields } from "@/domain/changes/changed-fields";
import { type ActionContext, createRow, type RowChange, updateRow } from "@/domain/changes/changes";
import { type CalendarEvent, findActiveRow } from "@/domain/tables/rows";

import { deleteEventRow, updateEventRow } from "./series-changes";
import { type EventEdit, getOccurrenceTimes } from "./series-edits";
import { moveSeriesRows } from "./series-move";
import { findPartAt, getSeriesRule, isSeriesPart, listSeriesRows } from "./series-rows";
import { applyRuleChange, getRuleChange } from "./series-rule";
import {
  type EventScope,
  type EventTarget,
  hasEarlierOccurrence,
  type ScopeSelection,
  selectOccurrence,
  selectScope,
} from "./series-scope";

const SCHEDULE_FIELDS = [
  "start",
  "end",
  "allDay",
  "timeZone",
  "recurrenceRule",
  "movedDays",
] as const;

export function createEvent(
  context: ActionContext,
  fields: EventEdit & Pick<CalendarEvent, "title" | "start" | "end">,
): RowChange[] {
  return [createRow("events", context.createId(), { timeZone: context.user.timeZone, ...fields })];
}

/** Returns the change that gives `row` the schedule of `nextRow` and `details`, if it needs one. */
function updateSeriesRow(
  row: CalendarEvent,
  nextRow: CalendarEvent,
  details: EventEdit,
): RowChange[] {
  const hasNewExclusions = !isEqual(row.excludedOccurrenceStarts, nextRow.excludedOccurrenceStarts);
  const fields = {
    ...details,
    ...getChangedFields(pick(row, SCHEDULE_FIELDS), pick(nextRow, SCHEDULE_FIELDS)),
    // The server accepts moved exclusions only together with the times.
    ...(hasNewExclusions && pick(nextRow, ["start", "end", "excludedOccurrenceStarts"])),
  };
  return Object.keys(fields).length > 0 ? [updateEventRow(row, fields)] : [];
}

function editSeriesRows(
  context: ActionContext,
  { event, occurrenceStartMs }: EventTarget,
  { rows, targetRow }: ScopeSelection,
  edit: EventEdit,
): RowChange[] {
  const { start, end, allDay, recurrenceRule, ...details } = edit;
  const seriesRows = listSeriesRows(context.tables.events, event);
  const { timeZone } = findPartAt(seriesRows, event) ?? context.user;
  const before = { ...targetRow, ...getOccurrenceTimes(targetRow, occurrenceStartMs), timeZone };
  const after = { ...before, ...pick(edit, ["start", "end", "allDay"]) };
  const seriesRule = getSeriesRule(seriesRows, event);
  const ruleChange =
    seriesRule && recurrenceRule
      ? getRuleChange(seriesRule, recurrenceRule, { before, after })
      : null;
  if (ruleChange?.pattern || after.allDay !== before.allDay) {
    // The user chose the new days, or the new time of a former all-day event, in their own zone.
    after.timeZone = context.user.timeZone;
  }

  const movedRows = isEqual(before, after) ? rows : moveSeriesRows(rows, { before, after });
  const nextRows = ruleChange ? applyRuleChange(movedRows, ruleChange) : movedRows;
  const nextRowsById = new Map(nextRows.map((row) => [row.id, row]));
  return rows.flatMap((row) => {
    const nextRow = nextRowsById.get(row.id);
    return nextRow ? updateSeriesRow(row, nextRow, details) : deleteEventRow(row, context.nowMs);
  });
}

/** Deletes `rows`, except the occurrence at `occurrenceStartMs`, which leaves the series. */
function keepOnlyOccurrence(
  context: ActionContext,
  { rows, targetRow }: ScopeSelection,
  occurrenceStartMs: number,
  edit: EventEdit,
): RowChange[] {
  const { selection, changes } = selectOccurrence(context, targetRow, occurrenceStartMs);
  const remainder = { ...targetRow, splitIds: [...targetRow.splitIds, selection.id] };
  const otherRows = rows.filter((row) => row !== selection);
  return [
    ...changes,
    // With its own `deletedAt`, it is not deleted by a device that keeps a different occurrence.
    updateRow("events", selection.id, { ...edit, seriesId: null, deletedAt: null }),
    ...otherRows.map((row) => deleteEventRow(row === targetRow ? remainder : row, context.nowMs)),
  ];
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
  const selection = selectScope(context, target);
  const { rows, targetRow, changes: splitChanges } = selection;
  if (edit.recurrenceRule === null) {
    return [
      ...splitChanges,
      ...keepOnlyOccurrence(context, selection, target.occurrenceStartMs, edit),
    ];
  }
  if (edit.recurrenceRule && !rows.some(isSeriesPart)) {
    const { timeZone } = context.user;
    return [
      ...splitChanges,
      updateEventRow(targetRow, { ...edit, timeZone, seriesId: targetRow.id }),
    ];
  }
  const editChanges = editSeriesRows(context, target, selection, edit);
  return editChanges.length > 0 ? [...splitChanges, ...editChanges] : [];
}

export function deleteEvent(context: ActionContext, target: EventTarget): RowChange[] {
  if (!findActiveRow(context.tables.events, target.event.id)) {
    return [];
  }
  // A split before the first remaining occurrence would leave a row without occurrences.
  const isWholeSeries = target.scope === "following" && !hasEarlierOccurrence(context, target);
  const { rows, changes } = selectScope(
    context,
    isWholeSeries ? { ...target, scope: "all" } : target,
  );
  return [...changes, ...rows.map((row) => deleteEventRow(row, context.nowMs))];
}

/** Returns the scopes to offer for `edit` of an occurrence, or for its deletion if `edit` is null. */
export function listEventScopes(
  context: ActionContext,
  occurrence: Omit<EventTarget, "scope">,
  edit: EventEdit | null,
): EventScope[] {
  const rows = listSeriesRows(context.tables.events, occurrence.event);
  const isRepeating = rows.some(isSeriesPart);
  if (edit?.recurrenceRule === null && !hasEarlierOccurrence(context, occurrence)) {
    return ["all"];
  }
  if (edit?.recurrenceRule !== undefined) {
    return isRepeating ? ["following", "all"] : ["this"];
  }
  const isSeries = isRepeating || rows.length > 1;
  // A rule that keeps its days cannot follow a move to another day.
  const canChangeSeries =
    !edit || editEvent(context, { ...occurrence, scope: "all" }, edit).length > 0;
  return isSeries && canChangeSeries ? ["this", "following", "all"] : ["this"];
}
