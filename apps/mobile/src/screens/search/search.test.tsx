import { screen } from "@testing-library/react-native";

import { buildEvent, buildTask } from "@/test/builders";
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

test("shows the next date of a repeating event", async () => {
  const event = buildEvent({
    title: "Choir",
    start: "2026-01-07T18:00:00.000Z",
    end: "2026-01-07T19:00:00.000Z",
    recurrenceRule: "FREQ=WEEKLY",
  });
  const { user } = await renderApp({ route: "/search", events: [event] });

  await user.paste(await screen.findByLabelText("Search everything"), "choir");

  expect(await screen.findByText("Tomorrow")).toBeOnTheScreen();
});
