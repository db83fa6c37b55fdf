import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildTask, USER_ID } from "@/test/builders";
import { buildTaskMessage, receiveMessage } from "@/test/messages";
import { notificationCenter } from "@/test/notification-center";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { openTaskAttribute } from "@/test/task-detail";
import { TEAM_ROWS, TEAMMATE_ID } from "@/test/team";

const task = buildTask({ title: "Estimate the budget" });

test("the assignee gets a message and a notification, and accepts", async () => {
  const { user, server } = await renderApp({ route: "/messages", ...TEAM_ROWS });
  act(() =>
    server.putRow("tasks", {
      ...task,
      ownerId: TEAMMATE_ID,
      assigneeId: USER_ID,
      status: "assigned",
    }),
  );
  await receiveMessage(server, buildTaskMessage(task, { kind: "task_assigned" }));

  const headline = "Jonas Berg assigned you Estimate the budget";
  expect(screen.getByText(headline)).toBeOnTheScreen();
  expect(notificationCenter.listPresented()).toEqual([{ title: task.title, body: headline }]);

  await user.press(screen.getByLabelText("Accept"));
  await runDelayedWork();

  expect(server.getRow("tasks", task.id)?.status).toBe("accepted");
  expect(screen.queryByLabelText("Accept")).not.toBeOnTheScreen();
});

test("the owner assigns a task and gets the accepted message", async () => {
  const { user, server } = await renderApp({
    route: `/task/${task.id}`,
    tasks: [task],
    ...TEAM_ROWS,
  });
  await openTaskAttribute(user, "Assign");
  await user.press(screen.getByText("Jonas Berg"));
  await runDelayedWork();
  expect(server.getRow("tasks", task.id)?.assigneeId).toBe(TEAMMATE_ID);

  await receiveMessage(server, buildTaskMessage(task, { kind: "task_accepted" }));
  act(() => router.navigate("/more"));
  await user.press(screen.getByLabelText("Messages, 1 unread message"));

  expect(screen.getByText("Jonas Berg accepted Estimate the budget")).toBeOnTheScreen();
});
