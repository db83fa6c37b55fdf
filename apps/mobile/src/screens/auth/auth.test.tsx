import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test/render-app";

test("offers a retry when sign-in cannot connect", async () => {
  const { user, server } = await renderApp({ route: "/sign-in", isSignedIn: false });
  server.isReachable = false;
  await user.paste(await screen.findByLabelText("E-mail"), "ana@example.com");
  await user.paste(screen.getByLabelText("Password"), "correct horse");

  await user.press(screen.getByText("Sign in"));
  expect(await screen.findByText(/^Can't connect/)).toBeOnTheScreen();

  server.isReachable = true;
  await user.press(screen.getByText("Try again"));
  expect(await screen.findByLabelText("Working Day")).toBeOnTheScreen();
});

test("does not send a sign-up with a malformed address and a short password", async () => {
  const { user, server } = await renderApp({ route: "/sign-up?email=ana", isSignedIn: false });

  await user.paste(await screen.findByLabelText("Password"), "short");
  await user.press(screen.getByText("Create account"));

  expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
  expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
  expect(server.listRequests("POST /auth/signup")).toEqual([]);
});

test("does not spend a confirmation token when its link is only opened", async () => {
  const { server } = await renderApp({ route: "/confirm?token=abc", isSignedIn: false });

  expect(await screen.findByText("Confirm e-mail")).toBeOnTheScreen();
  expect(server.listRequests("POST /auth/confirm")).toEqual([]);
});
