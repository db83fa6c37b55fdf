import { keyBy } from "es-toolkit";

import { getBlock } from "./pages/schedule";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import { getZoneAtHour } from "./support/time-zone";

const PAST_DATE = "2020-01-06";

test("Plan my day schedules around an event, and Undo removes its blocks", async ({
  page,
  user,
}) => {
  // The whole working day is ahead.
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
  const countBlocks = async () =>
    (await user.pullRows("tasks")).filter((task) => task.scheduledStart).length;
  await page.goto("/");

  await page.getByRole("button", { name: "Plan my day" }).tap();
  await expect(page.getByText("1 task doesn't fit")).toBeVisible();
  await page.getByRole("button", { name: "Schedule 2 tasks" }).tap();

  await expect(getBlock(page, "Invoice, 09:00 – 09:30")).toBeVisible();
  await expect(getBlock(page, "Report, 11:00 – 12:30")).toBeVisible();
  await expect.poll(countBlocks).toBe(2);

  await page.getByRole("button", { name: "Undo" }).tap();

  await expect.poll(countBlocks).toBe(0);
});

test("the weekly review passes over four lists and ends on last week's report", async ({
  page,
  user,
}) => {
  const [contactId] = await user.pushRows("contacts", [{ name: "Marta" }]);
  await user.pushRows("tasks", [
    { title: "Idea" },
    { title: "Invoice", dueDate: PAST_DATE },
    { title: "Quote", contactId, contactRole: "by_them", dueDate: "2099-01-01" },
    { title: "Italian", isSomeday: true },
  ]);
  await page.goto("/more");

  for (const name of [
    "Weekly review",
    "Someday: Idea",
    "Next: Overdue",
    "Anytime: Invoice",
    "Next: Waiting",
    "Do it myself: Quote",
    "Next: Someday",
    "Activate: Italian",
    "Next: Your week",
  ]) {
    await page.getByRole("button", { name }).tap();
  }

  await expect(page.getByRole("heading", { name: "Your week" })).toBeVisible();
  await expect
    .poll(async () => keyBy(await user.pullRows("tasks"), (task) => task.title))
    .toMatchObject({
      Idea: { isSomeday: true },
      Invoice: { dueDate: null },
      Quote: { contactRole: "for_them" },
      Italian: { isSomeday: false },
    });
});

test("each GTD list shows its own tasks", async ({ page, user }) => {
  const [contactId] = await user.pushRows("contacts", [{ name: "Marta" }]);
  await user.pushRows("tasks", [
    { title: "Idea", sortOrder: 1 },
    { title: "Invoice", sortOrder: 2, dueDate: PAST_DATE },
    { title: "Quote", contactId, contactRole: "by_them", dueDate: PAST_DATE },
    { title: "Italian", isSomeday: true },
    { title: "Tax return", deferUntilDate: "2099-01-01" },
  ]);
  const expectedTitlesByList = {
    Inbox: ["Idea"],
    "Next actions": ["Idea", "Invoice"],
    Waiting: ["Quote"],
    Someday: ["Italian"],
  };
  await page.goto("/tasks");

  for (const [list, expectedTitles] of Object.entries(expectedTitlesByList)) {
    await page.getByRole("button", { name: /^List/ }).tap();
    await page.getByRole("dialog").getByText(list, { exact: true }).tap();

    await expect(getTaskTitles(page)).toHaveText(expectedTitles);
  }
});
