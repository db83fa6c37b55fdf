import { type ActionContext, createRow, type RowChange, updateRow } from "@/domain/changes/changes";
import { formatInstant } from "@/lib/time";

/** The first two groups of a UUID: 48 bits, enough for a timestamp in milliseconds. */
const UUID_PREFIX_PATTERN = /^\w+-\w+/;

/**
 * Returns `userId` with its first 48 bits replaced by the time of `timerStartedAt`. Devices that
 * stop the same timer therefore write the same row.
 */
function getTimerEntryId(userId: string, timerStartedAt: string): string {
  const timeHex = Date.parse(timerStartedAt).toString(16).padStart(12, "0");
  return userId.replace(UUID_PREFIX_PATTERN, `${timeHex.slice(0, 8)}-${timeHex.slice(8)}`);
}

function logTimerEntry({ user, nowMs }: ActionContext): RowChange[] {
  const start = user.timerStartedAt;
  const end = formatInstant(nowMs);
  // With clock skew between devices, the start can be in the future. No entry is written then.
  if (!start || start >= end) {
    return [];
  }
  return [
    createRow("diaryEntries", getTimerEntryId(user.id, start), {
      taskId: user.timerTaskId,
      start,
      end,
      source: "manual",
      // Undoing an earlier stop leaves a soft-deleted row with this id.
      deletedAt: null,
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
  if (!context.user.timerStartedAt) {
    return [];
  }
  const fields = { timerTaskId: null, timerStartedAt: null };
  return [...logTimerEntry(context), updateRow("users", context.user.id, fields)];
}
