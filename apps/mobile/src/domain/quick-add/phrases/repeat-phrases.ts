import { isEqual, range } from "es-toolkit";

import type { Reader, Scanner } from "@/domain/quick-add/scanner/scanner";
import {
  LAST_POSITION,
  LONGEST_MONTH_DAYS,
  WORKING_WEEKDAYS,
} from "@/domain/recurrence/repeat-options";
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from "@/lib/time";

import { readOfTheMonth } from "./days";
import { readCardinal, readOrdinal } from "./numbers";
import { PERIODS, readPeriodName } from "./periods";
import {
  readDayOfYear,
  readDaysOfMonth,
  readDaysOfWeek,
  readEdgeOf,
  readRemainingWeekdays,
  readWeekdays,
} from "./repeat-days";
import type { Period, Reading, RepeatPattern } from "./types";

const ALL_WEEKDAYS = range(DAYS_PER_WEEK);

/** Reads "weekly", "once a month" or "every 3 days". */
function readFrequency(scanner: Scanner): Period | undefined {
  const { frequencies, oncePer, every, everyOther } = scanner.words;
  const name = scanner.readKey(frequencies);
  if (name) {
    return PERIODS[name];
  }
  if (scanner.skip(everyOther)) {
    return readPeriodName(scanner, 2);
  }
  return scanner.skip(oncePer) || scanner.skip(every)
    ? readPeriodName(scanner, scanner.read(readOrdinal) ?? readCardinal(scanner))
    : undefined;
}

/** Whether the frequency just read describes the next word, as in "the last quarterly report". */
function isAfterFrequencyAdjective(scanner: Scanner): boolean {
  const { frequencies, ambiguousPhrases } = scanner.words;
  return (
    scanner.isAfter(frequencies) && scanner.isAfter(ambiguousPhrases) && scanner.isAtContentWord()
  );
}

function skipDaysPreposition(scanner: Scanner): boolean {
  const { habitualMarkers, datePrepositions, dayPrepositions } = scanner.words;
  return [habitualMarkers, datePrepositions, dayPrepositions].some((words) => scanner.skip(words));
}

/** Reads the days that follow a frequency, as in "every 2 weeks on Friday". */
function readDaysOfPeriod(scanner: Scanner, period: Period): RepeatPattern | undefined {
  scanner.skipSymbol(",");
  const hasPreposition = skipDaysPreposition(scanner);
  if (period.unit === "month" || period.unit === "year") {
    const days = scanner.read(period.unit === "month" ? readDaysOfMonth : readDayOfYear);
    const weekdays = !days && hasPreposition ? readWeekdays(scanner) : undefined;
    return days || weekdays?.length === 1 ? { period, weekdays, ...days } : undefined;
  }
  // "Daily from Monday" names the first day, and "daily from Monday to Friday" all of them.
  const isRange = scanner.skip(scanner.words.rangeStart) || period.unit === "day";
  const days = readDaysOfWeek(scanner);
  if (!days || (isRange && days.weekdays?.length === 1)) {
    return undefined;
  }
  if (period.unit === "day") {
    return period.count === 1 ? { period: PERIODS.week, ...days } : undefined;
  }
  return { period, ...days };
}

/** Reads "every month", "every month on the 15th" or "daily except Sunday". */
function readFrequencyThenDays(scanner: Scanner): RepeatPattern | undefined {
  const typedPeriod = readFrequency(scanner);
  if (!typedPeriod) {
    return undefined;
  }
  const { unit, count } = typedPeriod;
  const period: Period =
    unit === "day" && count % DAYS_PER_WEEK === 0
      ? { unit: "week", count: count / DAYS_PER_WEEK }
      : typedPeriod;
  const weekdays =
    isEqual(period, PERIODS.day) &&
    scanner.read(() => readRemainingWeekdays(scanner, ALL_WEEKDAYS));
  if (weekdays) {
    return { period: PERIODS.week, weekdays };
  }
  return scanner.read(() => readDaysOfPeriod(scanner, period)) ?? { period };
}

/** Reads "on the 1st of every month" or "at the end of each quarter". */
function readDaysThenFrequency(scanner: Scanner): RepeatPattern | undefined {
  const { endPrepositions, of, every, periods } = scanner.words;
  if (!skipDaysPreposition(scanner)) {
    scanner.skip(endPrepositions);
  }
  const days = scanner.readLongest([readDaysOfMonth, readEdgeOf]);
  if (!days) {
    return undefined;
  }
  scanner.skip(of);
  const isQuarterly = scanner.peek(
    () => scanner.skip(every) && scanner.skipKey(periods, "quarter"),
  );
  const period = readFrequency(scanner);
  if (period?.unit !== "month" || isAfterFrequencyAdjective(scanner)) {
    return undefined;
  }
  if (!isQuarterly) {
    return { period, ...days };
  }
  const isAtEnd =
    days.monthDays?.includes(LONGEST_MONTH_DAYS) ?? days.positions?.includes(LAST_POSITION);
  return { period, ...days, month: isAtEnd ? MONTHS_PER_YEAR : 1 };
}

/** Reads "on Mondays every 2 weeks". */
function readWeekdaysThenFrequency(scanner: Scanner): RepeatPattern | undefined {
  skipDaysPreposition(scanner);
  const days = readDaysOfWeek(scanner);
  scanner.skipSymbol(",");
  const pattern = days && readFrequencyThenDays(scanner);
  return pattern?.period.unit === "week" && !isAfterFrequencyAdjective(scanner)
    ? { ...pattern, ...days }
    : undefined;
}

/** Reads "every Monday and Thursday" or "every other Friday". */
function readEveryWeekday(scanner: Scanner): RepeatPattern | undefined {
  const isEveryOther = scanner.skip(scanner.words.everyOther);
  if (!isEveryOther && !scanner.skip(scanner.words.every)) {
    return undefined;
  }
  const count = isEveryOther ? 2 : (readCardinal(scanner) ?? 1);
  const days = readDaysOfWeek(scanner);
  // "Every 3 working days" does not mean every third week.
  const isValid = count === 1 || (count > 1 && !isEqual(days?.weekdays, WORKING_WEEKDAYS));
  return days && isValid ? { period: { unit: "week", count }, ...days } : undefined;
}

/** Reads "every 15th", "every first Monday" or "the first Monday of the month". */
function readEveryDayOfMonth(scanner: Scanner): RepeatPattern | undefined {
  const { every, habitualMarkers, datePrepositions, isVerbFinal } = scanner.words;
  const isAtLineStart = scanner.index === 0;
  const hasEvery = scanner.skip(every) || scanner.skip(habitualMarkers);
  scanner.skip(datePrepositions);
  const isDaily = scanner.skipKey(scanner.words.periods, "day");
  const days = readDaysOfMonth(scanner);
  if (!days) {
    return undefined;
  }
  const namesMonth = scanner.read(readOfTheMonth);
  // "Every 3rd customer" and "cada día 20 flexiones" count something else.
  const isCount =
    days.monthDays &&
    !namesMonth &&
    scanner.isAtContentWord() &&
    (isDaily || !(isVerbFinal || isAtLineStart));
  const isRepeat = hasEvery ? !isCount : namesMonth && days.positions;
  return isRepeat ? { period: PERIODS.month, ...days } : undefined;
}

/** Reads "every March 3". */
function readEveryDayOfYear(scanner: Scanner): RepeatPattern | undefined {
  const { every, habitualMarkers } = scanner.words;
  const days = (scanner.skip(every) || scanner.skip(habitualMarkers)) && readDayOfYear(scanner);
  return days ? { period: PERIODS.year, ...days } : undefined;
}

const PATTERN_READERS: Reader<RepeatPattern>[] = [
  readFrequencyThenDays,
  readDaysThenFrequency,
  readWeekdaysThenFrequency,
  readEveryWeekday,
  readEveryDayOfMonth,
  readEveryDayOfYear,
];

/** Reads a repeat that has a word such as "every" or "weekly". */
export function readRepeatPhrase(scanner: Scanner): Reading | undefined {
  const startIndex = scanner.index;
  const { every, frequencies, everyOther, habitualMarkers, periods } = scanner.words;
  // Each pattern has one of these words, and most lines have none.
  const hasRepeatWord = [every, frequencies, everyOther, habitualMarkers, periods].some((words) =>
    scanner.includes(words),
  );
  const repeat = hasRepeatWord && scanner.readLongest(PATTERN_READERS);
  if (!repeat) {
    return undefined;
  }
  if (scanner.hasReadAmbiguousPhrase(startIndex)) {
    return { parts: { repeat }, confidence: "ambiguous" };
  }
  return { parts: { repeat }, confidence: "certain" };
}

/** Reads the days of a repeat whose `period` stands elsewhere in the line. */
export function readRepeatDaysPhrase(scanner: Scanner, period: Period): Reading | undefined {
  const isIntroduced =
    scanner.peek(skipDaysPreposition) || scanner.isAt(scanner.words.habitualWeekdays);
  const repeatDays = isIntroduced ? readDaysOfPeriod(scanner, period) : undefined;
  return repeatDays && { parts: { repeatDays }, confidence: "likely" };
}
