import type { Page } from "@playwright/test";

import { addTask } from "./pages/quick-add";
import { getTaskButton } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

/** Opens Tasks in `page` and in a second tab of the same browser, which it returns. */
async function openTwoTabs(page: Page) {
  const otherTab = await page.context().newPage();
  for (const tab of [page, otherTab]) {
    await tab.goto("/tasks");
    await expect(tab).toHaveTitle("Tasks · Daybranch");
  }
  return otherTab;
}

test("a task added offline in one tab shows in the other", async ({ page, context }) => {
  const otherTab = await openTwoTabs(page);
  await context.setOffline(true);

  await addTask(otherTab, "Buy stamps");

  await expect(getTaskButton(page, "Buy stamps")).toBeVisible();
});

test("the offline changes of two tabs sync once each, even if one tab closes", async ({
  page,
  context,
  user,
}) => {
  const otherTab = await openTwoTabs(page);
  await context.setOffline(true);
  await addTask(page, "Buy stamps");
  await addTask(otherTab, "Post the letter");
  await otherTab.close();

  await context.setOffline(false);

  await expect
    .poll(async () => (await user.pullRows("tasks")).map((task) => task.title).sort())
    .toEqual(["Buy stamps", "Post the letter"]);
});

test("signing out in one tab signs out the other", async ({ page }) => {
  const otherTab = await openTwoTabs(page);

  await otherTab.getByRole("tab", { name: "More" }).tap();
  await otherTab.getByRole("button", { name: "Sign out" }).tap();
  await otherTab.getByRole("dialog").getByRole("button", { name: "Sign out" }).tap();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
