import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildEvent } from "@/test/builders";
import { renderApp, runDelayedWork } from "@/test/render-app";

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderNewEvent(title: string) {
  const app = await renderApp({ route: "/event/new" });
  await app.user.paste(await screen.findByLabelText("Title"), title);
  return app;
}

async function saveEvent({ user, server }: App) {
  await user.press(screen.getByText("Save"));
  await runDelayedWork();
  return server.listRows("events")[0];
}

test("saves a new event at the day and time in its title", async () => {
  const app = await renderNewEvent("Birthday party Jan 23 2pm");

  expect(await saveEvent(app)).toMatchObject({
    title: "Birthday party",
    start: "2027-01-23T14:00:00.000Z",
  });
});

test("restores the form's time and the whole title when a phrase is dismissed", async () => {
  const app = await renderNewEvent("Retro Jan 23");

  await app.user.press(screen.getByLabelText("Remove Jan 23"));

  expect(await saveEvent(app)).toMatchObject({
    title: "Retro Jan 23",
    start: "2027-01-12T12:00:00.000Z",
  });
});

test("keeps a value that was changed in the form when the title is edited further", async () => {
  const app = await renderNewEvent("Fair Jan 23 2pm");
  await act(async () => fireEvent(screen.getByLabelText("All day"), "valueChange", true));

  await app.user.paste(screen.getByLabelText("Title"), "Book fair Jan 23 2pm");

  expect(await saveEvent(app)).toMatchObject({ allDay: true, start: "2027-01-23T00:00:00.000Z" });
});

test("reads no phrases from the title of an existing event", async () => {
  const event = buildEvent();
  const app = await renderApp({ route: `/event/${event.id}`, events: [event] });

  await app.user.paste(await screen.findByLabelText("Title"), "Friday drinks");

  expect(await saveEvent(app)).toMatchObject({ title: "Friday drinks", start: event.start });
});
