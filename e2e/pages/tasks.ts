import { expect, type Page } from "@playwright/test";

import { getCenter, startTouch } from "../support/touch";

export function getTaskTitles(page: Page) {
  return page.getByTestId("task-list").getByTestId("task-title");
}

export function getTaskTitle(page: Page, title: string) {
  return getTaskTitles(page).and(page.getByText(title, { exact: true }));
}

export function getTaskButton(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

export async function getTitleIndent(page: Page, title: string) {
  return (await getTaskTitle(page, title).boundingBox()).x;
}

/** Drags the handle of `title` to the row of `targetTitle`, and sideways by `offsetX`. */
export async function dragTaskHandle(page: Page, title: string, targetTitle: string, offsetX = 0) {
  const start = await getCenter(page.getByRole("button", { name: `Move ${title}`, exact: true }));
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y + 20 });
  await expect(page.getByText(/^(Not a subtask|Under .+)$/)).toBeVisible();

  const target = await getCenter(getTaskTitle(page, targetTitle));
  await touch.moveTo({ x: start.x + offsetX, y: target.y });
  await touch.release();
}

export async function swipeTask(page: Page, title: string, offsetX: number) {
  const start = await getCenter(getTaskTitle(page, title));
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x + offsetX, y: start.y });
  await touch.release();
}

/** Opens the picker of an attribute that the task in Task detail does not have yet. */
export async function openTaskAttribute(page: Page, name: string) {
  await page.getByRole("button", { name: "Add details" }).click();
  await page.getByRole("button", { name, exact: true }).click();
}
