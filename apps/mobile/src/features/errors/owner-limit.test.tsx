import { screen } from "@testing-library/react-native";

import { buildTask, TODAY, USER_ID } from "@/test/builders";
import { renderApp } from "@/test/render-app";
import { TEAM_ROWS, TEAMMATE_ID } from "@/test/team";

test("an assignee who reopens a task at its owner's limit is told whose limit it is", async () => {
  const task = buildTask({
    ownerId: TEAMMATE_ID,
    assigneeId: USER_ID,
    status: "done",
    completedAt: `${TODAY}T09:00:00.000Z`,
  });
  const { user, server } = await renderApp({
    route: `/task/${task.id}`,
    tasks: [task],
    ...TEAM_ROWS,
  });
  server.getRejectionReason = () => "open_task_limit";

  await user.press(screen.getByRole("checkbox"));

  expect(await screen.findByText(/Jonas Berg owns this task/)).toBeOnTheScreen();
});
