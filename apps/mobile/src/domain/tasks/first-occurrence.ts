import { addDays, type CalendarDate, getUtcDate, getUtcMidnightMs } from "@/lib/time";

import { findNextOccurrenceStart } from "../recurrence";

/** Returns the first date from `fromDate` on that `rule` selects. `rule` must name its days. */
export function getFirstOccurrenceDate(rule: string, fromDate: CalendarDate): CalendarDate {
  // The start of a series always counts as an occurrence, so this one starts a day early. The
  // interval is left out, because it counts only from the first occurrence.
  const series = {
    rule: rule.replace(/;INTERVAL=\d+|INTERVAL=\d+;/, ""),
    wallClockStartMs: getUtcMidnightMs(addDays(fromDate, -1)),
    timeZone: "UTC",
  };
  const startMs = findNextOccurrenceStart(series, getUtcMidnightMs(fromDate));
  return startMs === undefined ? fromDate : getUtcDate(startMs);
}
