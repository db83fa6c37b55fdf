import type { Page } from "@playwright/test";

import { waitForIdle } from "./benchmark/timing";
import {
  dragBlockBy,
  dragTaskToHour,
  getBlock,
  getDayTaskTitle,
  getHourLabel,
  getTimeline,
  HOUR_HEIGHT,
  pickUpTask,
  scrollToHour,
} from "./pages/schedule";
import { expect, test } from "./support/fixtures";
import { getCenter, type Point, startTouch } from "./support/touch";

test.use({ reducedMotion: "no-preference" });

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

test("the week keeps its scroll position while the month is shown", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto("/calendar");
  const { y } = await scrollToHour(page, "11:00");

  await page.getByText("Month", { exact: true }).tap();
  await expect(getTimeline(page)).toBeHidden();
  await page.getByText("Week", { exact: true }).tap();

  expect(await getCenter(getHourLabel(page, "11:00"))).toMatchObject({ y });
});

test.describe("with a mouse", () => {
  test.use({ hasTouch: false, isMobile: false });

  async function dragMouse(page: Page, from: Point, to: Point) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 20 });
    await page.mouse.up();
  }

  test("a block moves without a long press", async ({ page, user }) => {
    await user.pushRows("tasks", [{ title: "Report" }]);
    await page.goto("/");
    const slot = await scrollToHour(page, "10:00");
    await dragMouse(page, await getCenter(getDayTaskTitle(page, "Report")), slot);
    const { x, y } = await getCenter(getBlock(page, "Report, 10:00 – 11:00"));

    await dragMouse(page, { x, y }, { x, y: y + HOUR_HEIGHT });

    await expect(getBlock(page, "Report, 11:00 – 12:00")).toBeVisible();
  });

  test("the middle of a block's lower edge resizes it", async ({ page, user }) => {
    await user.pushRows("tasks", [{ title: "Report" }]);
    await page.goto("/");
    const slot = await scrollToHour(page, "10:00");
    await dragMouse(page, await getCenter(getDayTaskTitle(page, "Report")), slot);
    const { x, y } = await getCenter(getBlock(page, "Report, 10:00 – 11:00"));
    const edgeY = y + HOUR_HEIGHT / 2 - 4;

    await dragMouse(page, { x, y: edgeY }, { x, y: edgeY + HOUR_HEIGHT });

    await expect(getBlock(page, "Report, 10:00 – 12:00")).toBeVisible();
  });

  test("an all-day bar moves to the day on which it is dropped", async ({ page, user }) => {
    const todayMs = new Date().setUTCHours(0, 0, 0, 0);
    const getDayStart = (dayOffset: number) =>
      new Date(todayMs + dayOffset * 86_400_000).toISOString();
    await user.pushRows("events", [
      { title: "Fair", allDay: true, start: getDayStart(1), end: getDayStart(2) },
    ]);
    await page.goto("/calendar");
    await page.getByText("3 days", { exact: true }).click();
    const bar = page.getByRole("button", { name: /^Fair/ });
    await bar.hover();
    const { x, y } = await getCenter(bar);
    const { width } = (await bar.boundingBox())!;

    await dragMouse(page, { x, y }, { x: x - width, y });

    await expect.poll(() => user.pullRows("events")).toMatchObject([{ start: getDayStart(0) }]);
    await expect(bar).toBeVisible();
  });

  test("a swipe to the next week does not press the slot under it", async ({ page, user }) => {
    await user.pushRows("tasks", [{ title: "Report" }]);
    await page.goto("/calendar");
    const { x, y } = await scrollToHour(page, "10:00");

    await dragMouse(page, { x: x + 100, y }, { x: x - 100, y });

    await expect(page.getByTestId("current-time-line")).toHaveCount(0);
    await waitForIdle(page);
    await expect(page).toHaveURL("/calendar");
  });
});
