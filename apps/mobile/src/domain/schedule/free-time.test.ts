import { getDayRange, MS_PER_HOUR } from "@/lib/time";

import { findFreeRange, getCoveredMinutes, listFreeRanges } from "./free-time";

function buildHours(startHour: number, endHour: number) {
  return { startMs: startHour * MS_PER_HOUR, endMs: endHour * MS_PER_HOUR };
}

const WORKDAY = buildHours(9, 18);

test("lists the gaps between unsorted, nested busy ranges", () => {
  const busyRanges = [buildHours(15, 20), buildHours(10, 13), buildHours(11, 12)];

  expect(listFreeRanges(busyRanges, WORKDAY)).toEqual([buildHours(9, 10), buildHours(13, 15)]);
});

test("does not split free time at a range without a duration", () => {
  expect(listFreeRanges([buildHours(12, 12)], WORKDAY)).toEqual([WORKDAY]);
});

test("skips a gap that is too short once it starts on a slot", () => {
  const busyRanges = [buildHours(9, 9.125), buildHours(10.125, 11)];

  expect(findFreeRange(listFreeRanges(busyRanges, WORKDAY), WORKDAY, MS_PER_HOUR)).toEqual(
    buildHours(11, 12),
  );
});

test("counts overlapping covered time once", () => {
  expect(getCoveredMinutes([buildHours(9, 11), buildHours(10, 12)], WORKDAY)).toBe(180);
});

test.each([
  { date: "2027-03-28", expectedHours: 23 },
  { date: "2027-10-31", expectedHours: 25 },
])("a fully planned $date in Berlin has $expectedHours hours", ({ date, expectedHours }) => {
  const wholeYear = getDayRange("2027-01-01", "UTC", 365);

  expect(getCoveredMinutes([wholeYear], getDayRange(date, "Europe/Berlin"))).toBe(
    expectedHours * 60,
  );
});
