import { State } from "react-native-gesture-handler";

import { buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";
import { swipeRow } from "@/test/task-list";

const UNCHANGED = { status: "open", deletedAt: null };

test.each([
  ["to the right completes the task", 80, State.END, { status: "done" }],
  ["to the left deletes the task", -80, State.END, { deletedAt: expect.any(String) }],
  ["that is too short does nothing", 40, State.END, UNCHANGED],
  ["that the system cancels does nothing", -80, State.CANCELLED, UNCHANGED],
])("a swipe %s", async (_, translationX, endState, expectedFields) => {
  const { server } = await renderApp({ route: "/tasks", tasks: [buildTask({ id: "a" })] });

  await swipeRow("a", translationX, endState);

  expect(server.getRow("tasks", "a")).toMatchObject(expectedFields);
});
