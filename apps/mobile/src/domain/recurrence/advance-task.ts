import type { ActionContext, Fields } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { getDateInZone, getUtcMidnightMs } from "@/lib/time";

import { replaceRuleEnd } from "./repeat-options";
import { parseRule } from "./rule";
import { countOccurrencesBefore } from "./series";
import { addCompletedOccurrence } from "./task-history";
import { findNextOccurrence } from "./task-occurrences";

/**
 * Returns the fields that move `task` to its next occurrence; null if it does not repeat or its
 * series has ended. The values are absolute, so two devices that complete the same occurrence
 * write the same dates.
 */
export function advanceRepeatingTask(
  task: Task,
  { user, nowMs }: ActionContext,
): Fields<"tasks"> | null {
  const rule = task.recurrenceRule;
  if (!rule) {
    return null;
  }
  const today = getDateInZone(nowMs, user.timeZone);
  const next = findNextOccurrence(task, today, user.timeZone);
  if (!next) {
    return null;
  }

  const { deferUntilDate, reminderAt, ...occurrenceFields } = next.dates;
  const fields = {
    ...occurrenceFields,
    ...(deferUntilDate !== task.deferUntilDate && { deferUntilDate }),
    ...(reminderAt !== task.reminderAt && { reminderAt }),
    repeatAnchor: null,
    recentOccurrences: addCompletedOccurrence(task, today, user.timeZone),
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
