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
export function clearDisplays(services: Services): Promise<void> {
  return displayMutex.runExclusive(async () => {
    const translate = createTranslator(getDeviceLocaleSettings().locale);
    // They run concurrently, so that one rejection leaves no data in the other displays.
    await Promise.all([
      services.widgets?.showTimeline([buildNoticeEntry(translate, "signedOut")]),
      services.timerDisplay?.showTimer(null),
      services.push.unregister(),
      services.backgroundTask?.cancelRuns(),
    ]);
  });
}
