export type PermissionStatus = "granted" | "undetermined" | "denied" | "unsupported";

type NotificationCategory = "message" | "task" | "event" | "timer";
export type NotificationButton = "done" | "snooze" | "stop";

export const BUTTONS_BY_CATEGORY: Record<NotificationCategory, NotificationButton[]> = {
  message: [],
  task: ["done", "snooze"],
  event: ["snooze"],
  timer: ["stop"],
};

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The kind of row that `rowId` refers to. */
  category: NotificationCategory;
  rowId: string;
  /** Distinguishes the occurrences of a repeating row, or the timer's runs. Otherwise it is empty. */
  occurrence: string;
  /** Done raises a question, so the buttons open the app on Android too. */
  needsApp?: boolean;
};

export type ScheduledNotification = LocalNotification & { triggerAtMs: number };

export type ScheduleOptions = {
  /** Also sets the alarms of the notifications that are scheduled already. */
  renewsAlarms: boolean;
};

export type NotificationResponse = {
  action: NotificationButton | "open";
  notification: LocalNotification;
};
export type ResponseHandler = (response: NotificationResponse) => void;

/** The names of the buttons, and of the channels that Android lists in its settings. */
export type NotificationLabels = Record<NotificationButton | NotificationCategory, string>;

/** Android's "Alarms & reminders" permission, which is denied by default from Android 14 on. */
export type ExactAlarms = { isAllowed: () => Promise<boolean>; openSettings: () => Promise<void> };

export type Notifier = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Null in a browser, where a page cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** Must precede `requestPermission`, because Android asks only once a channel exists. */
  setLabels: (labels: NotificationLabels) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Makes `notifications` the only ones that are scheduled for the future. */
  replaceSchedule: (
    notifications: ScheduledNotification[],
    options: ScheduleOptions,
  ) => Promise<void>;
  /** Removes the shown notifications that match `predicate`. */
  dismissNotifications: (predicate: (notification: LocalNotification) => boolean) => Promise<void>;
  /** Removes every scheduled and shown notification. */
  clearNotifications: () => Promise<void>;
  /** `handler` also gets the response that launched the app. Returns an unsubscribe function. */
  subscribeToResponses: (handler: ResponseHandler) => () => void;
};
