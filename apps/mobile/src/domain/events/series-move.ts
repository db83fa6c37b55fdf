// The day, the start time and the length of an occurrence are separate values: the other rows of its
// series take only those that the user changed.
import { isEqual } from "es-toolkit";

import { getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { isMeasuredInDays } from "@/domain/recurrence/pattern";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { parseRule } from "@/domain/recurrence/rule";
import { listOccurrenceDates } from "@/domain/recurrence/series";
import { type DateShift, shiftSeries } from "@/domain/recurrence/shift-rule";
import type { CalendarEvent } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  convertFromWallClockMs,
  convertToWallClockMs,
  countDaysBetween,
  getUtcMidnightMs,
  serializeTimeRange,
} from "@/lib/time";

import { getPartShift } from "./series-part-shift";
import {
  getDateSeries,
  getPartEnd,
  getStartDate,
  hasTimesOfPart,
  isSeriesPart,
  listExcludedDates,
  type SeriesPart,
} from "./series-rows";

/** One occurrence, as an event of its own, before and after the user's edit. */
export type OccurrenceMove = { before: CalendarEvent; after: CalendarEvent };

const LONGEST_YEAR_DAYS = 366;

function getWallClockTimes(event: CalendarEvent): { timeOfDayMs: number; durationMs: number } {
  const timeZone = getEventTimeZone(event);
  const startMs = convertToWallClockMs(Date.parse(event.start), timeZone);
  const endMs = convertToWallClockMs(Date.parse(event.end), timeZone);
  return {
    timeOfDayMs: startMs - getUtcMidnightMs(getStartDate(event)),
    // In a repeated hour, the wall-clock end can precede the start.
    durationMs: endMs > startMs ? endMs - startMs : Date.parse(event.end) - Date.parse(event.start),
  };
}

/** Returns the date of the last occurrence, if `part` is monthly or yearly and has an end date. */
function findLastMonthlyDate(part: SeriesPart): CalendarDate | undefined {
  const rule = parseRule(part.recurrenceRule);
  const end = getPartEnd(part);
  if (!rule || isMeasuredInDays(rule) || end.kind !== "date") {
    return undefined;
  }
  const startDate = addDays(end.date, -rule.interval * LONGEST_YEAR_DAYS);
  return listOccurrenceDates(getDateSeries(part), startDate, addDays(end.date, 1)).at(-1);
}

/** Returns `row` on `date`, with the start time and the length that `move` changed. */
function moveRowToDate<Row extends CalendarEvent>(
  row: Row,
  date: CalendarDate,
  { before, after }: OccurrenceMove,
): Row {
  const previousTimes = getWallClockTimes(before);
  const nextTimes = getWallClockTimes(after);
  const hasNewStart =
    nextTimes.timeOfDayMs !== previousTimes.timeOfDayMs ||
    after.allDay !== before.allDay ||
    after.timeZone !== before.timeZone;
  // An all-day length is valid only with an all-day start.
  const hasNewDuration =
    row.allDay === after.allDay ? nextTimes.durationMs !== previousTimes.durationMs : hasNewStart;

  const { allDay, timeZone } = hasNewStart ? after : row;
  const { timeOfDayMs } = hasNewStart ? nextTimes : getWallClockTimes(row);
  const { durationMs } = hasNewDuration ? nextTimes : getWallClockTimes(row);
  const zone = getEventTimeZone({ allDay, timeZone });
  const startMs = convertFromWallClockMs(getUtcMidnightMs(date) + timeOfDayMs, zone);
  const endMs = convertFromWallClockMs(convertToWallClockMs(startMs, zone) + durationMs, zone);
  return { ...row, allDay, timeZone, ...serializeTimeRange({ startMs, endMs }) };
}

/** Returns `part` and its `singles` after `move`. The exclusions of `part` move with them. */
function movePart(
  part: SeriesPart,
  singles: CalendarEvent[],
  move: OccurrenceMove,
  shift: DateShift,
): CalendarEvent[] {
  const { rule, shiftDate, movedDays } = shiftSeries(
    part.recurrenceRule,
    shift,
    getEventTimeZone(part),
  );
  const moveOccurrence = (date: CalendarDate): SeriesPart =>
    moveRowToDate(part, shiftDate(date), move);

  // Months differ in length, so an end date that moved by days could gain or lose an occurrence.
  const lastDate = movedDays === 0 ? undefined : findLastMonthlyDate(part);
  const movedPart = {
    ...moveOccurrence(getStartDate(part)),
    recurrenceRule: lastDate
      ? replaceRuleEnd(rule, { kind: "date", date: shiftDate(lastDate) })
      : rule,
    movedDays: part.movedDays + movedDays,
    excludedOccurrenceStarts: listExcludedDates(part).map((date) => moveOccurrence(date).start),
  };
  const movedSingles = singles.map((single) => {
    const { start, end, allDay } = moveOccurrence(getStartDate({ ...part, start: single.start }));
    return { ...single, start, end, allDay };
  });
  return [movedPart, ...movedSingles];
}

/** In a series without a rule, the occurrences with the same times as the moved one follow it. */
function moveListedDates(singles: CalendarEvent[], move: OccurrenceMove): CalendarEvent[] {
  const { before, after } = move;
  const dayCount = countDaysBetween(getStartDate(before), getStartDate(after));
  return singles
    .map((single) => ({ ...single, timeZone: before.timeZone }))
    .filter(
      (single) =>
        single.id !== before.id && isEqual(getWallClockTimes(single), getWallClockTimes(before)),
    )
    .map((single) => moveRowToDate(single, addDays(getStartDate(single), dayCount), move));
}

/**
 * Returns `rows` after `move`. A single occurrence moves with its part. One whose own time was
 * changed stays, unless it is the moved one.
 */
export function moveSeriesRows(rows: CalendarEvent[], move: OccurrenceMove): CalendarEvent[] {
  const parts = rows.filter(isSeriesPart);
  const singles = rows.filter((row) => !isSeriesPart(row));
  const { before, after } = move;
  const shift = { fromDate: getStartDate(before), toDate: getStartDate(after) };
  const movedPart = parts.find((part) =>
    isSeriesPart(before) ? part.id === before.id : hasTimesOfPart(before, part),
  );
  const movedRows =
    parts.length === 0
      ? moveListedDates(singles, move)
      : parts.flatMap((part) => {
          const partSingles = singles.filter((single) => hasTimesOfPart(single, part));
          return movePart(part, partSingles, move, getPartShift(part, movedPart, shift));
        });
  const movedRowsById = new Map([after, ...movedRows].map((row) => [row.id, row]));
  return rows.map((row) => movedRowsById.get(row.id) ?? row);
}
