import type { Reader, Scanner } from "@/domain/quick-add/scanner/scanner";

import {
  readDayPhrase,
  readIntroducedDayPhrase,
  readPurposeDayPhrase,
  readSomedayPhrase,
  readStartMonthPhrase,
} from "./day-phrases";
import { readDurationPhrase } from "./durations";
import { readRepeatLimitPhrase, readRepeatStartPhrase } from "./repeat-bounds";
import { readDailyDayPartPhrase, readHabitPhrase, readRepeatPhrase } from "./repeat-phrases";
import {
  readDayAfterTime,
  readDayPartAfterDay,
  readDayPartPhrase,
  readDelayedTimePhrase,
  readIntroducedTimePhrase,
  readIntroducedTimeRangePhrase,
  readTimeAfterDay,
  readTimeBeforeDay,
  readTimePhrase,
} from "./time-phrases";
import { readTimedRangePhrase } from "./timed-ranges";
import type { Phrase, Reading } from "./types";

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
const REPEAT_READERS = [readRepeatPhrase, readHabitPhrase, readDailyDayPartPhrase].map(
  requireWordEnd,
);
const REPEAT_BOUND_READERS = [readRepeatLimitPhrase, readRepeatStartPhrase].map(requireWordEnd);
const DAY_AND_TIME_READERS = [
  readDayPartPhrase,
  readTimedRangePhrase,
  readIntroducedDayPhrase,
  readDayPhrase,
  readPurposeDayPhrase,
  readStartMonthPhrase,
  readDelayedTimePhrase,
  readDurationPhrase,
  readIntroducedTimeRangePhrase,
  readIntroducedTimePhrase,
  readTimePhrase,
  readTimeBeforeDay,
  readSomedayPhrase,
].map(requireWordEnd);

/** Whether only a comma, if anything, stands between `phrase` and the token at `index`. */
export function isAdjacent(scanner: Scanner, phrase: Phrase, index: number): boolean {
  return scanner.tokens.slice(phrase.endIndex, index).every((token) => token.text === ",");
}

/** Returns the readers of what counts only directly after `phrase`. */
function listContinuationReaders(scanner: Scanner, phrase: Phrase | undefined): Reader<Reading>[] {
  if (!phrase || !isAdjacent(scanner, phrase, scanner.index)) {
    return [];
  }
  const { time, day, repeat, dayPart } = phrase.parts;
  if (time) {
    return AFTER_TIME_READERS;
  }
  return (day ?? repeat ?? dayPart) ? AFTER_DAY_READERS : [];
}

/**
 * Returns every phrase of the line that could be about its schedule, in order. The start and end
 * of a repeat are read only with `hasRepeat`, since "until Friday" is otherwise a due date.
 */
export function findPhrases(scanner: Scanner, { hasRepeat }: { hasRepeat: boolean }): Phrase[] {
  const lineReaders = [
    ...REPEAT_READERS,
    ...(hasRepeat ? REPEAT_BOUND_READERS : []),
    ...DAY_AND_TIME_READERS,
  ];
  const phrases: Phrase[] = [];
  scanner.index = 0;
  while (scanner.index < scanner.tokens.length) {
    const startIndex = scanner.index;
    const reading =
      scanner.canStartPhrase() &&
      scanner.readLongest([...listContinuationReaders(scanner, phrases.at(-1)), ...lineReaders]);
    if (reading) {
      phrases.push({ ...reading, startIndex, endIndex: scanner.index });
    } else {
      scanner.index += 1;
    }
  }
  return phrases;
}
