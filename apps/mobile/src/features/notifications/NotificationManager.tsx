import { useNotificationResponses } from "./use-notification-responses";
import { useNotificationSetup } from "./use-notification-setup";
import { useReminderPermissionPrompt } from "./use-reminder-permission-prompt";

/** Mounted once, after the first sync and after the navigator that a notification opens. */
export function NotificationManager(): null {
  useNotificationSetup();
  useNotificationResponses();
  useReminderPermissionPrompt();
  return null;
}
