import {
  type CalendarDate,
  getDayRange,
  getOverlapMinutes,
  listDates,
  MS_PER_DAY,
  type TimeRange,
} from "@/lib/time";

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
