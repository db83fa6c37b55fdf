import * as Notifications from "expo-notifications";
import { defineTask, isTaskDefined } from "expo-task-manager";
import { AppState } from "react-native";

import {
  BUTTONS_BY_CATEGORY,
  type LocalNotification,
  type NotificationResponse,
  type ResponseHandler,
} from "./types";

const BUTTON_TASK_NAME = "notification-button";

/** Unlike a listener, a task gets the notification's data as the JSON that Android stores. */
type TaskPayload = {
  actionIdentifier: string;
  notification: { request: { content: { dataString: string } } };
};

export type ButtonHandler = (response: NotificationResponse) => Promise<void>;

/** Whether a button runs a task instead of opening the app. */
export function hasButtonTask(): boolean {
  return isTaskDefined(BUTTON_TASK_NAME);
}

/** Also dismisses the notification, which Android keeps after a press on one of its buttons. */
function consumeResponse(actionId: string, notification: LocalNotification): NotificationResponse {
  const button = BUTTONS_BY_CATEGORY[notification.category].find((name) => name === actionId);
  if (button) {
    void Notifications.dismissNotificationAsync(notification.id);
  }
  return { action: button ?? "open", notification };
}

function isForButtonTask({ action, notification }: NotificationResponse): boolean {
  return hasButtonTask() && action !== "open" && !notification.needsApp;
}

/** Android runs the task for each button that is pressed while the app is not in the foreground. */
export function registerButtonTask(handler: ButtonHandler): void {
  defineTask<TaskPayload>(BUTTON_TASK_NAME, async ({ data }) => {
    const notification = JSON.parse(data.notification.request.content.dataString);
    const response = consumeResponse(data.actionIdentifier, notification);
    if (isForButtonTask(response)) {
      await handler(response);
    }
  });
  void Notifications.registerTaskAsync(BUTTON_TASK_NAME);
}

export function subscribeToResponses(handler: ResponseHandler): () => void {
  function handleResponse(
    { actionIdentifier, notification }: Notifications.NotificationResponse,
    wasInForeground: boolean,
  ): void {
    Notifications.clearLastNotificationResponse();
    const response = consumeResponse(
      actionIdentifier,
      notification.request.content.data as LocalNotification,
    );
    // Listeners also get the responses that the task handles.
    if (wasInForeground || !isForButtonTask(response)) {
      handler(response);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
    handleResponse(response, AppState.currentState === "active"),
  );
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse, false);
  }
  return () => subscription.remove();
}
