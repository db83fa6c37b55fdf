// These tests need the production build: React Compiler, which keeps props stable, skips Jest.
import type { Page } from "@playwright/test";

import { waitForIdle } from "./benchmark/timing";
import { pickUpTask, scrollToHour } from "./pages/schedule";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

test.use({ reducedMotion: "no-preference" });

/** Counts React's commits, and collects the task id of each component that renders in them. */
function recordRenders(page: Page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    window.commitCount = 0;
    window.renderedTaskIds = new Set();
    // React reports each commit to this hook of its developer tools.
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId, root) => {
        window.commitCount += 1;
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

/** Tasks mounts in the background of any other tab, which would count as renders of the input. */
function waitForTasksTab(page: Page, rowCount: number) {
  return expect(getTaskTitles(page)).toHaveCount(rowCount);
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
    await recordRenders(page);
    await page.goto(path);
    await waitForTasksTab(page, 4);
    await waitForIdle(page);
    await page.evaluate(() => window.renderedTaskIds.clear());

    await page.getByRole("checkbox", { name: "Complete Child" }).tap();
    await expect(page.getByRole("checkbox", { name: "Reopen Child" })).toBeVisible();
    await waitForIdle(page);

    const renderedTaskIds = await page.evaluate(() => [...window.renderedTaskIds]);
    expect(new Set(renderedTaskIds)).toEqual(new Set([parentId, childId]));
  });
}

test("a drag within one time slot does not render on each move", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await recordRenders(page);
  await page.goto("/");
  await waitForTasksTab(page, 1);
  const { x, y } = await scrollToHour(page, "10:00");
  const touch = await pickUpTask(page, "Report");
  await touch.moveTo({ x, y });
  await waitForIdle(page);
  await page.evaluate(() => (window.commitCount = 0));

  await touch.moveTo({ x: x + 48, y: y + 4 });
  await waitForIdle(page);

  // The clock may tick meanwhile.
  expect(await page.evaluate(() => window.commitCount)).toBeLessThanOrEqual(2);
});

test("a long list stays virtualized after its rows change height", async ({ page, user }) => {
  await user.purchasePremium();
  const parentIds = await user.pushRows("tasks", Array(20).fill({ title: "Parent" }));
  const subtasks = parentIds.flatMap((parentId) => Array(6).fill({ title: "Subtask", parentId }));
  await user.pushRows("tasks", subtasks);
  await page.goto("/tasks");

  // A subtask is taller in Flat view, where it names its parent.
  for (const view of ["Tree", "Flat", "Tree"]) {
    await page.getByText(view, { exact: true }).tap();
    await waitForIdle(page);
  }

  expect(await getTaskTitles(page).count()).toBeLessThan(60);
});
