import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";

const LANDSCAPE_TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const PORTRAIT_TABLET = { ...LANDSCAPE_TABLET, width: 820, height: 1180 };

beforeEach(() => Dimensions.set({ window: LANDSCAPE_TABLET }));

async function openTaskFromList() {
  const app = await renderApp({ route: "/tasks", tasks: [buildTask({ title: "Report" })] });
  await app.user.press(screen.getByText("Report"));
  return app;
}

test("on a tablet, a task opens beside its marked row", async () => {
  await openTaskFromList();

  expect(screen.getByLabelText("Title")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Report", selected: true })).toBeOnTheScreen();
});

test("rotating the tablet keeps the open task mounted", async () => {
  await openTaskFromList();
  const titleInput = screen.getByLabelText("Title");

  act(() => Dimensions.set({ window: PORTRAIT_TABLET }));

  expect(screen.queryByLabelText("Sidebar")).not.toBeOnTheScreen();
  expect(titleInput).toBeOnTheScreen();
});

test("the sidebar leads from a stack screen to a tab", async () => {
  const { user, getPathname } = await renderApp({ route: "/contacts" });

  await user.press(screen.getByRole("link", { name: "Diary" }));

  expect(getPathname()).toBe("/diary");
});
