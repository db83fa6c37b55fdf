import { clamp } from "es-toolkit";

import type { ActionContext, Fields } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  formatInstant,
  getDateInZone,
  getUtcDate,
  getUtcMidnightMs,
  moveInstantToDate,
} from "@/lib/time";

import {
  buildRule,
  getDefaultRepeatOptions,
  parseRepeatOptions,
  replaceRuleEnd,
} from "./repeat-options";
import { parseRule } from "./rule";
import { countOccurrencesBefore, findNextOccurrenceStart, resolveTimeZone } from "./series";

type Advance = {
  minDate: CalendarDate;
  currentDate: CalendarDate;
  nextDate: CalendarDate;
  timeZone: string;
};

/** Returns the DTSTART date of `task`: its due date, or else the date of its block. */
export function getTaskOccurrenceDate(
  task: Pick<Task, "dueDate" | "scheduledStart">,
  timeZone: string,
): CalendarDate | null {
  if (task.dueDate) {
    return task.dueDate;
  }
  return task.scheduledStart ? getDateInZone(Date.parse(task.scheduledStart), timeZone) : null;
}

/** A rule with one day per period moves to the day of `today`. A chosen set of days is kept. */
function restartRule(rule: string, today: CalendarDate, timeZone: string): string {
  const options = parseRepeatOptions(rule, today, timeZone);
  if (!options || options.weekdays.length > 1) {
    return rule;
  }
  const { frequency, interval, end } = options;
  return buildRule({ ...getDefaultRepeatOptions(frequency, today), interval, end });
}

/** Preserves the offset of `date` from the occurrence, clamped between `minDate` and `nextDate`. */
function advanceDate(
  date: CalendarDate,
  { minDate, currentDate, nextDate }: Advance,
): CalendarDate {
  const maxLeadDays = countDaysBetween(minDate, nextDate);
  return addDays(nextDate, -clamp(countDaysBetween(date, currentDate), 0, maxLeadDays));
}

function advanceInstantMs(instant: string, advance: Advance): number {
  const { timeZone } = advance;
  const instantMs = Date.parse(instant);
  const date = advanceDate(getDateInZone(instantMs, timeZone), advance);
  return moveInstantToDate(instantMs, date, timeZone);
}

function advanceDateFields(task: Task, advance: Advance): Fields<"tasks"> {
  const fields: Fields<"tasks"> = {};
  if (task.dueDate || !task.scheduledStart) {
    fields.dueDate = advance.nextDate;
  }
  if (task.scheduledStart && task.scheduledEnd) {
    const startMs = advanceInstantMs(task.scheduledStart, advance);
    const durationMs = Date.parse(task.scheduledEnd) - Date.parse(task.scheduledStart);
    fields.scheduledStart = formatInstant(startMs);
    fields.scheduledEnd = formatInstant(startMs + durationMs);
  }
  if (task.reminderAt) {
    // A reminder one day before tomorrow's occurrence is due today.
    const reminderAdvance = { ...advance, minDate: addDays(advance.minDate, -1) };
    fields.reminderAt = formatInstant(advanceInstantMs(task.reminderAt, reminderAdvance));
  }
  if (task.deferUntilDate) {
    fields.deferUntilDate = advanceDate(task.deferUntilDate, advance);
  }
  return fields;
}

/**
 * Returns the fields that move `task` to its next occurrence after both today and its current
 * date; null if it does not repeat or its series has ended. The values are absolute, so two devices
 * that complete the same occurrence write the same dates.
 */
export function advanceRepeatingTask(task: Task, context: ActionContext): Fields<"tasks"> | null {
  const rule = task.recurrenceRule;
  if (!rule) {
    return null;
  }

  const timeZone = resolveTimeZone(task.timeZone, context.user.timeZone);
  const today = getDateInZone(context.nowMs, context.user.timeZone);
  const currentDate = getTaskOccurrenceDate(task, timeZone) ?? today;
  const isFromCompletion = task.repeatFrom === "completion";
  const series = {
    rule: isFromCompletion ? restartRule(rule, today, timeZone) : rule,
    wallClockStartMs: getUtcMidnightMs(isFromCompletion ? today : currentDate),
    timeZone,
  };

  const earliestDate = addDays(today > currentDate ? today : currentDate, 1);
  const nextMs = findNextOccurrenceStart(series, getUtcMidnightMs(earliestDate));
  if (nextMs === undefined) {
    return null;
  }

  const advance = {
    minDate: addDays(today, 1),
    currentDate,
    nextDate: getUtcDate(nextMs),
    timeZone,
  };
  const fields = { ...advanceDateFields(task, advance), percentDone: 0 };
  const count = parseRule(rule)?.count;
  if (!count) {
    return fields;
  }

  // The task's date is its DTSTART, so COUNT must decrease as that date advances.
  const remainingCount = count - (isFromCompletion ? 1 : countOccurrencesBefore(series, nextMs));
  return {
    ...fields,
    recurrenceRule: replaceRuleEnd(rule, { kind: "count", count: remainingCount }),
  };
}
