import type { TimeRange } from "@/lib/time";

/** "denied" can be changed only in the system's settings. */
export type CalendarPermission = "granted" | "undetermined" | "denied";

export type PhoneCalendar = { id: string; name: string; accountName: string };

/** One occurrence. If it is all-day, it runs from a UTC midnight to an exclusive UTC midnight. */
export type PhoneEvent = TimeRange & {
  /** The same for all occurrences of a series. */
  id: string;
  calendarId: string;
  title: string;
  location: string;
  notes: string;
  allDay: boolean;
  isRepeating: boolean;
  isFree: boolean;
};

export type CalendarReader = {
  getPermission: () => Promise<CalendarPermission>;
  requestPermission: () => Promise<unknown>;
  listCalendars: () => Promise<PhoneCalendar[]>;
  /** Omits cancelled events. */
  listEvents: (calendarIds: string[], range: TimeRange) => Promise<PhoneEvent[]>;
};
