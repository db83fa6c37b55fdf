import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { chooseFile, createFile, getFileRow, IMAGE_PATH, waitForUploads } from "./pages/files";
import { openPath } from "./pages/navigation";
import { submitQuickAdd } from "./pages/quick-add";
import { dragBlockBy, getBlock, scrollToHour } from "./pages/schedule";
import { expectAccessibleDialog } from "./support/axe";
import { expect, test } from "./support/fixtures";
import { createSampleData } from "./support/sample-data";
import { NOON_ZONE } from "./support/time-zone";

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

async function openScreen(page: Page, path: string, title: string) {
  await openPath(page, path);
  await expect(page).toHaveTitle(`${title} · Daybranch`);
}

async function closeSheets(page: Page) {
  const openDialogs = await page.getByRole("dialog").elementHandles();
  for (const dialog of openDialogs.reverse()) {
    await page.keyboard.press("Escape");
    await dialog.waitForElementState("hidden");
  }
}

/** Taps `buttonNames` in turn, each in the sheet that the previous one opened, and checks each. */
async function expectAccessibleSheet(page: Page, ...buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    const button = page.getByRole("button", { name, exact: true }).last();
    await expectAccessibleDialog(page, () => button.tap());
  }
  await closeSheets(page);
}

test("the sheets of Task detail are accessible", async ({ page, user }) => {
  const { taskId, assignedTaskId, deliveredTaskId } = await createSampleData(user);

  await openScreen(page, `/task/${taskId}`, "Relaunch");
  await expectAccessibleSheet(page, /^Due /);
  await expectAccessibleSheet(page, "For Marta Klein");
  await expectAccessibleSheet(page, "Add details", "Schedule");
  for (const buttonNames of [
    ["Priority"],
    ["Context"],
    ["Assign"],
    ["Repeat", "Custom"],
    ["Remind"],
    ["Estimate"],
  ]) {
    await page.getByRole("button", { name: "Add details" }).tap();
    await expect(page.getByRole("dialog")).toHaveAttribute("aria-modal", "true");
    await expectAccessibleSheet(page, ...buttonNames);
  }
  await expectAccessibleSheet(page, "More actions", "Move to…");
  await expectAccessibleSheet(page, "Your comment", "Edit comment");

  await openScreen(page, `/task/${assignedTaskId}`, "Approve the photos");
  await expectAccessibleSheet(page, "Decline");

  await openScreen(page, `/task/${deliveredTaskId}`, "Draw the logo");
  await expectAccessibleSheet(page, "Ask for changes");
});

test("the sheets of Working Day are accessible", async ({ page, user }) => {
  await createSampleData(user);
  // No working day has room for this estimate, so the plan offers to move the task.
  await user.pushRows("tasks", [
    { title: "Move the office", dueDate: NOON_ZONE.today, estimatedMinutes: 600 },
  ]);
  await openScreen(page, "/", "Working Day");

  await expectAccessibleSheet(page, "Add task");
  await expectAccessibleSheet(page, "Plan day", /^Move the office: .+ Choose another day$/);
  await expectAccessibleSheet(page, "Reschedule");

  const blockEnd = await scrollToHour(page, "16:00");
  await expectAccessibleDialog(page, () => page.touchscreen.tap(blockEnd.x, blockEnd.y + 40));
  await closeSheets(page);
  await expectAccessibleDialog(page, () =>
    dragBlockBy(page, getBlock(page, "Block 5"), { x: 0, y: 0 }),
  );
});

test("the sheets of an event are accessible", async ({ page, user }) => {
  const [start, end] = [13, 14].map((hour) => NOON_ZONE.getInstant(hour));
  await user.pushRows("events", [{ title: "Kick-off", location: "Room 4", start, end }]);
  await openScreen(page, "/", "Working Day");

  await expectAccessibleSheet(page, /^Kick-off/, "Add a task");
  await expectAccessibleDialog(page, () =>
    dragBlockBy(page, getBlock(page, "Kick-off"), { x: 0, y: 0 }),
  );
});

test("the sheets of a statement are accessible", async ({ page, user }) => {
  const { contactId } = await createSampleData(user);
  await openScreen(page, `/statement?contactId=${contactId}`, "Statement");

  await expectAccessibleSheet(page, "Hours only");
  await expectAccessibleSheet(page, "Choose");
  await expectAccessibleSheet(page, /is estimated, and left out/);
});

for (const path of ["/add?title=Trains&url=https://example.com", "/share?title=Trains", "/timer"]) {
  test(`the sheet that ${path} opens is accessible`, async ({ page }) => {
    await expectAccessibleDialog(page, () => openPath(page, path));
  });
}

test("the sheets of Tasks and Calendar are accessible", async ({ page, user }) => {
  await user.pushRows("tasks", Array(30).fill({ title: "Task", dueDate: NOON_ZONE.today }));

  await openScreen(page, "/calendar", "Calendar");
  await expectAccessibleSheet(page, /^30 all-day or due/);

  await openScreen(page, "/tasks", "Tasks");
  await expectAccessibleSheet(page, "Context");
  await expectAccessibleSheet(page, /^Status/);
  await expectAccessibleSheet(page, "More actions");
  await page.getByRole("button", { name: "Add task" }).tap();
  await expect(page.getByRole("dialog")).toHaveAttribute("aria-modal", "true");
  await expectAccessibleDialog(page, async () => {
    await submitQuickAdd(page, "One more");
    await expect(page.getByText("You have 30 open tasks")).toBeInViewport();
  });
});

test("the sheets of Contexts and Team are accessible", async ({ page, user }) => {
  await createSampleData(user);

  await openScreen(page, "/contexts", "Contexts");
  await expectAccessibleSheet(page, "New context");
  await expectAccessibleSheet(page, "Actions for Context green", "Delete");

  await openScreen(page, "/team", "Studio North");
  await expectAccessibleSheet(page, "Invite");
  await expectAccessibleSheet(page, "More actions", "Rename team");
  await expectAccessibleSheet(page, /^Jonas Berg/);
});

test("the sheets of Settings and Import are accessible", async ({ page }) => {
  await openScreen(page, "/settings", "Settings");
  await expectAccessibleSheet(page, /^Name/);
  await expectAccessibleSheet(page, /^Language/);
  await expectAccessibleSheet(page, /^Working hours/);
  await expectAccessibleSheet(page, /^Working days/);

  await openScreen(page, "/import", "Import");
  await expectAccessibleSheet(page, /^Todoist/);
});

test("the sheets for files are accessible", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Relaunch" }]);

  await createFile(page, "Proposal.pdf", "Draft");
  await expectAccessibleSheet(page, "New version");
  await expectAccessibleSheet(page, "More actions");

  await openScreen(page, `/task/${taskId}`, "Relaunch");
  await expectAccessibleSheet(page, "Attach a file", "From your Daybranch files");
});

test("the image viewer is accessible", async ({ page, user }) => {
  const buffer = await readFile(IMAGE_PATH);
  const [taskId] = await user.pushRows("tasks", [{ title: "Relaunch" }]);
  await openScreen(page, `/task/${taskId}`, "Relaunch");
  for (const name of ["Front.png", "Rear.png"]) {
    await page.getByRole("button", { name: "Attach a file" }).tap();
    await chooseFile(page, { name, mimeType: "image/png", buffer });
    await expect(getFileRow(page, name).locator("img")).toBeVisible();
  }
  await waitForUploads(page);

  await expectAccessibleDialog(page, () => getFileRow(page, "Front.png").tap());
});
