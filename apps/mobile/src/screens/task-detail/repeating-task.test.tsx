import { screen } from "@testing-library/react-native";

import { pickTaskDates } from "@/domain/recurrence/task-dates";
import { buildTask } from "@/test/builders";
import { renderApp, runDelayedWork } from "@/test/render-app";

const TASK = buildTask({ dueDate: "2027-01-12", recurrenceRule: "FREQ=WEEKLY;BYDAY=TU" });

test("lists a completed occurrence as done", async () => {
  const { user } = await renderApp({ route: `/task/${TASK.id}`, tasks: [TASK] });

  await user.press(screen.getByRole("checkbox", { name: "Complete Task" }));

  expect(await screen.findByText("Recent repeats · 1 of 1 done")).toBeOnTheScreen();
});

test("applies the day of a moved occurrence to its series", async () => {
  const task = { ...TASK, dueDate: "2027-01-14", repeatAnchor: pickTaskDates(TASK) };
  const { user, server } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });

  await user.press(screen.getByText("Use for future repeats"));
  await runDelayedWork();

  expect(server.getRow("tasks", task.id)).toMatchObject({
    recurrenceRule: "FREQ=WEEKLY;BYDAY=TH",
    repeatAnchor: null,
  });
});
