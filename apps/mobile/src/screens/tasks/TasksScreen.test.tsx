import { fireEvent, screen } from "@testing-library/react-native";

import { TOAST_DURATION_MS } from "@/components/toasts/use-toast";
import { buildContext, buildEvent, buildTask, USER_ID } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { submitQuickAdd } from "@/test/quick-add";
import { advanceTime, renderApp } from "@/test/render-app";
import { closeSheet } from "@/test/sheet";
import {
  JANUARY_14_POINT,
  liftTaskHandle,
  listTaskTitles,
  mockMiniCalendarLayout,
} from "@/test/task-list";
import { buildChain, buildOutline } from "@/test/task-outline";
import { dragTask } from "@/test/timeline";

function renderTasks(...outline: Parameters<typeof buildOutline>) {
  return renderApp({ route: "/tasks", tasks: buildOutline(...outline) });
}

async function runAccessibilityAction(title: string, actionName: string) {
  fireEvent(screen.getByText(title), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(0);
}

describe("completing a task", () => {
  test("keeps its row until Undo expires", async () => {
    const { user } = await renderTasks(["A", "B"]);

    await user.press(screen.getByLabelText("Complete A"));
    expect(screen.getByLabelText("Reopen A")).toBeChecked();

    await advanceTime(TOAST_DURATION_MS);
    expect(listTaskTitles()).toEqual(["B"]);
  });

  test("is undone with its progress and its diary entry", async () => {
    const { user, server } = await renderTasks(["A"], { A: { percentDone: 40 } });

    await user.press(screen.getByLabelText("Complete A"));
    await user.press(await screen.findByText("Undo"));

    expect(server.getRow("tasks", "A")).toMatchObject({ status: "open", percentDone: 40 });
    expect(server.listRows("diaryEntries")).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  test("is undone by a second press on its checkbox", async () => {
    const { user, server } = await renderTasks(["A"], { A: { percentDone: 40 } });

    await user.press(screen.getByLabelText("Complete A"));
    await user.press(screen.getByLabelText("Reopen A"));

    expect(server.getRow("tasks", "A")).toMatchObject({ status: "open", percentDone: 40 });
    expect(server.listRows("diaryEntries")).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  test("shows the logged time, which opens its estimate", async () => {
    const { user } = await renderTasks(["A"]);

    await user.press(screen.getByLabelText("Complete A"));
    await user.press(await screen.findByText("Done · ≈ 1 h logged"));

    expect(await screen.findByText("Check your hours")).toBeOnTheScreen();
  });

  test("offers to complete its open subtasks", async () => {
    const { pressDialogButton } = spyOnDialogs();
    const { user, server } = await renderTasks(["A", "  A1"]);

    await user.press(screen.getByLabelText("Complete A"));
    await pressDialogButton("Complete all");

    expect(server.getRow("tasks", "A1")?.status).toBe("done");
  });
});

describe("a chain 1,500 deep", () => {
  const options = { route: "/tasks", user: { openTaskLimit: null }, tasks: buildChain(1500) };

  test("mounts only its first rows", async () => {
    await renderApp(options);

    expect(listTaskTitles()).toContain("Level 0");
    expect(listTaskTitles().length).toBeLessThan(100);
  });

  test("is restored from Trash as a whole", async () => {
    const { user } = await renderApp(options);
    await runAccessibilityAction("Level 0", "Delete");
    await screen.findByText("0 open");

    await user.press(screen.getByLabelText("More actions"));
    await user.press(await screen.findByText("Trash"));
    await user.press(await screen.findByLabelText("Restore Level 0"));
    await user.press(await screen.findByText("Go to Tasks"));

    expect(await screen.findByText("1500 open")).toBeOnTheScreen();
  });
});

test("a due date does not shift for a user west of UTC", async () => {
  await renderApp({
    route: "/tasks",
    nowMs: Date.parse("2027-01-02T12:00:00.000Z"),
    user: { timeZone: "America/Los_Angeles" },
    tasks: [buildTask({ dueDate: "2027-01-15" })],
  });

  expect(screen.getByText("15 Jan")).toBeOnTheScreen();
});

describe("a task that the server's limit rejects", () => {
  async function addRejectedTasks(text: string) {
    const app = await renderTasks([]);
    app.server.getRejectionReason = () => "open_task_limit";
    await app.user.press(screen.getByLabelText("Add task"));
    await submitQuickAdd(app.user, text);
    await closeSheet(app.user);
    await screen.findAllByText("Not saved: 30 open tasks already");
    return app;
  }

  test("is not counted as open", async () => {
    await addRejectedTasks("Order a monitor");

    expect(screen.getByText("0/30 open")).toBeOnTheScreen();
  });

  test("is saved by Retry", async () => {
    const { user, server } = await addRejectedTasks("Order a monitor");

    server.getRejectionReason = () => undefined;
    await user.press(screen.getByText("Retry"));

    expect(server.listRows("tasks")).toMatchObject([{ title: "Order a monitor" }]);
  });

  test("offers Plan if Retry is rejected too", async () => {
    const { user } = await addRejectedTasks("Order a monitor");

    await user.press(screen.getByText("Retry"));

    expect(await screen.findByText("See plans")).toBeOnTheScreen();
  });

  test("is saved with the others by Retry all", async () => {
    const { user, server } = await addRejectedTasks("Order a monitor\nOrder a cable");

    server.getRejectionReason = () => undefined;
    await user.press(screen.getByText("2 changes weren't saved"));
    await user.press(await screen.findByText("Retry all"));

    expect(server.listRows("tasks")).toHaveLength(2);
  });
});

describe("a context filter", () => {
  const data = {
    contexts: [buildContext({ id: "work", name: "Office" })],
    tasks: buildOutline(["At work", "Elsewhere"], { "At work": { contextId: "work" } }),
  };

  async function renderFilteredTasks() {
    const app = await renderApp({ route: "/tasks", ...data });
    await app.user.press(screen.getByLabelText("Context"));
    await app.user.press(screen.getByText("Office"));
    await closeSheet(app.user);
    return app;
  }

  test("survives a restart", async () => {
    const { server, unmount } = await renderFilteredTasks();

    unmount();
    await renderApp({ route: "/tasks", server });

    expect(listTaskTitles()).toEqual(["At work"]);
  });

  test("keeps a task added under it visible", async () => {
    const { user } = await renderFilteredTasks();

    await user.press(screen.getByLabelText("Add task"));
    await submitQuickAdd(user, "New");
    await closeSheet(user);

    expect(listTaskTitles()).toEqual(["New", "At work"]);
  });
});

test("a tapped calendar day offers only tasks", async () => {
  const { user } = await renderTasks(["A"]);

  await user.press(screen.getByLabelText("Show calendar"));
  await user.press(screen.getByLabelText("Thursday, 14 January"));

  expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
  expect(screen.queryByText("No task")).not.toBeOnTheScreen();
});

test("a task scheduled on a full calendar day reports the overlap", async () => {
  const events = [
    buildEvent({ start: "2027-01-14T00:00:00.000Z", end: "2027-01-15T00:00:00.000Z" }),
  ];
  mockMiniCalendarLayout();
  const { user } = await renderApp({ route: "/tasks", tasks: buildOutline(["A"]), events });
  await user.press(screen.getByLabelText("Show calendar"));

  await dragTask("A", JANUARY_14_POINT);

  expect(screen.getByText(/^Scheduled · .+ · No free time, so it overlaps$/)).toBeOnTheScreen();
});

test("the Add task button does not cover a row that is dragged by its handle", async () => {
  await renderTasks(["A", "B"]);

  await liftTaskHandle("A");

  expect(screen.queryByLabelText("Add task")).not.toBeOnTheScreen();
});

test("a tab shows its GTD list", async () => {
  const { user } = await renderTasks(["Now", "Later"], { Later: { isSomeday: true } });

  await user.press(await screen.findByRole("tab", { name: "Someday 1" }));

  expect(listTaskTitles()).toEqual(["Later"]);
});

test("a tap on the handle moves a task without dragging", async () => {
  const { user } = await renderTasks(["A", "B"]);

  await user.press(screen.getByLabelText("Move B"));
  await user.press(await screen.findByText("Move up"));

  expect(listTaskTitles()).toEqual(["B", "A"]);
});

test("selected tasks get a due date together", async () => {
  const { user, server } = await renderTasks(["A", "B", "C"]);

  await user.longPress(screen.getByText("A"));
  await user.press(await screen.findByText("Select"));
  await user.press(screen.getByText("C"));
  await user.press(screen.getByLabelText("Due date"));
  await user.press(await screen.findByText("Tomorrow"));

  expect(server.listRows("tasks").map((task) => task.dueDate)).toEqual([
    "2027-01-13",
    null,
    "2027-01-13",
  ]);
});

test("an assignee can neither move nor delete the task", async () => {
  await renderTasks(["A"], { A: { ownerId: "user-2", assigneeId: USER_ID, status: "accepted" } });

  await runAccessibilityAction("A", "Delete");

  expect(listTaskTitles()).toEqual(["A"]);
  expect(screen.queryByLabelText("Move A")).not.toBeOnTheScreen();
});

test("deleting a done task first names its open subtasks", async () => {
  const { getDialog } = spyOnDialogs();
  await renderTasks(["A", "  A1"], { A: { status: "done" } });

  await runAccessibilityAction("A", "Delete");

  expect(getDialog()).toMatchObject({ title: "Delete 1 open subtask too?", message: "• A1" });
});

test("Upcoming warns of an overbooked day", async () => {
  const { user } = await renderTasks(["A"], {
    A: { dueDate: "2027-01-14", estimatedMinutes: 630 },
  });

  await user.press(await screen.findByRole("tab", { name: "Upcoming 1" }));

  expect(screen.getByText("1 h 30 min over")).toBeOnTheScreen();
});
