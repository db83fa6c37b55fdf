import type { Page } from "@playwright/test";

import { getBlock, getHourLabel, pickUpTask } from "./pages/schedule";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import { getZoneAtHour } from "./support/time-zone";
import { getCenter, startTouch } from "./support/touch";

const PAST_DATE = "2020-01-06";

async function tapButtons(page: Page, names: string[]) {
  for (const name of names) {
    await page.getByRole("button", { name }).tap();
  }
}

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

  test("counts the tasks that do not fit", async ({ page }) => {
    await expect(page.getByText("1 task doesn't fit")).toBeVisible();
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

test.describe("the weekly review", () => {
  const nextButtons = [
    "Next: Overdue",
    "Next: Projects",
    "Next: Waiting",
    "Next: Someday",
    "Next: Your week",
    "Next: The coming week",
  ];
  const decisionsByStep = [
    { label: "Someday", title: "Idea", expectedFields: { isSomeday: true } },
    { label: "Anytime", title: "Invoice", expectedFields: { dueDate: null } },
    { label: "Someday", title: "Garden", expectedFields: { isSomeday: true } },
    { label: "Do it myself", title: "Quote", expectedFields: { contactRole: "for_them" } },
    { label: "Activate", title: "Italian", expectedFields: { isSomeday: false } },
  ];

  test.beforeEach(async ({ page, user }) => {
    const [contactId] = await user.pushRows("contacts", [{ name: "Marta" }]);
    const [parentId] = await user.pushRows("tasks", [{ title: "Garden", dueDate: "2099-01-01" }]);
    await user.pushRows("tasks", [
      { title: "Order bulbs", parentId, status: "done", completedAt: new Date().toISOString() },
      { title: "Idea" },
      { title: "Invoice", dueDate: PAST_DATE },
      { title: "Quote", contactId, contactRole: "by_them", dueDate: "2099-01-01" },
      { title: "Italian", isSomeday: true },
    ]);
    await page.goto("/more");
    await page.getByRole("button", { name: "Weekly review" }).tap();
  });

  for (const [stepIndex, { label, title, expectedFields }] of decisionsByStep.entries()) {
    test(`saves the decision "${label}" in step ${stepIndex + 1}`, async ({ page, user }) => {
      await tapButtons(page, nextButtons.slice(0, stepIndex));

      await page.getByRole("button", { name: `${label}: ${title}` }).tap();

      await expect
        .poll(async () => (await user.pullRows("tasks")).find((task) => task.title === title))
        .toMatchObject(expectedFields);
    });
  }

  test("ends on the coming week", async ({ page }) => {
    await tapButtons(page, nextButtons);

    await expect(page.getByRole("heading", { name: "The coming week" })).toBeVisible();
  });
});

const EXPECTED_TITLES_BY_LIST = {
  Inbox: ["Idea"],
  Next: ["Idea", "Invoice"],
  Waiting: ["Quote"],
  Someday: ["Italian"],
};

for (const [list, expectedTitles] of Object.entries(EXPECTED_TITLES_BY_LIST)) {
  test(`the ${list} list shows only its own tasks`, async ({ page, user }) => {
    const [contactId] = await user.pushRows("contacts", [{ name: "Marta" }]);
    await user.pushRows("tasks", [
      { title: "Idea", sortOrder: 1 },
      { title: "Invoice", sortOrder: 2, dueDate: PAST_DATE },
      { title: "Quote", contactId, contactRole: "by_them", dueDate: PAST_DATE },
      { title: "Italian", isSomeday: true },
      { title: "Tax return", deferUntilDate: "2099-01-01" },
    ]);
    await page.goto("/tasks");

    await page.getByRole("tab", { name: list }).tap();

    await expect(getTaskTitles(page)).toHaveText(expectedTitles);
  });
}

test("a task lifted from the full-width list drops on the timeline", async ({ page, user }) => {
  await user.pushRows("users", [{ id: user.id, timeZone: getZoneAtHour(12).timeZone }]);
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
  const { timeZone, getInstant } = getZoneAtHour(12);
  await user.pushRows("users", [{ id: user.id, timeZone }]);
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
