// Freezes every list while the user taps through it. An action on a row calls `freezeRow`, and a
// list passes its rows through `useFrozenValue`. The rows then leave together after the last tap.
import { useState } from "react";
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";

import { usePausableStore } from "@/lib/pausable-store";

/** The time after the last tap. It is longer than the pause between taps on consecutive rows. */
export const FREEZE_DURATION_MS = 900;

type RowAction = "complete" | "reopen" | "remove";

/** The last action on each row, by row id; null while no list is frozen. */
const freezeStore = createStore<{ actions: Record<string, RowAction> | null }>(() => ({
  actions: null,
}));
let unfreezeTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets the lists update at once, for a change that the user expects to move rows. */
export function unfreezeRows(): void {
  clearTimeout(unfreezeTimer);
  freezeStore.setState({ actions: null });
}

/** Starts or extends the freeze. Returns false for a repeated tap, which the caller must ignore. */
export function freezeRow(rowId: string, action: RowAction): boolean {
  const { actions } = freezeStore.getState();
  clearTimeout(unfreezeTimer);
  unfreezeTimer = setTimeout(unfreezeRows, FREEZE_DURATION_MS);
  freezeStore.setState({ actions: { ...actions, [rowId]: action } });
  return actions?.[rowId] !== action;
}

export function useFrozenAction(rowId: string): RowAction | undefined {
  return usePausableStore(freezeStore, ({ actions }) => actions?.[rowId]);
}

export function useIsRemoved(rowId: string): boolean {
  return usePausableStore(freezeStore, ({ actions }) => actions?.[rowId] === "remove");
}

/** Returns the previous result while `value` equals it, and throughout a freeze. */
export function useFrozenValue<Value>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean = shallow,
): Value {
  const [shownValue, setShownValue] = useState(value);
  const hasChanged = !isEqual(value, shownValue);
  // With `hasChanged` in the selector, the start of a freeze re-renders no list.
  const isHeld = usePausableStore(freezeStore, ({ actions }) => hasChanged && actions !== null);
  if (!hasChanged || isHeld) {
    return shownValue;
  }
  setShownValue(value);
  return value;
}
