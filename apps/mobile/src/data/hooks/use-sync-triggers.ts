import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import type { Account } from "@/data/account/account";
import { subscribeToConnectivity } from "@/platform/connectivity";

// A suspended phone app leaves its socket half-open. A hidden browser tab keeps running.
const IS_SUSPENDED_IN_BACKGROUND = Platform.select({ web: false, default: true });

/** Syncs at start, on a socket event, on a reconnect and on a return to the foreground. */
export function useSyncTriggers({ engine, realtime }: Account): void {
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
