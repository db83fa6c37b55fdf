import { randomUUID } from "node:crypto";

import { getTaskTitle, swipeTask } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

const DEPTH = 1500;

test("a chain 1,500 deep opens at both ends and is deleted as a whole", async ({ page, user }) => {
  const taskIds = Array.from({ length: DEPTH }, () => randomUUID());
  await user.purchasePremium();
  await user.pushRows(
    "tasks",
    taskIds.map((id, depth) => ({ id, title: `Level ${depth}`, parentId: taskIds[depth - 1] })),
  );

  await page.goto(`/task/${taskIds.at(-1)}`);
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Level 1499");
  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByRole("tab", { name: "Tasks" }).tap();
  await expect(page.getByText("1500 open")).toBeVisible();
  await expect(getTaskTitle(page, "Level 0")).toBeInViewport();

  const pushResponse = page.waitForResponse((response) => response.request().method() === "POST");
  await swipeTask(page, "Level 0", -120);
  await pushResponse;

  await expect(page.getByText("0 open", { exact: true })).toBeVisible();
  expect((await user.pullRows("tasks")).filter((task) => !task.deletedAt)).toEqual([]);
});
