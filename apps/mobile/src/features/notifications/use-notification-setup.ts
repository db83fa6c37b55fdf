import { useEffect } from "react";

import { useAccount } from "@/data/account/account-context";
import { useTranslate } from "@/i18n";
import { useServices } from "@/services/provider";

import { buildLabels } from "./build-notifications";
import { startNotifications } from "./update-notifications";
import { useNotificationPermission } from "./use-notification-permission";

/** Names the channels and buttons, and starts the background sync once notifications are allowed. */
export function useNotificationSetup(): void {
  const account = useAccount();
  const { push } = useServices();
  const translate = useTranslate();
  const isGranted = useNotificationPermission().permission === "granted";

  useEffect(() => void push.setLabels(buildLabels(translate)), [push, translate]);
  useEffect(() => void startNotifications(account), [account]);
  useEffect(() => {
    // Permission can also be granted in the system settings or during an earlier session.
    if (isGranted) {
      void push.register();
    }
  }, [push, isGranted]);
}
