import { router } from "expo-router";

import type { RowChange } from "@/domain/changes/changes";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import { type CalendarDate, formatInstant } from "@/lib/time";

import { closeEstimateSheet, openEstimateSheet } from "./estimate-sheet";

export function openEntry(entryId: string): void {
  closeEstimateSheet();
  router.navigate({ pathname: "/diary-entry/[id]", params: { id: entryId } });
}

export function openNewEntry(date: CalendarDate): void {
  router.navigate({ pathname: "/diary-entry/new", params: { date } });
}

export function openNewTaskEntry(taskId: string): void {
  router.navigate({ pathname: "/diary-entry/new", params: { taskId } });
}

/** Prefills the entry from an occurrence. An all-day one gets the default times of `date`. */
export function openNewEventEntry(eventId: string, startMs: number, date: CalendarDate): void {
  const params = { eventId, occurrenceStart: formatInstant(startMs), date };
  router.navigate({ pathname: "/diary-entry/new", params });
}

/** Returns a function that corrects the entry that `changes` log; undefined if they log none. */
export function getEntryOpener(changes: RowChange[]): (() => void) | undefined {
  const entry = findLoggedEntry(changes);
  if (!entry) {
    return undefined;
  }
  return () => (entry.isEstimated ? openEstimateSheet([entry.entryId]) : openEntry(entry.entryId));
}
