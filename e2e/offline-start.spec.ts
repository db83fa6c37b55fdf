import type { Page } from "@playwright/test";
import { range } from "es-toolkit";

import { addTask } from "./pages/quick-add";
import { getTaskButton } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

test.use({ serviceWorkers: "allow" });

async function openWithServiceWorker(page: Page) {
  await page.goto("/tasks");
  await expect(page).toHaveTitle("Tasks · Daybranch");
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
}

/** The `cache` value is written after the checkpoint. */
function hasSavedCache(page: Page, userId: string) {
  return page.evaluate(async (key) => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open("keyval-store"));
    return (await getResult(database.transaction("keyval").objectStore("keyval").count(key))) > 0;
  }, `daybranch:${userId}:cache`);
}

test("a reload while offline shows synced and unsynced tasks", async ({ page, context, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await openWithServiceWorker(page);
  await context.setOffline(true);
  await addTask(page, "Buy stamps");

  await page.reload();

  await expect(getTaskButton(page, "Report")).toBeVisible();
  await expect(getTaskButton(page, "Buy stamps")).toBeVisible();
});

test("a large account opens its history while offline", async ({ page, context, user }) => {
  const oldEntry = { start: "2020-03-02T09:00:00.000Z", end: "2020-03-02T10:00:00.000Z" };
  const [entryId] = await user.pushRows(
    "diaryEntries",
    range(1001).map((index) => ({ ...oldEntry, note: `Entry ${index}` })),
  );
  await openWithServiceWorker(page);
  await expect.poll(() => hasSavedCache(page, user.id)).toBe(true);
  await context.setOffline(true);

  await page.goto(`/diary-entry/${entryId}`);

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Entry 0");
});

test("the service worker leaves the API to the server", async ({ page }) => {
  await openWithServiceWorker(page);

  const response = await page.goto("/api/health");

  expect(response.fromServiceWorker()).toBe(false);
});

test("a new release takes over and offers a reload", async ({ page }) => {
  await openWithServiceWorker(page);

  // A browser treats a changed script address as it does changed script content.
  await page.evaluate(async () => {
    await navigator.serviceWorker.register("/service-worker.js?release=2");
  });

  await expect(page.getByText("A new version of Daybranch is ready")).toBeVisible();
});

test("the browser accepts the manifest", async ({ page, context }) => {
  await page.goto("/");
  const session = await context.newCDPSession(page);

  const { errors, data } = await session.send("Page.getAppManifest");

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: "Daybranch", display: "standalone" });
});
