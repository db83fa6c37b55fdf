import { getEventTimeZone, getOccurrenceRange } from "@/domain/recurrence/event-occurrences";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { parseRule } from "@/domain/recurrence/rule";
import type { CalendarEvent } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  moveInstantToDate,
  serializeTimeRange,
} from "@/lib/time";

import { countDatesThrough } from "./series-rows";

type EventTimes = Pick<CalendarEvent, "start" | "end">;

/** The changed fields. `start` and `end` are set together, and are those of the edited occurrence. */
export type EventEdit = Partial<Omit<CalendarEvent, "id" | "ownerId" | "updatedAt" | "deletedAt">>;

export function getOccurrenceTimes(event: CalendarEvent, startMs: number): EventTimes {
  return serializeTimeRange(getOccurrenceRange(event, startMs));
}

/** Returns the start of an occurrence of `event` on `date`. */
export function getStartMsOnDate(event: CalendarEvent, date: CalendarDate): number {
  return moveInstantToDate(Date.parse(event.start), date, getEventTimeZone(event));
}

/** Returns the rule that ends `event` before an occurrence, and the series from there onward. */
export function splitSeries(
  event: CalendarEvent,
  rule: string,
  occurrenceStartMs: number,
): { earlierRule: string; laterEvent: CalendarEvent } {
  const timeZone = getEventTimeZone(event);
  const lastEarlierDate = addDays(getDateInZone(occurrenceStartMs, timeZone), -1);

  let laterRule = rule;
  const count = parseRule(rule)?.count;
  if (count) {
    const earlierCount = countDatesThrough({ ...event, recurrenceRule: rule }, lastEarlierDate);
    laterRule = replaceRuleEnd(rule, { kind: "count", count: Math.max(1, count - earlierCount) });
  }

  return {
    earlierRule: replaceRuleEnd(rule, { kind: "date", date: lastEarlierDate }),
    laterEvent: {
      ...event,
      ...getOccurrenceTimes(event, occurrenceStartMs),
      recurrenceRule: laterRule,
      excludedOccurrenceStarts: event.excludedOccurrenceStarts.filter(
        (start) => getDateInZone(Date.parse(start), timeZone) > lastEarlierDate,
      ),
    },
  };
}
