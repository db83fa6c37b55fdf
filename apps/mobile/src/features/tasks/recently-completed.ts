import { isEqual, without } from "es-toolkit";
import { weakMapMemoize } from "reselect";
import { create } from "zustand";

import { TOAST_DURATION_MS } from "@/components/ui/use-toast";
import type { RowChange } from "@/domain/changes";

type Completion = {
  /** The tasks that the user completed. */
  selectedIds: readonly string[];
  /** The tasks that became done, subtasks included. */
  doneIds: string[];
  inverseChanges: RowChange[];
};

/** One element per completion, so that a task completed again outlasts the earlier timeout. */
const useCompletions = create<{ completions: Completion[] }>(() => ({ completions: [] }));

const collectIds = weakMapMemoize(
  (completions: Completion[]) => new Set(completions.flatMap(({ doneIds }) => doneIds)),
);

/** Returns the done tasks that open lists keep, struck through, until their Undo expires. */
export function useRecentlyCompletedIds(): ReadonlySet<string> {
  return useCompletions(({ completions }) => collectIds(completions));
}

/** Returns the latest completion of `taskId` alone, until its Undo expires. */
export function findRecentCompletion(taskId: string): Completion | undefined {
  const { completions } = useCompletions.getState();
  return completions.findLast(({ selectedIds }) => isEqual(selectedIds, [taskId]));
}

export function recordCompletion(completion: Completion): void {
  useCompletions.setState(({ completions }) => ({ completions: [...completions, completion] }));
  setTimeout(() => {
    useCompletions.setState(({ completions }) => ({
      completions: without(completions, completion),
    }));
  }, TOAST_DURATION_MS);
}
