import { useNotificationResponses } from "./use-notification-responses";
import { useNotificationUpdates } from "./use-notification-updates";
import { useReminderPermissionPrompt } from "./use-reminder-permission-prompt";

/** Mounted once, after the first sync and after the navigator that a notification opens. */
export function NotificationManager(): null {
  useNotificationUpdates();
  useNotificationResponses();
  useReminderPermissionPrompt();
  return null;
}
