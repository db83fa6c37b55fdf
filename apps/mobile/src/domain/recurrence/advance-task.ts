import type { ActionContext, Fields } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { addDays, type CalendarDate, getDateInZone, getUtcMidnightMs } from "@/lib/time";

import { replaceRuleEnd } from "./repeat-options";
import { parseRule } from "./rule";
import { countOccurrencesBefore } from "./series";
import { addCompletedOccurrence, addSkippedOccurrences } from "./task-history";
import { findNextOccurrence } from "./task-occurrences";

/**
 * Returns the fields that move `task` to its next occurrence; null if it does not repeat or its
 * series has ended. The values are absolute, so two devices that complete the same occurrence
 * write the same dates. The occurrences up to today, or up to a later `occurrenceDate`, are passed.
 */
export function advanceRepeatingTask(
  task: Task,
  { user, nowMs }: ActionContext,
  occurrenceDate?: CalendarDate,
): Fields<"tasks"> | null {
  if (!task.recurrenceRule) {
    return null;
  }
  const today = getDateInZone(nowMs, user.timeZone);
  const lastDate = occurrenceDate && occurrenceDate > today ? occurrenceDate : today;
  const fields = getNextOccurrenceFields(task, lastDate, user.timeZone);
  return (
    fields && {
      ...fields,
      recentOccurrences: addCompletedOccurrence(task, lastDate, user.timeZone),
    }
  );
}

/**
 * Like `advanceRepeatingTask`, but the occurrence counts as missed, and an overdue task stops at
 * today's occurrence if its series has one.
 */
export function skipRepeatingTask(
  task: Task,
  { user, nowMs }: Pick<ActionContext, "user" | "nowMs">,
): Fields<"tasks"> | null {
  const today = getDateInZone(nowMs, user.timeZone);
  const lastDate = task.repeatFrom === "completion" ? today : addDays(today, -1);
  const fields = getNextOccurrenceFields(task, lastDate, user.timeZone);
  return (
    fields && { ...fields, recentOccurrences: addSkippedOccurrences(task, lastDate, user.timeZone) }
  );
}

function getNextOccurrenceFields(
  task: Task,
  lastDate: CalendarDate,
  userTimeZone: string,
): Fields<"tasks"> | null {
  const rule = task.recurrenceRule;
  const next = findNextOccurrence(task, lastDate, userTimeZone);
  if (!rule || !next) {
    return null;
  }

  const { deferUntilDate, reminderAt, ...occurrenceFields } = next.dates;
  const fields = {
    ...occurrenceFields,
    ...(deferUntilDate !== task.deferUntilDate && { deferUntilDate }),
    ...(reminderAt !== task.reminderAt && { reminderAt }),
    repeatAnchor: null,
    percentDone: 0,
  };
  const count = parseRule(rule)?.count;
  if (!count) {
    return fields;
  }

  // The task's date is its DTSTART, so COUNT must shrink as that date moves.
  const usedCount = countOccurrencesBefore(next.series, getUtcMidnightMs(next.date));
  const remainingCount = count - (task.repeatFrom === "completion" ? 1 : usedCount);
  return {
    ...fields,
    recurrenceRule: replaceRuleEnd(rule, { kind: "count", count: remainingCount }),
  };
}
