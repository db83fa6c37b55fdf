import { Platform } from "react-native";

import { buildPhoneEvent, phoneCalendars } from "@/test/phone-calendars";

import { calendarReader } from "./calendar-reader";

function readEvents(overrides: Record<string, unknown>) {
  phoneCalendars.permission.granted = true;
  phoneCalendars.events = [buildPhoneEvent(overrides)];
  return calendarReader!.listEvents(["family"], { startMs: 0, endMs: Date.UTC(2028, 0) });
}

test("an all-day event runs between UTC midnights", async () => {
  const dates = Platform.select({
    ios: { startDate: new Date(2027, 0, 12), endDate: new Date(2027, 0, 13, 23, 59, 59) },
    android: { startDate: "2027-01-12T00:00:00.000Z", endDate: "2027-01-14T00:00:00.000Z" },
  });

  expect(await readEvents({ ...dates, allDay: true })).toMatchObject([
    { startMs: Date.UTC(2027, 0, 12), endMs: Date.UTC(2027, 0, 14) },
  ]);
});

test("a cancelled event is omitted", async () => {
  expect(await readEvents({ status: "cancelled" })).toEqual([]);
});

test("notes in HTML become text that keeps its links", async () => {
  const notes = '<b>Q&amp;A</b><br><a href="https://example.com/?a=1&amp;b=2">Agenda</a>';

  expect(await readEvents({ notes })).toMatchObject([
    { notes: "Q&A\nAgenda (https://example.com/?a=1&b=2)" },
  ]);
});
