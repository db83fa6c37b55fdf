import type { Page } from "@playwright/test";

import { createTeammate, createUser, expect, test, waitForMailLink } from "./support/fixtures";

/** Chooses `label` in the open menu, then in the confirmation that follows. */
async function chooseAndConfirm(page: Page, label: string) {
  await page.getByRole("button", { name: label }).tap();
  const confirmation = page.getByRole("dialog").filter({ hasText: "Cancel" });
  await confirmation.getByRole("button", { name: label }).tap();
}

test("an invitee follows the e-mailed link and joins a new team", async ({
  page,
  user,
  openDevice,
}) => {
  const jonas = await createUser({ displayName: "Jonas Berg" });
  await Promise.all([user.confirmEmail(), jonas.confirmEmail()]);
  await page.goto("/team");

  await page.getByRole("button", { name: "Create a team" }).tap();
  await page.getByRole("textbox", { name: "Team name" }).fill("Studio North");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Invite a colleague" }).tap();
  await page.getByRole("textbox", { name: "E-mail" }).fill(jonas.email);
  await page.getByRole("button", { name: "Send invitation" }).tap();
  await expect(page.getByText("Invited today")).toBeVisible();
  const jonasPage = await openDevice(jonas, await waitForMailLink(jonas.email, "/team"));
  await jonasPage.getByRole("button", { name: "Accept" }).tap();

  await expect(jonasPage.getByText("Jonas Berg (you)")).toBeVisible();
  await expect(page.getByRole("button", { name: "Jonas Berg" })).toBeVisible();
});

test("a removed member loses the task and its comments, and keeps the logged hours", async ({
  page,
  user,
  openDevice,
}) => {
  const jonas = await createTeammate(user);
  const [taskId] = await user.pushRows("tasks", [{ title: "Budget", assigneeId: jonas.id }]);
  await user.pushRows("comments", [{ taskId, body: "Confidential figures" }]);
  await jonas.pushRows("diaryEntries", [
    { taskId, start: "2026-03-04T09:00:00.000Z", end: "2026-03-04T11:00:00.000Z" },
  ]);
  const jonasPage = await openDevice(jonas, `/task/${taskId}`);
  await expect(jonasPage.getByText("Confidential figures")).toBeVisible();
  const readStorage = async () =>
    JSON.stringify(await jonasPage.context().storageState({ indexedDB: true }));

  await page.goto("/team");
  await page.getByText("1 open task from you").tap();
  await chooseAndConfirm(page, "Remove from team");

  await expect(jonasPage.getByText("no longer exists")).toBeVisible();
  await expect.poll(readStorage).not.toContain("Confidential figures");
  expect(await jonas.pullRows("diaryEntries")).toMatchObject([{ taskTitle: "Budget" }]);
  await jonasPage.goto("/reports?date=2026-03-04");
  await expect(jonasPage.getByText("2 h", { exact: true }).first()).toBeVisible();
});

test("an owner renames the team, hands it over and leaves", async ({ page, user }) => {
  const jonas = await createTeammate(user);
  await page.goto("/team");

  await page.getByRole("button", { name: "More actions" }).tap();
  await page.getByRole("button", { name: "Rename team" }).tap();
  await page.getByRole("textbox", { name: "Team name" }).fill("Studio South");
  await page.getByRole("button", { name: "Save" }).tap();
  await page.getByRole("button", { name: "Jonas Berg" }).tap();
  await chooseAndConfirm(page, "Make owner");
  await page.getByRole("button", { name: "More actions" }).tap();
  await chooseAndConfirm(page, "Leave team");

  await expect(page.getByRole("button", { name: "Create a team" })).toBeVisible();
  expect(await jonas.pullRows("teams")).toMatchObject([
    { name: "Studio South", ownerId: jonas.id },
  ]);
});
