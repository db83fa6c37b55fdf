import { screen } from "@testing-library/react-native";

import { formatInstant, MS_PER_DAY } from "@/lib/time";
import { buildTask, NOW_MS } from "@/test/builders";
import { renderApp, runDelayedWork } from "@/test/render-app";
import { buildOutline } from "@/test/task-outline";

test("the remaining days count from when the server stored the deletion", async () => {
  const task = buildTask({
    deletedAt: formatInstant(NOW_MS - 40 * MS_PER_DAY),
    deletionStoredAt: formatInstant(NOW_MS - 2 * MS_PER_DAY),
  });

  await renderApp({ route: "/trash", tasks: [task] });

  expect(await screen.findByText("28 days left")).toBeOnTheScreen();
});

const tasks = buildOutline(["Project", "  Step"], {
  Step: { deletedAt: "2027-01-10T09:00:00.000Z" },
  Project: { deletedAt: "2027-01-11T09:00:00.000Z" },
});

test("a restored row keeps its space until tapping has stopped", async () => {
  const { pressButton } = await renderApp({ route: "/trash", tasks });

  await pressButton("Restore Project");
  expect(
    screen.getByLabelText("Restore Project", { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await runDelayedWork();
  expect(
    screen.queryByLabelText("Restore Project", { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test("a subtask returns to its parent after an undone restore", async () => {
  const { server, pressButton } = await renderApp({ route: "/trash", tasks });
  await pressButton("Restore Step");
  await pressButton("Undo");

  await pressButton("Restore Project");
  await pressButton("Restore Step");

  expect(server.getRow("tasks", "Step")).toMatchObject({ parentId: "Project", deletedAt: null });
});

test("a deleted subtask names its project", async () => {
  const tasks = buildOutline(["Trip", "  Pack"], { Pack: { deletedAt: formatInstant(NOW_MS) } });

  await renderApp({ route: "/trash", tasks });

  expect(screen.getByText("Subtask of Trip")).toBeOnTheScreen();
});
