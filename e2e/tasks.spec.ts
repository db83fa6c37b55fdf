import { closeQuickAdd, getQuickAddInput, submitQuickAdd } from "./pages/quick-add";
import {
  dragTaskHandle,
  getTaskTitle,
  getTaskTitles,
  getTitleIndent,
  swipeTask,
} from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import { getCenter, startTouch } from "./support/touch";

function buildTasks(titles: string[]) {
  return titles.map((title, index) => ({ title, sortOrder: index * 1024 }));
}

test("check 1: a new account shows the empty state and 0/30", async ({ page }) => {
  await page.goto("/tasks");

  await expect(page.getByText("No tasks yet")).toBeVisible();
  await expect(page.getByText("0/30 open")).toBeVisible();
});

test("check 2: a subtask is nested in Tree view and listed in Flat view", async ({ page }) => {
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Add task" }).click();
  await submitQuickAdd(page, "A");
  await page.getByText("No parent").click();
  await page.getByRole("dialog").last().getByText("A", { exact: true }).click();
  await submitQuickAdd(page, "A1");
  await closeQuickAdd(page);

  await expect(getTaskTitles(page)).toHaveText(["A", "A1"]);
  expect(await getTitleIndent(page, "A1")).toBeGreaterThan(await getTitleIndent(page, "A"));

  await page.getByText("Flat", { exact: true }).click();
  await expect.poll(() => getTitleIndent(page, "A1")).toBe(await getTitleIndent(page, "A"));
});

test("check 3: a free user's 31st task is blocked with the upgrade prompt", async ({
  page,
  user,
}) => {
  await user.pushRows("tasks", buildTasks(Array(30).fill("Task")));
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Add task" }).click();
  await submitQuickAdd(page, "One more");

  await expect(page.getByText("You have 30 open tasks")).toBeVisible();
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(getQuickAddInput(page)).toHaveValue("One more");
  expect(await user.pullRows("tasks")).toHaveLength(30);
});

test("check 5: filtering by a context shows the tasks of its descendants", async ({
  page,
  user,
}) => {
  const [workId] = await user.pushRows("contexts", [{ name: "Work" }]);
  const [mainId] = await user.pushRows("contexts", [{ name: "Main", parentId: workId }]);
  await user.pushRows("tasks", [{ title: "In Main", contextId: mainId }, { title: "Elsewhere" }]);
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Context" }).click();
  await page.getByRole("button", { name: "Work", exact: true }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getTaskTitles(page)).toHaveText(["In Main"]);
});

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
