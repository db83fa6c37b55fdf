import { differenceWith, isEqual } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { MS_PER_HOUR, MS_PER_SECOND } from "@/lib/time";

import { hasButtonTask, subscribeToResponses } from "./responses";
import {
  BUTTONS_BY_CATEGORY,
  type LocalNotification,
  type NotificationButton,
  type NotificationLabels,
  type Notifier,
  type PermissionStatus,
  type ScheduleOptions,
  type ScheduledNotification,
} from "./types";

/** iOS rounds a trigger down to the second, and throws if the result is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2 * MS_PER_SECOND;
/** Android delivers an inexact alarm up to this late, so a request that is already due must stay. */
const MAX_ALARM_DELAY_MS = MS_PER_HOUR;
/** The category of a notification with `needsApp`. */
const IN_APP_CATEGORY_ID = "taskInApp";

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Ignores `status`, which Android reports as "denied" even before the first request. */
function getPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function setLabels(labels: NotificationLabels): Promise<void> {
  function setButtons(
    categoryId: string,
    buttons: NotificationButton[],
    opensApp: boolean,
  ): Promise<unknown> {
    const actions = buttons.map((button) => ({
      identifier: button,
      buttonTitle: labels[button],
      options: { opensAppToForeground: opensApp },
    }));
    return Notifications.setNotificationCategoryAsync(categoryId, actions);
  }

  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const category of ["message", "task", "event", "timer"] as const) {
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(category, {
        name: labels[category],
        importance: category === "timer" ? LOW : HIGH,
      });
    }
    // Android rejects a category without actions.
    if (BUTTONS_BY_CATEGORY[category].length > 0) {
      await setButtons(category, BUTTONS_BY_CATEGORY[category], !hasButtonTask());
    }
  }
  await setButtons(IN_APP_CATEGORY_ID, BUTTONS_BY_CATEGORY.task, true);
}

async function addRequest(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body, category, needsApp } = notification;
  const isOngoing = category === "timer";
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      sticky: isOngoing,
      autoDismiss: !isOngoing,
      categoryIdentifier: needsApp ? IN_APP_CATEGORY_ID : category,
      data: notification,
    },
    trigger,
  });
}

/** Returns the value that `addRequest` stored. */
function getRequestData<Data extends LocalNotification>(
  request: Notifications.NotificationRequest,
): Data {
  return request.content.data as Data;
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
  { renewsAlarms }: ScheduleOptions,
): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const scheduled = requests.map((request) => getRequestData<ScheduledNotification>(request));
  const nowMs = Date.now();
  const delayed = scheduled.filter(
    ({ triggerAtMs }) => triggerAtMs <= nowMs && triggerAtMs > nowMs - MAX_ALARM_DELAY_MS,
  );
  const expected = [...delayed, ...notifications];

  for (const { id } of differenceWith(scheduled, expected, isEqual)) {
    await Notifications.cancelScheduledNotificationAsync(id);
  }
  for (const notification of renewsAlarms
    ? expected
    : differenceWith(expected, scheduled, isEqual)) {
    await addRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(notification.triggerAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: notification.category,
    });
  }
}

export const notifier: Notifier = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  setLabels,
  showNotification: (notification) =>
    addRequest(notification, { channelId: notification.category }),
  replaceSchedule,
  dismissNotifications: async (predicate) => {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      // Android also lists the summary that it adds to a group of notifications.
      if (request.content.data?.rowId && predicate(getRequestData(request))) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },
  clearNotifications: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToResponses,
};
