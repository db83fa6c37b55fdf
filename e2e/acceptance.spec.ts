// The core flows on the web. The *.acceptance.test.tsx screen tests cover them for the phones.
import { saveEntryTimes } from "./pages/diary";
import { createFile, downloadVersion, pickFile, waitForUploads } from "./pages/files";
import { addTask, closeQuickAdd, getQuickAddInput, submitQuickAdd } from "./pages/quick-add";
import { dragTaskToHour, getBlock, getDayTaskTitle } from "./pages/schedule";
import { getTaskTitles, getTitleIndent, openTaskAttribute } from "./pages/tasks";
import { createTeammate, expect, test, waitForMailLink } from "./support/fixtures";
import {
  listNotifications,
  openWithNotifications,
  pressNotification,
} from "./support/notifications";

test("a new account shows the empty state and 0/30", async ({ page }) => {
  await page.goto("/tasks");

  await expect(page.getByText("No tasks yet")).toBeVisible();
  await expect(page.getByText("0/30 open")).toBeVisible();
});

test("a subtask is nested in Tree view and listed in Flat view", async ({ page }) => {
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Add task" }).click();
  await submitQuickAdd(page, "A");
  await page.getByText("Subtask of…").click();
  await page.getByRole("dialog").last().getByText("A", { exact: true }).click();
  await submitQuickAdd(page, "A1");
  await closeQuickAdd(page);

  await expect(getTaskTitles(page)).toHaveText(["A", "A1"]);
  expect(await getTitleIndent(page, "A1")).toBeGreaterThan(await getTitleIndent(page, "A"));

  await page.getByText("Flat", { exact: true }).click();
  await expect.poll(() => getTitleIndent(page, "A1")).toBe(await getTitleIndent(page, "A"));
});

test("a free user's 31st task is blocked with the upgrade prompt", async ({ page, user }) => {
  await user.pushRows("tasks", Array(30).fill({ title: "Task" }));
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Add task" }).click();
  await submitQuickAdd(page, "One more");

  await expect(page.getByText("You have 30 open tasks")).toBeVisible();
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(getQuickAddInput(page)).toHaveValue("One more");
  expect(await user.pullRows("tasks")).toHaveLength(30);
});

test("a task dragged onto 10:00 is a block until 11:00 everywhere", async ({
  page,
  user,
  openDevice,
}) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  const otherPage = await openDevice(user);
  await page.goto("/");

  await dragTaskToHour(page, "Report", "10:00");

  await expect(getBlock(page, "Report, 10:00 – 11:00")).toBeVisible();
  await expect(getBlock(otherPage, "Report, 10:00 – 11:00")).toBeVisible();

  await page.getByRole("tab", { name: "Calendar" }).tap();

  await expect(page.getByRole("button", { name: "Go to today" })).toBeVisible();
  await expect(getBlock(page, "Report, 10:00 – 11:00")).toBeVisible();
});

test("filtering by a context shows the tasks of its descendants", async ({ page, user }) => {
  const [workId] = await user.pushRows("contexts", [{ name: "Work" }]);
  const [mainId] = await user.pushRows("contexts", [{ name: "Main", parentId: workId }]);
  await user.pushRows("tasks", [{ title: "In Main", contextId: mainId }, { title: "Elsewhere" }]);
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Context" }).click();
  await page.getByRole("button", { name: "Work", exact: true }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getTaskTitles(page)).toHaveText(["In Main"]);
});

test("progress and completion each write a diary entry", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft", percentDone: 40 }]);
  await page.goto(`/task/${taskId}`);

  await page.getByRole("button", { name: "40%" }).click();
  await page.getByRole("slider", { name: "Percent done" }).fill("60");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("slider", { includeHidden: true })).toHaveCount(0);
  await page.getByRole("checkbox", { name: "Complete Draft" }).click();
  await expect(page.getByText("100%").filter({ visible: true })).toBeVisible();
  await page.goto("/diary");

  await expect(page.getByText("40% → 60%")).toHaveCount(1);
  await expect(page.getByText("Completed", { exact: true })).toHaveCount(1);
  await expect.poll(() => user.pullRows("diaryEntries")).toHaveLength(2);
});

test("each tab of a contact lists its one task", async ({ page, user }) => {
  const [contactId] = await user.pushRows("contacts", [{ name: "Bea" }]);
  await user.pushRows("tasks", [
    { title: "Send the offer", contactId, contactRole: "for_them" },
    { title: "Sign the contract", contactId, contactRole: "by_them" },
  ]);
  const taskTitles = page.getByTestId("task-title").filter({ visible: true });
  await page.goto("/contacts");

  await page.getByRole("button", { name: "Bea" }).tap();
  await expect(taskTitles).toHaveText(["Send the offer"]);

  await page.getByText("For me · 1").tap();
  await expect(taskTitles).toHaveText(["Sign the contract"]);
});

test(
  "an assignment and its acceptance each reach the other user",
  { tag: "@notifications" },
  async ({ page, user, openDevice }) => {
    const jonas = await createTeammate(user);
    const [taskId] = await user.pushRows("tasks", [{ title: "Budget" }]);
    const jonasPage = await openDevice(jonas, "about:blank");
    await openWithNotifications(jonasPage, "/messages");
    await expect(jonasPage.getByText("Ana Novak invited you to Studio North")).toBeVisible();

    await page.goto(`/task/${taskId}`);
    await openTaskAttribute(page, "Assign");
    await page.getByRole("button", { name: "Jonas Berg" }).tap();

    await expect(jonasPage.getByText("Ana Novak assigned you Budget")).toBeVisible();
    await expect
      .poll(() => listNotifications(jonasPage))
      .toEqual([{ title: "Budget", body: "Ana Novak assigned you Budget" }]);

    await page.goto("/messages");
    await pressNotification(jonasPage);
    await expect(jonasPage).toHaveURL(`/task/${taskId}`);
    await jonasPage.getByRole("button", { name: "Accept" }).tap();

    await expect(page.getByText("Jonas Berg accepted Budget")).toBeVisible();
  },
);

test("a new version joins the history and version 1 still downloads", async ({ page }) => {
  await createFile(page, "F.pdf", "first draft");

  await pickFile(page, "New version", "F.pdf", "second draft");

  await expect(page.getByText("Version 2", { exact: true })).toBeVisible();
  await expect(page.getByText("Version 1", { exact: true })).toBeVisible();
  await waitForUploads(page);
  expect(await downloadVersion(page, 1)).toEqual({ name: "F.pdf", text: "first draft" });
});

test("a task added offline reaches the web version after reconnecting", async ({
  page,
  user,
  openDevice,
}) => {
  const otherPage = await openDevice(user);
  await page.goto("/");
  await expect(page.getByText("Nothing planned — add a task")).toBeVisible();
  await page.context().setOffline(true);

  await addTask(page, "Buy stamps");

  await expect(page.getByText("Offline — changes will sync")).toBeVisible();
  await expect(getDayTaskTitle(page, "Buy stamps")).toBeVisible();
  await expect(getDayTaskTitle(otherPage, "Buy stamps")).toBeHidden();

  await page.context().setOffline(false);

  await expect(getDayTaskTitle(otherPage, "Buy stamps")).toBeVisible();
  await expect(page.getByText("Offline — changes will sync")).toBeHidden();
});

test("the e-mailed link enables the trial button", async ({ page, user, openDevice }) => {
  const trialButton = page.getByRole("button", { name: "Start your free month" });
  await page.goto("/plan");
  await expect(trialButton).toBeDisabled();

  const mailPage = await openDevice(user, await waitForMailLink(user.email, "/confirm"));
  await mailPage.getByRole("button", { name: "Confirm e-mail" }).tap();

  await expect(trialButton).toBeEnabled();
});

test("an entry that ends before it starts is not saved", async ({ page, user }) => {
  await page.goto("/diary");

  await page.getByRole("button", { name: "Add entry" }).click();
  await saveEntryTimes(page, "10:00", "09:00");

  await expect(page.getByText("The end must be after the start")).toBeVisible();
  expect(await user.pullRows("diaryEntries")).toEqual([]);
});
