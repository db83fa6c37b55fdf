import fc from "fast-check";

import { assignLanes } from "./overlap-layout";

function layOutIntervals(...intervals: [start: number, end: number][]) {
  return assignLanes(intervals, ([start, end]) => ({ start, end }));
}

test("gives adjacent intervals the full width", () => {
  expect(layOutIntervals([0, 60], [60, 120])).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
});

test("splits the width between overlapping intervals", () => {
  expect(layOutIntervals([0, 60], [30, 90])).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
  ]);
});

test("reuses a lane once it is free", () => {
  const placements = layOutIntervals([0, 60], [30, 120], [60, 90]);

  expect(placements.at(-1)).toMatchObject({ laneIndex: 0, laneCount: 2 });
});

test("widens an interval into the free lanes beside it", () => {
  const placements = layOutIntervals([0, 180], [0, 60], [0, 60], [120, 180]);

  expect(placements.at(-1)).toMatchObject({ laneIndex: 1, laneSpan: 2, laneCount: 3 });
});

test("never lets two intervals cover each other", () => {
  const intervalArbitrary = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([start, length]): [number, number] => [start, start + length]);

  fc.assert(
    fc.property(fc.array(intervalArbitrary, { maxLength: 20 }), (intervals) => {
      const placements = layOutIntervals(...intervals);

      for (const placement of placements) {
        const intersectingPlacements = placements.filter(
          (other) =>
            other.value[0] < placement.value[1] &&
            other.value[1] > placement.value[0] &&
            other.laneIndex < placement.laneIndex + placement.laneSpan &&
            other.laneIndex + other.laneSpan > placement.laneIndex,
        );
        expect(intersectingPlacements).toEqual([placement]);
      }
    }),
    { seed: 1 },
  );
});
