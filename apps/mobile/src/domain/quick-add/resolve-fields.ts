import type { User } from "@/domain/tables/rows";
import { type CalendarDate, moveRangeToDate, parseTimeRange, serializeTimeRange } from "@/lib/time";

import type { QuickAddFields } from "./types";

export const NO_DATE: QuickAddFields = { dueDate: null, scheduledStart: null, scheduledEnd: null };

/** Returns the block of `fields` at the same wall-clock time on `date`; nothing if there is none. */
export function moveBlockToDate(
  fields: QuickAddFields,
  date: CalendarDate,
  timeZone: string,
): QuickAddFields {
  if (!fields.scheduledStart || !fields.scheduledEnd) {
    return {};
  }
  const block = parseTimeRange(fields.scheduledStart, fields.scheduledEnd);
  const { start, end } = serializeTimeRange(moveRangeToDate(block, date, timeZone));
  return { scheduledStart: start, scheduledEnd: end };
}

/** Merges the `typedFields` of a line into `baseFields` and adds the fields that depend on them. */
export function resolveFields(
  baseFields: QuickAddFields,
  typedFields: QuickAddFields,
  { timeZone, defaultReminderMinutes }: Pick<User, "timeZone" | "defaultReminderMinutes">,
): QuickAddFields {
  const fields = { ...baseFields, ...typedFields };
  if (fields.contactId) {
    fields.contactRole ??= "for_them";
  }
  if (fields.isSomeday && fields.dueDate) {
    fields.isSomeday = false;
  }
  // null means that the user removed the reminder.
  if (fields.scheduledStart && fields.reminderMinutesBefore === undefined) {
    fields.reminderMinutesBefore = defaultReminderMinutes ?? 0;
  }
  if (!fields.scheduledStart) {
    delete fields.reminderMinutesBefore;
  }
  return fields.recurrenceRule && fields.dueDate
    ? { ...fields, timeZone, ...moveBlockToDate(fields, fields.dueDate, timeZone) }
    : fields;
}
