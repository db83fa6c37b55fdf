import type { Page } from "@playwright/test";

import { waitForIdle } from "./benchmark/timing";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

test.use({ reducedMotion: "no-preference" });

/** Returns a function that lists the text of each element that has started an animation since. */
async function recordAnimations(page: Page) {
  const texts = await page.evaluateHandle(() => {
    const recordedTexts: string[] = [];
    addEventListener("animationstart", ({ target }) => recordedTexts.push(target.textContent));
    return recordedTexts;
  });
  return () => texts.jsonValue();
}

async function collapseParent(page: Page) {
  await page.getByRole("button", { name: "Collapse Parent" }).tap();
  await expect(getTaskTitles(page)).toHaveText(["Parent", "Below"]);
}

test.beforeEach(async ({ page, user }) => {
  const [parentId] = await user.pushRows("tasks", [
    { title: "Parent", sortOrder: 1 },
    { title: "Below", sortOrder: 2 },
  ]);
  await user.pushRows("tasks", [{ title: "Child", parentId }]);
  await page.goto("/tasks");
  await expect(getTaskTitles(page)).toHaveCount(3);
});

test("collapsing a task moves the row below it in an animation", async ({ page }) => {
  const listAnimatedTexts = await recordAnimations(page);

  await collapseParent(page);

  await expect.poll(listAnimatedTexts).toContainEqual(expect.stringContaining("Below"));
});

test.describe("under Reduce Motion", () => {
  test.use({ reducedMotion: "reduce" });

  test("collapsing a task animates nothing", async ({ page }) => {
    const listAnimatedTexts = await recordAnimations(page);

    await collapseParent(page);
    await waitForIdle(page);

    expect(await listAnimatedTexts()).toEqual([]);
  });
});
