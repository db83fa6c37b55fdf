// These tests need the production build: React Compiler, which keeps props stable, skips Jest.
import type { Page } from "@playwright/test";
import { range } from "es-toolkit";

import { waitForIdle } from "./benchmark/timing";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

/** Collects, in `window.renderedTaskIds`, the task of each component that renders again. */
function recordRenderedTasks(page: Page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    window.renderedTaskIds = new Set();
    // React reports each commit to this hook of its developer tools.
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId, root) => {
        const fibers = [root.current];
        for (const { alternate, child, flags, memoizedProps: props } of fibers) {
          const taskId = props?.taskId ?? props?.task?.id;
          if (taskId && flags & PERFORMED_WORK_FLAG) {
            window.renderedTaskIds.add(taskId);
          }
          if (child === alternate?.child) {
            continue;
          }
          for (let fiber = child; fiber; fiber = fiber.sibling) {
            fibers.push(fiber);
          }
        }
      },
    };
  });
}

for (const path of ["/", "/tasks"]) {
  test(`completing a task on ${path} renders only its row and its ancestors`, async ({
    page,
    user,
  }) => {
    const [parentId] = await user.pushRows("tasks", [{ title: "Parent" }, { title: "Other" }]);
    const [childId] = await user.pushRows("tasks", [
      { title: "Child", parentId },
      { title: "Sibling", parentId },
    ]);
    await recordRenderedTasks(page);
    await page.goto(path);
    await expect(page.getByText("Sibling")).toBeVisible();
    await waitForIdle(page);
    await page.evaluate(() => window.renderedTaskIds.clear());

    await page.getByRole("checkbox", { name: "Complete Child" }).tap();
    await expect(page.getByRole("checkbox", { name: "Reopen Child" })).toBeVisible();
    await waitForIdle(page);

    const renderedTaskIds = await page.evaluate(() => [...window.renderedTaskIds]);
    expect(new Set(renderedTaskIds)).toEqual(new Set([parentId, childId]));
  });
}

test("a long list stays virtualized after its rows change height", async ({ page, user }) => {
  await user.purchasePremium();
  const [parentId] = await user.pushRows("tasks", [{ title: "Parent" }]);
  await user.pushRows(
    "tasks",
    range(300).map((sortOrder) => ({ title: "Subtask", parentId, sortOrder })),
  );
  await page.goto("/tasks");

  // A row is taller in Flat view, where it names its parent.
  for (const view of ["Tree", "Flat", "Tree"]) {
    await page.getByText(view, { exact: true }).tap();
    await waitForIdle(page);
  }

  expect(await getTaskTitles(page).count()).toBeLessThan(60);
});
