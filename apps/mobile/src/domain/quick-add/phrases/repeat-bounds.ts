import type { Scanner } from "@/domain/quick-add/scanner/scanner";

import { readDayPhrase } from "./day-phrases";
import { readDay } from "./days";
import { readCardinal } from "./numbers";
import { readPeriod, readPeriodName } from "./periods";
import { getPeriodDays, readMonth, readRelativePeriod } from "./relative-days";
import type { Day, Reading, RepeatLimit } from "./types";

function readMonthEnd(scanner: Scanner): Day | undefined {
  const month = readMonth(scanner);
  return month && { date: month.lastDate };
}

/** Reads "until Friday" or "through June". */
function readLastDay(scanner: Scanner): RepeatLimit | undefined {
  const { endPrepositions, repeatEndPrepositions } = scanner.words;
  const day =
    (scanner.skip(endPrepositions) || scanner.skip(repeatEndPrepositions)) &&
    scanner.readLongest<Day>([readDay, readRelativePeriod, readMonthEnd]);
  return day ? { day } : undefined;
}

/** Reads "for 10 days", "for the next month" or "10 Tage lang". */
function readLimitingPeriod(scanner: Scanner): RepeatLimit | undefined {
  const { durationPrepositions, theNext, durationFillers } = scanner.words;
  const hasPreposition = scanner.skip(durationPrepositions);
  const hasArticle = scanner.skip(theNext);
  const period = scanner.read(readPeriod) ?? (hasArticle ? readPeriodName(scanner) : undefined);
  return period && (scanner.skip(durationFillers) || hasPreposition || hasArticle)
    ? { period }
    : undefined;
}

/** Reads "10 times", but not "3 times a day". */
function readOccurrenceCount(scanner: Scanner): RepeatLimit | undefined {
  const { durationPrepositions, times, frequencies, periods } = scanner.words;
  scanner.skip(durationPrepositions);
  const count = readCardinal(scanner);
  if (!count || count === 1 || !scanner.skip(times)) {
    return undefined;
  }
  const isRate =
    scanner.isAt(frequencies) ||
    scanner.isAt(scanner.words.every) ||
    scanner.isAt(periods, scanner.index + 1);
  return isRate || scanner.isAtContentWord() ? undefined : { count };
}

export function readRepeatLimitPhrase(scanner: Scanner): Reading | undefined {
  const repeatLimit = scanner.readLongest([readLastDay, readLimitingPeriod, readOccurrenceCount]);
  return repeatLimit && { parts: { repeatLimit }, confidence: "introduced" };
}

/** Reads "from Monday", "from March" or "starting next week", which starts with that week. */
export function readRepeatStartPhrase(scanner: Scanner): Reading | undefined {
  if (!scanner.skip(scanner.words.startPrepositions) && !scanner.skip(scanner.words.rangeStart)) {
    return undefined;
  }
  const reading = scanner.read(readDayPhrase);
  if (reading?.parts.day) {
    return reading.confidence === "invalid" ? reading : { ...reading, confidence: "introduced" };
  }
  const period = reading?.parts.relativePeriod;
  const days = period ? getPeriodDays(period) : readMonth(scanner);
  return days && days.lastDate >= scanner.today
    ? { parts: { day: { date: days.date } }, confidence: "likely" }
    : undefined;
}

/** Reads "in March" as the first and last day of a repeat. */
export function readRepeatMonthPhrase(scanner: Scanner): Reading | undefined {
  const day = scanner.skip(scanner.words.monthPrepositions) ? readMonth(scanner) : undefined;
  return day && day.lastDate >= scanner.today
    ? { parts: { day }, confidence: "likely" }
    : undefined;
}
