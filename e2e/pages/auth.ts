import { expect, type Page } from "@playwright/test";

export async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).tap();
}

export async function expectWorkingDay(page: Page) {
  await expect(page.getByRole("tab", { name: "Working Day", selected: true })).toBeVisible();
}
