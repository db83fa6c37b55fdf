import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";

/** Like `useState`, for a JSON value that is shared under `key` and survives a restart. */
export function useDevicePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { preferences } = useAccount();
  const storedValue = useStore(preferences.state, (values) => values[key] as Value | undefined);
  const setValue = (value: Value): void => void preferences.setValue(key, value);
  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
