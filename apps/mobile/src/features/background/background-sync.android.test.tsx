import { act, screen } from "@testing-library/react-native";

import { androidLauncher } from "@/test/android-launcher";
import { setAppState } from "@/test/app-state";
import { buildTask, type TestData, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { createErrorResponse, MemoryServer } from "@/test/memory-server";
import { notificationCenter } from "@/test/notification-center";
import { launchRelease, startProcess } from "@/test/phone-process";
import { runDelayedWork } from "@/test/render-app";

const REMINDER_AT = `${TODAY}T15:00:00.000Z`;
const task = buildTask({ title: "Water the plants", dueDate: TODAY, reminderAt: REMINDER_AT });
const runningTimer = { timerTaskId: task.id, timerStartedAt: `${TODAY}T09:00:00.000Z` };

/** Runs the app once and ends it. Android then starts a process that renders nothing. */
async function restartInBackground(data: TestData) {
  const { server, unmount } = await launchRelease(data);
  await act(async () => setAppState("background"));
  await runDelayedWork();
  unmount();
  startProcess(server);
  return server;
}

async function pressReminderButton(button: "done" | "snooze") {
  jest.setSystemTime(Date.parse(REMINDER_AT));
  notificationCenter.deliverDueRequests();
  notificationCenter.pressNotification(button);
  await runDelayedWork();
}

async function sendWidgetEvents(...events: { widgetAction: string }[]) {
  await Promise.all([...events.map((event) => androidLauncher.sendEvent(event)), runDelayedWork()]);
}

function getCirclePress() {
  return androidLauncher.getClickEvent("Today", "Complete Water the plants");
}

test("a widget's circle completes its task offline, and the next launch sends that", async () => {
  const server = await restartInBackground({ tasks: [task] });
  server.isReachable = false;

  await sendWidgetEvents(getCirclePress());
  expect(androidLauncher.listTexts("Today")).toEqual(["Today", "1 of 1", "Everything is done"]);

  server.isReachable = true;
  setAppState("active");
  await launchRelease({ server });
  expect(server.getRow("tasks", task.id)?.status).toBe("done");
});

test("a double tap on the circle completes one occurrence", async () => {
  const server = await restartInBackground({ tasks: [{ ...task, recurrenceRule: "FREQ=DAILY" }] });

  await sendWidgetEvents(getCirclePress(), getCirclePress());

  expect(server.getRow("tasks", task.id)?.dueDate).toBe("2027-01-13");
  expect(server.listRows("diaryEntries")).toHaveLength(1);
});

test("the circle and Done open the app for a task with open subtasks", async () => {
  const server = await restartInBackground({ tasks: [task, buildTask({ parentId: task.id })] });

  await pressReminderButton("done");

  expect(getCirclePress().clickAction).toBe("OPEN_URI");
  expect(notificationCenter.hasOpenedApp).toBe(true);
  expect(server.getRow("tasks", task.id)?.status).toBe("open");
});

test("a periodic refresh shows another device's edit", async () => {
  const server = await restartInBackground({ tasks: [task] });
  server.putRow("tasks", { ...task, title: "Repot the fig" });

  await sendWidgetEvents({ widgetAction: "WIDGET_UPDATE" });

  expect(androidLauncher.listTexts("Today")).toContain("Repot the fig");
});

test("a widget that is added before the first launch asks the user to sign in", async () => {
  startProcess(new MemoryServer());

  await sendWidgetEvents({ widgetAction: "WIDGET_ADDED" });

  expect(androidLauncher.listTexts("Today")).toContain("Sign in to see your day");
});

test("Done completes the task without opening the app", async () => {
  const server = await restartInBackground({ tasks: [task] });

  await pressReminderButton("done");

  expect(server.getRow("tasks", task.id)?.status).toBe("done");
  expect(notificationCenter.hasOpenedApp).toBe(false);
});

test("the next launch does not repeat a Snooze from the background", async () => {
  const server = await restartInBackground({ tasks: [task] });
  await pressReminderButton("snooze");
  expect(notificationCenter.listScheduled()).toMatchObject([
    { triggerAt: `${TODAY}T15:10:00.000Z` },
  ]);

  setAppState("active");
  await launchRelease({ server });

  expect(screen.queryByText("Snoozed for 10 minutes")).not.toBeOnTheScreen();
});

test("the timer's notification appears once, however often the displays update", async () => {
  await restartInBackground({ tasks: [task], user: runningTimer });

  expect(notificationCenter.deliveredRequests).toMatchObject([
    { content: { title: "Water the plants", body: "Running since 09:00", sticky: true } },
  ]);
});

test("Stop logs the time and removes the timer's notification", async () => {
  const server = await restartInBackground({ tasks: [task], user: runningTimer });

  notificationCenter.pressNotification("stop");
  await runDelayedWork();

  expect(server.listRows("diaryEntries")).toMatchObject([{ taskId: task.id }]);
  expect(notificationCenter.listPresented()).toEqual([]);
});

test("without permission for notifications, only the widgets are shown", async () => {
  notificationCenter.permission = "denied";

  await launchRelease({ tasks: [task], user: runningTimer });

  expect(notificationCenter.deliveredRequests).toEqual([]);
  expect(androidLauncher.listTexts("Today")).toContain("Water the plants");
});

test("the first timer asks for notifications, and then appears as one", async () => {
  notificationCenter.permission = "undetermined";
  const { pressDialogButton } = spyOnDialogs();
  await launchRelease({ user: { ...runningTimer, timerTaskId: null } });

  await pressDialogButton("Turn on");
  await runDelayedWork();
  await runDelayedWork();

  expect(notificationCenter.listPresented()).toMatchObject([{ title: "Timer" }]);
});

test("a background run that learns of the account's deletion empties the widgets", async () => {
  const otherTask = buildTask({ title: "Pay the rent", dueDate: TODAY });
  const server = await restartInBackground({ tasks: [task, otherTask] });
  server.setRoute("POST /sync", () => createErrorResponse(401, "account_deleted"));

  await sendWidgetEvents(getCirclePress());

  expect(androidLauncher.listTexts("Today")).not.toContain("Pay the rent");
});
