import { fireEvent, screen, within } from "@testing-library/react-native";

import { MS_PER_MINUTE } from "@/lib/time";
import { buildTask, buildTasks, TODAY, USER_ID } from "@/test/builders";
import { buildBlock, TOMORROW } from "@/test/planning";
import { submitQuickAdd } from "@/test/quick-add";
import { advanceTime, renderApp } from "@/test/render-app";
import { dragTask, getTimelinePoint, mockTimelineLayout, pressEmptySlot } from "@/test/timeline";

const task = buildTask({ title: "Report" });

function dragTaskToTen() {
  return dragTask(task.id, getTimelinePoint("10:00"));
}

beforeEach(mockTimelineLayout);

test("a task added from the empty state is due on the selected day", async () => {
  const { user, server } = await renderApp();

  await user.press(screen.getByLabelText("Thursday, 14 January"));
  await user.press(screen.getByText("Add a task"));
  await submitQuickAdd(user, "Buy stamps");

  expect(server.listRows("tasks")).toMatchObject([{ dueDate: "2027-01-14" }]);
});

test("completing a task advances the progress line", async () => {
  const tasks = buildTasks(2, { dueDate: TODAY });
  const { user } = await renderApp({ tasks });

  await user.press(screen.getByLabelText("Complete Task 1"));

  expect(screen.getByText("1 of 2 done")).toBeOnTheScreen();
});

test("Undo removes the block of a drop", async () => {
  const { user } = await renderApp({ tasks: [task] });
  await dragTaskToTen();

  await user.press(screen.getByText("Undo"));

  expect(screen.queryByLabelText(/^Report, /)).not.toBeOnTheScreen();
});

test("a drop of a task assigned to the user makes a personal block", async () => {
  const assignedTask = { ...task, ownerId: "user-2", assigneeId: USER_ID };
  const { server } = await renderApp({ tasks: [{ ...assignedTask, status: "accepted" }] });

  await dragTaskToTen();

  expect(screen.getByLabelText(/^Report, 10:00 – 11:00/)).toBeOnTheScreen();
  expect(server.listRows("events")).toMatchObject([{ taskId: task.id }]);
});

test("a tap on an empty slot schedules a task without dragging", async () => {
  const { user } = await renderApp({ tasks: [task] });

  pressEmptySlot(getTimelinePoint("14:40"));
  await user.press(await screen.findByText("Report"));

  expect(await screen.findByLabelText(/^Report, 14:30 – 15:30/)).toBeOnTheScreen();
});

test("a screen reader action moves a block by one slot", async () => {
  await renderApp({ tasks: [task] });
  await dragTaskToTen();

  fireEvent(screen.getByLabelText(/^Report, /), "accessibilityAction", {
    nativeEvent: { actionName: "moveLater" },
  });

  expect(await screen.findByLabelText(/^Report, 10:15 – 11:15/)).toBeOnTheScreen();
});

test("a block that the server rejects is marked as not saved", async () => {
  const { server } = await renderApp({ tasks: [task] });
  server.getRejectionReason = () => "invalid";

  await dragTaskToTen();

  expect(await screen.findByLabelText(/^Report, 10:00.*not saved$/)).toBeOnTheScreen();
});

test("the drag hint ends with the first drop", async () => {
  await renderApp({ tasks: [task, buildTask()] });
  expect(screen.getByText(/^Hold a task/)).toBeOnTheScreen();

  await dragTaskToTen();

  expect(screen.queryByText(/^Hold a task/)).not.toBeOnTheScreen();
});

test("the selected day follows midnight while it is today", async () => {
  await renderApp({ nowMs: Date.parse(`${TODAY}T23:59:30Z`) });

  await advanceTime(MS_PER_MINUTE);

  expect(screen.getByText("Wednesday, 13 January")).toBeOnTheScreen();
});

test("a double tap on a repeating task completes one occurrence", async () => {
  const tasks = buildTasks(2, { dueDate: TODAY, recurrenceRule: "FREQ=DAILY" });
  const { user, server } = await renderApp({ tasks });

  await user.press(screen.getAllByRole("checkbox")[0]);
  await user.press(screen.getAllByRole("checkbox")[0]);

  expect(server.listRows("tasks").map(({ dueDate }) => dueDate)).toEqual([TOMORROW, TODAY]);
});

test("the current block starts its timer with one tap", async () => {
  const { user, server } = await renderApp({
    tasks: [{ ...task, ...buildBlock("11:00", "12:00") }],
  });

  await user.press(
    within(screen.getByTestId("timeline")).getByLabelText("Start working on Report"),
  );

  expect(server.getRow("users", USER_ID)?.timerTaskId).toBe(task.id);
});

test("a dropped task keeps the length of its block", async () => {
  await renderApp({ tasks: [{ ...task, ...buildBlock("14:00", "14:30") }] });

  await dragTaskToTen();

  expect(screen.getByLabelText(/^Report, 10:00 – 10:30/)).toBeOnTheScreen();
});

test("the full-width list survives a restart", async () => {
  const { server, pressButton, unmount } = await renderApp();
  await pressButton("Show only the list");

  unmount();
  await renderApp({ server });

  expect(screen.getByLabelText("Show list and timeline")).toBeOnTheScreen();
  expect(screen.queryByTestId("timeline")).not.toBeOnTheScreen();
});

test("a future block does not show the progress of the current occurrence", async () => {
  const repeatingTask = buildTask({
    recurrenceRule: "FREQ=DAILY",
    scheduledStart: `${TODAY}T15:00:00.000Z`,
    scheduledEnd: `${TODAY}T16:00:00.000Z`,
    percentDone: 40,
  });
  const { user } = await renderApp({ tasks: [repeatingTask] });
  expect(screen.getByText("15:00 – 16:00 · 40%")).toBeOnTheScreen();

  await user.press(screen.getByLabelText("Thursday, 14 January"));

  expect(screen.getByText("15:00 – 16:00")).toBeOnTheScreen();
});

test("the full-width list shows a future occurrence of a repeating task", async () => {
  const { user, pressButton } = await renderApp({
    tasks: [{ ...task, dueDate: TODAY, recurrenceRule: "FREQ=DAILY" }],
  });
  await pressButton("Show only the list");

  await user.press(screen.getByLabelText("Thursday, 14 January"));

  expect(screen.getByLabelText(/^Report, .*Upcoming repeat/)).toBeOnTheScreen();
});
