import { openTaskAttribute } from "./pages/tasks";
import { expect, test } from "./support/fixtures";
import {
  listNotifications,
  openWithNotifications,
  pressNotification,
} from "./support/notifications";
import { MS_PER_HOUR } from "./support/time-zone";

test(
  "a reminder appears before the task starts, and its Done button completes the task",
  { tag: "@notifications" },
  async ({ page, user }) => {
    const [scheduledStart, scheduledEnd] = [1, 2].map((hours) =>
      new Date(Date.now() + hours * MS_PER_HOUR).toISOString(),
    );
    const [taskId] = await user.pushRows("tasks", [
      { title: "Call Marta", scheduledStart, scheduledEnd },
    ]);
    await page.clock.install();
    await openWithNotifications(page, `/task/${taskId}`);
    await openTaskAttribute(page, "Remind");
    await page.getByRole("button", { name: "30 min before" }).tap();
    await expect.poll(() => user.pullRows("tasks")).toMatchObject([{ reminderMinutesBefore: 30 }]);

    await page.clock.runFor("00:02");
    expect(await listNotifications(page)).toEqual([]);
    await page.clock.fastForward("31:00");
    await expect.poll(() => listNotifications(page)).toMatchObject([{ title: "Call Marta" }]);
    await pressNotification(page, "done");

    await expect.poll(() => user.pullRows("tasks")).toMatchObject([{ status: "done" }]);
  },
);

test(
  "a browser that wakes after two reminders of a repeating task shows one",
  { tag: "@notifications" },
  async ({ page, user }) => {
    const buildBlock = (startHours: number) => ({
      scheduledStart: new Date(Date.now() + startHours * MS_PER_HOUR).toISOString(),
      scheduledEnd: new Date(Date.now() + (startHours + 1) * MS_PER_HOUR).toISOString(),
      reminderMinutesBefore: 0,
    });
    await user.pushRows("tasks", [
      { title: "Stretch", ...buildBlock(1), recurrenceRule: "FREQ=DAILY" },
      { title: "Call Marta", ...buildBlock(26) },
    ]);
    await page.clock.install();
    await openWithNotifications(page, "/tasks");
    await expect(page.getByText("Stretch")).toBeVisible();
    await page.clock.runFor("00:02");

    await page.clock.fastForward("27:00:00");

    const listTitles = async () => (await listNotifications(page)).map(({ title }) => title).sort();
    await expect.poll(listTitles).toEqual(["Call Marta", "Stretch"]);
  },
);
