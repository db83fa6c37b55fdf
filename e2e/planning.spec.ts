import { range } from "es-toolkit";

import { getBlock, getHourLabel, pickUpTask } from "./pages/schedule";
import { expect, test } from "./support/fixtures";
import { getZoneAtHour, NOON_ZONE } from "./support/time-zone";
import { getCenter, startTouch } from "./support/touch";

const PAST_DATE = "2020-01-06";

test.describe("Plan my day", () => {
  test.beforeEach(async ({ page, user }) => {
    // At 06:00, the working hours have not started.
    const { timeZone, getInstant } = getZoneAtHour(6);
    await user.pushRows("users", [{ id: user.id, timeZone }]);
    await user.pushRows("events", [
      { title: "Stand-up", start: getInstant(10), end: getInstant(11) },
    ]);
    await user.pushRows("tasks", [
      { title: "Report", dueDate: PAST_DATE, estimatedMinutes: 90 },
      { title: "Invoice", dueDate: PAST_DATE, estimatedMinutes: 30, priority: 1 },
      { title: "Workshop", dueDate: PAST_DATE, estimatedMinutes: 480 },
    ]);
    await page.goto("/");
    await page.getByRole("button", { name: "Plan day" }).tap();
  });

  test("schedules around an event", async ({ page }) => {
    await page.getByRole("button", { name: "Update 3 tasks" }).tap();

    await expect(getBlock(page, "Invoice, 09:00 – 09:30")).toBeVisible();
    await expect(getBlock(page, "Report, 11:00 – 12:30")).toBeVisible();
  });

  test("Undo removes its blocks", async ({ page, user }) => {
    const countBlocks = async () =>
      (await user.pullRows("tasks")).filter((task) => task.scheduledStart).length;
    await page.getByRole("button", { name: "Update 3 tasks" }).tap();
    await expect.poll(countBlocks).toBe(2);

    await page.getByRole("button", { name: "Undo" }).tap();

    await expect.poll(countBlocks).toBe(0);
  });
});

test("a decision in the weekly review reaches the server", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Invoice", dueDate: PAST_DATE }]);
  await page.goto("/more");
  await page.getByRole("button", { name: "Weekly review" }).tap();
  await page.getByRole("button", { name: "Next: Overdue" }).tap();

  await page.getByRole("button", { name: "Anytime: Invoice" }).tap();

  await expect.poll(() => user.pullRows("tasks")).toMatchObject([{ dueDate: null }]);
});

test("a task lifted from the full-width list drops on the timeline", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto("/");
  await page.getByRole("button", { name: "Show only the list" }).tap();

  const touch = await pickUpTask(page, "Report");
  await expect(page.getByTestId("current-time-line")).toBeInViewport();
  await touch.moveTo(await getCenter(getHourLabel(page, "14:00")));
  await touch.release();

  await expect(page.getByTestId("day-task-list").getByText("14:00")).toBeVisible();
});

test("a drag in Upcoming moves a task to another day", async ({ page, user }) => {
  const { getInstant } = NOON_ZONE;
  await user.pushRows("tasks", [
    {
      title: "Report",
      scheduledStart: getInstant(3 * 24 + 10),
      scheduledEnd: getInstant(3 * 24 + 11),
    },
  ]);
  await page.goto("/tasks");
  await page.getByRole("tab", { name: "Upcoming" }).tap();

  const touch = await startTouch(
    page,
    await getCenter(page.getByTestId("upcoming-list").getByText("Report")),
  );
  await expect(page.getByTestId("floating-card")).toBeVisible();
  await touch.moveTo(await getCenter(page.getByRole("heading", { name: "Tomorrow" })));
  await touch.release();

  await expect(page.getByText("Moved · Tomorrow 10:00")).toBeVisible();
});

test("a drag in Upcoming continues 12 screenfuls from its row", async ({ page, user }) => {
  await user.purchasePremium();
  const dueDate = NOON_ZONE.getInstant(60).slice(0, 10);
  await user.pushRows(
    "tasks",
    range(180).map((index) => ({ title: `Task ${index}`, sortOrder: index, dueDate })),
  );
  await page.goto("/tasks");
  await page.getByRole("tab", { name: "Upcoming" }).tap();
  const list = page.getByTestId("upcoming-list");
  // A list never unmounts its first ten rows.
  const row = list.getByText("Task 10", { exact: true });
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await startTouch(page, await getCenter(row));
  await expect(page.getByTestId("floating-card")).toBeVisible();

  // An auto-scroll over this distance would take 20 s.
  for (const index of range(15, 170, 5)) {
    await list
      .getByText(`Task ${index}`, { exact: true })
      .evaluate((element) => element.scrollIntoView(false));
  }

  await expect(page.getByTestId("floating-card")).toBeVisible();
});
