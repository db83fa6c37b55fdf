import { sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap } from "@/domain/tables/rows";
import {
  type CalendarDate,
  getDayRange,
  getOverlapMinutes,
  listDates,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

import { listPeriodEntries } from "./entries";

/** The part of an entry that lies inside a period. */
export type LoggedInterval = TimeRange & { entry: DiaryEntry; minutes: number };

export type LoggedPeriod = { intervals: readonly LoggedInterval[]; totalMinutes: number };

/** Returns the time logged in the `dayCount` days from `startDate`. */
export const getLoggedPeriod = weakMapMemoize(
  (
    entries: RowMap<DiaryEntry>,
    startDate: CalendarDate,
    dayCount: number,
    timeZone: string,
  ): LoggedPeriod => {
    const range = getDayRange(startDate, timeZone, dayCount);
    const intervals = listPeriodEntries(entries, startDate, dayCount, timeZone)
      .filter((entry) => entry.end > entry.start)
      .map((entry) => {
        const startMs = Math.max(Date.parse(entry.start), range.startMs);
        const endMs = Math.min(Date.parse(entry.end), range.endMs);
        return { entry, startMs, endMs, minutes: (endMs - startMs) / MS_PER_MINUTE };
      });
    return { intervals, totalMinutes: sumBy(intervals, (interval) => interval.minutes) };
  },
);

/** Returns, for each of the `dayCount` days from `startDate`, the minutes of `ranges` in it. */
export function sumMinutesByDay(
  ranges: readonly TimeRange[],
  startDate: CalendarDate,
  dayCount: number,
  timeZone: string,
): number[] {
  const days = listDates(startDate, dayCount).map((date) => ({
    ...getDayRange(date, timeZone),
    minutes: 0,
  }));
  const periodStartMs = getDayRange(startDate, timeZone).startMs;
  for (const range of ranges) {
    // A DST transition can make this index one too high, so the scan starts one day earlier.
    let index = Math.max(0, Math.floor((range.startMs - periodStartMs) / MS_PER_DAY) - 1);
    for (let day = days[index]; day && day.startMs < range.endMs; day = days[index]) {
      day.minutes += getOverlapMinutes(day, range);
      index += 1;
    }
  }
  return days.map((day) => day.minutes);
}
