import type { CalendarReader } from "./types";

/** A browser has no access to the device's calendars. */
export const calendarReader: CalendarReader | undefined = undefined;
