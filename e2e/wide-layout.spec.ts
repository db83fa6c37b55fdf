import { getQuickAddInput } from "./pages/quick-add";
import { getBlock, scrollToHour } from "./pages/schedule";
import { getTaskButton } from "./pages/tasks";
import { getPaneTitle, getSidebarLink } from "./pages/wide";
import { DESKTOP_OPTIONS } from "./support/browser";
import { expect, test } from "./support/fixtures";

test.use(DESKTOP_OPTIONS);

test("a task opens beside its marked row and is still open after a reload", async ({
  page,
  user,
}) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto("/tasks");

  await getTaskButton(page, "Report").click();
  await expect(page).toHaveURL(`/tasks?task=${taskId}`);
  await page.reload();

  await expect(getPaneTitle(page)).toHaveValue("Report");
  await expect(getTaskButton(page, "Report")).toHaveAttribute("aria-pressed", "true");
});

test("a context in the sidebar shows its tasks, and Tasks shows all again", async ({
  page,
  user,
}) => {
  const [contextId] = await user.pushRows("contexts", [{ name: "Garden" }]);
  await user.pushRows("tasks", [{ title: "Mow the lawn", contextId }, { title: "Report" }]);
  await page.goto("/contacts");

  await getSidebarLink(page, "Garden").click();

  await expect(getTaskButton(page, "Mow the lawn")).toBeVisible();
  await expect(getTaskButton(page, "Report")).toBeHidden();

  await getSidebarLink(page, "Tasks").click();

  await expect(getTaskButton(page, "Report")).toBeVisible();
});

test("discarding a form leads to the tab that was clicked", async ({ page }) => {
  await page.goto("/contact/new");
  await page.getByRole("textbox", { name: "Name" }).fill("Marta");

  await getSidebarLink(page, "Diary").click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page).toHaveURL("/diary");
});

test("narrowing the window keeps the open task and the open sheet", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto(`/tasks?task=${taskId}`);
  await page.getByRole("button", { name: "Add task" }).click();
  await getQuickAddInput(page).fill("Half a thought");

  await page.setViewportSize({ width: 768, height: 1024 });

  await expect(getSidebarLink(page, "Tasks")).toBeHidden();
  await expect(getQuickAddInput(page)).toHaveValue("Half a thought");
  await expect(getPaneTitle(page)).toHaveValue("Report");
});

test("a mouse drags a task onto the timeline", async ({ page, user }) => {
  await user.pushRows("tasks", [{ title: "Report" }]);
  await page.goto("/");
  const target = await scrollToHour(page, "10:00");

  await getTaskButton(page, "Report").hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await expect(page.getByTestId("drop-preview")).toContainText("10:00 – 11:00");
  await page.mouse.up();

  await expect(getBlock(page, "Report, 10:00 – 11:00")).toBeVisible();
});
