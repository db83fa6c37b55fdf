import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildContact, buildEvent, buildTask, buildTasks, TODAY } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { advanceTime, renderApp } from "@/test/render-app";
import { selectSegment } from "@/test/segmented-switch";
import {
  dragBlock,
  dragTask,
  getTimelinePoint,
  mockTimelineLayout,
  pressEmptySlot,
} from "@/test/timeline";

const route = "/calendar";
const TUESDAY_INDEX = 1;
const THURSDAY_INDEX = 3;
const event = buildEvent({ title: "Stand-up" });

function dragEvent(time: string, dayIndex: number) {
  return dragBlock(getTimelinePoint("09:00", TUESDAY_INDEX), getTimelinePoint(time, dayIndex));
}

async function swipeToNextPeriod() {
  act(() => fireGestureHandler(getByGestureTestId("period-swipe"), [{ translationX: -120 }]));
  await advanceTime(0);
}

async function showMonth() {
  selectSegment("Month");
  await advanceTime(0);
}

beforeEach(mockTimelineLayout);

test("a press on the selected tab returns to today", async () => {
  const { user } = await renderApp({ route });
  await swipeToNextPeriod();

  await user.press(screen.getByRole("tab", { name: "Calendar" }));

  expect(await screen.findByText("11 – 17 Jan 2027")).toBeOnTheScreen();
});

test("three days start today, and a swipe shows the next three", async () => {
  await renderApp({ route });

  selectSegment("3 days");
  expect(await screen.findByText("12 – 14 Jan 2027")).toBeOnTheScreen();

  await swipeToNextPeriod();
  expect(screen.getByText("15 – 17 Jan 2027")).toBeOnTheScreen();
});

describe("week", () => {
  test("a tap on an event opens its sheet, and Edit its form", async () => {
    const { user, getPathname } = await renderApp({ route, events: [event] });

    await user.press(screen.getByLabelText(/^Stand-up, /));
    await user.press(await screen.findByRole("button", { name: "Edit" }));

    expect(getPathname()).toBe(`/event/${event.id}`);
  });

  test("a tap on an empty slot creates an event there", async () => {
    const { user } = await renderApp({ route });

    pressEmptySlot(getTimelinePoint("14:10", THURSDAY_INDEX));
    await user.paste(await screen.findByLabelText("Title"), "Dentist");
    await user.press(screen.getByText("Save"));

    expect(await screen.findByLabelText(/^Dentist, 14:00 – 15:00, Thursday/)).toBeOnTheScreen();
  });

  test("an event can be dragged to another day", async () => {
    await renderApp({ route, events: [event] });

    await dragEvent("11:00", THURSDAY_INDEX);

    expect(screen.getByLabelText(/^Stand-up, 11:00 – 12:00, Thursday/)).toBeOnTheScreen();
  });

  test("dragging a repeating event can move that occurrence alone", async () => {
    const { pressDialogButton } = spyOnDialogs();
    await renderApp({ route, events: [{ ...event, recurrenceRule: "FREQ=DAILY;COUNT=2" }] });

    await dragEvent("11:00", TUESDAY_INDEX);
    await pressDialogButton("This event");

    expect(await screen.findByLabelText(/^Stand-up, 11:00 – 12:00, Tuesday/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stand-up, 09:00 – 10:00, Wednesday/)).toBeOnTheScreen();
  });

  test("a task can be dragged from the tray onto a day", async () => {
    const task = buildTask({ title: "Report" });
    const { user } = await renderApp({ route, tasks: [task] });
    await user.press(screen.getByLabelText("Unscheduled"));

    await dragTask(task.id, getTimelinePoint("15:00", THURSDAY_INDEX));

    expect(screen.getByLabelText(/^Report, 15:00 – 16:00, Thursday/)).toBeOnTheScreen();
  });

  test("a day's only all-day item opens directly", async () => {
    const task = buildTask({ title: "Report", dueDate: TODAY });
    const { user, getPathname } = await renderApp({ route, tasks: [task] });

    await user.press(screen.getByLabelText(/^Report, Due/));

    expect(getPathname()).toBe(`/task/${task.id}`);
  });

  test("several all-day items open the day's agenda", async () => {
    const { user } = await renderApp({ route, tasks: buildTasks(4, { dueDate: TODAY }) });

    await user.press(screen.getByLabelText("4 all-day or due on Tuesday, 12 January"));

    expect(await screen.findByText("Task 4")).toBeOnTheScreen();
  });

  test("Go to today returns from the week that a swipe shows", async () => {
    const { user } = await renderApp({ route });
    await swipeToNextPeriod();
    expect(screen.getByText("18 – 24 Jan 2027")).toBeOnTheScreen();

    await user.press(screen.getByLabelText("Go to today"));

    expect(screen.getByText("11 – 17 Jan 2027")).toBeOnTheScreen();
  });

  test("a contact filter hides the events without that contact", async () => {
    const marta = buildContact();
    const events = [event, buildEvent({ title: "Lunch", contactId: marta.id })];
    const { user } = await renderApp({ route, events, contacts: [marta] });

    await user.press(screen.getByText("Contact"));
    await user.press(await screen.findByText(marta.name));

    expect(await screen.findByText("Lunch")).toBeOnTheScreen();
    expect(screen.queryByText("Stand-up")).not.toBeOnTheScreen();
  });

  test("an event added under a contact filter takes that contact", async () => {
    const marta = buildContact();
    const { user, server, pressButton } = await renderApp({ route, contacts: [marta] });
    await user.press(screen.getByText("Contact"));
    await user.press(await screen.findByText(marta.name));

    await pressButton("New event");
    await user.paste(await screen.findByLabelText("Title"), "Lunch");
    await user.press(screen.getByText("Save"));

    expect(server.listRows("events")).toMatchObject([{ contactId: marta.id }]);
  });
});

describe("month", () => {
  test("lists the items of the selected day", async () => {
    const tasks = [buildTask({ title: "Tax return", dueDate: "2027-01-20" })];
    const { user } = await renderApp({ route, tasks });
    await showMonth();

    await user.press(screen.getByLabelText("Wednesday, 20 January, 1 item"));

    expect(screen.getByLabelText(/^Tax return, Due/)).toBeOnTheScreen();
  });

  test("on a short screen, only the agenda shows titles", async () => {
    await renderApp({ route, events: [event] });
    await showMonth();

    const layout = { x: 0, y: 0, width: 320, height: 386 };
    fireEvent(screen.getByTestId("month-view"), "layout", { nativeEvent: { layout } });

    const month = within(screen.getByTestId("month-view"));
    expect(month.getAllByText("Stand-up", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("a swipe shows the next month", async () => {
    await renderApp({ route });
    await showMonth();

    await swipeToNextPeriod();

    expect(screen.getByText("February")).toBeOnTheScreen();
  });
});

test.each(["Week", "Month"])("pulling down the %s view syncs", async (view) => {
  const { server } = await renderApp({ route });
  selectSegment(view);
  const pullCount = server.listRequests("GET /sync").length;

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  expect(server.listRequests("GET /sync")).toHaveLength(pullCount + 1);
});

test("the week shows an edit that was made in the month", async () => {
  const tasks = [buildTask({ title: "Report", dueDate: TODAY })];
  const { user } = await renderApp({ route, tasks });
  await showMonth();
  await user.press(screen.getByLabelText("Complete Report"));

  selectSegment("Week");

  expect(await screen.findByLabelText(/^Report, Due.*done$/)).toBeOnTheScreen();
});

test("offers an import while the account has no events", async () => {
  const { user, getPathname } = await renderApp({ route });

  await user.press(await screen.findByRole("button", { name: "Import" }));

  expect(getPathname()).toBe("/import");
});
