import { act } from "@testing-library/react-native";
import { Platform } from "react-native";

import { androidLauncher } from "@/test/android-launcher";
import { buildTask, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { launchRelease } from "@/test/phone-process";
import { runDelayedWork } from "@/test/render-app";
import { widgetExtension } from "@/test/widget-extension";

const homeScreen = Platform.select({ android: androidLauncher, default: widgetExtension });
const task = buildTask({ title: "Call the printer", dueDate: TODAY });

test("the widgets follow an edit", async () => {
  const { server } = await launchRelease({ tasks: [task] });

  act(() => server.putRow("tasks", { ...task, title: "Call Marta" }));
  await runDelayedWork();

  expect(homeScreen.listTexts("Today")).toEqual(["Today", "0 of 1", "Call Marta"]);
  expect(homeScreen.listTexts("Next")).toEqual(["Next", "Call Marta"]);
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
