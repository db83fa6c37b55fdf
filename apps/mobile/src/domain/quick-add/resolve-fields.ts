import { getFirstOccurrenceDate } from "@/domain/recurrence/repeat-choices";
import { buildRule, parseRepeatOptions } from "@/domain/recurrence/repeat-options";
import {
  type CalendarDate,
  getDateInZone,
  moveRangeToDate,
  parseTimeRange,
  serializeTimeRange,
} from "@/lib/time";

import type { ParseOptions, QuickAddFields } from "./types";

type Clock = Pick<ParseOptions, "nowMs" | "timeZone">;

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

/** Dates a repeating task on its first occurrence, with the rule in the repeat editor's form. */
function getRepeatFields(fields: QuickAddFields, { nowMs, timeZone }: Clock): QuickAddFields {
  if (!fields.recurrenceRule) {
    return {};
  }
  const fromDate = fields.dueDate ?? getDateInZone(nowMs, timeZone);
  const options = parseRepeatOptions(fields.recurrenceRule, fromDate, timeZone);
  const recurrenceRule = options ? buildRule(options) : fields.recurrenceRule;
  const dueDate = getFirstOccurrenceDate(recurrenceRule, fromDate);
  return { recurrenceRule, timeZone, dueDate, ...moveBlockToDate(fields, dueDate, timeZone) };
}

/** Lays the `typedFields` of a line over `baseFields` and adds the fields that depend on them. */
export function resolveFields(
  baseFields: QuickAddFields,
  typedFields: QuickAddFields,
  clock: Clock,
): QuickAddFields {
  const fields = { ...baseFields, ...typedFields };
  if (fields.contactId) {
    fields.contactRole ??= "for_them";
  }
  return { ...fields, ...getRepeatFields(fields, clock) };
}
