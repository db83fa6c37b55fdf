import { debounce, isNotNil } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { RowChange } from "@/domain/changes/changes";
import { listUpcomingReminders } from "@/domain/reminders/upcoming";
import { useTranslate } from "@/i18n";

import { getReminderContext } from "./update-notifications";
import { useNotificationPermission } from "./use-notification-permission";
import { UPDATE_DELAY_MS } from "./use-notification-updates";

// A phone prompts for any upcoming reminder; a browser only for one that was set in it.
const PROMPTS_FOR_SYNCED_REMINDERS = Platform.select({ web: false, default: true });

function isReminderChange({ fields }: RowChange): boolean {
  return isNotNil(fields.reminderAt ?? fields.reminderMinutesBefore);
}

/** Offers once to turn notifications on, when this device first has a reminder to deliver. */
export function useReminderPermissionPrompt(): void {
  const account = useAccount();
  const dialog = useDialog();
  const translate = useTranslate();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasPrompted, setHasPrompted] = useDevicePreference("hasPromptedForReminders", false);
  const canPrompt = permission === "undetermined" && !hasPrompted;

  const promptIfNeeded = useEffectEvent(async () => {
    if (listUpcomingReminders(getReminderContext(account)).length === 0) {
      return;
    }
    setHasPrompted(true);
    const isConfirmed = await dialog.confirm({
      title: translate("reminders.permissionTitle"),
      message: translate("reminders.permissionMessage"),
      confirmLabel: translate("notifications.turnOn"),
      cancelLabel: translate("common.notNow"),
    });
    if (isConfirmed) {
      await requestPermission();
    }
  });

  useEffect(() => {
    if (!canPrompt) {
      return;
    }
    const requestCheck = debounce(() => void promptIfNeeded(), UPDATE_DELAY_MS);
    if (PROMPTS_FOR_SYNCED_REMINDERS) {
      requestCheck();
    }
    const unsubscribe = account.store.state.subscribe(({ queue }) => {
      if (PROMPTS_FOR_SYNCED_REMINDERS || queue.some(isReminderChange)) {
        requestCheck();
      }
    });
    return (): void => {
      requestCheck.cancel();
      unsubscribe();
    };
  }, [account, canPrompt]);
}
