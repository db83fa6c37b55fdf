import { expect, test } from "./support/fixtures";

test("a new contact with two phone numbers reaches the server", async ({ page, user }) => {
  await page.goto("/contacts");
  await page.getByRole("button", { name: "Add a contact" }).tap();

  await page.getByRole("textbox", { name: "Name" }).fill("Marta Klein");
  await page.getByRole("textbox", { name: "Phone" }).fill("+49 30 111");
  await page.getByRole("button", { name: "Add a phone number" }).tap();
  await page.getByRole("textbox", { name: "Phone 2" }).fill("+49 30 222");
  await page.getByRole("button", { name: "Save" }).tap();

  await expect(page.getByRole("heading", { name: "Marta Klein" })).toBeVisible();
  await expect
    .poll(() => user.pullRows("contacts"))
    .toMatchObject([{ name: "Marta Klein", phones: ["+49 30 111", "+49 30 222"] }]);
});

test("deleting a contact returns to the screen that opened it", async ({ page, user }) => {
  await user.pushRows("contacts", [{ name: "Bea" }]);
  await page.goto("/search");
  await page.getByRole("searchbox").fill("Bea");
  await page.getByRole("button", { name: "Bea" }).tap();
  await page.getByRole("button", { name: "Edit" }).tap();

  await page.getByRole("button", { name: "Delete contact" }).tap();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap();

  await expect(page).toHaveURL("/search");
});

test("deleting a contact keeps its task and returns to the list", async ({ page, user }) => {
  const [contactId] = await user.pushRows("contacts", [{ name: "Bea" }]);
  await user.pushRows("tasks", [{ title: "Send the offer", contactId, contactRole: "for_them" }]);
  await page.goto("/contacts");
  await page.getByRole("button", { name: "Bea" }).tap();
  await page.getByRole("button", { name: "Edit" }).tap();

  await page.getByRole("button", { name: "Delete contact" }).tap();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap();

  await expect(page.getByText("No contacts yet")).toBeVisible();
  await expect
    .poll(() => user.pullRows("tasks"))
    .toMatchObject([{ contactId: null, deletedAt: null }]);
});
