import { windowed } from "es-toolkit";

type Interval = { start: number; end: number };

type LaneAssignment<Value> = {
  value: Value;
  laneIndex: number;
  /** The number of adjacent lanes, from `laneIndex`, that the value may fill. */
  laneSpan: number;
  /** The number of lanes in the value's group of transitively overlapping values. */
  laneCount: number;
  /** The smallest distance between two starts in the group. It is infinite for a single value. */
  minStartGap: number;
};

type Entry<Value> = Interval & { value: Value };

function groupOverlappingEntries<Value>(sortedEntries: Entry<Value>[]): Entry<Value>[][] {
  const groups: Entry<Value>[][] = [];
  let groupEnd = -Infinity;
  for (const entry of sortedEntries) {
    if (entry.start >= groupEnd) {
      groups.push([]);
    }
    groups.at(-1)?.push(entry);
    groupEnd = Math.max(groupEnd, entry.end);
  }
  return groups;
}

function assignGroupLanes<Value>(group: Entry<Value>[]): LaneAssignment<Value>[] {
  const laneEnds: number[] = [];
  const lanes: Interval[][] = [];
  const assignedEntries = group.map((entry) => {
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= entry.start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = entry.end;
    (lanes[laneIndex] ??= []).push(entry);
    return { ...entry, laneIndex };
  });

  const starts = group.map(({ start }) => start);
  const minStartGap = Math.min(...windowed(starts, 2).map(([first = 0, next = 0]) => next - first));

  return assignedEntries.map(({ value, start, end, laneIndex }) => {
    let laneSpan = 1;
    while (
      lanes[laneIndex + laneSpan]?.every((other) => other.end <= start || other.start >= end)
    ) {
      laneSpan += 1;
    }
    return { value, laneIndex, laneSpan, laneCount: lanes.length, minStartGap };
  });
}

/** Puts values whose half-open intervals overlap in separate lanes. The result is in start order. */
export function assignLanes<Value>(
  values: readonly Value[],
  getInterval: (value: Value) => Interval,
): LaneAssignment<Value>[] {
  const sortedEntries = values
    .map((value) => ({ value, ...getInterval(value) }))
    .sort((first, second) => first.start - second.start || second.end - first.end);
  return groupOverlappingEntries(sortedEntries).flatMap(assignGroupLanes);
}
