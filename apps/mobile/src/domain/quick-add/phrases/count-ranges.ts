import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { MINUTES_PER_HOUR } from "@/lib/time";

import { isPlainHour } from "./clock-times";
import type { TypedTimeOfDay } from "./time-ranges";

const EARLIEST_SHIFT_MINUTE = 6 * MINUTES_PER_HOUR;

/** Whether the numbers count the next word, as in "4-5 kids" but not in "4-5 kids swim lesson". */
function isAtCountedObject(scanner: Scanner): boolean {
  const { countedObjects, of } = scanner.words;
  const endIndex = scanner.peek(() => (scanner.skip(countedObjects) ? scanner.index : undefined));
  return (
    endIndex !== undefined && (scanner.isAt(of, endIndex) || !scanner.isAtContentWord(endIndex))
  );
}

/**
 * Whether `typed`, which has no preposition and was read from `startIndex`, is a quantity, as in
 * "invite 15-20" or "2-3 loads". Only listed words show that: an arbitrary plural is more often the
 * title, as in "Saturday 10-12 errands".
 */
export function isCountRange(scanner: Scanner, typed: TypedTimeOfDay, startIndex: number): boolean {
  const { start, end } = typed.time;
  const { clockStyle, countMarkers } = scanner.words;
  if (!end) {
    return false;
  }
  // Where the 24-hour clock is usual, "2-3" would be at night.
  if (clockStyle === "24h" && start.minute < EARLIEST_SHIFT_MINUTE) {
    return true;
  }
  const hasCountForm = isPlainHour(start) && isPlainHour(end) && start.minute < end.minute;
  return hasCountForm && (scanner.isAfter(countMarkers, startIndex) || isAtCountedObject(scanner));
}
