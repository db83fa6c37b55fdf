import { sizes } from "@/theme";

import { getInitialScrollOffset } from "./initial-scroll";

const WORKDAY_START_MINUTE = 9 * 60;
const WINDOW_HEIGHT = 844;

test.each([
  ["an hour before the workday on another day", null, 8],
  ["an hour before the current time in the early morning", 8.5 * 60, 7],
  ["three hours before the current time in the afternoon", 15 * 60, 12],
])("a timeline opens %s", (_name, currentMinute, expectedHour) => {
  const offset = getInitialScrollOffset(currentMinute, WORKDAY_START_MINUTE, WINDOW_HEIGHT);

  expect(offset).toBe(expectedHour * sizes.hour);
});
