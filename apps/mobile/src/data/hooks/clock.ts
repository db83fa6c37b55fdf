import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { weakMapMemoize } from "reselect";

import { useAccount } from "@/data/account/account-context";
import type { LocalStore } from "@/data/store/local-store";
import { type CalendarDate, getDateInZone, MS_PER_MINUTE } from "@/lib/time";

import { useCurrentUser } from "./rows";

/** Calls `onTick` at each multiple of `intervalMs`. Returns a function that stops it. */
function startTicker(store: LocalStore, intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      intervalMs - (store.getNowMs() % intervalMs),
    );
  }

  scheduleTick();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Every task row needs the date, so all subscribers share one ticker. */
const getMinuteSubscriber = weakMapMemoize((store: LocalStore) => {
  const listeners = new Set<() => void>();
  let stopTicker: () => void;

  return (listener: () => void) => {
    if (listeners.size === 0) {
      stopTicker = startTicker(store, MS_PER_MINUTE, () => listeners.forEach((notify) => notify()));
    }
    listeners.add(listener);
    return (): void => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopTicker();
      }
    };
  };
});

/** Returns the server-corrected time, and re-renders at each multiple of `intervalMs`. */
export function useNowMs(intervalMs = MS_PER_MINUTE): number {
  const { store } = useAccount();
  const [nowMs, setNowMs] = useState(() => store.getNowMs());
  useEffect(
    () => startTicker(store, intervalMs, () => setNowMs(store.getNowMs())),
    [store, intervalMs],
  );
  return nowMs;
}

/** Returns the current date in the user's time zone, and re-renders only when it changes. */
export function useToday(): CalendarDate {
  const { store } = useAccount();
  const { timeZone } = useCurrentUser();
  return useSyncExternalStore(getMinuteSubscriber(store), () =>
    getDateInZone(store.getNowMs(), timeZone),
  );
}
