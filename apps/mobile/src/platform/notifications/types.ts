export type PermissionStatus = "granted" | "undetermined" | "denied" | "unsupported";

type NotificationCategory = "message" | "task" | "event";
type NotificationButton = "done" | "snooze";

export const BUTTONS_BY_CATEGORY: Record<NotificationCategory, NotificationButton[]> = {
  message: [],
  task: ["done", "snooze"],
  event: ["snooze"],
};

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The kind of row that `rowId` refers to. */
  category: NotificationCategory;
  rowId: string;
  /** Distinguishes the occurrences of a repeating row. It is empty for any other row. */
  occurrence: string;
};

export type ScheduledNotification = LocalNotification & { triggerAtMs: number };

export type NotificationResponse = {
  action: NotificationButton | "open";
  notification: LocalNotification;
};
export type ResponseHandler = (response: NotificationResponse) => void;

/** The names of the buttons, and of the channels that Android lists in its settings. */
export type NotificationLabels = Record<NotificationButton | NotificationCategory, string>;

export type Notifier = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Null in a browser, where a page cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** Must precede `requestPermission`, because Android asks only once a channel exists. */
  setLabels: (labels: NotificationLabels) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Makes `notifications` the only ones that are scheduled for the future. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Removes the shown notifications that match `predicate`. */
  dismissNotifications: (predicate: (notification: LocalNotification) => boolean) => Promise<void>;
  /** Removes every scheduled and shown notification. */
  clearNotifications: () => Promise<void>;
  /** `handler` also gets the response that launched the app. Returns an unsubscribe function. */
  subscribeToResponses: (handler: ResponseHandler) => () => void;
};
