import { act, screen } from "@testing-library/react-native";

import { buildTask, buildTasks, buildUser, type TestData } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { MemoryServer } from "@/test/memory-server";
import { buildPlan } from "@/test/plans";
import { advanceTime, renderApp } from "@/test/render-app";

const TRIAL_BUTTON = { name: "Start your free month" };

async function renderPlan(plan = buildPlan(), data: TestData = {}) {
  const server = new MemoryServer(data);
  server.setRoute("GET /billing/plan", () => plan);
  const app = await renderApp({ route: "/plan", server });
  await screen.findByText("Your plan");
  return app;
}

test("the trial button is enabled once the address is confirmed", async () => {
  const { server } = await renderPlan(buildPlan({ trialEligibility: "email_not_confirmed" }), {
    user: { emailConfirmed: false },
  });
  expect(screen.getByRole("button", TRIAL_BUTTON)).toBeDisabled();

  server.setRoute("GET /billing/plan", () => buildPlan());
  act(() => server.putRow("users", buildUser({ emailConfirmed: true })));

  expect(await screen.findByRole("button", { ...TRIAL_BUTTON, disabled: false })).toBeOnTheScreen();
});

test("shows the open tasks out of the limit", async () => {
  await renderPlan(buildPlan(), { tasks: buildTasks(18) });

  expect(screen.getByText("18/30")).toBeOnTheScreen();
});

test("shows only the storage limit that the account is approaching", async () => {
  await renderPlan(buildPlan({ rowCount: 150_000, textUsedBytes: 1024 }));

  expect(screen.getByText("150,000 of 200,000")).toBeOnTheScreen();
  expect(screen.queryByText("Notes and other text")).not.toBeOnTheScreen();
});

test("starting the trial shows the days left", async () => {
  const { user, server } = await renderPlan();
  server.setRoute("POST /billing/trial", () =>
    buildPlan({ tier: "trial", trialEndsAt: "2027-02-11T11:20:00.000Z" }),
  );

  await user.press(screen.getByRole("button", TRIAL_BUTTON));

  expect(await screen.findByText("30 days left, until 11 Feb")).toBeOnTheScreen();
});

test("a double tap sends one request, even if it has ended before the second tap", async () => {
  const { pressButton, server } = await renderPlan();

  await pressButton(TRIAL_BUTTON.name);
  await advanceTime(0);
  await pressButton(TRIAL_BUTTON.name);
  await advanceTime(0);

  expect(server.listRequests("POST /billing/trial")).toHaveLength(1);
});

test("a completion above the open-task limit offers no Undo", async () => {
  const tasks = [buildTask({ title: "Invoice" }), buildTask()];
  const { user } = await renderApp({ route: "/tasks", tasks, user: { openTaskLimit: 1 } });

  await user.press(await screen.findByRole("checkbox", { name: "Complete Invoice" }));
  await advanceTime(0);

  expect(screen.getByText(/^Done|^Completed/)).toBeOnTheScreen();
  expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
});

test("a failed upgrade shows an error and keeps the tier", async () => {
  const { user, server } = await renderPlan();
  server.isReachable = false;

  await user.press(screen.getByRole("button", { name: "Upgrade" }));

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByText("0/30")).toBeOnTheScreen();
});

test("a confirmed downgrade brings the limit back", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, server } = await renderPlan(buildPlan({ tier: "premium" }));
  server.setRoute("POST /billing/cancel", () => buildPlan());

  await user.press(screen.getByRole("button", { name: "Downgrade to Free" }));
  await pressDialogButton("Downgrade to Free");

  expect(await screen.findByText("0/30")).toBeOnTheScreen();
});

test("names the administrator when self-service upgrade is off", async () => {
  await renderPlan(buildPlan({ isSelfServiceUpgradeEnabled: false }));

  expect(screen.getByText(/Ask your administrator/)).toBeOnTheScreen();
});

test("the profile card in More opens Plan", async () => {
  const { user, getPathname } = await renderApp({ route: "/more" });

  await user.press(screen.getByText("0/30 open tasks"));

  expect(getPathname()).toBe("/plan");
});
