import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

async function chooseRepeat(page: Page, description: string) {
  await page.getByRole("button", { name: "Repeat" }).click();
  await page.getByRole("button", { name: description, exact: true }).click();
}

test("a monthly task due on 31 January moves to 28 February, then to 31 March", async ({
  page,
  user,
}) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Rent", dueDate: "2099-01-31" }]);
  await page.goto(`/task/${taskId}`);
  await page.getByRole("button", { name: "Add details" }).click();
  await chooseRepeat(page, "Monthly on the last day");

  for (const dueDate of ["2099-02-28", "2099-03-31"]) {
    await page.getByRole("checkbox", { name: "Complete Rent" }).click();
    await expect.poll(() => user.pullRows("tasks")).toMatchObject([{ dueDate, status: "open" }]);
    // A reload clears the record of this completion, so the next click is not a double tap.
    await page.reload();
  }
});

test("a daily event is renamed from one occurrence onward", async ({ page, user }) => {
  await page.goto(`/event/new?start=2026-03-02T10:00:00.000Z`);
  await page.getByLabel("Title").fill("Stand-up");
  await chooseRepeat(page, "Daily");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("tab", { name: "Calendar" }).click();

  await page.getByRole("button", { name: "Stand-up" }).nth(4).click();
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByLabel("Title").fill("Check-in");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "This and following events" }).click();

  await expect(page.getByRole("button", { name: "Stand-up" })).toHaveCount(4);
  await expect(page.getByRole("button", { name: "Check-in" })).toHaveCount(3);
  await expect.poll(() => user.pullRows("events")).toHaveLength(2);
});

test("all events are renamed after two narrower edits", async ({ page, user }) => {
  const times = { start: "2026-03-02T10:00:00.000Z", end: "2026-03-02T11:00:00.000Z" };
  await user.pushRows("events", [{ ...times, title: "Stand-up", recurrenceRule: "FREQ=DAILY" }]);
  await page.goto("/calendar");

  for (const [index, title, scope] of [
    [1, "Demo", "This event"],
    [3, "Check-in", "This and following events"],
    [0, "Huddle", "All events"],
  ] as const) {
    await page.getByRole("button", { name: "Stand-up" }).nth(index).click();
    await page.getByRole("button", { name: "Edit", exact: true }).click();
    await page.getByLabel("Title").fill(title);
    await page.getByRole("button", { name: "Save" }).click();
    await page.getByRole("button", { name: scope }).click();
    await expect(page.getByRole("button", { name: title }).first()).toBeVisible();
  }

  await expect(page.getByRole("button", { name: "Huddle" })).toHaveCount(7);
});
