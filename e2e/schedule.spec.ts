import {
  dragBlockBy,
  dragTaskToHour,
  getBlock,
  getHourLabel,
  getTimeline,
  HOUR_HEIGHT,
  pickUpTask,
  scrollToHour,
} from "./pages/schedule";
import { expect, test } from "./support/fixtures";
import { getCenter, startTouch } from "./support/touch";

test.describe("with a block from 10:00 to 11:00", () => {
  test.beforeEach(async ({ page, user }) => {
    await user.pushRows("tasks", [{ title: "Report" }]);
    await page.goto("/");
    await dragTaskToHour(page, "Report", "10:00");
    await expect(page.getByTestId("drop-preview")).toBeHidden();
  });

  test("a touch drag moves it", async ({ page }) => {
    await dragBlockBy(page, getBlock(page, "Report"), { x: 0, y: -1.25 * HOUR_HEIGHT });

    await expect(getBlock(page, "Report, 08:45 – 09:45")).toBeVisible();
  });

  test("its handle resizes it", async ({ page }) => {
    await dragBlockBy(page, page.getByTestId("resize-handle"), { x: 0, y: 0.5 * HOUR_HEIGHT });

    await expect(getBlock(page, "Report, 10:00 – 11:30")).toBeVisible();
  });

  test("a touch just below its handle resizes it without a long press", async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId("resize-handle"));

    const touch = await startTouch(page, { x, y: y + 20 });
    await touch.moveTo({ x, y: y + 20 + HOUR_HEIGHT });
    await touch.release();

    await expect(getBlock(page, "Report, 10:00 – 12:00")).toBeVisible();
  });

  test("a swipe below it scrolls the timeline", async ({ page }) => {
    const { x, y } = await getCenter(getBlock(page, "Report"));
    const getScrollTop = () => getTimeline(page).evaluate((element) => element.scrollTop);
    const initialScrollTop = await getScrollTop();

    const touch = await startTouch(page, { x, y: y + HOUR_HEIGHT });
    await touch.moveTo({ x, y: y - 2 * HOUR_HEIGHT });
    await touch.release();

    await expect.poll(getScrollTop).toBeGreaterThan(initialScrollTop + 2 * HOUR_HEIGHT);
  });

  test("a long press offers Unschedule", async ({ page }) => {
    await dragBlockBy(page, getBlock(page, "Report"), { x: 0, y: 0 });
    await page.getByRole("button", { name: "Unschedule" }).tap();

    await expect(page.getByRole("heading", { name: "Anytime" })).toBeVisible();
    await expect(getBlock(page, "Report")).toBeHidden();
  });
});

test("a task held at the bottom edge scrolls the timeline", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto("/");
  const { x } = await scrollToHour(page, "10:00");
  const { y, height } = await getTimeline(page).boundingBox();

  const touch = await pickUpTask(page, "Report");
  await touch.moveTo({ x, y: y + height - 2 });

  await expect(getHourLabel(page, "23:00")).toBeInViewport();
});
