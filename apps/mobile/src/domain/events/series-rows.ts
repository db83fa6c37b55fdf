// A series consists of the rows that share a `seriesId`: its parts, which repeat over consecutive
// periods, and its single occurrences, whose dates those parts exclude.
import { difference, sortBy, sumBy } from "es-toolkit";

import { expandEventOccurrences, getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { parseRuleEnd, type RepeatEnd, replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { countOccurrencesBefore, createDateSeries, type Series } from "@/domain/recurrence/series";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import type { CalendarEvent, RowMap } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  getUtcMidnightMs,
  isSameRange,
  parseTimeRange,
} from "@/lib/time";

export type SeriesPart = CalendarEvent & { recurrenceRule: string };

export function isSeriesPart(event: CalendarEvent): event is SeriesPart {
  return event.recurrenceRule !== null;
}

/** The server gives a new repeating event its own id as `seriesId`. */
export function getSeriesId(event: CalendarEvent): string | null {
  return event.seriesId ?? (event.recurrenceRule ? event.id : null);
}

const indexEventsBySeries = createRowIndex<CalendarEvent>(getSeriesId);

/**
 * Returns `event` and the other rows of its series, in start order. It omits the rows that were
 * split from `event` after that copy of it was read, because the server changes those with it.
 */
export function listSeriesRows(
  events: RowMap<CalendarEvent>,
  event: CalendarEvent,
): CalendarEvent[] {
  const seriesId = getSeriesId(event);
  const rows = seriesId ? listIndexedRows(indexEventsBySeries(events), seriesId) : [];
  const concurrentIds = difference(events.get(event.id)?.splitIds ?? [], event.splitIds);
  const otherRows = rows.filter(({ id }) => id !== event.id && !concurrentIds.includes(id));
  return sortBy([event, ...otherRows], ["start"]);
}

export function getStartDate(event: CalendarEvent): CalendarDate {
  return getDateInZone(Date.parse(event.start), getEventTimeZone(event));
}

export function listExcludedDates(part: SeriesPart): CalendarDate[] {
  const timeZone = getEventTimeZone(part);
  return part.excludedOccurrenceStarts.map((start) => getDateInZone(Date.parse(start), timeZone));
}

/** Returns the dates of `part`, including the excluded ones, as a series. */
export function getDateSeries(part: SeriesPart): Series {
  return createDateSeries(part.recurrenceRule, getStartDate(part), getEventTimeZone(part));
}

export function getPartEnd(part: SeriesPart): RepeatEnd {
  return parseRuleEnd(part.recurrenceRule, getEventTimeZone(part));
}

/** Returns the number of dates, excluded or not, that `part` has up to and including `date`. */
export function countDatesThrough(part: SeriesPart, date: CalendarDate): number {
  return countOccurrencesBefore(getDateSeries(part), getUtcMidnightMs(addDays(date, 1)));
}

/** Returns the last date of the period of each of `parts`. The last part's period has no end. */
export function listPeriods(
  parts: readonly SeriesPart[],
): { part: SeriesPart; lastDate: CalendarDate | null }[] {
  return parts.map((part, index) => {
    const nextPart = parts[index + 1];
    if (!nextPart) {
      return { part, lastDate: null };
    }
    const end = getPartEnd(part);
    return { part, lastDate: end.kind === "date" ? end.date : addDays(getStartDate(nextPart), -1) };
  });
}

/** Returns the end of the last of `parts`, with a count that starts at the first of them. */
export function getSeriesEnd(parts: readonly SeriesPart[]): RepeatEnd {
  const lastPart = parts.at(-1);
  const end: RepeatEnd = lastPart ? getPartEnd(lastPart) : { kind: "never" };
  if (end.kind !== "count") {
    return end;
  }
  const count = sumBy(listPeriods(parts), ({ part, lastDate }) =>
    lastDate ? countDatesThrough(part, lastDate) : end.count,
  );
  return { kind: "count", count };
}

/** Returns the part among `rows` that is `event`, or in whose period `event` starts. */
export function findPartAt(
  rows: readonly CalendarEvent[],
  event: CalendarEvent,
): SeriesPart | undefined {
  const parts = rows.filter(isSeriesPart);
  return isSeriesPart(event)
    ? event
    : (parts.findLast(({ start }) => start <= event.start) ?? parts[0]);
}

/** Returns the rule that the form shows: the pattern at `event`, and the end of the whole series. */
export function getSeriesRule(rows: readonly CalendarEvent[], event: CalendarEvent): string | null {
  const parts = rows.filter(isSeriesPart);
  const part = findPartAt(rows, event);
  if (!part) {
    return null;
  }
  return parts.length === 1
    ? part.recurrenceRule
    : replaceRuleEnd(part.recurrenceRule, getSeriesEnd(parts));
}

/** Returns whether `single` still has the times of an occurrence that `part` excludes. */
export function hasTimesOfPart(single: CalendarEvent, part: SeriesPart): boolean {
  const range = parseTimeRange(single.start, single.end);
  const occursAtRange = (event: CalendarEvent): boolean =>
    expandEventOccurrences(event, { ...range, endMs: range.startMs + 1 }).some((occurrence) =>
      isSameRange(occurrence, range),
    );
  return (
    single.allDay === part.allDay &&
    occursAtRange({ ...part, excludedOccurrenceStarts: [] }) &&
    !occursAtRange(part)
  );
}
