import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { renderApp } from "@/test/render-app";

async function openRejectedChange(reason = "invalid", data = {}) {
  const app = await renderApp({ route: "/contexts", ...data });
  app.server.getRejectionReason = () => reason;
  await app.user.press(await screen.findByText("Add a context"));
  await app.user.paste(screen.getByLabelText("Name"), "Garden");
  await app.user.press(screen.getByText("Create"));
  await app.user.press(await screen.findByText("1 change wasn't saved"));
  return app;
}

test("lists a rejected change with its text and reason", async () => {
  const { getPathname } = await openRejectedChange();

  expect(getPathname()).toBe("/sync-status");
  expect(screen.getByText("Garden")).toBeOnTheScreen();
  expect(screen.getByText("Not saved: a value isn't valid")).toBeOnTheScreen();
});

test("Retry sends the rejected change again", async () => {
  const { user, server } = await openRejectedChange();
  server.getRejectionReason = () => undefined;

  await user.press(screen.getByText("Retry"));

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  expect(server.listRows("contexts")).toMatchObject([{ name: "Garden" }]);
});

test("a storage limit that rejects Retry is named, with a link to Plan", async () => {
  const { user, server, pressButton, getPathname } = await openRejectedChange();
  server.getRejectionReason = () => "text_limit";

  await user.press(screen.getByText("Retry"));
  await screen.findAllByText("Not saved: you've reached your limit of 50 MB of text");
  await pressButton("Plan");

  expect(getPathname()).toBe("/plan");
});

test("a storage limit that an upgraded cache lacks is named without a number", async () => {
  await openRejectedChange("text_limit", {
    user: { rowLimit: undefined, textLimitBytes: undefined },
  });

  expect(screen.getByText("Not saved: you've reached your plan's storage limit")).toBeOnTheScreen();
});

test("Discard removes the rejected change after a confirmation", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await openRejectedChange();

  await user.press(screen.getByText("Discard"));
  await pressDialogButton("Discard");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("Sign out warns that an unsynced change will be lost", async () => {
  const { getDialog } = spyOnDialogs();
  const { user } = await openRejectedChange();

  act(() => router.dismissTo("/more"));
  await user.press(await screen.findByText("Sign out"));

  expect(getDialog().message).toBe("1 change hasn't synced yet and will be lost.");
});

test("the banner of a server error leads to its explanation", async () => {
  const { user, server } = await renderApp({ route: "/contexts" });
  server.failureStatus = 500;
  act(() => server.socket.emitFrame({ type: "row_changed" }));

  await user.press(await screen.findByText("Server problem — changes will sync"));

  expect(await screen.findByText("The server has a problem")).toBeOnTheScreen();
});

test("after a server restore, Send all back returns the lost rows", async () => {
  const { user, server } = await renderApp({
    route: "/contexts",
    tasks: [buildTask({ title: "Lost" })],
  });
  server.restoreBackup({});
  act(() => server.socket.emitFrame({ type: "row_changed" }));
  await user.press(await screen.findByText("Server restored — 1 item to send back"));

  await user.press(await screen.findByText("Send all back"));

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  expect(server.listRows("tasks")).toMatchObject([{ title: "Lost" }]);
});
