import { startBackgroundTask, stopBackgroundTask } from "@/platform/notifications/background-task";
import { notifier } from "@/platform/notifications/notifier";
import type { Notifier, PermissionStatus, ResponseHandler } from "@/platform/notifications/types";

/** No push vendor is involved: the app learns of a message by syncing, and shows it locally. */
export type PushService = Omit<
  Notifier,
  "requestPermission" | "subscribeToResponses" | "clearNotifications"
> & {
  /** Asks for permission if it is undetermined. Once it is granted, the background sync starts. */
  register: () => Promise<PermissionStatus>;
  /** Stops the background sync, and removes every scheduled and shown notification. */
  unregister: () => Promise<void>;
  /** Calls `handler` with each notification that the user presses. Returns an unsubscribe function. */
  onReceive: (handler: ResponseHandler) => () => void;
};

export function createPushService(): PushService {
  const { requestPermission, subscribeToResponses, clearNotifications, ...sharedMethods } =
    notifier;
  return {
    ...sharedMethods,
    register: async () => {
      const permission = await requestPermission();
      if (permission === "granted") {
        await startBackgroundTask();
      }
      return permission;
    },
    unregister: async () => {
      await clearNotifications();
      await stopBackgroundTask();
    },
    onReceive: subscribeToResponses,
  };
}
