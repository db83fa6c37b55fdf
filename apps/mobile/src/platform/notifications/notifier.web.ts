import { delay, partition, uniqBy } from "es-toolkit";

import { MS_PER_MINUTE } from "@/lib/time";

import {
  BUTTONS_BY_CATEGORY,
  type LocalNotification,
  type NotificationLabels,
  type NotificationResponse,
  type Notifier,
  type PermissionStatus,
  type ResponseHandler,
  type ScheduledNotification,
} from "./types";

const IS_SUPPORTED = "Notification" in window && "serviceWorker" in navigator;
/** No page is under this scope, so the worker controls none. */
const WORKER_SCOPE = "/notification-worker/";
/** Timers are suspended while the computer sleeps, so the clock is read again this often. */
const MAX_TIMER_DELAY_MS = MS_PER_MINUTE;
/** Longer than a browser delays the timers of a hidden tab. */
const LOCK_DURATION_MS = 5 * MS_PER_MINUTE;

let labels: NotificationLabels | null = null;
let schedule: ScheduledNotification[] = [];
let scheduleTimer: ReturnType<typeof setTimeout> | undefined;
let responseHandler: ResponseHandler | null = null;
let launchResponse: NotificationResponse | null = null;

// The worker posts to a tab that it has opened before the app has subscribed.
if (IS_SUPPORTED) {
  navigator.serviceWorker.addEventListener("message", ({ data }) => {
    if (data?.type !== "notificationResponse") {
      return;
    }
    if (responseHandler) {
      responseHandler(data.response);
    } else {
      launchResponse = data.response;
    }
  });
}

/** Only a worker's notifications have buttons, and mobile browsers show no others. */
async function registerWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register("/notification-worker.js", {
    scope: WORKER_SCOPE,
  });
  const pendingWorker = registration.installing ?? registration.waiting;
  while (!registration.active && pendingWorker && pendingWorker.state !== "redundant") {
    await new Promise((resolve) =>
      pendingWorker.addEventListener("statechange", resolve, { once: true }),
    );
  }
  return registration;
}

function getPermissionStatus(): PermissionStatus {
  if (!IS_SUPPORTED) {
    return "unsupported";
  }
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if (getPermissionStatus() !== "granted") {
    return;
  }
  const { id, title, body, category } = notification;
  const actions = BUTTONS_BY_CATEGORY[category].map((action) => ({
    action,
    title: labels?.[action],
  }));
  const options = { body, actions, tag: id, icon: "/favicon.ico", data: notification };
  const registration = await registerWorker();
  // Every open tab runs this. Only the one that acquires the lock shows the notification.
  if (await tryAcquireLock(`notification:${id}`)) {
    await registration.showNotification(title, options);
  }
}

/** Resolves to whether this tab acquired the lock `name`. It is released after LOCK_DURATION_MS. */
function tryAcquireLock(name: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, async (lock) => {
        resolve(lock !== null);
        await delay(LOCK_DURATION_MS);
      })
      .catch(reject);
  });
}

/** A browser cannot schedule a notification, so reminders appear only while a tab is open. */
function runSchedule(): void {
  clearTimeout(scheduleTimer);
  const nowMs = Date.now();
  const [dueNotifications, upcomingNotifications] = partition(
    schedule,
    ({ triggerAtMs }) => triggerAtMs <= nowMs,
  );
  schedule = upcomingNotifications;
  // After the computer has slept, several occurrences of one row are due. Only the last is shown.
  const latestNotifications = uniqBy(dueNotifications.reverse(), ({ rowId }) => rowId).reverse();
  latestNotifications.forEach((notification) => void showNotification(notification));
  if (upcomingNotifications.length > 0) {
    const delaysMs = upcomingNotifications.map(({ triggerAtMs }) => triggerAtMs - nowMs);
    scheduleTimer = setTimeout(runSchedule, Math.min(MAX_TIMER_DELAY_MS, ...delaysMs));
  }
}

async function dismissNotifications(
  predicate: (notification: LocalNotification) => boolean,
): Promise<void> {
  if (getPermissionStatus() !== "granted") {
    return;
  }
  const registration = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
  for (const notification of (await registration?.getNotifications()) ?? []) {
    if (predicate(notification.data)) {
      notification.close();
    }
  }
}

export const notifier: Notifier = {
  getPermission: async () => getPermissionStatus(),
  requestPermission: async () => {
    if (getPermissionStatus() === "undetermined") {
      await Notification.requestPermission();
    }
    // Installing needs a connection, which may be gone by the time a reminder is due.
    if (getPermissionStatus() === "granted") {
      await Promise.allSettled([registerWorker()]);
    }
    return getPermissionStatus();
  },
  openSettings: null,
  setLabels: async (newLabels) => {
    labels = newLabels;
  },
  showNotification,
  replaceSchedule: async (notifications) => {
    const dueNotifications = schedule.filter(({ triggerAtMs }) => triggerAtMs <= Date.now());
    schedule = [...dueNotifications, ...notifications];
    runSchedule();
  },
  dismissNotifications,
  clearNotifications: () => {
    schedule = [];
    return dismissNotifications(() => true);
  },
  subscribeToResponses: (handler) => {
    responseHandler = handler;
    if (launchResponse) {
      handler(launchResponse);
    }
    launchResponse = null;
    return () => {
      responseHandler = null;
    };
  },
};
