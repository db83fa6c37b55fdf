import { buildDiaryEntry, buildTables } from "@/test/builders";

import { getLoggedPeriod, sumMinutesByDay } from "./period";

describe.each([
  ["UTC", "2027-01-11", "2027-01-11T22:00", "2027-01-12T06:00", [2, 6]],
  ["Asia/Kolkata", "2027-01-11", "2027-01-11T16:30", "2027-01-12T00:30", [2, 6]],
  ["America/Los_Angeles", "2027-01-11", "2027-01-12T06:00", "2027-01-12T14:00", [2, 6]],
  ["Europe/Berlin", "2027-03-27", "2027-03-27T21:00", "2027-03-28T04:00", [2, 5]],
  ["Europe/Berlin", "2027-10-30", "2027-10-30T20:00", "2027-10-31T05:00", [2, 7]],
])("an entry from 22:00 to 06:00 in %s on %s", (timeZone, date, start, end, expectedHours) => {
  const { diaryEntries } = buildTables({
    diaryEntries: [buildDiaryEntry({ start: `${start}:00.000Z`, end: `${end}:00.000Z` })],
  });

  test("counts 2 h toward the first day's total", () => {
    expect(getLoggedPeriod(diaryEntries, date, 1, timeZone).totalMinutes).toBe(120);
  });

  test(`is split into ${expectedHours.join(" h and ")} h`, () => {
    const { intervals } = getLoggedPeriod(diaryEntries, date, 2, timeZone);

    const minutesByDay = sumMinutesByDay(intervals, date, 2, timeZone);

    expect(minutesByDay.map((minutes) => minutes / 60)).toEqual(expectedHours);
  });
});

test("the last hour of a 25-hour day counts toward that day", () => {
  const range = {
    startMs: Date.parse("2027-10-31T22:15Z"),
    endMs: Date.parse("2027-10-31T22:45Z"),
  };

  expect(sumMinutesByDay([range], "2027-10-31", 2, "Europe/Berlin")).toEqual([30, 0]);
});
