import type { ParsedResult } from "chrono-node/en";

import { DEFAULT_BLOCK_MS } from "@/domain/schedule/slots";
import type { Task } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  floorToMinute,
  formatInstant,
  getDateInZone,
  getInstantMs,
  getUtcDate,
  MINUTES_PER_HOUR,
} from "@/lib/time";

import type { ParseOptions } from "./types";

type DateComponents = ParsedResult["start"];
type DateFields = Pick<Task, "scheduledStart" | "scheduledEnd"> & { dueDate: CalendarDate };

const MAX_YEAR = 2999;
const HOURS_PER_HALF_DAY = 12;
/** Without "am" or "pm", the hours from 1 to this one mean the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

/** The start of each part of the day, by chrono's tag. Its own morning starts at 06:00. */
const DAY_PART_HOURS: Record<string, number> = {
  "casualReference/morning": 9,
  "casualReference/noon": 12,
  "casualReference/afternoon": 15,
  "casualReference/evening": 19,
  "casualReference/tonight": 20,
};

function getCalendarDate(components: DateComponents): CalendarDate {
  const month = components.get("month") ?? 1;
  return getUtcDate(Date.UTC(components.get("year") ?? 0, month - 1, components.get("day") ?? 1));
}

/** Returns the wall-clock minute that `result` names, or null if it names only a day. */
function getStartMinute({ start, text }: ParsedResult): number | null {
  if (!start.isCertain("hour")) {
    const dayPart = Object.entries(DAY_PART_HOURS).find(([tag]) => start.tags().has(tag));
    return dayPart ? dayPart[1] * MINUTES_PER_HOUR : null;
  }
  const hour = start.get("hour") ?? 0;
  const isHalfOfDayStated = start.isCertain("meridiem") || text.includes(`0${hour}:`);
  const isAfternoon = !isHalfOfDayStated && hour >= 1 && hour <= LAST_AFTERNOON_HOUR;
  const hourOfDay = isAfternoon ? hour + HOURS_PER_HALF_DAY : hour;
  return hourOfDay * MINUTES_PER_HOUR + (start.get("minute") ?? 0);
}

function getStartMs(
  { start, refDate }: ParsedResult,
  startMinute: number,
  options: ParseOptions,
): number {
  const { defaultDate, nowMs, timeZone } = options;
  if (start.tags().has("result/relativeDateAndTime")) {
    const delayMs = start.date().getTime() - refDate.getTime();
    return floorToMinute(nowMs + delayMs);
  }
  if (start.isCertain("timezoneOffset")) {
    return start.date().getTime();
  }
  if (start.isCertain("day") || start.isCertain("weekday") || start.isCertain("month")) {
    // chrono knows only the current UTC offset, so its instant is wrong after a clock change.
    return getInstantMs(getCalendarDate(start), startMinute, timeZone);
  }
  const today = getDateInZone(nowMs, timeZone);
  const date = defaultDate && defaultDate > today ? defaultDate : today;
  const startMs = getInstantMs(date, startMinute, timeZone);
  return startMs >= nowMs ? startMs : getInstantMs(addDays(date, 1), startMinute, timeZone);
}

/** Returns the due date, with a block if `result` has a time; null if its year is out of range. */
export function getDateFields(result: ParsedResult, options: ParseOptions): DateFields | null {
  const { start } = result;
  const end = result.end ?? start;
  const isYearInRange = (end.get("year") ?? 0) <= MAX_YEAR;
  if (!isYearInRange) {
    return null;
  }

  const startMinute = getStartMinute(result);
  if (startMinute === null) {
    return { dueDate: getCalendarDate(end), scheduledStart: null, scheduledEnd: null };
  }
  const startMs = getStartMs(result, startMinute, options);
  const statedDurationMs = end.date().getTime() - start.date().getTime();
  return {
    dueDate: getDateInZone(startMs, options.timeZone),
    scheduledStart: formatInstant(startMs),
    scheduledEnd: formatInstant(
      startMs + (statedDurationMs > 0 ? statedDurationMs : DEFAULT_BLOCK_MS),
    ),
  };
}
