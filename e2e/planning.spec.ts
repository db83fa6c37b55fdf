import type { Page } from "@playwright/test";

import { getBlock } from "./pages/schedule";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import { getZoneAtHour } from "./support/time-zone";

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
    await page.getByRole("button", { name: "Plan my day" }).tap();
  });

  test("counts the tasks that do not fit", async ({ page }) => {
    await expect(page.getByText("1 task doesn't fit")).toBeVisible();
  });

  test("schedules around an event", async ({ page }) => {
    await page.getByRole("button", { name: "Schedule 2 tasks" }).tap();

    await expect(getBlock(page, "Invoice, 09:00 – 09:30")).toBeVisible();
    await expect(getBlock(page, "Report, 11:00 – 12:30")).toBeVisible();
  });

  test("Undo removes its blocks", async ({ page, user }) => {
    const countBlocks = async () =>
      (await user.pullRows("tasks")).filter((task) => task.scheduledStart).length;
    await page.getByRole("button", { name: "Schedule 2 tasks" }).tap();
    await expect.poll(countBlocks).toBe(2);

    await page.getByRole("button", { name: "Undo" }).tap();

    await expect.poll(countBlocks).toBe(0);
  });
});

test.describe("the weekly review", () => {
  const nextButtons = ["Next: Overdue", "Next: Waiting", "Next: Someday", "Next: Your week"];
  const decisionsByStep = [
    { label: "Someday", title: "Idea", expectedFields: { isSomeday: true } },
    { label: "Anytime", title: "Invoice", expectedFields: { dueDate: null } },
    { label: "Do it myself", title: "Quote", expectedFields: { contactRole: "for_them" } },
    { label: "Activate", title: "Italian", expectedFields: { isSomeday: false } },
  ];

  test.beforeEach(async ({ page, user }) => {
    const [contactId] = await user.pushRows("contacts", [{ name: "Marta" }]);
    await user.pushRows("tasks", [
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

  test("ends on the week's report", async ({ page }) => {
    await tapButtons(page, nextButtons);

    await expect(page.getByRole("heading", { name: "Your week" })).toBeVisible();
  });
});

const EXPECTED_TITLES_BY_LIST = {
  Inbox: ["Idea"],
  "Next actions": ["Idea", "Invoice"],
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

    await page.getByRole("button", { name: /^List/ }).tap();
    await page.getByRole("dialog").getByText(list, { exact: true }).tap();

    await expect(getTaskTitles(page)).toHaveText(expectedTitles);
  });
}
