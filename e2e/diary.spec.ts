import { readFile } from "node:fs/promises";

import { saveEntryTimes } from "./pages/diary";
import { expect, test } from "./support/fixtures";

test("check 6: progress and completion each write a diary entry", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft", percentDone: 40 }]);
  await page.goto(`/task/${taskId}`);

  await page.getByRole("slider", { name: "Percent done" }).fill("60");
  await page.getByRole("checkbox", { name: "Complete Draft" }).click();
  await expect(page.getByText("100%")).toBeVisible();
  await page.goto("/diary");

  await expect(page.getByText("40% → 60%")).toHaveCount(1);
  await expect(page.getByText("Completed", { exact: true })).toHaveCount(1);
  await expect.poll(() => user.pullRows("diaryEntries")).toHaveLength(2);
});

test("check 12: an entry that ends before it starts is not saved", async ({ page, user }) => {
  await page.goto("/diary");

  await page.getByRole("button", { name: "Add entry" }).click();
  await saveEntryTimes(page, "10:00", "09:00");

  await expect(page.getByText("The end must be after the start")).toBeVisible();
  expect(await user.pullRows("diaryEntries")).toEqual([]);
});

test("a timer started from a task is stopped on another device", async ({
  page,
  user,
  openDevice,
}) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft" }]);
  await page.goto(`/task/${taskId}`);
  await page.getByRole("button", { name: "Start timer" }).click();

  const otherDevice = await openDevice(user, "/diary");
  await otherDevice.getByRole("button", { name: "Stop timer" }).click();

  await expect(page.getByText(/Time · \d+ min logged/)).toBeVisible();
  expect(await user.pullRows("diaryEntries")).toMatchObject([{ taskId, source: "manual" }]);
});

test("a report downloads as CSV", async ({ page, user }) => {
  await user.pushRows("diaryEntries", [
    { start: "2026-03-04T09:00:00.000Z", end: "2026-03-04T10:30:00.000Z", note: "=1+1" },
  ]);
  await page.goto("/reports?date=2026-03-04");

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share as CSV" }).click();
  const download = await downloadEvent;

  expect(await readFile(await download.path(), "utf8")).toContain(
    `2026-03-04 09:00,2026-03-04 10:30,90,,,,,,Manual entry,"'=1+1"`,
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
