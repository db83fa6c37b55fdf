import { expect, type Locator, type Page } from "@playwright/test";

import { getCenter, type Point, startTouch } from "../support/touch";

export const HOUR_HEIGHT = 64;

export function getDayTaskTitle(page: Page, title: string) {
  return page.getByTestId("day-task-list").getByText(title, { exact: true });
}

export function getTimeline(page: Page) {
  return page.getByRole("region", { name: "Schedule" });
}

/** `name` starts with the title, as in "Report, 10:00 – 11:00". */
export function getBlock(page: Page, name: string) {
  return getTimeline(page).getByRole("button", { name });
}

export function getHourLabel(page: Page, hour: string) {
  // During a drag, the drop preview can show the same time.
  return getTimeline(page).getByText(hour, { exact: true }).first();
}

/** Scrolls `hour`, such as "10:00", to the middle of the timeline and returns its position. */
export async function scrollToHour(page: Page, hour: string): Promise<Point> {
  // The timeline scrolls to the current time once it is laid out.
  await expect(getTimeline(page).getByTestId("current-time-line")).toBeInViewport();
  const label = getHourLabel(page, hour);
  await label.evaluate((element) => element.scrollIntoView({ block: "center" }));
  return { x: (await getCenter(getTimeline(page))).x, y: (await getCenter(label)).y };
}

export async function pickUpTask(page: Page, title: string) {
  const row = getDayTaskTitle(page, title);
  const touch = await startTouch(page, await getCenter(row));
  await expect(page.getByTestId("floating-card")).toBeVisible();
  return touch;
}

export async function dragTaskToHour(page: Page, title: string, hour: string) {
  const target = await scrollToHour(page, hour);
  const touch = await pickUpTask(page, title);
  await touch.moveTo(target);
  await expect(page.getByTestId("drop-preview")).toContainText(`${hour} – `);
  await touch.release();
}

/** Long-presses a block or its resize handle, drags it by `offset` and releases it. */
export async function dragBlockBy(page: Page, locator: Locator, offset: Point) {
  const start = await getCenter(locator);
  const touch = await startTouch(page, start);
  await expect(page.getByTestId("drop-preview")).toBeVisible();
  await touch.moveTo({ x: start.x + offset.x, y: start.y + offset.y });
  await touch.release();
}
