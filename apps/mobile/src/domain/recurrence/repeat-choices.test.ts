import { findRepeatDate, getFirstMatchingDate, listMonthDayChoices } from "./repeat-choices";
import { getDefaultRepeatOptions } from "./repeat-options";

test("28 February can be named by number, by weekday, as the last Sunday or as the last day", () => {
  const date = "2027-02-28";

  expect(listMonthDayChoices(getDefaultRepeatOptions("monthly", date), date)).toEqual([
    { kind: "date", dayOfMonth: 28 },
    { kind: "weekday", weekday: 0, position: 4 },
    { kind: "weekday", weekday: 0, position: -1 },
    { kind: "date", dayOfMonth: 31 },
  ]);
});

test.each([
  ["FREQ=WEEKLY;BYDAY=TU,TH", "2027-01-12"],
  ["FREQ=WEEKLY;BYDAY=MO,TH", "2027-01-14"],
])("%s chosen on Tuesday 12 January starts on %s", (rule, expected) => {
  expect(getFirstMatchingDate(rule, "2027-01-12", "UTC")).toBe(expected);
});

test("a weekly rule that ends within the week never repeats", () => {
  expect(findRepeatDate("FREQ=WEEKLY;UNTIL=20270118", "2027-01-12", "UTC")).toBeUndefined();
});
