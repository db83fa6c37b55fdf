import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { device } from "@/data/account/device";
import { buildTask, buildUser, USER_ID } from "@/test/builders";
import { TEST_TOKEN } from "@/test/memory-server";
import { advanceTime, renderApp, type TestApp } from "@/test/render-app";
import sample from "@/test/stored-formats/version-2-with-preferences.json";

const TASK = buildTask({ title: "Draft the brief" });

async function expireSession({ server, setOnline }: TestApp) {
  server.failureStatus = 401;
  await setOnline(false);
  await setOnline(true);
  await screen.findByLabelText("Password");
  server.failureStatus = null;
}

async function signIn({ user }: TestApp) {
  await user.paste(screen.getByLabelText("Password"), "correct horse");
  await user.press(screen.getByRole("button", { name: "Sign in" }));
  await advanceTime(0);
}

async function signInAsOtherUser(app: TestApp) {
  const otherUser = buildUser({ id: "other-user" });
  app.server.putRow("users", otherUser);
  app.server.setRoute("POST /auth/signin", () => ({ token: TEST_TOKEN, user: otherUser }));
  await signIn(app);
}

describe.each([
  { input: "a form", route: "/contact/new", label: "Name" },
  { input: "a task's title", route: `/task/${TASK.id}`, label: "Title" },
  { input: "a comment", route: `/task/${TASK.id}`, label: /comment$/i },
  { input: "quick add", route: "/tasks", button: "Add task", label: "Task title" },
  { input: "a sheet's form", route: "/contexts", button: "New context", label: "Name" },
  { input: "a prompt", route: "/settings", button: /^Name/, label: "Name" },
])("text typed into $input", ({ route, button, label }) => {
  async function openInput({ user }: TestApp) {
    if (button) {
      const [openButton] = await screen.findAllByRole("button", { name: button });
      await user.press(openButton);
    }
  }

  async function findInput() {
    return (await screen.findAllByLabelText(label)).find(({ type }) => type === "TextInput");
  }

  async function renderWithTypedText() {
    const app = await renderApp({ route, tasks: [TASK] });
    await openInput(app);
    fireEvent.changeText(await findInput(), "Unsaved");
    return app;
  }

  test("returns after the session expires and the user signs in again", async () => {
    const app = await renderWithTypedText();

    await expireSession(app);
    await signIn(app);
    await openInput(app);

    expect(app.getPathname()).toBe(route);
    const input = await findInput();
    // Quick add passes its highlighted text as children.
    expect(input.props.value ?? within(input).getByText("Unsaved").props.children).toBe("Unsaved");
  });
});

async function renderContactForm() {
  const app = await renderApp({ route: "/contact/new" });
  await app.user.paste(await screen.findByLabelText("Name"), "Marta");
  return app;
}

test("a server restore leaves an open sheet and its text on the screen", async () => {
  const { user, server, setOnline } = await renderApp({ route: "/contexts" });
  await user.press(screen.getAllByRole("button", { name: "New context" })[0]);
  await user.paste(await screen.findByLabelText("Name"), "Clients");

  server.databaseEpoch = "epoch-2";
  server.delayMs = 100;
  await setOnline(false);
  await setOnline(true);
  await advanceTime(150);

  expect(screen.getByText(/restored/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Clients")).toBeOnTheScreen();
});

test("another user who signs in does not return to the interrupted screen", async () => {
  const app = await renderContactForm();

  await expireSession(app);
  await signInAsOtherUser(app);

  expect(app.getPathname()).toBe("/");
});

test("another user who opens the same form finds it empty", async () => {
  const app = await renderContactForm();
  await expireSession(app);
  await signInAsOtherUser(app);

  act(() => router.navigate("/contact/new"));

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("");
});

test("a draft is preserved while typing in a second form", async () => {
  const { user, server, unmount } = await renderContactForm();
  act(() => router.push("/event/new"));
  await user.paste(await screen.findByLabelText("Title"), "Lunch");

  unmount();
  await renderApp({ route: "/contact/new", server });

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Marta");
});

test("a password is not stored with its form's draft", async () => {
  const { user } = await renderApp({ route: "/settings/email" });

  await user.paste(await screen.findByLabelText(/^New e-mail/), "new@example.com");
  await user.paste(screen.getByLabelText("Current password"), "correct horse");

  const draft = await device.keyValueStorage.getItem(`daybranch:${USER_ID}:preference:draft:email`);
  expect(JSON.parse(draft)).toEqual({ newEmail: "new@example.com" });
});

test("a draft that release 1.0.0 stored opens", async () => {
  const key = `daybranch:${USER_ID}:preference:draft:contact/new`;
  await device.keyValueStorage.setItem(key, JSON.stringify(sample.keyValueStorage[key]));

  await renderApp({ route: "/contact/new" });

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Unsaved contact");
});
