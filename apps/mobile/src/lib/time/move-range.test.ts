import { parseTimeRange } from "@/lib/time";

import { moveRange } from "./move-range";

test("a night from 22:00 to 06:00 keeps its times when it moves onto a clock change", () => {
  const night = parseTimeRange("2027-03-20T21:00Z", "2027-03-21T05:00Z");

  expect(moveRange(night, Date.parse("2027-03-27T21:00Z"), "Europe/Berlin")).toEqual(
    parseTimeRange("2027-03-27T21:00Z", "2027-03-28T04:00Z"),
  );
});

test("an end before the start is not moved", () => {
  const range = parseTimeRange("2027-01-12T10:00Z", "2027-01-12T09:00Z");

  expect(moveRange(range, Date.parse("2027-01-12T08:00Z"), "UTC").endMs).toBe(range.endMs);
});

test("a range inside a repeated hour keeps its duration", () => {
  const range = parseTimeRange("2027-10-31T02:45+02:00", "2027-10-31T02:15+01:00");

  expect(moveRange(range, Date.parse("2027-11-02T10:00Z"), "Europe/Berlin")).toEqual(
    parseTimeRange("2027-11-02T10:00Z", "2027-11-02T10:30Z"),
  );
});
