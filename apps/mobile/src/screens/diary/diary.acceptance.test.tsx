import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildTask, TODAY } from "@/test/builders";
import { pickDateTime } from "@/test/date-time-field";
import { advanceTime, renderApp, runDelayedWork } from "@/test/render-app";
import { closeSheet } from "@/test/sheet";

test("progress and completion each write a diary entry", async () => {
  const task = buildTask({ title: "Draft", percentDone: 40 });
  const { user } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });

  await user.press(screen.getByLabelText("40%"));
  fireEvent(screen.getByTestId("native-slider"), "slidingComplete", 60);
  await advanceTime(0);
  await closeSheet(user);
  await user.press(screen.getByRole("checkbox", { name: "Complete Draft" }));
  expect(await screen.findByText("100%")).toBeOnTheScreen();
  act(() => router.navigate("/diary"));

  expect(await screen.findByText("40% → 60%")).toBeOnTheScreen();
  expect(screen.getByText("Completed")).toBeOnTheScreen();
});

test("an entry that ends before it starts shows an error and is not saved", async () => {
  const { user, server } = await renderApp({ route: "/diary" });

  await user.press(screen.getByLabelText("Add entry"));
  await pickDateTime("End time", `${TODAY}T08:00Z`);
  await user.press(screen.getByRole("button", { name: "Save" }));
  await runDelayedWork();

  expect(screen.getByRole("alert")).toHaveTextContent("The end must be after the start.");
  expect(server.listRows("diaryEntries")).toEqual([]);
});
