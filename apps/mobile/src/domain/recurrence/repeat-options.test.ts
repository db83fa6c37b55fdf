import {
  buildRule,
  getDefaultRepeatOptions,
  getMonthDay,
  parseRepeatOptions,
  type RepeatOptions,
  WORKING_WEEKDAYS,
} from "./repeat-options";

const START_DATE = "2027-01-12";

const RULES: [string, Partial<RepeatOptions>][] = [
  ["FREQ=DAILY;INTERVAL=3", { interval: 3 }],
  ["FREQ=DAILY;COUNT=10", { end: { kind: "count", count: 10 } }],
  ["FREQ=DAILY;UNTIL=20270301", { end: { kind: "date", date: "2027-03-01" } }],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", { frequency: "weekly", weekdays: WORKING_WEEKDAYS }],
  [
    "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU",
    { frequency: "weekly", interval: 2, weekdays: [0, 2], firstDayOfWeek: 0 },
  ],
  ["FREQ=MONTHLY;BYMONTHDAY=12", { frequency: "monthly" }],
  [
    "FREQ=MONTHLY;BYDAY=2TU",
    { frequency: "monthly", monthDay: getMonthDay(START_DATE, "weekday") },
  ],
  [
    "FREQ=MONTHLY;BYDAY=-1FR",
    { frequency: "monthly", monthDay: getMonthDay("2027-01-29", "weekday") },
  ],
  [
    "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
    { frequency: "monthly", monthDay: { kind: "date", dayOfMonth: 30 } },
  ],
  [
    "FREQ=MONTHLY;BYMONTHDAY=-1",
    { frequency: "monthly", monthDay: { kind: "date", dayOfMonth: 31 } },
  ],
  ["FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12", { frequency: "yearly" }],
  [
    "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1",
    { frequency: "yearly", month: 2, monthDay: { kind: "date", dayOfMonth: 29 } },
  ],
];

describe.each(RULES)("%s", (rule, overrides) => {
  const options = { ...getDefaultRepeatOptions("daily", START_DATE), ...overrides };

  test("is built from its options", () => {
    expect(buildRule(options)).toBe(rule);
  });

  test("is parsed into its options", () => {
    expect(parseRepeatOptions(rule, START_DATE, "UTC")).toEqual(options);
  });
});

test("a rule without days takes them from the start date", () => {
  expect(parseRepeatOptions("FREQ=WEEKLY", START_DATE, "UTC")?.weekdays).toEqual([2]);
});

test("reads a UTC UNTIL as a date in the given zone", () => {
  const options = parseRepeatOptions(
    "FREQ=DAILY;UNTIL=20270302T045959Z",
    START_DATE,
    "America/New_York",
  );

  expect(options?.end).toEqual({ kind: "date", date: "2027-03-01" });
});

test.each([
  "FREQ=MONTHLY;BYMONTHDAY=1,15",
  "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1",
  "FREQ=WEEKLY;BYDAY=MO;BYMONTH=6",
  "FREQ=YEARLY;BYDAY=20MO",
  "FREQ=YEARLY;BYYEARDAY=100",
])("the editor cannot express %s", (rule) => {
  expect(parseRepeatOptions(rule, START_DATE, "UTC")).toBeNull();
});
