import { moveDateIntoPeriod } from "@/domain/quick-add/phrases/days";
import { getPeriodDays } from "@/domain/quick-add/phrases/relative-days";
import type { Day, ScheduleParts } from "@/domain/quick-add/phrases/types";
import { shiftRule } from "@/domain/recurrence/shift-rule";
import { DEFAULT_BLOCK_MS } from "@/domain/schedule/slots";
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  floorToMinute,
  getDateInZone,
  getInstantMs,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import { hasDate } from "./phrase-groups";
import { resolveRepeat } from "./resolve-repeat";
import {
  type Activity,
  MINUTES_PER_HALF_DAY,
  type ResolvedTime,
  resolveTime,
} from "./resolve-time";
import type { Schedule, ScheduleOptions } from "./types";

/** Once it has passed, "at 8" is this evening, but "at 9" is tomorrow morning. */
const FIRST_OFFICE_MINUTE = 9 * MINUTES_PER_HOUR;

/** Combines "next week" with "Friday", or "next month" with "the 5th". */
function findTypedDay({ day, relativePeriod, repeat }: ScheduleParts): Day | undefined {
  if (!relativePeriod) {
    return day;
  }
  if (!day) {
    return repeat ? getPeriodDays(relativePeriod) : { date: relativePeriod.date };
  }
  const date = moveDateIntoPeriod(day.date, relativePeriod);
  return {
    date,
    lastDate: day.lastDate && addDays(day.lastDate, countDaysBetween(day.date, date)),
  };
}

function getBlock(
  date: CalendarDate,
  time: ResolvedTime,
  parts: ScheduleParts,
  userTimeZone: string,
): TimeRange {
  const timeZone = parts.time?.timeZone ?? userTimeZone;
  const startMs = getInstantMs(date, time.startMinute, timeZone);
  const typedEndMs = time.endMinute
    ? getInstantMs(date, time.endMinute, timeZone)
    : startMs + (parts.minutes ?? 0) * MS_PER_MINUTE;
  // A range inside the hour that a clock change skips has no length either.
  return { startMs, endMs: typedEndMs > startMs ? typedEndMs : startMs + DEFAULT_BLOCK_MS };
}

/** Returns the schedule that starts on `day`, or with a repeat's first occurrence from then on. */
function buildSchedule(
  day: Day,
  time: ResolvedTime | undefined,
  parts: ScheduleParts,
  timeZone: string,
): Schedule | undefined {
  const { repeat } = parts;
  const rangeLimit = day.lastDate ? { day: { date: day.lastDate } } : undefined;
  const repeatLimit = parts.repeatLimit ?? rangeLimit;
  const dates: Schedule | undefined = repeat
    ? resolveRepeat({ ...repeat, ...parts.repeatDays }, repeatLimit, day.date)
    : { date: day.date, lastDate: day.lastDate };
  if (!dates?.date || !time) {
    return dates;
  }
  // Midnight, or a time in another zone, can fall on another date than the typed one.
  const block = getBlock(dates.date, time, parts, timeZone);
  const date = getDateInZone(block.startMs, timeZone);
  const recurrenceRule =
    dates.recurrenceRule &&
    shiftRule(dates.recurrenceRule, { fromDate: dates.date, toDate: date }, timeZone);
  return { ...dates, date, block, recurrenceRule };
}

/** Returns what the user means by a `time` that has already passed `today`. */
function resolvePassedTime(
  today: Day,
  time: ResolvedTime,
  parts: ScheduleParts,
  { nowMs, timeZone }: ScheduleOptions,
): Schedule | undefined {
  const { day, repeat } = parts;
  const moveDay = (dayCount: number): Day => ({ ...today, date: addDays(today.date, dayCount) });
  if (day?.cycle === "week" && !day.lastDate) {
    return buildSchedule(moveDay(DAYS_PER_WEEK), time, parts, timeZone);
  }
  if (!parts.time && !repeat) {
    return buildSchedule(today, undefined, parts, timeZone);
  }
  if (
    time.isAmbiguous &&
    !repeat &&
    !time.endMinute &&
    (day || time.startMinute < FIRST_OFFICE_MINUTE)
  ) {
    const evening = buildSchedule(
      today,
      { startMinute: time.startMinute + MINUTES_PER_HALF_DAY },
      parts,
      timeZone,
    );
    if (evening?.date === today.date && !hasPassed(evening, nowMs)) {
      return evening;
    }
  }
  return buildSchedule(moveDay(day ? 0 : 1), time, parts, timeZone);
}

function hasPassed({ block }: Schedule, nowMs: number): boolean {
  return block !== undefined && block.startMs < floorToMinute(nowMs);
}

function resolveDates(
  parts: ScheduleParts,
  time: ResolvedTime | undefined,
  options: ScheduleOptions,
): Schedule | undefined {
  const { nowMs, timeZone, defaultDate } = options;
  const today = getDateInZone(nowMs, timeZone);
  const namedDay = findTypedDay(parts) ?? { date: defaultDate ?? today };
  // "This week Monday" has passed by Wednesday.
  if (parts.relativePeriod && (namedDay.lastDate ?? namedDay.date) < today) {
    return undefined;
  }
  const day = parts.repeat && namedDay.date < today ? { ...namedDay, date: today } : namedDay;
  const schedule = buildSchedule(day, time, parts, timeZone);
  const hasTimePassed = time && day.date === today && schedule && hasPassed(schedule, nowMs);
  return hasTimePassed ? resolvePassedTime(day, time, parts, options) : schedule;
}

/** Combines the `parts` of a line. Returns undefined if they name no day from today on. */
export function resolveSchedule(
  parts: ScheduleParts,
  activity: Activity | undefined,
  options: ScheduleOptions,
): Schedule | undefined {
  const { minutes, isAllDay, isSomeday } = parts;
  const time = resolveTime(parts, activity);
  const dates = hasDate(parts) || time ? resolveDates(parts, time, options) : {};
  const isBlockLength = dates?.block && !time?.endMinute;
  return (
    dates && {
      ...dates,
      isAllDay,
      isSomeday,
      estimatedMinutes: isBlockLength ? undefined : minutes,
    }
  );
}
