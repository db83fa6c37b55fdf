import { act, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import * as listRows from "@/domain/task-list/list-rows";
import * as idle from "@/platform/idle";
import { renderApp, runDelayedWork } from "@/test/render-app";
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

test("Tasks mounts in idle time, before its first selection", async () => {
  const runWhenIdle = jest.spyOn(idle, "runWhenIdle");
  await renderApp({ route: "/more", tasks: buildOutline(["A"]) });
  expect(screen.queryByText("A", { includeHiddenElements: true })).toBeNull();

  await act(async () => runWhenIdle.mock.calls.forEach(([callback]) => callback()));

  expect(screen.getByText("A", { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ["Working Day", "/"],
  ["Tasks", "/tasks"],
  ["Diary", "/diary"],
  ["More", "/more"],
])("a press on the selected tab scrolls %s to its top", async (name, route) => {
  const { user } = await renderApp({ route, tasks: buildOutline(["A"]) });

  await user.press(screen.getByRole("tab", { name }));
  await runDelayedWork();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
    expect.objectContaining({ y: 0, animated: true }),
  );
});
