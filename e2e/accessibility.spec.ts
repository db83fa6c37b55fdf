import type { Page, Route } from "@playwright/test";

import { chooseFile, createFile } from "./pages/files";
import { openPath } from "./pages/navigation";
import { addTask } from "./pages/quick-add";
import { getTaskButton, getTaskTitle } from "./pages/tasks";
import { expectAccessible, expectAccessibleDialog } from "./support/axe";
import { DESKTOP_OPTIONS } from "./support/browser";
import { test } from "./support/fixtures";
import { createSampleData } from "./support/sample-data";
import { NOON_ZONE } from "./support/time-zone";

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

/** Checks each path of `textsByPath` once it shows its text, which the previous one must not show. */
async function expectAccessibleScreens(page: Page, textsByPath: Record<string, string>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await openPath(page, path);
    await expectAccessible(page, text);
  }
}

test("the tabs are accessible", async ({ page, user }) => {
  await createSampleData(user);
  const [scheduledStart, scheduledEnd] = [10, 11].map((hour) => NOON_ZONE.getInstant(24 + hour));
  await user.pushRows("tasks", [{ title: "Book the train", scheduledStart, scheduledEnd }]);

  await expectAccessibleScreens(page, {
    "/": "Send the invoice",
    "/tasks": "Estimate the budget",
    "/diary": "Read the brief",
    "/more": "Studio North",
    "/calendar": "Relaunch",
  });
  await page.getByRole("button", { name: "Month", exact: true }).tap();
  await expectAccessible(page, /^Due$/);
  await page.getByRole("tab", { name: "Tasks" }).tap();
  await page.getByRole("tab", { name: "Upcoming" }).tap();
  await expectAccessible(page, "Book the train");
});

test("the mini-calendar and the selection on Tasks are accessible", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Relaunch" }]);
  await page.goto("/tasks");

  await page.getByRole("button", { name: "Show calendar" }).tap();
  await expectAccessible(page, /^15$/);

  await page.getByRole("button", { name: "More actions" }).tap();
  await page.getByRole("button", { name: /^Select/ }).tap();
  await getTaskTitle(page, "Relaunch").tap();
  await expectAccessible(page, "1 selected");
});

test("the detail screens are accessible", async ({ page, user }) => {
  const { taskId, assignedTaskId, contextId, contactId, eventId, entryId } =
    await createSampleData(user);

  await expectAccessibleScreens(page, {
    [`/task/${taskId}`]: "The quote is in",
    [`/task/${assignedTaskId}`]: "Approve the photos",
    [`/context/${contextId}`]: "Block 0",
    [`/contact/${contactId}`]: "Relaunch",
    [`/contact/${contactId}/edit`]: "Organization",
    [`/event/${eventId}`]: "Location",
    [`/diary-entry/${entryId}`]: "Rating",
  });
});

test("the lists and reports are accessible", async ({ page, user }) => {
  const { contactId } = await createSampleData(user);

  await expectAccessibleScreens(page, {
    "/contexts": "Context green",
    "/contacts": "Marta Klein",
    "/team": "Estimate the budget",
    "/messages": "Approve the photos",
    "/reports": "Relaunch",
    [`/reports?contactId=${contactId}`]: "Create statement",
    [`/statement?contactId=${contactId}`]: "Statement of hours",
    "/tips": "Paste a whole list",
    "/trash": "Trash is empty",
    "/close-day": "Left over",
    "/review": "Inbox",
  });
  await page.getByRole("tab", { name: "Overdue" }).tap();
  await expectAccessible(page, "Send the invoice");
  await page.getByRole("tab", { name: "The coming week" }).tap();
  await expectAccessible(page, "Hold a task");
  await openPath(page, "/search");
  await page.getByRole("searchbox").fill("invoice");
  await expectAccessible(page, "Send the invoice");
});

test("the file screens are accessible", async ({ page }) => {
  await createFile(page, "Proposal.pdf", "Draft");

  await expectAccessible(page, "Version history");
  await expectAccessibleScreens(page, { "/files": "Proposal.pdf" });
});

test("the screens of a subscribed calendar are accessible", async ({
  page,
  user,
  subscriptionId,
}) => {
  const [event] = await user.pullRows("events");

  await expectAccessibleScreens(page, {
    "/settings/calendars": "Work calendar",
    [`/settings/calendars/${subscriptionId}`]: "Show its events",
    [`/event/${event.id}`]: "Room 4",
    "/settings/calendars/new": "Calendar address",
  });
});

test("the account screens are accessible", async ({ page }) => {
  await expectAccessibleScreens(page, {
    "/plan": "Unlimited open tasks",
    "/settings": "Language",
    "/settings/account": "Change password",
    "/settings/email": "Current password",
    "/settings/password": "New password",
    "/settings/delete-account": "Delete my account",
    "/settings/time-zone": "All time zones",
    "/sync-status": "Everything is synced",
    "/import": "TickTick",
    "/export": "Create a private link",
  });
});

test("the forms for new items are accessible with their errors", async ({ page }) => {
  const saveButton = page.getByRole("button", { name: "Save" });

  await expectAccessibleScreens(page, {
    "/diary-entry/new": "New entry",
    "/event/new": "New event",
  });
  await saveButton.tap();
  await expectAccessible(page, "Enter a title");

  await expectAccessibleScreens(page, { "/contact/new": "New contact" });
  await saveButton.tap();
  await expectAccessible(page, "Enter a name");
});

test("the steps of an import are accessible", async ({ page }) => {
  const buffer = Buffer.from("Title,Due date\nOrder cups,not a date\n");
  await page.goto("/import");

  await chooseFile(page, { name: "list.csv", mimeType: "text/csv", buffer });
  await expectAccessible(page, /^1 task$/);
  await expectAccessibleDialog(page, () => page.getByText("Order cups").tap());
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Import", exact: true }).tap();
  await expectAccessible(page, "Import complete");
});

test("the screens for a missing row and an unknown address are accessible", async ({ page }) => {
  await expectAccessibleScreens(page, {
    "/task/unknown": "This no longer exists",
    "/no-such-screen": "There's nothing at this address",
  });
});

test("the first sync is accessible while it runs and after it fails", async ({ page }) => {
  const pullRoutes: Route[] = [];
  await page.route("**/api/sync*", (route) => pullRoutes.push(route));

  await page.goto("/");
  await expectAccessible(page, "Getting your day ready");

  await page.route("**/api/sync*", (route) => route.abort());
  await Promise.all(pullRoutes.map((route) => route.abort()));
  await expectAccessible(page, "Can't connect");
});

test("an empty timeline with the offline banner is accessible", async ({ page }) => {
  await page.goto("/");
  await page.getByText("Nothing planned").waitFor();
  await page.context().setOffline(true);

  await addTask(page, "Buy milk");

  await expectAccessible(page, "Offline");
});

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("the sign-in screens are accessible", async ({ page }) => {
    await expectAccessibleScreens(page, {
      "/sign-up": "Create your account",
      "/forgot-password": "Forgot your password?",
      "/reset-password?token=unused": "Choose a new password",
      "/confirm?token=unused": "Confirm your e-mail",
    });
    await page.goto("/");
    await expectAccessible(page, "Get started");
    await page.goto("/sign-in");
    await page.getByRole("button", { name: "Sign in" }).tap();
    await expectAccessible(page, "Enter your password");
  });
});

test.describe("on a desktop", () => {
  test.use(DESKTOP_OPTIONS);

  test("the sidebar and the task pane are accessible", async ({ page, user }) => {
    await createSampleData(user);
    await page.goto("/");

    await getTaskButton(page, "Relaunch").click();

    await expectAccessible(page, "The quote is in");
  });

  test("the list of keyboard shortcuts is accessible", async ({ page }) => {
    await page.goto("/");
    await page.getByText("Nothing planned").waitFor();

    await expectAccessibleDialog(page, () => page.keyboard.press("?"));
  });
});
