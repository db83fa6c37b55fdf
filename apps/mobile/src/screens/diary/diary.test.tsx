import { screen } from "@testing-library/react-native";

import { buildContext, buildDiaryEntry, buildEvent, buildTask, TODAY } from "@/test/builders";
import { pickDateTime } from "@/test/date-time-field";
import { spyOnDialogs } from "@/test/dialog";
import { renderApp, runDelayedWork } from "@/test/render-app";

test("an overlapping entry is saved and shown with a warning", async () => {
  const diaryEntries = [buildDiaryEntry({ note: "Planning" })];
  const { user } = await renderApp({ route: "/diary", diaryEntries });

  await user.press(screen.getByLabelText("Add entry"));
  await pickDateTime("Start time", `${TODAY}T09:30Z`);
  expect(screen.getByText("Overlaps “Planning” (09:00 – 10:00)")).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Overlaps another entry")).toBeOnTheScreen();
});

test("a note's first line is the entry's title, and its other lines are one caption", async () => {
  const diaryEntries = [buildDiaryEntry({ note: "Kick-off\n\nTask: General\nPerson: Sam" })];

  await renderApp({ route: "/diary", diaryEntries });

  expect(screen.getByText("Kick-off")).toBeOnTheScreen();
  expect(screen.getByText("Task: General · Person: Sam")).toBeOnTheScreen();
});

test("an entry shows the path of its own context", async () => {
  const client = buildContext({ name: "Acme" });
  const project = buildContext({ name: "Website", parentId: client.id });

  await renderApp({
    route: "/diary",
    contexts: [client, project],
    diaryEntries: [buildDiaryEntry({ contextId: project.id })],
  });

  expect(screen.getByText("Acme / Website")).toBeOnTheScreen();
});

test("one tap gives a completion entry the times of its task's block", async () => {
  const block = { start: `${TODAY}T09:15:00.000Z`, end: `${TODAY}T09:45:00.000Z` };
  const task = buildTask({ scheduledStart: block.start, scheduledEnd: block.end });
  const entry = buildDiaryEntry({ taskId: task.id, source: "auto_complete" });
  const { user, server } = await renderApp({
    route: "/diary",
    tasks: [task],
    diaryEntries: [entry],
  });

  await user.press(screen.getByText("Completed"));
  await user.press(screen.getByText("Use planned time 09:15 – 09:45"));
  await user.press(screen.getByRole("button", { name: "Save" }));
  await runDelayedWork();

  expect(server.getRow("diaryEntries", entry.id)).toMatchObject(block);
});

test("Undo restores a deleted entry", async () => {
  const { user } = await renderApp({
    route: "/diary",
    diaryEntries: [buildDiaryEntry({ note: "Planning" })],
  });
  await user.press(screen.getByText("Planning"));
  await user.press(screen.getByLabelText("Delete entry"));
  await screen.findByText("No time logged");

  await user.press(screen.getByText("Undo"));

  expect(await screen.findByText("Planning")).toBeOnTheScreen();
});

test("Fill the day turns a past event into an entry with one tap", async () => {
  const { user } = await renderApp({
    route: "/diary",
    events: [buildEvent({ title: "Stand-up" })],
  });

  await user.press(screen.getByLabelText("Log Stand-up"));
  await runDelayedWork();

  expect(await screen.findByText("of 1 h planned")).toBeOnTheScreen();
  expect(screen.queryByText("Fill the day")).not.toBeOnTheScreen();
});

describe("with a slipped block", () => {
  const data = {
    route: "/diary",
    events: [buildEvent({ title: "Stand-up" }), buildEvent({ title: "Call" })],
    tasks: [
      buildTask({
        id: "draft",
        title: "Draft",
        scheduledStart: `${TODAY}T06:00:00.000Z`,
        scheduledEnd: `${TODAY}T07:00:00.000Z`,
      }),
    ],
  };

  test("Log all logs only the events", async () => {
    const { user, server } = await renderApp(data);

    await user.press(screen.getByText("Log all"));
    await runDelayedWork();

    expect(server.listRows("diaryEntries")).toMatchObject([{ taskId: null }, { taskId: null }]);
  });

  test("a tap on the block logs it", async () => {
    const { user, server } = await renderApp(data);

    await user.press(screen.getByLabelText("Log Draft"));
    await runDelayedWork();

    expect(server.listRows("diaryEntries")).toMatchObject([{ taskId: "draft" }]);
  });
});

test("a timer started on another device counts the seconds", async () => {
  await renderApp({ route: "/diary", user: { timerStartedAt: `${TODAY}T10:56:00.000Z` } });

  await runDelayedWork();

  expect(screen.getByRole("timer")).toHaveTextContent("24:01");
});

test("the confirmation of a completion leads to the corrections of its estimate", async () => {
  const task = buildTask({ title: "Draft", estimatedMinutes: 15 });
  const { user, server } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });

  await user.press(screen.getByRole("checkbox", { name: "Complete Draft" }));
  await user.press(await screen.findByRole("button", { name: /^Done · ≈ 1 h logged/ }));
  await user.press(await screen.findByLabelText("15 min, as estimated"));
  await runDelayedWork();

  expect(server.listRows("diaryEntries")).toMatchObject([
    { start: `${TODAY}T11:05:00.000Z`, isEstimated: false },
  ]);
});

test("Continue starts the timer for the task of an entry", async () => {
  const task = buildTask({ title: "Draft" });
  const diaryEntries = [buildDiaryEntry({ taskId: task.id })];
  const { user } = await renderApp({ route: "/diary", tasks: [task], diaryEntries });

  await user.press(screen.getByLabelText("Continue Draft"));

  expect(await screen.findByLabelText("Timer running: Draft")).toBeOnTheScreen();
});

test("a timer that ran for three days is logged only after a question", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const timerStartedAt = "2027-01-09T11:20:00.000Z";
  const { user, server } = await renderApp({ route: "/diary", user: { timerStartedAt } });

  await user.press(screen.getByLabelText("Stop timer"));
  await runDelayedWork();
  expect(server.listRows("diaryEntries")).toEqual([]);
  await pressDialogButton("Log 72\u00a0h");
  await runDelayedWork();

  expect(server.listRows("diaryEntries")).toMatchObject([
    { start: timerStartedAt, isEstimated: false },
  ]);
});
