import { screen } from "@testing-library/react-native";

import type { Task } from "@/domain/tables/rows";
import { buildTask, USER_ID } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { openTaskAttribute } from "@/test/task-detail";
import { TEAM_ROWS, TEAMMATE_ID } from "@/test/team";

const TASK_ID = "task-1";
const ASSIGNED_TO_USER = { ownerId: TEAMMATE_ID, assigneeId: USER_ID, status: "assigned" } as const;

function renderTeamTask(fields: Partial<Task> = {}, otherTasks: Task[] = []) {
  return renderApp({
    route: `/task/${TASK_ID}`,
    tasks: [buildTask({ id: TASK_ID, ...fields }), ...otherTasks],
    ...TEAM_ROWS,
  });
}

test("assigns the open subtasks too when the owner agrees", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, server } = await renderTeamTask({}, [buildTask({ parentId: TASK_ID })]);

  await openTaskAttribute(user, "Assign");
  await user.press(screen.getByText("Jonas Berg"));
  await pressDialogButton("Task and subtasks");
  await runDelayedWork();

  expect(server.listRows("tasks").map((task) => task.assigneeId)).toEqual([
    TEAMMATE_ID,
    TEAMMATE_ID,
  ]);
});

test("explains that a repeating task cannot be assigned", async () => {
  const { getDialog } = spyOnDialogs();
  const { user } = await renderTeamTask({ recurrenceRule: "FREQ=DAILY" });

  await openTaskAttribute(user, "Assign");

  expect(getDialog().title).toBe("A task can't both repeat and be assigned");
});

test("lets the owner take back a declined task", async () => {
  const { user } = await renderTeamTask({ assigneeId: TEAMMATE_ID, status: "declined" });

  await user.press(screen.getByText("Take back"));

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("shows the assignee who assigned the task, and no way to edit it", async () => {
  await renderTeamTask({ ...ASSIGNED_TO_USER, priority: 1 });

  expect(screen.getByText("Jonas Berg assigned this to you")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Title|Notes|Urgent)$/)).not.toBeOnTheScreen();
  expect(screen.queryByText("Add subtask")).not.toBeOnTheScreen();
});

test("accepts a task while offline", async () => {
  const { user, setOnline } = await renderTeamTask(ASSIGNED_TO_USER);
  await setOnline(false);

  await user.press(screen.getByText("Accept"));

  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
});

test("declines a task with a reason", async () => {
  const { user, server } = await renderTeamTask(ASSIGNED_TO_USER);

  await user.press(screen.getByText("Decline"));
  await user.paste(screen.getByLabelText("Reason (optional)"), "Away that week");
  await user.press(screen.getByText("Decline"));
  await runDelayedWork();

  expect(server.listRequests("POST /sync")[0]?.body.changes).toMatchObject([
    { payload: { body: "Away that week" } },
    { payload: { status: "declined" } },
  ]);
});

test("marks a comment as pending until it reaches the server", async () => {
  const { user, setOnline } = await renderTeamTask();
  await setOnline(false);
  await user.paste(screen.getByLabelText("Write a comment"), "Numbers by three.");
  await user.press(screen.getByLabelText("Send comment"));
  await screen.findByText("Waiting to send");

  await setOnline(true);

  expect(await screen.findByText("just now")).toBeOnTheScreen();
});
