import type { Page } from "@playwright/test";

import { getQuickAddInput, submitQuickAdd } from "./pages/quick-add";
import { getTaskButton } from "./pages/tasks";
import { getPaneTitle, getTaskPane } from "./pages/wide";
import { DESKTOP_OPTIONS } from "./support/browser";
import { expect, test } from "./support/fixtures";

test.use(DESKTOP_OPTIONS);

async function pressSlashOnTasks(page: Page) {
  await page.goto("/tasks");
  await expect(page).toHaveTitle("Tasks · Daybranch");
  await page.keyboard.press("/");
}

test("Q adds a task from any screen", async ({ page, user }) => {
  await page.goto("/contacts");
  await expect(page).toHaveTitle("Contacts · Daybranch");

  await page.keyboard.press("q");
  await expect(getQuickAddInput(page)).toHaveValue("");
  await submitQuickAdd(page, "Buy stamps");

  await expect.poll(() => user.pullRows("tasks")).toMatchObject([{ title: "Buy stamps" }]);
});

test("N adds the current screen's kind of item", async ({ page }) => {
  await page.goto("/contacts");
  await expect(page).toHaveTitle("Contacts · Daybranch");

  await page.keyboard.press("n");

  await expect(page).toHaveURL("/contact/new");
});

test("a slash opens Search with its field focused", async ({ page }) => {
  await pressSlashOnTasks(page);

  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("Escape blurs the focused field", async ({ page }) => {
  await pressSlashOnTasks(page);
  await expect(page.getByRole("searchbox")).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("searchbox")).not.toBeFocused();
});

test("Escape outside a field returns to the previous screen", async ({ page }) => {
  await pressSlashOnTasks(page);
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.getByRole("searchbox").blur();

  await page.keyboard.press("Escape");

  await expect(page).toHaveURL("/tasks");
});

test("Escape closes the task pane and not the screen beside it", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto(`/contacts?task=${taskId}`);
  await getTaskPane(page).getByText("Open", { exact: true }).click();

  await page.keyboard.press("Escape");

  await expect(getTaskPane(page)).toBeHidden();
  await expect(page).toHaveURL("/contacts");
});

test("shortcut keys are plain text in a field", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto(`/tasks?task=${taskId}`);

  await getPaneTitle(page).press("End");
  await page.keyboard.type(" q/n");

  await expect(getPaneTitle(page)).toHaveValue("Report q/n");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a control of a tab in the background cannot take the keyboard focus", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("link", { name: "Diary" }).click();
  await expect(page).toHaveTitle("Diary · Daybranch");

  await page.getByLabel("Plan day").focus();

  await expect(page.getByLabel("Plan day")).not.toBeFocused();
});

test.describe("in a US English browser", () => {
  test.use({ locale: "en-US" });

  test("a time is typed in the user's 24-hour format", async ({ page, user }) => {
    await user.pushRows("users", [{ id: user.id, timeFormat: "24h" }]);
    await page.goto("/diary-entry/new");
    const input = page.getByLabel("Start time", { exact: true });
    await input.clear();

    await input.pressSequentially("2015");
    await input.press("Tab");

    await expect(input).toHaveValue("20:15");
  });
});

/** Sends `key` directly after the commit that adds `selector`, which precedes the passive effects. */
function pressKeyOnMount(page: Page, selector: string, key: string) {
  return page.addInitScript(
    ([mountedSelector, pressedKey]) => {
      const observer = new MutationObserver(() => {
        if (document.querySelector(mountedSelector)) {
          observer.disconnect();
          window.hasPressedKey = true;
          document.body.dispatchEvent(
            new KeyboardEvent("keydown", { key: pressedKey, bubbles: true }),
          );
        }
      });
      observer.observe(document, { subtree: true, childList: true });
    },
    [selector, key],
  );
}

test("a list takes keys from its first frame", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Alpha" }]);
  await pressKeyOnMount(page, "[data-task-id]", "ArrowDown");

  await page.goto("/tasks");

  await expect(getTaskButton(page, "Alpha")).toBeFocused();
});

test("a sheet takes Escape from its first frame", async ({ page }) => {
  await pressKeyOnMount(page, '[role="dialog"]', "Escape");
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Status: Open" }).press("Enter");

  await page.waitForFunction(() => window.hasPressedKey);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
