import { expandEventOccurrences, getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { getFirstMatchingDate } from "@/domain/recurrence/repeat-choices";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { parseRule } from "@/domain/recurrence/rule";
import { countOccurrencesBefore } from "@/domain/recurrence/series";
import { shiftOccurrenceDate, shiftRule } from "@/domain/recurrence/shift-rule";
import type { CalendarEvent } from "@/domain/rows";
import {
  addDays,
  convertFromWallClockMs,
  convertToWallClockMs,
  formatInstant,
  getDateInZone,
  getUtcDate,
  getUtcMidnightMs,
  moveInstantToDate,
} from "@/lib/time";

type EventTimes = Pick<CalendarEvent, "start" | "end">;

/** Changed fields. `start` and `end` come together and are those of the edited occurrence. */
export type EventEdit = Partial<Omit<CalendarEvent, "id" | "ownerId" | "updatedAt" | "deletedAt">>;

/** Returns the times of an occurrence that starts at `startMs` and lasts as long as `times`. */
export function getOccurrenceTimes(times: EventTimes, startMs: number): EventTimes {
  const durationMs = Date.parse(times.end) - Date.parse(times.start);
  return { start: formatInstant(startMs), end: formatInstant(startMs + durationMs) };
}

export function hasEarlierOccurrence(event: CalendarEvent, occurrenceStartMs: number): boolean {
  const range = { startMs: Date.parse(event.start), endMs: occurrenceStartMs };
  return expandEventOccurrences(event, range).length > 0;
}

/** Returns the rule that ends `event` before an occurrence, and the series from there onward. */
export function splitSeries(
  event: CalendarEvent,
  rule: string,
  occurrenceStartMs: number,
): { earlierRule: string; laterEvent: CalendarEvent } {
  const timeZone = getEventTimeZone(event);
  const wallClockStartMs = convertToWallClockMs(Date.parse(event.start), timeZone);
  const wallClockSplitMs = convertToWallClockMs(occurrenceStartMs, timeZone);
  const laterTimes = getOccurrenceTimes(event, occurrenceStartMs);

  let laterRule = rule;
  const count = parseRule(rule)?.count;
  if (count) {
    const earlierCount = countOccurrencesBefore(
      { rule, wallClockStartMs, timeZone },
      wallClockSplitMs,
    );
    laterRule = replaceRuleEnd(rule, { kind: "count", count: Math.max(1, count - earlierCount) });
  }

  const lastEarlierDate = addDays(getUtcDate(wallClockSplitMs), -1);
  return {
    earlierRule: replaceRuleEnd(rule, { kind: "date", date: lastEarlierDate }),
    laterEvent: {
      ...event,
      ...laterTimes,
      recurrenceRule: laterRule,
      excludedOccurrenceStarts: event.excludedOccurrenceStarts.filter(
        (start) => start > laterTimes.start,
      ),
    },
  };
}

/**
 * Translates the edit of one occurrence into fields of its whole series: the first start, the
 * rule's days and the excluded occurrences all move as that occurrence did.
 */
export function getSeriesFields(
  event: CalendarEvent,
  occurrenceStartMs: number,
  edit: EventEdit,
  userTimeZone: string,
): EventEdit {
  // An event that stops repeating stays on the day that the user was looking at.
  if (edit.recurrenceRule === null) {
    return {
      ...getOccurrenceTimes(event, occurrenceStartMs),
      ...edit,
      excludedOccurrenceStarts: [],
    };
  }
  const { start, end, allDay } = {
    ...event,
    ...getOccurrenceTimes(event, occurrenceStartMs),
    ...edit,
  };
  // The user chose the new days, or the new time of a former all-day event, in their own zone.
  const usesUserZone =
    event.timeZone !== userTimeZone &&
    (edit.recurrenceRule !== undefined || allDay !== event.allDay);
  if (!event.recurrenceRule || !(edit.start || usesUserZone)) {
    return edit;
  }

  const zoneFields = usesUserZone ? { timeZone: userTimeZone } : {};
  const fromZone = getEventTimeZone(event);
  const toZone = getEventTimeZone({ ...event, allDay, ...zoneFields });
  const toWallClockMs = convertToWallClockMs(Date.parse(start), toZone);
  const shift = {
    fromDate: getDateInZone(occurrenceStartMs, fromZone),
    toDate: getUtcDate(toWallClockMs),
  };
  const timeOfDayMs = toWallClockMs - getUtcMidnightMs(shift.toDate);
  const shiftedRule = shiftRule(event.recurrenceRule, shift, fromZone);

  const shiftStartMs = (occurrenceStart: string): number => {
    const date = getDateInZone(Date.parse(occurrenceStart), fromZone);
    const shiftedDate = shiftOccurrenceDate(date, shift, shiftedRule);
    return convertFromWallClockMs(getUtcMidnightMs(shiftedDate) + timeOfDayMs, toZone);
  };

  const firstTimes = getOccurrenceTimes({ start, end }, shiftStartMs(event.start));
  const fields: EventEdit = { ...edit, ...zoneFields, ...firstTimes };
  if (shiftedRule !== event.recurrenceRule) {
    fields.recurrenceRule ??= shiftedRule;
  }
  if (event.excludedOccurrenceStarts.length > 0) {
    fields.excludedOccurrenceStarts = event.excludedOccurrenceStarts
      .map(shiftStartMs)
      .map(formatInstant);
  }
  return fields;
}

/**
 * The first start is always an occurrence, so under a new `rule` it moves to the first day that the
 * rule selects. Returns null if it is on such a day.
 */
export function alignFirstOccurrence(event: CalendarEvent, rule: string): EventTimes | null {
  const timeZone = getEventTimeZone(event);
  const startMs = Date.parse(event.start);
  const startDate = getDateInZone(startMs, timeZone);
  const firstDate = getFirstMatchingDate(rule, startDate, timeZone);
  if (firstDate === startDate) {
    return null;
  }
  return getOccurrenceTimes(event, moveInstantToDate(startMs, firstDate, timeZone));
}
