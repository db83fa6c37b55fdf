import { debounce } from "es-toolkit";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAccount } from "@/data/account/account-context";
import { useAuthStore } from "@/data/auth/hooks";
import { useTranslate } from "@/i18n";
import { useServices } from "@/services/provider";

import { shareAccountWithBackgroundSync } from "./background-sync";
import { buildLabels } from "./build-notifications";
import {
  startNotifications,
  stopNotifications,
  subscribeToSnoozes,
  updateNotifications,
} from "./update-notifications";
import { useNotificationPermission } from "./use-notification-permission";

/** Longer than a transition, so that an update delays neither a tap's frame nor its animation. */
export const UPDATE_DELAY_MS = 400;

/** Keeps the system's notifications consistent with the data, until the user signs out. */
export function useNotificationUpdates(): void {
  const account = useAccount();
  const authStore = useAuthStore();
  const { push } = useServices();
  const translate = useTranslate();
  const isGranted = useNotificationPermission().permission === "granted";

  useEffect(() => void push.setLabels(buildLabels(translate)), [push, translate]);
  useEffect(() => void startNotifications(account), [account]);
  useEffect(() => shareAccountWithBackgroundSync(account), [account]);
  useEffect(() => {
    // Permission can also be granted in the system settings or during an earlier session.
    if (isGranted) {
      void push.register();
    }
    const requestUpdate = debounce(() => void updateNotifications(account, push), UPDATE_DELAY_MS);
    requestUpdate();

    const unsubscribeFromRows = account.store.state.subscribe(requestUpdate);
    const unsubscribeFromSnoozes = subscribeToSnoozes(account, requestUpdate);
    // The timer would not fire in a suspended app.
    const appStateSubscription = AppState.addEventListener("change", () => requestUpdate.flush());
    // Unmounting is not a sign-out: Android also unmounts the app when it destroys its activity.
    const unsubscribeFromAuth = authStore.state.subscribe((state) => {
      if (state.account !== null) {
        return;
      }
      stopUpdates();
      void stopNotifications(push);
    });

    function stopUpdates(): void {
      requestUpdate.cancel();
      unsubscribeFromRows();
      unsubscribeFromSnoozes();
      unsubscribeFromAuth();
      appStateSubscription.remove();
    }
    return stopUpdates;
  }, [account, authStore, push, isGranted]);
}
