import type { DayPart } from "@/domain/quick-add/vocabulary/types";
import type { CalendarDate } from "@/lib/time";

export type PeriodUnit = "day" | "week" | "month" | "year";
export type Period = { unit: PeriodUnit; count: number };

export type Day = {
  date: CalendarDate;
  /** The inclusive end of a range of days. */
  lastDate?: CalendarDate;
  /** How often the same words name a day: "Friday" every week, "the 25th" every month. */
  cycle?: PeriodUnit;
};

/** "Next week" or "this month". `date` is the day that it means if the line names none in it. */
export type RelativePeriod = { unit: "week" | "month"; date: CalendarDate };

export type ClockTime = {
  /** Minutes since midnight as typed, so 180 for "3pm". */
  minute: number;
  /** The start of the 12 hours that the words place it in, so 12 for "3pm". */
  earliestHour?: number;
  /** Whether the notation implies the 24-hour clock, as in "05:30". */
  is24Hour?: boolean;
};

export type TimeOfDay = {
  start: ClockTime;
  end?: ClockTime;
  /** The days from `start` to `end`, if each was typed with its own day. */
  dayCount?: number;
  timeZone?: string;
};

/** The days that a repeat selects within each of its periods. */
export type RepeatDays = {
  weekdays?: number[];
  /** Which of the `weekdays` in a month; -1 is the last. */
  positions?: number[];
  /** 31 is the last day of any month. */
  monthDays?: number[];
  /** A month in which it occurs; 1 is January. */
  month?: number;
};

/** A repeat as typed. The days that it leaves open come from its first date. */
export type RepeatPattern = RepeatDays & { period: Period };

export type RepeatLimit = { day: Day } | { period: Period } | { count: number };

/** What the phrases of a line can state. A line uses each part at most once. */
export type ScheduleParts = {
  day?: Day;
  relativePeriod?: RelativePeriod;
  time?: TimeOfDay;
  endTime?: ClockTime;
  dayPart?: DayPart;
  isAllDay?: true;
  minutes?: number;
  repeat?: RepeatPattern;
  repeatDays?: RepeatDays;
  repeatLimit?: RepeatLimit;
  isSomeday?: true;
};

/**
 * What a phrase needs in order to count:
 * - `introduced` ("on Friday", "every day"): nothing.
 * - `certain` ("tomorrow", "3pm"): no attribute marker before it.
 * - `likely` ("Friday", "at 3"): also no content word after it, unless it starts the line.
 * - `ambiguous` ("sun", "3/4"): also no content word after it.
 * - `needsTime` ("Monday and Thursday"): a time in the line.
 * - `invalid` ("last Friday", "Feb 30"): never counts, and nor do the phrases next to it.
 */
export type Confidence =
  "introduced" | "certain" | "likely" | "ambiguous" | "needsTime" | "invalid";

export type Reading = { parts: ScheduleParts; confidence: Confidence };

/** A reading of the tokens from `startIndex` up to `endIndex`. */
export type Phrase = Reading & { startIndex: number; endIndex: number };
