import { parseTimeRange } from "@/lib/time";
import { buildDiaryEntry, buildTables, TODAY } from "@/test/builders";

import { findOverlappingEntry, getDatesWithEntries, getDiaryDay } from "./day";

function buildEntries(timesById: Record<string, [string, string]>) {
  const diaryEntries = Object.entries(timesById).map(([id, [start, end]]) =>
    buildDiaryEntry({
      id,
      start: new Date(`${TODAY}T${start}Z`).toISOString(),
      end: new Date(`${TODAY}T${end}Z`).toISOString(),
    }),
  );
  return buildTables({ diaryEntries }).diaryEntries;
}

function listOverlappingIds(timesById: Record<string, [string, string]>) {
  return [...getDiaryDay(buildEntries(timesById), TODAY, "UTC").overlappingEntryIds];
}

test("lists the day's entries in chronological order", () => {
  const entries = buildEntries({ late: ["15:00", "16:00"], midnight: ["00:00", "00:00"] });

  expect(getDiaryDay(entries, TODAY, "UTC").entries.map(({ id }) => id)).toEqual([
    "midnight",
    "late",
  ]);
});

test("marks every entry that starts inside an earlier one", () => {
  expect(
    listOverlappingIds({
      long: ["08:00", "12:00"],
      first: ["09:00", "09:30"],
      second: ["11:00", "13:00"],
    }),
  ).toEqual(["first", "second"]);
});

test.each<[string, [string, string]]>([
  ["starts when the other ends", ["10:00:25", "11:00"]],
  ["has no duration", ["09:30", "09:30"]],
  ["overlaps by less than a minute", ["10:00", "11:00"]],
])("does not mark an entry that %s", (_, times) => {
  expect(listOverlappingIds({ first: ["09:00", "10:00:25"], second: times })).toEqual([]);
});

describe("findOverlappingEntry", () => {
  const entries = buildEntries({ morning: ["09:00", "10:00"] });
  const range = parseTimeRange(`${TODAY}T09:30Z`, `${TODAY}T10:30Z`);

  test("finds an entry that overlaps the range", () => {
    expect(findOverlappingEntry(entries, range)?.id).toBe("morning");
  });

  test("ignores the entry that is being edited", () => {
    expect(findOverlappingEntry(entries, range, "morning")).toBeUndefined();
  });
});

test("an entry across the end of a month marks both of its dates", () => {
  const entry = buildDiaryEntry({
    start: "2027-01-31T23:00:00.000Z",
    end: "2027-02-01T01:00:00.000Z",
  });
  const { diaryEntries } = buildTables({ diaryEntries: [entry] });

  expect([...getDatesWithEntries(diaryEntries, "2027-01-30", "UTC")]).toEqual([
    "2027-01-31",
    "2027-02-01",
  ]);
});
