import { act, fireEvent, screen } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { Platform } from "react-native";

import { androidLauncher } from "@/test/android-launcher";
import { buildTask, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { notificationCenter } from "@/test/notification-center";
import { buildPhoneEvent, phoneCalendars } from "@/test/phone-calendars";
import { launchRelease, startProcess } from "@/test/phone-process";
import { runDelayedWork } from "@/test/render-app";
import { widgetExtension } from "@/test/widget-extension";

import { runBackgroundSync } from "./background-sync";
import { clearDisplays } from "./system-displays";

const homeScreen = Platform.select({ android: androidLauncher, default: widgetExtension });
const task = buildTask({ title: "Call the printer", dueDate: TODAY });

test("the widgets follow an edit", async () => {
  const { server } = await launchRelease({ tasks: [task] });

  act(() => server.putRow("tasks", { ...task, title: "Call Marta" }));
  await runDelayedWork();

  expect(homeScreen.listTexts("Today")).toEqual(["Today", "0 of 1", "Call Marta"]);
  expect(homeScreen.listTexts("Next")).toEqual(["Next", "Call Marta"]);
});

test("the background sync starts without permission for notifications", async () => {
  notificationCenter.permission = "denied";

  await launchRelease();

  expect(registerTaskAsync).toHaveBeenCalledTimes(1);
});

test("a background run of a suspended app shows a new event of the phone's calendar", async () => {
  const { server, pressButton } = await launchRelease({ route: "/settings/calendars" });
  await pressButton(/Show this phone's calendars/);
  fireEvent(await screen.findByLabelText("Family"), "valueChange", true);
  await runDelayedWork();
  phoneCalendars.events = [buildPhoneEvent({ title: "Dentist" })];

  await Promise.all([runBackgroundSync(startProcess(server)), runDelayedWork()]);

  expect(homeScreen.listTexts("Next")).toContain("Dentist");
});

test("reminders are removed even if another display cannot be cleared", async () => {
  const tasks = [{ ...task, reminderAt: `${TODAY}T15:00:00.000Z` }];
  const { server } = await launchRelease({ tasks });
  expect(notificationCenter.listScheduled()).toHaveLength(1);
  const timerDisplay = { showTimer: () => Promise.reject(new Error("Live Activity not found")) };

  await expect(clearDisplays({ ...startProcess(server), timerDisplay })).rejects.toThrow();

  expect(notificationCenter.listScheduled()).toEqual([]);
});

test("sign-out empties the widgets", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { pressButton } = await launchRelease({ route: "/settings", tasks: [task] });

  await pressButton("Sign out");
  await pressDialogButton("Sign out");
  await runDelayedWork();

  expect(homeScreen.listTexts("Today")).toEqual(["Today", "Sign in to see your day"]);
  expect(homeScreen.listTexts("Next")).toEqual(["Next", "Sign in to see your day"]);
});
