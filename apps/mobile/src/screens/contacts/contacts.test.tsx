import { act, screen, waitFor } from "@testing-library/react-native";
import { presentContactPickerAsync } from "expo-contacts/legacy";
import { router } from "expo-router";
import { Linking } from "react-native";

import { buildContact, buildDiaryEntry, buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { submitQuickAdd } from "@/test/quick-add";
import { advanceTime, renderApp } from "@/test/render-app";
import { selectSegment } from "@/test/segmented-switch";

const marta = buildContact({ name: "Marta Klein", phones: ["+49 30 111", "+49 30 222"] });
const martaOptions = { route: `/contact/${marta.id}`, contacts: [marta] };

test("does not save a contact without a name", async () => {
  const { user, server } = await renderApp({ route: "/contact/new" });

  await user.press(await screen.findByText("Save"));

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(server.listRows("contacts")).toEqual([]);
});

test("keeps the typed text when the user declines to discard it", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await renderApp({ route: "/contact/new" });
  await user.paste(await screen.findByLabelText("Name"), "Marta");

  act(() => router.back());
  await pressDialogButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marta");
});

test("restores the typed text after a restart", async () => {
  const { user, server, unmount } = await renderApp({ route: "/contact/new" });
  await user.paste(await screen.findByLabelText("Name"), "Marta");

  unmount();
  await renderApp({ route: "/contact/new", server });

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Marta");
});

test("does not restore text that the user discarded", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await renderApp({ route: "/contact/new" });
  await user.paste(await screen.findByLabelText("Name"), "Marta");

  act(() => router.back());
  await pressDialogButton("Discard");
  act(() => router.navigate("/contact/new"));

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("");
});

test("asks which of several numbers to dial", async () => {
  const openUrl = jest.spyOn(Linking, "openURL");
  const { user } = await renderApp(martaOptions);

  await user.press(await screen.findByText("Call"));
  await user.press(screen.getByText("+49 30 222"));

  expect(openUrl).toHaveBeenLastCalledWith("tel:+4930222");
});

test("gives a new task the contact and the role of the open tab", async () => {
  const { user, server } = await renderApp(martaOptions);

  selectSegment("For me · 0");
  await user.press(screen.getByText("Add a task they do for me"));
  await submitQuickAdd(user, "Sign the contract");

  await waitFor(() =>
    expect(server.listRows("tasks")).toMatchObject([
      { contactId: marta.id, contactRole: "by_them" },
    ]),
  );
});

test("says when a contact no longer exists", async () => {
  await renderApp({ route: "/contact/unknown" });

  expect(await screen.findByText("This no longer exists")).toBeOnTheScreen();
});

test("counts only this month's time for a contact", async () => {
  const task = buildTask({ contactId: marta.id });
  const diaryEntries = ["2026-12-31", "2027-01-04"].map((date) =>
    buildDiaryEntry({
      taskId: task.id,
      start: `${date}T09:00:00.000Z`,
      end: `${date}T11:00:00.000Z`,
    }),
  );

  await renderApp({ ...martaOptions, tasks: [task], diaryEntries });

  expect(await screen.findByText("2 h this month")).toBeOnTheScreen();
});

test("adds a contact from the address book", async () => {
  jest.mocked(presentContactPickerAsync).mockResolvedValue({
    name: "Marta Klein",
    phoneNumbers: [{ number: "+49 30 111" }, { number: "+49 30 222" }],
    emails: [{ email: "marta@example.com" }],
  });
  const { pressButton, server } = await renderApp({ route: "/contact/new" });

  await pressButton("From your address book");
  await pressButton("Save");
  await advanceTime(0);

  expect(server.listRows("contacts")).toMatchObject([
    { name: "Marta Klein", phones: ["+49 30 111", "+49 30 222"], emails: ["marta@example.com"] },
  ]);
});
