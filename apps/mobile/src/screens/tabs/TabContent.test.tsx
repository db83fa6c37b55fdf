import { screen } from "@testing-library/react-native";

import * as listRows from "@/domain/task-list/list-rows";
import { renderApp } from "@/test/render-app";
import { buildOutline } from "@/test/task-outline";

async function leaveTasksTab() {
  const { user } = await renderApp({ route: "/tasks", tasks: buildOutline(["A", "B"]) });
  await user.press(screen.getByRole("tab", { name: "Working Day" }));
  return user;
}

test("a tab shows an edit that was made while another one was selected", async () => {
  const user = await leaveTasksTab();

  await user.press(screen.getByLabelText("Complete A"));
  await user.press(screen.getByRole("tab", { name: "Tasks" }));

  expect(screen.getByText("1/30 open")).toBeOnTheScreen();
});

test("a tab does not list an edit while another one is selected", async () => {
  const user = await leaveTasksTab();
  const listTaskRows = jest.spyOn(listRows, "listTaskRows");

  await user.press(screen.getByLabelText("Complete A"));

  const listedStatuses = listTaskRows.mock.calls.map(([{ tasks }]) => tasks.get("A")?.status);
  expect(listedStatuses).not.toContain("done");
});
