import { debounce, isNotNil } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { RowChange } from "@/domain/changes/changes";
import { listUpcomingReminders } from "@/domain/reminders/upcoming";
import { useTranslate } from "@/i18n";

import { getReminderContext, UPDATE_DELAY_MS } from "./update-notifications";
import { useExactAlarms } from "./use-exact-alarms";
import { useNotificationPermission } from "./use-notification-permission";

// A phone prompts for any upcoming reminder; a browser only for one that was set in it.
const PROMPTS_FOR_SYNCED_REMINDERS = Platform.select({ web: false, default: true });

type Prompt = {
  isNeeded: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void> | undefined;
};

function isReminderChange({ fields }: RowChange): boolean {
  return isNotNil(fields.reminderAt ?? fields.reminderMinutesBefore);
}

/** Asks for notifications and then for exact alarms, when this device first has a reminder. */
export function useReminderPermissionPrompt(): void {
  const translate = useTranslate();
  const { permission, requestPermission } = useNotificationPermission();
  const exactAlarms = useExactAlarms();

  usePromptAtFirstReminder("hasPromptedForReminders", {
    isNeeded: permission === "undetermined",
    title: translate("reminders.permissionTitle"),
    message: translate("reminders.permissionMessage"),
    confirmLabel: translate("notifications.turnOn"),
    onConfirm: requestPermission,
  });
  usePromptAtFirstReminder("hasPromptedForExactAlarms", {
    isNeeded: permission === "granted" && exactAlarms?.isAllowed === false,
    title: translate("reminders.exact.promptTitle"),
    message: translate("reminders.exact.promptMessage"),
    confirmLabel: translate("notifications.openSettings"),
    onConfirm: () => exactAlarms?.openSettings(),
  });
}

/** Shows `prompt` once per device, which the preference `preferenceKey` records. */
function usePromptAtFirstReminder(
  preferenceKey: string,
  { isNeeded, onConfirm, ...texts }: Prompt,
): void {
  const account = useAccount();
  const dialog = useDialog();
  const translate = useTranslate();
  const [hasPrompted, setHasPrompted] = useDevicePreference(preferenceKey, false);
  const canPrompt = isNeeded && !hasPrompted;

  const promptIfNeeded = useEffectEvent(async () => {
    if (listUpcomingReminders(getReminderContext(account)).length === 0) {
      return;
    }
    setHasPrompted(true);
    if (await dialog.confirm({ ...texts, cancelLabel: translate("common.notNow") })) {
      await onConfirm();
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
