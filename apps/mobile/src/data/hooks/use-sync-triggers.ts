import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import type { Account } from "@/data/account/account";
import { getQueueKeyPrefix } from "@/data/storage/storage-keys";
import { subscribeToConnectivity } from "@/platform/connectivity";
import { subscribeToExternalChanges } from "@/platform/storage/external-changes";

// A suspended phone app leaves its socket half-open. A hidden browser tab keeps running.
const IS_SUSPENDED_IN_BACKGROUND = Platform.select({ web: false, default: true });

/**
 * Syncs at start, on a socket event, on a reconnect, on a return to the foreground and when
 * another browser tab changes the queue.
 */
export function useSyncTriggers({ engine, realtime, session, store }: Account): void {
  useEffect(() => {
    // A cycle reloads the queue too, but may first wait for a request that is timing out.
    const adoptChanges = (): void =>
      void Promise.allSettled([store.reloadQueue(), engine.requestSync()]);
    return subscribeToExternalChanges(getQueueKeyPrefix(session.userId), adoptChanges);
  }, [engine, session, store]);

  useEffect(() => {
    function resumeSync(): void {
      void engine.requestSync();
      if (AppState.currentState !== "background" || !IS_SUSPENDED_IN_BACKGROUND) {
        realtime.connect();
      }
    }

    const unsubscribeFromConnectivity = subscribeToConnectivity((isConnected) => {
      if (isConnected) {
        resumeSync();
      } else {
        engine.markOffline();
        realtime.disconnect();
      }
    });
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        resumeSync();
      } else if (appState === "background") {
        engine.flushCacheSave();
        if (IS_SUSPENDED_IN_BACKGROUND) {
          realtime.disconnect();
        }
      }
    });
    resumeSync();

    return (): void => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      realtime.disconnect();
    };
  }, [engine, realtime]);
}
