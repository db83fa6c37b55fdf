import { getTaskButton, getTaskTitles } from "./pages/tasks";
import { DESKTOP_OPTIONS } from "./support/browser";
import { expect, test } from "./support/fixtures";

test.use(DESKTOP_OPTIONS);

const TITLES = ["Alpha", "Beta", "Gamma"];

test.beforeEach(async ({ page, user }) => {
  await user.pushRows(
    "tasks",
    TITLES.map((title, index) => ({ title, sortOrder: index })),
  );
  await page.goto("/tasks");
  await expect(getTaskTitles(page)).toHaveText(TITLES);
  await page.keyboard.press("ArrowDown");
});

test("E completes one task after another", async ({ page }) => {
  await page.keyboard.press("e");
  await page.keyboard.press("e");

  await expect(getTaskTitles(page)).toHaveText(["Gamma"]);
});

test("Ctrl+Z restores one deleted task after another", async ({ page }) => {
  await page.keyboard.press("Delete");
  await expect(getTaskTitles(page)).toHaveText(["Beta", "Gamma"]);
  await page.keyboard.press("Delete");
  await expect(getTaskTitles(page)).toHaveText(["Gamma"]);

  await page.keyboard.press("Control+z");
  await page.keyboard.press("Control+z");

  await expect(getTaskTitles(page)).toHaveText(TITLES);
});

test("the next row takes the focus after Space has ticked a checkbox", async ({ page }) => {
  await page.keyboard.press("Shift+Tab");

  await page.keyboard.press("Space");

  await expect(getTaskButton(page, "Beta")).toBeFocused();
});

test("Shift+Right makes a task a subtask of the one above", async ({ page }) => {
  await page.keyboard.press("ArrowDown");

  await page.keyboard.press("Shift+ArrowRight");

  await expect(page.getByRole("button", { name: "Collapse Alpha" })).toBeVisible();
});

test("Shift-click selects from the focused row", async ({ page }) => {
  await getTaskButton(page, "Gamma").click({ modifiers: ["Shift"] });

  await expect(page.getByText("3 selected")).toBeVisible();
});

test("X selects a task in Upcoming", async ({ page }) => {
  await page.keyboard.press("t");
  await page.getByRole("link", { name: /^Upcoming/ }).click();
  await page
    .getByTestId("upcoming-list")
    .getByRole("button", { name: /^Alpha/ })
    .focus();

  await page.keyboard.press("x");

  await expect(page.getByText("1 selected")).toBeVisible();
});

test("a hover button acts on the row under the mouse", async ({ page }) => {
  await getTaskButton(page, "Beta").hover();

  await page.getByTitle("Move to tomorrow (T)").click();

  await expect(getTaskButton(page, "Beta")).toContainText("Tomorrow");
});

test("a drag ends a row's hover", async ({ page }) => {
  const row = page.getByTestId("task-list").locator("[data-task-id]", { hasText: "Beta" });
  await page.getByRole("button", { name: "Move Beta" }).hover();
  await expect(page.getByTitle("Move to tomorrow (T)")).toBeVisible();

  await page.mouse.down();
  await page.getByRole("button", { name: "Move Beta" }).hover({ position: { x: 20, y: 45 } });

  await expect(page.getByTitle("Move to tomorrow (T)")).toBeHidden();
  await expect(row).toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
});

test("the focus returns to the row from a picker that its menu opened", async ({ page }) => {
  await page.keyboard.press(".");
  await page.getByRole("button", { name: "Estimate" }).press("Enter");
  await expect(page.getByRole("dialog", { name: "Estimate" })).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(getTaskButton(page, "Alpha")).toBeFocused();
});
