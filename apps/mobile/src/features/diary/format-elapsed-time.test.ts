import { formatElapsedTime } from "./format-elapsed-time";

test.each([
  [-3, "00:00"],
  [24 * 60 + 8, "24:08"],
  [26 * 3600 + 5, "26:00:05"],
])("formats %d seconds as %s", (seconds, expected) => {
  expect(formatElapsedTime(seconds * 1000)).toBe(expected);
});
