import { isEqual } from "es-toolkit";
import { dismissNotificationAsync, getPresentedNotificationsAsync } from "expo-notifications";

import { notifier } from "@/platform/notifications/notifier";
import type { LocalNotification } from "@/platform/notifications/types";

import type { RunningTimer, TimerDisplay } from "./types";

const NOTIFICATION_ID = "timer";

async function showNotification({ title, caption, startedAt }: RunningTimer): Promise<void> {
  const notification: LocalNotification = {
    id: NOTIFICATION_ID,
    title,
    body: caption,
    category: "timer",
    rowId: NOTIFICATION_ID,
    occurrence: startedAt,
  };
  const presented = await getPresentedNotificationsAsync();
  const isShown = presented.some(({ request }) => isEqual(request.content.data, notification));
  if (!isShown && (await notifier.getPermission()) === "granted") {
    await notifier.showNotification(notification);
  }
}

/** Shows the timer as an ongoing notification with a Stop button. */
export function createTimerDisplay(): TimerDisplay {
  return {
    showTimer: (timer) =>
      timer ? showNotification(timer) : dismissNotificationAsync(NOTIFICATION_ID),
  };
}
