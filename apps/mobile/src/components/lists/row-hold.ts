// Keeps every list still while the user taps through it. An action on a row calls `holdRow`, and a
// list passes its rows through `useHeldValue`. The rows then leave together once tapping has stopped.
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";

import { usePausableStore } from "@/lib/pausable-store";
import { useStableValue } from "@/lib/use-stable-value";

/** The time after the last tap. It is longer than the pause between taps on consecutive rows. */
export const ROW_HOLD_MS = 900;

type RowAction = "complete" | "reopen" | "remove";

/** The last action on each row, by row id; null while no list is held. */
const holdStore = createStore<{ actions: Record<string, RowAction> | null }>(() => ({
  actions: null,
}));
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets the lists update at once, for a change that the user expects to move rows. */
export function releaseRows(): void {
  clearTimeout(releaseTimer);
  holdStore.setState({ actions: null });
}

/** Starts or extends the hold. Returns false for a repeated tap, which the caller must ignore. */
export function holdRow(rowId: string, action: RowAction): boolean {
  const { actions } = holdStore.getState();
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(releaseRows, ROW_HOLD_MS);
  holdStore.setState({ actions: { ...actions, [rowId]: action } });
  return actions?.[rowId] !== action;
}

export function useHeldAction(rowId: string): RowAction | undefined {
  return usePausableStore(holdStore, ({ actions }) => actions?.[rowId]);
}

/** Like `useStableValue`, but during a hold it returns the value from before the hold. */
export function useHeldValue<Value>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean = shallow,
): Value {
  const isHeld = usePausableStore(holdStore, ({ actions }) => actions !== null);
  return useStableValue(value, (first, second) => isHeld || isEqual(first, second));
}
