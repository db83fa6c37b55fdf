import { act, screen } from "@testing-library/react-native";
import { openSettings } from "react-native-permissions";

import { setAppState } from "@/test/app-state";
import { buildTask, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { notificationCenter } from "@/test/notification-center";
import { launchRelease } from "@/test/phone-process";
import { runDelayedWork } from "@/test/render-app";

const task = buildTask({ reminderAt: `${TODAY}T15:00:00.000Z` });

test("asks for exact alarms at the first reminder", async () => {
  notificationCenter.allowsExactAlarms = false;
  const { pressDialogButton } = spyOnDialogs();
  await launchRelease({ tasks: [task] });

  await pressDialogButton("Open settings");

  expect(openSettings).toHaveBeenCalledWith("alarms");
});

test("renews the alarms when the user returns from allowing exact ones", async () => {
  notificationCenter.allowsExactAlarms = false;
  await launchRelease({ tasks: [task] });
  expect(notificationCenter.listAlarms()).toEqual(["inexact"]);

  notificationCenter.allowsExactAlarms = true;
  await act(async () => setAppState("active"));
  await runDelayedWork();

  expect(notificationCenter.listAlarms()).toEqual(["exact"]);
});

test("renews the alarms that a force stop has dropped", async () => {
  const { server, unmount } = await launchRelease({ tasks: [task] });
  unmount();
  notificationCenter.dropAlarms();

  await launchRelease({ server });

  expect(notificationCenter.listAlarms()).toEqual(["exact"]);
});

test("Settings says that reminders may be late", async () => {
  notificationCenter.allowsExactAlarms = false;

  await launchRelease({ route: "/settings" });

  expect(screen.getByText("Off. They may arrive up to an hour late.")).toBeOnTheScreen();
});
