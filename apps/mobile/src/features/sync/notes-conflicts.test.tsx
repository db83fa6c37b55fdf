import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { hashNotes } from "@/domain/changes/notes";
import { buildContact, buildDiaryEntry, buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";

const conflictingNotes = ["Phone"];

test("the banner leads to a task, where Keep both joins the texts", async () => {
  const task = buildTask({ title: "Plan the trip", notes: "Laptop", conflictingNotes });
  const { user } = await renderApp({ route: "/contexts", tasks: [task] });
  await user.press(await screen.findByText("1 note has two versions"));
  await user.press(await screen.findByText("Plan the trip"));

  await user.press(await screen.findByText("Keep both"));

  expect(await screen.findByDisplayValue("Laptop\n\nPhone")).toBeOnTheScreen();
});

test("Dismiss removes the other text from a contact", async () => {
  const contact = buildContact({ notes: "Laptop", conflictingNotes });
  const { user, server } = await renderApp({
    route: `/contact/${contact.id}`,
    contacts: [contact],
  });

  await user.press(await screen.findByText("Dismiss"));

  await waitFor(() =>
    expect(server.listRows("contacts")).toMatchObject([{ notes: "Laptop", conflictingNotes: [] }]),
  );
});

test("Keep both in a form includes the unsaved text", async () => {
  const entry = buildDiaryEntry({ note: "Laptop", conflictingNotes });
  const { user } = await renderApp({ route: `/diary-entry/${entry.id}`, diaryEntries: [entry] });
  await user.paste(await screen.findByDisplayValue("Laptop"), "Laptop bag");

  await user.press(screen.getByText("Keep both"));

  expect(await screen.findByDisplayValue("Laptop bag\n\nPhone")).toBeOnTheScreen();
});

test("text typed while another device's edit arrives is based on the text that was shown", async () => {
  const task = buildTask({ notes: "Shown" });
  const { server } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });
  const input = await screen.findByLabelText("Notes");
  fireEvent.changeText(input, "Typed");
  await act(async () => server.putRow("tasks", { ...task, title: "Arrived", notes: "Other" }));
  await screen.findByDisplayValue("Arrived");

  fireEvent(input, "blur");

  await waitFor(() =>
    expect(server.listRequests("POST /sync")[0].body.changes).toMatchObject([
      { payload: { notes: "Typed", baseNotesHash: hashNotes("Shown") } },
    ]),
  );
});
