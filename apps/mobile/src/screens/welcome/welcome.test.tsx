import { screen } from "@testing-library/react-native";

import { spyOnDialogs } from "@/test/dialog";
import { renderApp, runDelayedWork } from "@/test/render-app";

async function signUp() {
  const app = await renderApp({ isSignedIn: false });
  await app.pressButton("Get started");
  await app.user.paste(screen.getByLabelText("E-mail"), "ana@example.com");
  await app.user.paste(screen.getByLabelText("Password"), "a long password");
  await app.pressButton("Create account");
  return app;
}

test("a device that has had a session starts at Sign in", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { pressButton, unmount } = await renderApp({ route: "/more" });
  await pressButton("Sign out");
  await pressDialogButton("Sign out");
  await runDelayedWork();

  unmount();
  const { getPathname } = await renderApp({ isSignedIn: false });

  expect(getPathname()).toBe("/sign-in");
});

test("a new user adds starter contexts in different colors", async () => {
  const { pressButton, server } = await signUp();

  await pressButton("Add the context Work");
  await pressButton("Add the context Home");
  await runDelayedWork();

  expect(server.listRows("contexts")).toMatchObject([
    { name: "Work", color: "blue" },
    { name: "Home", color: "teal" },
  ]);
});

test("the dismissed setup card stays hidden after a restart", async () => {
  const { pressButton, server, unmount } = await signUp();
  await pressButton("Hide these first steps");

  unmount();
  await renderApp({ server });

  expect(screen.queryByText("Make Daybranch yours")).not.toBeOnTheScreen();
});
