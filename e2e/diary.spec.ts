import { readFile } from "node:fs/promises";

import { startDownload } from "./pages/files";
import { expect, test } from "./support/fixtures";
import { NOON_ZONE } from "./support/time-zone";

test("a timer started from a task is stopped on another device", async ({
  page,
  user,
  openDevice,
}) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft" }]);
  await page.goto(`/task/${taskId}`);
  await page.getByRole("button", { name: "Start timer" }).click();

  const otherDevice = await openDevice(user, "/diary");
  const stopButton = otherDevice.getByRole("button", { name: "Stop timer" });
  await expect(stopButton).toBeVisible();
  // Offline, the app cannot correct the clock that is set ahead here.
  await otherDevice.context().setOffline(true);
  await otherDevice.clock.setFixedTime(Date.now() + 600_000);
  await stopButton.click();
  await expect(stopButton).toBeHidden();
  await otherDevice.context().setOffline(false);

  await expect(page.getByText(/Open · 1[01]\smin\slogged/)).toBeVisible();
  expect(await user.pullRows("diaryEntries")).toMatchObject([{ taskId, source: "manual" }]);
});

test("a report downloads as CSV", async ({ page, user }) => {
  const [start, end] = [9, 10.5].map((hour) => NOON_ZONE.getInstant(hour, "2026-03-04"));
  await user.pushRows("diaryEntries", [{ start, end, note: "=1+1" }]);
  await page.goto("/reports?date=2026-03-04");

  const download = await startDownload(page, "Share as CSV");

  expect(await readFile(await download.path(), "utf8")).toContain(
    `2026-03-04 09:00,2026-03-04 10:30,90,,,,,,Manual entry,"'=1+1"`,
  );
});

test("a statement is ready to print while offline", async ({ page, user }) => {
  const [contactId] = await user.pushRows("contacts", [{ name: "Marta", hourlyRate: 9000 }]);
  const [start, end] = [9, 10.5].map((hour) => NOON_ZONE.getInstant(hour, "2026-03-04"));
  await user.pushRows("diaryEntries", [{ start, end, contactId, note: "<b>Workshop</b>" }]);
  await page.goto(`/statement?contactId=${contactId}&date=2026-03-04`);
  const printButton = page.getByRole("button", { name: "Print or save as PDF" });
  await expect(printButton).toBeVisible();

  await page.context().setOffline(true);
  await printButton.click();

  await expect(page.frameLocator("#print-frame").locator("tbody tr").first()).toHaveText(
    /<b>Workshop<\/b>1:30.135\.00/,
  );
});

test("a timer stopped on two offline devices is logged once", async ({
  page,
  user,
  openDevice,
}) => {
  const timerStartedAt = new Date(Date.now() - 600_000).toISOString();
  await user.pushRows("users", [{ id: user.id, timerStartedAt }]);
  await page.goto("/");
  const devices = [page, await openDevice(user)];

  for (const device of devices) {
    const stopButton = device.getByRole("button", { name: "Stop timer" });
    await expect(stopButton).toBeVisible();
    await device.context().setOffline(true);
    await stopButton.click();
  }
  for (const device of devices) {
    const pushResponse = device.waitForResponse(
      (response) => response.request().method() === "POST",
    );
    await device.context().setOffline(false);
    expect(await (await pushResponse).json()).toMatchObject({ rejectedChanges: [] });
  }

  expect(await user.pullRows("diaryEntries")).toMatchObject([{ start: timerStartedAt }]);
});
