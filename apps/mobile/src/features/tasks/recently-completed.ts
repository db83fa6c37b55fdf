import { isEqual, without } from "es-toolkit";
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

/** One element per completion, so that a task completed again outlasts the earlier timeout. */
const completionStore = createStore<{ completions: Completion[] }>(() => ({ completions: [] }));

/** Returns the done tasks that open lists keep, struck through, until their Undo expires. */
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

/** Returns the latest completion of `taskId` alone, until its Undo expires. */
export function findRecentCompletion(taskId: string): Completion | undefined {
  const { completions } = completionStore.getState();
  return completions.findLast(({ selectedIds }) => isEqual(selectedIds, [taskId]));
}

export function recordCompletion(completion: Completion): void {
  completionStore.setState(({ completions }) => ({ completions: [...completions, completion] }));
  setTimeout(() => {
    completionStore.setState(({ completions }) => ({
      completions: without(completions, completion),
    }));
  }, TOAST_DURATION_MS);
}
