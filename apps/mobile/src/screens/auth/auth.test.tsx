import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/test/memory-server";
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

test("a confirmation without a session sends the password", async () => {
  const { user, server, pressButton } = await renderApp({
    route: "/confirm?token=abc",
    isSignedIn: false,
  });
  server.setRoute("POST /auth/confirm", () => undefined);

  await user.paste(await screen.findByLabelText("Password"), "correct horse");
  await pressButton("Confirm e-mail");

  expect(await screen.findByText("You're all set.")).toBeOnTheScreen();
  expect(server.listRequests("POST /auth/confirm")).toMatchObject([
    { body: { token: "abc", password: "correct horse" } },
  ]);
});

test("another account's confirmation link asks for that account's password", async () => {
  const { server, pressButton } = await renderApp({ route: "/confirm?token=abc" });
  server.setRoute("POST /auth/confirm", () => createErrorResponse(403, "wrong_password"));

  await pressButton("Confirm e-mail");

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("the confirmation card promises no free month after the trial", async () => {
  const user = { emailConfirmed: false, trialEndsAt: "2026-12-01T00:00:00.000Z" };
  await renderApp({ route: "/settings/account", user });

  expect(await screen.findByText("Open the link we sent to user@example.com.")).toBeOnTheScreen();
});

test("a lockout says how long to wait", async () => {
  const { user, server, pressButton } = await renderApp({ route: "/sign-in", isSignedIn: false });
  const response = createErrorResponse(429, "rate_limited");
  response.headers.set("Retry-After", "830");
  server.setRoute("POST /auth/signin", () => response);
  await user.paste(await screen.findByLabelText("E-mail"), "ana@example.com");
  await user.paste(screen.getByLabelText("Password"), "correct horse");

  await pressButton("Sign in");

  expect(await screen.findByText(/Try again in 14 minutes/)).toBeOnTheScreen();
});
