import { parseMinuteOfDay } from "./time-of-day";

test.each([
  ["20:15", 20, 15],
  ["2015", 20, 15],
  ["815", 8, 15],
  ["3", 3, 0],
  [" 20.15 Uhr ", 20, 15],
  ["8:15pm", 20, 15],
])("parses %j with the 24-hour format", (text, hour, minute) => {
  expect(parseMinuteOfDay(text, "24h")).toBe(hour * 60 + minute);
});

test.each([
  ["8:15 PM", 20, 15],
  ["8:15 p. m.", 20, 15],
  ["12a", 0, 0],
  ["12", 12, 0],
  ["3", 15, 0],
  ["03:00", 3, 0],
  ["7:30", 7, 30],
  ["20:15", 20, 15],
])("parses %j with the 12-hour format", (text, hour, minute) => {
  expect(parseMinuteOfDay(text, "12h")).toBe(hour * 60 + minute);
});

test.each(["", "24:00", "9:75", "9:5", "noon", "12345"])("rejects %j", (text) => {
  expect(parseMinuteOfDay(text, "24h")).toBeNull();
});
