import type { CalendarEvent } from "@/domain/tables/rows";
import { formatInstant, getDayRange } from "@/lib/time";
import { buildEvent } from "@/test/builders";

import { expandEventOccurrences } from "./event-occurrences";

function buildDailyEvent(start: string, overrides: Partial<CalendarEvent>) {
  return buildEvent({ start, end: start, recurrenceRule: "FREQ=DAILY", ...overrides });
}

function listStarts(event: CalendarEvent, date: string, dayCount = 1) {
  const occurrences = expandEventOccurrences(event, getDayRange(date, "UTC", dayCount));
  return occurrences.map(({ startMs }) => formatInstant(startMs).slice(0, 16));
}

test("a daily 15:00 event made in Berlin in July is at 15:00 in November", () => {
  const event = buildDailyEvent("2027-07-05T13:00:00.000Z", { timeZone: "Europe/Berlin" });

  expect(listStarts(event, "2027-11-10")).toEqual(["2027-11-10T14:00"]);
});

test("a time that the spring clock change skips moves forward by the change", () => {
  const event = buildDailyEvent("2027-03-01T01:30:00.000Z", { timeZone: "Europe/Berlin" });

  expect(listStarts(event, "2027-03-28", 2)).toEqual(["2027-03-28T01:30", "2027-03-29T00:30"]);
});

test("a time that the autumn clock change repeats occurs once", () => {
  const event = buildDailyEvent("2027-10-01T00:30:00.000Z", { timeZone: "Europe/Berlin" });

  expect(listStarts(event, "2027-10-31")).toEqual(["2027-10-31T00:30"]);
});

test("weekdays are those of the event's zone, also at a half-hour offset", () => {
  // Monday, 07:00 in Adelaide.
  const event = buildDailyEvent("2027-01-03T20:30:00.000Z", {
    timeZone: "Australia/Adelaide",
    recurrenceRule: "FREQ=WEEKLY;BYDAY=MO",
  });

  expect(listStarts(event, "2027-06-01", 7)).toEqual(["2027-06-06T21:30"]);
});

test("an all-day event stays on UTC midnights across a clock change in its zone", () => {
  const event = buildDailyEvent("2027-01-10T00:00:00.000Z", {
    end: "2027-01-11T00:00:00.000Z",
    allDay: true,
    timeZone: "America/Los_Angeles",
  });

  expect(listStarts(event, "2027-06-10")).toEqual(["2027-06-10T00:00"]);
});

test("includes an overnight occurrence that began before the range", () => {
  const event = buildDailyEvent("2027-01-01T22:00:00.000Z", { end: "2027-01-02T06:00:00.000Z" });

  expect(listStarts(event, "2027-01-12")).toEqual(["2027-01-11T22:00", "2027-01-12T22:00"]);
});

test("omits excluded occurrences", () => {
  const event = buildDailyEvent("2027-01-12T09:00:00.000Z", {
    excludedOccurrenceStarts: ["2027-01-12T09:00:00.000Z", "2027-01-14T09:00:00.000Z"],
  });

  expect(listStarts(event, "2027-01-12", 3)).toEqual(["2027-01-13T09:00"]);
});

test("an exclusion applies after the series has moved to another time of day", () => {
  const event = buildDailyEvent("2027-01-12T15:00:00.000Z", {
    excludedOccurrenceStarts: ["2027-01-13T09:00:00.000Z"],
  });

  expect(listStarts(event, "2027-01-13", 2)).toEqual(["2027-01-14T15:00"]);
});

test("an event that ends at midnight does not reach the next day", () => {
  const event = buildEvent({ start: "2027-01-11T23:00:00.000Z", end: "2027-01-12T00:00:00.000Z" });

  expect(listStarts(event, "2027-01-12")).toEqual([]);
});

test("an event in a zone that the device does not know repeats at its UTC time", () => {
  const event = buildDailyEvent("2027-01-01T09:00:00.000Z", { timeZone: "Nowhere/Unknown" });

  expect(listStarts(event, "2027-01-12")).toEqual(["2027-01-12T09:00"]);
});

test.each([
  ["2027-03-27", "2027-03-28T06:00+02:00"],
  ["2027-10-30", "2027-10-31T06:00+01:00"],
])("the night shift on %s ends at 06:00 after the clock change", (date, expectedEnd) => {
  const event = buildDailyEvent("2027-01-01T21:00:00.000Z", {
    end: "2027-01-02T05:00:00.000Z",
    timeZone: "Europe/Berlin",
  });

  const occurrence = expandEventOccurrences(event, getDayRange(date, "UTC")).at(-1);

  expect(occurrence?.endMs).toBe(Date.parse(expectedEnd));
});
