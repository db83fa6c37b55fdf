import { HOURS_PER_HALF_DAY, MINUTES_PER_HOUR } from "./units";

const TIME_PATTERN = /^(\d\d?)[:.,h ]?([0-5]\d)?\s*(?:([ap])\.?\s*(?:m\.?)?|h|uhr)?$/;

/** With no other sign, 7 to 11 are in the morning and 12 to 6 in the afternoon. */
export const DEFAULT_EARLIEST_HOUR = 7;

/** Parses "20:15", "2015", "8.15 pm" or "8p" into the minute of the day; null if `text` is no time. */
export function parseMinuteOfDay(text: string, timeFormat: "12h" | "24h"): number | null {
  const [, hourText, minuteText = "0", period] = TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (hourText === undefined) {
    return null;
  }
  const isLiteral = timeFormat === "24h" || hourText.startsWith("0");
  const hour = resolveHour(Number(hourText), period, isLiteral);
  return hour === null ? null : hour * MINUTES_PER_HOUR + Number(minuteText);
}

function resolveHour(hour: number, period: string | undefined, isLiteral: boolean): number | null {
  if (hour >= 2 * HOURS_PER_HALF_DAY) {
    return null;
  }
  // `period` can be left over from the previous value, as in "20:00 AM".
  if (hour > HOURS_PER_HALF_DAY) {
    return hour;
  }
  if (period) {
    return (hour % HOURS_PER_HALF_DAY) + (period === "p" ? HOURS_PER_HALF_DAY : 0);
  }
  return isLiteral || hour >= DEFAULT_EARLIEST_HOUR ? hour : hour + HOURS_PER_HALF_DAY;
}
