import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildContext, buildEvent, buildSubscription } from "@/test/builders";
import { getInstant } from "@/test/planning";
import { renderApp, runDelayedWork } from "@/test/render-app";

const MEETING_URL = "https://meet.example.com/review";
const context = buildContext();
const subscription = buildSubscription({ contextId: context.id });
const data = { contexts: [context], calendarSubscriptions: [subscription] };
const meeting = buildEvent({
  title: "Review",
  notes: MEETING_URL,
  subscriptionId: subscription.id,
});

async function openSheet(overrides = {}) {
  const app = await renderApp({
    ...data,
    route: "/calendar",
    events: [{ ...meeting, ...overrides }],
  });
  await app.pressButton(/^Review, /);
  return app;
}

test("Join opens the meeting link", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { pressButton } = await openSheet();

  await pressButton("Join");

  expect(openUrl).toHaveBeenLastCalledWith(MEETING_URL);
});

test("Log time logs a past meeting under its calendar's context", async () => {
  const { pressButton, server } = await openSheet();

  await pressButton("Log time");
  await runDelayedWork();

  expect(server.listRows("diaryEntries")).toMatchObject([
    { note: "Review", start: meeting.start, end: meeting.end, contextId: context.id },
  ]);
});

test("Log time opens a filled-in form for a meeting that has not ended", async () => {
  const { pressButton } = await openSheet({ end: getInstant("15:00") });

  await pressButton("Log time");

  expect(await screen.findByDisplayValue("Review")).toBeOnTheScreen();
});

test("a link to an outside event opens no form", async () => {
  await renderApp({ ...data, route: `/event/${meeting.id}`, events: [meeting] });

  expect(await screen.findByRole("button", { name: "Join" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Edit|Save)$/ })).toBeNull();
});
