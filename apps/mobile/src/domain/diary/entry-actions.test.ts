import { parseTimeRange } from "@/lib/time";
import { buildDiaryEntry, buildTables, buildUser, NOW_MS, TODAY } from "@/test/builders";

import { areEntryTimesValid, getNewEntryRange } from "./entry-actions";

const morningEntry = buildDiaryEntry();

test.each([
  ["manual", false],
  ["auto_complete", true],
] as const)("whether a %s entry may have no duration is %s", (source, expected) => {
  expect(areEntryTimesValid({ start: morningEntry.end, end: morningEntry.end }, source)).toBe(
    expected,
  );
});

describe("getNewEntryRange", () => {
  const { diaryEntries } = buildTables({ diaryEntries: [morningEntry] });

  test("runs from the last entry until now on today", () => {
    expect(getNewEntryRange(diaryEntries, buildUser(), TODAY, NOW_MS + 25_000)).toEqual(
      parseTimeRange(morningEntry.end, `${TODAY}T11:20Z`),
    );
  });

  test("is the first working hour on another day without entries", () => {
    expect(getNewEntryRange(diaryEntries, buildUser(), "2027-01-11", NOW_MS)).toEqual(
      parseTimeRange("2027-01-11T09:00Z", "2027-01-11T10:00Z"),
    );
  });
});
