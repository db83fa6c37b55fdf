import {
  getMonthPeriod,
  getReviewPeriod,
  getWeekPeriod,
  movePeriodEdge,
  shiftPeriod,
} from "./report-period";

const WEEK = getWeekPeriod("2027-01-12", 1);

test("a week starts on the user's first day of the week", () => {
  expect(getWeekPeriod("2027-01-12", 0).startDate).toBe("2027-01-10");
});

test("the next month has its own length", () => {
  expect(shiftPeriod(getMonthPeriod("2027-01-31"), 1)).toMatchObject({
    startDate: "2027-02-01",
    dayCount: 28,
  });
});

test.each([
  ["includes its last day", "end", "2027-01-20", "2027-01-11", 10],
  ["collapses onto an end before its start", "end", "2027-01-05", "2027-01-05", 1],
  ["collapses onto a start after its end", "start", "2027-02-01", "2027-02-01", 1],
  ["stops at 366 days", "start", "2020-01-01", "2020-01-01", 366],
] as const)("a range %s", (_, edge, date, startDate, dayCount) => {
  expect(movePeriodEdge(WEEK, edge, date)).toEqual({ kind: "range", startDate, dayCount });
});

test.each([
  ["Thursday", "2027-01-14", "2027-01-04"],
  ["Friday", "2027-01-15", "2027-01-11"],
])("a review on %s, %s, covers the week from %s", (_, today, expectedStartDate) => {
  expect(getReviewPeriod(today, 1).startDate).toBe(expectedStartDate);
});
