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
