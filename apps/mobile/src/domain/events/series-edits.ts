import { expandEventOccurrences, getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { isMeasuredInDays } from "@/domain/recurrence/pattern";
import { getFirstMatchingDate } from "@/domain/recurrence/repeat-choices";
import { parseRepeatOptions, replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { getUntilWallClockMs, parseRule } from "@/domain/recurrence/rule";
import { countOccurrencesBefore, listOccurrenceStarts } from "@/domain/recurrence/series";
import { shiftOccurrenceDate, shiftRule } from "@/domain/recurrence/shift-rule";
import type { CalendarEvent } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  convertFromWallClockMs,
  convertToWallClockMs,
  countDaysBetween,
  formatInstant,
  getDateInZone,
  getUtcDate,
  getUtcMidnightMs,
  moveInstantToDate,
  MS_PER_DAY,
} from "@/lib/time";

const LONGEST_YEAR_MS = 366 * MS_PER_DAY;

type EventTimes = Pick<CalendarEvent, "start" | "end">;

/** The changed fields. `start` and `end`, both or neither, are those of the edited occurrence. */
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
  const splitDate = getDateInZone(occurrenceStartMs, timeZone);
  const laterTimes = getOccurrenceTimes(event, occurrenceStartMs);

  let laterRule = rule;
  const count = parseRule(rule)?.count;
  if (count) {
    const earlierCount = countOccurrencesBefore(
      { rule, wallClockStartMs, timeZone },
      getUtcMidnightMs(splitDate),
    );
    laterRule = replaceRuleEnd(rule, { kind: "count", count: Math.max(1, count - earlierCount) });
  }

  const lastEarlierDate = addDays(splitDate, -1);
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

/** Returns the date of the last occurrence, if `rule` is monthly or yearly and has an end date. */
function findLastDate(event: CalendarEvent, rule: string): CalendarDate | undefined {
  const parsedRule = parseRule(rule);
  if (!parsedRule?.until || isMeasuredInDays(parsedRule)) {
    return undefined;
  }
  const timeZone = getEventTimeZone(event);
  const wallClockStartMs = convertToWallClockMs(Date.parse(event.start), timeZone);
  const endMs = getUntilWallClockMs(parsedRule, timeZone) + 1;
  const lastPeriod = { startMs: endMs - parsedRule.interval * LONGEST_YEAR_MS, endMs };
  const lastMs = listOccurrenceStarts({ rule, wallClockStartMs, timeZone }, lastPeriod).at(-1);
  return lastMs === undefined ? undefined : getUtcDate(lastMs);
}

/** Returns whether `edit` changes a part of the rule other than COUNT and UNTIL. */
function hasNewPattern(event: CalendarEvent, { recurrenceRule }: EventEdit): boolean {
  const getPattern = (rule: string | null): string | null =>
    rule && replaceRuleEnd(rule, { kind: "never" });
  return (
    recurrenceRule !== undefined && getPattern(recurrenceRule) !== getPattern(event.recurrenceRule)
  );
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
  const { start, end, allDay } = {
    ...event,
    ...getOccurrenceTimes(event, occurrenceStartMs),
    ...edit,
  };
  // The user chose the new days, or the new time of a former all-day event, in their own zone.
  const usesUserZone =
    event.timeZone !== userTimeZone && (hasNewPattern(event, edit) || allDay !== event.allDay);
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

  // A rule that the editor cannot express keeps its days, and so do its exclusions.
  const canShift = parseRepeatOptions(event.recurrenceRule, shift.fromDate, fromZone) !== null;

  const getDate = (instant: string): CalendarDate => getDateInZone(Date.parse(instant), fromZone);
  const shiftDate = (date: CalendarDate): CalendarDate =>
    shiftOccurrenceDate(date, shift, shiftedRule);
  const getStartMs = (date: CalendarDate): number =>
    convertFromWallClockMs(getUtcMidnightMs(date) + timeOfDayMs, toZone);

  const firstTimes = getOccurrenceTimes(
    { start, end },
    getStartMs(shiftDate(getDate(event.start))),
  );
  const fields: EventEdit = { ...edit, ...zoneFields, ...firstTimes };
  if (canShift && shift.fromDate !== shift.toDate) {
    const lastDate = findLastDate(event, event.recurrenceRule);
    fields.movedDays = event.movedDays + countDaysBetween(shift.fromDate, shift.toDate);
    // Months differ in length, so an end date that moved by days could gain or lose an occurrence.
    fields.recurrenceRule ??= lastDate
      ? replaceRuleEnd(shiftedRule, { kind: "date", date: shiftDate(lastDate) })
      : shiftedRule;
  }
  if (event.excludedOccurrenceStarts.length > 0) {
    fields.excludedOccurrenceStarts = event.excludedOccurrenceStarts
      .map(getDate)
      .map((date) => formatInstant(getStartMs(canShift ? shiftDate(date) : date)));
  }
  return fields;
}

/**
 * DTSTART is always an occurrence, so this moves it to the first date that the new `rule` selects.
 * Returns null if it is already on such a date.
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
