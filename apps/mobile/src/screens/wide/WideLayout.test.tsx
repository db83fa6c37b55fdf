import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";

const LANDSCAPE_TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const PORTRAIT_TABLET = { ...LANDSCAPE_TABLET, width: 820, height: 1180 };
const LANDSCAPE_PHONE = { ...LANDSCAPE_TABLET, width: 932, height: 430 };

function setDeviceSize(size: typeof LANDSCAPE_TABLET) {
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => setDeviceSize(LANDSCAPE_TABLET));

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

  act(() => setDeviceSize(PORTRAIT_TABLET));

  expect(screen.queryByLabelText("Sidebar")).not.toBeOnTheScreen();
  expect(titleInput).toBeOnTheScreen();
});

test("the sidebar leads from a stack screen to a tab", async () => {
  const { user, getPathname } = await renderApp({ route: "/contacts" });

  await user.press(screen.getByRole("link", { name: "Diary" }));

  expect(getPathname()).toBe("/diary");
});

test("a large phone in landscape keeps the tab bar", async () => {
  setDeviceSize(LANDSCAPE_PHONE);

  await renderApp({ route: "/more" });

  expect(screen.getByRole("tab", { name: "Tasks" })).toBeOnTheScreen();
});

test("the sidebar opens one of the task lists", async () => {
  const { user } = await renderApp({ route: "/diary" });

  await user.press(screen.getByRole("link", { name: "Someday" }));

  expect(screen.getByRole("tab", { name: "Someday", selected: true })).toBeOnTheScreen();
});

test.each([
  ["Previous week", "4 – 10 Jan 2027"],
  ["Next week", "18 – 24 Jan 2027"],
])("Calendar's %s button shows %s", async (label, expectedRange) => {
  const { user } = await renderApp({ route: "/calendar" });

  await user.press(screen.getByLabelText(label));

  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});
