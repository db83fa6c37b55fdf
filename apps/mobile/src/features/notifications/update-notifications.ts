import { Mutex } from "async-mutex";

import type { Account } from "@/data/account/account";
import { device } from "@/data/account/device";
import { claimNewMessages, initializeSeenMessages } from "@/data/account/seen-messages";
import { isNotificationEnabled } from "@/domain/messages/messages";
import {
  findPendingRow,
  type ReminderContext,
  type ReminderSubject,
  type TimedReminder,
} from "@/domain/reminders/reminder";
import { addSnooze, listUpcomingReminders } from "@/domain/reminders/upcoming";
import { createTranslator } from "@/i18n";
import type { LocalNotification } from "@/platform/notifications/types";
import type { PushService } from "@/services/push";

import { buildMessageNotification, buildReminderNotifications } from "./build-notifications";

const SNOOZED_REMINDERS_KEY = "snoozedReminders";

/** An update reads the system's schedule before it writes to it, so updates must not overlap. */
const updateMutex = new Mutex();

/** Uses the device clock without the server offset, because that clock triggers notifications. */
export function getReminderContext({ store }: Account): ReminderContext {
  return { ...store.getActionContext(), nowMs: device.getTimeMs() };
}

/** Any message that arrives after this call is new. */
export function startNotifications(account: Account): Promise<void> {
  return updateMutex.runExclusive(() => initializeSeenMessages(account, device.keyValueStorage));
}

/** Presents new messages, schedules the next reminders and dismisses obsolete notifications. */
export function updateNotifications(account: Account, push: PushService): Promise<void> {
  return updateMutex.runExclusive(async () => {
    // Messages are marked seen even without permission, so that granting it presents no old ones.
    const newMessages = await claimNewMessages(account, device.keyValueStorage);
    if ((await push.getPermission()) !== "granted") {
      return;
    }

    const context = getReminderContext(account);
    const translate = createTranslator(context.user.locale);
    for (const message of newMessages) {
      if (isNotificationEnabled(message, context.user)) {
        await push.showNotification(buildMessageNotification(message, translate));
      }
    }
    const reminders = listUpcomingReminders(context, getSnoozedReminders(account));
    await push.replaceSchedule(buildReminderNotifications(context, reminders));
    await push.dismissNotifications((notification) => isObsolete(context, notification));
  });
}

/** Waits for a running update, which would otherwise schedule reminders after the sign-out. */
export function stopNotifications(push: PushService): Promise<void> {
  return updateMutex.runExclusive(push.unregister);
}

/** A snooze is stored locally, so it also works on a task that the user may not edit. */
export function snoozeReminder(account: Account, subject: ReminderSubject): Promise<void> {
  const reminders = addSnooze(getSnoozedReminders(account), subject, device.getTimeMs());
  return account.preferences.setValue(SNOOZED_REMINDERS_KEY, reminders);
}

/** Ignores the other preferences, such as drafts. Returns the unsubscribe function. */
export function subscribeToSnoozes({ preferences }: Account, listener: () => void): () => void {
  return preferences.state.subscribe((values, previousValues) => {
    if (values[SNOOZED_REMINDERS_KEY] !== previousValues[SNOOZED_REMINDERS_KEY]) {
      listener();
    }
  });
}

function getSnoozedReminders({ preferences }: Account): TimedReminder[] {
  const storedValue = preferences.state.getState()[SNOOZED_REMINDERS_KEY];
  return Array.isArray(storedValue) ? storedValue : [];
}

function isObsolete(context: ReminderContext, notification: LocalNotification): boolean {
  const { category, rowId, occurrence } = notification;
  return category === "message"
    ? context.tables.messages.get(rowId)?.read === true
    : findPendingRow(context, { category, rowId, occurrence }) === undefined;
}
