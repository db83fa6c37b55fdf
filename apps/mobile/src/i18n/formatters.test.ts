import { createFormatters } from "./formatters";
import type { LocaleSettings } from "./locale-settings";

const TODAY = "2027-01-12";

function buildFormatters(overrides: Partial<LocaleSettings> = {}) {
  return createFormatters({
    locale: "en",
    timeZone: "UTC",
    timeFormat: "24h",
    firstDayOfWeek: 1,
    ...overrides,
  });
}

test.each([
  ["en-US", "Tuesday, January 12"],
  ["en-GB", "Tuesday, 12 January"],
  ["de", "Dienstag, 12. Januar"],
  ["es", "martes, 12 de enero"],
])("formats a long date in %s", (locale, expected) => {
  expect(buildFormatters({ locale }).formatLongDate(TODAY)).toBe(expected);
});

test.each(["America/Los_Angeles", "Pacific/Kiritimati"])(
  "does not shift a calendar date in %s",
  (timeZone) => {
    expect(buildFormatters({ timeZone }).formatDate("2027-01-15")).toBe("Fri 15 Jan");
  },
);

test.each([
  ["2026-12-31", "31 Dec 2026"],
  ["2027-01-10", "10 Jan"],
  ["2027-01-11", "Yesterday"],
  ["2027-01-12", "Today"],
  ["2027-01-13", "Tomorrow"],
  ["2027-01-18", "Mon"],
  ["2027-01-19", "19 Jan"],
])("formats %s relative to today as %s", (date, expected) => {
  expect(buildFormatters().formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ["en-GB", "2027-01-12", "today"],
  ["de", "2027-01-13", "morgen"],
  ["es", "2027-01-11", "ayer"],
  ["en-GB", "2027-01-18", "Mon"],
])("in %s, formats %s inside a phrase as %s", (locale, date, expected) => {
  expect(buildFormatters({ locale }).formatInlineDate(date, TODAY)).toBe(expected);
});

test("formats an instant in the user's time zone", () => {
  const { formatRelativeDateTime } = buildFormatters({ timeZone: "Asia/Tokyo" });

  expect(formatRelativeDateTime(Date.parse("2027-01-12T20:30:00Z"), TODAY)).toBe("Tomorrow 05:30");
});

test.each([
  [0, "12:00 AM"],
  [725, "12:05 PM"],
  [1439, "11:59 PM"],
  [1440, "12:00 AM"],
])("formats minute %i on the 12-hour clock as %s", (minuteOfDay, expected) => {
  expect(buildFormatters({ timeFormat: "12h" }).formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

test.each([
  ["2027-01-11", "2027-01-17", "11 – 17 Jan 2027"],
  ["2027-03-29", "2027-04-04", "29 Mar – 4 Apr 2027"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("formats the range from %s to %s", (startDate, endDate, expected) => {
  expect(buildFormatters().formatDateRange(startDate, endDate)).toBe(expected);
});

test("omits the year of today from a range within one month", () => {
  const { formatDateRange } = buildFormatters();

  expect(formatDateRange("2027-01-11", "2027-01-17", "2027-01-12")).toBe("11 – 17 Jan");
});

test.each([
  [0, "0\u00a0min"],
  [59.6, "1\u00a0h"],
  [255, "4\u00a0h\u00a015\u00a0min"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(buildFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, "0\u00a0B"],
  [1_258_291, "1,2\u00a0MB"],
  [10 * 1024 ** 3, "10\u00a0GB"],
])("formats %i bytes in German as %s", (byteCount, expected) => {
  expect(buildFormatters({ locale: "de" }).formatBytes(byteCount)).toBe(expected);
});

test.each([
  ["2027-01-17", "Jan 11 – 17, 2027"],
  ["2027-02-07", "Jan 11 – Feb 7, 2027"],
])("puts the month first in a US date range that ends on %s", (endDate, expected) => {
  expect(buildFormatters({ locale: "en-US" }).formatDateRange("2027-01-11", endDate)).toBe(
    expected,
  );
});

test.each([
  ["en", "60%"],
  ["de", "60\u00a0%"],
])("formats a percentage in %s as %s", (locale, expected) => {
  expect(buildFormatters({ locale }).formatPercent(60)).toBe(expected);
});

test.each([
  ["en-GB", "7 Jan 13:20"],
  ["en-US", "Jan 7, 13:20"],
])("separates a date from its time in %s as %s", (locale, expected) => {
  const formatters = buildFormatters({ locale, timeZone: "UTC" });

  expect(formatters.formatRelativeDateTime(Date.parse("2027-01-07T13:20Z"), "2027-01-12")).toBe(
    expected,
  );
});
