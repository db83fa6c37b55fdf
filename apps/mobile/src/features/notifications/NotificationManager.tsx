import { useNotificationResponses } from "./use-notification-responses";
import { useNotificationSetup } from "./use-notification-setup";
import { usePermissionPrompts } from "./use-permission-prompts";

/** Mounted once, after the first sync and after the navigator that a notification opens. */
export function NotificationManager(): null {
  useNotificationSetup();
  useNotificationResponses();
  usePermissionPrompts();
  return null;
}
