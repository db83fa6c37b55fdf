import type { Page } from "@playwright/test";

import { chooseFile, startDownload } from "./pages/files";
import { getTaskTitles } from "./pages/tasks";
import { createUser, expect, test } from "./support/fixtures";

async function importFile(page: Page, file: Parameters<typeof chooseFile>[1]) {
  await chooseFile(page, file);
  await page.getByRole("button", { name: "Import", exact: true }).tap();
}

test("imports a task list and shows it in Tasks", async ({ page }) => {
  const buffer = Buffer.from("Title;Parent\nCafé opening;\nOrder cups;Café opening\n");
  await page.goto("/import");

  await importFile(page, { name: "list.csv", mimeType: "text/csv", buffer });
  await page.getByRole("button", { name: "Show tasks" }).tap();

  await expect(getTaskTitles(page)).toHaveText(["Café opening", "Order cups"]);
});

test("moves to another account through an export", async ({ page, user, openDevice }) => {
  await user.pushRows("contacts", [{ name: "Ida Berg" }]);
  await page.goto("/export");
  const download = await startDownload(page, "Export everything");
  const otherPage = await openDevice(await createUser(), "/import");

  await importFile(otherPage, await download.path());
  await otherPage.getByRole("button", { name: "Show contacts" }).tap();

  await expect(otherPage.getByText("Ida Berg")).toBeVisible();
});

test("serves the calendar at the address that the screen shows", async ({
  page,
  user,
  request,
}) => {
  const times = { start: "2027-03-01T09:00:00Z", end: "2027-03-01T10:00:00Z" };
  await user.pushRows("events", [{ title: "Concert", ...times }]);
  await page.goto("/export");

  await page.getByRole("button", { name: "Create a private link" }).tap();

  const response = await request.get(await page.getByText(/calendar-feed\.ics/).innerText());
  expect(await response.text()).toContain("SUMMARY:Concert");
});
