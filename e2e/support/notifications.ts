import type { Page } from "@playwright/test";

/** Grants the permission, records each notification that the browser shows, and loads `path`. */
export async function openWithNotifications(page: Page, path: string) {
  await page.context().grantPermissions(["notifications"]);
  await page.addInitScript(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    window.shownNotifications = [];
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      window.shownNotifications.push({ title, body: options.body });
    };
  });
  await page.goto(path);
}

/** Reads the recorded notifications, so that polling does not race with the browser's own store. */
export function listNotifications(page: Page) {
  return page.evaluate(() => window.shownNotifications);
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
