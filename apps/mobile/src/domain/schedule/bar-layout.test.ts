import { layOutBars } from "./bar-layout";

test("joins a value on consecutive days into one bar", () => {
  const { bars } = layOutBars([[], ["trip"], ["trip"]], 2);

  expect(bars).toEqual([{ value: "trip", dayIndex: 1, dayCount: 2, laneIndex: 0 }]);
});

test("keeps a bar in its lane and fills the free lane above it", () => {
  const { bars } = layOutBars(
    [
      ["call", "trip"],
      ["trip", "swim"],
    ],
    2,
  );

  expect(bars.map((bar) => [bar.value, bar.laneIndex])).toEqual([
    ["call", 0],
    ["trip", 1],
    ["swim", 0],
  ]);
});

test("frees the last lane for a count only on a day that overflows", () => {
  const { hiddenCountBars } = layOutBars(
    [
      ["a", "b", "c"],
      ["d", "e"],
    ],
    2,
  );

  expect(hiddenCountBars).toEqual([{ value: 2, dayIndex: 0, dayCount: 1, laneIndex: 1 }]);
});

test("counts a hidden bar on each of its days", () => {
  const { hiddenCountBars } = layOutBars([["a", "trip", "b"], ["trip"]], 2);

  expect(hiddenCountBars.map((bar) => bar.value)).toEqual([2, 1]);
});

test("uses no lane without values", () => {
  expect(layOutBars([[], []], 2).laneCount).toBe(0);
});
