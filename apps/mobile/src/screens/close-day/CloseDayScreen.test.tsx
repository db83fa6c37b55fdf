import { screen } from "@testing-library/react-native";

import { buildDiaryEntry, buildTask, buildTasks, TODAY } from "@/test/builders";
import { FRIDAY, getInstant, TOMORROW } from "@/test/planning";
import { renderApp } from "@/test/render-app";

const evening = {
  nowMs: Date.parse(getInstant("18:30")),
  tasks: buildTasks(2, { dueDate: TODAY }),
};

test("one tap moves what is left to tomorrow", async () => {
  const { server, pressButton } = await renderApp({ route: "/close-day", ...evening });

  await pressButton("All to tomorrow");

  expect(server.listRows("tasks")).toMatchObject([{ dueDate: TOMORROW }, { dueDate: TOMORROW }]);
});

test("on Friday, one tap moves each task that is left to its own day", async () => {
  const { server, pressButton } = await renderApp({
    route: "/close-day",
    nowMs: Date.parse(getInstant("18:30", FRIDAY)),
    tasks: [
      buildTask({ dueDate: FRIDAY }),
      buildTask({ dueDate: FRIDAY, recurrenceRule: "FREQ=DAILY" }),
    ],
  });

  await pressButton("Move all");

  expect(server.listRows("tasks").map(({ dueDate }) => dueDate)).toEqual([
    "2027-01-18",
    "2027-01-16",
  ]);
});

test("one tap confirms the day's estimates", async () => {
  const diaryEntries = [buildDiaryEntry({ source: "auto_complete", isEstimated: true })];
  const { server, pressButton } = await renderApp({ route: "/close-day", diaryEntries });

  await pressButton("Confirm all");

  expect(server.listRows("diaryEntries")).toMatchObject([{ isEstimated: false }]);
});

test("Working Day offers to close the day until it is closed", async () => {
  const { pressButton } = await renderApp(evening);

  await pressButton(/Close the day/);
  await pressButton("Done");

  expect(screen.getByText("0 of 2 done")).toBeOnTheScreen();
  expect(screen.queryByText("Close the day")).not.toBeOnTheScreen();
});
