import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { expandEventOccurrences, getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { findNextOccurrenceStart } from "@/domain/recurrence/series";
import type { CalendarEvent } from "@/domain/tables/rows";
import { convertFromWallClockMs, convertToWallClockMs } from "@/lib/time";

import { type Split, splitOffFollowing, splitOffOccurrence } from "./series-changes";
import { listSeriesRows } from "./series-rows";

export type EventScope = "this" | "following" | "all";

/**
 * The occurrence that the user acted on, with `event` as it was shown: a sync may have split or
 * moved the series while a form was open. `scope` has no effect on an event outside a series.
 */
export type EventTarget = { event: CalendarEvent; occurrenceStartMs: number; scope: EventScope };

export type ScopeSelection = {
  /** The rows that contain exactly the occurrences in the scope after `changes`, in start order. */
  rows: CalendarEvent[];
  /** The one of `rows` that contains the target's occurrence. */
  targetRow: CalendarEvent;
  changes: RowChange[];
};

/** Compares wall-clock times, since an all-day row is stored in UTC and a timed one is not. */
function selectFollowing(
  context: ActionContext,
  row: CalendarEvent,
  target: EventTarget,
): Split | null {
  const fromMs = convertToWallClockMs(target.occurrenceStartMs, getEventTimeZone(target.event));
  const timeZone = getEventTimeZone(row);
  const wallClockStartMs = convertToWallClockMs(Date.parse(row.start), timeZone);
  const rule = row.recurrenceRule;
  if (wallClockStartMs >= fromMs) {
    return { selection: row, changes: [] };
  }
  if (!rule) {
    return null;
  }
  if (row === target.event) {
    return splitOffFollowing(row, rule, target.occurrenceStartMs, context.createId());
  }
  const nextMs = findNextOccurrenceStart({ rule, wallClockStartMs, timeZone }, fromMs);
  return nextMs === undefined
    ? null
    : splitOffFollowing(row, rule, convertFromWallClockMs(nextMs, timeZone), context.createId());
}

/** Gives one occurrence of `event` a row of its own, unless it is the whole event. */
export function selectOccurrence(
  context: ActionContext,
  event: CalendarEvent,
  occurrenceStartMs: number,
): Split {
  return event.recurrenceRule
    ? splitOffOccurrence(event, occurrenceStartMs, context.createId())
    : { selection: event, changes: [] };
}

/** Splits the series of `target` so that the occurrences in its scope have rows of their own. */
export function selectScope(context: ActionContext, target: EventTarget): ScopeSelection {
  const { event, occurrenceStartMs, scope } = target;
  if (scope === "this") {
    const { selection, changes } = selectOccurrence(context, event, occurrenceStartMs);
    return { rows: [selection], targetRow: selection, changes };
  }
  const rows = listSeriesRows(context.tables.events, event);
  if (scope === "all") {
    return { rows, targetRow: event, changes: [] };
  }

  const splits = rows.map((row) => selectFollowing(context, row, target));
  return {
    rows: splits.flatMap((split) => split?.selection ?? []),
    targetRow: splits[rows.indexOf(event)]?.selection ?? event,
    changes: splits.flatMap((split) => split?.changes ?? []),
  };
}

/** Returns whether any occurrence of the series of `event` starts before `occurrenceStartMs`. */
export function hasEarlierOccurrence(
  { tables }: Pick<ActionContext, "tables">,
  { event, occurrenceStartMs }: Omit<EventTarget, "scope">,
): boolean {
  return listSeriesRows(tables.events, event).some((row) => {
    const range = { startMs: Date.parse(row.start), endMs: occurrenceStartMs };
    return expandEventOccurrences(row, range).length > 0;
  });
}
