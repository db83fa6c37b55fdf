import type { Dispatch, SetStateAction } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";

/** Like `useState`, for a JSON value that is shared under `key` and survives a restart. */
export function useDevicePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const { preferences } = useAccount();
  const storedValue = useStore(preferences.state, (values) => values[key]);
  const applyDefault = (value: unknown): Value =>
    value === undefined ? defaultValue : (value as Value);

  function setValue(action: SetStateAction<Value>): void {
    const currentValue = applyDefault(preferences.state.getState()[key]);
    void preferences.setValue(key, action instanceof Function ? action(currentValue) : action);
  }

  return [applyDefault(storedValue), setValue];
}
