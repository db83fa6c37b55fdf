import type { NotificationAction, NotificationRequestInput } from "expo-notifications";
import { AppState } from "react-native";

type Request = NotificationRequestInput & { identifier: string; trigger: { date?: number } };
type Response = { actionIdentifier: string; notification: { request: Request } };

/** A fake notification center that implements the expo-notifications functions the app calls. */
class NotificationCenter {
  permission: "granted" | "undetermined" | "denied" = "granted";
  allowsExactAlarms = true;
  /** Whether a press has brought the app to the foreground. */
  hasOpenedApp = false;
  /** Every notification that has appeared, dismissed ones included. */
  deliveredRequests: Request[] = [];
  private readonly scheduled = new Map<string, Request>();
  private readonly alarms = new Map<string, "exact" | "inexact">();
  private readonly categories = new Map<string, NotificationAction[]>();
  private readonly tasks = new Map<string, (body: { data: object }) => Promise<void>>();
  private registeredTaskName = "";
  private readonly presented = new Map<string, Request>();
  private readonly listeners = new Set<(response: Response) => void>();
  private lastResponse: Response | null = null;

  readonly module = {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: async (id: string, actions: NotificationAction[]) =>
      this.categories.set(id, actions),
    registerTaskAsync: async (name: string) => {
      this.registeredTaskName = name;
    },
    getPermissionsAsync: async () => this.getPermissionResponse(),
    requestPermissionsAsync: async () => {
      if (this.permission === "undetermined") {
        this.permission = "granted";
      }
      return this.getPermissionResponse();
    },
    scheduleNotificationAsync: async (request: Request) => {
      if (request.trigger.date) {
        this.scheduled.set(request.identifier, request);
        this.alarms.set(request.identifier, this.allowsExactAlarms ? "exact" : "inexact");
      } else {
        this.deliverRequest(request);
      }
    },
    getAllScheduledNotificationsAsync: async () => [...this.scheduled.values()],
    cancelScheduledNotificationAsync: async (id: string) => this.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => this.scheduled.clear(),
    getPresentedNotificationsAsync: async () =>
      [...this.presented.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id: string) => this.presented.delete(id),
    dismissAllNotificationsAsync: async () => this.presented.clear(),
    getLastNotificationResponse: () => this.lastResponse,
    clearLastNotificationResponse: () => {
      this.lastResponse = null;
    },
    addNotificationResponseReceivedListener: (listener: (response: Response) => void) => {
      this.listeners.add(listener);
      return { remove: () => this.listeners.delete(listener) };
    },
  };

  readonly taskManagerModule = {
    defineTask: this.tasks.set.bind(this.tasks),
    isTaskDefined: this.tasks.has.bind(this.tasks),
  };

  readonly permissionsModule = {
    canScheduleExactAlarms: async () => this.allowsExactAlarms,
    openSettings: jest.fn(),
  };

  resetState() {
    this.allowsExactAlarms = true;
    this.hasOpenedApp = false;
    this.tasks.clear();
    this.permission = "granted";
    this.deliveredRequests = [];
    this.lastResponse = null;
    this.scheduled.clear();
    this.presented.clear();
  }

  listPresented() {
    return [...this.presented.values()].map(({ content: { title, body } }) => ({ title, body }));
  }

  /** Returns the kind of Android alarm behind each scheduled notification that has one. */
  listAlarms() {
    return [...this.scheduled.keys()].flatMap((id) => this.alarms.get(id) ?? []);
  }

  /** As after a force stop, the notifications stay listed. */
  dropAlarms() {
    this.alarms.clear();
  }

  listScheduled() {
    return [...this.scheduled.values()].map(({ content: { title, body }, trigger }) => ({
      title,
      body,
      triggerAt: new Date(trigger.date!).toISOString(),
    }));
  }

  /** Presents the scheduled notifications that are due. */
  deliverDueRequests() {
    for (const request of this.scheduled.values()) {
      if (request.trigger.date! <= Date.now()) {
        this.deliverRequest(request);
      }
    }
  }

  /** Presses the notification that appeared last, or one of its buttons. */
  pressNotification(actionIdentifier = "expo.modules.notifications.actions.DEFAULT") {
    const request = this.deliveredRequests.at(-1)!;
    const action = this.categories
      .get(request.content.categoryIdentifier!)
      ?.find(({ identifier }) => identifier === actionIdentifier);
    this.hasOpenedApp = action?.options?.opensAppToForeground ?? true;
    if (action && AppState.currentState !== "active") {
      const content = { dataString: JSON.stringify(request.content.data) };
      void this.tasks.get(this.registeredTaskName)?.({
        data: { actionIdentifier, notification: { request: { content } } },
      });
    }

    const response = { actionIdentifier, notification: { request } };
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }

  private deliverRequest(request: Request) {
    this.scheduled.delete(request.identifier);
    this.presented.set(request.identifier, request);
    this.deliveredRequests.push(request);
  }

  private getPermissionResponse() {
    return { granted: this.permission === "granted", canAskAgain: this.permission !== "denied" };
  }
}

export const notificationCenter = new NotificationCenter();
