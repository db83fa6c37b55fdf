import { act, screen } from "@testing-library/react-native";

import { runBackgroundSync } from "@/features/background/background-sync";
import { createPushService } from "@/services/push";
import { buildTask, TODAY } from "@/test/builders";
import { createErrorResponse } from "@/test/memory-server";
import { buildTaskMessage, receiveMessage } from "@/test/messages";
import { notificationCenter } from "@/test/notification-center";
import { advanceTime, renderApp } from "@/test/render-app";

import { UPDATE_DELAY_MS } from "./update-notifications";

const task = buildTask({ title: "Estimate the budget" });
const comment = buildTaskMessage(task, { text: "Numbers by three." });

test("shows a new comment as a notification", async () => {
  const { server } = await renderApp({ route: "/more" });

  await receiveMessage(server, comment);

  expect(notificationCenter.listPresented()).toEqual([
    { title: "Jonas Berg commented on Estimate the budget", body: "Numbers by three." },
  ]);
});

test("shows no notification for a done item of an assigned list", async () => {
  const list = buildTask({ assigneeId: "jonas" });
  const item = buildTask({ assigneeId: "jonas", parentId: list.id, status: "done" });
  const { server } = await renderApp({ route: "/more", tasks: [list, item] });

  await receiveMessage(server, buildTaskMessage(item, { kind: "task_done" }));

  expect(notificationCenter.deliveredRequests).toEqual([]);
});

test("notifies of nothing after a first sync", async () => {
  await renderApp({ route: "/more", messages: [comment] });

  await advanceTime(UPDATE_DELAY_MS);

  expect(notificationCenter.deliveredRequests).toEqual([]);
});

test("does not repeat a notification that the background task showed", async () => {
  const { server, unmount } = await renderApp({ route: "/more" });
  unmount();
  server.putRow("messages", comment);
  await runBackgroundSync({ server: server.connection, push: createPushService() });
  expect(notificationCenter.deliveredRequests).toHaveLength(1);

  await renderApp({ route: "/more", server });
  await advanceTime(UPDATE_DELAY_MS);

  expect(notificationCenter.deliveredRequests).toHaveLength(1);
});

test("shows no notification of a kind that the user turned off", async () => {
  const { server } = await renderApp({ route: "/more", user: { notifyComments: false } });

  await receiveMessage(server, comment);

  expect(notificationCenter.deliveredRequests).toEqual([]);
});

test("dismisses the notification of a message that was read on another device", async () => {
  const { server } = await renderApp({ route: "/more" });
  await receiveMessage(server, comment);

  await receiveMessage(server, { ...comment, read: true });

  expect(notificationCenter.listPresented()).toEqual([]);
});

test("opens the target of the notification that launched the app, and marks it read", async () => {
  const { server, unmount } = await renderApp({ route: "/more", tasks: [task] });
  await receiveMessage(server, comment);
  unmount();

  notificationCenter.pressNotification();
  const { getPathname } = await renderApp({ route: "/more", server });
  await advanceTime(UPDATE_DELAY_MS);

  expect(getPathname()).toBe(`/task/${task.id}`);
  expect(server.getRow("messages", comment.id)?.read).toBe(true);
});

test("removes scheduled and shown notifications when the session ends", async () => {
  const tasks = [buildTask({ reminderAt: `${TODAY}T15:00:00.000Z` })];
  const { server } = await renderApp({ route: "/more", tasks });
  await receiveMessage(server, comment);
  expect(notificationCenter.listScheduled()).toHaveLength(1);

  server.setRoute("GET /sync", () => createErrorResponse(401, "unauthorized"));
  act(() => server.socket.emitFrame({ type: "ready" }));
  await screen.findByRole("button", { name: "Sign in" });

  expect(notificationCenter.listScheduled()).toEqual([]);
  expect(notificationCenter.listPresented()).toEqual([]);
});
