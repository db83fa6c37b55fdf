export type Bar<Value> = { value: Value; dayIndex: number; dayCount: number; laneIndex: number };

export type BarLayout<Value> = {
  bars: Bar<Value>[];
  /** Each occupies the last lane of a day. Its value is the number of values that did not fit. */
  hiddenCountBars: Bar<number>[];
  laneCount: number;
};

/** Returns one bar per value, in the first lane that is free on the value's first day. */
function listBars<Value>(valuesByDay: readonly Value[][]): Bar<Value>[] {
  const barsByValue = new Map<Value, Bar<Value>>();
  valuesByDay.forEach((values, dayIndex) => {
    const continuingLaneIndexes = new Set(values.map((value) => barsByValue.get(value)?.laneIndex));
    let laneIndex = 0;
    for (const value of values) {
      const continuingBar = barsByValue.get(value);
      if (continuingBar) {
        continuingBar.dayCount += 1;
        continue;
      }
      while (continuingLaneIndexes.has(laneIndex)) {
        laneIndex += 1;
      }
      barsByValue.set(value, { value, dayIndex, dayCount: 1, laneIndex });
      laneIndex += 1;
    }
  });
  return Array.from(barsByValue.values());
}

/** Arranges values in at most `maxLaneCount` lanes. A value on consecutive days is one bar. */
export function layOutBars<Value>(
  valuesByDay: readonly Value[][],
  maxLaneCount: number,
): BarLayout<Value> {
  const allBars = listBars(valuesByDay);
  const hiddenValues = new Set(
    allBars.filter((bar) => bar.laneIndex >= maxLaneCount).map((bar) => bar.value),
  );
  const listHiddenCounts = (): number[] =>
    valuesByDay.map((values) => values.filter((value) => hiddenValues.has(value)).length);

  const overflowCounts = listHiddenCounts();
  for (const { value, dayIndex, dayCount, laneIndex } of allBars) {
    if (laneIndex !== maxLaneCount - 1) {
      continue;
    }
    const hasOverflow = overflowCounts.slice(dayIndex, dayIndex + dayCount).some(Boolean);
    if (hasOverflow) {
      hiddenValues.add(value);
    }
  }

  const bars = allBars.filter((bar) => !hiddenValues.has(bar.value));
  const usedLaneCount = Math.max(0, ...bars.map((bar) => bar.laneIndex + 1));
  const laneCount = hiddenValues.size > 0 ? maxLaneCount : usedLaneCount;
  const hiddenCountBars = listHiddenCounts()
    .map((value, dayIndex) => ({ value, dayIndex, dayCount: 1, laneIndex: laneCount - 1 }))
    .filter((bar) => bar.value > 0);
  return { bars, hiddenCountBars, laneCount };
}
