import type { Page } from "@playwright/test";

/** Fills the open entry form with two times on the day of its end, and presses Save. */
export async function saveEntryTimes(page: Page, startTime: string, endTime: string) {
  await page.getByLabel("Start date").fill(await page.getByLabel("End date").inputValue());
  await page.getByLabel("Start time", { exact: true }).fill(startTime);
  await page.getByLabel("End time").fill(endTime);
  await page.getByRole("button", { name: "Save" }).click();
}
