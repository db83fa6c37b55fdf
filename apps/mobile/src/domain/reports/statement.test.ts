import { buildDiaryEntry, buildTables, TODAY } from "@/test/builders";

import { getLoggedPeriod } from "./logged-time";
import { buildStatement } from "./statement";

function buildPeriod(...entryFields) {
  return getLoggedPeriod(
    buildTables({ diaryEntries: entryFields.map(buildDiaryEntry) }),
    TODAY,
    1,
    "UTC",
  );
}

const TEN_MINUTES = { end: `${TODAY}T09:10:00.000Z` };

test.each([
  [1, [10, 60]],
  [6, [12, 60]],
  [15, [15, 60]],
  [30, [30, 60]],
])("a step of %d minutes rounds 10 and 60 minutes to %j", (roundingMinutes, expected) => {
  const { lines } = buildStatement(buildPeriod(TEN_MINUTES, {}), {
    hourlyRate: null,
    roundingMinutes,
  });

  expect(lines.map((line) => line.minutes)).toEqual(expected);
});

test("the amount is the sum of the rounded amounts of the lines", () => {
  const period = buildPeriod(TEN_MINUTES, TEN_MINUTES, TEN_MINUTES);

  expect(buildStatement(period, { hourlyRate: 10_000 }).amount).toBe(3 * 1667);
});

test("an estimate is never billed", () => {
  const period = buildPeriod({}, { isEstimated: true });

  expect(buildStatement(period, { hourlyRate: 9000 })).toMatchObject({ minutes: 60, amount: 9000 });
});

test.each([
  ["09:09", 1],
  ["09:10", 0],
])("a line from %s after one until 09:10 makes %d overlaps", (time, expected) => {
  const period = buildPeriod(TEN_MINUTES, { start: `${TODAY}T${time}:00.000Z` });

  expect(buildStatement(period, { hourlyRate: null }).overlappingEntryIds.size).toBe(expected);
});
