import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";

export function useHasSynced(): boolean {
  return useStore(useAccount().store.state, (state) => state.lastSyncedAtMs !== null);
}
