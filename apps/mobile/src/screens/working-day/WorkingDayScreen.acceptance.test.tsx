import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { buildTask, TODAY } from "@/test/builders";
import { submitQuickAdd } from "@/test/quick-add";
import { renderApp } from "@/test/render-app";
import { closeSheet } from "@/test/sheet";
import {
  dragBlock,
  dragTask,
  getHandlePoint,
  getTimelinePoint,
  mockTimelineLayout,
  OUTSIDE_TIMELINE,
} from "@/test/timeline";

const task = buildTask({ title: "Report" });
const scheduledTask = {
  ...task,
  scheduledStart: `${TODAY}T10:00:00.000Z`,
  scheduledEnd: `${TODAY}T11:00:00.000Z`,
};

beforeEach(mockTimelineLayout);

test("a task dragged onto 10:00 is a block until 11:00, also in the week view", async () => {
  const { user, getPathname } = await renderApp({ tasks: [task] });

  await dragTask(task.id, getTimelinePoint("10:00"));

  expect(screen.getByLabelText(/^Report, 10:00 – 11:00/)).toBeOnTheScreen();

  await user.press(screen.getByText("Calendar"));

  expect(getPathname()).toBe("/calendar");
  expect(screen.getByLabelText(/^Report, 10:00 – 11:00, Tuesday, 12 January/)).toBeOnTheScreen();
});

test("a task added offline shows the banner and syncs after reconnecting", async () => {
  const { user, server, setOnline } = await renderApp();
  await setOnline(false);

  await user.press(screen.getByLabelText("Add task"));
  await submitQuickAdd(user, "Buy stamps");
  await closeSheet(user);

  expect(await screen.findByText("Offline — changes will sync")).toBeOnTheScreen();
  expect(server.listRows("tasks")).toEqual([]);

  await setOnline(true);

  expect(server.listRows("tasks")).toMatchObject([{ title: "Buy stamps" }]);
  expect(screen.queryByText("Offline — changes will sync")).not.toBeOnTheScreen();
});

test("a task released outside the timeline stays unscheduled", async () => {
  await renderApp({ tasks: [task] });

  await dragTask(task.id, { ...OUTSIDE_TIMELINE, y: 500 });

  expect(screen.queryByLabelText(/^Report, /)).not.toBeOnTheScreen();
});

test("a drag that the system cancels changes nothing", async () => {
  await renderApp({ tasks: [task] });

  await dragTask(task.id, getTimelinePoint("10:00"), State.CANCELLED);

  expect(screen.queryByLabelText(/^Report, /)).not.toBeOnTheScreen();
});

test("a block moves by the distance that it is dragged", async () => {
  await renderApp({ tasks: [scheduledTask] });

  await dragBlock(getTimelinePoint("10:30"), getTimelinePoint("14:45"));

  expect(screen.getByLabelText(/^Report, 14:15 – 15:15/)).toBeOnTheScreen();
});

test("dragging the handle of a block moves its end", async () => {
  await renderApp({ tasks: [scheduledTask] });

  await dragBlock(getHandlePoint("11:00"), getHandlePoint("11:30"));

  expect(screen.getByLabelText(/^Report, 10:00 – 11:30/)).toBeOnTheScreen();
});

test("a block's menu gives its task a second block", async () => {
  const { user } = await renderApp({ tasks: [scheduledTask] });

  await dragBlock(getTimelinePoint("10:30"), getTimelinePoint("10:32"));
  await user.press(await screen.findByText("Schedule more time"));
  await user.press(await screen.findByText("Save"));

  expect(screen.getAllByLabelText(/^Report, \d/, { includeHiddenElements: true })).toHaveLength(2);
});

test("a block released in place can be unscheduled from its menu", async () => {
  const { user, server } = await renderApp({ tasks: [scheduledTask] });

  await dragBlock(getTimelinePoint("10:30"), getTimelinePoint("10:32"));
  await user.press(await screen.findByText("Unschedule"));

  expect(server.getRow("tasks", task.id)).toMatchObject({
    scheduledStart: null,
    scheduledEnd: null,
  });
});
