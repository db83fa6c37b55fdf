import {
  chooseFile,
  createFile,
  downloadVersion,
  getFileRow,
  IMAGE_PATH,
  pickFile,
  waitForUploads,
} from "./pages/files";
import { createTeammate, expect, test } from "./support/fixtures";

test("a Cyrillic name and the bytes survive an upload and a download", async ({ page }) => {
  await createFile(page, "отчёт.pdf", "итоги года");

  expect(await downloadVersion(page, 1)).toEqual({ name: "отчёт.pdf", text: "итоги года" });
});

test("an offline upload waits, survives a restart and resumes", async ({ page, context }) => {
  await page.goto("/files");
  await expect(page.getByText("No files yet")).toBeVisible();
  await context.setOffline(true);
  await pickFile(page, "Upload a file", "Notes.pdf", "written offline");
  await expect(page.getByText("Waiting to upload")).toBeVisible();

  await page.goto("about:blank");
  await context.setOffline(false);
  await page.goto("/files");

  await getFileRow(page, "Notes.pdf").tap();
  expect(await downloadVersion(page, 1)).toEqual({ name: "Notes.pdf", text: "written offline" });
});

test("a downloaded version opens offline after a reload", async ({ page, user, openDevice }) => {
  await createFile(page, "Brief.pdf", "read on the train");
  const otherPage = await openDevice(user, "/files");
  await getFileRow(otherPage, "Brief.pdf").tap();
  await downloadVersion(otherPage, 1);

  await otherPage.reload();
  await expect(otherPage.getByText("On this device")).toBeVisible();
  await otherPage.context().setOffline(true);

  expect(await downloadVersion(otherPage, 1)).toMatchObject({ text: "read on the train" });
});

test("deleting an old version keeps the current one", async ({ page, user }) => {
  await createFile(page, "F.pdf", "first draft");
  await pickFile(page, "New version", "F.pdf", "second draft");
  // The new version pushes the old one down, and the end of the upload moves both up.
  await expect(page.getByText("Version 2", { exact: true })).toBeVisible();
  await waitForUploads(page);

  await page.getByRole("button", { name: /^Version 1/ }).tap();
  await page.getByRole("button", { name: "Delete this version" }).tap();
  await page.getByRole("button", { name: "Delete", exact: true }).tap();

  await expect.poll(() => user.pullRows("fileVersions")).toMatchObject([{ version: 2 }]);
});

test("an assignee downloads a file attached to their task", async ({ page, user, openDevice }) => {
  const assignee = await createTeammate(user);
  const [taskId] = await user.pushRows("tasks", [{ title: "Review", assigneeId: assignee.id }]);
  await page.goto(`/task/${taskId}`);
  await pickFile(page, "Attach a file", "Brief.pdf", "for review");

  const assigneePage = await openDevice(assignee, `/task/${taskId}`);
  await getFileRow(assigneePage, "Brief.pdf").tap();

  expect(await downloadVersion(assigneePage, 1)).toEqual({ name: "Brief.pdf", text: "for review" });
});

test("an uploaded image is previewed from a blob", async ({ page }) => {
  await page.goto("/files");
  await page.getByRole("button", { name: "Upload a file" }).tap();
  await chooseFile(page, IMAGE_PATH);
  await expect(getFileRow(page, "favicon.png")).toBeVisible();
  await waitForUploads(page);

  await getFileRow(page, "favicon.png").tap();

  const image = page.locator("img[src^='blob:']");
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});
