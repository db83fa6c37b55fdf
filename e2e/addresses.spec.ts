import { submitSignIn } from "./pages/auth";
import { getDayTaskTitle } from "./pages/schedule";
import { getTaskTitle } from "./pages/tasks";
import { getSidebarLink } from "./pages/wide";
import { DESKTOP_OPTIONS } from "./support/browser";
import { expect, test } from "./support/fixtures";

const TITLES_BY_PATH = {
  "/": "Working Day",
  "/tasks": "Tasks",
  "/calendar": "Calendar",
  "/contacts": "Contacts",
  "/messages": "Messages",
};

test("a screen opens from its address, under its own title", async ({ page }) => {
  for (const [path, title] of Object.entries(TITLES_BY_PATH)) {
    await page.goto(path);

    await expect(page).toHaveTitle(`${title} · Daybranch`);
    await expect(page).toHaveURL(path);
  }
});

test("the document has the user's language", async ({ page, user }) => {
  await user.pushRows("users", [{ id: user.id, locale: "de-DE" }]);

  await page.goto("/tasks");

  await expect(page.locator("html")).toHaveAttribute("lang", "de");
});

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("a link leads to its screen after Sign in", async ({ page, user }) => {
    const [taskId] = await user.pushRows("tasks", [{ title: "Report" }]);
    await page.goto(`/task/${taskId}`);

    await submitSignIn(page, user.email, user.password);

    await expect(page).toHaveTitle("Report · Daybranch");
    await expect(page).toHaveURL(`/task/${taskId}`);
  });
});

test.describe("on a desktop", () => {
  test.use(DESKTOP_OPTIONS);

  test("Back returns to the previous tab", async ({ page }) => {
    await page.goto("/");
    await getSidebarLink(page, "Tasks").click();
    await expect(page).toHaveURL("/tasks");
    await getSidebarLink(page, "Calendar").click();
    await expect(page).toHaveURL("/calendar");

    await page.goBack();

    await expect(page).toHaveTitle("Tasks · Daybranch");
  });

  test("Back works after a reload", async ({ page }) => {
    await page.goto("/diary");
    await getSidebarLink(page, "Contacts").click();
    await expect(page).toHaveURL("/contacts");
    await page.reload();
    await expect(page).toHaveTitle("Contacts · Daybranch");

    await page.goBack();

    await expect(page).toHaveTitle("Diary · Daybranch");
  });

  test("Back after a reload keeps the tasks that were just pulled", async ({ page, user }) => {
    await page.goto("/");
    await getSidebarLink(page, "Tasks").click();
    await expect(page).toHaveURL("/tasks");
    await page.reload();
    await user.pushRows("tasks", [{ title: "Report" }]);
    await expect(getTaskTitle(page, "Report")).toBeVisible();
    await page.route("**/api/sync*", (route) => route.abort());

    await page.goBack();

    await expect(getDayTaskTitle(page, "Report")).toBeVisible();
  });

  test("Back returns from a tab to the stack screen before it", async ({ page }) => {
    await page.goto("/");
    await getSidebarLink(page, "Contacts").click();
    await expect(page).toHaveURL("/contacts");
    await getSidebarLink(page, "Tasks").click();
    await expect(page).toHaveURL("/tasks");

    await page.goBack();

    await expect(page).toHaveTitle("Contacts · Daybranch");
  });

  test("Back closes a sheet and stays on its screen", async ({ page }) => {
    await page.goto("/");
    await getSidebarLink(page, "Contacts").click();
    await page.getByRole("button", { name: "New task" }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    // `page.goBack` would wait for the navigation that the sheet cancels.
    const session = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await session.send("Page.getNavigationHistory");

    await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page).toHaveURL("/contacts");
  });
});
