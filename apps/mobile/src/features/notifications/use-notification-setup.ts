import { useEffect } from "react";

import { useAccount } from "@/data/account/account-context";
import { useTranslate } from "@/i18n";
import { useServices } from "@/services/provider";

import { buildLabels } from "./build-notifications";
import { startNotifications } from "./update-notifications";

/** Names the channels and buttons, and marks the current messages as seen. */
export function useNotificationSetup(): void {
  const account = useAccount();
  const { push } = useServices();
  const translate = useTranslate();

  useEffect(() => void push.setLabels(buildLabels(translate)), [push, translate]);
  useEffect(() => void startNotifications(account), [account]);
}
