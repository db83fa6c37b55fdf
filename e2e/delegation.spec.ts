import type { Page } from "@playwright/test";

import { downloadVersion, getFileRow, pickFile } from "./pages/files";
import type { ApiUser } from "./support/api-user";
import { createTeammate, expect, test } from "./support/fixtures";

async function createAssignment(owner: ApiUser) {
  const jonas = await createTeammate(owner);
  const [taskId] = await owner.pushRows("tasks", [
    { title: "Logo", assigneeId: jonas.id, estimatedMinutes: 480 },
  ]);
  return { jonas, taskId };
}

async function writeComment(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Write a comment" }).fill(text);
  await page.getByRole("button", { name: "Send comment" }).tap();
}

test("work is delivered, sent back and revised with each side offline in turn", async ({
  page,
  user,
  openDevice,
}) => {
  const { jonas, taskId } = await createAssignment(user);
  await jonas.pushRows("diaryEntries", [
    { taskId, start: "2026-03-04T09:00:00.000Z", end: "2026-03-04T11:00:00.000Z" },
  ]);
  await jonas.pushRows("users", [{ id: jonas.id, estimateOnCompletion: false }]);
  const jonasPage = await openDevice(jonas, `/task/${taskId}`);
  await page.goto(`/task/${taskId}`);
  await jonasPage.getByRole("button", { name: "Accept", exact: true }).tap();

  await test.step("the assignee delivers offline", async () => {
    await jonasPage.context().setOffline(true);
    await pickFile(jonasPage, "Add a file to the comment", "logo.pdf", "First");
    await writeComment(jonasPage, "Here it is");
    await jonasPage.getByRole("checkbox").first().tap();
    await jonasPage.context().setOffline(false);
    await expect(getFileRow(page, "logo.pdf")).toBeVisible();
    await expect(page.getByText("2 h of 8 h estimated")).toBeVisible();
  });

  await test.step("the owner asks for changes offline", async () => {
    await page.context().setOffline(true);
    await page.getByRole("button", { name: "Ask for changes" }).tap();
    await page.getByRole("textbox", { name: "What should change?" }).fill("A darker green");
    await page.getByRole("button", { name: "Reopen and send" }).tap();
    await page.context().setOffline(false);
    await expect(jonasPage.getByText("A darker green")).toBeVisible();
  });

  await test.step("the assignee sends a new version", async () => {
    await pickFile(jonasPage, "Add a file to the comment", "logo.pdf", "Second");
    await jonasPage.getByRole("button", { name: "New version" }).tap();
    await writeComment(jonasPage, "Darker now");
    await getFileRow(page, "logo.pdf · v2").last().tap();
    expect(await downloadVersion(page, 2)).toMatchObject({ text: "Second" });
  });
});

test("the message of a comment opens the task at that comment", async ({ page, user }) => {
  const { jonas, taskId } = await createAssignment(user);
  const earlierComments = Array.from({ length: 40 }, (_, index) => ({ taskId, body: `${index}` }));
  await user.pushRows("comments", earlierComments);
  await jonas.pushRows("comments", [{ taskId, body: "Which green?" }]);
  await page.goto("/messages");

  await page.getByRole("button", { name: /commented on/ }).tap();

  await expect(page.getByRole("textbox", { name: "Write a comment" })).toBeVisible();
  await expect(page.getByText("Which green?").filter({ visible: true })).toBeInViewport();
});
