import { partition } from "es-toolkit";

import { formatInstant, MS_PER_DAY } from "@/lib/time";

import { EMPTY_ROWS, type RowsByTable } from "./server-rows";

/** Longer than the grid of the current month reaches back. */
const MIN_HISTORY_AGE_MS = 45 * MS_PER_DAY;

/**
 * Separates the history: old diary entries, and old events that neither repeat nor schedule a task.
 * The app starts without it, so no action on another row may depend on it.
 */
export function splitHistory(
  rows: RowsByTable,
  nowMs: number,
): { currentRows: RowsByTable; historyRows: RowsByTable } {
  const maxEnd = formatInstant(nowMs - MIN_HISTORY_AGE_MS);
  const [oldEntries, diaryEntries] = partition(rows.diaryEntries, ({ end }) => end < maxEnd);
  const [oldEvents, events] = partition(
    rows.events,
    ({ end, recurrenceRule, taskId }) => end < maxEnd && recurrenceRule === null && taskId === null,
  );
  return {
    currentRows: { ...rows, diaryEntries, events },
    historyRows: { ...EMPTY_ROWS, diaryEntries: oldEntries, events: oldEvents },
  };
}
