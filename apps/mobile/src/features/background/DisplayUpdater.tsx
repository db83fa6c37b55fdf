import { debounce } from "es-toolkit";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAccount } from "@/data/account/account-context";
import { useAuthStore } from "@/data/auth/hooks";
import { subscribeToSnoozes, UPDATE_DELAY_MS } from "@/features/notifications/update-notifications";
import { useNotificationPermission } from "@/features/notifications/use-notification-permission";
import { useServices } from "@/services/provider";

import { shareAppAccount } from "./background-account";
import { updateDisplays } from "./system-displays";

/** Keeps the displays outside the app consistent with the data. Mounted after the first sync. */
export function DisplayUpdater(): null {
  const account = useAccount();
  const authStore = useAuthStore();
  const services = useServices();
  const { permission } = useNotificationPermission();

  useEffect(() => shareAppAccount(account), [account]);
  useEffect(() => void services.backgroundTask?.scheduleRuns(), [services]);
  useEffect(() => {
    const requestUpdate = debounce(() => {
      // A sign-out precedes the unmount that cancels this call.
      if (authStore.state.getState().account === account) {
        void updateDisplays(account, services);
      }
    }, UPDATE_DELAY_MS);
    requestUpdate();

    const unsubscribeFromRows = account.store.state.subscribe(requestUpdate);
    const unsubscribeFromSnoozes = subscribeToSnoozes(account, requestUpdate);
    // A timer does not fire in a suspended app, and the user may return from the system's settings.
    const appStateSubscription = AppState.addEventListener("change", () => {
      requestUpdate();
      requestUpdate.flush();
    });
    return (): void => {
      requestUpdate.cancel();
      unsubscribeFromRows();
      unsubscribeFromSnoozes();
      appStateSubscription.remove();
    };
  }, [account, authStore, services, permission]);

  return null;
}
