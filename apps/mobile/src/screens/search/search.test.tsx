import { screen } from "@testing-library/react-native";

import { buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";

test("opens a task that was found by its notes", async () => {
  const task = buildTask({ title: "Meet Marta", notes: "At the Café Adler" });
  const { user, getPathname } = await renderApp({ route: "/search", tasks: [task] });

  await user.paste(await screen.findByLabelText("Search everything"), "cafe");
  await user.press(await screen.findByText("At the Café Adler"));

  expect(getPathname()).toBe(`/task/${task.id}`);
});

test("names the query that has no results", async () => {
  const { user } = await renderApp({ route: "/search" });

  await user.paste(await screen.findByLabelText("Search everything"), "zebra");

  expect(await screen.findByText("Nothing matches “zebra”")).toBeOnTheScreen();
});
