import { screen } from "@testing-library/react-native";

import { SESSION_KEY } from "@/data/account/auth-session";
import { device } from "@/data/account/device";
import { RealtimeConnection } from "@/data/realtime/realtime-connection";
import { MemoryServer } from "@/test/memory-server";
import { renderApp } from "@/test/render-app";

test("a signed-out user is redirected to Sign in", async () => {
  const { getPathname } = await renderApp({ route: "/more", isSignedIn: false });

  expect(getPathname()).toBe("/sign-in");
});

test("a stale session leads to Sign in", async () => {
  const server = new MemoryServer();
  server.failureStatus = 401;

  const { getPathname } = await renderApp({ route: "/more", server });

  expect(getPathname()).toBe("/sign-in");
});

test("a failed first sync continues after Retry", async () => {
  const server = new MemoryServer();
  server.isReachable = false;
  const { user } = await renderApp({ route: "/more", server });

  server.isReachable = true;
  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Ana Novak")).toBeOnTheScreen();
});

test("a failed first sync offers Sign out", async () => {
  const server = new MemoryServer();
  server.isReachable = false;

  await renderApp({ server });

  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

test("an unknown address says so", async () => {
  await renderApp({ route: "/no-such-screen" });

  expect(screen.getByText("There's nothing at this address")).toBeOnTheScreen();
});

test("Retry on the crash screen opens the session that could not be read", async () => {
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(device.keyValueStorage, "getItem").mockRejectedValueOnce(new Error("storage is busy"));
  const { pressButton } = await renderApp({ route: "/more" });

  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("Retry on the crash screen does not return to a session that has ended", async () => {
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(RealtimeConnection.prototype, "connect").mockImplementationOnce(() => {
    throw new Error("connect failed");
  });
  const { pressButton } = await renderApp({ route: "/more" });
  await device.keyValueStorage.removeItem(SESSION_KEY);

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
