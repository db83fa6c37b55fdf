import { clamp, pick } from "es-toolkit";

import { getChangedFields } from "@/domain/changes/changed-fields";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { shiftRule } from "@/domain/recurrence/shift-rule";
import { getReminderOriginMs } from "@/domain/reminders/event-reminder";
import type { ReminderFields } from "@/domain/reminders/reminder-fields";
import { MAX_REMINDER_MINUTES } from "@/domain/tables/field-limits";
import type { CalendarEvent, User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  getDateInZone,
  getInstantMs,
  getUtcDate,
  getUtcMidnightMs,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseTimeRange,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

import { type EventEdit, getOccurrenceTimes } from "./series-edits";

type Details = Pick<
  CalendarEvent,
  "title" | "allDay" | "contextId" | "contactId" | "location" | "notes"
>;
type DraftFields = Details &
  ReminderFields &
  Pick<CalendarEvent, "start" | "end" | "recurrenceRule">;

/** The values of the event form. */
export type EventDraft = Details & {
  /** For an all-day event, an instant on its first and one on its last day in the user's zone. */
  range: TimeRange;
  /** The rule, and the start date for which it was chosen. */
  repeat: { rule: string; date: CalendarDate } | null;
  reminder: ReminderFields;
};

/** The default time of an all-day event that is switched to a timed one. */
const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const OCCURRENCE_SEARCH_SPAN_MS = 366 * MS_PER_DAY;

/** Returns the last instant inside `range`, so that an end at midnight adds no day. */
export function getLastInstantMs({ startMs, endMs }: TimeRange): number {
  return endMs > startMs ? endMs - 1 : endMs;
}

function getDraftRange(range: TimeRange, allDay: boolean, timeZone: string): TimeRange {
  if (!allDay) {
    return range;
  }
  const lastDate = getUtcDate(Math.max(range.startMs, range.endMs - 1));
  return {
    startMs: getInstantMs(getUtcDate(range.startMs), DEFAULT_START_MINUTE, timeZone),
    endMs: getInstantMs(lastDate, DEFAULT_START_MINUTE + MINUTES_PER_HOUR, timeZone),
  };
}

/** Returns the start of the first occurrence from `fromMs` on, or else the event's own start. */
export function resolveOccurrenceStartMs(event: CalendarEvent, fromMs: number): number {
  const range = { startMs: fromMs, endMs: fromMs + OCCURRENCE_SEARCH_SPAN_MS };
  const occurrence = expandEventOccurrences(event, range).find(({ startMs }) => startMs >= fromMs);
  return occurrence?.startMs ?? Date.parse(event.start);
}

export function createEmptyDraft(range: TimeRange, allDay: boolean, user: User): EventDraft {
  return {
    title: "",
    allDay,
    contextId: null,
    contactId: null,
    location: "",
    notes: "",
    range: getDraftRange(range, allDay, user.timeZone),
    repeat: null,
    reminder: { reminderAt: null, reminderMinutesBefore: user.defaultReminderMinutes },
  };
}

/** `rule` is that of the whole series of `event`, which a single occurrence shows too. */
export function createOccurrenceDraft(
  event: CalendarEvent,
  occurrenceStartMs: number,
  timeZone: string,
  rule = event.recurrenceRule,
): EventDraft {
  const { start, end } = getOccurrenceTimes(event, occurrenceStartMs);
  const range = getDraftRange(parseTimeRange(start, end), event.allDay, timeZone);
  const date = getDateInZone(range.startMs, timeZone);
  return {
    ...pick(event, ["title", "allDay", "contextId", "contactId", "location", "notes"]),
    range,
    repeat: rule ? { rule, date } : null,
    reminder: pick(event, ["reminderAt", "reminderMinutesBefore"]),
  };
}

/** Returns the range that the row stores: for an all-day event, UTC midnights, the end exclusive. */
function getStoredRange(range: TimeRange, allDay: boolean, timeZone: string): TimeRange {
  if (!allDay) {
    return range;
  }
  return {
    startMs: getUtcMidnightMs(getDateInZone(range.startMs, timeZone)),
    endMs: getUtcMidnightMs(getDateInZone(getLastInstantMs(range), timeZone)) + MS_PER_DAY,
  };
}

export function isDraftRangeValid({ range, allDay }: EventDraft, timeZone: string): boolean {
  const { startMs, endMs } = getStoredRange(range, allDay, timeZone);
  return allDay ? endMs > startMs : endMs >= startMs;
}

/** Returns the rule with its days shifted to `startDate`: "on Tuesday" becomes "on Friday". */
export function getDraftRule(
  repeat: EventDraft["repeat"],
  startDate: CalendarDate,
  timeZone: string,
): string | null {
  return repeat && shiftRule(repeat.rule, { fromDate: repeat.date, toDate: startDate }, timeZone);
}

/** `reminderAt` fires only once, so for a series it is converted to `reminderMinutesBefore`. */
export function getDraftReminder(draft: EventDraft, user: User): ReminderFields {
  const { reminder, repeat, range, allDay } = draft;
  if (!repeat || reminder.reminderAt === null) {
    return reminder;
  }
  const { startMs } = getStoredRange(range, allDay, user.timeZone);
  const leadMs = getReminderOriginMs(startMs, allDay, user) - Date.parse(reminder.reminderAt);
  const reminderMinutesBefore = clamp(Math.round(leadMs / MS_PER_MINUTE), 0, MAX_REMINDER_MINUTES);
  return { reminderAt: null, reminderMinutesBefore };
}

export function getDraftFields(draft: EventDraft, timeZone: string): DraftFields {
  const { range, repeat, reminder, ...details } = draft;

  return {
    ...details,
    ...reminder,
    title: draft.title.trim(),
    location: draft.location.trim(),
    ...serializeTimeRange(getStoredRange(range, draft.allDay, timeZone)),
    recurrenceRule: getDraftRule(repeat, getDateInZone(range.startMs, timeZone), timeZone),
  };
}

/** Returns the changed fields. A rule that was only shifted to a new start date is unchanged. */
export function getDraftEdit(
  initialDraft: EventDraft,
  draft: EventDraft,
  timeZone: string,
): EventEdit {
  const startDate = getDateInZone(draft.range.startMs, timeZone);
  const initialFields = {
    ...getDraftFields(initialDraft, timeZone),
    recurrenceRule: getDraftRule(initialDraft.repeat, startDate, timeZone),
  };
  return getChangedFields(initialFields, getDraftFields(draft, timeZone));
}
