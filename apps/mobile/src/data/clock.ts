import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { type CalendarDate, getDateInZone, MS_PER_MINUTE } from "@/lib/time";

import { useAccount } from "./account-context";
import { useCurrentUser } from "./store/hooks";

/** Returns the server-corrected time, and re-renders at each multiple of `intervalMs`. */
export function useNowMs(intervalMs = MS_PER_MINUTE): number {
  const { store } = useAccount();
  const [nowMs, setNowMs] = useState(() => store.getNowMs());

  useEffect(() => {
    const updateTime = (): void => setNowMs(store.getNowMs());
    const timer = setTimeout(updateTime, intervalMs - (nowMs % intervalMs));
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener("change", updateTime);
    return (): void => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, nowMs, intervalMs]);

  return nowMs;
}

/** Returns the current date in the user's time zone. */
export function useToday(): CalendarDate {
  return getDateInZone(useNowMs(), useCurrentUser().timeZone);
}
