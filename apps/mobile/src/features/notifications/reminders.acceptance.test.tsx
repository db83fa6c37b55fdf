import { act, screen } from "@testing-library/react-native";

import { buildEvent, buildTask, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { notificationCenter } from "@/test/notification-center";
import { advanceTime, renderApp, runDelayedWork } from "@/test/render-app";

import { UPDATE_DELAY_MS } from "./update-notifications";

const REMINDER_AT = `${TODAY}T15:00:00.000Z`;
const task = buildTask({ title: "Call the printer", dueDate: TODAY, reminderAt: REMINDER_AT });

async function renderWithReminders(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ route: "/more", ...options });
  await advanceTime(UPDATE_DELAY_MS);
  await advanceTime(UPDATE_DELAY_MS);
  return app;
}

function deliverReminder() {
  jest.setSystemTime(Date.parse(REMINDER_AT));
  notificationCenter.deliverDueRequests();
}

async function pressButton(button: "done" | "snooze") {
  await act(async () => notificationCenter.pressNotification(button));
  await runDelayedWork();
}

test("schedules an event's reminder with its start and location", async () => {
  const event = buildEvent({
    title: "Dentist",
    location: "Main Street 4",
    start: "2027-01-15T09:00:00.000Z",
    end: "2027-01-15T10:00:00.000Z",
    reminderMinutesBefore: 1440,
  });

  await renderWithReminders({ events: [event] });

  expect(notificationCenter.listScheduled()).toEqual([
    {
      title: "Dentist",
      body: "Tomorrow 09:00 · Main Street 4",
      triggerAt: "2027-01-14T09:00:00.000Z",
    },
  ]);
});

test("cancels the reminder of a task that another device completed", async () => {
  const { server } = await renderWithReminders({ tasks: [task] });

  act(() => server.putRow("tasks", { ...task, status: "done" }));
  await runDelayedWork();

  expect(notificationCenter.listScheduled()).toEqual([]);
});

test("Done on the notification completes the task", async () => {
  const { server } = await renderWithReminders({ tasks: [task] });
  deliverReminder();

  await pressButton("done");

  expect(server.getRow("tasks", task.id)?.status).toBe("done");
});

test("a second Done does not complete a repeating task's next occurrence", async () => {
  const { server } = await renderWithReminders({
    tasks: [{ ...task, recurrenceRule: "FREQ=DAILY" }],
  });
  deliverReminder();
  await pressButton("done");

  await pressButton("done");

  expect(server.getRow("tasks", task.id)?.dueDate).toBe("2027-01-13");
  expect(screen.getByText("That reminder no longer applies")).toBeOnTheScreen();
});

test("a later occurrence's reminder names its own due date", async () => {
  const overdueTask = {
    ...task,
    dueDate: "2027-01-11",
    reminderAt: "2027-01-11T15:00:00.000Z",
    recurrenceRule: "FREQ=DAILY;COUNT=2",
  };

  await renderWithReminders({ tasks: [overdueTask] });

  expect(notificationCenter.listScheduled()).toEqual([
    { title: "Call the printer", body: "Due: today", triggerAt: REMINDER_AT },
  ]);
});

test("Done on the day before a later occurrence completes that occurrence", async () => {
  const overdueTask = {
    ...task,
    dueDate: "2027-01-06",
    reminderAt: "2027-01-05T15:00:00.000Z",
    recurrenceRule: "FREQ=WEEKLY",
  };
  const { server } = await renderWithReminders({ tasks: [overdueTask] });
  deliverReminder();

  await pressButton("done");

  expect(server.getRow("tasks", task.id)?.dueDate).toBe("2027-01-20");
});

test("Snooze repeats the reminder ten minutes later", async () => {
  await renderWithReminders({ tasks: [task] });
  deliverReminder();

  await pressButton("snooze");

  expect(notificationCenter.listScheduled()).toEqual([
    { title: "Call the printer", body: "Due: today", triggerAt: `${TODAY}T15:10:00.000Z` },
  ]);
});

test("opens the task of the reminder that launched the app", async () => {
  const { server, unmount } = await renderWithReminders({ tasks: [task] });
  unmount();
  deliverReminder();

  notificationCenter.pressNotification();
  const { getPathname } = await renderWithReminders({ server });

  expect(getPathname()).toBe(`/task/${task.id}`);
});

test("explains the permission before it asks, then schedules the reminder", async () => {
  notificationCenter.permission = "undetermined";
  const { getDialog, pressDialogButton } = spyOnDialogs();
  await renderWithReminders({ tasks: [task] });
  expect(getDialog().title).toBe("Get your reminders on this device?");

  await pressDialogButton("Turn on");
  await advanceTime(UPDATE_DELAY_MS);
  await advanceTime(UPDATE_DELAY_MS);

  expect(notificationCenter.listScheduled()).toHaveLength(1);
});
