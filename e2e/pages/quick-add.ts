import { expect, type Page } from "@playwright/test";

export function getQuickAddInput(page: Page) {
  return page.getByRole("textbox", { name: "Task title" });
}

/** Submits `text` in the open quick add sheet, which stays open. */
export async function submitQuickAdd(page: Page, text: string) {
  await getQuickAddInput(page).fill(text);
  await getQuickAddInput(page).press("Enter");
}

export async function closeQuickAdd(page: Page) {
  await page.keyboard.press("Escape");
  await expect(page.getByLabel("Task title")).toHaveCount(0);
}

export async function addTask(page: Page, title: string) {
  await page.getByRole("button", { name: "Add task" }).tap();
  await submitQuickAdd(page, title);
  await closeQuickAdd(page);
}
