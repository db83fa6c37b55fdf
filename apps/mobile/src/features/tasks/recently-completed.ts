import { weakMapMemoize } from "reselect";
import { create } from "zustand";

import { TOAST_DURATION_MS } from "@/components/ui/use-toast";

/** One element per completion, so that a task completed again outlasts the earlier timeout. */
const useCompletions = create<{ completions: string[][] }>(() => ({ completions: [] }));

const collectIds = weakMapMemoize((completions: string[][]) => new Set(completions.flat()));

/** Returns the done tasks that open lists keep, struck through, until their Undo expires. */
export function useRecentlyCompletedIds(): ReadonlySet<string> {
  return useCompletions(({ completions }) => collectIds(completions));
}

export function markRecentlyCompleted(taskIds: string[]): void {
  useCompletions.setState(({ completions }) => ({ completions: [...completions, taskIds] }));
  setTimeout(() => {
    useCompletions.setState(({ completions }) => ({
      completions: completions.filter((completion) => completion !== taskIds),
    }));
  }, TOAST_DURATION_MS);
}
