import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Share } from "react-native";

import type { Task } from "@/domain/tables/rows";
import { buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { advanceTime, renderApp, runDelayedWork } from "@/test/render-app";
import { openTaskAttribute } from "@/test/task-detail";

const TASK_ID = "task-1";

async function renderDetail(fields: Partial<Task> = {}, otherTasks: Task[] = []) {
  const task = buildTask({ id: TASK_ID, title: "Draft", ...fields });
  return {
    task,
    ...(await renderApp({ route: `/task/${TASK_ID}`, tasks: [task, ...otherTasks] })),
  };
}

test("sends only the field that was edited", async () => {
  const { user, server } = await renderDetail();

  await openTaskAttribute(user, "Priority");
  await user.press(screen.getByText("Urgent"));
  await runDelayedWork();

  const [change] = server.listRequests("POST /sync")[0]?.body.changes;
  expect(change.payload).toEqual({ priority: 1, updatedAt: expect.any(String) });
});

test("keeps what is being typed when another device edits the task", async () => {
  const { task, server } = await renderDetail();
  fireEvent.changeText(screen.getByLabelText("Notes"), "Two price opt");

  act(() => server.putRow("tasks", { ...task, title: "Final draft" }));
  await screen.findByDisplayValue("Final draft");

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Two price opt");
});

test("saves what is being typed when the screen closes", async () => {
  const { server } = await renderDetail();
  fireEvent.changeText(screen.getByLabelText("Title"), "Final draft");

  act(() => router.replace("/task/other"));
  await runDelayedWork();

  expect(server.getRow("tasks", TASK_ID)?.title).toBe("Final draft");
});

test("restores the title when it is left blank", async () => {
  const { user } = await renderDetail();

  await user.clear(screen.getByLabelText("Title"));

  expect(await screen.findByDisplayValue("Draft")).toBeOnTheScreen();
});

test("writes one diary entry for one slider gesture", async () => {
  const { user, server } = await renderDetail({ percentDone: 40 });
  await user.press(screen.getByLabelText("40%"));
  const slider = screen.getByTestId("native-slider");

  fireEvent(slider, "valueChange", 50);
  fireEvent(slider, "valueChange", 60);
  fireEvent(slider, "slidingComplete", 60);
  await runDelayedWork();

  expect(server.listRows("diaryEntries")).toMatchObject([{ progressFrom: 40, progressTo: 60 }]);
});

test.each([
  ["Due Fri 15 Jan", { dueDate: "2027-01-15" }, "No date"],
  ["45 min", { estimatedMinutes: 45 }, "None"],
])("removes the chip %s through its picker", async (chipLabel, fields, optionLabel) => {
  const { user } = await renderDetail(fields);
  await user.press(screen.getByLabelText(chipLabel));

  await user.press(screen.getByText(optionLabel));

  expect(screen.queryByLabelText(chipLabel)).not.toBeOnTheScreen();
});

test("does not offer the task's own subtree as its parent", async () => {
  const { user } = await renderDetail({}, [
    buildTask({ title: "Child", parentId: TASK_ID }),
    buildTask({ title: "Project" }),
  ]);

  await user.press(screen.getByLabelText("More actions"));
  await user.press(screen.getByText("Move to…"));

  expect(screen.getByText("Project")).toBeOnTheScreen();
  expect(screen.queryByText("Child")).not.toBeOnTheScreen();
});

test("opens a link in the notes", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { user } = await renderDetail({ notes: "The brief is at example.com/brief." });

  await user.press(screen.getByText("example.com/brief"));

  expect(openUrl).toHaveBeenCalledWith("https://example.com/brief");
});

test("retries a rejected edit", async () => {
  const { user, server } = await renderDetail();
  server.getRejectionReason = jest.fn().mockReturnValueOnce("invalid");
  await user.paste(screen.getByLabelText("Title"), "Final draft");

  await user.press(await screen.findByText("Retry"));
  await runDelayedWork();

  expect(server.getRow("tasks", TASK_ID)?.title).toBe("Final draft");
});

test("restores a task that is in Trash", async () => {
  const { user } = await renderDetail({ deletedAt: "2027-01-11T09:00:00.000Z" });

  await user.press(screen.getByText("Restore"));

  expect(await screen.findByDisplayValue("Draft")).toBeOnTheScreen();
});

test("says so when the task no longer exists", async () => {
  const { server } = await renderDetail();

  act(() => server.removeRow("tasks", TASK_ID));

  expect(await screen.findByText("This no longer exists")).toBeOnTheScreen();
});

test("a double tap completes one occurrence of a repeating task", async () => {
  const task = buildTask({ dueDate: "2027-01-12", recurrenceRule: "FREQ=DAILY", timeZone: "UTC" });
  const { user, server } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });
  const checkbox = screen.getByRole("checkbox", { name: "Complete Task" });

  await user.press(checkbox);
  await user.press(checkbox);
  await advanceTime(0);

  expect(server.getRow("tasks", task.id)?.dueDate).toBe("2027-01-13");
});

test("Return adds a subtask and leaves the input ready for the next", async () => {
  const { user, server } = await renderDetail();
  await user.press(screen.getByText("Add subtask"));

  for (const text of ["Outline", "Proofread tomorrow"]) {
    fireEvent.changeText(screen.getByLabelText("New subtask"), text);
    fireEvent(screen.getByLabelText("New subtask"), "submitEditing");
    await runDelayedWork();
  }

  expect(server.listRows("tasks").filter(({ parentId }) => parentId === TASK_ID)).toMatchObject([
    { title: "Outline" },
    { title: "Proofread", dueDate: "2027-01-13" },
  ]);
});

test("keeps the letters that are typed while a subtask is being saved", async () => {
  const { user } = await renderDetail();
  await user.press(screen.getByText("Add subtask"));
  fireEvent.changeText(screen.getByLabelText("New subtask"), "Outline");

  fireEvent(screen.getByLabelText("New subtask"), "submitEditing");
  fireEvent.changeText(screen.getByLabelText("New subtask"), "OutlinePro");
  await runDelayedWork();

  expect(screen.getByLabelText("New subtask")).toHaveTextContent("Pro");
});

test("folds the done subtasks", async () => {
  const { user } = await renderDetail({}, [
    buildTask({ title: "Outline", parentId: TASK_ID, status: "done" }),
  ]);
  expect(screen.queryByText("Outline")).not.toBeOnTheScreen();

  await user.press(screen.getByText("1 done"));

  expect(screen.getByText("Outline")).toBeOnTheScreen();
});

test("moves a dated subtask with the due date when the user agrees", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const subtask = buildTask({ parentId: TASK_ID, dueDate: "2027-01-14" });
  const { user, server } = await renderDetail({ dueDate: "2027-01-15" }, [subtask]);

  await user.press(screen.getByText("Due Fri 15 Jan"));
  await user.press(screen.getByText("Next week"));
  await pressDialogButton("Task and subtasks");
  await runDelayedWork();

  expect(server.getRow("tasks", subtask.id)?.dueDate).toBe("2027-01-17");
});

test("opens the copy that Duplicate makes for the chosen date", async () => {
  const { user } = await renderDetail({ dueDate: "2027-01-29" });

  await user.press(screen.getByLabelText("More actions"));
  await user.press(screen.getByText("Duplicate"));
  await user.press(screen.getByText("Tomorrow"));

  expect(await screen.findByText("Due Wed 13 Jan")).toBeOnTheScreen();
});

test("the limit sheet of a refused Duplicate mentions no typed text", async () => {
  const tasks = [buildTask({ id: "draft" })];
  const { user } = await renderApp({ route: "/task/draft", tasks, user: { openTaskLimit: 1 } });

  await user.press(screen.getByLabelText("More actions"));
  await user.press(screen.getByText("Duplicate"));

  expect(await screen.findByText("You have 1 open task")).toBeOnTheScreen();
  expect(screen.queryByText(/We kept what you typed/)).not.toBeOnTheScreen();
});

describe("undoing Duplicate", () => {
  async function renderCopy() {
    const app = await renderDetail();
    await app.user.press(screen.getByLabelText("More actions"));
    await app.user.press(screen.getByText("Duplicate"));
    await screen.findByText("Undo");
    return app;
  }

  test("returns to the original task", async () => {
    const { user } = await renderCopy();

    await user.press(screen.getByText("Undo"));
    await runDelayedWork();

    expect(screen.getByDisplayValue("Draft")).toBeOnTheScreen();
    expect(screen.queryByText("This task is in Trash")).not.toBeOnTheScreen();
  });

  test("does not navigate once the copy is closed", async () => {
    const { user } = await renderCopy();
    act(() => router.back());

    await user.press(screen.getByText("Undo"));
    await runDelayedWork();

    expect(screen.getByDisplayValue("Draft")).toBeOnTheScreen();
  });
});

test("shares the task as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { user } = await renderDetail({ dueDate: "2027-01-15" });

  await user.press(screen.getByLabelText("More actions"));
  await user.press(screen.getByText("Share as text"));

  expect(share).toHaveBeenCalledWith({ message: "Draft (Due Fri 15 Jan)" });
});
