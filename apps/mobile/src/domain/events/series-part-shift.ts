import { getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { getFirstOccurrenceDate } from "@/domain/recurrence/repeat-choices";
import {
  buildRule,
  parseRepeatOptions,
  type RepeatOptions,
} from "@/domain/recurrence/repeat-options";
import { parseRule, type RepeatFrequency } from "@/domain/recurrence/rule";
import type { DateShift } from "@/domain/recurrence/shift-rule";
import { addDays, type CalendarDate, countDaysBetween } from "@/lib/time";

import { getStartDate, type SeriesPart } from "./series-rows";

const HALF_PERIOD_DAYS: Record<RepeatFrequency, number> = {
  daily: 0,
  weekly: 3,
  monthly: 14,
  yearly: 182,
};

function getNextPatternDate(options: RepeatOptions, fromDate: CalendarDate): CalendarDate {
  return getFirstOccurrenceDate(buildRule({ ...options, end: { kind: "never" } }), fromDate);
}

/**
 * Returns the move of the days of `part` when an occurrence of `movedPart` moves by `shift`. A part
 * that was moved to another day earlier gets the new day too, rather than the same distance.
 * `movedPart` is undefined for an occurrence with its own times, which passes on only the distance.
 */
export function getPartShift(
  part: SeriesPart,
  movedPart: SeriesPart | undefined,
  shift: DateShift,
): DateShift {
  const { fromDate, toDate } = shift;
  const options = parseRepeatOptions(
    part.recurrenceRule,
    getStartDate(part),
    getEventTimeZone(part),
  );
  if (!options || part === movedPart || fromDate === toDate) {
    return shift;
  }
  const nextDate = getNextPatternDate(options, fromDate);
  if (!movedPart) {
    return { fromDate: nextDate, toDate: addDays(nextDate, countDaysBetween(fromDate, toDate)) };
  }

  const { frequency, weekdays } = options;
  if (weekdays.length > 1 || frequency !== parseRule(movedPart.recurrenceRule)?.frequency) {
    // A pattern without the moved day keeps its days.
    return nextDate === fromDate ? shift : { fromDate, toDate: fromDate };
  }
  const offsetDays = part.movedDays - movedPart.movedDays;
  const searchStartDate = addDays(fromDate, offsetDays - HALF_PERIOD_DAYS[frequency]);
  return { fromDate: getNextPatternDate(options, searchStartDate), toDate };
}
