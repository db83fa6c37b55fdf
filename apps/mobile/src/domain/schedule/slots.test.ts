import { parseTimeRange } from "@/lib/time";
import { buildEvent, buildTables, USER_ID } from "@/test/builders";

import { getSchedule } from "./schedule";
import { getDefaultBlockRange, getMovedRange, getResizedRange } from "./slots";

const BERLIN = "Europe/Berlin";

/** Returns the block that an event from `start` to `end` has on the date of `end`. */
function buildBlock(start: string, end: string, timeZone = "UTC") {
  const event = buildEvent({
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  });
  const { tasks, events } = buildTables({ events: [event] });
  const date = end.slice(0, 10);
  return getSchedule(tasks, events, USER_ID, timeZone, date, 1, date)[0]!.blocks[0]!;
}

describe("getDefaultBlockRange", () => {
  test("starts at the wall-clock time of a half-hour zone", () => {
    expect(getDefaultBlockRange("2027-01-12", 600, "Asia/Kolkata")).toEqual(
      parseTimeRange("2027-01-12T04:30Z", "2027-01-12T05:30Z"),
    );
  });

  test("moves a start in the skipped hour past the clock change", () => {
    expect(getDefaultBlockRange("2027-03-28", 150, BERLIN)).toEqual(
      parseTimeRange("2027-03-28T03:30+02:00", "2027-03-28T04:30+02:00"),
    );
  });
});

describe("getMovedRange", () => {
  test("snaps the start to a slot and keeps the duration", () => {
    const block = buildBlock("2027-01-12T10:05Z", "2027-01-12T10:55Z");

    expect(getMovedRange(block, { dayDelta: 0, slotDelta: 2 }, "UTC")).toEqual(
      parseTimeRange("2027-01-12T10:30Z", "2027-01-12T11:20Z"),
    );
  });

  test("does not snap a block that only changes its day", () => {
    const block = buildBlock("2027-01-12T10:05Z", "2027-01-12T10:55Z");

    expect(getMovedRange(block, { dayDelta: 1, slotDelta: 0 }, "UTC")).toEqual(
      parseTimeRange("2027-01-13T10:05Z", "2027-01-13T10:55Z"),
    );
  });

  test.each([
    { start: "2027-03-27T10:00+01:00", expectedStart: "2027-03-28T10:00+02:00" },
    { start: "2027-10-30T10:00+02:00", expectedStart: "2027-10-31T10:00+01:00" },
  ])("keeps the time of day when $start moves over a clock change", ({ start, expectedStart }) => {
    const block = buildBlock(start, start.replace("T10", "T11"), BERLIN);

    const { startMs } = getMovedRange(block, { dayDelta: 1, slotDelta: 0 }, BERLIN);

    expect(startMs).toBe(Date.parse(expectedStart));
  });

  test("stops at the start of the day", () => {
    const block = buildBlock("2027-01-12T01:00Z", "2027-01-12T03:00Z");

    expect(getMovedRange(block, { dayDelta: 0, slotDelta: -8 }, "UTC")).toEqual(
      parseTimeRange("2027-01-12T00:00Z", "2027-01-12T02:00Z"),
    );
  });

  test("moves a whole overnight item by its morning block", () => {
    const block = buildBlock("2027-01-11T22:00Z", "2027-01-12T06:00Z");

    expect(getMovedRange(block, { dayDelta: 0, slotDelta: -4 }, "UTC")).toEqual(
      parseTimeRange("2027-01-11T21:00Z", "2027-01-12T05:00Z"),
    );
  });
});

describe("getResizedRange", () => {
  const block = buildBlock("2027-01-12T10:00Z", "2027-01-12T11:00Z");

  test.each([
    { behavior: "moves the end", slotDelta: 2, expectedEnd: "2027-01-12T11:30Z" },
    { behavior: "keeps one slot", slotDelta: -10, expectedEnd: "2027-01-12T10:15Z" },
    { behavior: "stops at midnight", slotDelta: 60, expectedEnd: "2027-01-13T00:00Z" },
  ])("$behavior", ({ slotDelta, expectedEnd }) => {
    expect(getResizedRange(block, slotDelta, "UTC")).toEqual(
      parseTimeRange("2027-01-12T10:00Z", expectedEnd),
    );
  });
});
