import { closeQuickAdd, submitQuickAdd } from "./pages/quick-add";
import { expect, test } from "./support/fixtures";

// While this device adds a task and its subtask offline, another device reaches the limit.
test.beforeEach(async ({ page, user }) => {
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Add task" }).tap();
  await page.context().setOffline(true);
  await submitQuickAdd(page, "Monitor\n  Cable");
  await expect(page.getByText("2/30 open")).toBeVisible();
  await closeQuickAdd(page);
  const otherTasks = Array.from({ length: 30 }, (_, index) => ({ title: `Task ${index}` }));
  await user.pushRows("tasks", otherTasks);
  await page.context().setOffline(false);
  await expect(page.getByText("2 changes weren't saved")).toBeVisible();
});

test("the subtask of a rejected task is not counted as open", async ({ page }) => {
  await expect(page.getByText("30/30 open")).toBeVisible();
});

test("the subtask of a rejected task names that rejection as its reason", async ({ page }) => {
  await page.getByText("2 changes weren't saved").tap();

  await expect(page.getByText("an earlier change wasn't saved").last()).toBeVisible();
});

test("an upgrade saves the rejected tasks", async ({ page, user }) => {
  await page.goto("/plan");

  await page.getByRole("button", { name: "Upgrade" }).tap();

  await expect.poll(() => user.pullRows("tasks")).toHaveLength(32);
});
