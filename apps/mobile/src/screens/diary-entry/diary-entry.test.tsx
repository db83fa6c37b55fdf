import { screen, waitFor } from "@testing-library/react-native";

import { buildDiaryEntry, buildTask, TODAY } from "@/test/builders";
import { pickDateTime } from "@/test/date-time-field";
import { spyOnDialogs } from "@/test/dialog";
import { renderApp, runDelayedWork } from "@/test/render-app";

test("Log time on a task writes an entry for that task", async () => {
  const task = buildTask();
  const { user, server } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });

  await user.press(screen.getByLabelText("More actions"));
  await user.press(screen.getByText("Log time"));
  await user.press(await screen.findByRole("button", { name: "Save" }));

  await waitFor(() => expect(server.listRows("diaryEntries")).toMatchObject([{ taskId: task.id }]));
});

test("choosing a duration moves the end of an entry", async () => {
  const entry = buildDiaryEntry({ start: `${TODAY}T09:00:00.000Z` });
  const { user, server } = await renderApp({
    route: `/diary-entry/${entry.id}`,
    diaryEntries: [entry],
  });

  await user.press(screen.getByLabelText("30 min"));
  await user.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(server.getRow("diaryEntries", entry.id)?.end).toBe(`${TODAY}T09:30:00.000Z`),
  );
});

test("an end in the wrong month is not saved without a confirmation", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const entry = buildDiaryEntry();
  const { user, server } = await renderApp({
    route: `/diary-entry/${entry.id}`,
    diaryEntries: [entry],
  });

  await pickDateTime("End date", "2027-02-12T10:00Z");
  await user.press(screen.getByRole("button", { name: "Save" }));
  await pressDialogButton("Cancel");
  await runDelayedWork();

  expect(server.getRow("diaryEntries", entry.id)?.end).toBe(entry.end);
});

test("No task removes the title of a deleted task", async () => {
  const entry = buildDiaryEntry({ taskTitle: "Old draft" });
  const { user, server } = await renderApp({
    route: `/diary-entry/${entry.id}`,
    diaryEntries: [entry],
  });

  await user.press(screen.getByText("Old draft"));
  await user.press(await screen.findByText("No task"));
  await user.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(server.getRow("diaryEntries", entry.id)?.taskTitle).toBeNull());
});
