import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildTasks } from "@/test/builders";
import { acceptUploads } from "@/test/files";
import { launchRelease } from "@/test/phone-process";
import { runDelayedWork } from "@/test/render-app";
import { shareSheet } from "@/test/share-sheet";

async function openLink(href: string) {
  act(() => router.navigate(href));
  await runDelayedWork();
}

async function submitTask(user) {
  await user.press(screen.getByRole("button", { name: "Save task" }));
  await runDelayedWork();
}

test("a share that starts the app becomes a task with its link", async () => {
  shareSheet.addText("Night trains to Lyon https://example.com/lyon");
  const { user, server } = await launchRelease({ route: "/share" });

  await submitTask(user);

  expect(server.listRows("tasks")).toMatchObject([
    { title: "Night trains to Lyon", notes: "https://example.com/lyon" },
  ]);
});

test("a file that is shared offline is attached after reconnecting", async () => {
  const { user, server, setOnline } = await launchRelease();
  acceptUploads(server);
  await setOnline(false);
  shareSheet.addFile("Offer.pdf", "application/pdf");
  await openLink("/share");
  await submitTask(user);

  await setOnline(true);
  await runDelayedWork();

  const [task] = server.listRows("tasks");
  expect(server.listRows("fileLinks")).toMatchObject([{ taskId: task.id }]);
});

test("a share waits through Sign in", async () => {
  shareSheet.addText("Call Marta");
  const { user, pressButton } = await launchRelease({ route: "/share", isSignedIn: false });

  await user.paste(screen.getByLabelText("E-mail"), "ana@example.com");
  await user.paste(screen.getByLabelText("Password"), "correct horse");
  await pressButton("Sign in");
  await runDelayedWork();

  expect(await screen.findByText("Shared to Daybranch")).toBeOnTheScreen();
});

test("a share at the task limit returns after Plan", async () => {
  shareSheet.addText("Call Marta");
  await launchRelease({ route: "/share", tasks: buildTasks(30) });
  await openLink("/plan");
  expect(screen.queryByText("Shared to Daybranch")).not.toBeOnTheScreen();

  act(() => router.back());

  expect(await screen.findByText("Shared to Daybranch")).toBeOnTheScreen();
});

test("a share opens when the app was left on Plan", async () => {
  await launchRelease({ route: "/plan" });
  shareSheet.addText("Call Marta");

  await openLink("/share");

  expect(screen.getByText("Shared to Daybranch")).toBeOnTheScreen();
});

test("an empty share says so", async () => {
  await launchRelease({ route: "/share" });

  expect(screen.getByText(/Couldn't read what you shared/)).toBeOnTheScreen();
});

test.each([
  ["/add?title=Buy%20milk", "From a link"],
  ["/timer", "What are you working on?"],
])("%s opens a sheet over the current screen and changes nothing", async (href, sheetText) => {
  const { server, getPathname } = await launchRelease({ route: "/more" });

  await openLink(href);

  expect(screen.getByText(sheetText)).toBeOnTheScreen();
  expect(getPathname()).toBe("/more");
  expect(server.listRows("tasks")).toEqual([]);
  expect(server.listRows("users")).toMatchObject([{ timerStartedAt: null }]);
});
