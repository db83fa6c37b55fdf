import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import type { PeriodEdge, WeekdayModifier } from "@/domain/quick-add/vocabulary/types";
import { WORKING_WEEKDAYS } from "@/domain/recurrence/repeat-options";
import {
  addDays,
  addMonths,
  addWeeks,
  type CalendarDate,
  getMonthStart,
  getWeekday,
  MONTHS_PER_YEAR,
} from "@/lib/time";

import { readYear, resolveDate } from "./calendar-dates";
import {
  addPeriod,
  getUpcomingWeekday,
  getWeekdayInWeek,
  PERIODS,
  readCount,
  readPeriod,
  readPeriodName,
} from "./periods";
import type { Day, Period, RelativePeriod } from "./types";

type DayRange = Required<Pick<Day, "date" | "lastDate">>;

const SATURDAY = 6;
const WEEK_EDGE_WEEKDAYS: Record<PeriodEdge, number> = { start: 1, middle: 3, end: 5 };
const DAYS_TO_MONTH_MIDDLE = 14;

/** Returns the day at `edge` of the calendar week, month, quarter or year that contains `date`. */
function getEdgeDate(date: CalendarDate, { unit, count }: Period, edge: PeriodEdge): CalendarDate {
  if (unit === "day") {
    return date;
  }
  if (unit === "week") {
    return getWeekdayInWeek(date, WEEK_EDGE_WEEKDAYS[edge]);
  }
  const monthCount = unit === "year" ? MONTHS_PER_YEAR : count;
  const elapsedMonthCount = (Number(date.slice(5, 7)) - 1) % monthCount;
  const startDate = addMonths(getMonthStart(date), -elapsedMonthCount);
  switch (edge) {
    case "start":
      return startDate;
    case "middle":
      return addDays(addMonths(startDate, Math.floor((monthCount - 1) / 2)), DAYS_TO_MONTH_MIDDLE);
    case "end":
      return addDays(addMonths(startDate, monthCount), -1);
  }
}

function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Returns the next day at `edge` of a `period`. On a weekend, the week ends today. */
function getUpcomingEdgeDate(today: CalendarDate, period: Period, edge: PeriodEdge): CalendarDate {
  const date = getEdgeDate(today, period, edge);
  return date >= today || edge === "end"
    ? getLaterDate(date, today)
    : getEdgeDate(addPeriod(today, period), period, edge);
}

function getWeekdayDate(
  today: CalendarDate,
  weekday: number,
  modifier: WeekdayModifier,
): CalendarDate {
  switch (modifier) {
    case "last":
      return getUpcomingWeekday(addWeeks(today, -1), weekday);
    case "this":
      return getUpcomingWeekday(today, weekday);
    case "coming":
      return getUpcomingWeekday(addDays(today, 1), weekday);
    case "next":
      return getWeekdayInWeek(addWeeks(today, 1), weekday);
    case "afterNext":
      return getWeekdayInWeek(addWeeks(today, 2), weekday);
  }
}

/** Reads "Friday", "next Friday" or "Friday after next". */
export function readWeekday(scanner: Scanner): Day | undefined {
  const { weekdays, modifiersBeforeWeekday, modifiersAfterWeekday, dayArticles } = scanner.words;
  const prefix = scanner.readKey(modifiersBeforeWeekday);
  const hasArticle = !prefix && scanner.skip(dayArticles);
  const weekday = scanner.readNumericKey(weekdays);
  if (weekday === undefined) {
    return undefined;
  }
  const modifier = prefix ?? scanner.readKey(modifiersAfterWeekday);
  if (modifier) {
    return { date: getWeekdayDate(scanner.today, weekday, modifier) };
  }
  return hasArticle
    ? undefined
    : { date: getUpcomingWeekday(scanner.today, weekday), cycle: "week" };
}

/** Reads "today" or "tomorrow". */
export function readNearDay(scanner: Scanner): Day | undefined {
  const dayCount = scanner.readNumericKey(scanner.words.relativeDays);
  return dayCount === undefined ? undefined : { date: addDays(scanner.today, dayCount) };
}

/** Reads "this weekend" as its Saturday, or as today on its Sunday. */
export function readWeekend(scanner: Scanner): Day | undefined {
  const { today, words } = scanner;
  const count = scanner.readNumericKey(words.relativeWeekends);
  if (count === undefined) {
    return undefined;
  }
  const date = getWeekdayInWeek(addPeriod(today, { unit: "week", count }), SATURDAY);
  return { date: count === 0 ? getLaterDate(date, today) : date };
}

function getRelativeDate(today: CalendarDate, period: Period): CalendarDate {
  return period.count === 0
    ? getUpcomingEdgeDate(today, PERIODS[period.unit], "end")
    : addPeriod(today, period);
}

/** Reads "next week" as a week from today, and "this month" as its last day. */
export function readRelativePeriod(scanner: Scanner): RelativePeriod | undefined {
  const { relativeWeeks, relativeMonths } = scanner.words;
  const unit = scanner.isAt(relativeWeeks) ? "week" : "month";
  const count = scanner.readNumericKey(unit === "week" ? relativeWeeks : relativeMonths);
  return count === undefined
    ? undefined
    : { unit, date: getRelativeDate(scanner.today, { unit, count }) };
}

export function getPeriodDays({ unit, date }: RelativePeriod): DayRange {
  const firstDate = getEdgeDate(date, PERIODS[unit], "start");
  return { date: firstDate, lastDate: addDays(addPeriod(firstDate, PERIODS[unit]), -1) };
}

/** Reads "next year" as a year from today, and "this year" as its last day. */
export function readRelativeYear(scanner: Scanner): Day | undefined {
  const count = scanner.readNumericKey(scanner.words.relativeYears);
  return count === undefined
    ? undefined
    : { date: getRelativeDate(scanner.today, { unit: "year", count }) };
}

/** Reads "March" or "March 2028" as the range of its days. */
export function readMonth(scanner: Scanner): DayRange | undefined {
  const month = scanner.readNumericKey(scanner.words.months);
  if (month === undefined) {
    return undefined;
  }
  const year = scanner.read(readYear);
  const { date } = resolveDate({ dayOfMonth: 1, month, year }, getMonthStart(scanner.today));
  return { date, lastDate: getEdgeDate(date, PERIODS.month, "end") };
}

/** Reads "end of the month", "early next week" or "mid-March". */
export function readPeriodEdge(scanner: Scanner): Day | undefined {
  const edge = scanner.readKey(scanner.words.periodEdges);
  if (!edge) {
    return undefined;
  }
  const relativePeriod = readRelativePeriod(scanner);
  if (relativePeriod) {
    return { date: getEdgeDate(relativePeriod.date, PERIODS[relativePeriod.unit], edge) };
  }
  const year = readRelativeYear(scanner);
  const day = year ?? readMonth(scanner);
  if (day) {
    return { date: getEdgeDate(day.date, year ? PERIODS.year : PERIODS.month, edge) };
  }
  const period = readPeriodName(scanner);
  return period && { date: getUpcomingEdgeDate(scanner.today, period, edge) };
}

/** Reads "EOW" or "month end". */
export function readNamedEdge(scanner: Scanner): Day | undefined {
  const { today, words } = scanner;
  const periodName = scanner.readKey(words.periodEnds);
  const edge = periodName ? "end" : scanner.readKey(words.monthEdges);
  return edge && { date: getUpcomingEdgeDate(today, PERIODS[periodName ?? "month"], edge) };
}

/** Reads "in 3 days", "in a week's time" or "2 weeks from now". */
export function readDelay(scanner: Scanner): Period | undefined {
  const hasPreposition = scanner.skip(scanner.words.delayPrepositions);
  if (hasPreposition) {
    scanner.skip(scanner.words.approximately);
  }
  const period = readPeriod(scanner);
  return period && (scanner.skip(scanner.words.fromNow) || hasPreposition) ? period : undefined;
}

/** Reads "in 3 working days". */
export function readWorkingDayDelay(scanner: Scanner): Day | undefined {
  let remainingCount = scanner.skip(scanner.words.delayPrepositions) && readCount(scanner);
  if (!remainingCount || !scanner.skip(scanner.words.workingDay)) {
    return undefined;
  }
  let date = scanner.today;
  while (remainingCount > 0) {
    date = addDays(date, 1);
    remainingCount -= WORKING_WEEKDAYS.includes(getWeekday(date)) ? 1 : 0;
  }
  return { date };
}
