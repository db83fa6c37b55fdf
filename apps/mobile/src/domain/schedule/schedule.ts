import { weakMapMemoize } from "reselect";

import type { FilterMatcher } from "@/domain/filters/filters";
import type { CalendarEvent, RowMap, Task } from "@/domain/tables/rows";
import { type CalendarDate, getDayRange, listDates } from "@/lib/time";

import { type ScheduleBlock, splitRangeByDay } from "./blocks";
import { listFutureItems } from "./future-items";
import {
  compareItems,
  isItemDone,
  listAllDayItems,
  listTimedItems,
  matchesItem,
  type ScheduleItem,
} from "./items";

export type DaySchedule = {
  date: CalendarDate;
  /** All-day events, then the open and the done tasks that are due without a block on this day. */
  allDayItems: ScheduleItem[];
  /** In start order. */
  blocks: ScheduleBlock[];
};

/** Returns what `userId` has planned on each of `dayCount` days from `startDate`. */
export const getSchedule = weakMapMemoize(
  (
    tasks: RowMap<Task>,
    events: RowMap<CalendarEvent>,
    userId: string,
    timeZone: string,
    startDate: CalendarDate,
    dayCount: number,
    today: CalendarDate,
  ): readonly DaySchedule[] => {
    const days = listDates(startDate, dayCount).map((date): DaySchedule => ({
      date,
      allDayItems: [],
      blocks: [],
    }));

    const range = getDayRange(startDate, timeZone, dayCount);
    const viewer = { userId, timeZone, today };
    const timedItems = listTimedItems(tasks, events, userId, range)
      .concat(listFutureItems(tasks, viewer, { ...range, isAllDay: false }))
      .sort(compareItems);
    for (const item of timedItems) {
      for (const segment of splitRangeByDay(item, timeZone, startDate, dayCount)) {
        const day = days[segment.dayIndex];
        day?.blocks.push(Object.assign(segment, { item, key: `${item.key}/${day.date}` }));
      }
    }

    const tasksWithBlockByDay = days.map((day) => new Set(day.blocks.map(({ item }) => item.task)));
    const utcRange = getDayRange(startDate, "UTC", dayCount);
    const allDayItems = [
      ...listAllDayItems(tasks, events, userId, startDate, dayCount),
      ...listFutureItems(tasks, viewer, { ...utcRange, isAllDay: true }),
    ];
    allDayItems.sort((first, second) => Number(isItemDone(first)) - Number(isItemDone(second)));
    for (const item of allDayItems) {
      for (const { dayIndex } of splitRangeByDay(item, "UTC", startDate, dayCount)) {
        if (item.event || !tasksWithBlockByDay[dayIndex]?.has(item.task)) {
          days[dayIndex]?.allDayItems.push(item);
        }
      }
    }
    return days;
  },
);

export const filterSchedule = weakMapMemoize(
  (days: readonly DaySchedule[], matcher: FilterMatcher): readonly DaySchedule[] =>
    days.map(({ date, allDayItems, blocks }) => ({
      date,
      allDayItems: allDayItems.filter((item) => matchesItem(matcher, item)),
      blocks: blocks.filter((block) => matchesItem(matcher, block.item)),
    })),
);

/** Returns the all-day items of `day`, then its timed ones. */
export function listDayItems(day: DaySchedule): ScheduleItem[] {
  return [...day.allDayItems, ...day.blocks.map((block) => block.item)];
}

/** Returns the items of `day` for a cell that fits only a few: events, open tasks, then the rest. */
export function listDayItemsByImportance(day: DaySchedule): ScheduleItem[] {
  const getRank = (item: ScheduleItem): number =>
    Number(item.task !== null) + Number(isItemDone(item) || item.isFutureOccurrence === true);
  return listDayItems(day).sort((first, second) => getRank(first) - getRank(second));
}
