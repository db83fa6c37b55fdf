import { difference, range, uniq } from "es-toolkit";

import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import type { PeriodEdge } from "@/domain/quick-add/vocabulary/types";
import {
  LAST_POSITION,
  LONGEST_MONTH_DAYS,
  WORKING_WEEKDAYS,
} from "@/domain/recurrence/repeat-options";
import { DAYS_PER_WEEK } from "@/lib/time";

import { isDayOfMonth, readDateWithMonth, resolveDate } from "./calendar-dates";
import {
  hasReadRank,
  isAtClockSuffix,
  isAtUnit,
  readCardinal,
  readList,
  readPosition,
} from "./numbers";
import type { RepeatDays } from "./types";

const EDGE_MONTH_DAYS: Record<PeriodEdge, number> = {
  start: 1,
  middle: 15,
  end: LONGEST_MONTH_DAYS,
};
/** Most months have no fifth Monday. */
const MAX_WEEKDAY_POSITION = 4;

function readWeekdayName(scanner: Scanner): number | undefined {
  const { habitualWeekdays, weekdays } = scanner.words;
  return scanner.readNumericKey(habitualWeekdays) ?? scanner.readNumericKey(weekdays);
}

/** Reads "Monday", "Mondays", "Mon-Thu" or "weekend". */
function readWeekdaySpan(scanner: Scanner): number[] | undefined {
  const { habitualWeekdayGroups, weekdayGroups, rangeEnd } = scanner.words;
  const group = scanner.readKey(habitualWeekdayGroups) ?? scanner.readKey(weekdayGroups);
  if (group) {
    return group.split(",").map(Number);
  }
  const startIndex = scanner.index;
  const first = readWeekdayName(scanner);
  if (first === undefined) {
    return undefined;
  }
  // In "jeden Montag Fr. Weber anrufen", the second weekday is none.
  const followsWeekday =
    scanner.isAfter(scanner.words.weekdays, startIndex) ||
    scanner.isAfter(scanner.words.habitualWeekdays, startIndex);
  if (
    followsWeekday &&
    scanner.hasReadAmbiguousPhrase(startIndex) &&
    scanner.isAtContentWord() &&
    !scanner.isAt(scanner.words.weekdays)
  ) {
    return undefined;
  }
  const last = scanner.read(() => (scanner.skip(rangeEnd) ? readWeekdayName(scanner) : undefined));
  const dayCount = (((last ?? first) - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return range(first, first + dayCount).map((weekday) => weekday % DAYS_PER_WEEK);
}

/** Reads "Mon, Wed and Fri" or "Monday to Thursday". */
export function readWeekdays(scanner: Scanner): number[] | undefined {
  const spans = readList(scanner, readWeekdaySpan);
  return spans && uniq(spans.flat());
}

/** Reads the rest of "every day except Sunday". */
export function readRemainingWeekdays(scanner: Scanner, weekdays: number[]): number[] | undefined {
  scanner.skipSymbol(",");
  const exceptions = scanner.skip(scanner.words.except) && readWeekdays(scanner);
  const remainingWeekdays = exceptions ? difference(weekdays, exceptions) : [];
  return remainingWeekdays.length > 0 ? remainingWeekdays : undefined;
}

/** Reads "Mon and Thu" or "weekday except Friday". */
export function readDaysOfWeek(scanner: Scanner): RepeatDays | undefined {
  const weekdays = readWeekdays(scanner);
  return (
    weekdays && {
      weekdays: scanner.read(() => readRemainingWeekdays(scanner, weekdays)) ?? weekdays,
    }
  );
}

function readListedPosition(scanner: Scanner): number | undefined {
  scanner.skip(scanner.words.dayArticles);
  return readPosition(scanner);
}

/** Reads "first and third Tuesday" or "last working day". */
function readPositionedWeekday(scanner: Scanner): RepeatDays | undefined {
  const positions = readList(scanner, readListedPosition);
  if (!positions?.every((position) => position !== 0 && position <= MAX_WEEKDAY_POSITION)) {
    return undefined;
  }
  if (scanner.skip(scanner.words.workingDay)) {
    return { positions: uniq(positions), weekdays: WORKING_WEEKDAYS };
  }
  const weekday = readWeekdayName(scanner);
  return weekday === undefined ? undefined : { positions: uniq(positions), weekdays: [weekday] };
}

/** Reads "15th", "15", "first day" or "last day". `isMarked` is false for a plain number. */
function readMonthDay(scanner: Scanner): { monthDay: number; isMarked: boolean } | undefined {
  const { dayArticles, cardinalDayMarkers, periods, ordinalSuffixes, of, isVerbFinal } =
    scanner.words;
  const hasArticle = scanner.skip(dayArticles);
  const startIndex = scanner.index;
  const position = scanner.read(readPosition);
  const namesDay = position !== undefined && scanner.skipKey(periods, "day");
  const monthDay =
    position === LAST_POSITION ? LONGEST_MONTH_DAYS : (position ?? readCardinal(scanner));
  if (
    !isDayOfMonth(monthDay) ||
    isAtUnit(scanner) ||
    isAtClockSuffix(scanner) ||
    hasReadRank(scanner, startIndex)
  ) {
    return undefined;
  }
  // A word alone is a day only as a noun: "jeden Ersten", but not "every second" or "los últimos".
  const isOrdinalDay =
    position !== undefined &&
    (namesDay || hasArticle || scanner.isAfter(ordinalSuffixes) || isVerbFinal);
  const isMarked =
    isOrdinalDay || scanner.isAfter(cardinalDayMarkers, startIndex) || scanner.isAt(of);
  return { monthDay, isMarked };
}

/** Reads "the 1st and 15th". */
function readMonthDays(scanner: Scanner): RepeatDays | undefined {
  const days = readList(scanner, readMonthDay);
  return days?.some(({ isMarked }) => isMarked) && !scanner.isAt(scanner.words.weekdays)
    ? { monthDays: uniq(days.map(({ monthDay }) => monthDay)) }
    : undefined;
}

/** Reads "month end". */
function readMonthEdge(scanner: Scanner): RepeatDays | undefined {
  const edge = scanner.readKey(scanner.words.monthEdges);
  return edge && { monthDays: [EDGE_MONTH_DAYS[edge]] };
}

/** Reads the start of "at the end of every month". */
export function readEdgeOf(scanner: Scanner): RepeatDays | undefined {
  const edge = scanner.readKey(scanner.words.periodEdges);
  return edge && { monthDays: [EDGE_MONTH_DAYS[edge]] };
}

/** Reads the days of a monthly repeat, without their preposition. */
export function readDaysOfMonth(scanner: Scanner): RepeatDays | undefined {
  return scanner.readLongest([readPositionedWeekday, readMonthDays, readMonthEdge]);
}

/** Reads "March 3" or "last Monday of May". */
export function readDayOfYear(scanner: Scanner): RepeatDays | undefined {
  const date = readDateWithMonth(scanner);
  if (date) {
    const exists = resolveDate(date, scanner.today).cycle === "year";
    return exists ? { month: date.month, monthDays: [date.dayOfMonth] } : undefined;
  }
  const days = readPositionedWeekday(scanner);
  const isSingleDay = days?.positions?.length === 1 && days.weekdays?.length === 1;
  const month =
    isSingleDay &&
    scanner.skip(scanner.words.monthPrepositions) &&
    scanner.readNumericKey(scanner.words.months);
  return month ? { ...days, month } : undefined;
}
