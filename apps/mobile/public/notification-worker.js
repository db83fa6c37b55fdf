// Passes a press on a notification to one tab of the app, and opens a tab if there is none.

async function deliverResponse(response) {
  // The most recently focused tab comes first.
  const [openTab] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const tab = openTab ?? (await self.clients.openWindow("/"));
  tab?.postMessage({ type: "notificationResponse", response });
  if (response.action !== "snooze") {
    await openTab?.focus();
  }
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  const response = { action: event.action || "open", notification: event.notification.data };
  event.waitUntil(deliverResponse(response));
});
