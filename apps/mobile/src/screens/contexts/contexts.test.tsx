import { screen, waitFor } from "@testing-library/react-native";

import { buildContext, buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { submitQuickAdd } from "@/test/quick-add";
import { renderApp } from "@/test/render-app";
import { closeSheet } from "@/test/sheet";

const work = buildContext({ name: "Work", color: "violet", sortOrder: 1000 });
const home = buildContext({ name: "Home", sortOrder: 2000 });
const clients = buildContext({ name: "Clients", parentId: work.id });

async function chooseWorkAction(label: string) {
  const app = await renderApp({ route: "/contexts", contexts: [work, home, clients] });
  await app.user.press(await screen.findByLabelText("Actions for Work"));
  await app.user.press(screen.getByText(label));
  return app;
}

function listVisibleNames() {
  return screen.getAllByText(/^(Work|Home|Clients)$/).map((element) => element.props.children);
}

test("refuses a sibling's name in another case", async () => {
  const { user } = await chooseWorkAction("Add a context inside");
  await user.paste(screen.getByLabelText("Name"), "clients");

  await user.press(screen.getByText("Create"));

  expect(await screen.findByText(/“Clients” already exists here/)).toBeOnTheScreen();
});

test("counts the open tasks of a context's descendants", async () => {
  const tasks = [buildTask({ contextId: clients.id }), buildTask({ contextId: work.id })];

  await renderApp({ route: "/contexts", contexts: [work, clients], tasks });

  expect(await screen.findByLabelText("Work, 2 open tasks")).toBeOnTheScreen();
});

test("gives a new child context its parent's color", async () => {
  const { user, server } = await chooseWorkAction("Add a context inside");

  await user.paste(screen.getByLabelText("Name"), "Team");
  await user.press(screen.getByText("Create"));

  await waitFor(() =>
    expect(server.listRows("contexts")).toContainEqual(
      expect.objectContaining({ name: "Team", parentId: work.id, color: "violet" }),
    ),
  );
});

test("proposes another color for the second top-level context", async () => {
  const { user } = await renderApp({ route: "/contexts", contexts: [home] });

  await user.press(screen.getByLabelText("New context"));

  expect(screen.getByRole("radio", { name: "Blue" })).toBeChecked();
});

test("keeps an edited name when the user declines to discard it", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await chooseWorkAction("Rename or change colour");
  await user.paste(screen.getByLabelText("Name"), "Studio");

  await closeSheet(user);
  await pressDialogButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Studio");
});

test("moves a context down with its children", async () => {
  await chooseWorkAction("Move down");

  await waitFor(() => expect(listVisibleNames()).toEqual(["Home", "Work", "Clients"]));
});

test("keeps the children of a deleted context", async () => {
  const { pressDialogButton } = spyOnDialogs();
  await chooseWorkAction("Delete");

  await pressDialogButton("Delete");

  await waitFor(() => expect(listVisibleNames().sort()).toEqual(["Clients", "Home"]));
});

describe("the screen of a context", () => {
  const data = {
    route: `/context/${work.id}`,
    contexts: [work, clients],
    tasks: [buildTask({ title: "Offer", contextId: clients.id }), buildTask({ title: "Milk" })],
  };

  test("lists the tasks of the contexts inside it, and no others", async () => {
    await renderApp(data);

    expect(screen.getByTestId("task-title")).toHaveTextContent("Offer");
  });

  test("counts a task that is added on it", async () => {
    const { user } = await renderApp(data);

    await user.press(screen.getByLabelText("Add task"));
    await submitQuickAdd(user, "Invoice");
    await closeSheet(user);

    expect(screen.getByText("2 open")).toBeOnTheScreen();
  });
});
