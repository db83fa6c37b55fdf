import { fireEvent, screen } from "@testing-library/react-native";

import { buildTask, buildTasks, TODAY } from "@/test/builders";
import { buildBlock, TOMORROW, YESTERDAY } from "@/test/planning";
import { renderApp } from "@/test/render-app";
import { swipeRow } from "@/test/task-list";

const task = buildTask({ title: "Report", dueDate: TODAY });

test("a right-click opens the menu, which moves the task to later today", async () => {
  const { server, pressButton } = await renderApp({ tasks: [task] });

  fireEvent(screen.getByText("Report"), "contextMenu", {
    preventDefault: jest.fn(),
    nativeEvent: {},
  });
  await pressButton("Later today, 11:30");

  expect(server.getRow("tasks", task.id)).toMatchObject(buildBlock("11:30", "12:30"));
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
