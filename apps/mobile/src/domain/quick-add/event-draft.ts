import type { ActionContext } from "@/domain/changes/changes";
import { createEmptyDraft, type EventDraft } from "@/domain/events/draft";
import { DEFAULT_BLOCK_MS } from "@/domain/schedule/slots";
import { getSuggestedTimeMs } from "@/domain/schedule/suggested-time";
import type { User } from "@/domain/tables/rows";
import {
  type CalendarDate,
  countDaysBetween,
  getDateInZone,
  getDayRange,
  moveInstantToDate,
  moveRangeToDate,
  MS_PER_MINUTE,
  parseTimeRange,
} from "@/lib/time";

import type { ParsedLine } from "./types";

type EventLine = Pick<ParsedLine, "title" | "fields" | "eventFields">;
type EventTimes = Pick<EventDraft, "range" | "allDay">;

function createAllDayDraft(date: CalendarDate, dayCount: number, user: User): EventDraft {
  return createEmptyDraft(getDayRange(date, "UTC", dayCount), true, user);
}

/** Returns the times of `draft` with the day, time and length that `line` states. */
function getEventTimes(
  draft: EventTimes,
  { fields, eventFields }: EventLine,
  user: User,
): EventTimes {
  const { dueDate, scheduledStart, scheduledEnd, estimatedMinutes } = fields;
  const { lastDate, isAllDay } = eventFields;
  const { timeZone } = user;
  if (scheduledStart && scheduledEnd) {
    const { startMs, endMs } = parseTimeRange(scheduledStart, scheduledEnd);
    return {
      allDay: false,
      range: { startMs, endMs: lastDate ? moveInstantToDate(endMs, lastDate, timeZone) : endMs },
    };
  }
  if (dueDate && (lastDate ?? isAllDay)) {
    const dayCount = countDaysBetween(dueDate, lastDate ?? dueDate) + 1;
    return { allDay: true, range: createAllDayDraft(dueDate, dayCount, user).range };
  }
  const { startMs, endMs } = dueDate
    ? moveRangeToDate(draft.range, dueDate, timeZone)
    : draft.range;
  if (estimatedMinutes) {
    return { allDay: false, range: { startMs, endMs: startMs + estimatedMinutes * MS_PER_MINUTE } };
  }
  return { allDay: draft.allDay, range: { startMs, endMs } };
}

/** Returns `draft` with what `line` states. Whatever `line` leaves open keeps its value. */
export function applyLineToEventDraft(draft: EventDraft, line: EventLine, user: User): EventDraft {
  const { dueDate, recurrenceRule, contextId, contactId } = line.fields;
  return {
    ...draft,
    ...getEventTimes(draft, line, user),
    title: line.title,
    repeat: recurrenceRule && dueDate ? { rule: recurrenceRule, date: dueDate } : draft.repeat,
    contextId: contextId ?? draft.contextId,
    contactId: contactId ?? draft.contactId,
  };
}

/** Returns the event that quick add saves for `line`. With no time or length, it lasts all day. */
export function buildEventDraft(
  line: EventLine,
  { user, nowMs }: Pick<ActionContext, "user" | "nowMs">,
): EventDraft {
  const { dueDate, reminderAt = null, reminderMinutesBefore = null } = line.fields;
  const date = dueDate ?? getDateInZone(nowMs, user.timeZone);
  const startMs = getSuggestedTimeMs(user, nowMs, date);
  const emptyDraft = line.fields.estimatedMinutes
    ? createEmptyDraft({ startMs, endMs: startMs + DEFAULT_BLOCK_MS }, false, user)
    : createAllDayDraft(date, 1, user);
  return applyLineToEventDraft(
    { ...emptyDraft, reminder: { reminderAt, reminderMinutesBefore } },
    line,
    user,
  );
}
