import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { expectWorkingDay } from "./pages/auth";
import { expect, test, waitForMailLink } from "./support/fixtures";

async function submitPasswordChange(page: Page, currentPassword: string, newPassword: string) {
  await page.goto("/settings/password");
  await page.getByRole("textbox", { name: "New password" }).fill(newPassword);
  await page.getByRole("textbox", { name: "Current password" }).fill(currentPassword);
  await page.getByRole("button", { name: "Save" }).tap();
}

test("the chosen language applies at once and survives a restart", async ({ page }) => {
  await page.goto("/settings");

  await page.getByRole("button", { name: "Language" }).tap();
  await page.getByRole("button", { name: "Deutsch" }).tap();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
});

test("changing the password needs the current one", async ({ page }) => {
  await submitPasswordChange(page, "not the password", randomUUID());

  await expect(page.getByRole("alert")).toHaveText("That password isn't right.");
});

test("a changed password signs in", async ({ page, user }) => {
  const password = randomUUID();

  await submitPasswordChange(page, user.password, password);

  await expect(page.getByText("Password changed")).toBeVisible();
  const session = await user.sendRequest("POST", "/auth/signin", { email: user.email, password });
  expect(session.user.id).toBe(user.id);
});

test("a corrected e-mail address gets the confirmation link", async ({ page, user }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto("/settings/account");
  await page.getByRole("button", { name: "Change e-mail" }).tap();

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Current password" }).fill(user.password);
  await page.getByRole("button", { name: "Save" }).tap();

  await expect(page.getByRole("button", { name: "Change e-mail" })).toContainText(email);
  expect(await waitForMailLink(email, "/confirm")).toContain("token=");
});

test("signing out other devices ends their sessions", async ({ page, user, openDevice }) => {
  const { email, password } = user;
  const { token } = await user.sendRequest("POST", "/auth/signin", { email, password });
  const otherPage = await openDevice(Object.assign(user, { token }));
  await expectWorkingDay(otherPage);
  await page.goto("/settings/account");

  await page.getByRole("button", { name: "Sign out other devices" }).tap();
  await page.getByRole("button", { name: "Sign out", exact: true }).tap();

  await expect(page.getByText("Other devices are signed out")).toBeVisible();
  await expect(otherPage.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("deleting the account leaves nothing of it in the browser", async ({ page, user }) => {
  await page.goto("/settings/delete-account");

  await page.getByRole("textbox", { name: "Current password" }).fill(user.password);
  await page.getByRole("button", { name: "Delete my account" }).tap();
  await page.getByRole("button", { name: "Delete", exact: true }).tap();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(user.pullRows("tasks")).rejects.toThrow("HTTP 401");
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(["daybranch:hasSignedIn"]);
});
