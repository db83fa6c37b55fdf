import { screen } from "@testing-library/react-native";

import { buildTask, TODAY } from "@/test/builders";
import { buildBlock } from "@/test/planning";
import { renderApp } from "@/test/render-app";

const invoice = buildTask({ title: "Invoice", dueDate: TODAY, priority: 1 });
const workshop = buildTask({ title: "Workshop", dueDate: TODAY, estimatedMinutes: 360 });

async function openPlan(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await app.pressButton("Plan day");
  return app;
}

test("says so when there is nothing to plan", async () => {
  await openPlan();

  expect(screen.getByText("Nothing to plan")).toBeOnTheScreen();
});

test("leaving a task out makes room for one that did not fit", async () => {
  const { server, pressButton } = await openPlan({ tasks: [invoice, workshop] });
  expect(screen.getByText("1 task doesn't fit")).toBeOnTheScreen();

  await pressButton("Leave out Invoice");
  await pressButton("Schedule 1 task");

  expect(server.listRows("tasks")).toMatchObject([
    { title: "Invoice", scheduledStart: null },
    { title: "Workshop", scheduledStart: `${TODAY}T11:30:00.000Z` },
  ]);
});

test("a shorter estimate makes a task fit", async () => {
  const { pressButton } = await openPlan({ tasks: [invoice, workshop] });

  await pressButton("Workshop, 6 h. Change estimate");
  await pressButton("2 h");

  expect(screen.getByRole("button", { name: "Schedule 2 tasks" })).toBeOnTheScreen();
});

test("after the working hours, today's tasks can be planned for tomorrow", async () => {
  const nowMs = Date.parse(`${TODAY}T20:00:00.000Z`);
  const { server, pressButton } = await openPlan({ tasks: [invoice], nowMs });

  await pressButton("Plan tomorrow");
  await pressButton("Schedule 1 task");

  expect(server.listRows("tasks")).toMatchObject([{ scheduledStart: "2027-01-13T09:00:00.000Z" }]);
});

test("two taps repair a day with a slipped block", async () => {
  const { server, pressButton } = await renderApp({
    tasks: [buildTask(buildBlock("09:00", "10:30"))],
  });

  await pressButton(/1 block slipped/);
  await pressButton("Update 1 task");

  expect(server.listRows("tasks")).toMatchObject([buildBlock("11:30", "13:00")]);
});
