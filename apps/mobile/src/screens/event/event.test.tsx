import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildContact, buildEvent, buildTask, type TestData, TODAY } from "@/test/builders";
import { pickDateTime } from "@/test/date-time-field";
import { spyOnDialogs } from "@/test/dialog";
import { advanceTime, renderApp, runDelayedWork } from "@/test/render-app";
import { listTaskTitles } from "@/test/task-list";

const NEW_EVENT_PATH = `/event/new?start=${TODAY}T14:00:00.000Z&end=${TODAY}T15:00:00.000Z`;

async function openForm(path: string, data: TestData = {}) {
  const { pressDialogButton } = spyOnDialogs();
  const app = await renderApp({ route: "/more", ...data });
  act(() => router.push(path));
  await advanceTime(0);

  async function saveForm() {
    await app.user.press(await screen.findByRole("button", { name: "Save" }));
    await runDelayedWork();
  }

  async function answerDialog(label: string) {
    await pressDialogButton(label);
    await runDelayedWork();
  }
  return { ...app, saveForm, answerDialog };
}

test("creates an event with the user's default reminder", async () => {
  const { user, server, saveForm } = await openForm(NEW_EVENT_PATH, {
    user: { defaultReminderMinutes: 10 },
  });

  await user.paste(screen.getByLabelText("Title"), "Dentist");
  await saveForm();

  expect(server.listRows("events")).toMatchObject([
    { title: "Dentist", start: `${TODAY}T14:00:00.000Z`, reminderMinutesBefore: 10 },
  ]);
});

test("shows each error beside its field and saves nothing", async () => {
  const { server, saveForm } = await openForm(NEW_EVENT_PATH);

  await pickDateTime("End time", `${TODAY}T13:00Z`);
  await saveForm();

  expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  expect(screen.getByText("An event can't end before it starts.")).toBeOnTheScreen();
  expect(server.listRows("events")).toEqual([]);
});

test("asks before typed input is discarded", async () => {
  const { user, answerDialog } = await openForm(NEW_EVENT_PATH);
  await user.paste(screen.getByLabelText("Title"), "Dentist");

  act(() => router.back());
  await advanceTime(0);
  await answerDialog("Keep editing");

  expect(screen.getByDisplayValue("Dentist")).toBeOnTheScreen();
});

test("saving keeps another device's edit of a different field", async () => {
  const event = buildEvent();
  const { user, server, saveForm } = await openForm(`/event/${event.id}`, { events: [event] });
  await user.paste(screen.getByLabelText("Title"), "Dentist");
  act(() => server.putRow("events", { ...event, location: "Lyon" }));
  await runDelayedWork();

  await saveForm();

  expect(server.getRow("events", event.id)).toMatchObject({ title: "Dentist", location: "Lyon" });
});

test("deleting one occurrence excludes it from its series", async () => {
  const event = buildEvent({ recurrenceRule: "FREQ=DAILY" });
  const occurrenceStart = "2027-01-20T09:00:00.000Z";
  const { user, answerDialog, server } = await openForm(
    `/event/${event.id}?occurrenceStart=${occurrenceStart}`,
    {
      events: [event],
    },
  );

  await user.press(screen.getByLabelText("Delete event"));
  await answerDialog("This event");

  expect(server.getRow("events", event.id)).toMatchObject({
    excludedOccurrenceStarts: [occurrenceStart],
    deletedAt: null,
  });
});

test("all events are deleted from an occurrence that was edited alone", async () => {
  const series = buildEvent({ recurrenceRule: "FREQ=DAILY" });
  const occurrence = buildEvent({ seriesId: series.id });
  const { user, answerDialog, server } = await openForm(`/event/${occurrence.id}`, {
    events: [series, occurrence],
  });

  await user.press(screen.getByLabelText("Delete event"));
  await answerDialog("All events");

  expect(server.getRow("events", series.id)?.deletedAt).toEqual(expect.any(String));
});

test("an end after the next occurrence is offered as the end of the rule", async () => {
  const event = buildEvent({ end: "2027-07-12T10:00:00.000Z" });
  const { user, server, saveForm } = await openForm(`/event/${event.id}`, { events: [event] });
  await user.press(screen.getByText("Repeat"));
  await user.press(await screen.findByText("Daily"));

  await user.press(await screen.findByText(/^Repeat until/));
  await saveForm();

  expect(server.getRow("events", event.id)).toMatchObject({
    end: "2027-01-12T10:00:00.000Z",
    recurrenceRule: "FREQ=DAILY;UNTIL=20270712",
  });
});

test("changing the end of an imported rule keeps its days", async () => {
  const event = buildEvent({ recurrenceRule: "FREQ=MONTHLY;BYMONTHDAY=1,15;COUNT=6" });
  const { user, answerDialog, server, saveForm } = await openForm(`/event/${event.id}`, {
    events: [event],
  });

  await user.press(screen.getByText("Monthly on the 1st and 15th, 6 times"));
  await user.press(await screen.findByText("Custom"));
  fireEvent.changeText(screen.getByLabelText("Number of times"), "12");
  await user.press(screen.getByText("Done"));
  await saveForm();
  await answerDialog("All events");

  expect(server.getRow("events", event.id)?.recurrenceRule).toBe(
    "FREQ=MONTHLY;BYMONTHDAY=1,15;COUNT=12",
  );
});

test("lists the open tasks for and from the event's contact", async () => {
  const contact = buildContact({ name: "Marta" });
  const event = buildEvent({ contactId: contact.id });
  const tasks = [
    buildTask({ title: "Send the offer", contactId: contact.id, contactRole: "for_them" }),
    buildTask({ title: "Sign the contract", contactId: contact.id, contactRole: "by_them" }),
    buildTask({ title: "Finished", contactId: contact.id, status: "done" }),
  ];

  await openForm(`/event/${event.id}`, { contacts: [contact], events: [event], tasks });

  expect(listTaskTitles()).toEqual(["Send the offer", "Sign the contract"]);
});

test("says so when the event no longer exists", async () => {
  await openForm("/event/unknown");

  expect(screen.getByText("This no longer exists")).toBeOnTheScreen();
});

test("a reminder at a set time precedes every occurrence once the event repeats", async () => {
  const event = buildEvent({ reminderAt: `${TODAY}T07:30:00.000Z` });
  const { user, server, saveForm } = await openForm(`/event/${event.id}`, { events: [event] });

  await user.press(screen.getByRole("button", { name: "Repeat" }));
  await user.press(await screen.findByText("Daily"));
  await saveForm();

  expect(server.listRows("events")).toMatchObject([
    { reminderAt: null, reminderMinutesBefore: 90 },
  ]);
});
