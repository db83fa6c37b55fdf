import { expect, test } from "./support/fixtures";

test("tapping a context opens its tasks", async ({ page, user }) => {
  const [contextId] = await user.pushRows("contexts", [{ name: "Work" }]);
  await user.pushRows("tasks", [{ title: "Send the offer", contextId }, { title: "Buy milk" }]);
  await page.goto("/more");
  await page.getByRole("button", { name: "Contexts" }).tap();

  await page.getByRole("button", { name: "Work, 1 open task" }).tap();

  await expect(page.getByRole("heading", { name: "Work" })).toBeVisible();
  await expect(page.getByTestId("task-title").filter({ visible: true })).toHaveText([
    "Send the offer",
  ]);
});

test("Escape closes a sheet and returns the focus to its button", async ({ page }) => {
  await page.goto("/contexts");
  const addButton = page.getByRole("button", { name: "New context" });
  await addButton.press("Enter");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(addButton).toBeFocused();
});
