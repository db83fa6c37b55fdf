import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { setAppState } from "@/test/app-state";
import { buildEvent, buildSubscription, buildTask } from "@/test/builders";
import { buildPhoneEvent, phoneCalendars } from "@/test/phone-calendars";
import { buildBlock, getInstant } from "@/test/planning";
import { renderApp, runDelayedWork } from "@/test/render-app";

const route = "/settings/calendars";

describe("a subscription", () => {
  test("that cannot be added names the cause and keeps the address", async () => {
    const { user, server, pressButton } = await renderApp({ route: `${route}/new` });
    server.setRoute("POST /calendar-subscriptions", () =>
      Response.json({ code: "calendar_unrecognized", detail: "" }, { status: 422 }),
    );
    await user.paste(screen.getByLabelText("Calendar address"), "https://example.com/login");
    await user.paste(screen.getByLabelText("Name"), "Work");

    await pressButton("Subscribe");

    expect(await screen.findByText(/gives a sign-in page/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("https://example.com/login")).toBeOnTheScreen();
  });

  test("that fails shows the cause and its last success", async () => {
    const failure = { errorCode: "calendar_timeout", lastSuccessAt: getInstant("08:15") } as const;
    const subscription = buildSubscription(failure);

    await renderApp({
      route: `${route}/${subscription.id}`,
      calendarSubscriptions: [subscription],
    });

    expect(screen.getByText("The calendar took too long to load.")).toBeOnTheScreen();
    expect(screen.getByText(/Last update: today 08:15/)).toBeOnTheScreen();
  });
});

describe("an outside event", () => {
  const subscription = buildSubscription({ name: "Work calendar" });
  const meeting = buildEvent({
    subscriptionId: subscription.id,
    start: getInstant("08:00"),
    end: getInstant("09:00"),
  });

  test("that is marked free is not planned time on Working Day", async () => {
    const freeEvent = { ...meeting, id: "free", end: getInstant("17:00"), isFree: true };

    await renderApp({ calendarSubscriptions: [subscription], events: [meeting, freeEvent] });

    expect(screen.getByText("1 h planned")).toBeOnTheScreen();
  });

  test("names its calendar in Fill the day", async () => {
    await renderApp({ route: "/diary", calendarSubscriptions: [subscription], events: [meeting] });

    expect(await screen.findByText("1 h · not logged yet · Work calendar")).toBeOnTheScreen();
  });
});

describe("a calendar of the phone", () => {
  async function showFamilyCalendar(data = {}) {
    const app = await renderApp({ route, ...data });
    await app.pressButton(/Show this phone's calendars/);
    fireEvent(await screen.findByLabelText("Family"), "valueChange", true);
    await runDelayedWork();
    return app;
  }

  async function returnToForeground() {
    act(() => setAppState("active"));
    await runDelayedWork();
  }

  test("shows its events once it is chosen, and uploads nothing", async () => {
    phoneCalendars.events = [
      buildPhoneEvent(),
      buildPhoneEvent({ calendarId: "sport", title: "Run" }),
    ];
    const { server } = await showFamilyCalendar();

    act(() => router.navigate("/calendar"));

    expect(await screen.findByLabelText(/^Dentist, 14:00 – 15:00, .*, Family$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Run, /)).toBeNull();
    expect(server.listRequests("POST /sync")).toEqual([]);
  });

  test("is read again in the foreground, where a new meeting on a block offers Re-plan", async () => {
    await showFamilyCalendar({ tasks: [buildTask(buildBlock("14:00", "15:00"))] });
    act(() => router.navigate("/"));
    phoneCalendars.events = [buildPhoneEvent()];

    await returnToForeground();

    expect(await screen.findByText("An event overlaps 1 block")).toBeOnTheScreen();
  });

  test("is listed after a denied permission is granted in the system's settings", async () => {
    phoneCalendars.grantsAccess = false;
    const { pressButton } = await renderApp({ route });
    await pressButton(/Show this phone's calendars/);
    expect(await screen.findByText("Calendar access is off")).toBeOnTheScreen();
    phoneCalendars.permission.granted = true;

    await returnToForeground();

    expect(screen.getByLabelText("Family")).toBeOnTheScreen();
  });
});
