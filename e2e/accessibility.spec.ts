import type { Page } from "@playwright/test";

import { createFile } from "./pages/files";
import { closeQuickAdd, submitQuickAdd } from "./pages/quick-add";
import { getTaskButton } from "./pages/wide";
import { expectAccessible } from "./support/axe";
import { DESKTOP_OPTIONS } from "./support/browser";
import { test } from "./support/fixtures";
import { createSampleData } from "./support/sample-data";

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

/** Changes the route through the history once the app has loaded, which is faster than a reload. */
async function openPath(page: Page, path: string) {
  if (page.url() === "about:blank") {
    await page.goto(path);
    return;
  }
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

/** Checks each path of `textsByPath` once it shows its text, which the previous one must not show. */
async function expectAccessibleScreens(page: Page, textsByPath: Record<string, string>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await openPath(page, path);
    await expectAccessible(page, text);
  }
}

/** Taps each button of `textsByButtonName`, and checks the sheet once it shows the text. */
async function expectAccessibleSheets(page: Page, textsByButtonName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByButtonName)) {
    await page.getByRole("button", { name, exact: true }).tap();
    await expectAccessible(page, text);
    await page.keyboard.press("Escape");
  }
}

test("the tabs are accessible", async ({ page, user }) => {
  await createSampleData(user);

  await expectAccessibleScreens(page, {
    "/": "Send the invoice",
    "/tasks": "Estimate the budget",
    "/diary": "Read the brief",
    "/more": "Studio North",
    "/calendar": "Relaunch",
  });
  await page.getByRole("button", { name: "Month", exact: true }).tap();
  await expectAccessible(page, /^Due$/);
});

test("the detail screens are accessible", async ({ page, user }) => {
  const { taskId, assignedTaskId, contactId, eventId, entryId } = await createSampleData(user);

  await expectAccessibleScreens(page, {
    [`/task/${taskId}`]: "The quote is in",
    [`/task/${assignedTaskId}`]: "Approve the photos",
    [`/contact/${contactId}`]: "Relaunch",
    [`/contact/${contactId}/edit`]: "Organization",
    [`/event/${eventId}`]: "Location",
    [`/diary-entry/${entryId}`]: "Rating",
  });
});

test("the lists and reports are accessible", async ({ page, user }) => {
  await createSampleData(user);

  await expectAccessibleScreens(page, {
    "/contexts": "Context green",
    "/contacts": "Marta Klein",
    "/team": "Estimate the budget",
    "/messages": "Approve the photos",
    "/reports": "Relaunch",
    "/review": "Inbox",
    "/trash": "Trash is empty",
  });
  await openPath(page, "/search");
  await page.getByRole("searchbox").fill("invoice");
  await expectAccessible(page, "Send the invoice");
});

test("the file screens are accessible", async ({ page }) => {
  await createFile(page, "Proposal.pdf", "Draft");

  await expectAccessible(page, "Version history");
  await expectAccessibleScreens(page, { "/files": "Proposal.pdf" });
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

test("the sheets are accessible", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Relaunch" }]);

  await page.goto("/");
  await expectAccessibleSheets(page, { "Add task": "No parent", "Plan my day": "Cancel" });
  await openPath(page, `/task/${taskId}`);
  await expectAccessibleSheets(page, {
    "More actions": "Delete task",
    Schedule: "15 min",
    "Due date": "Next week",
    Contact: "No contact",
    Repeat: "Every weekday",
  });
});

test("an empty timeline with the offline banner is accessible", async ({ page }) => {
  await page.goto("/");
  await page.getByText("Nothing planned").waitFor();
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Add task" }).tap();
  await submitQuickAdd(page, "Buy milk");
  await closeQuickAdd(page);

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
});
