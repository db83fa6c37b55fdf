import { omit } from "es-toolkit";

import { useDevicePreference } from "@/data/hooks/use-device-preference";

/** Persists unsent input for `rowId` in the preference `key`. Setting undefined removes it. */
export function useRowDraft<Value>(
  key: string,
  rowId: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const [drafts, setDrafts] = useDevicePreference<Record<string, Value>>(key, {});
  const setDraft = (value: Value | undefined): void =>
    setDrafts(value === undefined ? omit(drafts, [rowId]) : { ...drafts, [rowId]: value });
  return [drafts[rowId], setDraft];
}
