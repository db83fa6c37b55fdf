import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { LAST_POSITION } from "@/domain/recurrence/repeat-options";
import {
  addDays,
  addMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
} from "@/lib/time";

import {
  findDateOnWeekday,
  INVALID_DAY,
  readDateWithMonth,
  readDayNumber,
  readMarkedDayNumber,
  resolveDate,
} from "./calendar-dates";
import { readPosition } from "./numbers";
import { addPeriod, getUpcomingWeekday, getWeekdayInWeek, PERIODS, readPeriod } from "./periods";
import {
  readDelay,
  readMonth,
  readNamedEdge,
  readNearDay,
  readPeriodEdge,
  readRelativePeriod,
  readRelativeYear,
  readWeekday,
  readWeekend,
  readWorkingDayDelay,
} from "./relative-days";
import { readTimeOfDay } from "./time-ranges";
import type { Day, RelativePeriod } from "./types";

/** Returns the day in `period` that has the weekday or the number of `date`. */
export function moveDateIntoPeriod(date: CalendarDate, period: RelativePeriod): CalendarDate {
  return period.unit === "week"
    ? getWeekdayInWeek(period.date, getWeekday(date))
    : resolveDate({ dayOfMonth: getDayOfMonth(date) }, getMonthStart(period.date)).date;
}

/** Reads "of the month". */
export function readOfTheMonth(scanner: Scanner): true | undefined {
  const { of, monthPrepositions, dayArticles, periods } = scanner.words;
  const hasPreposition = scanner.skip(of) || scanner.skip(monthPrepositions);
  scanner.skip(dayArticles);
  return (hasPreposition && scanner.skipKey(periods, "month")) || undefined;
}

/** Reads "Jan 20", "the 20th" or "the 20th of the month". */
function readDate(scanner: Scanner): Day | undefined {
  const date = readDateWithMonth(scanner) ?? readMarkedDayNumber(scanner);
  if (date && !date.month && !scanner.isAt(scanner.words.relativeMonths, scanner.index + 1)) {
    scanner.read(readOfTheMonth);
  }
  return date && resolveDate(date, scanner.today);
}

/** Reads the rest of "Fri 22". The number of "Fri 10" is an hour instead. */
function readUnmarkedDate(scanner: Scanner): Day | undefined {
  const date = scanner.peek(readTimeOfDay) ? undefined : readDayNumber(scanner);
  return date && scanner.isAtWordEnd() && !scanner.isAtContentWord()
    ? resolveDate(date, scanner.today)
    : undefined;
}

/** Reads "Friday, Jan 15" or "Friday the 15th". The day is invalid if the two disagree. */
function readWeekdayWithDate(scanner: Scanner): Day | undefined {
  const weekday = readWeekday(scanner);
  scanner.skipSymbol(",");
  const hasParenthesis = scanner.skipSymbol("(");
  const day = weekday && (scanner.read(readDate) ?? readUnmarkedDate(scanner));
  if (!day || (hasParenthesis && !scanner.skipSymbol(")"))) {
    return undefined;
  }
  if (getWeekday(day.date) === getWeekday(weekday.date)) {
    return { date: day.date };
  }
  // The number can still be an hour, as in "lunes 10", or a rank, as in "Friday 2nd interview".
  const isOtherNumber =
    !scanner.isAfter(scanner.words.ordinalSuffixes) || scanner.isAtContentWord();
  if (day.cycle === "month" && isOtherNumber) {
    return undefined;
  }
  return { date: findDateOnWeekday(day, getWeekday(weekday.date)) ?? INVALID_DAY.date };
}

/** Reads the rest of "tomorrow, Thursday", which names `date` again. */
function readRestatement(scanner: Scanner, date: CalendarDate): Day | undefined {
  scanner.skipSymbol(",");
  if (scanner.isAt(scanner.words.ambiguousPhrases)) {
    return undefined;
  }
  const day = scanner.readLongest([readWeekdayWithDate, readWeekday, readDate]);
  return day?.date === date ? { date } : undefined;
}

/** Reads "the first Monday in March" or "the last Friday of next month". */
function readWeekdayOfMonth(scanner: Scanner): Day | undefined {
  const { dayArticles, weekdays, monthPrepositions, of } = scanner.words;
  scanner.skip(dayArticles);
  const position = readPosition(scanner);
  const weekday = position && scanner.readNumericKey(weekdays);
  if (
    !position ||
    weekday === undefined ||
    !(scanner.skip(monthPrepositions) || scanner.skip(of))
  ) {
    return undefined;
  }
  const month = scanner.isAt(scanner.words.relativeMonths)
    ? readRelativePeriod(scanner)
    : readMonth(scanner);
  if (!month) {
    return undefined;
  }
  const monthStart = getMonthStart(month.date);
  const fromDate =
    position === LAST_POSITION
      ? addDays(addMonths(monthStart, 1), -DAYS_PER_WEEK)
      : addDays(monthStart, (position - 1) * DAYS_PER_WEEK);
  return { date: getUpcomingWeekday(fromDate, weekday) };
}

function readHoliday(scanner: Scanner): Day | undefined {
  const [month, dayOfMonth] = scanner.readKey(scanner.words.holidays)?.split("-").map(Number) ?? [];
  return dayOfMonth ? resolveDate({ dayOfMonth, month }, scanner.today) : undefined;
}

function readDelayedToday(scanner: Scanner): Day | undefined {
  const delay = readDelay(scanner);
  return delay && { date: addPeriod(scanner.today, delay) };
}

/** Reads "a week on Friday", "3 days from tomorrow" or "a week today". */
function readDelayThenDay(scanner: Scanner): Day | undefined {
  const delay = readPeriod(scanner);
  if (!delay) {
    return undefined;
  }
  const hasPreposition = scanner.skip(scanner.words.delayOrigins);
  const isIdiom = delay.unit === "week" && scanner.words.weekLater !== "";
  const origin = (hasPreposition || isIdiom) && scanner.readLongest([readNearDay, readWeekday]);
  return origin ? { date: addPeriod(origin.date, delay) } : undefined;
}

/** Reads what moves `day`: the rest of "Friday of next week", "today in a week" or "Friday week". */
function readDayShift(scanner: Scanner, day: Day): Day | undefined {
  const { weekLater, of } = scanner.words;
  const delay = scanner.read(readDelay);
  if (delay) {
    return delay.unit === "week" || !day.cycle ? { date: addPeriod(day.date, delay) } : undefined;
  }
  if (scanner.skip(weekLater)) {
    return scanner.isAtContentWord() ? undefined : { date: addPeriod(day.date, PERIODS.week) };
  }
  const period = scanner.skip(of) ? readRelativePeriod(scanner) : undefined;
  return period && period.unit === day.cycle
    ? { date: moveDateIntoPeriod(day.date, period) }
    : undefined;
}

const DAY_READERS = [
  readNearDay,
  readWeekday,
  readWeekdayWithDate,
  readDate,
  readWeekend,
  readPeriodEdge,
  readNamedEdge,
  readRelativeYear,
  readWeekdayOfMonth,
  readHoliday,
  readDelayedToday,
  readWorkingDayDelay,
  readDelayThenDay,
];

function readShiftedDay(scanner: Scanner): Day | undefined {
  const day = scanner.readLongest(DAY_READERS);
  if (!day) {
    return undefined;
  }
  return (
    scanner.read(() => readDayShift(scanner, day)) ??
    scanner.read(() => readRestatement(scanner, day.date)) ??
    day
  );
}

/** Reads any one day, without its preposition. Several phrases start with one, so it is cached. */
export function readDay(scanner: Scanner): Day | undefined {
  return scanner.readCached(readShiftedDay);
}
