// Applies a new pattern or a new end to the parts of a series. A row that a function omits from its
// result has no occurrence left.
import { difference, isEqual, uniq } from "es-toolkit";

import { getEventTimeZone } from "@/domain/recurrence/event-occurrences";
import { getFirstMatchingDate } from "@/domain/recurrence/repeat-choices";
import {
  hasSamePattern,
  parseRuleEnd,
  type RepeatEnd,
  replaceRuleEnd,
} from "@/domain/recurrence/repeat-options";
import { createDateSeries, findNextDate, listOccurrenceDates } from "@/domain/recurrence/series";
import { shiftRule } from "@/domain/recurrence/shift-rule";
import type { CalendarEvent } from "@/domain/tables/rows";
import { addDays, type CalendarDate, formatInstant } from "@/lib/time";

import { getOccurrenceTimes, getStartMsOnDate } from "./series-edits";
import type { OccurrenceMove } from "./series-move";
import {
  countDatesThrough,
  getDateSeries,
  getPartEnd,
  getSeriesEnd,
  getStartDate,
  isSeriesPart,
  listExcludedDates,
  listPeriods,
  type SeriesPart,
} from "./series-rows";

/** Each value is null unless the user changed it. */
type RuleChange = { pattern: string | null; end: RepeatEnd | null };

const NO_END: RepeatEnd = { kind: "never" };

function replacePartEnd(part: SeriesPart, end: RepeatEnd): SeriesPart {
  return { ...part, recurrenceRule: replaceRuleEnd(part.recurrenceRule, end) };
}

/** Gives each of `parts` the dates that `rule` selects in its period. The last part gets no end. */
function replaceSeriesPattern(parts: SeriesPart[], rule: string): SeriesPart[] {
  const [firstPart] = parts;
  if (!firstPart) {
    return [];
  }
  const pattern = replaceRuleEnd(rule, NO_END);
  const firstDate = getFirstMatchingDate(pattern, getStartDate(firstPart), "UTC");
  const series = createDateSeries(pattern, firstDate, "UTC");

  const periods = listPeriods(parts);
  return periods.flatMap(({ part, lastDate }, index) => {
    const previousDate = periods[index - 1]?.lastDate;
    const fromDate = previousDate ? addDays(previousDate, 1) : firstDate;
    const startDate = findNextDate(series, fromDate);
    if (!startDate || (lastDate && startDate > lastDate)) {
      return [];
    }
    return {
      ...part,
      ...getOccurrenceTimes(part, getStartMsOnDate(part, startDate)),
      recurrenceRule: replaceRuleEnd(pattern, lastDate ? { kind: "date", date: lastDate } : NO_END),
    };
  });
}

function hasDate(part: SeriesPart, date: CalendarDate): boolean {
  return listOccurrenceDates(getDateSeries(part), date, addDays(date, 1)).length > 0;
}

/** Excludes each date that `part` has gained over `rows`, if a single occurrence is already on it. */
function excludeOccupiedDates(part: SeriesPart, rows: CalendarEvent[]): SeriesPart {
  const previousParts = rows.filter(isSeriesPart);
  const singleDates = rows.filter((row) => !isSeriesPart(row)).map(getStartDate);
  const starts = difference(uniq(singleDates), listExcludedDates(part))
    .filter((date) => hasDate(part, date) && !previousParts.some((each) => hasDate(each, date)))
    .map((date) => formatInstant(getStartMsOnDate(part, date)));
  return { ...part, excludedOccurrenceStarts: [...part.excludedOccurrenceStarts, ...starts] };
}

/** Ends `parts` at `end`, whose count starts at the first of them. */
function replaceSeriesEnd(parts: SeriesPart[], end: RepeatEnd): SeriesPart[] {
  const keptParts: { part: SeriesPart; partEnd: RepeatEnd }[] = [];
  let earlierCount = 0;
  for (const { part, lastDate } of listPeriods(parts)) {
    const partEnd = end.kind === "count" ? { ...end, count: end.count - earlierCount } : end;
    if (isPastEnd(getStartDate(part), part, partEnd)) {
      break;
    }
    keptParts.push({ part, partEnd });
    earlierCount += lastDate ? countDatesThrough(part, lastDate) : 0;
  }
  return keptParts.map(({ part, partEnd }, index) =>
    index === keptParts.length - 1 ? replacePartEnd(part, partEnd) : part,
  );
}

/** Returns whether `date` is after `end`, whose count starts at `part`. */
function isPastEnd(date: CalendarDate, part: SeriesPart | undefined, end: RepeatEnd): boolean {
  if (end.kind === "count" && part) {
    return countDatesThrough(replacePartEnd(part, NO_END), date) > end.count;
  }
  return end.kind === "date" && date > end.date;
}

/** Compares `newRule` with `seriesRule`, whose days the form moves with the occurrence. */
export function getRuleChange(
  seriesRule: string,
  newRule: string,
  { before, after }: OccurrenceMove,
): RuleChange {
  const timeZone = getEventTimeZone(before);
  const shift = { fromDate: getStartDate(before), toDate: getStartDate(after) };
  const shownRule = shiftRule(seriesRule, shift, timeZone);
  const end = parseRuleEnd(newRule, timeZone);
  return {
    pattern: hasSamePattern(newRule, shownRule) ? null : newRule,
    end: isEqual(end, parseRuleEnd(shownRule, timeZone)) ? null : end,
  };
}

/** Returns `rows` after the change. A single occurrence stays unless it is after a new end. */
export function applyRuleChange(
  rows: CalendarEvent[],
  { pattern, end }: RuleChange,
): CalendarEvent[] {
  const parts = rows.filter(isSeriesPart);
  const singles = rows.filter((row) => !isSeriesPart(row));
  const patternParts = pattern
    ? replaceSeriesPattern(parts, pattern).map((part) => excludeOccupiedDates(part, rows))
    : parts;
  const nextParts = replaceSeriesEnd(patternParts, end ?? getSeriesEnd(parts));
  if (!end) {
    return [...nextParts, ...singles];
  }
  const lastPart = nextParts.at(-1);
  const lastEnd = lastPart ? getPartEnd(lastPart) : end;
  return [
    ...nextParts,
    ...singles.filter((row) => !isPastEnd(getStartDate(row), lastPart, lastEnd)),
  ];
}
