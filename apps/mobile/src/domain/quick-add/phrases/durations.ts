import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/lib/time";

import { readCardinal, readDigits } from "./numbers";
import { readCount } from "./periods";
import type { Reading } from "./types";

const DECIMAL = /^\d\d?[.,](\d|25|75)$/;
/** The lengths for which "m" means minutes. Other numbers are more likely metres or millions. */
const SHORT_FORM_MINUTES = [10, 15, 20, 25, 30, 40, 45, 60, 75, 90];
/** Where "h" also marks a time, "8h" is a length and "9h" a time. */
const FIRST_CLOCK_HOUR = 9;

/** Reads "30 min" or "30m". */
function readMinutes(scanner: Scanner): number | undefined {
  const count = readCardinal(scanner);
  if (count === undefined) {
    return undefined;
  }
  scanner.skipAttached(scanner.words.dash);
  const hasUnit =
    scanner.skip(scanner.words.minutes) ||
    (SHORT_FORM_MINUTES.includes(count) && scanner.skipAttached(scanner.words.shortMinutes));
  return hasUnit ? count : undefined;
}

/** Reads the rest of "1h30", "1h 5m" or "1 hour and 30 minutes". */
function readMinutesAfterHours(scanner: Scanner): number | undefined {
  const isAttached = scanner.isAttached();
  scanner.skip(scanner.words.and);
  const count = readDigits(scanner);
  const hasUnit = scanner.skip(scanner.words.minutes) || scanner.skip(scanner.words.shortMinutes);
  return count && count < MINUTES_PER_HOUR && (hasUnit || isAttached) ? count : undefined;
}

/** Reads "2h", "1.5 hours", "an hour and a half" or "two and a half hours". */
function readHours(scanner: Scanner): number | undefined {
  const { hours, hourFractions } = scanner.words;
  const decimal = scanner.readNumberToken(DECIMAL)?.[0].replace(",", ".");
  const count = decimal ? Number(decimal) : readCount(scanner);
  if (count === undefined) {
    return undefined;
  }
  const leadingFraction = scanner.readNumericKey(hourFractions);
  scanner.skipAttached(scanner.words.dash);
  if (!scanner.skip(hours)) {
    return undefined;
  }
  const minutes =
    leadingFraction ?? scanner.readNumericKey(hourFractions) ?? scanner.read(readMinutesAfterHours);
  return Math.round(count * MINUTES_PER_HOUR) + (minutes ?? 0);
}

function readNamedDuration(scanner: Scanner): number | undefined {
  return scanner.readNumericKey(scanner.words.namedDurations);
}

/** Reads a length in minutes, without its preposition. */
export function readDuration(scanner: Scanner): number | undefined {
  scanner.skip(scanner.words.approximately);
  return scanner.readLongest([readNamedDuration, readHours, readMinutes]);
}

/** Reads "2h" or "for 30 min". */
export function readDurationPhrase(scanner: Scanner): Reading | undefined {
  const { durationPrepositions, weakDurationPrepositions, durationFillers, hourSymbols } =
    scanner.words;
  const isIntroduced = scanner.skip(durationPrepositions);
  const needsTime = !isIntroduced && scanner.skip(weakDurationPrepositions);
  const hasHourSymbol = scanner.isAt(hourSymbols, scanner.index + 1);
  const minutes = readDuration(scanner);
  if (!minutes || minutes >= MINUTES_PER_DAY) {
    return undefined;
  }
  const parts = { minutes };
  if (scanner.skip(durationFillers) || isIntroduced) {
    return { parts, confidence: "certain" };
  }
  if (!needsTime && scanner.isAfter(scanner.words.shortMinutes)) {
    return { parts, confidence: "ambiguous" };
  }
  const isTime = hasHourSymbol && minutes >= FIRST_CLOCK_HOUR * MINUTES_PER_HOUR;
  return isTime ? undefined : { parts, confidence: needsTime ? "needsTime" : "likely" };
}
