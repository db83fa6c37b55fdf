import type { ScheduleItem } from "./items";
import type { DaySchedule } from "./schedule";

export type AllDayBar = {
  item: ScheduleItem;
  dayIndex: number;
  dayCount: number;
  laneIndex: number;
};

export type AllDayLayout = {
  bars: AllDayBar[];
  /** By day index, the number of items that did not fit. The last lane is left free for them. */
  hiddenCounts: number[];
  laneCount: number;
};

/** Returns one bar per item, spanning its days, each in the first lane that is free on its first. */
function listBars(days: readonly DaySchedule[]): AllDayBar[] {
  const barsByItem = new Map<ScheduleItem, AllDayBar>();
  days.forEach(({ allDayItems }, dayIndex) => {
    const usedLaneIndexes = new Set(allDayItems.map((item) => barsByItem.get(item)?.laneIndex));
    let laneIndex = 0;
    for (const item of allDayItems) {
      const continuingBar = barsByItem.get(item);
      if (continuingBar) {
        continuingBar.dayCount += 1;
        continue;
      }
      while (usedLaneIndexes.has(laneIndex)) laneIndex += 1;
      usedLaneIndexes.add(laneIndex);
      barsByItem.set(item, { item, dayIndex, dayCount: 1, laneIndex });
    }
  });
  return Array.from(barsByItem.values());
}

/** Arranges the all-day items of `days` in at most `maxLaneCount` lanes. */
export function layOutAllDayItems(
  days: readonly DaySchedule[],
  maxLaneCount: number,
): AllDayLayout {
  const allBars = listBars(days);
  const requiredLaneCount = Math.max(0, ...allBars.map((bar) => bar.laneIndex + 1));
  const barLaneCount = requiredLaneCount > maxLaneCount ? maxLaneCount - 1 : maxLaneCount;
  const bars = allBars.filter((bar) => bar.laneIndex < barLaneCount);
  const visibleItems = new Set(bars.map((bar) => bar.item));
  return {
    bars,
    hiddenCounts: days.map(
      (day) => day.allDayItems.filter((item) => !visibleItems.has(item)).length,
    ),
    laneCount: Math.min(requiredLaneCount, maxLaneCount),
  };
}
