import { router } from "expo-router";

import type { RowChange } from "@/domain/changes/changes";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import type { CalendarDate } from "@/lib/time";

export function openEntry(entryId: string): void {
  router.navigate({ pathname: "/diary-entry/[id]", params: { id: entryId } });
}

export function openNewEntry(date: CalendarDate): void {
  router.navigate({ pathname: "/diary-entry/new", params: { date } });
}

export function openNewTaskEntry(taskId: string): void {
  router.navigate({ pathname: "/diary-entry/new", params: { taskId } });
}

/** Returns a function that opens the entry that `changes` log; undefined if they log none. */
export function getEntryOpener(changes: RowChange[]): (() => void) | undefined {
  const loggedEntry = findLoggedEntry(changes);
  return loggedEntry && ((): void => openEntry(loggedEntry.entryId));
}
