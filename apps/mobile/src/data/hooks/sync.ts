import { useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Account } from "@/data/account/account";
import { useAccount } from "@/data/account/account-context";
import { isRejected, type RejectedChange } from "@/data/queue/pending-change";
import type { LocalState } from "@/data/store/local-store";
import type { EngineState } from "@/data/sync/sync-engine";

type SyncStatus = EngineState &
  Pick<LocalState, "lastSyncedAtMs" | "unreadableChangeCount"> & {
    /** The number of queued changes that are not rejected. */
    pendingCount: number;
    rejectedCount: number;
    /** False while the server is unreachable. A server that answers with errors is online. */
    isOnline: boolean;
  };

type SyncControls = {
  syncNow: () => Promise<void>;
  retryChanges: (changeIds: string[]) => Promise<void>;
  discardChanges: (changeIds: string[]) => Promise<void>;
};

function getSyncStatus({ store, engine }: Account): SyncStatus {
  const { queue, lastSyncedAtMs, unreadableChangeCount } = store.state.getState();
  const rejectedCount = queue.filter(isRejected).length;
  const engineState = engine.state.getState();
  return {
    ...engineState,
    lastSyncedAtMs,
    unreadableChangeCount,
    pendingCount: queue.length - rejectedCount,
    rejectedCount,
    isOnline: engineState.failure !== "unreachable",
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
      await store.changeQueue.clearRejections(changeIds);
      await engine.requestSync();
    },
    discardChanges: async (changeIds) => {
      await store.changeQueue.discardChanges(changeIds);
      // The cache is not saved while the queue has a recovery change.
      engine.scheduleCacheSave();
    },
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
