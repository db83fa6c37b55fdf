import { fireEvent, screen } from "@testing-library/react-native";

import { buildTask, buildTasks, TODAY } from "@/test/builders";
import { buildBlock, getInstant, TOMORROW, YESTERDAY } from "@/test/planning";
import { renderApp } from "@/test/render-app";
import { swipeRow } from "@/test/task-list";

const task = buildTask({ title: "Report", dueDate: TODAY });

function rightClickTask() {
  fireEvent(screen.getByText("Report"), "contextMenu", {
    preventDefault: jest.fn(),
    nativeEvent: {},
  });
}

test("a right-click opens the menu, which moves the task to later today", async () => {
  const { server, pressButton } = await renderApp({ tasks: [task] });

  rightClickTask();
  await pressButton("Later today, 11:30");

  expect(server.getRow("tasks", task.id)).toMatchObject(buildBlock("11:30", "12:30"));
});

test("the menu logs a slipped block that was worked without the timer", async () => {
  const tasks = [{ ...task, ...buildBlock("09:00", "10:00") }];
  const { server, pressButton } = await renderApp({ route: "/close-day", tasks });

  rightClickTask();
  await pressButton("Log block as worked");

  expect(server.listRows("diaryEntries")).toMatchObject([
    { taskId: task.id, start: getInstant("09:00"), end: getInstant("10:00") },
  ]);
});

test("the menu skips an occurrence of a repeating task", async () => {
  const tasks = [{ ...task, recurrenceRule: "FREQ=DAILY" }];
  const { pressButton } = await renderApp({ tasks });

  rightClickTask();
  await pressButton("Skip this time");

  expect(screen.getByText("Skipped · Next: tomorrow")).toBeOnTheScreen();
});

test("a swipe to the left on Working Day moves a task to tomorrow", async () => {
  const { server } = await renderApp({ tasks: [task] });

  await swipeRow(task.id, -80);

  expect(server.getRow("tasks", task.id)?.dueDate).toBe(TOMORROW);
});

test("a plan leaves out a task that was postponed", async () => {
  const { pressButton } = await renderApp({ tasks: [task] });
  await swipeRow(task.id, -80);

  await pressButton("Plan day");

  expect(screen.getByLabelText("Include Report")).toBeOnTheScreen();
});

test("one Undo reverts the rescheduling of every overdue task", async () => {
  const { server, pressButton } = await renderApp({ tasks: buildTasks(2, { dueDate: YESTERDAY }) });
  await pressButton("Reschedule");
  await pressButton(/^Today,/);
  expect(server.listRows("tasks")).toMatchObject([{ dueDate: TODAY }, { dueDate: TODAY }]);

  await pressButton("Undo");

  expect(server.listRows("tasks")).toMatchObject([{ dueDate: YESTERDAY }, { dueDate: YESTERDAY }]);
});
