import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import {
  buildContact,
  buildTask,
  buildTasks,
  buildTeamMember,
  type TestData,
  USER_ID,
} from "@/test/builders";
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
  await enterQuickAddText(user, "shred receipts dated March 12th");

  await user.press(screen.getByLabelText("Remove 12 Mar"));
  await user.press(screen.getByLabelText("Save task"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([
    { title: "shred receipts dated March 12th", dueDate: null },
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
  await user.press(screen.getByText("Subtask of…"));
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

test("creates an unknown context from its suggestion", async () => {
  const { user, server } = await renderQuickAdd();
  await enterQuickAddText(user, "Mow #Garden tomorrow");

  await user.press(screen.getByText("New context “Garden”"));
  await user.press(screen.getByLabelText("Save task"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([
    { title: "Mow", contextId: server.listRows("contexts")[0]!.id },
  ]);
});

test("assigns the task to a teammate picked from the suggestions", async () => {
  const teamMembers = [
    buildTeamMember({ teamId: "team", userId: USER_ID }),
    buildTeamMember({ teamId: "team", userId: "jonas", displayName: "Jonas Weber" }),
  ];
  const { user, server } = await renderQuickAdd({ teamMembers });
  await enterQuickAddText(user, "Review the brief @jo");

  await user.press(screen.getByText("Assign to Jonas Weber"));
  await user.press(screen.getByLabelText("Save task"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([
    { title: "Review the brief", assigneeId: "jonas" },
  ]);
});

test("shows the end of a time and of a repeat", async () => {
  const { user } = await renderQuickAdd();

  await enterQuickAddText(user, "Lunch 12:30-1:15 daily until Friday");

  expect(screen.getByText("Today 12:30 – 13:15")).toBeOnTheScreen();
  expect(screen.getByText("Daily, until 15 Jan 2027")).toBeOnTheScreen();
});

test("saves no reminder once its chip is removed", async () => {
  const { user, server } = await renderQuickAdd({ user: { defaultReminderMinutes: 10 } });
  await enterQuickAddText(user, "Call 3pm");

  await user.press(screen.getByLabelText("Remove 10 min before"));
  await user.press(screen.getByLabelText("Save task"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([{ title: "Call", reminderMinutesBefore: null }]);
});

test("offers an all-day event for a range of days", async () => {
  const { user, server } = await renderQuickAdd();
  await enterQuickAddText(user, "Trip to Denver Feb 12-15");

  await user.press(screen.getByText("Make it an event, 12 – 15 Feb 2027"));
  await user.press(screen.getByLabelText("Save event"));
  await runDelayedWork();

  expect(server.listRows("events")).toMatchObject([{ title: "Trip to Denver", allDay: true }]);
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
