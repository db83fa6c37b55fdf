import { range } from "es-toolkit";

import { dragTaskHandle, getTaskTitle, getTaskTitles, swipeTask } from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import { getCenter, startTouch } from "./support/touch";

test.use({ reducedMotion: "no-preference" });

/** Longer than the delay between two steps of an auto-scroll. */
const AUTO_SCROLL_STOP_MS = 300;

function buildTasks(titles: string[]) {
  return titles.map((title, index) => ({ title, sortOrder: index * 1024 }));
}

test("a task dragged from the end to the start stays there after a reload", async ({
  page,
  user,
}) => {
  await user.pushRows("tasks", buildTasks(["A", "B", "C"]));
  await page.goto("/tasks");

  await dragTaskHandle(page, "C", "A");
  await expect(page.getByText("Task moved")).toBeVisible();
  await page.reload();

  await expect(getTaskTitles(page)).toHaveText(["C", "A", "B"]);
});

test("a parent dragged under another task takes its subtasks along", async ({ page, user }) => {
  const [parentId, targetId] = await user.pushRows("tasks", buildTasks(["A", "B"]));
  await user.pushRows(
    "tasks",
    buildTasks(["A1", "A2"]).map((task) => ({ ...task, parentId })),
  );
  await page.goto("/tasks");

  await dragTaskHandle(page, "A", "B", 18);

  await expect(getTaskTitles(page)).toHaveText(["B", "A", "A1", "A2"]);
  await expect
    .poll(() => user.pullRows("tasks"))
    .toContainEqual(expect.objectContaining({ title: "A", parentId: targetId }));
});

test.describe("in UTC", () => {
  test.use({ timezoneId: "UTC" });

  test("a task dropped on a mini-calendar day is scheduled there", async ({ page, user }) => {
    await user.pushRows("tasks", buildTasks(["A"]));
    await page.goto("/tasks");
    await page.getByRole("button", { name: "Show calendar" }).click();
    await page.getByRole("button", { name: "Next month" }).click();

    const touch = await startTouch(page, await getCenter(getTaskTitle(page, "A")));
    await expect(page.getByTestId("floating-card")).toBeVisible();
    await touch.moveTo(await getCenter(page.getByText("15", { exact: true })));
    await touch.release();

    await expect
      .poll(() => user.pullRows("tasks"))
      .toMatchObject([{ scheduledStart: expect.stringContaining("-15T09:00") }]);
  });
});

test("a swipe to the right completes a task", async ({ page, user }) => {
  await user.pushRows("tasks", buildTasks(["A"]));
  await page.goto("/tasks");

  await swipeTask(page, "A", 120);

  await expect(page.getByRole("checkbox", { name: "Reopen A" })).toBeChecked();
});

test("Undo of a swipe to the left restores the subtasks that the server deleted", async ({
  page,
  user,
}) => {
  const [parentId] = await user.pushRows("tasks", buildTasks(["A"]));
  await user.pushRows("tasks", [{ title: "A1", parentId, sortOrder: 0 }]);
  const countDeletedTasks = async () =>
    (await user.pullRows("tasks")).filter((task) => task.deletedAt).length;
  await page.goto("/tasks");

  await swipeTask(page, "A", -120);
  await expect.poll(countDeletedTasks).toBe(2);
  await page.getByRole("button", { name: "Undo" }).click();

  await expect.poll(countDeletedTasks).toBe(0);
  await expect(getTaskTitles(page)).toHaveText(["A", "A1"]);
});

test("an auto-scroll that has reached the last mounted row resumes with the next ones", async ({
  page,
  user,
}) => {
  await user.pushRows("tasks", buildTasks(range(20).map((index) => `T${index}`)));
  await page.goto("/tasks");
  await expect(getTaskTitles(page)).toHaveCount(20);
  const list = page.getByTestId("task-list");
  const { y, height } = await list.boundingBox();
  // A phone scrolls on its UI thread, so it can outrun the rendering. A browser needs this limit.
  const heightLimit = await page.addStyleTag({
    content: `[data-testid=task-list] > * { min-height: 0 !important; max-height: ${height + 100}px }`,
  });
  const start = await getCenter(page.getByRole("button", { name: "Move T0", exact: true }));
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y + 20 });
  await expect(page.getByText("Not a subtask")).toBeVisible();
  await touch.moveTo({ x: start.x, y: y + height - 60 });
  await touch.moveTo({ x: start.x, y: y + height - 4 });
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(100);
  await page.waitForTimeout(AUTO_SCROLL_STOP_MS);

  await heightLimit.evaluate((element: Element) => element.remove());

  await expect(getTaskTitle(page, "T19")).toBeInViewport();
});

test("a slow drag to the bottom edge starts the auto-scroll", async ({ page, user }) => {
  await user.pushRows("tasks", buildTasks(range(20).map((index) => `T${index}`)));
  await page.goto("/tasks");
  const list = page.getByTestId("task-list");
  const { x, y } = await getCenter(page.getByRole("button", { name: "Move T0", exact: true }));
  const listBox = await list.boundingBox();
  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y + 20 });
  await expect(page.getByText("Not a subtask")).toBeVisible();

  await touch.moveTo({ x, y: listBox.y + listBox.height - 50 }, { stepMs: 100 });
  await touch.moveTo({ x, y: listBox.y + listBox.height - 4 }, { stepMs: 100 });

  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
});

test("a task held at the bottom edge scrolls the list and drops far below", async ({
  page,
  user,
}) => {
  await user.purchasePremium();
  await user.pushRows("tasks", buildTasks(range(45).map((index) => `Task ${index}`)));
  await page.goto("/tasks");
  // A list never unmounts its first ten rows.
  const { x, y } = await getCenter(page.getByRole("button", { name: "Move Task 10" }));
  const list = await page.getByTestId("task-list").boundingBox();

  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y + 20 });
  await expect(page.getByText("Not a subtask")).toBeVisible();
  await touch.moveTo({ x, y: list.y + list.height - 10 }, { stepMs: 10 });
  // The list scrolls one step per render, so only the test's own timeout bounds the whole distance.
  await expect(getTaskTitle(page, "Task 44")).toBeInViewport({ timeout: 0 });
  await expect(page.getByText("Not a subtask")).toBeVisible();
  await touch.release();

  await expect(page.getByText("Task moved")).toBeVisible();
  await expect(getTaskTitle(page, "Task 10")).toBeInViewport();
});

test("the checkbox that selects a task is large enough for a thumb", async ({ page, user }) => {
  await user.pushRows("tasks", buildTasks(["A"]));
  await page.goto("/tasks");

  await page.getByRole("button", { name: "More actions" }).tap();
  await page.getByRole("button", { name: /^Select/ }).tap();

  const checkbox = page.getByRole("checkbox", { name: "A", exact: true });
  expect(await checkbox.boundingBox()).toMatchObject({ width: 44, height: 44 });
});

test("an expanded parent at the end of a long list moves up by one row", async ({ page, user }) => {
  const taskIds = await user.pushRows("tasks", buildTasks(range(20).map((index) => `T${index}`)));
  const subtasks = buildTasks(["A", "B", "C", "D", "E"]);
  await user.pushRows(
    "tasks",
    subtasks.map((task) => ({ ...task, parentId: taskIds.at(-1) })),
  );
  await page.goto("/tasks");
  await expect(async () => {
    await getTaskTitles(page).last().scrollIntoViewIfNeeded();
    await expect(getTaskTitle(page, "E")).toBeInViewport({ timeout: 200 });
  }).toPass();

  await dragTaskHandle(page, "T19", "T18");

  await expect(getTaskTitles(page)).toContainText(["T17", "T19", "E", "T18"]);
});

test("the menu of a long press stays open when the touch ends", async ({ page, user }) => {
  await user.pushRows("tasks", buildTasks(["A"]));
  await page.goto("/tasks");
  const touch = await startTouch(page, await getCenter(getTaskTitle(page, "A")));
  await expect(page.getByRole("dialog")).toBeVisible();

  await touch.release();
  await page.getByRole("button", { name: "Delete", exact: true }).tap();

  await expect(getTaskTitles(page)).toHaveCount(0);
});
