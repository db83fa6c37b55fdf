import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { countDaysBetween } from "@/lib/time";

import { readClockTime } from "./clock-times";
import { readDay } from "./days";
import { getDateFrom } from "./periods";
import type { ClockTime, Day, Reading } from "./types";

function readDayWithTime(scanner: Scanner): { day: Day; time: ClockTime } | undefined {
  scanner.skip(scanner.words.datePrepositions);
  const day = readDay(scanner);
  if (!day) {
    return undefined;
  }
  scanner.skipSymbol(",");
  const hasPreposition = scanner.skip(scanner.words.timePrepositions);
  const time = readClockTime(scanner);
  return time && (hasPreposition || time.notation !== "number") ? { day, time } : undefined;
}

/** Reads "Friday 6pm to Sunday 2pm". */
export function readMultiDayTimePhrase(scanner: Scanner): Reading | undefined {
  scanner.skip(scanner.words.rangeStart);
  const first = readDayWithTime(scanner);
  const last = first && scanner.skip(scanner.words.rangeEnd) && readDayWithTime(scanner);
  if (!last) {
    return undefined;
  }
  const { date } = first.day;
  const lastDate = getDateFrom(last.day, date);
  const isValid =
    date >= scanner.today && lastDate > date && !scanner.includes(scanner.words.changeVerbs);
  const time = { start: first.time, end: last.time, dayCount: countDaysBetween(date, lastDate) };
  return {
    parts: { day: { date, lastDate }, time },
    confidence: isValid ? "certain" : "invalid",
  };
}
