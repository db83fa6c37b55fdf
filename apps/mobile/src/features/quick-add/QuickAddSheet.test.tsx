import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { buildContact, buildTask, buildTasks, type TestData } from "@/test/builders";
import { enterQuickAddText, getQuickAddInput, submitQuickAdd } from "@/test/quick-add";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { closeSheet } from "@/test/sheet";

async function renderQuickAdd(data: TestData = {}) {
  const app = await renderApp({ route: "/tasks", ...data });
  await app.user.press(screen.getByLabelText("Add task"));
  return app;
}

test("keeps the whole title when the date chip is dismissed", async () => {
  const { user, server } = await renderQuickAdd();
  await enterQuickAddText(user, "shred receipts older than March 12th");

  await user.press(screen.getByLabelText("Remove 12 Mar"));
  await user.press(screen.getByLabelText("Save task"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([
    { title: "shred receipts older than March 12th", dueDate: null },
  ]);
});

test("tells a screen reader that the task was added", async () => {
  const { user } = await renderQuickAdd();

  await submitQuickAdd(user, "Buy stamps");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining("Buy stamps"),
  );
});

test("stays open with the chosen parent for the next task", async () => {
  const parent = buildTask({ title: "Trip" });
  const { user, server } = await renderQuickAdd({ tasks: [parent] });
  await user.press(screen.getByText("No parent"));
  await user.press(screen.getByText("Trip"));

  await submitQuickAdd(user, "Pack");
  await submitQuickAdd(user, "Book");
  await runDelayedWork();

  const subtasks = server.listRows("tasks").filter((task) => task.parentId === parent.id);
  expect(subtasks.map((task) => task.title)).toEqual(["Pack", "Book"]);
});

test("completes a contact's name from a suggestion", async () => {
  const { user } = await renderQuickAdd({ contacts: [buildContact({ name: "Marta Klein" })] });
  await enterQuickAddText(user, "Call @kl");

  await user.press(screen.getByText("Marta Klein"));

  expect(screen.getByText("For Marta Klein")).toBeOnTheScreen();
});

test("creates a context in its picker", async () => {
  const { user, server } = await renderQuickAdd();
  await user.press(screen.getByText("Context"));
  await user.paste(screen.getByLabelText("Search or create"), "Garden");

  await user.press(screen.getByText("Create “Garden”"));
  await submitQuickAdd(user, "Mow");
  await runDelayedWork();

  expect(server.listRows("contexts")).toMatchObject([
    { name: "Garden", id: server.listRows("tasks")[0]?.contextId },
  ]);
});

test("names the limit when the title is too long", async () => {
  const { user } = await renderQuickAdd();

  await enterQuickAddText(user, "a".repeat(201));

  expect(
    screen.getByText("A title can have up to 200 characters. This one has 201."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Save task")).toBeDisabled();
});

test("keeps the text when the limit blocks the task", async () => {
  const { user } = await renderQuickAdd({ user: { openTaskLimit: 2 }, tasks: buildTasks(2) });

  await submitQuickAdd(user, "One more");
  await user.press(await screen.findByText("Not now"));

  expect(getQuickAddInput()).toHaveTextContent("One more");
});

test("hides under another screen and returns with its text", async () => {
  const { user } = await renderQuickAdd();
  await enterQuickAddText(user, "One more");

  act(() => router.push("/trash"));
  await runDelayedWork();
  expect(screen.queryByLabelText("Task title")).not.toBeOnTheScreen();
  act(() => router.back());

  expect(await screen.findByLabelText("Task title")).toHaveTextContent("One more");
});

test("keeps the text when the device cannot store the task", async () => {
  const { user } = await renderQuickAdd();
  jest.spyOn(AsyncStorage, "multiSet").mockRejectedValueOnce(new Error("Disk full"));

  await submitQuickAdd(user, "Call Marta");
  await runDelayedWork();

  expect(getQuickAddInput()).toHaveTextContent("Call Marta");
});

test("keeps the text of a dismissed sheet across a restart", async () => {
  const { user, unmount } = await renderQuickAdd();
  await enterQuickAddText(user, "Call Marta");
  await closeSheet(user);
  unmount();

  await renderQuickAdd();

  expect(getQuickAddInput()).toHaveTextContent("Call Marta");
});
