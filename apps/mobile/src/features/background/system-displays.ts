// The displays outside the app: notifications, widgets and the running timer.
import { Mutex } from "async-mutex";

import type { Account } from "@/data/account/account";
import {
  getReminderContext,
  updateNotifications,
} from "@/features/notifications/update-notifications";
import { describeRunningTimer } from "@/features/widgets/running-timer";
import { buildNoticeEntry, buildWidgetTimeline } from "@/features/widgets/widget-timeline";
import { createTranslator, getDeviceLocaleSettings } from "@/i18n";
import type { Services } from "@/services/types";

/** An update reads a display before it writes to it, and must not finish after a sign-out. */
const displayMutex = new Mutex();

export function updateDisplays(account: Account, services: Services): Promise<void> {
  return displayMutex.runExclusive(async () => {
    await updateNotifications(account, services.push);
    const context = getReminderContext(account);
    await services.widgets?.showTimeline(buildWidgetTimeline(context));
    await services.timerDisplay?.showTimer(describeRunningTimer(context));
  });
}

/** Removes the user's data from every display, and stops the background sync. */
export function clearDisplays({ push, widgets, timerDisplay }: Services): Promise<void> {
  return displayMutex.runExclusive(async () => {
    const translate = createTranslator(getDeviceLocaleSettings().locale);
    await widgets?.showTimeline([buildNoticeEntry(translate, "signedOut")]);
    await timerDisplay?.showTimer(null);
    await push.unregister();
  });
}
