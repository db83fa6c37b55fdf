import { clamp, range } from "es-toolkit";

import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getUtcDate,
  getUtcMidnightMs,
  getWeekday,
  getWeekStart,
} from "@/lib/time";

import { countMonthsBetween, listPatternTimes } from "./pattern";
import {
  buildRule,
  getDefaultRepeatOptions,
  getMonthDay,
  parseRepeatOptions,
  type RepeatEnd,
  type RepeatOptions,
} from "./repeat-options";
import { parseRule } from "./rule";

/** The move of one occurrence, which the rest of its series follows. */
export type DateShift = { fromDate: CalendarDate; toDate: CalendarDate };

type ShiftedSeries = {
  rule: string;
  /** Returns the new date of the occurrence on `date`. */
  shiftDate: (date: CalendarDate) => CalendarDate;
  /** The number of days by which every occurrence moved; 0 if some or all of them stayed. */
  movedDays: number;
};

function keepDays(rule: string): ShiftedSeries {
  return { rule, shiftDate: (date) => date, movedDays: 0 };
}

function mapEndDate(end: RepeatEnd, getNewDate: (date: CalendarDate) => CalendarDate): RepeatEnd {
  return end.kind === "date" ? { kind: "date", date: getNewDate(end.date) } : end;
}

/** Months differ in length, so the same number of days does not always give the rule's day. */
function findShiftedMonthDate(
  date: CalendarDate,
  { fromDate, toDate }: DateShift,
  shiftedRule: string,
): CalendarDate | undefined {
  const rule = parseRule(shiftedRule);
  if (rule?.frequency !== "monthly" && rule?.frequency !== "yearly") {
    return undefined;
  }
  const monthCount = countMonthsBetween(getUtcMidnightMs(fromDate), getUtcMidnightMs(toDate));
  const monthStart = addMonths(getMonthStart(date), monthCount);
  const startMs = getUtcMidnightMs(monthStart);
  const endMs = getUtcMidnightMs(addMonths(monthStart, 1));
  const [timeMs] = listPatternTimes(rule, startMs, { startMs, endMs });
  return timeMs === undefined ? undefined : getUtcDate(timeMs);
}

function shiftAllDays(options: RepeatOptions, shift: DateShift): ShiftedSeries {
  const { fromDate, toDate } = shift;
  const movedDays = countDaysBetween(fromDate, toDate);
  const weekdayOffset = getWeekday(toDate) - getWeekday(fromDate) + DAYS_PER_WEEK;
  const shiftWeekday = (weekday: number): number => (weekday + weekdayOffset) % DAYS_PER_WEEK;
  const rule = buildRule({
    ...getDefaultRepeatOptions(options.frequency, toDate),
    interval: options.interval,
    weekdays: options.weekdays.map(shiftWeekday),
    firstDayOfWeek: shiftWeekday(options.firstDayOfWeek),
    monthDay: getMonthDay(toDate, options.monthDay.kind),
    end: mapEndDate(options.end, (date) => addDays(date, movedDays)),
  });
  const shiftDate = (date: CalendarDate): CalendarDate =>
    findShiftedMonthDate(date, shift, rule) ?? addDays(date, movedDays);
  return { rule, shiftDate, movedDays };
}

/** A weekday can move unless it would reach another one, or leave the weeks of its interval. */
function canShiftOneWeekday(options: RepeatOptions, { fromDate, toDate }: DateShift): boolean {
  const { weekdays, interval, firstDayOfWeek } = options;
  const dayCount = countDaysBetween(fromDate, toDate);
  const reachesOtherWeekday = range(dayCount, 0, -Math.sign(dayCount)).some((offset) =>
    weekdays.includes(getWeekday(addDays(fromDate, offset))),
  );
  const isSameWeek =
    getWeekStart(fromDate, firstDayOfWeek) === getWeekStart(toDate, firstDayOfWeek);
  return !reachesOtherWeekday && (interval === 1 || isSameWeek);
}

function shiftOneWeekday(options: RepeatOptions, { fromDate, toDate }: DateShift): ShiftedSeries {
  const fromWeekday = getWeekday(fromDate);
  const shiftDate = (date: CalendarDate): CalendarDate =>
    getWeekday(date) === fromWeekday ? addDays(date, countDaysBetween(fromDate, toDate)) : date;

  /** Keeps the last moved occurrence inside the series, and the one after it outside. */
  function shiftEndDate(endDate: CalendarDate): CalendarDate {
    const lastDate = shiftDate(getWeekStart(endDate, fromWeekday));
    return addDays(lastDate, clamp(countDaysBetween(lastDate, endDate), 0, DAYS_PER_WEEK - 1));
  }

  const rule = buildRule({
    ...options,
    weekdays: options.weekdays.map((day) => (day === fromWeekday ? getWeekday(toDate) : day)),
    end: mapEndDate(options.end, shiftEndDate),
  });
  return { rule, shiftDate, movedDays: 0 };
}

/**
 * Moves the days of `rule` by `shift`. Of several weekdays only that of `shift.fromDate` moves, so
 * "every weekday" does not become Tuesday to Saturday. A rule that the editor cannot express keeps
 * its days.
 */
export function shiftSeries(rule: string, shift: DateShift, timeZone: string): ShiftedSeries {
  const options = parseRepeatOptions(rule, shift.fromDate, timeZone);
  if (!options || shift.fromDate === shift.toDate) {
    return keepDays(rule);
  }
  if (options.weekdays.length === 1 || getWeekday(shift.fromDate) === getWeekday(shift.toDate)) {
    return shiftAllDays(options, shift);
  }
  return canShiftOneWeekday(options, shift) ? shiftOneWeekday(options, shift) : keepDays(rule);
}

export function shiftRule(rule: string, shift: DateShift, timeZone: string): string {
  return shiftSeries(rule, shift, timeZone).rule;
}
