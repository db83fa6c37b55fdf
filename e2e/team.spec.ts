import type { Page } from "@playwright/test";

import type { ApiUser } from "./support/api-user";
import { createTeammate, createUser, expect, test, waitForMailLink } from "./support/fixtures";

/** Chooses `label` in the open menu, then in the confirmation that follows. */
async function chooseAndConfirm(page: Page, label: string) {
  await page.getByRole("button", { name: label }).tap();
  const confirmation = page.getByRole("dialog").filter({ hasText: "Cancel" });
  await confirmation.getByRole("button", { name: label }).tap();
}

/** Creates a teammate to whom `owner` has assigned the task "Budget". */
async function createAssignment(owner: ApiUser) {
  const jonas = await createTeammate(owner);
  const [taskId] = await owner.pushRows("tasks", [{ title: "Budget", assigneeId: jonas.id }]);
  return { jonas, taskId };
}

async function removeAssignee(page: Page) {
  await page.goto("/team");
  await page.getByText("1 open task from you").tap();
  await chooseAndConfirm(page, "Remove from team");
}

async function transferOwnership(page: Page) {
  await page.goto("/team");
  await page.getByRole("button", { name: "Jonas Berg" }).tap();
  await chooseAndConfirm(page, "Make owner");
}

test("a new team lists the invitation that its owner sends", async ({ page, user }) => {
  await user.confirmEmail();
  await page.goto("/team");

  await page.getByRole("button", { name: "Create a team" }).tap();
  await page.getByRole("textbox", { name: "Team name" }).fill("Studio North");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Invite a colleague" }).tap();
  await page.getByRole("textbox", { name: "E-mail" }).fill(`invited-by-${user.email}`);
  await page.getByRole("button", { name: "Send invitation" }).tap();

  await expect(page.getByText("Invited today")).toBeVisible();
});

test("an invitee joins through the e-mailed link", async ({ page, user, openDevice }) => {
  const jonas = await createUser({ displayName: "Jonas Berg" });
  await Promise.all([user.confirmEmail(), jonas.confirmEmail()]);
  const team = await user.sendRequest("POST", "/teams", { name: "Studio North" });
  await user.sendRequest("POST", `/teams/${team.id}/invitations`, { email: jonas.email });
  await page.goto("/team");

  const jonasPage = await openDevice(jonas, await waitForMailLink(jonas.email, "/team"));
  await jonasPage.getByRole("button", { name: "Accept" }).tap();

  await expect(jonasPage.getByText("Jonas Berg (you)")).toBeVisible();
  await expect(jonasPage).toHaveURL(`/team?teamId=${team.id}`);
  await expect(page.getByRole("button", { name: "Jonas Berg" })).toBeVisible();
});

test("a removed member's device drops the task with its comments", async ({
  page,
  user,
  openDevice,
}) => {
  const { jonas, taskId } = await createAssignment(user);
  await user.pushRows("comments", [{ taskId, body: "Confidential figures" }]);
  const jonasPage = await openDevice(jonas, `/task/${taskId}`);
  await expect(jonasPage.getByText("Confidential figures")).toBeVisible();
  const readStorage = async () =>
    JSON.stringify(await jonasPage.context().storageState({ indexedDB: true }));

  await removeAssignee(page);

  await expect(jonasPage.getByText("no longer exists")).toBeVisible();
  await expect.poll(readStorage).not.toContain("Confidential figures");
});

test("a removed member keeps the logged hours", async ({ page, user, openDevice }) => {
  const { jonas, taskId } = await createAssignment(user);
  await jonas.pushRows("diaryEntries", [
    { taskId, start: "2026-03-04T09:00:00.000Z", end: "2026-03-04T11:00:00.000Z" },
  ]);

  await removeAssignee(page);

  await expect.poll(() => jonas.pullRows("diaryEntries")).toMatchObject([{ taskTitle: "Budget" }]);
  const jonasPage = await openDevice(jonas, "/reports?date=2026-03-04");
  await expect(jonasPage.getByText("2 h", { exact: true }).first()).toBeVisible();
});

test("a team's new name reaches its member", async ({ page, user }) => {
  const jonas = await createTeammate(user);
  await page.goto("/team");

  await page.getByRole("button", { name: "More actions" }).tap();
  await page.getByRole("button", { name: "Rename team" }).tap();
  await page.getByRole("textbox", { name: "Team name" }).fill("Studio South");
  await page.getByRole("button", { name: "Save" }).tap();

  await expect.poll(() => jonas.pullRows("teams")).toMatchObject([{ name: "Studio South" }]);
});

test("an owner transfers the team to a member", async ({ page, user }) => {
  const jonas = await createTeammate(user);

  await transferOwnership(page);

  await expect.poll(() => jonas.pullRows("teams")).toMatchObject([{ ownerId: jonas.id }]);
});

test("a former owner can leave the team", async ({ page, user }) => {
  await createTeammate(user);
  await transferOwnership(page);

  await page.getByRole("button", { name: "More actions" }).tap();
  await chooseAndConfirm(page, "Leave team");

  await expect(page.getByRole("button", { name: "Create a team" })).toBeVisible();
});
