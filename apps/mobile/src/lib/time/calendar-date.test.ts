import { addMonths, countDaysBetween, getMonthWeeks, getWeekStart } from "./calendar-date";

test("adding a month to 31 January gives the last day of February", () => {
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
});

test.each([
  [1, "2027-01-11"],
  [0, "2027-01-17"],
  [6, "2027-01-16"],
])("with firstDayOfWeek %d, the week of Sunday 17 January starts on %s", (firstDay, expected) => {
  expect(getWeekStart("2027-01-17", firstDay)).toBe(expected);
});

test("the day count to an earlier date is negative", () => {
  expect(countDaysBetween("2027-01-02", "2026-12-30")).toBe(-3);
});

test.each([
  ["2027-02-10", "2027-02-01", 4],
  ["2027-05-10", "2027-04-26", 6],
])("the month of %s is covered from Monday %s by %d weeks", (date, startDate, weekCount) => {
  expect(getMonthWeeks(date, 1)).toEqual({ startDate, weekCount });
});
