import { screen } from "@testing-library/react-native";

import {
  buildContact,
  buildContext,
  buildDiaryEntry,
  buildTask,
  buildTasks,
  type TestData,
  TODAY,
} from "@/test/builders";
import { renderApp, runDelayedWork } from "@/test/render-app";

async function openReview(data: TestData) {
  const { user, server } = await renderApp({ route: "/review", ...data });
  async function pressControl(role: "button" | "tab", name: string | RegExp) {
    await user.press(await screen.findByRole(role, { name }));
    await runDelayedWork();
  }
  return { server, pressControl };
}

test.each([
  ["Inbox", "Someday", "Idea", { isSomeday: true }],
  ["Overdue", "Anytime", "Invoice", { dueDate: null }],
  ["Projects", "Someday", "Garden", { isSomeday: true }],
  ["Waiting", "Do it myself", "Quote", { contactRole: "for_them" }],
  ["Someday", "Activate", "Italian", { isSomeday: false }],
])("the step %s saves the decision %p", async (step, decision, title, expectedFields) => {
  const dueDate = "2099-01-01";
  const { server, pressControl } = await openReview({
    contacts: [buildContact({ id: "marta" })],
    tasks: [
      buildTask({ title: "Idea" }),
      buildTask({ title: "Invoice", dueDate: "2027-01-05" }),
      buildTask({ title: "Garden", id: "garden", dueDate }),
      buildTask({ parentId: "garden", status: "done", completedAt: `${TODAY}T09:00:00.000Z` }),
      buildTask({ title: "Quote", contactId: "marta", contactRole: "by_them", dueDate }),
      buildTask({ title: "Italian", isSomeday: true }),
    ],
  });
  await pressControl("tab", new RegExp(`^${step}`));

  await pressControl("button", `${decision}: ${title}`);

  expect(server.listRows("tasks").find((task) => task.title === title)).toMatchObject(
    expectedFields,
  );
});

test("Next leads through every step to the coming week", async () => {
  const { pressControl } = await openReview({});

  for (const step of [
    "Overdue",
    "Projects",
    "Waiting",
    "Someday",
    "Your week",
    "The coming week",
  ]) {
    await pressControl("button", `Next: ${step}`);
  }

  expect(screen.getByRole("heading", { name: "The coming week" })).toBeOnTheScreen();
});

test("one decision moves every overdue task", async () => {
  const { server, pressControl } = await openReview({
    tasks: buildTasks(2, { dueDate: "2027-01-05" }),
  });

  await pressControl("button", "Next: Overdue");
  await pressControl("button", "Decide for all");
  await pressControl("button", "Today");

  expect(server.listRows("tasks")).toMatchObject([{ dueDate: TODAY }, { dueDate: TODAY }]);
});

test("a task moved to Someday is not reviewed a second time", async () => {
  const { pressControl } = await openReview({ tasks: [buildTask({ title: "Learn Italian" })] });

  await pressControl("button", "Someday: Learn Italian");

  expect(screen.getByRole("tab", { name: "Someday, 0 to review" })).toBeOnTheScreen();
});

test("Undo of Keep returns the task to the review", async () => {
  const { pressControl } = await openReview({
    tasks: [buildTask({ title: "Learn Italian", isSomeday: true })],
  });
  await pressControl("tab", /^Someday/);
  await pressControl("button", "Keep: Learn Italian");
  expect(screen.queryByText("Learn Italian")).not.toBeOnTheScreen();

  await pressControl("button", "Undo");

  expect(screen.getByText("Learn Italian")).toBeOnTheScreen();
});

test("an inbox of 2,000 tasks mounts only the first cards", async () => {
  await openReview({ tasks: buildTasks(2000) });

  expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThan(30);
});

test("choosing a context takes a task out of the inbox", async () => {
  const { pressControl } = await openReview({
    tasks: [buildTask({ title: "Call" })],
    contexts: [buildContext({ name: "Home" })],
  });

  await pressControl("button", "Context: Call");
  await pressControl("button", "Home");

  expect(screen.getByText("Your inbox is clear")).toBeOnTheScreen();
});

test("the report counts last week's time only", async () => {
  const lastWeekEntry = buildDiaryEntry({
    start: "2027-01-06T09:00:00.000Z",
    end: "2027-01-06T11:30:00.000Z",
  });
  const { pressControl } = await openReview({ diaryEntries: [lastWeekEntry, buildDiaryEntry()] });

  await pressControl("tab", "Your week");

  // The total, and the bar of the time without a task.
  expect(screen.getAllByText("2 h 30 min")).toHaveLength(2);
});
