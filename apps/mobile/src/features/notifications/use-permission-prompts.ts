import { debounce, isNotNil } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { RowChange } from "@/domain/changes/changes";
import type { ReminderContext } from "@/domain/reminders/reminder";
import { listUpcomingReminders } from "@/domain/reminders/upcoming";
import { useTranslate } from "@/i18n";

import { getReminderContext, UPDATE_DELAY_MS } from "./update-notifications";
import { useExactAlarms } from "./use-exact-alarms";
import { useNotificationPermission } from "./use-notification-permission";

// A phone prompts for any upcoming reminder; a browser only for one that was set in it.
const PROMPTS_FOR_SYNCED_REMINDERS = Platform.select({ web: false, default: true });

type Prompt = {
  isMissing: boolean;
  /** Whether the user has something that the permission would serve. */
  isNeeded: (context: ReminderContext) => boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void> | undefined;
};

function isReminderChange({ fields }: RowChange): boolean {
  return isNotNil(fields.reminderAt ?? fields.reminderMinutesBefore);
}

function hasUpcomingReminder(context: ReminderContext): boolean {
  return listUpcomingReminders(context).length > 0;
}

/** Asks for notifications and then for exact alarms, when this device first needs them. */
export function usePermissionPrompts(): void {
  const translate = useTranslate();
  const { permission, requestPermission } = useNotificationPermission();
  const exactAlarms = useExactAlarms();

  usePromptOnce("hasPromptedForReminders", {
    isMissing: permission === "undetermined",
    isNeeded: hasUpcomingReminder,
    title: translate("reminders.permissionTitle"),
    message: translate("reminders.permissionMessage"),
    confirmLabel: translate("notifications.turnOn"),
    onConfirm: requestPermission,
  });
  usePromptOnce("hasPromptedForTimer", {
    // Only Android shows the timer as a notification.
    isMissing: permission === "undetermined" && Platform.OS === "android",
    isNeeded: (context) => context.user.timerStartedAt !== null && !hasUpcomingReminder(context),
    title: translate("widgets.timerPromptTitle"),
    message: translate("widgets.timerPromptMessage"),
    confirmLabel: translate("notifications.turnOn"),
    onConfirm: requestPermission,
  });
  usePromptOnce("hasPromptedForExactAlarms", {
    isMissing: permission === "granted" && exactAlarms?.isAllowed === false,
    isNeeded: hasUpcomingReminder,
    title: translate("reminders.exact.promptTitle"),
    message: translate("reminders.exact.promptMessage"),
    confirmLabel: translate("notifications.openSettings"),
    onConfirm: () => exactAlarms?.openSettings(),
  });
}

/** Shows a prompt once per device, which the preference `preferenceKey` records. */
function usePromptOnce(
  preferenceKey: string,
  { isMissing, isNeeded, onConfirm, ...texts }: Prompt,
): void {
  const account = useAccount();
  const dialog = useDialog();
  const translate = useTranslate();
  const [hasPrompted, setHasPrompted] = useDevicePreference(preferenceKey, false);
  const canPrompt = isMissing && !hasPrompted;

  const promptIfNeeded = useEffectEvent(async () => {
    if (!isNeeded(getReminderContext(account))) {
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
