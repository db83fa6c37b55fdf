import { formatInstant } from "./instant";
import { getDateInZone, getDayRange, getInstantMs, getMinuteOfDay } from "./time-zone";
import { MS_PER_HOUR } from "./units";

test.each([
  ["2027-03-28", 23],
  ["2027-10-31", 25],
  ["2027-06-01", 24],
])("%s has %d hours in Berlin", (date, expectedHours) => {
  const { startMs, endMs } = getDayRange(date, "Europe/Berlin");

  expect((endMs - startMs) / MS_PER_HOUR).toBe(expectedHours);
});

test.each([
  ["a half-hour zone", "2027-01-12", 600, "Asia/Kolkata", "2027-01-12T04:30:00.000Z"],
  ["a time after a transition", "2027-03-28", 600, "Europe/Berlin", "2027-03-28T08:00:00.000Z"],
  ["a skipped time", "2027-03-28", 150, "Europe/Berlin", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "2027-10-31", 150, "Europe/Berlin", "2027-10-31T00:30:00.000Z"],
])("converts %s to an instant", (_, date, minuteOfDay, timeZone, expectedInstant) => {
  expect(formatInstant(getInstantMs(date, minuteOfDay, timeZone))).toBe(expectedInstant);
});

test("an early UTC instant falls on the previous date west of UTC", () => {
  expect(getDateInZone(Date.parse("2027-01-15T03:00Z"), "America/Los_Angeles")).toBe("2027-01-14");
});

test("midnight is minute 0", () => {
  expect(getMinuteOfDay(Date.parse("2027-01-15T00:00Z"), "UTC")).toBe(0);
});

test("a zone name that the engine rejects is read as the device's zone", () => {
  const deviceNoonMs = new Date(2027, 0, 15, 12).getTime();

  expect(getMinuteOfDay(deviceNoonMs, "Unknown/Zone")).toBe(720);
});
