import { act, screen } from "@testing-library/react-native";

import { buildTask, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { swipeRow } from "@/test/task-list";

import { getLastUndoStep } from "./undo-history";

const task = buildTask({ dueDate: TODAY });

test("Undo keeps a later edit from another device", async () => {
  const { server, pressButton } = await renderApp({ tasks: [task] });
  await swipeRow(task.id, -80);
  const laterEdit = { dueDate: "2027-02-01", updatedAt: new Date(Date.now() + 1).toISOString() };
  act(() => server.putRow("tasks", { ...task, ...laterEdit }));
  await runDelayedWork();

  await pressButton("Undo");

  expect(screen.getByText(/^Can't undo/)).toBeOnTheScreen();
  expect(server.getRow("tasks", task.id)?.dueDate).toBe("2027-02-01");
});

test("signing out clears the undo history", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await renderApp({ tasks: [task] });
  await swipeRow(task.id, -80);
  expect(getLastUndoStep()).toBeDefined();

  await user.press(screen.getByText("More"));
  await user.press(screen.getByText("Sign out"));
  await pressDialogButton("Sign out");
  await runDelayedWork();

  expect(getLastUndoStep()).toBeUndefined();
});
