import { Mutex } from "async-mutex";

import type { Account } from "@/data/account/account";
import { device } from "@/data/account/device";
import { claimNewMessages, initializeSeenMessages } from "@/data/account/seen-messages";
import type { ActionContext } from "@/domain/changes/changes";
import { isChecklistProgress, isNotificationEnabled } from "@/domain/messages/messages";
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

/** Longer than a transition, so that an update delays neither a tap's frame nor its animation. */
export const UPDATE_DELAY_MS = 400;

/** The seen messages are read before they are written. */
const seenMessagesMutex = new Mutex();

/** Uses the device clock without the server offset, because that clock triggers notifications. */
export function getReminderContext({ store }: Account): ActionContext {
  return { ...store.getActionContext(), nowMs: device.getTimeMs() };
}

/** Any message that arrives after this call is new. */
export function startNotifications(account: Account): Promise<void> {
  return seenMessagesMutex.runExclusive(() =>
    initializeSeenMessages(account, device.keyValueStorage),
  );
}

/** Presents new messages, schedules the next reminders and dismisses obsolete notifications. */
export async function updateNotifications(account: Account, push: PushService): Promise<void> {
  // Messages are marked seen even without permission, so that granting it presents no old ones.
  const newMessages = await seenMessagesMutex.runExclusive(() =>
    claimNewMessages(account, device.keyValueStorage),
  );
  if ((await push.getPermission()) !== "granted") {
    return;
  }

  const context = getReminderContext(account);
  const translate = createTranslator(context.user.locale);
  for (const message of newMessages) {
    if (
      isNotificationEnabled(message, context.user) &&
      !isChecklistProgress(message, context.tables.tasks)
    ) {
      await push.showNotification(buildMessageNotification(message, translate));
    }
  }
  const reminders = listUpcomingReminders(context, getSnoozedReminders(account));
  await push.replaceSchedule(buildReminderNotifications(context, reminders));
  await push.dismissNotifications((notification) => isObsolete(context, notification));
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

/** Whether what `notification` is about has been read, done, stopped or deleted. */
export function isObsolete(context: ReminderContext, notification: LocalNotification): boolean {
  const { category, rowId, occurrence } = notification;
  if (category === "timer") {
    return context.user.timerStartedAt !== occurrence;
  }
  return category === "message"
    ? context.tables.messages.get(rowId)?.read === true
    : findPendingRow(context, { category, rowId, occurrence }) === undefined;
}
