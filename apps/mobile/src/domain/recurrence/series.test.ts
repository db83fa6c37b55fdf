import fc from "fast-check";
import { RRule } from "rrule";

import { getUtcDate, getUtcMidnightMs, MS_PER_DAY } from "@/lib/time";

import { findNextOccurrenceStart, listOccurrenceStarts } from "./series";

const PATTERNS = [
  "FREQ=DAILY",
  "FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR",
  "FREQ=DAILY;BYMONTH=1,7",
  "FREQ=WEEKLY",
  "FREQ=WEEKLY;BYDAY=SU,TU,TH",
  "FREQ=WEEKLY;BYDAY=SU,TU,TH;WKST=SU",
  "FREQ=WEEKLY;BYDAY=MO;BYMONTH=3,4,5",
  "FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=-1",
  "FREQ=MONTHLY",
  "FREQ=MONTHLY;BYMONTHDAY=1,15",
  "FREQ=MONTHLY;BYMONTHDAY=31",
  "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
  "FREQ=MONTHLY;BYDAY=-1FR",
  "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1",
  "FREQ=YEARLY",
  "FREQ=YEARLY;BYMONTH=3,10",
  "FREQ=YEARLY;BYMONTH=11;BYDAY=4TH",
  "FREQ=YEARLY;BYMONTHDAY=10",
  "FREQ=YEARLY;BYDAY=20MO",
  "FREQ=YEARLY;BYYEARDAY=100",
  "FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO",
];

function listDates(rule: string, startDate: string, timeZone = "UTC") {
  const wallClockStartMs = Date.parse(`${startDate}T09:00:00Z`);
  const range = { startMs: wallClockStartMs, endMs: wallClockStartMs + 130 * MS_PER_DAY };
  return listOccurrenceStarts({ rule, wallClockStartMs, timeZone }, range).map(getUtcDate);
}

test("skipping whole periods gives the same occurrences as expanding from the start", () => {
  const scenario = fc.record({
    pattern: fc.constantFrom(...PATTERNS),
    interval: fc.integer({ min: 1, max: 3 }),
    count: fc.option(fc.integer({ min: 1, max: 80 }), { freq: 2 }),
    startDay: fc.noBias(fc.integer({ min: 0, max: 800 })),
    rangeOffsetDays: fc.integer({ min: -20, max: 1200 }),
    rangeDays: fc.integer({ min: 1, max: 400 }),
  });

  fc.assert(
    fc.property(scenario, ({ pattern, interval, count, startDay, rangeOffsetDays, rangeDays }) => {
      const endlessRule = `${pattern};INTERVAL=${interval}`;
      const rule = count ? `${endlessRule};COUNT=${count}` : endlessRule;
      const dtstart = new Date(Date.UTC(2023, 0, 1 + startDay, 9));
      const startMs = dtstart.getTime() + rangeOffsetDays * MS_PER_DAY;
      const range = { startMs, endMs: startMs + rangeDays * MS_PER_DAY };
      const reference = new RRule({ ...RRule.parseString(endlessRule), dtstart });
      const expected = [dtstart, ...reference.between(dtstart, new Date(range.endMs))]
        .slice(0, count ?? Infinity)
        .map((date) => date.getTime())
        .filter((timeMs) => timeMs >= range.startMs && timeMs < range.endMs);

      const series = { rule, wallClockStartMs: dtstart.getTime(), timeZone: "UTC" };
      expect(listOccurrenceStarts(series, range)).toEqual(expected);
    }),
    { seed: 20270112, numRuns: 1000 },
  );
});

test("an UNTIL date includes its whole day", () => {
  expect(listDates("FREQ=DAILY;UNTIL=20270113", "2027-01-12")).toEqual([
    "2027-01-12",
    "2027-01-13",
  ]);
});

test("an UNTIL in UTC is compared in the zone of the series", () => {
  // 09:00 on 13 January in Auckland is 20:00 UTC on 12 January.
  expect(listDates("FREQ=DAILY;UNTIL=20270112T200000Z", "2027-01-12", "Pacific/Auckland")).toEqual([
    "2027-01-12",
    "2027-01-13",
  ]);
});

test("a start that the rule does not select is still the first of COUNT occurrences", () => {
  expect(listDates("FREQ=WEEKLY;BYDAY=FR;COUNT=2", "2027-01-12")).toEqual([
    "2027-01-12",
    "2027-01-15",
  ]);
});

test("an imported monthly rule on the 31st skips shorter months", () => {
  expect(listDates("FREQ=MONTHLY", "2027-01-31")).toEqual([
    "2027-01-31",
    "2027-03-31",
    "2027-05-31",
  ]);
});

test.each(["nonsense", "FREQ=HOURLY", "FREQ=DAILY;INTERVAL=0", "FREQ=WEEKLY;BYDAY=XX", "COUNT=3"])(
  "the unusable rule %s occurs only at its start",
  (rule) => {
    expect(listDates(rule, "2027-01-12")).toEqual(["2027-01-12"]);
  },
);

test("finds the next 29 February four years ahead", () => {
  const wallClockStartMs = getUtcMidnightMs("2024-02-29");
  const series = { rule: "FREQ=YEARLY", wallClockStartMs, timeZone: "UTC" };

  expect(findNextOccurrenceStart(series, wallClockStartMs + 1)).toBe(
    getUtcMidnightMs("2028-02-29"),
  );
});
