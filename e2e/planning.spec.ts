import { keyBy } from "es-toolkit";

import { getBlock } from "./pages/schedule";
import { getTaskTitles } from "./pages/tasks";
import { expect, test } from "./support/fixtures";

const PAST_DATE = "2020-01-06";

const LOCAL_HOUR = 6;

/** Returns a zone in which the current hour is `LOCAL_HOUR`, so the whole working day is ahead. */
function getEarlyMorningZone() {
  const now = new Date();
  // The sign of an Etc zone is inverted. The offset is wrapped to the range from -12 to 11.
  const hoursBehindUtc = ((now.getUTCHours() - LOCAL_HOUR + 12) % 24) - 12;
  return {
    timeZone: `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`,
    getLocalHour(hour: number) {
      const instant = new Date(now);
      instant.setUTCHours(now.getUTCHours() + hour - LOCAL_HOUR, 0, 0, 0);
      return instant.toISOString();
    },
  };
}

test("Plan my day schedules around an event, and Undo removes its blocks", async ({
  page,
  user,
}) => {
  const { timeZone, getLocalHour } = getEarlyMorningZone();
  await user.pushRows("users", [{ id: user.id, timeZone }]);
  await user.pushRows("events", [
    { title: "Stand-up", start: getLocalHour(10), end: getLocalHour(11) },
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
    "Next: Last week",
  ]) {
    await page.getByRole("button", { name }).tap();
  }

  await expect(page.getByRole("heading", { name: "Last week" })).toBeVisible();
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
