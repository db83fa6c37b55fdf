import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "@/data/account-context";
import type { LocalState } from "@/data/store/local-store";
import { isRejected, type RejectedChange } from "@/data/store/pending-change";

import type { EngineState } from "./sync-engine";

type SyncStatus = EngineState &
  Pick<LocalState, "lastSyncedAtMs" | "unreadableChangeCount"> & {
    /** Changes that wait for the server. Rejected ones are not included. */
    pendingCount: number;
    rejectedCount: number;
  };

type SyncControls = {
  syncNow: () => Promise<void>;
  retryChanges: (changeIds: string[]) => Promise<void>;
  discardChange: (changeId: string) => Promise<void>;
};

/** Re-renders during every sync cycle, so call it in a small component. */
export function useSyncStatus(): SyncStatus {
  const { store, engine } = useAccount();
  const engineState = useStore(engine.state);
  const { queue, lastSyncedAtMs, unreadableChangeCount } = useStore(store.state);
  const rejectedCount = queue.filter(isRejected).length;
  const pendingCount = queue.length - rejectedCount;
  return { ...engineState, lastSyncedAtMs, unreadableChangeCount, pendingCount, rejectedCount };
}

export function useRejectedChanges(): RejectedChange[] {
  return useStore(
    useAccount().store.state,
    useShallow((state) => state.queue.filter(isRejected)),
  );
}

export function useSyncControls(): SyncControls {
  const { store, engine } = useAccount();
  return {
    syncNow: () => engine.requestSync(),
    retryChanges: async (changeIds) => {
      await Promise.all(changeIds.map((changeId) => store.clearRejection(changeId)));
      await engine.requestSync();
    },
    discardChange: (changeId) => store.discardChange(changeId),
  };
}

/** Returns the props that give a list or a `RefreshControl` its pull to refresh. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const { engine } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true);
      await engine.requestSync();
      setRefreshing(false);
    },
  };
}
