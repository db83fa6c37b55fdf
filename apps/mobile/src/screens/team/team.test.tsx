import { act, screen } from "@testing-library/react-native";

import { CACHE_SAVE_DELAY_MS } from "@/data/sync/sync-engine";
import type { Task } from "@/domain/tables/rows";
import { buildTask, buildTeam, buildTeamMember, USER_ID } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { MemoryServer } from "@/test/memory-server";
import { advanceTime, renderApp, runDelayedWork } from "@/test/render-app";
import { OWN_MEMBERSHIP, TEAM, TEAM_ROWS, TEAMMATE_ID, TEAMMATE_MEMBERSHIP } from "@/test/team";

const lina = buildTeamMember({ userId: "user-3", displayName: "Lina Okafor" });
const ASSIGNED_ROWS = {
  teams: [TEAM],
  teamMembers: [...TEAM_ROWS.teamMembers, lina],
  tasks: [
    buildTask({ title: "Budget", assigneeId: TEAMMATE_ID, status: "accepted" }),
    buildTask({ title: "Brochure", assigneeId: lina.userId, status: "assigned" }),
  ],
};

test("filters the assigned tasks by status", async () => {
  const { user } = await renderApp({ route: "/team", ...ASSIGNED_ROWS });

  await user.press(screen.getByLabelText("Accepted"));

  expect(screen.getByText("Budget")).toBeOnTheScreen();
  expect(screen.queryByText("Brochure")).not.toBeOnTheScreen();
});

test("filters the assigned tasks by person", async () => {
  const { user } = await renderApp({ route: "/team", ...ASSIGNED_ROWS });

  await user.press(screen.getByText("Lina Okafor"));
  await user.press(screen.getByText("Show assigned tasks"));
  await runDelayedWork();

  expect(screen.getByText("Brochure")).toBeOnTheScreen();
  expect(screen.queryByText("Budget")).not.toBeOnTheScreen();
});

test("drops the filter of a person who has left", async () => {
  const { user, server } = await renderApp({ route: "/team", ...ASSIGNED_ROWS });
  await user.press(screen.getByText("Lina Okafor"));
  await user.press(screen.getByText("Show assigned tasks"));
  await runDelayedWork();

  act(() => server.removeRow("teamMembers", lina.id));

  expect(await screen.findByText("Budget")).toBeOnTheScreen();
});

async function openAssignSheet(tasks: Task[]) {
  const app = await renderApp({ route: "/team", ...TEAM_ROWS, tasks });
  await app.user.press(screen.getByText("Jonas Berg"));
  await app.user.press(screen.getByText("Assign a task"));
  return app;
}

test("assigns a new task from a teammate's menu", async () => {
  const { user, server } = await openAssignSheet([]);

  await user.paste(screen.getByRole("searchbox"), "Budget");
  await user.press(screen.getByText("Create “Budget”"));
  await runDelayedWork();

  expect(server.listRows("tasks")).toMatchObject([{ title: "Budget", assigneeId: TEAMMATE_ID }]);
});

test("does not offer a repeating task for assignment", async () => {
  await openAssignSheet([
    buildTask({ title: "Budget" }),
    buildTask({ title: "Payroll", recurrenceRule: "FREQ=MONTHLY" }),
  ]);

  expect(screen.getByText("Budget")).toBeOnTheScreen();
  expect(screen.queryByText("Payroll")).not.toBeOnTheScreen();
});

test("switches to another of the user's teams", async () => {
  const otherTeam = buildTeam({ name: "Tennis club" });
  const { user } = await renderApp({
    route: "/team",
    teams: [TEAM, otherTeam],
    teamMembers: [
      ...TEAM_ROWS.teamMembers,
      buildTeamMember({ teamId: otherTeam.id, userId: USER_ID, displayName: "Ana Novak" }),
    ],
  });

  await user.press(screen.getByLabelText("Tennis club"));

  expect(screen.getByText("It's just you so far")).toBeOnTheScreen();
});

test("keeps the typed name when a team cannot be created offline", async () => {
  const { user, setOnline } = await renderApp({ route: "/team" });
  await setOnline(false);

  await user.press(screen.getByLabelText("Create a team"));
  await user.type(screen.getByLabelText("Team name"), "Studio", { submitEditing: true });

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Studio");
});

test("asks for a confirmed address instead of the invitation form", async () => {
  const { user } = await renderApp({
    route: "/team",
    ...TEAM_ROWS,
    user: { emailConfirmed: false },
  });

  await user.press(screen.getByLabelText("Invite"));

  expect(screen.getByText("Invite to Studio North")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Send invitation")).not.toBeOnTheScreen();
});

test.each([
  ["Remove from team", `DELETE /teams/${TEAM.id}/members/${TEAMMATE_MEMBERSHIP.id}`],
  ["Make owner", `POST /teams/${TEAM.id}/transfer`],
])("%s is sent only after a confirmation", async (label, route) => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, server } = await renderApp({ route: "/team", ...TEAM_ROWS });
  await user.press(screen.getByText("Jonas Berg"));
  await user.press(screen.getByText(label));
  expect(server.listRequests(route)).toHaveLength(0);

  await pressDialogButton(label);
  await runDelayedWork();

  expect(server.listRequests(route)).toHaveLength(1);
});

test("offers a member to leave the team, and not to delete it", async () => {
  const { user } = await renderApp({
    route: "/team",
    teams: [{ ...TEAM, ownerId: TEAMMATE_ID }],
    teamMembers: [
      { ...OWN_MEMBERSHIP, role: "member" },
      { ...TEAMMATE_MEMBERSHIP, role: "owner" },
    ],
  });

  await user.press(screen.getByLabelText("More actions"));

  expect(screen.getByText("Leave team")).toBeOnTheScreen();
  expect(screen.queryByText("Delete team")).not.toBeOnTheScreen();
});

describe("an invitation link", () => {
  const route = "/team?email=user@example.com";
  const CLOSED_TITLE = "This invitation is no longer open";
  const invitation = buildTeamMember({ userId: USER_ID, status: "invited" });

  test("says so if its invitation is gone", async () => {
    await renderApp({ route });

    expect(await screen.findByText(CLOSED_TITLE)).toBeOnTheScreen();
  });

  test("names the team that the user has already joined", async () => {
    await renderApp({
      route,
      teams: [{ ...TEAM, ownerId: TEAMMATE_ID }],
      teamMembers: [{ ...invitation, status: "active" }],
    });

    expect(await screen.findByText("You're already in Studio North")).toBeOnTheScreen();
  });

  test("loses its notice when a new invitation arrives", async () => {
    const { server, setOnline } = await renderApp({ route });
    await screen.findByText(CLOSED_TITLE);

    server.putRow("teams", TEAM);
    server.putRow("teamMembers", invitation);
    await setOnline(true);

    expect(await screen.findByText("Accept")).toBeOnTheScreen();
    expect(screen.queryByText(CLOSED_TITLE)).not.toBeOnTheScreen();
  });

  test("has no notice after its invitation is accepted", async () => {
    const { server, pressButton } = await renderApp({
      route,
      teams: [TEAM],
      teamMembers: [invitation],
    });
    server.setRoute(`POST /teams/${TEAM.id}/join`, () => {
      server.putRow("teamMembers", { ...invitation, status: "active" });
      return TEAM;
    });

    await pressButton("Accept");

    expect(await screen.findByText("Members")).toBeOnTheScreen();
    expect(screen.queryByText(CLOSED_TITLE)).not.toBeOnTheScreen();
  });

  test("has no notice while the server is unreachable", async () => {
    const server = new MemoryServer();
    const { unmount } = await renderApp({ server });
    await advanceTime(CACHE_SAVE_DELAY_MS);
    unmount();
    server.isReachable = false;

    await renderApp({ route, server });

    expect(screen.getByText("Get things done together")).toBeOnTheScreen();
    expect(screen.queryByText(CLOSED_TITLE)).not.toBeOnTheScreen();
  });
});
