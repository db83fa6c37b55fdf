import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import type { Account } from "@/data/account/account";
import { subscribeToConnectivity } from "@/platform/connectivity";

// A suspended phone app leaves its socket half-open. A hidden browser tab keeps running.
const IS_SUSPENDED_IN_BACKGROUND = Platform.select({ web: false, default: true });

/**
 * Syncs at start, on a socket event, on a reconnect and on a return to the foreground. The first and
 * the last also read the phone's calendars.
 */
export function useSyncTriggers({ engine, realtime, phoneCalendars }: Account): void {
  useEffect(() => {
    function resumeSync(): void {
      void engine.requestSync();
      if (AppState.currentState !== "background" || !IS_SUSPENDED_IN_BACKGROUND) {
        realtime.connect();
      }
    }

    function handleForeground(): void {
      resumeSync();
      void phoneCalendars?.readChosenCalendars();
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
        handleForeground();
      } else if (appState === "background") {
        engine.flushCacheSave();
        if (IS_SUSPENDED_IN_BACKGROUND) {
          realtime.disconnect();
        }
      }
    });
    handleForeground();

    return (): void => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      realtime.disconnect();
    };
  }, [engine, realtime, phoneCalendars]);
}
