import { fireEvent, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { buildContact, buildDiaryEntry, buildEvent, buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";

const project = buildTask({ title: "Project" });
const draft = buildTask({ title: "Draft", parentId: project.id });
const diaryEntries = [buildDiaryEntry({ taskId: draft.id })];

test("a screen reader steps through each day's logged and planned time", async () => {
  const events = [buildEvent({ end: "2027-01-12T11:00:00.000Z" })];
  await renderApp({ route: "/reports", diaryEntries, events });
  const chart = screen.getByLabelText("Time by day");
  const increment = { nativeEvent: { actionName: "increment" } };

  fireEvent(chart, "accessibilityAction", increment);
  fireEvent(chart, "accessibilityAction", increment);

  expect(chart).toHaveAccessibilityValue({ text: "Tue 12 Jan: 1\u00a0h logged, 2\u00a0h planned" });
});

test("a task's total expands into those of its subtasks", async () => {
  const { user } = await renderApp({ route: "/reports", tasks: [project, draft], diaryEntries });

  await user.press(screen.getByLabelText("Project, 1 h"));

  expect(screen.getByLabelText("Draft, 1 h")).toBeOnTheScreen();
});

describe("with one hour for a contact and one without a task", () => {
  const marta = buildContact({ name: "Marta" });
  const data = {
    contacts: [marta],
    tasks: [{ ...project, contactId: marta.id }, draft],
    diaryEntries: [...diaryEntries, buildDiaryEntry()],
  };

  test("pressing the contact's total shows only their tasks", async () => {
    const { user } = await renderApp({ route: "/reports", ...data });

    await user.press(screen.getByLabelText("Contact"));
    await user.press(screen.getByLabelText("Marta, 1 h"));

    expect(screen.getByLabelText("Project, 1 h")).toBeOnTheScreen();
    expect(screen.queryByText("No task")).not.toBeOnTheScreen();
  });

  test("Contact detail leads to the contact's month", async () => {
    const { user } = await renderApp({ route: `/contact/${marta.id}`, ...data });

    await user.press(screen.getByText("1 h this month"));

    expect(screen.getByText("January 2027")).toBeOnTheScreen();
    expect(screen.queryByText("No task")).not.toBeOnTheScreen();
  });

  test("a rate and a budget appear once they are set", async () => {
    const { user } = await renderApp({ route: `/reports?contactId=${marta.id}`, ...data });
    expect(screen.queryByText(/€/)).not.toBeOnTheScreen();

    await user.press(screen.getByLabelText("Rate and budget"));
    await user.paste(screen.getByLabelText("Hourly rate"), "90.5");
    await user.paste(screen.getByLabelText("Monthly budget in hours"), "40");
    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("€90.50")).toBeOnTheScreen();
    expect(screen.getByText("of 40 h a month")).toBeOnTheScreen();
  });
});

test("shares the period as a CSV file", async () => {
  const { user } = await renderApp({ route: "/reports", diaryEntries });

  await user.press(screen.getByLabelText("Share as CSV"));

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining("daybranch_2027-01-11_2027-01-17.csv"),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("says so when the report cannot be shared", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Sharing is unavailable"));
  const { user } = await renderApp({ route: "/reports", diaryEntries });

  await user.press(screen.getByLabelText("Share as CSV"));

  expect(await screen.findByText("The report couldn't be shared")).toBeOnTheScreen();
});
