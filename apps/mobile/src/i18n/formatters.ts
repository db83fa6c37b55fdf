import dayjs from "dayjs";
import "dayjs/locale/de";
import "dayjs/locale/es";
import utc from "dayjs/plugin/utc";
import { memoize, once, round, upperFirst } from "es-toolkit";

import { preventLineBreaks } from "@/lib/text";
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateInZone,
  getMinuteOfDay,
  getMonthStart,
  isMonthFirstLocale,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import { getLanguage, type LocaleSettings } from "./locale-settings";
import type { formats } from "./messages/formats";
import { createTranslator } from "./translator";

dayjs.extend(utc);

/** A date formatter that is given `today` adds the year to a date in another year. */
export type Formatters = {
  /** "09:30" or "9:30 AM" */
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** "09:00" or "9 AM" */
  formatHour: (hour: number) => string;
  formatTime: (instantMs: number) => string;
  /** "10:30 – 12:00" */
  formatTimeRange: (range: TimeRange) => string;
  /** "Fri 8 Jan 17:00 – Mon 11 Jan 15:46" */
  formatDateTimeRange: (range: TimeRange) => string;
  /** "15 Jan" */
  formatShortDate: (date: CalendarDate, today?: CalendarDate) => string;
  /** "Fri 15 Jan" */
  formatDate: (date: CalendarDate, today?: CalendarDate) => string;
  /** "Tuesday, 12 January" */
  formatLongDate: (date: CalendarDate, today?: CalendarDate) => string;
  /** "Yesterday", "Today", "Tomorrow", "Fri" within the next week, otherwise "29 Jan" */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  /** `formatRelativeDate` for the middle of a phrase: "today", "Fri", "29 Jan" */
  formatInlineDate: (date: CalendarDate, today: CalendarDate) => string;
  /** "Today 10:30" */
  formatRelativeDateTime: (instantMs: number, today: CalendarDate) => string;
  /** "just now", "5 min ago", and from an hour on "today 10:30" */
  formatTimeAgo: (instantMs: number, nowMs: number) => string;
  /** "11 – 17 Jan 2027"; `endDate` is inclusive. With `today`, its year is omitted. */
  formatDateRange: (startDate: CalendarDate, endDate: CalendarDate, today?: CalendarDate) => string;
  /** "January" */
  formatMonth: (date: CalendarDate) => string;
  /** "January 2027" */
  formatMonthYear: (date: CalendarDate) => string;
  /** "Tuesday"; `weekday` is 0 for Sunday. */
  formatWeekday: (weekday: number) => string;
  /** "Tue" */
  formatShortWeekday: (weekday: number) => string;
  /** "4 h 15 min" */
  formatDuration: (minutes: number) => string;
  /** "4 h 15 min", or "≈ 4 h 15 min" for an estimate */
  formatLoggedDuration: (minutes: number, isEstimated: boolean) => string;
  /** "1.2 MB", in powers of 1024 */
  formatBytes: (byteCount: number) => string;
  formatNumber: (value: number) => string;
  /** "60%", or "60 %" in German and Spanish */
  formatPercent: (percent: number) => string;
};

type PatternName = keyof typeof formats.en.patterns;

const MONTH_FIRST_PATTERNS: Partial<Record<PatternName, string>> = {
  short: "MMM D",
  shortWithYear: "MMM D, YYYY",
  medium: "ddd, MMM D",
  mediumWithYear: "ddd, MMM D, YYYY",
  long: "dddd, MMMM D",
  longWithYear: "dddd, MMMM D, YYYY",
  rangeStart: "MMM D",
  rangeEnd: "D",
  rangeEndWithYear: "D, YYYY",
};

const REFERENCE_SUNDAY = "2023-01-01";
const BYTE_UNITS = ["B", "KB", "MB", "GB"];

export function createFormatters({ locale, timeZone, timeFormat }: LocaleSettings): Formatters {
  const language = getLanguage(locale);
  const translate = createTranslator(locale);
  // The first `Intl.NumberFormat` loads locale data, which the first screen does not need.
  const getNumberFormat = once(() => new Intl.NumberFormat(language));

  const regionalPatterns = isMonthFirstLocale(locale) ? MONTH_FIRST_PATTERNS : {};

  // Many rows share a date, so each date is formatted once per pattern.
  const getDateFormatter = memoize((patternName: PatternName) => {
    const pattern = regionalPatterns[patternName] ?? translate(`formats.patterns.${patternName}`);
    return memoize((date: CalendarDate) => dayjs.utc(date).locale(language).format(pattern));
  });

  const adjacentDayNames = new Map([
    [-1, translate("common.yesterday")],
    [0, translate("common.today")],
    [1, translate("common.tomorrow")],
  ]);

  function formatDay(
    length: "short" | "medium" | "long",
    date: CalendarDate,
    today = date,
  ): string {
    return getDateFormatter(isSameYear(date, today) ? length : `${length}WithYear`)(date);
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minutes = padNumber(minuteOfDay % MINUTES_PER_HOUR);
    return timeFormat === "24h"
      ? `${padNumber(hour)}:${minutes}`
      : `${hour % 12 || 12}:${minutes} ${getMeridiem(hour)}`;
  }

  function formatHour(hour: number): string {
    return timeFormat === "24h"
      ? `${padNumber(hour)}:00`
      : `${hour % 12 || 12} ${getMeridiem(hour)}`;
  }

  function formatTime(instantMs: number): string {
    return formatMinuteOfDay(getMinuteOfDay(instantMs, timeZone));
  }

  function formatDateTimeRange({ startMs, endMs }: TimeRange): string {
    const startDate = getDateInZone(startMs, timeZone);
    const endDate = getDateInZone(endMs, timeZone);
    const start = joinDateAndTime(formatDay("medium", startDate, endDate), formatTime(startMs));
    const end = joinDateAndTime(formatDay("medium", endDate, startDate), formatTime(endMs));
    return `${start} – ${end}`;
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) {
      return getDateFormatter("shortWeekday")(date);
    }
    return adjacentDayNames.get(dayOffset) ?? formatDay("short", date, today);
  }

  function formatInlineDate(date: CalendarDate, today: CalendarDate): string {
    const dayName = adjacentDayNames.get(countDaysBetween(today, date));
    return dayName?.toLowerCase() ?? formatRelativeDate(date, today);
  }

  function formatRelativeDateTime(instantMs: number, today: CalendarDate): string {
    const date = getDateInZone(instantMs, timeZone);
    return joinDateAndTime(formatRelativeDate(date, today), formatTime(instantMs));
  }

  function formatTimeAgo(instantMs: number, nowMs: number): string {
    const minutes = Math.floor((nowMs - instantMs) / MS_PER_MINUTE);
    if (minutes < 1) {
      return translate("formats.justNow");
    }
    if (minutes < MINUTES_PER_HOUR) {
      return translate("formats.minutesAgo", { minutes });
    }
    const date = getDateInZone(instantMs, timeZone);
    const today = getDateInZone(nowMs, timeZone);
    return joinDateAndTime(formatInlineDate(date, today), formatTime(instantMs));
  }

  function formatDateRange(
    startDate: CalendarDate,
    endDate: CalendarDate,
    today?: CalendarDate,
  ): string {
    const hasYear = !today || !isSameYear(endDate, today);
    const endText = getDateFormatter(hasYear ? "shortWithYear" : "short")(endDate);
    if (startDate === endDate) {
      return endText;
    }
    if (getMonthStart(startDate) === getMonthStart(endDate)) {
      const startText = getDateFormatter("rangeStart")(startDate);
      return `${startText} – ${getDateFormatter(hasYear ? "rangeEndWithYear" : "rangeEnd")(endDate)}`;
    }
    return `${formatDay("short", startDate, endDate)} – ${endText}`;
  }

  function formatBytes(byteCount: number): string {
    const exponent = Math.floor(Math.log2(Math.max(byteCount, 1)) / 10);
    const unitIndex = Math.min(exponent, BYTE_UNITS.length - 1);
    const amount = round(byteCount / 1024 ** unitIndex, 1);
    return preventLineBreaks(`${getNumberFormat().format(amount)} ${BYTE_UNITS[unitIndex]}`);
  }

  return {
    formatMinuteOfDay,
    formatHour,
    formatTime,
    formatTimeRange: ({ startMs, endMs }) => `${formatTime(startMs)} – ${formatTime(endMs)}`,
    formatDateTimeRange,
    formatShortDate: (date, today) => formatDay("short", date, today),
    formatDate: (date, today) => formatDay("medium", date, today),
    formatLongDate: (date, today) => formatDay("long", date, today),
    formatRelativeDate,
    formatInlineDate,
    formatRelativeDateTime,
    formatTimeAgo,
    formatDateRange,
    formatMonth: (date) => upperFirst(getDateFormatter("month")(date)),
    formatMonthYear: (date) => upperFirst(getDateFormatter("monthWithYear")(date)),
    formatWeekday: (weekday) => getDateFormatter("weekday")(addDays(REFERENCE_SUNDAY, weekday)),
    formatShortWeekday: (weekday) =>
      getDateFormatter("shortWeekday")(addDays(REFERENCE_SUNDAY, weekday)),
    formatDuration,
    formatLoggedDuration: (minutes, isEstimated) =>
      isEstimated ? preventLineBreaks(`≈ ${formatDuration(minutes)}`) : formatDuration(minutes),
    formatBytes,
    formatNumber: (value) => getNumberFormat().format(value),
    formatPercent: (percent) => translate("formats.percent", { percent }),
  };
}

/** "Today 10:30", or with a comma between two numbers: "Jan 7, 1:20 PM" */
export function joinDateAndTime(dateText: string, timeText: string): string {
  return /\d$/.test(dateText) ? `${dateText}, ${timeText}` : `${dateText} ${timeText}`;
}

/** "h" and "min" are unit symbols, the same in every supported language. */
function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return preventLineBreaks(`${minutes} min`);
  }
  return preventLineBreaks(minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`);
}

function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function getMeridiem(hour: number): string {
  return hour % 24 < 12 ? "AM" : "PM";
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}
