import type { Scanner } from "@/domain/quick-add/scanner/scanner";

import { readDayPhrase } from "./day-phrases";
import { readDay } from "./days";
import { readCardinal } from "./numbers";
import { readPeriod, readPeriodName } from "./periods";
import { readMonth, readRelativePeriod } from "./relative-days";
import type { Day, Reading, RepeatLimit } from "./types";

function readMonthEnd(scanner: Scanner): Day | undefined {
  const month = readMonth(scanner);
  return month && { date: month.lastDate };
}

/** Reads "until Friday" or "through June". */
function readLastDay(scanner: Scanner): RepeatLimit | undefined {
  const day =
    scanner.skip(scanner.words.endPrepositions) &&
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

/** Reads "from Monday", "from March" or "in March". */
export function readRepeatStartPhrase(scanner: Scanner): Reading | undefined {
  const { rangeStart, monthPrepositions } = scanner.words;
  const isWholeMonth = scanner.skip(monthPrepositions);
  if (!isWholeMonth && !scanner.skip(rangeStart)) {
    return undefined;
  }
  const reading = scanner.read(readDayPhrase);
  if (reading) {
    return isWholeMonth ? undefined : reading;
  }
  const month = readMonth(scanner);
  if (!month || month.lastDate < scanner.today) {
    return undefined;
  }
  return { parts: { day: isWholeMonth ? month : { date: month.date } }, confidence: "likely" };
}
