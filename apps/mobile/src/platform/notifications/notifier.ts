import { differenceWith, isEqual } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { MS_PER_SECOND } from "@/lib/time";

import {
  BUTTONS_BY_CATEGORY,
  type LocalNotification,
  type NotificationLabels,
  type Notifier,
  type PermissionStatus,
  type ResponseHandler,
  type ScheduledNotification,
} from "./types";

/** iOS rounds a trigger down to the second, and throws if the result is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2 * MS_PER_SECOND;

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
  for (const category of ["message", "task", "event"] as const) {
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(category, {
        name: labels[category],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const actions = BUTTONS_BY_CATEGORY[category].map((button) => ({
      identifier: button,
      buttonTitle: labels[button],
      // iOS may suspend or end a background app before it has stored the change.
      options: { opensAppToForeground: true },
    }));
    // Android rejects a category without actions.
    if (actions.length > 0) {
      await Notifications.setNotificationCategoryAsync(category, actions);
    }
  }
}

async function addRequest(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body, category } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, categoryIdentifier: category, data: notification },
    trigger,
  });
}

/** Returns the value that `addRequest` stored. */
function getRequestData<Data extends LocalNotification>(
  request: Notifications.NotificationRequest,
): Data {
  return request.content.data as Data;
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const scheduled = requests.map((request) => getRequestData<ScheduledNotification>(request));

  for (const { id, triggerAtMs } of differenceWith(scheduled, notifications, isEqual)) {
    // Android delivers an inexact alarm late, so a request that is already due must stay.
    if (triggerAtMs > Date.now()) {
      await Notifications.cancelScheduledNotificationAsync(id);
    }
  }
  for (const notification of differenceWith(notifications, scheduled, isEqual)) {
    await addRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(notification.triggerAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: notification.category,
    });
  }
}

function subscribeToResponses(handler: ResponseHandler): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    const notification = getRequestData(response.notification.request);
    const button = BUTTONS_BY_CATEGORY[notification.category].find(
      (candidate) => candidate === response.actionIdentifier,
    );
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification on screen after a press on one of its buttons.
    void Notifications.dismissNotificationAsync(notification.id);
    handler({ action: button ?? "open", notification });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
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
