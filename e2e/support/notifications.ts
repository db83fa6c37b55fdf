import type { Page } from "@playwright/test";

/** Grants the permission, then loads `path`. */
export async function openWithNotifications(page: Page, path: string) {
  await page.context().grantPermissions(["notifications"]);
  await page.goto(path);
}

/** Returns the notifications that the browser is showing. */
export function listNotifications(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration("/notification-worker/");
    const notifications = (await registration?.getNotifications()) ?? [];
    return notifications.map(({ title, body }) => ({ title, body }));
  });
}

/** Sends the event of a press on the first notification, or on its button `action`. */
export async function pressNotification(page: Page, action = "") {
  const workers = page.context().serviceWorkers();
  const worker = workers.find((candidate) => candidate.url().endsWith("/notification-worker.js"));
  await worker.evaluate(async (action) => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent("notificationclick", { notification, action }));
  }, action);
}
