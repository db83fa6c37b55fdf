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
  const assignments = layOutIntervals([0, 60], [30, 120], [60, 90]);

  expect(assignments.at(-1)).toMatchObject({ laneIndex: 0, laneCount: 2 });
});

test("widens an interval into the free lanes beside it", () => {
  const assignments = layOutIntervals([0, 180], [0, 60], [0, 60], [120, 180]);

  expect(assignments.at(-1)).toMatchObject({ laneIndex: 1, laneSpan: 2, laneCount: 3 });
});

test("never lets two intervals cover each other", () => {
  const intervalArbitrary = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([start, length]): [number, number] => [start, start + length]);

  fc.assert(
    fc.property(fc.array(intervalArbitrary, { maxLength: 20 }), (intervals) => {
      const assignments = layOutIntervals(...intervals);

      for (const assignment of assignments) {
        const intersectingAssignments = assignments.filter(
          (other) =>
            other.value[0] < assignment.value[1] &&
            other.value[1] > assignment.value[0] &&
            other.laneIndex < assignment.laneIndex + assignment.laneSpan &&
            other.laneIndex + other.laneSpan > assignment.laneIndex,
        );
        expect(intersectingAssignments).toEqual([assignment]);
      }
    }),
    { seed: 1 },
  );
});
