import { notifier } from "@/platform/notifications/notifier";
import type {
  ExactAlarms,
  Notifier,
  PermissionStatus,
  ResponseHandler,
  ScheduledNotification,
} from "@/platform/notifications/types";

/** No push vendor is involved: the app learns of a message by syncing, and shows it locally. */
export type PushService = Omit<
  Notifier,
  "requestPermission" | "subscribeToResponses" | "clearNotifications" | "replaceSchedule"
> & {
  /** Undefined where the system does not restrict alarms. */
  exactAlarms?: ExactAlarms;
  /** Makes `notifications` the only ones that are scheduled for the future. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Asks for permission if it is undetermined. */
  register: () => Promise<PermissionStatus>;
  /** Removes every scheduled and shown notification. */
  unregister: () => Promise<void>;
  /** Calls `handler` with each notification that the user presses. Returns an unsubscribe function. */
  onReceive: (handler: ResponseHandler) => () => void;
};

export function createPushService(exactAlarms?: ExactAlarms): PushService {
  const { requestPermission, subscribeToResponses, clearNotifications, ...sharedMethods } =
    notifier;
  // Undefined at first, so each process renews the alarms once: a force stop on Android drops them,
  // while the library still lists their notifications.
  let wereAlarmsExact: boolean | undefined;
  return {
    ...sharedMethods,
    exactAlarms,
    replaceSchedule: async (notifications) => {
      const areAlarmsExact = await exactAlarms?.isAllowed();
      await notifier.replaceSchedule(notifications, {
        renewsAlarms: areAlarmsExact !== wereAlarmsExact,
      });
      wereAlarmsExact = areAlarmsExact;
    },
    register: requestPermission,
    unregister: clearNotifications,
    onReceive: subscribeToResponses,
  };
}
