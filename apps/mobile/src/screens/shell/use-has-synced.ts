import { useState } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";

/** Stays true during the new first pull after a server restore, so that no open form is closed. */
export function useHasSynced(): boolean {
  const isSynced = useStore(useAccount().store.state, (state) => state.lastSyncedAtMs !== null);
  const [hasSynced, setHasSynced] = useState(isSynced);
  if (isSynced && !hasSynced) {
    setHasSynced(true);
  }
  return hasSynced;
}
