import type { NotificationRequestInput } from "expo-notifications";

type Request = NotificationRequestInput & { identifier: string; trigger: { date?: number } };
type Response = { actionIdentifier: string; notification: { request: Request } };

/** A fake notification center that implements the expo-notifications functions the app calls. */
class NotificationCenter {
  permission: "granted" | "undetermined" | "denied" = "granted";
  /** Every notification that has appeared, dismissed ones included. */
  deliveredRequests: Request[] = [];
  private readonly scheduled = new Map<string, Request>();
  private readonly presented = new Map<string, Request>();
  private readonly listeners = new Set<(response: Response) => void>();
  private lastResponse: Response | null = null;

  readonly module = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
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

  resetState() {
    this.permission = "granted";
    this.deliveredRequests = [];
    this.lastResponse = null;
    this.scheduled.clear();
    this.presented.clear();
  }

  listPresented() {
    return [...this.presented.values()].map(({ content: { title, body } }) => ({ title, body }));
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
    const response = {
      actionIdentifier,
      notification: { request: this.deliveredRequests.at(-1)! },
    };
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
