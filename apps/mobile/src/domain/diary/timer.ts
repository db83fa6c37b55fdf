import { formatInstant } from "@/lib/time";

import { type ActionContext, createRow, type RowChange, updateRow } from "../changes";

function logTimerEntry({ user, nowMs, createId }: ActionContext): RowChange[] {
  const start = user.timerStartedAt;
  const end = formatInstant(nowMs);
  // Another device's clock may have put the start in the future, which leaves nothing to log.
  if (!start || start >= end) return [];
  return [
    createRow("diaryEntries", createId(), {
      taskId: user.timerTaskId,
      start,
      end,
      source: "manual",
    }),
  ];
}

/** Starts the timer for `taskId`, or for no task. A running timer is logged first. */
export function startTimer(context: ActionContext, taskId: string | null): RowChange[] {
  const fields = { timerTaskId: taskId, timerStartedAt: formatInstant(context.nowMs) };
  return [...logTimerEntry(context), updateRow("users", context.user.id, fields)];
}

/** Stops the running timer, if there is one, and logs it as a manual entry. */
export function stopTimer(context: ActionContext): RowChange[] {
  if (!context.user.timerStartedAt) return [];
  const fields = { timerTaskId: null, timerStartedAt: null };
  return [...logTimerEntry(context), updateRow("users", context.user.id, fields)];
}
