import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { MINUTES_PER_HOUR } from "@/lib/time";

import { isPlainHour } from "./clock-times";
import { readDayPhrase } from "./day-phrases";
import type { TypedTimeOfDay } from "./time-ranges";

const EARLIEST_SHIFT_MINUTE = 6 * MINUTES_PER_HOUR;

/** Whether the next word is what the numbers before it count: "kids", "Brötchen kaufen". */
function isAtCountedObject(scanner: Scanner): boolean {
  const { countVerbs, activities, isVerbFinal } = scanner.words;
  if (!scanner.isAtContentWord() || scanner.isAt(activities) || scanner.peek(readDayPhrase)) {
    return false;
  }
  return isVerbFinal
    ? scanner.includes(countVerbs) && !scanner.isAt(countVerbs)
    : scanner.isAtPluralWord() && !scanner.isAtCapitalizedWord();
}

/**
 * Whether `typed`, which has no preposition and was read from `startIndex`, is a quantity, as in
 * "invite 15-20" or "2-3 loads".
 */
export function isCountRange(scanner: Scanner, typed: TypedTimeOfDay, startIndex: number): boolean {
  const { start, end } = typed.time;
  const { clockStyle, countVerbs, countPrepositions } = scanner.words;
  if (!end) {
    return false;
  }
  // Where the 24-hour clock is usual, "2-3" would be at night.
  if (clockStyle === "24h" && start.minute < EARLIEST_SHIFT_MINUTE) {
    return true;
  }
  const hasCountForm = isPlainHour(start) && isPlainHour(end) && start.minute < end.minute;
  return (
    hasCountForm &&
    (scanner.isAfter(countVerbs, startIndex) ||
      scanner.isAfter(countPrepositions, startIndex) ||
      isAtCountedObject(scanner))
  );
}
