import { getQuickAddInput } from "./pages/quick-add";
import { expect, test } from "./support/fixtures";

test.use({ timezoneId: "UTC" });

test("quick add reads a repeat, a time, a context, a contact and a priority", async ({
  page,
  user,
}) => {
  const [contextId] = await user.pushRows("contexts", [{ name: "Clients" }]);
  const [contactId] = await user.pushRows("contacts", [{ name: "José Núñez" }]);
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Add task" }).click();

  await getQuickAddInput(page).pressSequentially(
    "Send the brief every Friday 3pm #Clients @jose p2",
  );
  await page.getByRole("button", { name: "Save task" }).click();

  await expect
    .poll(() => user.pullRows("tasks"))
    .toMatchObject([
      {
        title: "Send the brief",
        recurrenceRule: "FREQ=WEEKLY;BYDAY=FR",
        scheduledStart: expect.stringContaining("T15:00"),
        contextId,
        contactId,
        priority: 2,
      },
    ]);
});

test("quick add's input has the focus after a picker closes", async ({ page }) => {
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Add task" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Priority" }).click();

  await page.getByText("High", { exact: true }).click();

  await expect(getQuickAddInput(page)).toBeFocused();
});
