import { create } from "zustand";

/** The entries that `EstimateSheet` offers to correct. It is open while one is still estimated. */
export const useEstimateSheet = create<{ entryIds: readonly string[] }>(() => ({ entryIds: [] }));

export function openEstimateSheet(entryIds: readonly string[]): void {
  useEstimateSheet.setState({ entryIds });
}

export function closeEstimateSheet(): void {
  useEstimateSheet.setState({ entryIds: [] });
}
