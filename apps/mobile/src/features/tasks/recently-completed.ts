import { isEqual } from "es-toolkit";
import { createStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { TOAST_DURATION_MS } from "@/components/toasts/use-toast";
import { useTable } from "@/data/hooks/rows";
import type { RowChange } from "@/domain/changes/changes";
import { usePausableStore } from "@/lib/pausable-store";

type Completion = {
  /** The tasks that the user completed. */
  selectedIds: readonly string[];
  /** The tasks that became done, subtasks included. */
  doneIds: string[];
  inverseChanges: RowChange[];
  completedAtMs: number;
};

const completionStore = createStore<{ completions: Completion[] }>(() => ({ completions: [] }));
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns the done tasks that open lists keep, struck through, until the last Undo expires. */
export function useRecentlyCompletedIds(): ReadonlySet<string> {
  const tasks = useTable("tasks");
  // A completion counts only once it is saved, so that a list is computed once for both changes.
  const isDone = (taskId: string): boolean => tasks.get(taskId)?.status === "done";
  return usePausableStore(
    completionStore,
    useShallow(
      ({ completions }) => new Set(completions.flatMap(({ doneIds }) => doneIds).filter(isDone)),
    ),
  );
}

/** Returns the latest completion of `taskId` alone, until the last Undo expires. */
export function findRecentCompletion(taskId: string): Completion | undefined {
  const { completions } = completionStore.getState();
  return completions.findLast(({ selectedIds }) => isEqual(selectedIds, [taskId]));
}

export function recordCompletion(completion: Completion): void {
  completionStore.setState(({ completions }) => ({ completions: [...completions, completion] }));
  // The rows leave together, so that none moves while the user is completing the next task.
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => completionStore.setState({ completions: [] }), TOAST_DURATION_MS);
}
