import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { WORKING_WEEKDAYS } from "@/domain/recurrence/repeat-options";
import { DAYS_PER_WEEK, MONDAY } from "@/lib/time";

import { PERIODS } from "./periods";
import { readDaysOfWeek } from "./repeat-days";
import { readIntroducedTimePhrase, readTimeAfterDay } from "./time-phrases";
import type { Reading } from "./types";

/** A shorter range, such as "Friday to Sunday", is always one stretch of days. */
const MIN_HABITUAL_RANGE_LENGTH = 4;

function isConsecutive([first = 0, ...others]: number[]): boolean {
  return others.every((weekday, index) => weekday === (first + index + 1) % DAYS_PER_WEEK);
}

/** Whether the weekdays from `startIndex` are plural: "Mondays", "Monday nights", "montagabends". */
function hasHabitualForm(scanner: Scanner, startIndex: number): boolean {
  const { habitualWeekdays, habitualWeekdayGroups, habitualDayParts, adverbialDayParts } =
    scanner.words;
  return (
    scanner.isAt(habitualWeekdays, startIndex) ||
    scanner.isAt(habitualWeekdayGroups, startIndex) ||
    scanner.isAt(habitualDayParts) ||
    (scanner.isAttached() && scanner.isAt(adverbialDayParts))
  );
}

/** Whether the range from `startIndex` means every week: "Mon-Fri", "Mon-Thu 9am", "de lunes a jueves". */
function isHabitualRange(scanner: Scanner, weekdays: number[], startIndex: number): boolean {
  const hasHabitualStart = scanner.isAfter(scanner.words.habitualRangeStart, startIndex);
  const isChange =
    !hasHabitualStart &&
    scanner.isAfter(scanner.words.rangeStart, startIndex) &&
    scanner.includes(scanner.words.changeVerbs);
  if (
    weekdays.length < MIN_HABITUAL_RANGE_LENGTH ||
    !scanner.isAt(scanner.words.weekdays, startIndex) ||
    scanner.includes(scanner.words.relativeWeeks) ||
    scanner.includes(scanner.words.absences) ||
    isChange
  ) {
    return false;
  }
  const isWorkweek = weekdays[0] === MONDAY && weekdays.length >= WORKING_WEEKDAYS.length;
  const time = scanner.peek(readTimeAfterDay) ?? scanner.peek(readIntroducedTimePhrase);
  return time !== undefined || isWorkweek || hasHabitualStart;
}

/** Reads weekdays that repeat by their form alone, without a word such as "every". */
export function readHabitPhrase(scanner: Scanner): Reading | undefined {
  const { habitualMarkers, habitualWeekdayGroups, datePrepositions, rangeStart } = scanner.words;
  const hasMarker = scanner.skip(habitualMarkers);
  const isGroup = scanner.isAt(habitualWeekdayGroups);
  const hasRangeStart = !isGroup && scanner.skip(rangeStart);
  const hasPreposition = hasRangeStart || (!isGroup && scanner.skip(datePrepositions));
  const startIndex = scanner.index;
  const weekdays = readDaysOfWeek(scanner)?.weekdays;
  if (!weekdays || (hasRangeStart && scanner.index === startIndex + 1)) {
    return undefined;
  }

  const parts = { repeat: { period: PERIODS.week, weekdays } };
  if (
    hasMarker ||
    hasHabitualForm(scanner, startIndex) ||
    isHabitualRange(scanner, weekdays, startIndex)
  ) {
    const bareConfidence = scanner.hasReadAmbiguousPhrase(startIndex) ? "ambiguous" : "likely";
    return { parts, confidence: hasMarker || hasPreposition ? "certain" : bareConfidence };
  }
  if (hasPreposition || isConsecutive(weekdays)) {
    return undefined;
  }
  return { parts, confidence: weekdays.length > 2 ? "likely" : "needsTime" };
}

/** Reads "every morning" or "nightly". */
export function readDailyDayPartPhrase(scanner: Scanner): Reading | undefined {
  const { every, dayParts, habitualDayParts } = scanner.words;
  const startIndex = scanner.index;
  const dayPart =
    scanner.readKey(habitualDayParts) ??
    (scanner.skip(every) ? scanner.readKey(dayParts) : undefined);
  if (!dayPart) {
    return undefined;
  }
  const parts = { repeat: { period: PERIODS.day }, dayPart };
  if (scanner.hasReadAmbiguousPhrase(startIndex)) {
    return { parts, confidence: "ambiguous" };
  }
  // A plural alone is a noun, as in "3 nights".
  return scanner.index > startIndex + 1 ? { parts, confidence: "certain" } : undefined;
}
