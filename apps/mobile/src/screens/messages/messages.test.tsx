import { act, screen } from "@testing-library/react-native";

import { buildMessage, buildTask, USER_ID } from "@/test/builders";
import { buildTaskMessage } from "@/test/messages";
import { notificationCenter } from "@/test/notification-center";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { TEAMMATE_ID } from "@/test/team";

const task = buildTask({
  title: "Budget",
  ownerId: TEAMMATE_ID,
  assigneeId: USER_ID,
  status: "assigned",
});
const comment = buildTaskMessage(task);

test("opens a message's task and marks the message read", async () => {
  const { user, server, getPathname } = await renderApp({
    route: "/messages",
    tasks: [task],
    messages: [comment],
  });

  await user.press(screen.getByText("Jonas Berg commented on Budget"));
  await runDelayedWork();

  expect(getPathname()).toBe(`/task/${task.id}`);
  expect(server.getRow("messages", comment.id)?.read).toBe(true);
});

test("marks only a task's own messages read when the task is opened", async () => {
  const { server } = await renderApp({
    route: `/task/${task.id}`,
    tasks: [task],
    messages: [comment, buildMessage()],
  });

  await runDelayedWork();

  expect(server.listRows("messages").filter(({ read }) => read)).toMatchObject([
    { id: comment.id },
  ]);
});

test("marks all messages read", async () => {
  const { user, server } = await renderApp({
    route: "/messages",
    messages: [comment, buildMessage()],
  });

  await user.press(screen.getByLabelText("Mark all read"));
  await runDelayedWork();

  expect(server.listRows("messages").map((message) => message.read)).toEqual([true, true]);
});

test("counts the unread messages on the More tab", async () => {
  await renderApp({
    route: "/more",
    messages: [comment, buildMessage(), buildMessage({ read: true })],
  });

  expect(screen.getByLabelText("More, 2 unread messages")).toBeOnTheScreen();
});

test("sends a task that was declined offline after a reconnect", async () => {
  const messages = [{ ...comment, kind: "task_assigned" as const }];
  const { user, server, setOnline } = await renderApp({
    route: "/messages",
    tasks: [task],
    messages,
  });
  await setOnline(false);

  await user.press(screen.getByLabelText("Decline"));
  await user.type(screen.getByLabelText("Reason (optional)"), "Away", { submitEditing: true });
  await setOnline(true);

  expect(server.getRow("tasks", task.id)?.status).toBe("declined");
  expect(server.listRows("comments")).toMatchObject([{ body: "Away" }]);
});

test("asks for the permission when the user turns notifications on", async () => {
  notificationCenter.permission = "undetermined";
  const { user } = await renderApp({ route: "/messages", messages: [comment] });

  await user.press(await screen.findByLabelText("Turn on"));

  expect(notificationCenter.permission).toBe("granted");
});

test("lists a new message while notifications are denied", async () => {
  notificationCenter.permission = "denied";
  const { server } = await renderApp({ route: "/messages" });

  act(() => server.putRow("messages", comment));
  await runDelayedWork();

  expect(screen.getByText("Jonas Berg commented on Budget")).toBeOnTheScreen();
  expect(notificationCenter.deliveredRequests).toEqual([]);
});
