import { useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Account } from "@/data/account/account";
import { useAccount } from "@/data/account/account-context";
import { isRejected, type RejectedChange } from "@/data/queue/pending-change";
import type { LocalState } from "@/data/store/local-store";
import type { EngineState } from "@/data/sync/sync-engine";

type SyncStatus = EngineState &
  Pick<LocalState, "lastSyncedAtMs" | "unreadableChangeCount" | "isLoadingHistory"> & {
    /** Changes that wait for the server. Rejected ones are not included. */
    pendingCount: number;
    rejectedCount: number;
    /** True from a failed cycle until the next one starts. */
    isAwaitingRetry: boolean;
  };

type SyncControls = {
  syncNow: () => Promise<void>;
  retryChanges: (changeIds: string[]) => Promise<void>;
  discardChange: (changeId: string) => Promise<void>;
};

function getSyncStatus({ store, engine }: Account): SyncStatus {
  const { queue, lastSyncedAtMs, unreadableChangeCount, isLoadingHistory } = store.state.getState();
  const rejectedCount = queue.filter(isRejected).length;
  const engineState = engine.state.getState();
  return {
    ...engineState,
    lastSyncedAtMs,
    unreadableChangeCount,
    isLoadingHistory,
    pendingCount: queue.length - rejectedCount,
    rejectedCount,
    isAwaitingRetry: !engineState.isOnline && !engineState.isSyncing,
  };
}

/** Re-renders only when `field` changes. */
export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  const account = useAccount();
  const { store, engine } = account;
  return useSyncExternalStore(
    (listener) => {
      const unsubscribers = [store.state.subscribe(listener), engine.state.subscribe(listener)];
      return (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    () => getSyncStatus(account)[field],
  );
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
