import type { Reader, Scanner } from "@/domain/quick-add/scanner/scanner";

import {
  readDayPhrase,
  readIntroducedDayPhrase,
  readPurposeDayPhrase,
  readSomedayPhrase,
  readStartMonthPhrase,
  readUnresolvedDayPhrase,
} from "./day-phrases";
import { readDurationPhrase } from "./durations";
import { readDailyDayPartPhrase, readHabitPhrase } from "./habit-phrases";
import { readMultiDayTimePhrase } from "./multi-day-times";
import {
  readRepeatLimitPhrase,
  readRepeatMonthPhrase,
  readRepeatStartPhrase,
} from "./repeat-bounds";
import { readRepeatDaysPhrase, readRepeatPhrase } from "./repeat-phrases";
import {
  readDayAfterTime,
  readDayPartAfterDay,
  readDayPartPhrase,
  readDelayedTimePhrase,
  readEndTimePhrase,
  readIntroducedTimePhrase,
  readIntroducedTimeRangePhrase,
  readTimeAfterDay,
  readTimeBeforeDay,
  readTimePhrase,
} from "./time-phrases";
import type { Period, Phrase, Reading } from "./types";

function requireWordEnd(reader: Reader<Reading>): Reader<Reading> {
  return (scanner) => {
    const reading = reader(scanner);
    return reading && scanner.isAtWordEnd() ? reading : undefined;
  };
}

// The longest reading wins. Of equally long ones, the first in these lists does.
const AFTER_DAY_READERS = [readDayPartAfterDay, readDurationPhrase, readTimeAfterDay].map(
  requireWordEnd,
);
const AFTER_TIME_READERS = [readDayAfterTime].map(requireWordEnd);
/** In "pack for tomorrow every night", the day is not where the repeat starts. */
const ONE_TIME_READERS = [readPurposeDayPhrase].map(requireWordEnd);
/** After a repeat, "in March" is its period. */
const BEFORE_REPEAT_READERS = [readUnresolvedDayPhrase].map(requireWordEnd);
const END_TIME_READERS = [readEndTimePhrase].map(requireWordEnd);
const REPEAT_READERS = [readRepeatPhrase, readHabitPhrase, readDailyDayPartPhrase].map(
  requireWordEnd,
);
const REPEAT_BOUND_READERS = [
  readRepeatLimitPhrase,
  readRepeatMonthPhrase,
  readRepeatStartPhrase,
].map(requireWordEnd);
const DAY_AND_TIME_READERS = [
  readDayPartPhrase,
  readMultiDayTimePhrase,
  readIntroducedDayPhrase,
  readDayPhrase,
  readStartMonthPhrase,
  readDelayedTimePhrase,
  readDurationPhrase,
  readIntroducedTimeRangePhrase,
  readIntroducedTimePhrase,
  readTimePhrase,
  readTimeBeforeDay,
  readSomedayPhrase,
].map(requireWordEnd);

/** Combines `readers` into one whose results the second scan of a line reuses. */
function combineCached(readers: Reader<Reading>[]): Reader<Reading> {
  const readLongest: Reader<Reading> = (scanner) => scanner.readLongest(readers);
  return (scanner) => scanner.readCached(readLongest);
}

const readAnyRepeat = combineCached(REPEAT_READERS);
const readAnyDayOrTime = combineCached(DAY_AND_TIME_READERS);

/** Whether only a comma, if anything, stands between `phrase` and the token at `index`. */
export function isAdjacent(scanner: Scanner, phrase: Phrase, index: number): boolean {
  return scanner.tokens.slice(phrase.endIndex, index).every((token) => token.text === ",");
}

/** Returns the readers of what counts only after one of `phrases`. */
function listContinuationReaders(scanner: Scanner, phrases: readonly Phrase[]): Reader<Reading>[] {
  const phrase = phrases.at(-1);
  if (!phrase) {
    return [];
  }
  const { time, day, repeat, repeatDays, dayPart } = phrase.parts;
  const endTimeReaders = phrases.some(({ parts }) => parts.time && !parts.time.end)
    ? END_TIME_READERS
    : [];
  if (
    !isAdjacent(scanner, phrase, scanner.index) ||
    !(time ?? day ?? repeat ?? repeatDays ?? dayPart)
  ) {
    return endTimeReaders;
  }
  return [...endTimeReaders, ...(time ? AFTER_TIME_READERS : AFTER_DAY_READERS)];
}

function scanLine(scanner: Scanner, readers: Reader<Reading>[]): Phrase[] {
  const phrases: Phrase[] = [];
  scanner.index = 0;
  while (scanner.index < scanner.tokens.length) {
    const startIndex = scanner.index;
    const reading =
      scanner.canStartPhrase() &&
      scanner.readLongest([
        ...listContinuationReaders(scanner, phrases),
        ...readers,
        ...(phrases.some(({ parts }) => parts.repeat) ? [] : BEFORE_REPEAT_READERS),
      ]);
    if (reading) {
      phrases.push({ ...reading, startIndex, endIndex: scanner.index });
    } else {
      scanner.index += 1;
    }
  }
  return phrases;
}

/** Returns every phrase of the line that could be about its schedule, in order. */
export function findPhrases(scanner: Scanner): Phrase[] {
  return scanLine(scanner, [readAnyRepeat, readAnyDayOrTime, ...ONE_TIME_READERS]);
}

/** Returns the period of a repeat that leaves its days open, such as "every 2 weeks". */
function findPeriodWithoutDays(phrases: readonly Phrase[]): Period | undefined {
  return phrases
    .map(({ parts, confidence }) => (confidence === "certain" ? parts.repeat : undefined))
    .find((repeat) => repeat && !repeat.weekdays && !repeat.monthDays)?.period;
}

/**
 * Reads a line again in which `findPhrases` gave `firstPhrases` and a repeat. Other phrases can now
 * belong to the repeat: "until Friday" is its end rather than a due date.
 */
export function findPhrasesOfRepeat(scanner: Scanner, firstPhrases: readonly Phrase[]): Phrase[] {
  const period = findPeriodWithoutDays(firstPhrases);
  const daysReaders = period ? [requireWordEnd(() => readRepeatDaysPhrase(scanner, period))] : [];
  return scanLine(scanner, [
    ...daysReaders,
    readAnyRepeat,
    ...REPEAT_BOUND_READERS,
    readAnyDayOrTime,
  ]);
}
