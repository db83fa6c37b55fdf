import type { TextSpan } from "@/lib/text-span";
import type { CalendarDate, TimeRange } from "@/lib/time";

/** When a line says that its task or event takes place. */
export type Schedule = {
  /** The only day, the first of a range, or the first occurrence of a repeat. */
  date?: CalendarDate;
  /** The inclusive end of a range of days. */
  lastDate?: CalendarDate;
  /** The time on `date`. */
  block?: TimeRange;
  /** A length that is not the length of `block`. */
  estimatedMinutes?: number;
  recurrenceRule?: string;
  isAllDay?: boolean;
  isSomeday?: boolean;
};

export type ScheduleMatch = TextSpan & { kind: "date" | "recurrence" | "estimate" | "someday" };

export type ScheduleOptions = {
  /** A BCP 47 tag. It selects the language and the order of day and month. */
  locale: string;
  timeZone: string;
  nowMs: number;
  /** The day of a time or a repeat that is typed without one. */
  defaultDate?: CalendarDate | null;
  /** Whether `match` stays in the title although it could be read. */
  isExcluded: (match: ScheduleMatch) => boolean;
};
